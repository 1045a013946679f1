import fc from 'fast-check';
import { closuresFor } from '../../src/calendar/holidays/holidays.js';
import { isDateList, patternOfType } from '../../src/calendar/schedule/patterns.js';
import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import {
  deleteRule,
  draftOfRule,
  newRuleDraft,
  saveRule,
  toggleRuleDate,
} from '../../src/services/rules.js';
import { toggled } from '../../src/utils/collections.js';
import { addDays } from '../../src/utils/dates.js';
import { weekly } from '../support/records.js';
import { startRuleApp } from '../support/ruleApp.js';
import {
  anyClosures,
  anyDate,
  anyPeriod,
  anySchedule,
  SPAN,
} from '../support/scheduleArbitraries.js';
import { naiveDates } from '../support/scheduleOracle.js';
import { restartTestApp } from '../support/testApp.js';

const listed = (...dates) => patternOfType('dates', { dates });

let app, duty;
beforeEach(async () => {
  ({ app, duty } = await startRuleApp('2027-01-14'));
});

function edit(period, scope) {
  const draft = draftOfRule(duty.record(), app.store.getState().today);
  const periods = [{ ...draft.schedule.periods[0], ...period }];
  return saveRule(app, { ...draft, schedule: { ...draft.schedule, periods } }, scope);
}

describe('saving', () => {
  const save = (fields) =>
    saveRule(app, { ...newRuleDraft('garbage'), schedule: scheduleOf([weekly(1)]), ...fields });

  test('label and colour come from the type, and the rule is there after a restart', async () => {
    const { rule } = save({ garbageType: 'paper', label: '  ', mark: 'left over' });
    expect(rule).toMatchObject({ label: '', mark: '', colour: 'green' });
    expect((await restartTestApp(app)).store.data().rules.all()).toEqual([rule]);
  });

  test('the colour follows a change of type only when it was not chosen', () => {
    const asCans = ({ rule }) =>
      saveRule(app, { ...draftOfRule(rule), garbageType: 'cans' }).rule.colour;
    expect(asCans(save())).toBe('teal');
    expect(asCans(save({ colour: 'violet' }))).toBe('violet');
  });

  test('a mark is two characters as a person counts them, and a label sixty', () => {
    expect(save({ kind: 'duty', mark: ' 👨‍👩‍👧夜 ', label: 'あ'.repeat(60) }).rule).toMatchObject({
      garbageType: null,
      mark: '👨‍👩‍👧夜',
    });
    expect(Object.keys(save({ kind: 'duty', mark: 'abc', label: 'あ'.repeat(61) }).errors)).toEqual(
      ['label', 'mark'],
    );
  });

  test.each([
    ['weekly', 'weekdays'],
    ['nthWeekday', 'nth'],
    ['monthDay', 'days'],
    ['cycle', 'on'],
    ['dates', 'dates'],
  ])('an empty %s pattern is refused, and the error says which one', (type, field) => {
    const { errors } = save({
      schedule: scheduleOf([weekly(1), patternOfType(type, { start: '2027-01-04' })]),
    });
    expect(errors.schedule).toMatchObject({ key: `schedule.errors.missing.${field}`, at: 1 });
    expect(app.store.data().rules.size).toBe(0);
  });

  test('the last date may be the first, but not before it', () => {
    const until = (last) =>
      save({ schedule: scheduleOf([weekly(1)], { first: '2027-02-01', last }) });
    expect(until('2027-01-31').errors.schedule.at).toBe('last');
    expect(until('2027-02-01').errors).toBeUndefined();
  });

  test('a duty can wait for its dates to be stamped', () => {
    expect(saveRule(app, newRuleDraft('duty')).rule.schedule).toEqual(scheduleOf([listed()]));
  });
});

describe('changing the days', () => {
  test('asks first, and changes nothing until it is answered', () => {
    const before = duty.set(scheduleOf([weekly(1)]));
    expect(edit({ patterns: [weekly(2)] })).toEqual({ needsScope: true });
    expect(edit({ onHolidays: 'skip' })).toEqual({ needsScope: true });
    expect(duty.record()).toBe(before);
  });

  test.each([
    ['the days are the same', scheduleOf([weekly(4, 1)]), weekly(1, 4)],
    ['the rule begins today', scheduleOf([weekly(1)], { first: '2027-01-14' }), weekly(2)],
    ['no date has passed', scheduleOf([listed('2027-01-20')]), weekly(2)],
    ['only single dates change', scheduleOf([listed('2027-01-04')]), listed('2027-01-05')],
  ])('does not ask when %s', (_, schedule, pattern) => {
    duty.set(schedule);
    expect(edit({ patterns: [pattern] }).rule.schedule.periods).toHaveLength(1);
  });

  test('adding a make-up day asks nothing, but dropping past ones does', () => {
    duty.set(scheduleOf([weekly(1)]));
    edit({ patterns: [weekly(1), listed('2027-01-05')] });
    expect(duty.januaryDays()).toEqual([4, 5, 11, 18, 25]);
    expect(edit({ patterns: [weekly(1)] })).toEqual({ needsScope: true });
  });

  test('a second change on one day replaces the first, and "all dates" replaces both', () => {
    duty.set(scheduleOf([weekly(1)]));
    edit({ patterns: [weekly(2)] }, 'fromToday');
    edit({ patterns: [weekly(4)] }, 'fromToday');
    expect(duty.januaryDays()).toEqual([4, 11, 14, 21, 28]);
    expect(duty.record().schedule.periods).toHaveLength(2);
    edit({ patterns: [weekly(3)] }, 'allDates');
    expect(duty.januaryDays()).toEqual([6, 13, 20, 27]);
    expect(app.store.data().rules.size).toBe(1);
  });

  test('a roster that becomes weekly keeps the days that were worked', () => {
    duty.set(scheduleOf([listed('2027-01-05', '2027-01-20')]));
    edit({ patterns: [weekly(1)] }, 'fromToday');
    expect(duty.januaryDays()).toEqual([5, 18, 25]);
  });

  test('dates from before a change of days can still be picked and unpicked', () => {
    duty.set(scheduleOf([weekly(1), listed('2027-01-05')]));
    edit({ patterns: [weekly(2), listed('2027-01-05')] }, 'fromToday');
    expect(draftOfRule(duty.record()).schedule).toEqual(
      scheduleOf([weekly(2), listed('2027-01-05')]),
    );
    edit({ patterns: [weekly(2), listed('2027-01-06')] });
    expect(duty.januaryDays()).toEqual([4, 6, 11, 19, 26]);
  });

  test('a last date also ends the extra days that were stamped beyond it', () => {
    duty.set(scheduleOf([weekly(1)]));
    for (const date of ['2027-01-16', '2027-01-23']) toggleRuleDate(app, duty.id, date);
    const draft = draftOfRule(duty.record());
    saveRule(app, { ...draft, schedule: { ...draft.schedule, last: '2027-01-20' } });
    expect(duty.januaryDays()).toEqual([4, 11, 16, 18]);
  });

  test('skips and moves go with their days, but what has happened stays', () => {
    const exceptions = [
      { from: '2027-01-18', to: '2027-01-13' },
      { from: '2027-01-21', to: null },
      { from: '2027-01-25', to: '2027-01-26' },
    ];
    duty.set(scheduleOf([weekly(1, 4)], { exceptions }));
    edit({ patterns: [weekly(4)] }, 'fromToday');
    expect(duty.januaryDays()).toEqual([4, 7, 11, 13, 14, 28]);
  });

  test('the form opens on the period in force, or in a gap on the next, and keeps the others', () => {
    const schedule = scheduleOf([weekly(1)]);
    schedule.periods.push(
      { from: '2027-04-01', patterns: [], onHolidays: 'keep' },
      { from: '2027-06-01', patterns: [weekly(2)], onHolidays: 'keep' },
    );
    const rule = duty.set(schedule);
    expect(draftOfRule(rule, '2027-01-14').schedule).toEqual(scheduleOf([weekly(1)]));
    expect(draftOfRule(rule, '2027-05-01').schedule).toEqual(scheduleOf([weekly(2)]));
    expect(edit({}).rule).toEqual(rule);
  });

  test('saving an untouched form changes no day', () => {
    fc.assert(
      fc.property(anySchedule, anyClosures, anyDate, (schedule, closures, today) => {
        fc.pre(!(schedule.last < schedule.first));
        app.store.setState({ today });
        duty.set(schedule, closures);
        const before = duty.dates(SPAN.from, SPAN.to);
        expect(edit({}).rule).toBeDefined();
        expect(duty.dates(SPAN.from, SPAN.to)).toEqual(before);
      }),
    );
  });

  test('"from today on" never changes the past, and the new days follow', () => {
    const anyRepeats = anyPeriod().filter(({ patterns }) => !patterns.some(isDateList));
    fc.assert(
      fc.property(anySchedule, anyRepeats, anyDate, (schedule, period, today) => {
        app.store.setState({ today });
        duty.set(schedule);
        const past = () => duty.dates(addDays(SPAN.from, -1), addDays(today, -1));
        const before = past();
        edit(period, 'fromToday');
        expect(past()).toEqual(before);
        const later = ['2028-06-01', '2028-07-31'];
        const closures = closuresFor(app.store.data(), 'duty');
        expect(duty.dates(...later)).toEqual(
          naiveDates({ ...schedule, periods: [period] }, ...later, closures),
        );
      }),
    );
  });
});

describe('stamping', () => {
  const stamp = (date) => toggleRuleDate(app, duty.id, date);

  test('goes into the list of dates, in order', () => {
    duty.set(scheduleOf([listed()]));
    ['2027-01-20', '2027-01-05', '2027-01-09', '2027-01-09'].forEach(stamp);
    expect(duty.record().schedule).toEqual(scheduleOf([listed('2027-01-05', '2027-01-20')]));
  });

  test.each(['skip', 'move'])('shows on a holiday that the rule would %s', (onHolidays) => {
    duty.set(scheduleOf([listed()], { onHolidays }));
    stamp('2027-01-11');
    expect(duty.januaryDays()).toEqual([11]);
  });

  test('changes that day and no other', () => {
    fc.assert(
      fc.property(anySchedule, anyClosures, anyDate, (schedule, closures, date) => {
        duty.set(schedule, closures);
        const before = duty.dates(SPAN.from, SPAN.to);
        stamp(date);
        expect(duty.dates(SPAN.from, SPAN.to)).toEqual(toggled(before, date));
        stamp(date);
        expect(duty.dates(SPAN.from, SPAN.to)).toEqual(before);
      }),
    );
  });

  test('taking every stamp off again leaves the rule exactly as the form saved it', () => {
    fc.assert(
      fc.property(anyPeriod(), anyClosures, fc.uniqueArray(anyDate), (period, closures, dates) => {
        duty.set(scheduleOf([listed()]), closures);
        const { rule } = edit(period);
        [...dates, ...dates].forEach(stamp);
        expect(duty.record()).toEqual(rule);
      }),
    );
  });

  test('does not bring a deleted rule back', () => {
    duty.set(scheduleOf([weekly(1)]));
    deleteRule(app, duty.id);
    stamp('2027-01-20');
    expect(app.store.data().rules.size).toBe(0);
  });
});
