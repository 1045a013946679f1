import { agenda } from '../../../src/calendar/agenda.js';
import { closuresFor } from '../../../src/calendar/holidays/holidays.js';
import { datesSetByHand } from '../../../src/calendar/schedule/dateLists.js';
import { scopeOf } from '../../../src/calendar/schedule/draftScope.js';
import { firstWeekChoices, withWeekdays } from '../../../src/calendar/schedule/everyWeeks.js';
import { describeOccurrence } from '../../../src/calendar/schedule/occurrenceOrigin.js';
import { patternOfType } from '../../../src/calendar/schedule/patterns.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import {
  withComing,
  withPeriod,
  withTickToggled,
} from '../../../src/calendar/schedule/scheduleDraft.js';
import { describeSchedule } from '../../../src/calendar/schedule/scheduleText.js';
import { itemsTakenOff } from '../../../src/calendar/schedule/takenOff.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { toggleCompanyHoliday } from '../../../src/services/holidays/companyHolidays.js';
import { draftOfRule } from '../../../src/services/rules/ruleDrafts.js';
import { ruleChanges, saveRule, toggleRuleDate } from '../../../src/services/rules/rules.js';
import {
  moveOccurrence,
  moveOccurrenceBack,
  moveTakenOff,
  restoreOccurrence,
  skipOccurrence,
} from '../../../src/services/schedule/occurrences.js';
import { changeSetting } from '../../../src/services/settings.js';
import { addDays, dayOf, firstOfMonth, lastOfMonth, toDate } from '../../../src/utils/dates.js';
import { aDuty, aRule, changesOf, weekly } from '../../support/records.js';
import { startTestApp } from '../../support/testApp.js';

const TODAY = '2026-11-10';
const ID = 'rule';
const t = translatorFor('en');
const [nov, dec] = [11, 12].map((month) => (day) => toDate(2026, month, day));
const listed = (...dates) => patternOfType('dates', { dates });
const cycle = (start) => patternOfType('cycle', { start, length: 7, on: [1] });

let app;
beforeEach(async () => {
  app = await startTestApp();
  app.store.setState({ today: TODAY });
});

const stored = () => app.store.data().rules.get(ID);
const given = (make, schedule) =>
  app.store.commit(changesOf({ rules: [make({ id: ID, schedule })] }));
const itemsIn = (from, to) => agenda(app.store.data(), from, to).flatMap(({ items }) => items);
const itemOn = (date) => itemsIn(date, date)[0];
const daysIn = (month) =>
  itemsIn(firstOfMonth(month), lastOfMonth(month)).map(({ date }) => dayOf(date));
const takenOffOn = (date) => itemsTakenOff(app.store.data(), date)[0];
const stamp = (...dates) => dates.forEach((date) => toggleRuleDate(app, ID, date));
const openForm = () => draftOfRule(stored(), app.store.getState().today);

function edited({ period, ...fields }, draft = openForm()) {
  return { ...draft, schedule: { ...withPeriod(draft.schedule, period), ...fields } };
}
const edit = (...changes) => saveRule(app, edited(...changes));

function withApril(schedule, patterns) {
  const april = { from: '2027-04-01', patterns, onHolidays: 'keep' };
  return { ...schedule, periods: [...schedule.periods, april] };
}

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

describe('days set by hand', () => {
  const STAMPED = [1, 2, 10, 14];

  test.each([
    ['a cycle', cycle(nov(1))],
    ['a list', listed(nov(3))],
  ])('outlast a last date on %s, until the user agrees to drop every one', (_, pattern) => {
    given(aDuty, scheduleOf([pattern]));
    stamp(...STAMPED.map(dec));
    const { undo } = edit({ last: nov(15), dropped: [dec(1)] });
    expect(daysIn('2026-12')).toEqual(STAMPED);
    undo();
    edit({ last: nov(15), dropped: STAMPED.map(dec) });
    expect(daysIn('2026-12')).toEqual([]);
  });

  test('are as before once a last date is set and cleared again', () => {
    given(aDuty, scheduleOf([weekly(4), listed(dec(5))]));
    skipOccurrence(app, itemOn(dec(3)));
    moveOccurrence(app, itemOn(dec(10)), dec(11));
    const before = stored();
    edit({ last: nov(15) });
    edit({ last: null });
    expect(stored()).toEqual(before);
  });

  test.each([null, 'fromToday', 'allDates'])(
    'stay when a stamped duty becomes a cycle from 1 January (scope %s)',
    (scope) => {
      given(aDuty, scheduleOf([listed(nov(4), ...STAMPED.map(dec))]));
      edit({ period: { patterns: [cycle('2027-01-01')] }, scope });
      expect(['2026-11', '2026-12', '2027-01'].map(daysIn)).toEqual([
        [4],
        STAMPED,
        [1, 8, 15, 22, 29],
      ]);
    },
  );

  test('are ticked in the editor where the grid has them, and can be unticked there', () => {
    given(aDuty, scheduleOf([listed(...STAMPED.map(dec))]));
    skipOccurrence(app, itemOn(dec(1)));
    moveOccurrence(app, itemOn(dec(10)), dec(11));
    const ticked = datesSetByHand(stored().schedule, closuresFor(app.store.data(), 'duty'));
    expect(ticked.sort().map(dayOf)).toEqual([2, 11, 14]);

    const list = [1, 2, 11].reduce(
      (each, day) => withTickToggled(each, ticked, dec(day)),
      openForm().schedule.periods[0].patterns[0],
    );
    edit({ period: { patterns: [list] } });
    expect(daysIn('2026-12')).toEqual([1, 14]);
  });

  test.each([
    ['ticks a date', listed(dec(20)), [2, 20]],
    ['changes to a repeat', weekly(0), [2, 6, 13, 20, 27]],
  ])('in another tab survive a form that %s', (_, pattern, days) => {
    given(aDuty, scheduleOf([listed(dec(1))]));
    const opened = openForm();
    stamp(dec(1), dec(2));
    edit({ period: { patterns: [pattern] } }, opened);
    expect(daysIn('2026-12')).toEqual(days);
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

describe('Burnable becomes Cans', () => {
  const types = () => itemsIn(nov(5), nov(16)).map(({ record }) => record.garbageType);
  const toCans = (fields) => saveRule(app, { ...edited(fields), garbageType: 'cans' });
  beforeEach(() => {
    given(aRule, scheduleOf([weekly(1, 4)]));
  });

  test('from today, and the past stays Burnable', () => {
    const { rule, undo } = toCans({});
    expect(types()).toEqual(['burnable', 'burnable', 'cans', 'cans']);
    expect(rule.id).toBe(ID);
    undo();
    expect(app.store.data().rules.all()).toMatchObject([{ id: ID, garbageType: 'burnable' }]);
  });

  test('for all dates, as one rule', () => {
    toCans({ scope: 'allDates' });
    expect(app.store.data().rules.all()).toMatchObject([{ id: ID, garbageType: 'cans' }]);
  });
});

describe('one day', () => {
  const setBreak = () => changeSetting(app, 'yearEndBreak', { from: '12-31', to: '01-03' });
  const toggleHolidays = (...dates) => dates.forEach((date) => toggleCompanyHoliday(app, date));

  test('that was skipped or moved is not moved again by a new holiday', () => {
    given(aDuty, scheduleOf([weekly(4)], { onHolidays: 'move' }));
    skipOccurrence(app, itemOn(nov(12)));
    moveOccurrence(app, itemOn(nov(19)), nov(18));
    toggleHolidays(nov(12), nov(19));
    expect(daysIn('2026-11')).toEqual([5, 18, 26]);
  });

  test('that was skipped or moved does not come back when its holiday goes', () => {
    given(aDuty, scheduleOf([weekly(4)], { onHolidays: 'move' }));
    toggleHolidays(nov(12), nov(19));
    skipOccurrence(app, itemOn(nov(13)));
    moveOccurrence(app, itemOn(nov(20)), nov(18));
    toggleHolidays(nov(12), nov(19));
    expect(daysIn('2026-11')).toEqual([5, 18, 26]);
  });

  test('that is put back into the year-end break is there', () => {
    given(aRule, scheduleOf([weekly(4)]));
    moveOccurrence(app, itemOn(dec(31)), dec(30));
    setBreak();
    restoreOccurrence(app, takenOffOn(dec(31)));
    expect(daysIn('2026-12')).toEqual([3, 10, 17, 24, 31]);
  });

  test.each([
    ['skip', nov(23), { reason: 'holiday', movedTo: null }],
    ['move', nov(23), { reason: 'holiday', movedTo: nov(24) }],
    ['keep', dec(31), { reason: 'yearEnd', movedTo: null }],
  ])('that is closed (%s, %s) says why, and can be kept or moved', (onHolidays, date, how) => {
    given(aRule, scheduleOf([weekly(1, 4)], { onHolidays }));
    setBreak();
    const item = takenOffOn(date);
    const around = () => itemsIn(addDays(date, -1), addDays(date, 1));
    expect(item).toMatchObject(how);

    const { undo } = restoreOccurrence(app, item);
    expect(around()).toMatchObject([{ date, movedFrom: null }]);
    expect(takenOffOn(date)).toBeUndefined();
    undo();
    moveTakenOff(app, item, addDays(date, -1));
    expect(around()).toMatchObject([{ date: addDays(date, -1), movedFrom: date }]);
  });

  test('is not put back onto a day that another has taken', () => {
    given(aDuty, scheduleOf([weekly(4)]));
    moveOccurrence(app, itemOn(nov(19)), nov(21));
    moveOccurrence(app, itemOn(nov(12)), nov(19));
    const refusal = { errors: { general: { key: 'schedule.errors.takenSince' } } };
    expect(restoreOccurrence(app, takenOffOn(nov(19)))).toEqual(refusal);
    expect(moveOccurrenceBack(app, itemOn(nov(21)))).toEqual(refusal);
    expect(daysIn('2026-11')).toEqual([5, 19, 21, 26]);
  });

  test('that was stamped onto a cycle is called extra, and can be put back', () => {
    given(aDuty, scheduleOf([cycle(nov(2))]));
    stamp(nov(12));
    const described = (day) => describeOccurrence(app.store.data(), itemOn(nov(day)), t);
    expect([9, 12].map(described)).toEqual(['Every 7 days from Nov 2, 2026', 'Extra day']);

    skipOccurrence(app, itemOn(nov(12)));
    restoreOccurrence(app, takenOffOn(nov(12)));
    moveOccurrence(app, itemOn(nov(12)), nov(13));
    expect(described(13)).toBe('Extra day');
    restoreOccurrence(app, takenOffOn(nov(12)));
    expect(daysIn('2026-11')).toEqual([2, 9, 12, 16, 23, 30]);
  });
});

describe('every few weeks', () => {
  const fortnightly = (...weekdays) =>
    withWeekdays(patternOfType('everyWeeks', { start: TODAY }), weekdays, TODAY);

  test('keeps the weekday that was ticked, and offers either week first', () => {
    expect(firstWeekChoices(fortnightly(5), TODAY)).toEqual([
      { date: nov(13), isOn: true },
      { date: nov(20), isOn: false },
    ]);
  });

  test('takes several weekdays, and opens as one pattern again', () => {
    given(aRule, scheduleOf([weekly(0)], { first: TODAY }));
    const pattern = fortnightly(1, 5);
    edit({ period: { patterns: [pattern] } });
    expect(daysIn('2026-11')).toEqual([13, 23, 27]);
    expect(openForm().schedule.periods[0].patterns).toEqual([pattern]);
    expect(describeSchedule(stored().schedule, t, TODAY)).toBe(
      'Every 2 weeks on Mon, Fri from Nov 13, 2026',
    );
  });
});
