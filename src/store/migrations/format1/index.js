import { events } from './events.js';
import { holidays } from './holidays.js';
import { leave } from './leave.js';
import { birthdays, photos, todos } from './personal.js';
import { rules } from './rules.js';

export { TABLES } from './schemas.js';

export const FORMAT = 1;

// Each takes all the records of format 1, and gives the tables that it changes.
const CONVERSIONS = [rules, events, birthdays, todos, photos, holidays, leave];

export function toNextFormat(records) {
  const tables = { ...records };
  // Several change settings, so each gets those as the one before it left them.
  for (const convert of CONVERSIONS) {
    Object.assign(tables, convert({ ...records, preferences: tables.preferences }));
  }
  return tables;
}
