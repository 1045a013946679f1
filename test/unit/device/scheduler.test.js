import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createScheduler } from '../../../src/device/scheduler.js';
import { createScheduler as createWebScheduler } from '../../../src/device/scheduler.web.js';
import { askToRemind } from '../../../src/services/reminders/reminders.js';
import { startTestApp } from '../../support/testApp.js';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const at = Date.parse('2027-01-10T20:00:00+09:00');
const words = { title: 'Monday, January 11', body: 'Tomorrow: Burnable' };
const REMINDER = { id: 'reminder-1', at, date: '2027-01-11', ...words };
const REQUEST = {
  identifier: 'reminder-1',
  content: { ...words, data: { at, date: '2027-01-11' }, sound: true },
};

function schedulerOn(system) {
  Platform.OS = system;
  return createScheduler();
}

beforeEach(() => jest.resetAllMocks());

test('each system states its capacity', () => {
  expect([schedulerOn('ios').capacity, schedulerOn('android').capacity]).toEqual([64, 490]);
});

test('a reminder has a date trigger, and one that is shown at once names only the channel', async () => {
  await schedulerOn('android').schedule(REMINDER);
  await schedulerOn('android').showNow(REMINDER);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [{ ...REQUEST, trigger: { type: 'date', date: at, channelId: 'reminders' } }],
    [{ ...REQUEST, trigger: { channelId: 'reminders' } }],
  ]);
});

test('a pending reminder keeps its instant, though iOS lists only an interval', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...REQUEST, trigger: { type: 'timeInterval', seconds: 295_200, repeats: false } },
  ]);
  expect(await schedulerOn('ios').pending()).toEqual([REMINDER]);
});

test.each([
  ['ios', 'before the prompt', ['undetermined', false, true], 'undetermined'],
  ['ios', 'after a refusal', ['denied', false, false], 'denied'],
  ['ios', 'when allowed', ['granted', true, true], 'granted'],
  ['android', 'before the prompt', ['denied', false, true], 'undetermined'],
  ['android', 'with notifications switched off', ['denied', true, true], 'denied'],
  [
    'android',
    'with only the channel switched off',
    ['granted', true, true, { importance: 2 }],
    'denied',
  ],
  ['android', 'when allowed, before there is a channel', ['granted', true, true, null], 'granted'],
])('permission on %s %s', async (system, _, [status, granted, canAskAgain, channel], expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);
  expect(await schedulerOn(system).permission()).toBe(expected);
});

test('the prompt asks for alerts and sound, and is not provisional', async () => {
  await schedulerOn('ios').askPermission();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test('only Android gets a channel, of high importance', async () => {
  await schedulerOn('ios').nameChannel('Reminders');
  await schedulerOn('android').nameChannel('通知');
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
    ['reminders', { name: '通知', importance: 6 }],
  ]);
});

test('a reminder shows and sounds while the app is open', async () => {
  schedulerOn('android');
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('the tap that started the app is heard and cleared, like any later one', () => {
  const tapOn = (identifier) => ({ notification: { request: { ...REQUEST, identifier } } });
  const subscription = { remove: jest.fn() };
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn('reminder-1'));

  const heard = [];
  const stop = schedulerOn('android').onTap((reminder) => heard.push(reminder));
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn('reminder-2'));
  stop();
  expect(heard).toEqual([REMINDER, { ...REMINDER, id: 'reminder-2' }]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(subscription.remove).toHaveBeenCalled();
});

test('a browser says that reminders are unavailable, and nothing fails', async () => {
  const app = await startTestApp({ scheduler: createWebScheduler() });
  expect(await askToRemind(app)).toEqual({ allowed: false });
  expect(app.store.getState()).toMatchObject({
    notificationPermission: 'unavailable',
    lastRebuild: { complete: true },
  });
});
