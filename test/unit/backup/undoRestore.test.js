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
  changeSetting(app, 'monthView', 'journal');

  expect(await undoRestore(app)).toEqual({ undone: true });
  expect(belongingsOf(await restartTestApp(app))).toEqual(before);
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
