import { keyOf } from './schemas/index.js';

export const put = (kind, record) => ({ kind, key: keyOf(kind, record), record });

export const drop = (kind, key) => ({ kind, key: String(key), record: null });

export const setting = (name, value) => put('preferences', { name, value });

// `records` has a list for each table.
export const putsOf = (records) =>
  Object.entries(records).flatMap(([kind, list]) => list.map((record) => put(kind, record)));
