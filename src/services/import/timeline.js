import { isDateList } from '../../calendar/schedule/patterns.js';
import { datesOf, periodOn, scheduleOf } from '../../calendar/schedule/recurrence.js';
import { datesListedIn, hasDateList, withDateList } from '../../calendar/schedule/scheduleEdits.js';
import { addDays, daysApart, isDate } from '../../utils/dates.js';

const BEFORE_ANY_DATE = '';
const SHORT_PERIOD_DAYS = 62;

// The dates on which what a schedule does may change.
export const turningPoints = ({ periods, first, last }) => [
  ...periods.map(({ from }) => from),
  first,
  last && addDays(last, 1),
];

// Outside its first and last dates, a schedule has no patterns.
export function inForce(schedule, date) {
  const isRunning = date >= (schedule.first ?? date) && date <= (schedule.last ?? date);
  const period = periodOn(schedule, date);
  return isRunning ? period : { ...period, patterns: [] };
}

function withOwnDates(period, end) {
  const dates = datesListedIn(period).filter(
    (date) => date >= (period.from ?? date) && (!end || date < end),
  );
  const patterns = period.patterns.filter((pattern) => !isDateList(pattern));
  return withDateList({ ...period, patterns }, dates);
}

// Whether `other` gives the same days as a short period that lasts until `end`.
function canStandIn(other, { from, patterns }, end) {
  if (!from || !end || daysApart(from, end) > SHORT_PERIOD_DAYS) return false;
  const daysOf = (each) => datesOf(scheduleOf(each), from, addDays(end, -1)).join();
  return daysOf(other.patterns) === daysOf(patterns);
}

// One period that does the work of two neighbours, or null.
function joined(earlier, later, end) {
  const both = [earlier, later];
  if (earlier.onHolidays !== later.onHolidays) return null;
  if (both.every(({ patterns }) => patterns.every(isDateList))) {
    return withDateList(earlier, both.flatMap(datesListedIn));
  }
  if (both.some(hasDateList)) return null;
  const isSame = JSON.stringify(earlier.patterns) === JSON.stringify(later.patterns);
  if (isSame || canStandIn(earlier, later, end)) return earlier;
  return canStandIn(later, earlier, later.from) ? { ...later, from: earlier.from } : null;
}

// The simplest schedule that follows `periodAt(date)` from each of the dates to the next.
export function scheduleAlong(dates, periodAt, exceptions) {
  const starts = [null, ...[...new Set(dates.filter(isDate))].sort()];
  const periods = [];
  starts.forEach((from, index) => {
    const end = starts[index + 1];
    const period = withOwnDates({ ...periodAt(from ?? BEFORE_ANY_DATE), from }, end);
    const merged = periods.length > 0 && joined(periods.at(-1), period, end);
    if (merged) periods.pop();
    periods.push(merged || period);
  });

  const isIdle = (period) => periods.length > 1 && period.patterns.length === 0;
  const last = isIdle(periods.at(-1)) ? addDays(periods.pop().from, -1) : null;
  if (isIdle(periods[0])) periods.shift();
  const [opening, ...later] = periods;
  return { periods: [{ ...opening, from: null }, ...later], first: opening.from, last, exceptions };
}
