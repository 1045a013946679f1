import { createBackup } from '../../src/services/backup/backup.js';
import { chooseBackup } from '../../src/services/backup/restore.js';
import { exportCalendar } from '../../src/services/exporting.js';
import { readChosenFile } from '../../src/services/import/sources.js';
import { takePhoto } from '../../src/services/photos/photos.js';
import { syncReminders } from '../../src/services/reminders/reminderSync.js';
import { changeSetting } from '../../src/services/settings.js';
import { addTodo } from '../../src/services/todos.js';
import { createFakeErrorReporter } from '../fakes/errorReporter.js';
import { createFakeStorage } from '../fakes/storage.js';
import { aRule, changesOf } from '../support/records.js';
import { startTestApp } from '../support/testApp.js';

test('reports stop the moment the user opts out, and resume when they opt in', async () => {
  const app = await startTestApp();
  const [before, during, after] = ['before', 'during', 'after'].map((when) => new Error(when));
  app.report(before);
  changeSetting(app, 'reportErrors', false);
  // An uncaught error reaches the reporter without passing through the service.
  app.device.errorReporter.report(during);
  changeSetting(app, 'reportErrors', true);
  app.report(after);
  expect(app.device.errorReporter.sent).toEqual([before, after]);
});

test('after an opt-out, the next launch starts no reporter until the user opts in', async () => {
  const earlier = await startTestApp();
  changeSetting(earlier, 'reportErrors', false);
  await earlier.store.flush();

  const app = await startTestApp({ storage: earlier.device.storage });
  expect(app.device.errorReporter.isStarted()).toBe(false);
  changeSetting(app, 'reportErrors', true);
  expect(app.device.errorReporter.isStarted()).toBe(true);
});

test('no reporter starts while the settings cannot be read', async () => {
  const storage = Object.assign(createFakeStorage(), { failsToRead: true });
  const app = await startTestApp({ storage });
  expect(app.device.errorReporter.isStarted()).toBe(false);
});

test('no reporter starts without a DSN', async () => {
  const errorReporter = createFakeErrorReporter({ hasAddress: false });
  (await startTestApp({ errorReporter })).report(new Error('unheard'));
  expect(errorReporter.isStarted()).toBe(false);
  expect(errorReporter.sent).toEqual([]);
});

const breaking = (part, method) => (app) => {
  app.device[part][method] = async () => {
    throw new Error(`${part}.${method} broke`);
  };
};

describe.each([
  ['a write', breaking('storage', 'apply'), (app) => addTodo(app, 'Milk')],
  ['a backup', breaking('files', 'create'), createBackup],
  ['a restore', breaking('files', 'pick'), chooseBackup],
  ['an export', breaking('files', 'create'), exportCalendar],
  ['an import', breaking('files', 'pick'), readChosenFile],
  ['a reminder', breaking('scheduler', 'schedule'), syncReminders],
  ['the scheduler', breaking('scheduler', 'cancelAll'), syncReminders],
  ['the camera', breaking('camera', 'take'), (app) => takePhoto(app, '2027-01-07')],
])('when %s fails, however often', (_, breakIt, act) => {
  test.each([
    ['it is reported once', true, 1],
    ['an opt-out holds', false, 0],
  ])('%s', async (__, reportErrors, count) => {
    jest.useFakeTimers();
    const app = await startTestApp();
    const rules = [aRule({ notify: { dayBefore: '20:00', sameDay: null } })];
    await app.store.commitDurably(changesOf({ rules, settings: { reportErrors } }));
    breakIt(app);
    await act(app);
    await act(app);
    await jest.advanceTimersByTimeAsync(61_000);
    expect(app.device.errorReporter.sent.map(({ message }) => message)).toEqual(
      Array(count).fill(expect.stringMatching(/ broke$/)),
    );
  });
});

test('a failed read is reported once the settings show that it may be', async () => {
  const storage = Object.assign(createFakeStorage(), { failsToRead: true });
  const app = await startTestApp({ storage });
  storage.failsToRead = false;
  await app.start();
  expect(app.device.errorReporter.sent).toEqual([new Error('database is locked')]);
});

test('an error without a stack is given one, and keeps its name alone', async () => {
  const app = await startTestApp();
  app.report(Object.assign(new Error('my memo'), { name: 'QuotaExceededError', stack: undefined }));
  const [{ name, stack }] = app.device.errorReporter.sent;
  expect(name).toBe('QuotaExceededError');
  expect(stack).toMatch(/errorReporting\.js:\d+/);
  expect(stack).not.toContain('my memo');
});
