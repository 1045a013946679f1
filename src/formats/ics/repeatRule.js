import { distinctInOrder, LAST } from '../../calendar/schedule/patterns.js';
import { range } from '../../utils/collections.js';
import {
  addDays,
  addMonths,
  datesFrom,
  dayOf,
  daysApart,
  lengthOfMonth,
  monthNumberOf,
  startOfWeek,
  toDate,
  weekdayOf,
  yearOf,
} from '../../utils/dates.js';
import { ICS_WEEKDAYS } from '../export/repeatOf.js';
import { UnusableEvent } from './faults.js';

// ical.js has an iterator, but one call of it never returns on a rule that never matches,
// and it misplaces 29 February and most uses of BYSETPOS. This one counts every day it tries.

const MAX_INTERVAL = 1000;

const listOf = (value) => [value ?? []].flat();

const datesOfMonth = (year, month) =>
  range(1, lengthOfMonth(year, month)).map((day) => toDate(year, month, day));

// The dates of the day, week, month or year that lies `count` of them after the start.
const PERIOD_AFTER = {
  DAILY: ({ start }, count) => [addDays(start, count)],
  WEEKLY: ({ start, weekStart }, count) =>
    datesFrom(addDays(startOfWeek(start, weekStart), 7 * count), 7),
  MONTHLY({ start }, count) {
    const month = addMonths(start, count);
    return datesOfMonth(yearOf(month), monthNumberOf(month));
  },
  YEARLY: ({ start, months }, count) =>
    (months.length > 0 ? months : range(1, 12)).flatMap((month) =>
      datesOfMonth(yearOf(start) + count, month),
    ),
};

// Takes a jCal RRULE, and fills in what it leaves to its start date.
export function repeatRuleOf(recur, start) {
  const { freq, interval = 1, wkst = 2, rscale = 'GREGORIAN' } = recur;
  if (['HOURLY', 'MINUTELY', 'SECONDLY'].includes(freq)) throw new UnusableEvent('tooFrequent');
  if (!freq || interval > MAX_INTERVAL || rscale !== 'GREGORIAN') {
    throw new UnusableEvent('unknownRepeat');
  }
  const rule = {
    freq,
    interval,
    start,
    // ical.js counts weekdays from 1.
    weekStart: wkst - 1,
    months: distinctInOrder(listOf(recur.bymonth)),
    monthDays: listOf(recur.bymonthday),
    yearDays: listOf(recur.byyearday),
    weekNumbers: listOf(recur.byweekno),
    positions: listOf(recur.bysetpos),
    days: listOf(recur.byday).map((day) => ({
      weekday: ICS_WEEKDAYS.indexOf(day.slice(-2)),
      nth: Number(day.slice(0, -2)),
    })),
  };
  if (rule.days.length + rule.monthDays.length + rule.yearDays.length > 0) return rule;
  if (freq === 'WEEKLY' || rule.weekNumbers.length > 0) {
    return { ...rule, days: [{ weekday: weekdayOf(start), nth: 0 }] };
  }
  if (freq === 'YEARLY' && rule.months.length === 0) rule.months = [monthNumberOf(start)];
  // Whoever was born on 29 February still has a birthday every year.
  const isLeapDay = freq === 'YEARLY' && start.endsWith('-02-29') && rule.months.join() === '2';
  return freq === 'DAILY' ? rule : { ...rule, monthDays: [isLeapDay ? LAST : dayOf(start)] };
}

// A place is a pair: counted from the front, from 1, and from the back, from -1.
const placeAmong = (number, total) => [number, number - total - 1];

const placeInMonth = (date) =>
  placeAmong(dayOf(date), lengthOfMonth(yearOf(date), monthNumberOf(date)));

const placeBetween = (date, first, next) => [daysApart(first, date) + 1, daysApart(next, date)];

const placeInYear = (date) =>
  placeBetween(date, toDate(yearOf(date), 1, 1), toDate(yearOf(date) + 1, 1, 1));

const inWeeks = ([front, back]) => [Math.ceil(front / 7), Math.floor(back / 7)];

// Week 1 is the one that holds 4 January.
function placeOfWeek(date, weekStart) {
  const year = yearOf(addDays(startOfWeek(date, weekStart), 3));
  const firstWeekOf = (each) => startOfWeek(toDate(each, 1, 4), weekStart);
  return inWeeks(placeBetween(date, firstWeekOf(year), firstWeekOf(year + 1)));
}

const allows = (wanted, placeOf) =>
  wanted.length === 0 || placeOf().some((place) => wanted.includes(place));

export const countsWeekdaysInYear = ({ freq, months }) => freq === 'YEARLY' && months.length === 0;

function matches(rule, date) {
  const isWanted = ({ weekday, nth }) =>
    weekday === weekdayOf(date) &&
    (nth === 0 ||
      inWeeks(countsWeekdaysInYear(rule) ? placeInYear(date) : placeInMonth(date)).includes(nth));
  return (
    allows(rule.months, () => [monthNumberOf(date)]) &&
    allows(rule.monthDays, () => placeInMonth(date)) &&
    allows(rule.yearDays, () => placeInYear(date)) &&
    (rule.days.length === 0 || rule.days.some(isWanted)) &&
    allows(rule.weekNumbers, () => placeOfWeek(date, rule.weekStart))
  );
}

// The first `count` dates of a rule between `first` and `last`, both included.
export function datesOfRule(rule, { first = rule.start, last, count = Infinity }, budget) {
  const found = [];
  for (let period = 0; found.length < count; period += rule.interval) {
    const dates = PERIOD_AFTER[rule.freq](rule, period);
    if (dates[0] > last) break;
    budget.search(dates.length);
    const chosen = dates
      .filter((date) => matches(rule, date))
      .filter((_, index, all) => allows(rule.positions, () => placeAmong(index + 1, all.length)));
    found.push(...chosen.filter((date) => date >= rule.start && date >= first && date <= last));
  }
  return found.slice(0, count);
}
