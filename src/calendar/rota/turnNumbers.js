// Which of a lineup's turns an occurrence belongs to, counted from 0.

import {
  daysApart,
  firstOfMonth,
  monthNumberOf,
  monthOf,
  startOfWeek,
  yearOf,
} from '../../utils/dates.js';
import { closuresFor, HOLIDAY_TABLES } from '../holidays/holidays.js';
import { dayNumbering, originOf } from './turnCounts.js';

export function startOfTurn({ changes, weekday }, date) {
  if (changes === 'month') return firstOfMonth(monthOf(date));
  return changes === 'week' ? startOfWeek(date, weekday) : date;
}

const numberings = new WeakMap();

// What has been counted is kept until the schedule or a closed day changes.
function numberingOf(rule, data) {
  const { schedule, rota } = rule;
  const sources = [
    rota.pausesAtYearEnd && data.settings.yearEndBreak,
    ...HOLIDAY_TABLES.map((name) => data[name]),
  ];
  const kept = numberings.get(schedule);
  if (!kept || sources.some((each, index) => each !== kept.sources[index])) {
    const numbersIn = dayNumbering(schedule, closuresFor(data, 'duty', rule));
    numberings.set(schedule, { sources, numbersIn });
  }
  return numberings.get(schedule).numbersIn;
}

const monthIndex = (date) => 12 * yearOf(date) + monthNumberOf(date);

export function turnNumber(rule, lineup, day, data) {
  const { changes, from } = lineup;
  const origin = originOf(day);
  if (changes === 'occurrence') return numberingOf(rule, data)(from, monthOf(origin)).get(day.date);
  if (changes === 'month') return monthIndex(origin) - monthIndex(from);
  return Math.floor(daysApart(startOfTurn(lineup, from), origin) / 7);
}

export const dueNameOf = ({ names, startsAt }, number) => names[(startsAt + number) % names.length];
