import { sortedBy } from '../../utils/collections.js';
import {
  addDays,
  addMonths,
  dayOf,
  LAST_DATE,
  lastOfMonth,
  monthOf,
  twoDigits,
} from '../../utils/dates.js';
import { stepAt } from '../../utils/steps.js';
import { dayTestFor, isDateList } from './patterns.js';
import { isInBreak } from './yearEnd.js';

export const scheduleOf = (patterns, { onHolidays = 'keep', ...rest } = {}) => ({
  periods: [{ from: null, patterns, onHolidays }],
  first: null,
  last: null,
  exceptions: [],
  ...rest,
});

export const periodOn = (schedule, date) => stepAt(schedule.periods, date);

// The period to show and edit. In a gap between two imported years, that is the one to come.
export function periodInUse(schedule, date) {
  const current = periodOn(schedule, date);
  const ahead = schedule.periods.slice(schedule.periods.indexOf(current));
  return ahead.find(({ patterns }) => patterns.length > 0) ?? current;
}

const notBefore = (date, limit) => (limit && limit > date ? limit : date);
const notAfter = (date, limit) => (limit && limit < date ? limit : date);

function datesOfPatterns(patterns, from, to) {
  const dates = [];
  for (let month = monthOf(from); month <= monthOf(to); month = addMonths(month, 1)) {
    const fallsOn = dayTestFor(patterns, month);
    const lastDay = dayOf(notAfter(lastOfMonth(month), to));
    for (let day = month === monthOf(from) ? dayOf(from) : 1; day <= lastDay; day += 1) {
      if (fallsOn(day)) dates.push(`${month}-${twoDigits(day)}`);
    }
  }
  return dates;
}

const isListed = (patterns, date) =>
  dayTestFor(patterns.filter(isDateList), monthOf(date))(dayOf(date));

// Where the occurrence that the patterns put on `date` ends up, or null when it is called off.
function landingOf({ patterns, onHolidays }, date, { isHoliday, yearEndBreak }) {
  if (onHolidays === 'skip' && isHoliday(date)) return null;
  let landing = date;
  while (onHolidays === 'move' && isHoliday(landing)) landing = addDays(landing, 1);
  const closed = isInBreak(yearEndBreak, date) || isInBreak(yearEndBreak, landing);
  return closed && !isListed(patterns, date) ? null : landing;
}

// Holidays just before a range can push an occurrence into it.
function earliestOrigin({ onHolidays }, from, { isHoliday }) {
  let origin = from;
  while (onHolidays === 'move' && isHoliday(addDays(origin, -1))) origin = addDays(origin, -1);
  return origin;
}

// Lists `{ date, movedFrom }` in order, at most one a day. `closures` is `{ isHoliday, yearEndBreak }`.
export function occurrences({ periods, first, last, exceptions }, from, to, closures) {
  const found = new Map();
  const end = notAfter(to, last);

  periods.forEach((period, index) => {
    const next = periods[index + 1];
    const since = notBefore(notBefore(earliestOrigin(period, from, closures), first), period.from);
    const until = notAfter(end, next && addDays(next.from, -1));
    for (const origin of datesOfPatterns(period.patterns, since, until)) {
      const date = landingOf(period, origin, closures);
      if (date === null || date < from || date > end) continue;
      found.set(date, { date, movedFrom: date === origin ? null : origin });
    }
  });

  // The user's own exceptions have the last word: a skip has no `to`, an extra day no `from`.
  for (const exception of exceptions) found.delete(exception.from);
  for (const { from: movedFrom, to: date } of exceptions) {
    if (date !== null && date >= from && date <= to) found.set(date, { date, movedFrom });
  }
  return sortedBy(found.values(), (occurrence) => occurrence.date);
}

const NO_CLOSURES = { isHoliday: () => false, yearEndBreak: null };

export const datesOf = (schedule, from, to, closures = NO_CLOSURES) =>
  occurrences(schedule, from, to, closures).map(({ date }) => date);

export const occursOn = (schedule, date, closures) =>
  occurrences(schedule, date, date, closures).length > 0;

// The next dates on or after `from`. Each step looks twice as far, as a rule may never match again.
export function nextDates(schedule, from, count, closures) {
  const dates = [];
  for (let start = from, days = 32; start <= LAST_DATE && dates.length < count; days *= 2) {
    const end = notAfter(addDays(start, days), LAST_DATE);
    for (const date of datesOf(schedule, start, end, closures)) dates.push(date);
    start = addDays(end, 1);
  }
  return dates.slice(0, count);
}
