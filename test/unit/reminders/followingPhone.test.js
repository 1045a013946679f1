import { pendingReminders } from '../../../src/services/reminders/reminders.js';
import {
  BURNABLE,
  callsOf,
  change,
  pause,
  phoneOf,
  startWith,
  stopClockOnThursday,
  SUNDAY_EVENING,
} from '../../support/reminderApp.js';
import { restartTestApp } from '../../support/testApp.js';

beforeEach(stopClockOnThursday);

describe('following the phone', () => {
  test('launch and the foreground set everything again, even what is listed as pending', async () => {
    const rebuild = ['permission', 'nameChannel', 'cancelAll', ...Array(17).fill('schedule')];
    const app = await restartTestApp(await startWith([BURNABLE]));
    callsOf(app);
    await pause();
    expect(callsOf(app)).toEqual(rebuild);
    app.device.lifecycle.comeToForeground();
    await pause();
    expect(callsOf(app)).toEqual(rebuild);
  });

  test('a new day tops the plan up', async () => {
    const app = await startWith([BURNABLE]);
    expect(phoneOf(app).pending.at(-1).date).toBe('2027-03-08');
    jest.setSystemTime(new Date('2027-01-09T23:59:30+09:00'));
    await pause(61_000);
    expect(phoneOf(app).pending.at(-1).date).toBe('2027-03-11');
  });

  test('in a new zone, 20:00 is 20:00 there', async () => {
    const app = await startWith([BURNABLE]);
    setTimeZone('Asia/Bangkok');
    await pause(61_000);
    expect(phoneOf(app).pending[0].at).toBe(Date.parse('2027-01-10T20:00:00+07:00'));
  });

  test('rebuilds in the last seconds before a reminder neither lose nor repeat it', async () => {
    const app = await startWith([BURNABLE]);
    jest.setSystemTime(SUNDAY_EVENING - 4000);
    await change(app, { rules: [{ ...BURNABLE, label: 'Kitchen waste' }] });
    app.device.lifecycle.comeToForeground();
    await pause();
    expect(callsOf(app).filter((name) => name === 'showNow')).toHaveLength(1);
    expect(phoneOf(app).delivered).toMatchObject([{ body: 'Tomorrow: Kitchen waste' }]);
    expect(phoneOf(app).pending[0].date).toBe('2027-01-14');
  });

  test.each([
    ['schedule', 16],
    ['cancelAll', 0],
    ['permission', 0],
  ])('a failed %s call is tried again later', async (name, setMeanwhile) => {
    const app = await startWith([]);
    jest.spyOn(app.device.scheduler, name).mockRejectedValueOnce(new Error('Refused'));
    await change(app, { rules: [BURNABLE] });
    expect(phoneOf(app).pending).toHaveLength(setMeanwhile);
    expect(app.store.getState().lastRebuild.complete).toBe(false);
    await pause(60_000);
    expect(phoneOf(app).pending).toHaveLength(17);
    expect(app.store.getState().lastRebuild.complete).toBe(true);
  });

  test('the background task loads the data itself, and cancels nothing when it cannot', async () => {
    const first = await startWith([BURNABLE]);
    const { storage, backgroundTask } = first.device;
    storage.failsToRead = true;
    jest.setSystemTime(new Date('2027-02-07T03:00:00+09:00'));
    const app = await restartTestApp(first);
    expect(await backgroundTask.wake()).toBe(false);
    expect(phoneOf(app).pending.at(-1).date).toBe('2027-03-08');

    storage.failsToRead = false;
    expect(await backgroundTask.wake()).toBe(true);
    expect(phoneOf(app).pending.at(-1).date).toBe('2027-04-08');
  });

  test('the list for Settings leaves out what can no longer ring', async () => {
    const app = await startWith([BURNABLE]);
    jest.setSystemTime(SUNDAY_EVENING);
    expect((await pendingReminders(app))[0].date).toBe('2027-01-14');
  });
});
