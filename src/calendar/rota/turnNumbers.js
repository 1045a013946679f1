// Which of a lineup's turns an occurrence belongs to, counted from 0.

import { sortedBy } from '../../utils/collections.js';
import {
  addDays,
  daysApart,
  firstOfMonth,
  LAST_YEAR,
  monthNumberOf,
  monthOf,
  toDate,
  weekdayOf,
  yearOf,
} from '../../utils/dates.js';
import { closuresFor, HOLIDAY_TABLES } from '../holidays/holidays.js';
import { occurrences } from '../schedule/recurrence.js';

// A day that was moved takes its turn along.
export const originOf = ({ date, movedFrom }) => movedFrom ?? date;

export function startOfTurn({ changes, weekday }, date) {
  if (changes === 'month') return firstOfMonth(monthOf(date));
  return changes === 'week' ? addDays(date, -((weekdayOf(date) - weekday + 7) % 7)) : date;
}

// Numbers only the days that take place, so a day off costs no one a turn. It reaches into the
// year after and to wherever a day was moved, because those days may come from an earlier date.
function numbersByDate(rule, { from }, data, year) {
  const { schedule } = rule;
  const arrivals = schedule.exceptions.map(({ to }) => to).filter(Boolean);
  const ends = [from, toDate(Math.min(year + 1, LAST_YEAR), 12, 31), ...arrivals].sort();
  const days = occurrences(schedule, ends[0], ends.at(-1), closuresFor(data, 'duty', rule));
  const counted = days.filter((day) => originOf(day) >= from);
  return new Map(
    sortedBy(counted, originOf, ({ date }) => date).map(({ date }, number) => [date, number]),
  );
}

// Holidays follow no formula, so the days are counted once, and looked up until something changes.
const tallies = new WeakMap();

function countedNumber(rule, lineup, day, data) {
  const year = yearOf(originOf(day));
  const sources = [
    rule.schedule,
    rule.rota.pausesAtYearEnd && data.settings.yearEndBreak,
    ...HOLIDAY_TABLES.map((name) => data[name]),
  ];
  const kept = tallies.get(lineup);
  if (!kept || kept.year < year || sources.some((each, index) => each !== kept.sources[index])) {
    tallies.set(lineup, { year, sources, numbers: numbersByDate(rule, lineup, data, year) });
  }
  return tallies.get(lineup).numbers.get(day.date);
}

const monthIndex = (date) => 12 * yearOf(date) + monthNumberOf(date);

export function turnNumber(rule, lineup, day, data) {
  const { changes, from } = lineup;
  if (changes === 'occurrence') return countedNumber(rule, lineup, day, data);
  if (changes === 'month') return monthIndex(originOf(day)) - monthIndex(from);
  return Math.floor(daysApart(startOfTurn(lineup, from), originOf(day)) / 7);
}

export const dueNameOf = ({ names, startsAt }, number) => names[(startsAt + number) % names.length];
