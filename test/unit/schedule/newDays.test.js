import { scopeOf } from '../../../src/calendar/schedule/draftScope.js';
import { patternOfType } from '../../../src/calendar/schedule/patterns.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { withComing } from '../../../src/calendar/schedule/scheduleDraft.js';
import { ruleChanges } from '../../../src/services/rules/rules.js';
import { aDuty, aRule, weekly } from '../../support/records.js';
import {
  app,
  cycle,
  daysIn,
  dec,
  edit,
  edited,
  given,
  listed,
  nov,
  openForm,
  startEditing,
  stored,
  TODAY,
} from '../../support/ruleEditing.js';

function withApril(schedule, patterns) {
  const april = { from: '2027-04-01', patterns, onHolidays: 'keep' };
  return { ...schedule, periods: [...schedule.periods, april] };
}

beforeEach(startEditing);

describe('new days', () => {
  const period = { patterns: [weekly(2, 5)] };
  beforeEach(() => {
    given(aRule, scheduleOf([weekly(1, 4)]));
  });

  test.each([
    ['"From a date"', { scope: 'fromDate', since: dec(1) }],
    ['a first date', { first: dec(1) }],
  ])('from 1 December, given as %s, leave the autumn alone', (_, fields) => {
    edit({ period, ...fields });
    expect(daysIn('2026-10')).toEqual([1, 5, 8, 12, 15, 19, 22, 26, 29]);
    expect(daysIn('2026-11')).toEqual([2, 5, 9, 12, 16, 19, 23, 26, 30]);
    expect(daysIn('2026-12').slice(0, 3)).toEqual([1, 4, 8]);
  });

  test('apply from today unless told otherwise, and Undo takes them back', () => {
    const before = stored();
    const { undo } = edit({ period });
    expect(daysIn('2026-11')).toEqual([2, 5, 9, 10, 13, 17, 20, 24, 27]);
    undo();
    expect(stored()).toEqual(before);
  });

  test('for all dates replace the earlier periods, but not a coming one', () => {
    edit({ period });
    edit({ period: { patterns: [weekly(6)] }, scope: 'fromDate', since: dec(1) });
    edit({ period: { patterns: [weekly(3)] }, scope: 'allDates' });
    expect(daysIn('2026-11')).toEqual([4, 11, 18, 25]);
    expect(daysIn('2026-12')).toEqual([5, 12, 19, 26]);
  });

  test('that are still to come can be changed, put off and withdrawn', () => {
    const before = stored();
    const changeComing = (from, coming) => edit(withComing(openForm().schedule, from, coming));
    edit({ period, scope: 'fromDate', since: dec(1) });
    changeComing(dec(1), { from: dec(15), patterns: [weekly(3)], onHolidays: 'keep' });
    expect(daysIn('2026-12')).toEqual([3, 7, 10, 14, 16, 23, 30]);
    changeComing(dec(15), null);
    expect(stored()).toEqual(before);
  });

  test.each([
    [
      'never fall on a date',
      'noDates',
      { period: { patterns: [patternOfType('monthDay', { days: [30], months: [2] })] } },
    ],
    [
      'begin after the last date',
      'endsBeforeChange',
      { period, last: nov(20), scope: 'fromDate', since: dec(1) },
    ],
  ])('that %s are refused', (_, error, fields) => {
    expect(edit(fields).errors.schedule.key).toBe(`schedule.errors.${error}`);
  });

  test.each([
    [{}, true],
    [{ scope: 'fromToday' }, false],
    [{ first: dec(1) }, false],
  ])('with %j, whether Save has to ask when they apply: %s', (fields, isGuess) => {
    expect(Boolean(ruleChanges(app, edited({ period, ...fields })).isGuess)).toBe(isGuess);
  });

  test.each([
    ['a make-up day', false, { period: { patterns: [weekly(1, 4), listed(nov(4))] } }],
    ['a last date ahead', false, { last: dec(1) }],
    ['the same days in another order', false, { period: { patterns: [weekly(4, 1)] } }],
    ['a last date in the past', true, { last: nov(1) }],
    ['"On holidays"', true, { period: { onHolidays: 'skip' } }],
  ])('whether %s asks for a scope: %s', (_, isAsked, fields) => {
    const { schedule } = edited(fields);
    expect(scopeOf(schedule, stored().schedule, { today: TODAY }).isAsked).toBe(isAsked);
  });
});

describe('days imported from next April', () => {
  beforeEach(() => {
    given(aRule, withApril(scheduleOf([weekly(1)]), [listed('2027-04-06', '2027-04-29')]));
  });

  test('stay when "On holidays" changes from today', () => {
    edit({ period: { onHolidays: 'skip' }, scope: 'fromToday' });
    expect(daysIn('2026-11')).toEqual([2, 9, 16, 30]);
    expect(daysIn('2027-04')).toEqual([6, 29]);
  });

  test('stay when the present period is given a last date', () => {
    const before = stored();
    edit({ last: nov(15) });
    expect([daysIn('2026-12'), daysIn('2027-04')]).toEqual([[], [6, 29]]);
    expect(openForm().schedule.last).toBe(nov(15));
    edit({ last: null });
    expect(stored()).toEqual(before);
  });
});

test.each([
  ['a new start', { period: { patterns: [cycle('2027-01-04')] } }],
  [
    'a new start, from today on',
    { period: { patterns: [cycle('2027-01-04')] }, scope: 'fromToday' },
  ],
  ['a first date', { first: '2027-01-04' }],
  ['"From a date"', { scope: 'fromDate', since: '2027-01-04' }],
])('a cycle that ended in November, restarted by %s, leaves December empty', (_, fields) => {
  given(aDuty, scheduleOf([cycle(nov(2))], { last: nov(30) }));
  app.store.setState({ today: '2027-01-02' });
  edit({ last: null, ...fields });
  expect(['2026-11', '2026-12', '2027-01'].map(daysIn)).toEqual([
    [2, 9, 16, 23, 30],
    [],
    [4, 11, 18, 25],
  ]);
});
