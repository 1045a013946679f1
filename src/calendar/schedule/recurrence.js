import { sortedBy } from '../../utils/collections.js';
import {
  addDays,
  addMonths,
  dayOf,
  FIRST_DATE,
  LAST_DATE,
  lastOfMonth,
  monthOf,
  notAfter,
  notBefore,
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

// The period to describe. In a gap between two, that is the one to come.
export function periodInUse(schedule, date) {
  const current = periodOn(schedule, date);
  const ahead = schedule.periods.slice(schedule.periods.indexOf(current));
  return ahead.find(({ patterns }) => patterns.length > 0) ?? current;
}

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

export function firstOpenDay(from, isHoliday) {
  let date = from;
  while (isHoliday(date)) date = addDays(date, 1);
  return date;
}

// Where the occurrence that the patterns put on `date` ends up, or null when it is called off.
function landingOf({ patterns, onHolidays }, date, { isHoliday, yearEndBreak }) {
  if (onHolidays === 'skip' && isHoliday(date)) return null;
  const landing = onHolidays === 'move' ? firstOpenDay(date, isHoliday) : date;
  const closed = isInBreak(yearEndBreak, date) || isInBreak(yearEndBreak, landing);
  return closed && !isListed(patterns, date) ? null : landing;
}

// Holidays just before a range can push an occurrence into it.
function earliestOrigin({ onHolidays }, from, { isHoliday }) {
  let origin = from;
  while (onHolidays === 'move' && isHoliday(addDays(origin, -1))) origin = addDays(origin, -1);
  return origin;
}

// What the patterns alone give, as `{ origin, date }`: the day that they fall on, and the day that
// it ends up on, or null. It has every one that falls or ends up in the range.
export function patternDays({ periods, first, last }, from, to, closures) {
  return periods.flatMap((period, index) => {
    const next = periods[index + 1];
    const since = notBefore(notBefore(earliestOrigin(period, from, closures), first), period.from);
    const until = notAfter(notAfter(to, last), next && addDays(next.from, -1));
    return datesOfPatterns(period.patterns, since, until).map((origin) => {
      const date = landingOf(period, origin, closures);
      return { origin, date: last && date > last ? null : date };
    });
  });
}

export const isOver = ({ last, exceptions }, date) =>
  last !== null && last < date && exceptions.every(({ to }) => to === null || to < date);

// Lists `{ date, movedFrom }` in order, at most one a day. `closures` is `{ isHoliday, yearEndBreak }`.
export function occurrences(schedule, from, to, closures) {
  if (isOver(schedule, from)) return [];
  const found = new Map();
  function place(origin, date) {
    if (date === null || date < from || date > to) return;
    found.set(date, { date, movedFrom: date === origin ? null : origin });
  }

  // The user's own exceptions have the last word: a skip has no `to`, an extra day no `from`.
  // A day that they took off stays off wherever a holiday would move it.
  const days = patternDays(schedule, from, to, closures);
  const earliest = days[0]?.origin ?? to;
  const takenOff = new Set();
  for (const { from: date } of schedule.exceptions) {
    if (date !== null && date >= earliest && date <= to) takenOff.add(date);
  }
  for (const { origin, date } of days) {
    if (!takenOff.has(origin) && !takenOff.has(date)) place(origin, date);
  }
  for (const exception of schedule.exceptions) place(exception.from, exception.to);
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

export const hasDates = (schedule, closures) =>
  schedule.exceptions.some(({ to }) => to !== null) ||
  nextDates(schedule, schedule.first ?? FIRST_DATE, 1, closures).length > 0;
