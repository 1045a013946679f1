import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import {
  askOnceSaved,
  askToRemind,
  followReminderTaps,
  pendingReminders,
  sendTestReminder,
} from '../../../src/services/reminders/reminders.js';
import { syncReminders } from '../../../src/services/reminders/reminderSync.js';
import { drop, put } from '../../../src/store/changes.js';
import { range } from '../../../src/utils/collections.js';
import { addDays, twoDigits } from '../../../src/utils/dates.js';
import { createFakeScheduler } from '../../fakes/scheduler.js';
import {
  aBirthday,
  aCompanyHoliday,
  aDuty,
  aLeaveDay,
  anEvent,
  anEventType,
  aRule,
  aTodo,
  changesOf,
  weekly,
} from '../../support/records.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

const BURNABLE = aRule({ notify: { dayBefore: '20:00', sameDay: null } });
const SUNDAY_EVENING = Date.parse('2027-01-10T20:00:00+09:00');

const pause = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);
const phoneOf = (app) => app.device.scheduler.phone.getState();
const callsOf = (app) => app.device.scheduler.calls.splice(0).map(({ name }) => name);

async function change(app, contents) {
  app.store.commit(changesOf(contents));
  await pause();
}

async function startWith(rules, schedulerOptions) {
  const app = await startTestApp({ scheduler: createFakeScheduler(schedulerOptions) });
  await change(app, { rules });
  return app;
}

const dutyFor = (days, sameDay) =>
  aDuty({
    schedule: scheduleOf([
      { type: 'dates', dates: range(1, days).map((day) => addDays('2027-01-07', day)) },
    ]),
    notify: { dayBefore: null, sameDay },
  });
const SIXTY_SEVEN_TRIGGERS = [dutyFor(34, '07:00'), dutyFor(33, '18:00')];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') }));

describe('following the store', () => {
  test('a plan of 67 triggers gives an iPhone the soonest 64', async () => {
    const all = phoneOf(await startWith(SIXTY_SEVEN_TRIGGERS, { capacity: 490 })).pending;
    const fitted = phoneOf(await startWith(SIXTY_SEVEN_TRIGGERS, { capacity: 64 })).pending;
    expect(all).toHaveLength(67);
    expect(fitted.map(({ at }) => at)).toEqual(all.slice(0, 64).map(({ at }) => at));
  });

  test.each([
    ['between rebuilds', () => {}],
    ['during rebuilds', (app) => void syncReminders(app)],
  ])('twenty rapid edits %s leave exactly the last plan', async (_, afterEdit) => {
    const at = (minute) => ({
      ...BURNABLE,
      notify: { dayBefore: null, sameDay: `07:${twoDigits(minute)}` },
    });
    const app = await startWith([BURNABLE]);
    for (const minute of range(1, 20)) {
      app.store.commit([put('rules', at(minute))]);
      afterEdit(app);
      for (let turn = 0; turn < minute; turn += 1) await Promise.resolve();
    }
    await pause();
    expect(phoneOf(app).pending).toHaveLength(17);
    expect(phoneOf(app).pending).toEqual(phoneOf(await startWith([at(20)])).pending);
  });

  test('deleting a rule cancels its reminders, and Undo brings them back', async () => {
    const app = await startWith([BURNABLE]);
    const undo = app.store.commit([drop('rules', BURNABLE.id)]);
    await pause();
    expect(phoneOf(app).pending).toEqual([]);
    undo();
    await pause();
    expect(phoneOf(app).pending[0].at).toBe(SUNDAY_EVENING);
  });

  const { notify } = BURNABLE;
  const type = anEventType({ notify });
  const holiday = { date: '2027-01-14', name: 'Feed Day', nameJa: '休日' };
  test.each([
    ['an event', { events: [anEvent({ typeId: type.id, date: '2027-01-22' })] }],
    ['an event type', { eventTypes: [{ ...type, name: 'Dentist' }] }],
    ['a birthday', { birthdays: [aBirthday()] }],
    ['a to-do', { todos: [aTodo({ due: '2027-01-22' })] }],
    ['a company holiday', { companyHolidays: [aCompanyHoliday({ date: holiday.date })] }],
    ['a refreshed holiday', { holidayYears: [{ year: 2027, holidays: [holiday] }] }],
    ['the year-end break', { settings: { yearEndBreak: { from: '12-29', to: '01-11' } } }],
  ])('%s alone is enough to set off a rebuild', async (_, contents) => {
    const duty = aDuty({ schedule: scheduleOf([weekly(4)], { onHolidays: 'skip' }), notify });
    const app = await startWith([BURNABLE, duty]);
    await change(app, {
      eventTypes: [type],
      events: [anEvent({ typeId: type.id })],
      settings: { birthdayNotify: notify, todoNotify: notify },
    });
    const before = phoneOf(app).pending;
    await change(app, contents);
    expect(phoneOf(app).pending).not.toEqual(before);
  });

  test('a change that cannot alter the plan calls nothing, and one that did not cancels nothing', async () => {
    const app = await startWith([BURNABLE]);
    callsOf(app);
    await change(app, {
      todos: [aTodo({ due: '2027-01-11' })],
      leave: [aLeaveDay({ date: '2027-01-11' })],
      settings: { theme: 'dark' },
    });
    expect(callsOf(app)).toEqual([]);
    await change(app, { rules: [{ ...BURNABLE, colour: 'red' }] });
    expect(callsOf(app)).toEqual(['permission']);
  });

  test('the reminders and their channel follow the language', async () => {
    const app = await startWith([BURNABLE]);
    await change(app, { settings: { language: 'ja' } });
    expect(phoneOf(app).channel).toBe('通知');
    expect(phoneOf(app).pending[0]).toMatchObject({
      title: '1月11日（月）',
      body: '明日：燃えるごみ',
    });
  });

  test('an edit just before the app goes to the background needs no timer', async () => {
    const app = await startWith([]);
    app.store.commit([put('rules', BURNABLE)]);
    app.device.lifecycle.goToBackground();
    await pause(0);
    expect(phoneOf(app).pending).toHaveLength(17);
  });
});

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
