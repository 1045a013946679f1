import fc from 'fast-check';
import { NO_REMINDER } from '../../../src/calendar/reminders/notify.js';
import { patternOfType } from '../../../src/calendar/schedule/patterns.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { scheduleFrom } from '../../../src/calendar/schedule/timeline.js';
import { draftOfRule, newRuleDraft, withKind } from '../../../src/services/rules/ruleDrafts.js';
import {
  deleteRule,
  endingOf,
  endRule,
  saveRule,
  toggleRuleDate,
} from '../../../src/services/rules/rules.js';
import { toggled } from '../../../src/utils/collections.js';
import { weekly } from '../../support/records.js';
import { startRuleApp } from '../../support/ruleApp.js';
import {
  anyClosures,
  anyDate,
  anyPeriod,
  anySchedule,
  SPAN,
} from '../../support/scheduleArbitraries.js';
import { restartTestApp } from '../../support/testApp.js';

const listed = (...dates) => patternOfType('dates', { dates });

let app, duty;
beforeEach(async () => {
  ({ app, duty } = await startRuleApp('2027-01-14'));
});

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

describe('a new rule', () => {
  const fresh = (kind) => newRuleDraft(kind, app.store.data());
  const MORNING = { dayBefore: null, sameDay: '07:00' };

  test('for garbage reminds the evening before, and later as the last one does', () => {
    expect(fresh('garbage').notify).toEqual({ dayBefore: '20:00', sameDay: null });
    saveRule(app, { ...fresh('garbage'), schedule: scheduleOf([weekly(1)]), notify: MORNING });
    expect(fresh('garbage').notify).toEqual(MORNING);
    expect(fresh('duty').notify).toEqual(NO_REMINDER);
  });

  test('for duty gets a mark from its name, and a colour that no other has', () => {
    const duties = ['早番', '遅番', '👨‍👩‍👧 day'].map(
      (label) => saveRule(app, { ...fresh('duty'), label }).rule,
    );
    expect(duties.map(({ mark }) => mark)).toEqual(['早', '遅', '👨‍👩‍👧']);
    expect(new Set(duties.map(({ colour }) => colour)).size).toBe(3);
  });

  test.each([
    ['', '遅'],
    ['A', 'A'],
  ])('for duty with the mark "%s" has %s once it is renamed', (mark, expected) => {
    const { rule } = saveRule(app, { ...fresh('duty'), label: '早番', mark });
    expect(saveRule(app, { ...draftOfRule(rule), label: '遅番' }).rule.mark).toBe(expected);
  });

  test('takes the other kind’s colour and reminder, unless they were chosen', () => {
    const asDuty = (draft) => withKind(draft, 'duty', app.store.data());
    expect(asDuty(fresh('garbage'))).toMatchObject({ colour: 'blue', notify: NO_REMINDER });
    const chosen = { colour: 'red', notify: MORNING };
    expect(asDuty({ ...fresh('garbage'), ...chosen })).toMatchObject(chosen);
  });
});

describe('ending a rule today', () => {
  test('keeps its past, names the stamped days that go, and can be undone', () => {
    duty.set(scheduleOf([weekly(1, 4)]));
    toggleRuleDate(app, duty.id, '2027-01-23');
    const before = duty.record();
    expect(endingOf(app.store.getState(), duty.id).lost).toEqual(['2027-01-23']);
    const { undo } = endRule(app, duty.id);
    expect(duty.januaryDays()).toEqual([4, 7, 11, 14]);
    undo();
    expect(duty.record()).toEqual(before);
  });

  test('names a coming period that goes', () => {
    const schedule = scheduleOf([weekly(1)]);
    const april = { from: '2027-04-01', patterns: [weekly(2)], onHolidays: 'keep' };
    duty.set({ ...schedule, periods: [...schedule.periods, april] });
    expect(endingOf(app.store.getState(), duty.id).coming).toBe('2027-04-01');
  });

  test.each([
    ['has not begun', { first: '2027-02-01' }],
    ['has ended', { last: '2027-01-14' }],
  ])('is not offered for one that %s', (_, limits) => {
    duty.set(scheduleOf([weekly(1)], limits));
    expect(endRule(app, duty.id)).toEqual({});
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

  test('taking every stamp off again leaves the rule exactly as it was', () => {
    fc.assert(
      fc.property(anyPeriod(), anyClosures, fc.uniqueArray(anyDate), (period, closures, dates) => {
        const rule = duty.set(scheduleFrom([period], []), closures);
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
