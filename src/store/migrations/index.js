// One pure chain brings the records of a database or a backup from any released format to today's.
// `records` has a list for each table.

import { range } from '../../utils/collections.js';
import { putsOf } from '../changes.js';
import { parsed } from '../rows.js';
import {
  areValidRecords,
  checksOf,
  FORMAT,
  isValidRecord,
  keyOf,
  TABLES,
} from '../schemas/index.js';
import * as format1 from './format1/index.js';

// Oldest first. Each has its `FORMAT` and `TABLES` as they were released, and `toNextFormat`.
// A format after which tables were only added needs no entry.
const RELEASED = [format1];

const stepsFrom = (format) => RELEASED.filter((step) => step.FORMAT >= format);

export const tablesOfFormat = (format) => stepsFrom(format)[0]?.TABLES ?? TABLES;

const withEveryTable = (tables, records) => ({
  ...Object.fromEntries(Object.keys(tables).map((kind) => [kind, []])),
  ...records,
});

const converted = (records, format) =>
  withEveryTable(
    TABLES,
    stepsFrom(format).reduce(
      (older, step) => step.toNextFormat(withEveryTable(step.TABLES, older)),
      records,
    ),
  );

// What a row that was set aside becomes, read in the newest format that it fits. Else null.
function revived({ kind, text }) {
  const record = parsed(text);
  const format = range(1, FORMAT).findLast((each) =>
    isValidRecord(kind, record, tablesOfFormat(each)),
  );
  const records = format && converted({ [kind]: [record] }, format);
  return records && areValidRecords(records) ? putsOf(records) : null;
}

// A row comes back only where it takes no other record's place.
function withSetAsideRetried(records) {
  if (records.setAside.length === 0) return records;
  const tables = Object.fromEntries(
    Object.entries(records).map(([kind, list]) => [
      kind,
      new Map(list.map((record) => [keyOf(kind, record), record])),
    ]),
  );
  const hasRoom = ({ kind, key, record }) =>
    !tables[kind].has(key) &&
    (TABLES[kind].goTogether?.([...tables[kind].values(), record]) ?? true);

  for (const row of records.setAside) {
    const puts = revived(row);
    if (!puts?.length || !puts.every(hasRoom)) continue;
    tables.setAside.delete(row.id);
    for (const { kind, key, record } of puts) tables[kind].set(key, record);
  }
  return Object.fromEntries(
    Object.entries(tables).map(([kind, table]) => [kind, [...table.values()]]),
  );
}

const checksAfter = (format, current) => (stepsFrom(format).length > 0 ? checksOf(current) : []);

function assertConverted(passes) {
  if (!passes()) throw new Error('Records of an older format did not convert');
}

// `records` are valid in `format`. It throws rather than give one that today's would refuse.
export function migrated(records, format) {
  const current = converted(records, format);
  checksAfter(format, current).forEach(assertConverted);
  return withSetAsideRetried(current);
}

export async function migratedWithPauses(records, format, progress) {
  await progress.beforeLongStep();
  const current = converted(records, format);
  await progress.each(checksAfter(format, current), assertConverted);
  return withSetAsideRetried(current);
}
