import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import {
  aBirthday,
  aDuty,
  aLeaveDay,
  anEvent,
  anEventType,
  aRule,
  aTodo,
  weekly,
} from '../../support/records.js';
import { EVENING, linesOf, minuteOf, MORNING, on, planOf } from '../../support/reminderPlans.js';

test('a reminder for the day before rings that evening, and opens the day itself', () => {
  const plan = planOf({ rules: [aRule({ notify: EVENING })] });
  expect(plan[0]).toEqual({
    id: 'reminder-2027-01-10T11:00',
    at: Date.parse('2027-01-10T20:00:00+09:00'),
    date: '2027-01-11',
    title: 'Monday, January 11',
    body: 'Tomorrow: Burnable',
  });
  expect(minuteOf(plan[1].at)).toBe('2027-01-13 20:00');
});

test('the plan runs from just after now to exactly 60 days on', () => {
  const daily = aRule({ schedule: scheduleOf([weekly(0, 1, 2, 3, 4, 5, 6)]), notify: EVENING });
  const minutes = planOf({ rules: [daily] }, { now: '2027-01-07T20:00' }).map(({ at }) =>
    minuteOf(at),
  );
  expect([minutes.length, minutes[0], minutes[59]]).toEqual([
    60,
    '2027-01-08 20:00',
    '2027-03-08 20:00',
  ]);
});

test('an event reminds as its type says, on both days if asked', () => {
  const type = anEventType({ notify: { dayBefore: '20:00', sameDay: '07:00' } });
  expect(linesOf({ eventTypes: [type], events: [anEvent({ typeId: type.id })] })).toEqual([
    '2027-01-19 20:00 Tomorrow: Hospital',
    '2027-01-20 07:00 Today: Hospital',
  ]);
});

test('birthdays and open to-dos remind only once their settings are on', () => {
  const contents = {
    birthdays: [aBirthday()],
    leave: [aLeaveDay({ date: '2027-01-14' })],
    todos: [
      aTodo({ due: '2027-01-15' }),
      aTodo({ text: 'Paid', due: '2027-01-16', done: true, doneOn: '2027-01-16' }),
    ],
  };
  expect(linesOf(contents)).toEqual([]);
  expect(
    linesOf({ ...contents, settings: { birthdayNotify: EVENING, todoNotify: MORNING } }),
  ).toEqual([
    '2027-01-13 20:00 Tomorrow: Hana’s birthday',
    '2027-01-15 07:00 Today: Renew pass (due)',
  ]);
});

test('the year-end break has no reminder, and a moved day takes its reminder along', () => {
  const exceptions = [{ from: '2027-01-29', to: '2027-02-01' }];
  const contents = {
    rules: [aRule({ schedule: scheduleOf([weekly(2, 5)], { exceptions }), notify: EVENING })],
    settings: { yearEndBreak: { from: '12-31', to: '01-03' } },
  };
  const dates = planOf(contents, { now: '2026-12-30T10:00' }).map(({ date }) => date);
  expect(dates[0]).toBe('2027-01-05');
  expect(dates.slice(6, 9)).toEqual(['2027-01-26', '2027-02-01', '2027-02-02']);
});

describe('across New York’s clock changes', () => {
  const dutyAt = (sameDay, ...dates) =>
    aDuty({ label: sameDay, schedule: on(...dates), notify: { dayBefore: null, sameDay } });
  beforeEach(() => setTimeZone('America/New_York'));

  test('a time that is skipped rings an hour on, merged with what is due then', () => {
    const rules = [dutyAt('02:30', '2027-03-14', '2027-03-15'), dutyAt('03:30', '2027-03-14')];
    expect(linesOf({ rules }, { now: '2027-03-01T10:00' })).toEqual([
      '2027-03-14 03:30 Today: 02:30, 03:30',
      '2027-03-15 02:30 Today: 02:30',
    ]);
  });

  test('a time that comes twice rings once', () => {
    const rules = [dutyAt('01:30', '2027-11-07')];
    expect(planOf({ rules }, { now: '2027-11-07T01:00-04:00' })).toHaveLength(1);
    expect(planOf({ rules }, { now: '2027-11-07T01:00-05:00' })).toEqual([]);
  });
});
