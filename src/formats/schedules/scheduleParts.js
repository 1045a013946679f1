// An import compares schedules part by part. Parts are `{ steps, dates, changes }`: a timeline of
// the repeats alone, the single dates, and the skips and moves.

import { listedDates, withDateList } from '../../calendar/schedule/dateLists.js';
import { isDateList } from '../../calendar/schedule/patterns.js';
import { scheduleOf } from '../../calendar/schedule/recurrence.js';
import {
  isRunning,
  mapBetween,
  runningSteps,
  scheduleFrom,
  stopped,
  timelineOf,
} from '../../calendar/schedule/timeline.js';
import { groupInto } from '../../utils/collections.js';
import { addDays, earliest, latest } from '../../utils/dates.js';
import { stepAt } from '../../utils/steps.js';
import { fewestPatterns, smallestPatterns } from './patternForms.js';
import { isWithin } from './spans.js';

const NO_DAYS = scheduleOf([]);

const extraDaysOf = ({ exceptions }) =>
  exceptions.flatMap(({ from, to }) => (from === null && to) || []);

// Null has no days.
export function partsOf(given) {
  const schedule = given ?? NO_DAYS;
  const repeatsOf = (step) => ({
    ...step,
    patterns: step.patterns.filter((each) => !isDateList(each)),
  });
  return {
    steps: timelineOf(schedule).map(repeatsOf),
    dates: [...listedDates(schedule), ...extraDaysOf(schedule)],
    changes: schedule.exceptions.filter(({ from }) => from !== null),
  };
}

// A date that was an extra day of the `stored` schedule stays one.
export function scheduleOfParts({ steps, dates, changes }, stored = NO_DAYS) {
  const wereExtra = new Set(extraDaysOf(stored));
  const distinct = [...new Set(dates)].sort();
  const listed = distinct.filter((date) => !wereExtra.has(date));
  const extras = distinct.filter((date) => wereExtra.has(date)).map((to) => ({ from: null, to }));
  const exceptions = [...changes, ...extras];
  if (!steps.some(isRunning)) return scheduleOf([{ type: 'dates', dates: listed }], { exceptions });

  const byStep = groupInto(listed, (date) => stepAt(steps, date));
  // A town's list of dates has already allowed for holidays, unlike the repeat that it replaces.
  const withList = (step) =>
    withDateList(isRunning(step) ? step : { ...step, onHolidays: 'keep' }, byStep.get(step));
  return scheduleFrom(
    steps.map((step) => (byStep.has(step) ? withList(step) : step)),
    exceptions,
  );
}

// One timeline from several. The first that is running has the say on holidays.
function along(all, patternsFrom) {
  const starts = new Set(all.flatMap(({ steps }) => steps.map(({ from }) => from ?? '')));
  return [...starts].sort().map((start) => {
    const steps = all.map((each) => stepAt(each.steps, start));
    const patterns = patternsFrom(
      steps.map((step) => smallestPatterns(step.patterns)),
      start,
    );
    return {
      ...(steps.find(isRunning) ?? steps[0]),
      from: start || null,
      patterns: fewestPatterns(patterns),
    };
  });
}

export const joined = (all) => ({
  steps: along(all, (lists) => lists.flat()),
  dates: all.flatMap(({ dates }) => dates),
  changes: all.flatMap(({ changes }) => changes),
});

const keyOf = (part) =>
  typeof part === 'string' ? part : JSON.stringify(part, Object.keys(part).sort());

function mergedList([mine, before, after]) {
  const [inMine, inBefore, inAfter] = [mine, before, after].map((list) => new Set(list.map(keyOf)));
  return [
    ...mine.filter((part) => inAfter.has(keyOf(part)) || !inBefore.has(keyOf(part))),
    ...after.filter((part) => !inBefore.has(keyOf(part)) && !inMine.has(keyOf(part))),
  ];
}

// `mine`, with the parts that came and went between `before` and `after`. Whatever else the user
// added or removed stays so, and their skip or move of a day wins over the file's.
export function merged(mine, before, after) {
  const all = [mine, before, after];
  const changes = groupInto(mergedList(all.map((each) => each.changes)), ({ from }) => from);
  // A pause of the user's, or the time that they split off, stays empty. What they ended begins
  // again in full when the file has new days for it.
  function mergedPatterns(lists, start) {
    const patterns = mergedList(lists);
    const isStopped = lists[0].length === 0 && lists[1].length > 0;
    if (!isStopped || patterns.length === 0) return patterns;
    return mine.steps.some((step) => isRunning(step) && step.from > start) ? [] : lists[2];
  }
  return {
    steps: along(all, mergedPatterns),
    dates: mergedList(all.map(({ dates }) => dates)),
    changes: [...changes.values()].map(([first]) => first),
  };
}

export const outside = (span, { steps, dates, changes }) => ({
  steps: mapBetween(steps, span.from, span.to && addDays(span.to, 1), stopped),
  dates: dates.filter((date) => !isWithin(span, date)),
  changes: changes.filter(({ from }) => !isWithin(span, from)),
});

// Null when there are no days.
export function spanOf({ steps, dates }) {
  const running = runningSteps(steps);
  const edges = [...dates, ...running.flatMap(({ from, last }) => [from, last])];
  if (edges.length === 0) return null;
  return {
    from: running[0]?.from === null ? null : earliest(edges),
    to: running.at(-1)?.last === null ? null : latest(edges),
  };
}
