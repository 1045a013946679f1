export function compareText(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

// Changes `ordered` in place.
function insertInOrder(ordered, item, compare) {
  let low = 0;
  let high = ordered.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(ordered[middle], item) <= 0) low = middle + 1;
    else high = middle;
  }
  ordered.splice(low, 0, item);
}

// The start of the sorted list, without the cost of sorting the rest.
export function firstInOrder(items, count, compare) {
  if (items.length <= count) return [...items].sort(compare);
  const first = items.slice(0, count).sort(compare);
  for (const item of items.slice(count)) {
    if (compare(item, first[count - 1]) >= 0) continue;
    insertInOrder(first, item, compare);
    first.pop();
  }
  return first;
}
