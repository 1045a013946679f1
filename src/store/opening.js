import { rowId } from '../utils/collections.js';
import { put, putsOf } from './changes.js';
import { EMPTY_DATA, recordsIn, withChanges } from './data.js';
import { migrated, tablesOfFormat } from './migrations/index.js';
import { openQuickly } from './quickOpening.js';
import { readRows, toRow } from './rows.js';
import { FORMAT } from './schemas/index.js';

const setAsideCopy = (row) =>
  put('setAside', {
    id: `${rowId(row)}/${Date.now()}`,
    kind: row.kind,
    key: row.key,
    text: String(row.json),
  });

function recordsOf(changes) {
  const records = {};
  for (const { kind, record } of changes) (records[kind] ??= []).push(record);
  return records;
}

const areAlike = (stored, { json, group }) =>
  stored?.json === json && (stored.group ?? null) === group;

function openThoroughly(rows, format) {
  const { changes, unreadable } = readRows(rows, tablesOfFormat(format));
  const puts = putsOf(migrated(recordsOf([...changes, ...unreadable.map(setAsideCopy)]), format));
  const stored = new Map(rows.map((row) => [rowId(row), row]));
  const kept = new Set(puts.map(rowId));
  const gone = [...changes, ...unreadable].filter((row) => !kept.has(rowId(row)));
  return {
    data: withChanges(EMPTY_DATA, puts),
    rewrites: [
      ...gone.map(({ kind, key }) => ({ kind, key, record: null })),
      ...puts.filter((change) => !areAlike(stored.get(rowId(change)), toRow(change))),
    ],
  };
}

// Reads all the rows of a format. `data` has the records as they are in today's, `rewrites` are
// what storage needs in order to hold just those, and `unchecked` entries may yet prove damaged.
export const openRows = (rows, format) => ({
  rewrites: [],
  unchecked: [],
  ...((format === FORMAT && openQuickly(rows)) || openThoroughly(rows, format)),
});

// What opening would have done with these rows, had it seen that they are damaged.
export const changesToSetAside = (rows, data) =>
  openThoroughly([...putsOf(recordsIn(data)).map(toRow), ...rows], FORMAT).rewrites;
