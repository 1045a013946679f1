import { oneAtATime } from '../utils/oneAtATime.js';

const SET_UP = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS records (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (kind, key)
  );`;

// Each takes a whole batch as one JSON array, so a restore is two calls and not thousands.
const PUT_ROWS = `
  INSERT OR REPLACE INTO records (kind, key, json)
  SELECT value ->> 'kind', value ->> 'key', value ->> 'json' FROM json_each(?)`;
const DELETE_ROWS = `
  DELETE FROM records
  WHERE (kind, key) IN (SELECT value ->> 'kind', value ->> 'key' FROM json_each(?))`;

export function createSqliteStorage(openDatabase) {
  let database;
  const runOn = (rows, sql) => rows.length > 0 && database.runAsync(sql, JSON.stringify(rows));

  return {
    async load() {
      database ??= await openDatabase();
      await database.execAsync(SET_UP);
      return database.getAllAsync('SELECT kind, key, json FROM records');
    },

    // The write queue never overlaps calls, which withTransactionAsync needs.
    apply(rows) {
      const deleted = rows.filter((row) => row.json === null);
      const kept = rows.filter((row) => row.json !== null);
      return database.withTransactionAsync(async () => {
        await runOn(deleted, DELETE_ROWS);
        await runOn(kept, PUT_ROWS);
      });
    },

    // A phone runs one copy of the app, so nobody else writes.
    watch: () => () => {},
    exclusively: oneAtATime(),
    isOpenElsewhere: async () => false,
  };
}
