import ICAL from 'ical.js';
import { eachContentLine } from '../contentLines.js';

const PROPERTY_NAME = /^[a-z-]+(?=[;:])/i;
const EDGE = /^(?:begin|end): ?([a-z-]+)$/i;
const USED_PROPERTIES = new Set(
  (
    'method uid sequence summary status dtstart dtend duration rrule rdate exdate exrule ' +
    'description recurrence-id tzid tzoffsetfrom tzoffsetto x-wr-calname x-tsukimekuri-mark'
  ).split(' '),
);

function addProperty(component, name, text) {
  try {
    component.properties.push(ICAL.parse.property(name === 'rrule' ? text.toUpperCase() : text));
  } catch {
    component.isDamaged = true;
  }
}

// Gives every component as `{ name, line, parent, properties, isDamaged }`, with properties in
// jCal form, or null when the file is cut off. ical.js gets one line at a time, as it gives up
// on a whole file for one bad line and cannot say where that is.
export async function readComponents(source, progress, amount) {
  const components = [];
  let open = null;
  function add(text, line, undecoded) {
    const name = PROPERTY_NAME.exec(text)?.[0].toLowerCase();
    const kind = EDGE.exec(text)?.[1].toLowerCase();
    if (kind && name === 'begin') {
      open = { name: kind, line, parent: open, properties: [] };
      components.push(open);
    } else if (kind === 'vcalendar') open = null;
    else if (kind && kind === open?.name) open = open.parent;
    else if (open && USED_PROPERTIES.has(name)) addProperty(open, name, text);
    if (open && undecoded) open.undecoded = { ...open.undecoded, [name]: undecoded };
  }
  await eachContentLine(source, add, progress, amount);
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
