import ICAL from 'ical.js';

const PROPERTY_NAME = /^[a-z-]+(?=[;:])/i;
const EDGE = /^(begin|end): ?([a-z-]+)$/i;
const USED_PROPERTIES = new Set(
  (
    'method uid sequence summary status dtstart dtend duration rrule rdate exdate exrule ' +
    'description recurrence-id tzid tzoffsetfrom tzoffsetto'
  ).split(' '),
);

function addProperty(component, name, text) {
  try {
    component.properties.push(ICAL.parse.property(name === 'rrule' ? text.toUpperCase() : text));
  } catch {
    component.isDamaged = true;
  }
}

// A line that starts with a space continues the one before it.
function* contentLines(text) {
  let current = { line: 1, text: '' };
  for (const [index, part] of text.split(/\r*\n|\r/).entries()) {
    if (part[0] === ' ' || part[0] === '\t') current.text += part.slice(1);
    else if (part !== '') {
      yield current;
      current = { line: index + 1, text: part };
    }
  }
  yield current;
}

// Gives every component as `{ name, line, parent, properties, isDamaged }`, with properties in
// jCal form, or null when the file is cut off. ical.js gets one line at a time, as it gives up
// on a whole file for one bad line and cannot say where that is.
export function readComponents(source) {
  const components = [];
  let open = null;
  for (const { line, text: untrimmed } of contentLines(source)) {
    const text = untrimmed.trim();
    const name = PROPERTY_NAME.exec(text)?.[0].toLowerCase();
    const [, edge, kind] = EDGE.exec(text)?.map((word) => word.toLowerCase()) ?? [];
    if (edge === 'begin') {
      open = { name: kind, line, parent: open, properties: [] };
      components.push(open);
    } else if (edge && kind === 'vcalendar') open = null;
    else if (edge && kind === open?.name) open = open.parent;
    else if (open && USED_PROPERTIES.has(name)) addProperty(open, name, text);
  }
  return open ? null : components;
}

export const propertiesOf = (component, name) =>
  component.properties.filter((property) => property[0] === name);

export const valueOf = (component, name) =>
  component.properties.find((property) => property[0] === name)?.[3];

export const textOf = (component, name) => {
  const value = valueOf(component, name);
  return typeof value === 'string' ? value : '';
};
