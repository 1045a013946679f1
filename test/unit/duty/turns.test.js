import fc from 'fast-check';
import { closuresFor } from '../../../src/calendar/holidays/holidays.js';
import { itemDetail, itemTitle } from '../../../src/calendar/items.js';
import { KINDS } from '../../../src/calendar/kinds/index.js';
import { reminderPlan } from '../../../src/calendar/reminders/reminderPlan.js';
import { readNames } from '../../../src/calendar/rota/names.js';
import { nextTurnText } from '../../../src/calendar/rota/rotaText.js';
import { daysOnDuty } from '../../../src/calendar/rules/dutyCounts.js';
import { patternOfType } from '../../../src/calendar/schedule/patterns.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { ROTA_CHANGES } from '../../../src/store/schemas/rules.js';
import { sortedBy } from '../../../src/utils/collections.js';
import { localInstant, monthOf } from '../../../src/utils/dates.js';
import { dutyItems, namesByDate } from '../../support/dutyApp.js';
import { aLineup, aRota, dataOf, weekly } from '../../support/records.js';
import { naiveNames } from '../../support/rotaOracle.js';
import { anyClosures, anyDate, anySchedule, SPAN } from '../../support/scheduleArbitraries.js';

const t = translatorFor('en');
const EVERY_DAY = weekly(0, 1, 2, 3, 4, 5, 6);
const YEAR_END = { from: '12-29', to: '01-03' };

const weeklyRota = (rota, fields) =>
  aRota({
    schedule: scheduleOf([EVERY_DAY]),
    rota: { lineups: [aLineup({ changes: 'week' })], ownName: 'Suzuki', ...rota },
    ...fields,
  });

const anyLineup = fc.subarray([...'ABCDEF'], { minLength: 2 }).chain((names) =>
  fc.record({
    from: anyDate,
    changes: fc.constantFrom(...ROTA_CHANGES),
    weekday: fc.nat(6),
    names: fc.constant(names),
    startsAt: fc.nat(names.length - 1),
    handovers: fc.array(fc.record({ turn: fc.nat(8), name: fc.constantFrom('A', 'Z') }), {
      maxLength: 2,
    }),
  }),
);

const anyRota = fc
  .record({
    schedule: anySchedule,
    rota: fc.record({
      lineups: fc
        .uniqueArray(anyLineup, { minLength: 1, maxLength: 3, selector: ({ from }) => from })
        .map((lineups) => sortedBy(lineups, ({ from }) => from)),
      ownName: fc.constant('A'),
      pausesAtYearEnd: fc.boolean(),
    }),
  })
  .map(aRota);

test('turns and own days agree with a queue that is walked day by day', () => {
  fc.assert(
    fc.property(anyRota, anyClosures, anyDate, (rule, closures, date) => {
      const data = dataOf({ rules: [rule], ...closures });
      const span = [SPAN.from, '2028-06-30'];
      const expected = naiveNames(rule, '2027-10-01', span[1], closuresFor(data, 'duty', rule));
      const among = (test) => Object.entries(expected).filter(([day, name]) => test(day, name));

      expect(Object.entries(namesByDate(data, date))).toEqual(among((day) => day === date));
      expect(Object.entries(namesByDate(data, ...span))).toEqual(among((day) => day >= SPAN.from));
      expect(daysOnDuty(rule, data, monthOf(date))).toBe(
        among((day, name) => monthOf(day) === monthOf(date) && name === 'A').length,
      );
    }),
    { seed: 15, numRuns: 60 },
  );
});

describe('thirty years on', () => {
  const withDays = (patterns, onHolidays) => {
    const exceptions = [{ from: '2031-03-03', to: '2033-05-01' }];
    const rule = aRota({ schedule: scheduleOf(patterns, { onHolidays, exceptions }) });
    return { rule, data: dataOf({ rules: [rule], settings: { yearEndBreak: YEAR_END } }) };
  };

  test.each([
    ['skip', [weekly(1, 4)]],
    [
      'keep',
      [weekly(1), patternOfType('nthWeekday', { weekdays: [3], nth: [5], months: [2, 12] })],
    ],
    ['keep', [patternOfType('everyWeeks', { start: '2029-06-04', weeks: 3 })]],
  ])('the names are those of a walk through every day (%#)', (onHolidays, patterns) => {
    const { rule, data } = withDays(patterns, onHolidays);
    const walked = naiveNames(rule, '2027-01-01', '2057-03-31', closuresFor(data, 'duty', rule));
    expect(Object.entries(namesByDate(data, '2057-01-01', '2057-03-31'))).toEqual(
      Object.entries(walked).filter(([date]) => date >= '2057'),
    );
  });

  test('the first answer for seventy years on looks at no more days than that for thirty', () => {
    function looksFor(year) {
      const pattern = weekly(1, 4);
      const { data } = withDays([pattern], 'keep');
      const looks = jest.spyOn(
        data.rules.all()[0].schedule.periods[0].patterns[0].weekdays,
        'includes',
      );
      expect(dutyItems(data, `${year}-01-08`, `${year}-01-14`)).toHaveLength(2);
      return looks.mock.calls.length;
    }
    expect(looksFor(2097)).toBe(looksFor(2057));
  });
});

test('a duty that lasts all week is one band, even when only a day of it is asked for', () => {
  const [item] = dutyItems(dataOf({ rules: [weeklyRota()] }), '2027-01-13');
  expect(item.span).toEqual({ first: '2027-01-11', last: '2027-01-17' });
  expect([itemTitle(item, t), itemDetail(item, t)]).toEqual([
    'Cleaning (Suzuki)',
    'Your turn · Jan 11 – Jan 17',
  ]);
});

test('two collection days in a row are not a band', () => {
  const rule = weeklyRota({}, { schedule: scheduleOf([weekly(1, 2)]) });
  const items = dutyItems(dataOf({ rules: [rule] }), '2027-01-18', '2027-01-24');
  expect(items.map(({ turn, span }) => [turn.name, span])).toEqual([
    ['Tanaka', undefined],
    ['Tanaka', undefined],
  ]);
});

test("the cell shows the name, and only the user's own stands out", () => {
  const items = dutyItems(dataOf({ rules: [weeklyRota()] }), '2027-01-10', '2027-01-11');
  expect(items.map((item) => KINDS.duty.marker(item, { t }))).toMatchObject([
    { words: 'Sato', style: 'quiet' },
    { words: 'Suzuki', style: 'tinted', icon: 'star' },
  ]);
});

test.each([
  ['own turns, once each', {}, ['01-11 Suzuki', '02-01 Suzuki', '02-22 Suzuki']],
  ['all, when asked', { remindsOfAll: true }, ['01-11 Suzuki', '01-18 Tanaka', '01-25 Sato']],
  ['all, without an own name', { ownName: '' }, ['01-11 Suzuki', '01-18 Tanaka', '01-25 Sato']],
])('a rota reminds of %s', (_, rota, expected) => {
  const rule = weeklyRota(rota, { notify: { dayBefore: '20:00', sameDay: null } });
  const now = localInstant('2027-01-07', '10:00').getTime();
  const plan = reminderPlan(dataOf({ rules: [rule] }), { now, capacity: 64, t });
  expect(
    plan
      .slice(0, 3)
      .map(({ date, body }) => `${date.slice(5)} ${/Cleaning \((\w+)\)/.exec(body)[1]}`),
  ).toEqual(expected);
});

test.each([
  ['Tanaka', 'Your next turn: Jan 18 – Jan 24'],
  ['Sato', 'Your turn now: Jan 4 – Jan 10'],
  ['', 'Sato: Jan 4 – Jan 10'],
])('with the own name "%s" the list says "%s"', (ownName, text) => {
  const rule = weeklyRota({ ownName });
  expect(nextTurnText(rule, dataOf({ rules: [rule] }), '2027-01-07', t)).toBe(text);
});

test.each([
  ['Sato\r\n\nSuzuki \nTanaka\n', ['Sato', 'Suzuki', 'Tanaka']],
  ['山田 太郎、山本 花子', ['山田 太郎', '山本 花子']],
  ['佐藤　鈴木・田中', ['佐藤', '鈴木', '田中']],
  ['佐藤　鈴木\n', ['佐藤', '鈴木']],
  ['101\t佐藤\r\n102\t鈴木\r\n', ['101 佐藤', '102 鈴木']],
  ['101 → 102 → 201', ['101', '102', '201']],
  ['1. Sato\n②Suzuki\n・Tanaka\t３）Ito', ['Sato', 'Suzuki', 'Tanaka', 'Ito']],
])('%j is read as a list of names', (text, names) => {
  expect(readNames(text)).toEqual(names);
});
