import { SWEEP_AFTER_MS } from '../../../src/services/photos/strayPhotoFiles.js';
import { drop, put, setting } from '../../../src/store/changes.js';
import { withChanges } from '../../../src/store/data.js';
import { toRow } from '../../../src/store/rows.js';
import { FORMAT } from '../../../src/store/schemas/index.js';
import { createFakeStorage } from '../../fakes/storage.js';
import { backUp, restore } from '../../support/backups.js';
import { aLeaveDay, anEvent, aTodo, dataOf } from '../../support/records.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

const todo = aTodo();
const other = aTodo({ text: 'Buy stamps' });
const storedKeys = ({ device }) =>
  Object.values(device.storage.rows)
    .filter((row) => row.kind === 'todos')
    .map((row) => row.key);

async function appWithFailedWrite() {
  const app = await startTestApp();
  app.device.storage.failsToWrite = true;
  app.store.commit([put('todos', todo)]);
  expect(await app.store.flush()).toBe(false);
  expect(app.store.data().todos.all()).toEqual([todo]);
  expect(storedKeys(app)).toEqual([]);
  app.device.storage.failsToWrite = false;
  return app;
}

test('records, settings and the time of the last save survive a restart', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T03:00:00Z') });
  const app = await startTestApp();
  app.store.commit([put('todos', todo), setting('weekStart', 1)]);
  const { data, savedAt } = (await restartTestApp(app)).store.getState();
  expect(data.todos.all()).toEqual([todo]);
  expect(data.settings).toMatchObject({ weekStart: 1, fiscalStartMonth: 4 });
  expect(savedAt).toBe('2027-01-07T03:00:00.000Z');
});

test('a change writes only the records that it touched', async () => {
  const app = await startTestApp({ storage: createFakeStorage([toRow(put('todos', todo))]) });
  app.store.commit([put('todos', other)]);
  await app.store.flush();
  const written = app.device.storage.batches.flat().filter((row) => row.kind === 'todos');
  expect(written.map((row) => row.key)).toEqual([other.id]);
});

test('a moved record leaves its old month, and earlier data stays as it was', async () => {
  const { store } = await startTestApp();
  const event = anEvent({ typeId: 'type', date: '2027-01-20' });
  store.commit([put('events', event)]);
  const before = store.data().events;
  store.commit([put('events', { ...event, date: '2027-02-03' })]);
  expect(store.data().events.group('2027-01')).toEqual([]);
  expect(store.data().events.group('2027-02')).toHaveLength(1);
  expect(store.data().events.size).toBe(1);
  expect(before.group('2027-01')).toEqual([event]);
});

test('undo brings back what a commit replaced', async () => {
  const { store } = await startTestApp();
  store.commit([put('todos', todo)]);
  const undo = store.commit([drop('todos', todo.id), put('todos', other)]);
  undo();
  expect(store.data().todos.all()).toEqual([todo]);
});

test('undo takes back all of an action or none, and says which it would', async () => {
  const { store } = await startTestApp();
  const undoBoth = store.commit([put('todos', todo), put('todos', other)]);
  const undoEdit = store.commit([put('todos', { ...todo, text: 'Edited' })]);
  undoBoth();
  expect([undoBoth.isPossible(), store.data().todos.size]).toEqual([false, 2]);
  undoEdit();
  expect(undoBoth.isPossible()).toBe(true);
  undoBoth();
  expect(store.data().todos.size).toBe(0);
});

test('a record that could not be read back is never stored', async () => {
  const { store } = await startTestApp();
  const changes = [put('todos', other), put('todos', { ...todo, due: '2027-02-30' })];
  expect(() => store.commit(changes)).toThrow('schema of todos');
  expect(store.data().todos.size).toBe(0);
});

describe('a failed write keeps the value in memory, and is tried again', () => {
  beforeEach(() => jest.useFakeTimers());

  test('on the next change', async () => {
    const app = await appWithFailedWrite();
    app.store.commit([put('todos', other)]);
    await jest.advanceTimersByTimeAsync(0);
    expect(storedKeys(app)).toEqual([todo.id, other.id]);
  });

  test('on a timer', async () => {
    const app = await appWithFailedWrite();
    await jest.advanceTimersByTimeAsync(5000);
    expect(storedKeys(app)).toEqual([todo.id]);
  });

  test('on going to the background', async () => {
    const app = await appWithFailedWrite();
    app.device.lifecycle.goToBackground();
    await jest.advanceTimersByTimeAsync(0);
    expect(storedKeys(app)).toEqual([todo.id]);
  });
});

test('a durable commit that fails changes nothing, now or later', async () => {
  const app = await startTestApp();
  app.device.storage.failsToWrite = true;
  await expect(app.store.commitDurably([put('todos', todo)])).rejects.toThrow('full');
  app.device.storage.failsToWrite = false;
  await app.store.flush();
  expect(app.store.data().todos.size).toBe(0);
  expect(storedKeys(app)).toEqual([]);
});

test('a failed read never starts empty, and can be tried again', async () => {
  const storage = createFakeStorage([toRow(put('todos', todo))]);
  storage.failsToRead = true;
  const app = await startTestApp({ storage });
  expect(app.store.getState().status).toBe('unreadable');
  expect(() => app.store.commit([put('todos', other)])).toThrow('not open');

  storage.failsToRead = false;
  await app.start();
  expect(app.store.data().todos.all()).toEqual([todo]);
});

test('data from a newer version is left untouched', async () => {
  const storage = createFakeStorage([
    { kind: 'stamp', key: 'stamp', json: `{"format":${FORMAT + 1}}` },
    { kind: 'todos', key: 'a', json: '{"title":"new shape"}' },
  ]);
  const app = await startTestApp({ storage });
  await app.store.flush();
  expect(app.store.getState().status).toBe('newer');
  expect(storage.batches).toEqual([]);
});

test('an unreadable record is kept aside, where a later save does not overwrite it', async () => {
  const damaged = { kind: 'memos', key: '0', json: '{"index":0,"body":"half a pa' };
  const storage = createFakeStorage([damaged, toRow(put('todos', todo))]);
  const app = await startTestApp({ storage });
  app.store.commit([put('memos', { index: 0, title: '', body: 'new', updatedAt: todo.createdAt })]);

  const data = (await restartTestApp(app)).store.data();
  expect(data.todos.all()).toEqual([todo]);
  expect(data.memos.get(0).body).toBe('new');
  expect(data.setAside.all()).toMatchObject([{ kind: 'memos', key: '0', text: damaged.json }]);
});

describe('a damaged row in a table that is read by the month', () => {
  const sound = aLeaveDay({ date: '2027-01-18' });
  const damaged = toRow(put('leave', aLeaveDay({ date: '2027-01-19', amount: 7 })));
  const setAside = [{ kind: 'leave', key: damaged.key, text: damaged.json }];
  const start = (row = damaged) =>
    startTestApp({ storage: createFakeStorage([row, toRow(put('leave', sound))]) });

  test.each([
    ['a wrong value', damaged],
    ['a record under another’s key', { ...toRow(put('leave', sound)), key: damaged.key }],
    ['half a record', { ...damaged, json: '{"date":"20' }],
  ])('is never given out: %s', async (_, row) => {
    const { leave } = (await start(row)).store.data();
    expect(leave.group('2027-01')).toEqual([sound]);
    expect(leave.get(damaged.key)).toBeUndefined();
    expect(leave.all()).toEqual([sound]);
  });

  test('is set aside soon after the start, though nothing has read it', async () => {
    jest.useFakeTimers();
    const app = await start();
    await jest.advanceTimersByTimeAsync(SWEEP_AFTER_MS);
    const data = (await restartTestApp(app)).store.data();
    expect(data.setAside.all()).toMatchObject(setAside);
    expect(data.leave.size).toBe(1);
  });

  test.each(['commit', 'commitDurably'])('is set aside before %s replaces it', async (method) => {
    const app = await start();
    const replacement = aLeaveDay({ date: damaged.key });
    await app.store[method]([put('leave', replacement)]);
    const data = (await restartTestApp(app)).store.data();
    expect(data.setAside.all()).toMatchObject(setAside);
    expect(data.leave.get(damaged.key)).toEqual(replacement);
  });

  test('is in a backup that is made at once', async () => {
    const elsewhere = await startTestApp();
    await restore(elsewhere, await backUp(await start()));
    expect(elsewhere.store.data().setAside.all()).toMatchObject(setAside);
  });
});

test.each(['2031-05', undefined])('a sound row in the group %p is filed anew', async (group) => {
  const day = aLeaveDay({ date: '2027-01-18' });
  const storage = createFakeStorage([{ ...toRow(put('leave', day)), group }]);
  const app = await startTestApp({ storage });
  await app.store.checkAll();
  const data = (await restartTestApp(app)).store.data();
  expect([data.leave.group('2027-01'), data.setAside.all()]).toEqual([[day], []]);
});

test('earlier data still finds its own records by key, and can be changed apart', () => {
  const before = dataOf({ todos: [todo] });
  const replaced = withChanges(before, [drop('todos', todo.id), put('todos', other)]);
  const extended = withChanges(before, [put('todos', other)]);
  const found = ({ todos }) => [todos.get(todo.id), todos.get(other.id)];
  expect([before, replaced, extended].map(found)).toEqual([
    [todo, undefined],
    [undefined, other],
    [todo, other],
  ]);
});
