import { events } from './events.js';
import { rules } from './rules.js';

export { TABLES } from './schemas.js';

export const FORMAT = 1;

// Each takes all the records of format 1, and gives the tables that it changes.
// Null stands for a table that has gone.
const CONVERSIONS = [rules, events];

export function toNextFormat(records) {
  const tables = Object.assign({}, records, ...CONVERSIONS.map((convert) => convert(records)));
  return Object.fromEntries(Object.entries(tables).filter(([, list]) => list !== null));
}
