// Month reads a few months out of years of records, and each row names its group. So in a table
// that has groups, a row is parsed and checked only when its record is first read.

import { groupInto } from '../utils/collections.js';
import { EMPTY_DATA, withChanges } from './data.js';
import { fitsRow, parsed, readRows } from './rows.js';
import { groupOf, TABLES } from './schemas/index.js';
import { createTable } from './table.js';

const GROUPED_KINDS = Object.keys(TABLES).filter((kind) => TABLES[kind].groupOf);

// It keeps its `row` until that has proved sound.
class StoredEntry {
  constructor(row) {
    this.row = row;
    this.key = row.key;
    this.group = row.group;
    this.sound = undefined;
  }

  get record() {
    const { row } = this;
    if (!row) return this.sound;
    const record = parsed(row.json);
    if (!fitsRow(row, record) || groupOf(row.kind, record) !== row.group) return undefined;
    this.row = null;
    return (this.sound = record);
  }
}

// Opens rows of today's format. Gives their `data` and its `unchecked` entries, or null when a row
// lacks its group or is already seen to be damaged.
export function openQuickly(rows) {
  const rowsByKind = groupInto(rows, (row) => row.kind);
  const data = { ...EMPTY_DATA };
  let unchecked = [];
  for (const kind of GROUPED_KINDS) {
    const entries = (rowsByKind.get(kind) ?? []).map((row) => new StoredEntry(row));
    if (entries.some(({ group }) => typeof group !== 'string')) return null;
    data[kind] = createTable(kind, entries);
    unchecked = unchecked.concat(entries);
    rowsByKind.delete(kind);
  }
  const { changes, unreadable } = readRows([...rowsByKind.values()].flat());
  return unreadable.length === 0 ? { data: withChanges(data, changes), unchecked } : null;
}
