// Storage holds rows of `{ kind, key, group, json }`, where `kind` names the table. In a batch, a
// null `json` deletes the row.

import { FORMAT, groupOf, isValidRecord, keyOf, TABLES } from './schemas/index.js';

// The header says which format the rows are in, and when they were last saved.
const HEADER = 'stamp';

export const toRow = ({ kind, key, record }) => ({
  kind,
  key,
  group: record && groupOf(kind, record),
  json: record && JSON.stringify(record),
});

// Goes into every batch, so stored records are never without their format.
export const headerRow = (savedAt) =>
  toRow({ kind: HEADER, key: HEADER, record: { format: FORMAT, savedAt } });

// Undefined for text that is not JSON.
export function parsed(json) {
  try {
    return JSON.parse(json);
  } catch (error) {
    if (error.name !== 'SyntaxError') throw error;
    return undefined;
  }
}

export function readHeader(rows) {
  const header = parsed(rows.findLast(({ kind }) => kind === HEADER)?.json ?? null);
  return {
    format: Number.isInteger(header?.format) ? header.format : FORMAT,
    savedAt: header?.savedAt ?? null,
  };
}

export const fitsRow = ({ kind, key }, record, tables = TABLES) =>
  isValidRecord(kind, record, tables) && keyOf(kind, record, tables) === key;

export function readRows(rows, tables = TABLES) {
  const changes = [];
  const unreadable = [];
  for (const row of rows) {
    const { kind, key, json } = row;
    if (kind === HEADER) continue;
    const record = parsed(json);
    if (json === null || fitsRow(row, record, tables)) changes.push({ kind, key, record });
    else unreadable.push(row);
  }
  return { changes, unreadable };
}
