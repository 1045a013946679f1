export function groupInto(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

// Returns a sorted copy. Later keys break the ties of earlier ones.
export function sortedBy(items, ...keysOf) {
  function compare(left, right) {
    for (const keyOf of keysOf) {
      const a = keyOf(left);
      const b = keyOf(right);
      if (a !== b) return a < b ? -1 : 1;
    }
    return 0;
  }
  // Hermes takes as long over a list that is in order already, as most lists of dates are.
  const copy = [...items];
  const isInOrder = copy.every((item, at) => at === 0 || compare(copy[at - 1], item) <= 0);
  return isInOrder ? copy : copy.sort(compare);
}

// Both ends are included.
export const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

// Adds or removes a value, and keeps the list in order.
export const toggled = (values, value) =>
  values.includes(value)
    ? values.filter((each) => each !== value)
    : sortedBy([...values, value], (each) => each);

export const sumOf = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

// Tells a stored row, or a change to one, from those of every other table.
export const rowId = ({ kind, key }) => `${kind}/${key}`;

export const areUnique = (values) => new Set(values).size === values.length;

// What every picker takes.
export const optionsOf = (values, labelOf = String) =>
  values.map((value) => ({ value, label: labelOf(value) }));
