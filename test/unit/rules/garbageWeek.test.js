import { agenda } from '../../../src/calendar/agenda.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { newGarbageWeek, saveGarbageWeek } from '../../../src/services/rules/garbageWeek.js';
import { dayOf } from '../../../src/utils/dates.js';
import { aRule, changesOf, weekly } from '../../support/records.js';
import { startTestApp } from '../../support/testApp.js';

let app;

beforeEach(async () => {
  app = await startTestApp();
  // A Thursday.
  app.store.setState({ today: '2027-01-07' });
});

const line = (weekdays, often = 'weekly', nth = []) => ({ weekdays, often, nth });
const save = (fields) => saveGarbageWeek(app, { ...newGarbageWeek(app.store.data()), ...fields });
const daysFrom = (from, to) =>
  agenda(app.store.data(), from, to).flatMap(({ date, items }) => items.map(() => dayOf(date)));

test.each([
  ['weekly', [1, 4], [], [7, 11, 14, 18, 21, 25, 28]],
  ['firstAndThird', [4], [], [7, 21]],
  ['secondAndFourth', [5], [], [8, 22]],
  ['chosen', [6], [2, -1], [9, 30]],
  ['fortnightly', [1, 4], [], [7, 18, 21]],
  ['fortnightlyFromLater', [1, 4], [], [11, 14, 25, 28]],
])('a line that is %s on %j gives its days', (often, weekdays, nth, days) => {
  save({ cans: line(weekdays, often, nth) });
  expect(daysFrom('2027-01-07', '2027-01-31')).toEqual(days);
});

test('the rules share one reminder, the break starts unset, and one Undo takes all back', () => {
  const { rules, undo } = save({ burnable: line([1]), paper: line([3]) });
  const notify = { dayBefore: '20:00', sameDay: null };
  expect(rules).toMatchObject([
    { kind: 'garbage', garbageType: 'burnable', colour: 'orange', notify },
    { kind: 'garbage', garbageType: 'paper', colour: 'green', notify },
  ]);
  expect(app.store.data().settings.yearEndBreak).toBeNull();
  undo();
  expect(app.store.data().rules.size).toBe(0);
});

test('a type whose rule has ended starts again today, and its past stays as it was', () => {
  const schedule = scheduleOf([weekly(1, 4)], { last: '2027-01-05' });
  app.store.commit(changesOf({ rules: [aRule({ schedule })] }));
  save({ burnable: line([1, 5]) });
  expect(daysFrom('2026-12-28', '2027-01-11')).toEqual([28, 31, 4, 8, 11]);
});

test('one unfinished line saves nothing, and neither does a blank week', () => {
  const yearEndBreak = { from: '12-31', to: '01-03' };
  const { errors } = save({ burnable: line([1]), paper: line([3], 'chosen'), yearEndBreak });
  expect(Object.keys(errors)).toEqual(['paper']);
  expect(save({}).errors.general.key).toBe('garbageWeek.nothingChosen');
  expect(app.store.data().rules.size).toBe(0);
  expect(app.store.data().settings.yearEndBreak).toBeNull();

  save({ yearEndBreak });
  expect(app.store.data().settings.yearEndBreak).toEqual(yearEndBreak);
});

test('a type that has a rule gets no second, unless that rule has ended', () => {
  const ended = scheduleOf([weekly(2)], { last: '2026-12-01' });
  app.store.commit(
    changesOf({ rules: [aRule(), aRule({ garbageType: 'cans', schedule: ended })] }),
  );
  const { rules } = save({ burnable: line([2]), cans: line([3]) });
  expect(rules).toMatchObject([{ garbageType: 'cans' }]);
});
