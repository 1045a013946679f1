// A timeline is a schedule's periods with its first and last dates worked in: steps of
// `{ from, patterns, onHolidays }`, with no patterns wherever the schedule is not running.
// Edits are made on it, so that a limit is one more step and cuts through no other.

import { addDays, FIRST_DATE, isDate } from '../../utils/dates.js';
import { stepAt, withStep } from '../../utils/steps.js';
import { datesListedIn, hasDateList, withDateList } from './dateLists.js';
import { repeatAlike } from './patterns.js';

export const isRunning = (step) => step.patterns.length > 0;

export const stopped = (step) => ({ ...step, patterns: [] });

const cutAt = (steps, date) =>
  isDate(date) ? withStep(steps, { ...stepAt(steps, date), from: date }) : steps;

// Changes the steps from `from` up to, but not including, `until`. Null is no limit.
export function mapBetween(steps, from, until, change) {
  if (from !== null && until !== null && from >= until) return steps;
  const isInside = (start) => start >= (from ?? '') && (until === null || start < until);
  return cutAt(cutAt(steps, from), until).map((step) =>
    isInside(step.from ?? '') ? { ...change(step), from: step.from } : step,
  );
}

export function timelineOf({ periods, first, last }) {
  const begun = first ? mapBetween(periods, null, first, stopped) : periods;
  return last ? mapBetween(begun, addDays(last, 1), null, stopped) : begun;
}

// The running steps, each with its `last` date, or null when it has no end.
export const runningSteps = (steps) =>
  steps
    .map((step, index) => {
      const next = steps[index + 1];
      return { ...step, last: next ? addDays(next.from, -1) : null };
    })
    .filter(isRunning);

// The first of them that begins after `date`, other than the one to describe on that date.
export const comingStep = (schedule, date) =>
  runningSteps(timelineOf(schedule)).filter(({ last }) => last === null || last >= date)[1];

const areAlike = (step, other) =>
  repeatAlike(step.patterns, other.patterns) &&
  hasDateList(step) === hasDateList(other) &&
  (step.onHolidays === other.onHolidays || !isRunning(step));

// Each list keeps the dates of its own step, and neighbours that do the same become one.
function fewestSteps(steps) {
  const kept = [];
  for (const step of steps) {
    const dates = datesListedIn(step).filter((date) => stepAt(steps, date) === step);
    const before = kept.length > 0 && areAlike(kept.at(-1), step) && kept.pop();
    kept.push(
      before
        ? withDateList(before, [...datesListedIn(before), ...dates])
        : withDateList(step, dates),
    );
  }
  return kept;
}

export function scheduleFrom(steps, exceptions) {
  const periods = fewestSteps(steps);
  // No last day can come before the calendar's first.
  const isLimit = (step) => periods.length > 1 && !isRunning(step) && step.from !== FIRST_DATE;
  const last = isLimit(periods.at(-1)) ? addDays(periods.pop().from, -1) : null;
  if (isLimit(periods[0])) periods.shift();
  const [opening, ...later] = periods;
  return { periods: [{ ...opening, from: null }, ...later], first: opening.from, last, exceptions };
}
