import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { syncReminders } from '../../../src/services/reminders/reminderSync.js';
import { drop, put } from '../../../src/store/changes.js';
import { range } from '../../../src/utils/collections.js';
import { twoDigits } from '../../../src/utils/dates.js';
import {
  aBirthday,
  aCompanyHoliday,
  aDuty,
  aLeaveDay,
  anEvent,
  anEventType,
  aTodo,
  weekly,
} from '../../support/records.js';
import {
  BURNABLE,
  callsOf,
  change,
  pause,
  phoneOf,
  SIXTY_SEVEN_TRIGGERS,
  startWith,
  stopClockOnThursday,
  SUNDAY_EVENING,
} from '../../support/reminderApp.js';

beforeEach(stopClockOnThursday);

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
