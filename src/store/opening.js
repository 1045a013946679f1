import { rowId } from '../utils/collections.js';
import { put, putsOf } from './changes.js';
import { migrated, tablesOfFormat } from './migrations/index.js';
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

// Reads all the rows of a format. `puts` are the records as they are in today's, and `rewrites`
// are what storage needs in order to hold just those.
export function openRows(rows, format) {
  const { changes, unreadable } = readRows(rows, tablesOfFormat(format));
  if (format === FORMAT && unreadable.length === 0) return { puts: changes, rewrites: [] };

  const puts = putsOf(migrated(recordsOf([...changes, ...unreadable.map(setAsideCopy)]), format));
  const stored = new Map(rows.map((row) => [rowId(row), row.json]));
  const kept = new Set(puts.map(rowId));
  const gone = [...changes, ...unreadable].filter((row) => !kept.has(rowId(row)));
  return {
    puts,
    rewrites: [
      ...gone.map(({ kind, key }) => ({ kind, key, record: null })),
      ...puts.filter((change) => stored.get(rowId(change)) !== toRow(change).json),
    ],
  };
}
