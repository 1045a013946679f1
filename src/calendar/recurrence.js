import { sortedBy } from '../utils/collections.js';
import {
  addDays,
  dayOf,
  daysBetween,
  daysInMonth,
  LAST_DATE,
  monthNumberOf,
  weekdayOf,
  yearOf,
} from '../utils/dates.js';

// As an nth weekday or a day of the month: the last one.
export const LAST = -1;

export const scheduleOf = (patterns, { onHolidays = 'keep', ...rest } = {}) => ({
  periods: [{ from: null, patterns, onHolidays }],
  first: null,
  last: null,
  exceptions: [],
  ...rest,
});

const daysLeftInMonth = (date) => daysInMonth(yearOf(date), monthNumberOf(date)) - dayOf(date);

const REPEATS_ON = {
  weekly: ({ weekdays }, date) => weekdays.includes(weekdayOf(date)),
  nthWeekday: ({ weekdays, nth }, date) =>
    weekdays.includes(weekdayOf(date)) &&
    (nth.includes(Math.ceil(dayOf(date) / 7)) || (nth.includes(LAST) && daysLeftInMonth(date) < 7)),
  everyWeeks: ({ start, weeks }, date) =>
    date >= start && daysBetween(start, date) % (weeks * 7) === 0,
  monthDay: ({ days }, date) =>
    days.includes(dayOf(date)) || (days.includes(LAST) && daysLeftInMonth(date) === 0),
  cycle: ({ start, length, on }, date) =>
    date >= start && on.includes((daysBetween(start, date) % length) + 1),
};

const lists = (pattern, date) => pattern.type === 'dates' && pattern.dates.includes(date);

const repeatsOn = (pattern, date) =>
  pattern.type !== 'dates' &&
  (pattern.months.length === 0 || pattern.months.includes(monthNumberOf(date))) &&
  REPEATS_ON[pattern.type](pattern, date);

// A break is a pair of MM-DD, both included. It may span New Year.
export function isInBreak(yearEndBreak, date) {
  if (!yearEndBreak) return false;
  const { from, to } = yearEndBreak;
  const monthDay = date.slice(5);
  return from <= to ? monthDay >= from && monthDay <= to : monthDay >= from || monthDay <= to;
}

export const periodOn = (schedule, date) =>
  schedule.periods.findLast((period) => period.from === null || period.from <= date);

// Where the occurrence that the patterns put on `date` ends up, or null when there is none.
function landingOf(schedule, date, { isHoliday, yearEndBreak }) {
  const { patterns, onHolidays } = periodOn(schedule, date);
  const listed = patterns.some((pattern) => lists(pattern, date));
  if (!listed && !patterns.some((pattern) => repeatsOn(pattern, date))) return null;
  if (onHolidays === 'skip' && isHoliday(date)) return null;

  let landing = date;
  while (onHolidays === 'move' && isHoliday(landing)) landing = addDays(landing, 1);
  const closed = isInBreak(yearEndBreak, date) || isInBreak(yearEndBreak, landing);
  return closed && !listed ? null : landing;
}

// Lists `{ date, movedFrom }` in order, at most one a day. `closures` is `{ isHoliday, yearEndBreak }`.
export function occurrences(schedule, from, to, closures) {
  const found = new Map();
  const end = schedule.last !== null && schedule.last < to ? schedule.last : to;

  // Holidays just before the range can push an occurrence into it.
  let start = from;
  while (closures.isHoliday(addDays(start, -1))) start = addDays(start, -1);
  if (schedule.first !== null && schedule.first > start) start = schedule.first;

  for (let origin = start; origin <= end; origin = addDays(origin, 1)) {
    const date = landingOf(schedule, origin, closures);
    if (date === null || date < from || date > end) continue;
    found.set(date, { date, movedFrom: date === origin ? null : origin });
  }

  // The user's own exceptions have the last word: a skip has no `to`, an extra day no `from`.
  for (const exception of schedule.exceptions) found.delete(exception.from);
  for (const { from: movedFrom, to: date } of schedule.exceptions) {
    if (date !== null && date >= from && date <= to) found.set(date, { date, movedFrom });
  }
  return sortedBy(found.values(), (occurrence) => occurrence.date);
}

const SEARCH_STEP_DAYS = 120;
const SEARCH_LIMIT_DAYS = 5 * 366;

// The next dates on or after `from`. It gives up after five years, as a rule may never match again.
export function nextDates(schedule, from, count, closures) {
  const dates = [];
  for (let day = 0; day < SEARCH_LIMIT_DAYS && dates.length < count; day += SEARCH_STEP_DAYS) {
    const start = addDays(from, day);
    const found = occurrences(schedule, start, addDays(start, SEARCH_STEP_DAYS - 1), closures);
    dates.push(...found.map(({ date }) => date).filter((date) => date <= LAST_DATE));
  }
  return dates.slice(0, count);
}
