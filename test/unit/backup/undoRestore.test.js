import { undoRestore } from '../../../src/services/backup/beforeRestore.js';
import { sweepPhotoFiles } from '../../../src/services/photos/strayPhotoFiles.js';
import { changeSetting } from '../../../src/services/settings.js';
import { addTodo } from '../../../src/services/todos.js';
import {
  backUp,
  belongingsOf,
  failed,
  restore,
  startAppWith,
  startHousehold,
} from '../../support/backups.js';
import { restartTestApp } from '../../support/testApp.js';

let app;
let before;
let backup;

beforeEach(async () => {
  backup = await backUp(await startHousehold('old'));
  app = await startHousehold('present');
  before = belongingsOf(app);
  await restore(app, backup);
});

test('a restore is undone, photos and all, even after a restart, a sweep and a look around', async () => {
  app = await restartTestApp(app);
  await sweepPhotoFiles(app);
  await backUp(app);
  const ofDevice = { panelFolded: true, welcomeDismissed: true };
  const ofView = { monthView: 'journal', language: 'ja', theme: 'dark', textSize: 'large' };
  for (const each of Object.entries({ ...ofDevice, ...ofView })) changeSetting(app, ...each);

  expect(await undoRestore(app)).toEqual({ undone: true });
  const settings = { ...before.settings, ...ofDevice };
  expect(belongingsOf(await restartTestApp(app))).toEqual({ ...before, settings });
});

test("after one backup is tried on top of another, the undo brings back the user's own", async () => {
  await restore(app, await backUp(await startHousehold('older')));
  expect(belongingsOf(app).todos).toMatchObject([{ text: 'older' }]);
  expect(app.device.photoFiles.files.size).toBe(6);

  app = await restartTestApp(app);
  await sweepPhotoFiles(app);
  expect(await undoRestore(app)).toEqual({ undone: true });
  expect(belongingsOf(app)).toEqual(before);
  expect(app.device.photoFiles.files.size).toBe(3);
});

test('records that an undo brings back do not pass for backed up', async () => {
  expect(app.store.data().settings.lastBackupAt).not.toBeNull();
  await undoRestore(app);
  expect(app.store.data().settings.lastBackupAt).toBeNull();
});

const storedTodo = ({ storage }) =>
  Object.values(storage.rows).find(({ kind }) => kind === 'todos');

test('a damaged row that is found later does not end the offer', async () => {
  await app.store.flush();
  storedTodo(app.device).json = '{"id":';
  app = await restartTestApp(app);
  await sweepPhotoFiles(app);
  expect(await undoRestore(app)).toEqual({ undone: true });
  expect(belongingsOf(app)).toEqual({ ...before, setAside: [expect.anything()] });
});

test('a misfiled row that nothing has checked yet is replaced, and comes back', async () => {
  app = await startHousehold('present');
  const { todos } = belongingsOf(app);
  storedTodo(app.device).group = '2031-05';
  app = await restartTestApp(app);
  await restore(app, backup);
  await sweepPhotoFiles(app);
  expect(belongingsOf(app).todos).toMatchObject([{ text: 'old' }]);
  await undoRestore(app);
  expect(belongingsOf(app).todos).toEqual(todos);
});

test('the next change ends the offer, and the replaced photos go', async () => {
  addTodo(app, 'Next');
  expect(await undoRestore(app)).toEqual({});
  expect(app.store.data().todos.size).toBe(2);
  expect(app.device.photoFiles.files.size).toBe(3);
});

test('an undo that cannot be stored changes nothing, and can be tried again', async () => {
  const restored = belongingsOf(app);
  app.device.storage.failsToWrite = true;
  expect(await undoRestore(app)).toEqual(failed('undo'));
  expect(belongingsOf(app)).toEqual(restored);

  app.device.storage.failsToWrite = false;
  await undoRestore(app);
  expect(belongingsOf(app)).toEqual(before);
});

test('a restore onto an empty app has nothing to undo', async () => {
  const fresh = await startAppWith({});
  await restore(fresh, backup);
  expect(await undoRestore(fresh)).toEqual({});
});
