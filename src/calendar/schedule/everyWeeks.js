// "Every few weeks" is stored as one pattern for each weekday. A form and a sentence join those of
// the same weeks into one, which has `weekdays` too. Weeks run from Monday, to keep a weekend whole.

import { range } from '../../utils/collections.js';
import { addDays, daysApart, isDate, MONDAY, startOfWeek, weekdayOf } from '../../utils/dates.js';
import { isSame } from '../../utils/merging.js';
import { patternOfType } from './patterns.js';

export const isEveryWeeks = (pattern) => pattern.type === 'everyWeeks';

const daysSinceMonday = (weekday) => (weekday + 6) % 7;

const mondayOf = (date) => startOfWeek(date, MONDAY);

// The first date of each weekday, in order.
const firstDates = ({ start, weeks, weekdays }) =>
  weekdays
    .map((weekday) => addDays(mondayOf(start), daysSinceMonday(weekday)))
    .map((date) => (date < start ? addDays(date, 7 * weeks) : date))
    .filter(isDate)
    .sort();

const soonestOf = (weekdays, start) => firstDates({ start, weeks: 1, weekdays })[0] ?? start;

export const splitByWeekday = (patterns) =>
  patterns.flatMap((pattern) =>
    isEveryWeeks(pattern) && pattern.weekdays
      ? firstDates(pattern).map((start) => patternOfType(pattern.type, { ...pattern, start }))
      : pattern,
  );

const takesIn = (joined, { start, weeks, months }) =>
  isSame([joined?.weeks, joined?.months], [weeks, months]) &&
  firstDates({ ...joined, weekdays: [weekdayOf(start)] })[0] === start;

export function joinedByWeek(patterns) {
  const joined = [];
  for (const pattern of patterns) {
    if (isEveryWeeks(pattern) && !pattern.weekdays) {
      const host = takesIn(joined.at(-1), pattern) ? joined.pop() : { ...pattern, weekdays: [] };
      const weekdays = [...new Set([...host.weekdays, weekdayOf(pattern.start)])].sort();
      joined.push({ ...host, weekdays });
    } else joined.push(pattern);
  }
  return joined;
}

// The same weeks stay on. One that has not begun by `around` does not begin before it.
export function withWeekdays(pattern, weekdays, around) {
  const isFresh = pattern.start === around && !pattern.weekdays?.length;
  if (isFresh) return { ...pattern, weekdays, start: soonestOf(weekdays, around) };
  const monday = mondayOf(pattern.start);
  const from = pattern.start < around || monday > around ? monday : around;
  const [start = pattern.start] = firstDates({ ...pattern, weekdays, start: from });
  return { ...pattern, weekdays, start };
}

// For any pattern that has a start. A single weekday follows it.
export function startingOn(pattern, start) {
  const follows = isEveryWeeks(pattern) && !(pattern.weekdays?.length > 1);
  return { ...pattern, start, ...(follows && { weekdays: [weekdayOf(start)] }) };
}

// Each date from `around` on that it could begin with, and whether that one is on now.
export function firstWeekChoices({ start, weeks, weekdays }, around) {
  const soonest = soonestOf(weekdays, around);
  return range(0, weeks - 1)
    .map((week) => (week ? soonestOf(weekdays, addDays(mondayOf(soonest), 7 * week)) : soonest))
    .filter(isDate)
    .map((date) => ({
      date,
      isOn: date >= start && daysApart(mondayOf(start), mondayOf(date)) % (7 * weeks) === 0,
    }));
}
