import { reminderPlan } from '../../../src/calendar/reminders/reminderPlan.js';
import { describeOccurrence } from '../../../src/calendar/schedule/occurrenceOrigin.js';
import { plainRepeatsFrom } from '../../../src/calendar/schedule/plainRepeats.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { withPeriod } from '../../../src/calendar/schedule/scheduleDraft.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { draftOfEvent } from '../../../src/services/events/eventDrafts.js';
import { usesOfType } from '../../../src/services/events/eventTypes.js';
import { draftOfVisits } from '../../../src/services/events/visitEdits.js';
import { moveOccurrence, restoreOccurrence } from '../../../src/services/schedule/occurrences.js';
import { addDays } from '../../../src/utils/dates.js';
import { startEventApp } from '../../support/eventApp.js';
import { anEventType, aTitledEvent, changesOf, weekly } from '../../support/records.js';

const [en, ja] = ['en', 'ja'].map((language) => translatorFor(language));
const type = anEventType();
let app;

beforeEach(async () => {
  app = await startEventApp('2027-01-07', { eventTypes: [type] });
});

const custom = (pattern, fields) => ({
  repeat: 'custom',
  schedule: (draft) => ({ ...withPeriod(draft, { patterns: [pattern] }), ...fields }),
});
const monthlySinceMarch = () => app.add('2026-03-15', { repeat: 'monthly', typeId: type.id }).event;
const lastYear = () => app.dates('2026-01-01', '2026-12-31');

test.each([
  ['weekly', '2027-01-15', '2027-01-22', 'Every week on Friday', '毎週金曜日'],
  ['fortnightly', '2027-01-15', '2027-01-29', 'Every two weeks on Friday', '隔週金曜日'],
  ['monthly', '2027-01-15', '2027-02-15', 'Every month on the 15th', '毎月15日'],
  ['monthly', '2027-01-30', '2027-02-28', 'Every month on the 30th', '毎月30日'],
  ['monthly', '2028-01-29', '2028-02-29', 'Every month on the 29th', '毎月29日'],
  ['monthEnd', '2027-04-30', '2027-05-31', 'Every month on the last day', '毎月末日'],
  ['monthEnd', '2027-01-31', '2027-02-28', 'Every month on the last day', '毎月末日'],
  ['nthWeekday', '2027-01-15', '2027-02-19', 'Every month on the 3rd Friday', '毎月第3金曜日'],
  ['lastWeekday', '2027-02-23', '2027-03-30', 'Every month on the last Tuesday', '毎月最終火曜日'],
  ['lastWeekday', '2027-01-29', '2027-02-26', 'Every month on the last Friday', '毎月最終金曜日'],
  ['yearly', '2027-01-15', '2028-01-15', 'Every year on January 15', '毎年1月15日'],
  ['yearly', '2028-02-29', '2029-02-28', 'Every year on February 29', '毎年2月29日'],
])('%s from %s comes next on %s: %s', (repeat, date, next, ...words) => {
  const { event } = app.add('2027-02-28', { repeat, date });
  expect(app.dates('2027-01-01', addDays(next, 1))).toEqual([date, next]);
  const [visit] = app.items(next, next);
  expect([en, ja].map((t) => describeOccurrence(app.store.data(), visit, t))).toEqual(words);
  expect(draftOfEvent(event, app.store.getState())).toMatchObject({ repeat, date });
});

test.each([
  ['monthly', '2027-01-31', 'monthEnd'],
  ['monthEnd', '2027-01-15', 'monthly'],
  ['nthWeekday', '2027-01-29', 'lastWeekday'],
  ['lastWeekday', '2027-01-22', 'nthWeekday'],
])('%s is not offered for %s, and a move there makes it %s', (repeat, date, suiting) => {
  const { event } = app.add('2027-02-28', { repeat, date });
  expect(plainRepeatsFrom(date)).not.toContain(repeat);
  expect(draftOfEvent(event, app.store.getState()).repeat).toBe(suiting);
});

test('every two weeks is still that from a later visit', () => {
  const { id } = app.add('2027-01-13', { repeat: 'fortnightly' }).event;
  const visits = { id, date: '2027-02-10', reach: 'later' };
  expect(draftOfVisits(app.store.getState(), visits).repeat).toBe('fortnightly');
});

describe('no edit loses a visit', () => {
  test('a new start keeps the ten past visits', () => {
    const event = monthlySinceMarch();
    const past = lastYear();
    app.edit(event, { date: '2027-01-18' });
    expect(past).toHaveLength(10);
    expect(app.dates('2026-01-01', '2027-02-28')).toEqual([...past, '2027-01-18', '2027-02-18']);
  });

  test('a visit that begins to repeat on another date keeps its own, and its reminder', () => {
    const { event } = app.add('2027-01-20', { notify: { dayBefore: '20:00', sameDay: null } });
    app.edit(event, custom({ type: 'dates', dates: ['2027-01-27'] }));
    const plan = reminderPlan(app.store.data(), { now: Date.now(), capacity: 64, t: en });
    expect(app.januaryDays()).toEqual([20, 27]);
    expect(plan.map(({ date }) => date)).toEqual(['2027-01-20', '2027-01-27']);
  });

  test.each(['fortnightly', 'custom'])('every two weeks has one start date, as %s', (repeat) => {
    const { event } = app.add('2027-01-13', { repeat: 'fortnightly' });
    const { date, schedule } = app.edit(event, { repeat, date: '2027-01-14' }).event;
    expect(app.januaryDays()).toEqual([14, 28]);
    expect(new Set(JSON.stringify([date, schedule]).match(/2027-[\d-]+/g)).size).toBe(1);
  });

  test('Put back is refused where another visit has taken the day', () => {
    app.add('2027-01-13', { repeat: 'weekly' });
    const on = (date) => app.items(date, date)[0];
    moveOccurrence(app, on('2027-01-20'), '2027-01-22');
    moveOccurrence(app, on('2027-01-13'), '2027-01-20');
    const { errors } = restoreOccurrence(app, { ...on('2027-01-22'), date: '2027-01-20' });
    expect(errors.general.key).toBe('schedule.errors.takenSince');
    expect(app.januaryDays()).toEqual([20, 22, 27]);
  });

  test.each([
    ['no day', custom(weekly())],
    ['30 February', custom({ type: 'monthDay', days: [30], months: [2] })],
    ['an end before its first day', custom(weekly(1), { last: '2027-01-15' })],
    ['an end before its start', custom(weekly(3), { last: '2027-01-12' })],
  ])('a repeat with %s is refused beside its field', (_, edits) => {
    expect(Object.keys(app.add('2027-01-13', edits).errors)).toEqual(['schedule']);
    expect(app.stored()).toEqual([]);
  });

  test('a type counts the visits that would go with it', () => {
    monthlySinceMarch();
    app.add('2027-01-20', { typeId: type.id });
    expect(usesOfType(app, type.id)).toEqual({ oneOffs: 1, repeats: 1, pastVisits: 10 });
  });

  test.each([
    [{ repeat: 'never' }, []],
    [{ repeat: 'never', date: '2027-01-18' }, [18]],
    [{ repeat: 'weekly' }, [10, 17, 24, 31]],
  ])('%j leaves the past, and can be taken back', (edits, days) => {
    const event = monthlySinceMarch();
    const past = lastYear();
    const { undo } = app.edit(event, edits);
    expect([lastYear(), app.januaryDays()]).toEqual([past, days]);
    undo();
    expect(app.stored()).toEqual([event]);
  });

  test('a new note leaves alone skipped days, and days that change from a later date', () => {
    const periods = [
      { from: null, patterns: [weekly(1)], onHolidays: 'keep' },
      { from: '2027-01-20', patterns: [weekly(5)], onHolidays: 'keep' },
    ];
    const exceptions = [{ from: '2027-01-11', to: null }];
    const schedule = scheduleOf([], { periods, exceptions, first: '2027-01-04' });
    const event = aTitledEvent({ date: '2027-01-04', schedule });
    app.store.commit(changesOf({ events: [event] }));
    expect(app.edit(event, { note: 'Room 2' }).event.schedule).toEqual(schedule);
  });
});
