import { createSqliteStorage } from '../../../src/device/sqliteStorage.js';
import { drop, put } from '../../../src/store/changes.js';
import { range } from '../../../src/utils/collections.js';
import { openSqlJsDatabase } from '../../fakes/sqliteDatabase.js';
import { aTodo } from '../../support/records.js';
import { startTestApp } from '../../support/testApp.js';

const startOn = (database) => startTestApp({ storage: createSqliteStorage(async () => database) });

test('added, changed and deleted records are as they were left when the file is opened again', async () => {
  const database = await openSqlJsDatabase();
  const { store } = await startOn(database);
  const [kept, deleted] = [aTodo(), aTodo()];
  store.commit([put('todos', kept), put('todos', deleted)]);
  await store.flush();
  const changed = { ...kept, text: `a\0b '"; DROP TABLE records; -- 👨‍👩‍👧 \\u0000 \ud83d` };
  store.commit([put('todos', changed), drop('todos', deleted.id)]);
  await store.flush();

  const reopened = await startOn(await openSqlJsDatabase(database.fileBytes()));
  expect(reopened.store.data().todos.all()).toEqual([changed]);
});

test('a large batch is stored whole, or leaves no trace when it fails at its end', async () => {
  const storage = createSqliteStorage(openSqlJsDatabase);
  await storage.load();
  const row = { kind: 'todos', key: 'a', group: 'open', json: '{}' };
  await storage.apply([row]);

  const keyless = { kind: 'todos', key: null, json: '{}' };
  const batch = [
    { ...row, json: null },
    ...range(1, 4500).map((key) => ({ ...row, key: `${key}` })),
  ];
  await expect(storage.apply([...batch, keyless])).rejects.toThrow('NOT NULL');
  expect(await storage.load()).toEqual([row]);

  await storage.apply(batch);
  expect(await storage.load()).toEqual(batch.slice(1));
});

test('a widget’s read neither fails a load beside it nor sees half a write', async () => {
  const database = await openSqlJsDatabase();
  const storage = createSqliteStorage(async () => database);
  expect(await Promise.all([storage.load(), storage.load()])).toEqual([[], []]);

  const rows = range(1, 12_000).map((key) => ({ kind: 'todos', key: `${key}`, json: '{}' }));
  const [, seen] = await Promise.all([storage.apply(rows), storage.load()]);
  expect(seen.length).toBe(rows.length);
});
