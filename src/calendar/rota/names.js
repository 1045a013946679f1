const BETWEEN_NAMES = /[\r\n\t,、，;；→⇒]/;
const BULLET = /^(?:[-*•・●○]|[①-⑳]|[0-9０-９]+[.．)）])\s*/;

// Rows of a spreadsheet, such as a room and a name, are one name each. A space parts two names only
// where nothing else does, as it may stand between a family name and a given name.
function partsOf(text) {
  const lines = text.split(/[\r\n]+/);
  const isTable = lines.length > 1 && lines.every((line) => line.includes('\t'));
  if (isTable) return lines.map((line) => line.replace(/\t+/g, ' '));
  return text.split(BETWEEN_NAMES.test(text) ? BETWEEN_NAMES : /[\s・]/);
}

// Reads a typed or pasted list.
export const readNames = (text) =>
  partsOf(text.trim())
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
