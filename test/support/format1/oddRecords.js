// Whatever format 1's schemas let through, though no screen of it would have made such records.

import fc from 'fast-check';
import * as v from 'valibot';
import { TABLES } from '../../../src/store/migrations/format1/schemas.js';
import { IMPORTED_TYPE } from './households.js';

const TEXTS = ['', ' ', '\n', 'a', '__proto__', '\ud83d', 'あ'.repeat(300), IMPORTED_TYPE];
const OTHER_VALUES = [
  ...[true, false, -1, 0, 0.5, 1, 2, 5, 6, 12, 31, 52, 365, 366, 1899, 1900, 2027, 2099],
  ...['1900-01-01', '2024-02-29', '2026-08-31', '2027-01-07', '2027-01-11', '2099-12-31'],
  ...['2027-01-01T00:00:00.000Z', '2027-02-31 23:59:59+09', '0000-01-01T00:00:00Z'],
  ...['00:00', '23:59', '01-03', '02-29', '12-29', 'a.jpg', 'b.exe', '-.0'],
];

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

const BY_TYPE = {
  strict_object: ({ entries }) => fc.record(mapValues(entries, anyOf)),
  array: ({ item }) => fc.array(anyOf(item), { maxLength: 2 }),
  nullable: ({ wrapped }) => fc.option(anyOf(wrapped), { freq: 2 }),
  variant: ({ options }) => fc.oneof(...options.map(anyOf)),
  picklist: ({ options }) => fc.constantFrom(...options),
  literal: ({ literal }) => fc.constant(literal),
};

function anyOf(schema) {
  const fits = (value) => v.is(schema, value);
  if (BY_TYPE[schema.type]) return BY_TYPE[schema.type](schema).filter(fits);
  return fc.constantFrom(...(fits('a') ? TEXTS : OTHER_VALUES).filter(fits));
}

const listOf = ({ key, schema }) =>
  fc.uniqueArray(anyOf(schema), { selector: (record) => record[key], maxLength: 3 });

export const anyOddRecords = fc.record({
  ...mapValues(TABLES, listOf),
  // Format 1 refused a backup in which two photos share a file.
  photos: listOf(TABLES.photos).map((photos) =>
    photos.map((photo, at) => ({ ...photo, fileName: at + photo.fileName })),
  ),
  preferences: fc.tuple(...TABLES.preferences.schema.options.map(anyOf)),
});
