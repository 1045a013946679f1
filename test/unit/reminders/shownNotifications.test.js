import { followReminderTaps, sendTestReminder } from '../../../src/services/reminders/reminders.js';
import {
  BURNABLE,
  pause,
  phoneOf,
  SIXTY_SEVEN_TRIGGERS,
  startWith,
  stopClockOnThursday,
} from '../../support/reminderApp.js';
import { restartTestApp } from '../../support/testApp.js';

beforeEach(stopClockOnThursday);

test('a test notification outlives a rebuild and takes no place in a full scheduler', async () => {
  const app = await startWith(SIXTY_SEVEN_TRIGGERS);
  const before = phoneOf(app).pending;
  const sending = sendTestReminder(app);
  app.device.lifecycle.comeToForeground();
  expect(await sending).toEqual({ sent: true });
  await pause();
  expect(phoneOf(app).delivered).toMatchObject([{ title: 'Test notification' }]);
  expect(phoneOf(app).pending).toEqual(before);
});

test('a tap opens its day once, even when a later launch replays it', async () => {
  const opened = [];
  const app = await startWith([BURNABLE]);
  const { scheduler } = app.device;
  const [monday, thursday] = phoneOf(app).pending;
  scheduler.tap(monday);
  followReminderTaps(app, (date) => opened.push(date))();

  scheduler.tap(monday);
  followReminderTaps(await restartTestApp(app), (date) => opened.push(date));
  scheduler.tap({ id: 'unknown', date: '../settings' });
  scheduler.tap(thursday);
  expect(opened).toEqual(['2027-01-11', '2027-01-14']);
});
