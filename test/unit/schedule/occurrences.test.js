import fc from 'fast-check';
import { agenda } from '../../../src/calendar/agenda.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { itemsTakenOff } from '../../../src/calendar/schedule/takenOff.js';
import { deleteRule, toggleRuleDate } from '../../../src/services/rules/rules.js';
import {
  moveOccurrence,
  restoreOccurrence,
  skipOccurrence,
} from '../../../src/services/schedule/occurrences.js';
import { toggled } from '../../../src/utils/collections.js';
import { toDate } from '../../../src/utils/dates.js';
import { aCompanyHoliday, anEvent, anEventType, changesOf, weekly } from '../../support/records.js';
import { startRuleApp } from '../../support/ruleApp.js';
import { anyClosures, anyDate, anySchedule, SPAN } from '../../support/scheduleArbitraries.js';

let app, duty;
beforeEach(async () => {
  ({ app, duty } = await startRuleApp('2027-01-07'));
  duty.set(scheduleOf([weekly(1)]));
});

const jan = (day) => toDate(2027, 1, day);
const itemOn = (date) => agenda(app.store.data(), date, date)[0].items[0];
const takenOff = (day) => itemsTakenOff(app.store.data(), jan(day));
const skip = (day) => skipOccurrence(app, itemOn(jan(day)));
const move = (day, to) => moveOccurrence(app, itemOn(jan(day)), jan(to));
const putBack = (day) => restoreOccurrence(app, takenOff(day)[0], jan(day));
const exceptions = () => duty.record().schedule.exceptions;

test('a skip is listed on its day, and putting it back leaves nothing behind', () => {
  skip(18);
  expect(duty.januaryDays()).toEqual([4, 11, 25]);
  expect(takenOff(18)).toMatchObject([{ kind: 'duty', movedTo: null }]);
  putBack(18);
  expect(exceptions()).toEqual([]);
});

test('moving twice is one move, and moving back is none', () => {
  move(18, 19);
  move(19, 21);
  expect(exceptions()).toEqual([{ from: jan(18), to: jan(21) }]);
  expect(takenOff(18)).toMatchObject([{ movedTo: jan(21) }]);
  move(21, 18);
  expect(exceptions()).toEqual([]);
});

test('a move onto a day that already has it is refused', () => {
  expect(move(18, 25).errors.to.key).toBe('schedule.errors.taken');
  expect(move(18, 18).errors.to.key).toBe('schedule.errors.taken');
  expect(exceptions()).toEqual([]);
});

test('skipping a moved day can be undone from the day that it came from', () => {
  move(18, 19);
  skip(19);
  expect(duty.januaryDays()).toEqual([4, 11, 25]);
  putBack(18);
  expect(duty.januaryDays()).toEqual([4, 11, 18, 25]);
});

test('a day that was emptied can take another', () => {
  move(25, 27);
  move(18, 25);
  move(25, 26);
  expect(duty.januaryDays()).toEqual([4, 11, 26, 27]);
  expect([26, 27].map((day) => itemOn(jan(day)).movedFrom)).toEqual([jan(18), jan(25)]);
});

test('a day that a holiday moved can be put on the holiday after all', () => {
  duty.set(scheduleOf([weekly(1)], { onHolidays: 'move' }));
  const { undo } = move(12, 11);
  expect(duty.januaryDays()).toEqual([4, 11, 18, 25]);
  undo();
  expect(duty.januaryDays()).toEqual([4, 12, 18, 25]);
});

test('a day stamped onto a holiday is skipped without the day that the holiday moved', () => {
  duty.set(scheduleOf([weekly(1)], { onHolidays: 'move' }));
  toggleRuleDate(app, duty.id, jan(11));
  skip(11);
  expect(duty.januaryDays()).toEqual([4, 12, 18, 25]);
});

test('a skip that is put back is there, even once a holiday has called the day off', () => {
  duty.set(scheduleOf([weekly(1)], { onHolidays: 'skip' }));
  skip(18);
  app.store.commit(changesOf({ companyHolidays: [aCompanyHoliday({ date: jan(18) })] }));
  putBack(18);
  expect(duty.januaryDays()).toEqual([4, 18, 25]);
});

test('a repeating event is moved in the same way', () => {
  const type = anEventType();
  app.store.commit(
    changesOf({
      eventTypes: [type],
      events: [anEvent({ typeId: type.id, schedule: scheduleOf([weekly(3)]) })],
    }),
  );
  move(20, 22);
  expect(itemOn(jan(22))).toMatchObject({ kind: 'event', movedFrom: jan(20) });
  expect(takenOff(20)).toMatchObject([{ type, movedTo: jan(22) }]);
});

test('a second tap, or one on a deleted rule, does nothing', () => {
  const item = itemOn(jan(18));
  move(18, 19);
  expect([skipOccurrence(app, item), moveOccurrence(app, item, jan(20))]).toEqual([{}, {}]);
  deleteRule(app, duty.id);
  expect(restoreOccurrence(app, item, jan(18))).toEqual({});
  expect(duty.record()).toBeUndefined();
});

test('in any run of skips and moves, each changes only the days that it names', () => {
  const anySteps = fc.array(fc.tuple(fc.nat(), fc.option(anyDate)), { maxLength: 6 });
  fc.assert(
    fc.property(anySchedule, anyClosures, anySteps, (schedule, closures, steps) => {
      duty.set(schedule, closures);
      let expected = duty.dates(SPAN.from, SPAN.to);
      for (const [pick, to] of steps) {
        const date = expected[pick % expected.length];
        if (!date || expected.includes(to)) continue;
        if (to) moveOccurrence(app, itemOn(date), to);
        else skipOccurrence(app, itemOn(date));
        expected = toggled(to ? toggled(expected, to) : expected, date);
        expect(duty.dates(SPAN.from, SPAN.to)).toEqual(expected);
      }
    }),
  );
});

test('undoing a skip does not bring back a rule that was deleted since', () => {
  const { undo } = skip(18);
  deleteRule(app, duty.id);
  undo();
  expect(duty.record()).toBeUndefined();
});
