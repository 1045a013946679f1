// Numbers the days of a rota that changes each time. Only days that take place count, so a day off
// costs no one a turn. A year has one of a few shapes, and each shape is counted once, so the work
// does not grow with the distance. Holidays follow no formula: a rota that heeds them is counted
// year by year.

import { range, sortedBy } from '../../utils/collections.js';
import {
  addDays,
  dayOf,
  daysApart,
  firstOfMonth,
  lastOfMonth,
  monthOf,
  notBefore,
  toDate,
  toMonth,
  twoDigits,
  weekdayOf,
  yearOf,
} from '../../utils/dates.js';
import { remembering } from '../../utils/remembering.js';
import { stepAt } from '../../utils/steps.js';
import { datesNamedIn } from '../schedule/dateLists.js';
import { dayTestFor } from '../schedule/patterns.js';
import { firstOpenDay, occurrences } from '../schedule/recurrence.js';
import { timelineOf } from '../schedule/timeline.js';
import { isInBreak } from '../schedule/yearEnd.js';

const MOST_REMEMBERED = 3000;

// A day that was moved takes its turn along.
export const originOf = ({ date, movedFrom }) => movedFrom ?? date;

// The days whose origin is in the range, wherever they end up.
function daysFrom(schedule, from, to, closures) {
  const isPushed = schedule.periods.some(({ onHolidays }) => onHolidays === 'move');
  const until = isPushed ? firstOpenDay(to, closures.isHoliday) : to;
  const isInside = (date) => date >= from && date <= to;
  const movedOut = schedule.exceptions
    .filter((move) => isInside(move.from) && (move.to < from || move.to > until))
    .map((move) => move.to);
  return [
    ...occurrences(schedule, from, until, closures),
    ...[...new Set(movedOut)].flatMap((date) => occurrences(schedule, date, date, closures)),
  ].filter((day) => isInside(originOf(day)));
}

// A stretch is plain where only the patterns and the break have a say. This counts within one month.
function plainCount({ patterns }, from, to, { yearEndBreak }) {
  const month = monthOf(from);
  const fallsOn = dayTestFor(patterns, month);
  let count = 0;
  for (let day = dayOf(from), last = dayOf(to); day <= last; day += 1) {
    if (fallsOn(day) && !isInBreak(yearEndBreak, `${month}-${twoDigits(day)}`)) count += 1;
  }
  return count;
}

// Two plain years have as many days if they are as long, and begin on the same weekday and at the
// same point of each cycle.
function shapeOfYear(step, from, to) {
  const phases = step.patterns.map(
    ({ start, weeks, length = 7 * weeks }) => start <= from && daysApart(start, from) % length,
  );
  return [step.from, weekdayOf(from), daysApart(from, to), phases].join();
}

// Gives `(start, month)` a map from each date that has its origin in the month to how many days
// come before it since `start`.
export function dayNumbering(schedule, closures) {
  const steps = timelineOf(schedule);
  const starts = steps.flatMap(({ from, patterns }) => [
    from,
    ...patterns.map(({ start }) => start),
  ]);
  const uneven = [...datesNamedIn(schedule), ...starts.filter(Boolean)];
  const unevenParts = new Set([...uneven.map(monthOf), ...uneven.map(yearOf)]);
  const isPlain = (partOf, date) =>
    !unevenParts.has(partOf(date)) && stepAt(steps, date).onHolidays === 'keep';

  const countIn = remembering(
    (from, to) =>
      isPlain(monthOf, from)
        ? plainCount(stepAt(steps, from), from, to, closures)
        : daysFrom(schedule, from, to, closures).length,
    MOST_REMEMBERED,
    (from) => from,
  );
  const countInYear = remembering(
    (from) =>
      range(1, 12)
        .map((number) => toMonth(yearOf(from), number))
        .reduce((count, month) => count + countIn(firstOfMonth(month), lastOfMonth(month)), 0),
    MOST_REMEMBERED,
    (from, to) => (isPlain(yearOf, from) ? shapeOfYear(stepAt(steps, from), from, to) : from),
  );

  function countBefore(start, month) {
    let count = 0;
    for (let from = start; monthOf(from) < month;) {
      const isYear = from.endsWith('-01-01') && yearOf(from) < yearOf(month);
      const to = isYear ? toDate(yearOf(from), 12, 31) : lastOfMonth(monthOf(from));
      count += (isYear ? countInYear : countIn)(from, to);
      from = addDays(to, 1);
    }
    return count;
  }

  function numbersIn(start, month) {
    const before = countBefore(start, month);
    const from = notBefore(firstOfMonth(month), start);
    const days = daysFrom(schedule, from, lastOfMonth(month), closures);
    const inOrder = sortedBy(days, originOf, ({ date }) => date);
    return new Map(inOrder.map(({ date }, index) => [date, before + index]));
  }
  return remembering(numbersIn, MOST_REMEMBERED, (start, month) => start + month);
}
