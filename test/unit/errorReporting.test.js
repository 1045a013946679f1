import { reportError } from '../../src/services/errorReporting.js';
import { changeSetting } from '../../src/services/settings.js';
import { createFakeErrorReporter } from '../fakes/errorReporter.js';
import { createFakeStorage } from '../fakes/storage.js';
import { startTestApp } from '../support/testApp.js';

test('reports stop the moment the user opts out, and resume when they opt in', async () => {
  const app = await startTestApp();
  const [before, during, after] = ['before', 'during', 'after'].map((when) => new Error(when));
  reportError(app, before);
  changeSetting(app, 'reportErrors', false);
  // An uncaught error reaches the reporter without passing through the service.
  app.device.errorReporter.report(during);
  changeSetting(app, 'reportErrors', true);
  reportError(app, after);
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
  reportError(await startTestApp({ errorReporter }), new Error('unheard'));
  expect(errorReporter.isStarted()).toBe(false);
  expect(errorReporter.sent).toEqual([]);
});
