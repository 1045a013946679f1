import fc from 'fast-check';
import { agenda } from '../../../src/calendar/agenda.js';
import { closuresFor, nationalHolidayOn } from '../../../src/calendar/holidays/holidays.js';
import { gridRange } from '../../../src/calendar/month/monthGrid.js';
import { reminderPlan } from '../../../src/calendar/reminders/reminderPlan.js';
import { patternOfType, LAST } from '../../../src/calendar/schedule/patterns.js';
import { nextDates, occurrences, scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { withDraft } from '../../../src/calendar/schedule/withDraft.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { addDays, localDate, localInstant, localTime } from '../../../src/utils/dates.js';
import {
  aCompanyHoliday,
  aDuty,
  anEvent,
  anEventType,
  aRule,
  dataOf,
  weekly,
} from '../../support/records.js';
import { anyClosures, anyDate, anySchedule, SPAN } from '../../support/scheduleArbitraries.js';
import { naiveDates } from '../../support/scheduleOracle.js';

const notify = { dayBefore: '20:00', sameDay: null };
const BREAK = { settings: { yearEndBreak: { from: '12-31', to: '01-03' } } };
const OPEN = closuresFor(dataOf({}), 'garbage');

const nthWeekday = (nth, weekday, months) =>
  patternOfType('nthWeekday', { nth: [nth], weekdays: [weekday], months });
const listed = (...dates) => patternOfType('dates', { dates });
const withGarbage = (schedule, rest) => dataOf({ rules: [aRule({ schedule, notify })], ...rest });

const itemsOf = (data, from, to) => agenda(data, from, to).flatMap((day) => day.items);
const markedDates = (data, from, to) => itemsOf(data, from, to).map(({ date }) => date);

function remindersFor(data, from, to) {
  const now = localInstant(addDays(from, -1), '12:00').getTime();
  return reminderPlan(data, { now, capacity: 500, t: translatorFor('en') }).filter(
    ({ date }) => date <= to,
  );
}

function expectMarkersAndReminders(data, from, to, dates) {
  expect(markedDates(data, from, to)).toEqual(dates);
  const rings = remindersFor(data, from, to).map(({ at }) => [
    localDate(new Date(at)),
    localTime(new Date(at)),
  ]);
  expect(rings).toEqual(dates.map((date) => [addDays(date, -1), '20:00']));
}

describe('published schedules', () => {
  test('the year-end break leaves out New Year’s Day, and the next is 5 January', () => {
    const data = withGarbage(scheduleOf([weekly(2, 5)]), BREAK);
    expectMarkersAndReminders(data, '2026-12-28', '2027-01-06', ['2026-12-29', '2027-01-05']);
  });

  test('every two weeks keeps its step across New Year', () => {
    const data = withGarbage(
      scheduleOf([patternOfType('everyWeeks', { start: '2026-12-28', weeks: 2 })]),
    );
    expectMarkersAndReminders(data, '2026-12-10', '2027-01-31', [
      '2026-12-28',
      '2027-01-11',
      '2027-01-25',
    ]);
  });

  test('the 1st Wednesday, but the 2nd in May and January', () => {
    const usual = [2, 3, 4, 6, 7, 8, 9, 10, 11, 12];
    const data = withGarbage(scheduleOf([nthWeekday(1, 3, usual), nthWeekday(2, 3, [1, 5])]));
    expectMarkersAndReminders(data, '2027-01-01', '2027-02-28', ['2027-01-13', '2027-02-03']);
    expectMarkersAndReminders(data, '2027-05-01', '2027-05-31', ['2027-05-12']);
  });

  test('of two Monday rules, only the one that keeps holidays shows on Coming of Age Day', () => {
    const rule = (garbageType, onHolidays) =>
      aRule({ garbageType, notify, schedule: scheduleOf([weekly(1)], { onHolidays }) });
    const data = dataOf({ rules: [rule('burnable', 'skip'), rule('cans', 'keep')] });
    expect(itemsOf(data, '2027-01-11', '2027-01-11')).toMatchObject([
      { record: { garbageType: 'cans' } },
    ]);
    expect(remindersFor(data, '2027-01-11', '2027-01-11')).toMatchObject([
      { body: 'Tomorrow: Cans' },
    ]);
  });

  test('a Monday in Golden Week moves to the Thursday', () => {
    const data = withGarbage(scheduleOf([weekly(1)], { onHolidays: 'move' }));
    expectMarkersAndReminders(data, '2027-05-01', '2027-05-10', ['2027-05-06', '2027-05-10']);
    expect(itemsOf(data, '2027-05-06', '2027-05-06')).toMatchObject([{ movedFrom: '2027-05-03' }]);
  });

  test('a five-day cycle with two days on', () => {
    const data = withGarbage(
      scheduleOf([patternOfType('cycle', { start: '2027-01-04', length: 5, on: [1, 2] })]),
    );
    expectMarkersAndReminders(data, '2026-12-25', '2027-01-13', [
      '2027-01-04',
      '2027-01-05',
      '2027-01-09',
      '2027-01-10',
    ]);
  });

  test('a day moved into the next month takes its reminder along, and both grids agree', () => {
    const exceptions = [{ from: '2027-01-29', to: '2027-02-02' }];
    const data = withGarbage(scheduleOf([weekly(5)], { exceptions }));
    expectMarkersAndReminders(data, '2027-01-23', '2027-02-05', ['2027-02-02', '2027-02-05']);
    for (const month of ['2027-01', '2027-02']) {
      const { from, to } = gridRange(month, 0);
      const moved = itemsOf(data, from, to).filter(({ movedFrom }) => movedFrom);
      expect(moved).toMatchObject([{ date: '2027-02-02', movedFrom: '2027-01-29' }]);
    }
  });

  test('new days from 1 April leave March as it was', () => {
    const before = scheduleOf([weekly(1, 4)]);
    const { schedule: after } = withDraft(before, scheduleOf([weekly(2, 5)]), {
      today: '2027-04-01',
      closures: OPEN,
    });
    const march = markedDates(withGarbage(before), '2027-03-01', '2027-03-31');
    expect(march).toHaveLength(9);
    expectMarkersAndReminders(withGarbage(after), '2027-03-01', '2027-04-06', [
      ...march,
      '2027-04-02',
      '2027-04-06',
    ]);
  });
});

describe('edges', () => {
  const datesIn2027 = (pattern, to) =>
    markedDates(withGarbage(scheduleOf([pattern])), '2027-01-01', to);

  test('a 5th weekday is skipped in months without one, while the last is not', () => {
    expect(datesIn2027(nthWeekday(5, 5), '2027-06-30')).toEqual(['2027-01-29', '2027-04-30']);
    expect(datesIn2027(nthWeekday(LAST, 5), '2027-02-28')).toEqual(['2027-01-29', '2027-02-26']);
  });

  test('the 31st is skipped in short months, while the last day is not', () => {
    const monthDay = (day) => patternOfType('monthDay', { days: [day] });
    expect(datesIn2027(monthDay(31), '2027-04-30')).toEqual(['2027-01-31', '2027-03-31']);
    expect(datesIn2027(monthDay(LAST), '2027-02-28')).toEqual(['2027-01-31', '2027-02-28']);
  });

  test('a listed make-up day and a duty both ignore the break', () => {
    const rules = [
      aRule({ schedule: scheduleOf([weekly(5), listed('2026-12-31')]) }),
      aDuty({ schedule: scheduleOf([weekly(6)]) }),
    ];
    expect(markedDates(dataOf({ rules, ...BREAK }), '2026-12-31', '2027-01-03')).toEqual([
      '2026-12-31',
      '2027-01-02',
    ]);
  });

  test('only a duty follows company holidays', () => {
    const schedule = scheduleOf([weekly(5)], { onHolidays: 'move' });
    const data = dataOf({
      rules: [aRule({ schedule }), aDuty({ schedule })],
      companyHolidays: [aCompanyHoliday({ date: '2027-08-13' })],
    });
    expect(itemsOf(data, '2027-08-13', '2027-08-14')).toMatchObject([
      { kind: 'garbage', date: '2027-08-13' },
      { kind: 'duty', date: '2027-08-14' },
    ]);
  });

  test('the next dates are found however far off, and the search ends with the calendar', () => {
    const next = (pattern, from = '2027-01-07') => nextDates(scheduleOf([pattern]), from, 2, OPEN);
    expect(next(nthWeekday(5, 1, [2]))).toEqual(['2044-02-29', '2072-02-29']);
    expect(next(patternOfType('monthDay', { days: [30], months: [2] }))).toEqual([]);
    expect(next(weekly(4), '2099-12-30')).toEqual(['2099-12-31']);
  });
});

describe('against a day-by-day oracle', () => {
  const HOLDERS = {
    garbage: (schedule) => ({ rules: [aRule({ schedule, notify })] }),
    duty: (schedule) => ({ rules: [aDuty({ schedule, notify })] }),
    event: (schedule) => ({
      eventTypes: [anEventType({ id: 'type', notify })],
      events: [anEvent({ typeId: 'type', schedule })],
    }),
  };

  const anyCase = fc
    .tuple(fc.constantFrom(...Object.keys(HOLDERS)), anySchedule, anyClosures)
    .map(([kind, schedule, closures]) => {
      const data = dataOf({ ...HOLDERS[kind](schedule), ...closures });
      const daysOff = kind === 'garbage' ? [] : closures.companyHolidays.map(({ date }) => date);
      const expected = (from, to) =>
        naiveDates(schedule, from, to, {
          isHoliday: (date) => daysOff.includes(date) || nationalHolidayOn(data, date) !== null,
          yearEndBreak: kind === 'garbage' ? closures.settings.yearEndBreak : null,
        });
      return { schedule, data, closures: closuresFor(data, kind), expected };
    });

  test.each(['Asia/Tokyo', 'Pacific/Honolulu', 'Pacific/Kiritimati', 'America/New_York'])(
    'the grid and the reminders agree with it in %s',
    (zone) => {
      setTimeZone(zone);
      fc.assert(
        fc.property(anyCase, anyDate, ({ data, expected }, from) => {
          const to = addDays(from, 55);
          expectMarkersAndReminders(data, from, to, expected(from, to));
        }),
        { numRuns: 40 },
      );
    },
  );

  test('any range, and the next dates from any day, are a slice of the same whole', () => {
    fc.assert(
      fc.property(anyCase, anyDate, ({ schedule, closures, expected }, day) => {
        const whole = occurrences(schedule, SPAN.from, SPAN.to, closures);
        const dates = whole.map(({ date }) => date);
        expect(dates).toEqual(expected(SPAN.from, SPAN.to));
        expect(occurrences(schedule, day, day, closures)).toEqual(
          whole.filter(({ date }) => date === day),
        );
        const next = nextDates(schedule, day, 20, closures).filter((date) => date <= SPAN.to);
        expect(next).toEqual(dates.filter((date) => date >= day).slice(0, 20));
      }),
      { numRuns: 250 },
    );
  });
});
