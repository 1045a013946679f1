import { rowId } from '../../src/utils/collections.js';
import { oneAtATime } from '../../src/utils/oneAtATime.js';

// Keeps rows in a plain object. Set `failsToRead` or `failsToWrite` to make it refuse.
export function createFakeStorage(initialRows = []) {
  let writing = false;
  const storage = {
    rows: Object.fromEntries(initialRows.map((row) => [rowId(row), row])),
    batches: [],
    failsToRead: false,
    failsToWrite: false,

    async load() {
      if (storage.failsToRead) throw new Error('database is locked');
      return Object.values(storage.rows);
    },

    async apply(rows) {
      if (writing) throw new Error('cannot start a transaction within a transaction');
      writing = true;
      await Promise.resolve();
      writing = false;
      if (storage.failsToWrite) throw new Error('database or disk is full');
      storage.batches.push(rows);
      for (const row of rows) {
        if (row.json === null) delete storage.rows[rowId(row)];
        else storage.rows[rowId(row)] = row;
      }
    },

    watch: () => () => {},
    exclusively: oneAtATime(),
    isOpenElsewhere: async () => false,
  };
  return storage;
}
