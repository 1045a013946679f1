import '../../dev/index.js';
import { refreshHolidays } from '../../src/services/holidays/holidayRefresh.js';
import { createFakeDevice } from '../fakes/device.js';

// These two need the bundler.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('../../src/Root.js', () => ({ createRoot: () => () => null }));

jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  cancelAllScheduledNotificationsAsync: async () => {},
}));
jest.mock('expo-widgets', () => ({}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    execAsync: async () => {},
    getAllAsync: async () => [],
    withTransactionAsync: async () => {},
  }),
}));

const { app, answers } = globalThis.dev;

function functionsIn(part, path = 'device') {
  if (typeof part === 'function') return [path];
  if (!part || typeof part !== 'object') return [];
  return Object.entries(part).flatMap(([name, inner]) => functionsIn(inner, `${path}.${name}`));
}

afterAll(() => app.stop());

test('the dev entry starts on the phone adapters, and takes answers with no localStorage', async () => {
  await app.start();
  expect(app.store.getState().status).toBe('ready');
  expect(await refreshHolidays(app)).toMatchObject({ updated: true });

  answers.setState({ feed: '500' });
  expect(await refreshHolidays(app)).toMatchObject({ updated: false });
});

test("the fake device has every function of a phone's", () => {
  expect(functionsIn(app.device)).toContain('device.widget.show');
  expect(functionsIn(createFakeDevice())).toEqual(expect.arrayContaining(functionsIn(app.device)));
});
