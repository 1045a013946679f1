import * as v from 'valibot';
import { areUnique } from '../../utils/collections.js';
import * as birthdays from './birthdays.js';
import * as events from './events.js';
import * as general from './general.js';
import * as holidays from './holidays.js';
import * as imports from './imports.js';
import * as leave from './leave.js';
import * as notes from './notes.js';
import * as photos from './photos.js';
import * as rules from './rules.js';

// Of the database and of backups alike. A new table or field raises it, and a new setting does not.
export const FORMAT = 2;

const SCHEMA_FILES = [rules, events, photos, holidays, birthdays, leave, notes, imports, general];

// For each setting: its `schema` and `initial` value. One that is `ofDevice` is in no backup, and
// a change to one that `isIncidental` is not the user's own work.
export const SETTINGS = Object.assign({}, ...SCHEMA_FILES.map((file) => file.settings));

// For each table:
//   key           The field that tells its records apart
//   schema        What a record must fit
//   since         The format that brought it, unless a migration makes it
//   label         Translation key of its name, if a user would want its records counted
//   groupOf       (record) gives the name, such as a month, under which it is also filed
//   goTogether    (records) tells whether all of them may be in the table at once
//   isIncidental  True when the app fills it by itself
export const TABLES = Object.assign({}, ...SCHEMA_FILES.map((file) => file.tables), {
  // One record for each setting that was ever changed. One from a later release is kept as it is.
  preferences: {
    key: 'name',
    schema: v.pipe(
      v.strictObject({ name: v.string(), value: v.unknown() }),
      v.check(
        ({ name, value }) => !Object.hasOwn(SETTINGS, name) || v.is(SETTINGS[name].schema, value),
      ),
    ),
  },
  // Stored text that could not be read, kept where no later save overwrites it.
  setAside: {
    isIncidental: true,
    key: 'id',
    schema: v.strictObject({ id: v.string(), kind: v.string(), key: v.string(), text: v.string() }),
  },
});

export const isValidRecord = (kind, record, tables = TABLES) =>
  Object.hasOwn(tables, kind) && v.is(tables[kind].schema, record);

export const keyOf = (kind, record, tables = TABLES) => String(record[tables[kind].key]);

// Null in a table that has no groups.
export const groupOf = (kind, record) => TABLES[kind]?.groupOf?.(record).toString() ?? null;

// `records` has a list for each table. Gives the checks that they must pass in turn, as short
// functions between which a job can pause.
export const checksOf = (records, tables = TABLES) =>
  Object.entries(records).flatMap(([kind, list]) => [
    () => Object.hasOwn(tables, kind),
    ...list.map((record) => () => isValidRecord(kind, record, tables)),
    () => areUnique(list.map((record) => keyOf(kind, record, tables))),
  ]);

export const areValidRecords = (records) => checksOf(records).every((passes) => passes());
