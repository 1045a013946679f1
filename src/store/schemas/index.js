import * as v from 'valibot';
import * as birthdays from './birthdays.js';
import * as events from './events.js';
import * as general from './general.js';
import * as holidays from './holidays.js';
import * as leave from './leave.js';
import * as notes from './notes.js';
import * as photos from './photos.js';
import * as rules from './rules.js';

// Of the database and of backups alike. Raise it, with a migration, when a schema changes.
export const FORMAT = 1;

const SCHEMA_FILES = [rules, events, photos, holidays, birthdays, leave, notes, general];

export const SETTINGS = Object.assign({}, ...SCHEMA_FILES.map((file) => file.settings));

// For each kind of record: the field that is its `key`, its `schema`, and an optional `groupOf`.
export const TABLES = Object.assign({}, ...SCHEMA_FILES.map((file) => file.tables), {
  // One record for each setting that was ever changed.
  preferences: {
    key: 'name',
    schema: v.variant(
      'name',
      Object.entries(SETTINGS).map(([name, { schema }]) =>
        v.strictObject({ name: v.literal(name), value: schema }),
      ),
    ),
  },
  // Stored text that could not be read, kept where no later save overwrites it.
  setAside: {
    key: 'id',
    schema: v.strictObject({ id: v.string(), kind: v.string(), key: v.string(), text: v.string() }),
  },
});

export const isValidRecord = (kind, record) =>
  Object.hasOwn(TABLES, kind) && v.is(TABLES[kind].schema, record);

export const keyOf = (kind, record) => String(record[TABLES[kind].key]);
