const BETWEEN_NAMES = /[\r\n\t,、，;；→⇒]/;
const BULLET = /^(?:[-*•・●○]|[①-⑳]|[0-9０-９]+[.．)）])\s*/;

// Reads a typed or pasted list. A space parts two names only where nothing else does, as it may
// stand between a family name and a given name.
export const readNames = (text) =>
  text
    .split(BETWEEN_NAMES.test(text) ? BETWEEN_NAMES : /[\s・]/)
    .map((name) => name.trim().replace(BULLET, ''))
    .filter(Boolean);

// What a name in `before` is in `after`: itself, the new name typed over it, or null if it has left.
export function nameAfterEdit(name, before, after) {
  if (after.includes(name)) return name;
  const inItsPlace = after[before.indexOf(name)];
  return inItsPlace === undefined || before.includes(inItsPlace) ? null : inItsPlace;
}

// Who takes the turn that was due to `name`: the first from there on who is still in the list.
export function nextAfterEdit(name, before, after) {
  const place = before.indexOf(name);
  const inTurn = [...before.slice(place), ...before.slice(0, place)];
  return inTurn.map((each) => nameAfterEdit(each, before, after)).find(Boolean) ?? after[0];
}
