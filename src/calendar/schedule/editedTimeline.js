// What a draft does to the periods of a schedule. Nothing before `since` changes, and each change
// stops where the next coming period begins.

import { addDays, earliest, latest } from '../../utils/dates.js';
import { stepAt, stepsAfter, withStep } from '../../utils/steps.js';
import { splitByWeekday } from './everyWeeks.js';
import { isDateList, patternOfType } from './patterns.js';
import { isRunning, mapBetween, stopped } from './timeline.js';

const nextStartAfter = (steps, date) => stepsAfter(steps, date).find(isRunning)?.from ?? null;

const filledWith = (filler) => (step) => (isRunning(step) ? step : filler);

// A draft's period as it is stored, with its list still empty.
export const stepOf = ({ from, patterns, onHolidays }) => ({
  from,
  patterns: splitByWeekday(patterns).map((each) =>
    isDateList(each) ? patternOfType('dates') : each,
  ),
  onHolidays,
});

function withComingPeriods(steps, { withdrawn, added }) {
  const kept = steps.filter(({ from }) => !withdrawn.includes(from));
  return added.map(stepOf).reduce(withStep, kept);
}

function lengthened(steps, { draft: { first, last }, changes: { was }, since }) {
  let result = steps;
  if (was.first && (!first || first < was.first)) {
    const opening = filledWith(stepAt(steps, was.first));
    result = mapBetween(result, latest([first, since]), was.first, opening);
  }
  if (was.last && (!last || last > was.last)) {
    const from = latest([addDays(was.last, 1), since]);
    const until = earliest([last && addDays(last, 1), nextStartAfter(steps, was.last)]);
    result = mapBetween(result, from, until, filledWith(stepAt(steps, was.last)));
  }
  return result;
}

function shortened(steps, { draft: { first, last }, changes, since, comingAfter }) {
  let result = steps;
  if (changes.first && first) {
    const from = latest([changes.was.first, since]);
    result = mapBetween(result, from, earliest([first, comingAfter(from)]), stopped);
  }
  if (changes.last && last) {
    const from = latest([addDays(last, 1), since]);
    result = mapBetween(result, from, comingAfter(last), stopped);
  }
  return result;
}

function withNewDays(steps, { draft, changes, since, comingAfter }) {
  const { patterns, onHolidays } = stepOf(draft.periods[0]);
  const changing = (fields) => (step) => (isRunning(step) ? { ...step, ...fields } : step);
  let result = steps;
  if (changes.addsList && !changes.patterns) {
    result = mapBetween(result, changes.was.from, comingAfter(null), changing({ patterns }));
  }
  const fields = {
    ...(changes.patterns && { patterns }),
    ...(changes.onHolidays && { onHolidays }),
  };
  const from = latest([since, changes.first && draft.first]);
  return mapBetween(result, from, comingAfter(from), changing(fields));
}

export function editedTimeline(stored, { draft, changes, since, today }) {
  const steps = withComingPeriods(stored, draft);
  const comingAfter = (date) => nextStartAfter(steps, latest([date, changes.was.from, today]));
  const edit = { draft, changes, since, comingAfter };
  return [lengthened, shortened, withNewDays].reduce((result, apply) => apply(result, edit), steps);
}
