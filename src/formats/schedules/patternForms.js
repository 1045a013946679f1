import { distinctInOrder } from '../../calendar/schedule/patterns.js';
import { groupInto } from '../../utils/collections.js';
import { addDays, DAYS_IN_EVERY_MONTH, isDate } from '../../utils/dates.js';

const LISTS = ['dates', 'days', 'nth', 'weekdays'];

// Joins the patterns that differ in nothing but this list.
function joinedOn(patterns, field) {
  const alike = groupInto(patterns, (pattern) => JSON.stringify({ ...pattern, [field]: null }));
  return [...alike.values()].map((group) =>
    field in group[0]
      ? { ...group[0], [field]: distinctInOrder(group.flatMap((pattern) => pattern[field])) }
      : group[0],
  );
}

// The same days in as few patterns as a person would enter: 火1 and 火3 become one.
export const fewestPatterns = (patterns) => LISTS.reduce(joinedOn, patterns);

const splitOn = (patterns, field) =>
  patterns.flatMap(
    (pattern) => pattern[field]?.map((value) => ({ ...pattern, [field]: [value] })) ?? pattern,
  );

// The other way round, so that two schedules can be compared part by part.
export const smallestPatterns = (patterns) => LISTS.reduce(splitOn, patterns);

// The pattern that falls `offset` days after this one, or null when none can say that.
export function shiftedPattern(pattern, offset) {
  if (offset === 0) return pattern;
  if (pattern.type === 'monthDay') {
    const staysInMonth = (day) =>
      [day, day + offset].every((each) => each >= 1 && each <= DAYS_IN_EVERY_MONTH);
    return pattern.days.every(staysInMonth)
      ? { ...pattern, days: pattern.days.map((day) => day + offset) }
      : null;
  }
  if (pattern.type === 'nthWeekday' || pattern.months.length > 0) return null;
  if (pattern.type === 'weekly') {
    const weekdays = pattern.weekdays.map((weekday) => (weekday + (offset % 7) + 7) % 7);
    return { ...pattern, weekdays };
  }
  const start = addDays(pattern.start, offset);
  return isDate(start) ? { ...pattern, start } : null;
}
