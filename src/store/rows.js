// Storage holds rows of `{ kind, key, json }`. In a batch, a null `json` deletes the row.

import { FORMAT, isValidRecord, keyOf } from './schemas/index.js';

const STAMP = 'stamp';

export const toRow = ({ kind, key, record }) => ({
  kind,
  key,
  json: record && JSON.stringify(record),
});

// Goes into every batch, so stored records are never without their format.
export const stampRow = (savedAt) =>
  toRow({ kind: STAMP, key: STAMP, record: { format: FORMAT, savedAt } });

function parsed(json) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function readRows(rows) {
  const changes = [];
  const unreadable = [];
  let stamp;
  for (const row of rows) {
    const { kind, key, json } = row;
    const record = parsed(json);
    if (kind === STAMP) stamp = record;
    else if (json === null || (isValidRecord(kind, record) && keyOf(kind, record) === key)) {
      changes.push({ kind, key, record });
    } else unreadable.push(row);
  }
  return { changes, unreadable, isNewer: stamp?.format > FORMAT, savedAt: stamp?.savedAt ?? null };
}
