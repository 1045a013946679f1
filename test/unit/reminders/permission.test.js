import {
  askOnceSaved,
  askToRemind,
  sendTestReminder,
} from '../../../src/services/reminders/reminders.js';
import { aRule } from '../../support/records.js';
import {
  BURNABLE,
  callsOf,
  pause,
  phoneOf,
  startWith,
  stopClockOnThursday,
} from '../../support/reminderApp.js';

beforeEach(stopClockOnThursday);

describe('permission', () => {
  test('is not asked for at launch, and schedules as soon as it is given', async () => {
    const app = await startWith([BURNABLE], { permission: 'undetermined' });
    expect(callsOf(app)).toEqual(['permission', 'cancelAll']);
    expect(await askToRemind(app)).toEqual({ allowed: true });
    expect(callsOf(app).slice(1, 3)).toEqual(['nameChannel', 'askPermission']);
    expect(phoneOf(app).pending).toHaveLength(17);
  });

  test.each([
    ['a reminder', [BURNABLE], BURNABLE.notify, 'granted'],
    ['something that has none', [BURNABLE], aRule().notify, 'undetermined'],
    ['a form whose reminder went unused', [], BURNABLE.notify, 'undetermined'],
  ])('after saving %s', async (_, rules, notify, permission) => {
    const app = await startWith(rules, { permission: 'undetermined' });
    askOnceSaved(app, notify);
    await pause();
    expect(phoneOf(app).permission).toBe(permission);
  });

  test('when denied, schedules nothing until it is allowed in system settings', async () => {
    const app = await startWith([BURNABLE], { permission: 'undetermined', answer: () => 'denied' });
    expect(await askToRemind(app)).toEqual({ allowed: false });
    expect((await sendTestReminder(app)).errors.general.key).toBe('reminders.test.notAllowed');
    expect(callsOf(app).filter((name) => /ask|schedule|show/.test(name))).toEqual([
      'askPermission',
    ]);

    app.device.scheduler.phone.setState({ permission: 'granted' });
    app.device.lifecycle.comeToForeground();
    await pause();
    expect(app.store.getState().notificationPermission).toBe('granted');
    expect(phoneOf(app).pending).toHaveLength(17);
  });
});
