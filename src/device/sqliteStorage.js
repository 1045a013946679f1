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

// The first release made the table without this column.
const FIND_GROUP_COLUMN = `SELECT name FROM pragma_table_info('records') WHERE name = 'group'`;
const ADD_GROUP_COLUMN = 'ALTER TABLE records ADD COLUMN "group" TEXT';

// Each takes many rows as one JSON array, so a restore is a few calls and not thousands.
const ROWS_A_CALL = 2000;
const PUT_ROWS = `
  INSERT OR REPLACE INTO records (kind, key, "group", json)
  SELECT value ->> 'kind', value ->> 'key', value ->> 'group', value ->> 'json' FROM json_each(?)`;
const DELETE_ROWS = `
  DELETE FROM records
  WHERE (kind, key) IN (SELECT value ->> 'kind', value ->> 'key' FROM json_each(?))`;

export function createSqliteStorage(openDatabase) {
  // A widget's update can load while the app does, or in the middle of its transaction.
  const inTurn = oneAtATime();
  let database;

  async function runOn(rows, sql) {
    for (let start = 0; start < rows.length; start += ROWS_A_CALL) {
      await database.runAsync(sql, JSON.stringify(rows.slice(start, start + ROWS_A_CALL)));
    }
  }

  async function load() {
    database ??= await openDatabase();
    await database.execAsync(SET_UP);
    const [groupColumn] = await database.getAllAsync(FIND_GROUP_COLUMN);
    if (!groupColumn) await database.execAsync(ADD_GROUP_COLUMN);
    return database.getAllAsync('SELECT kind, key, "group", json FROM records');
  }

  function apply(rows) {
    const deleted = rows.filter((row) => row.json === null);
    const kept = rows.filter((row) => row.json !== null);
    return database.withTransactionAsync(async () => {
      await runOn(deleted, DELETE_ROWS);
      await runOn(kept, PUT_ROWS);
    });
  }

  return {
    load: () => inTurn(load),
    apply: (rows) => inTurn(() => apply(rows)),

    // A phone runs one copy of the app, so nobody else writes.
    watch: () => () => {},
    exclusively: oneAtATime(),
    isOpenElsewhere: async () => false,
  };
}
