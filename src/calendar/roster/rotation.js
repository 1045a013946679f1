// A rotation is `{ start, sequence }`: a shift's id for each day from `start`, or null for a blank
// day, over and over. It is stored as one cycle in the schedule of each shift that it uses.

import { range, sortedBy } from '../../utils/collections.js';
import { daysApart } from '../../utils/dates.js';
import { datesNamedIn } from '../schedule/dateLists.js';
import { patternOfType } from '../schedule/patterns.js';
import { exceptionsWhere } from '../schedule/splitSchedule.js';
import { mapBetween, scheduleFrom, timelineOf } from '../schedule/timeline.js';
import { everyShift, hasKey, shiftOn, shiftsOf, withEntries } from './shiftDays.js';

// The latest rotation, unless it has an end. Else null.
export function rotationOf(data) {
  const cycles = shiftsOf(data).flatMap(({ id, schedule }) =>
    timelineOf(schedule)
      .at(-1)
      .patterns.filter(({ type }) => type === 'cycle')
      .map((cycle) => ({ id, ...cycle })),
  );
  if (cycles.length === 0) return null;
  const { start, length } = sortedBy(cycles, (cycle) => cycle.start).at(-1);
  const inStep = cycles.filter((cycle) => cycle.length === length);
  const isOn = (cycle, days) =>
    cycle.on.includes(((daysApart(cycle.start, start) + days) % length) + 1);
  const idAfter = (days) => inStep.find((cycle) => isOn(cycle, days))?.id ?? null;
  return { start, sequence: range(0, length - 1).map(idAfter) };
}

// The days from its start that the user set one by one to something else, as `{ date, id }`.
export function entriesAgainst({ start, sequence }, data) {
  const named = new Set(everyShift(data).flatMap(({ schedule }) => datesNamedIn(schedule)));
  return [...named]
    .filter((date) => date >= start)
    .sort()
    .map((date) => ({ date, id: shiftOn(data, date)?.id ?? null }))
    .filter(({ date, id }) => id !== (sequence[daysApart(start, date) % sequence.length] ?? null));
}

function withItsCycle(shift, { start, sequence }) {
  const on = range(1, sequence.length).filter((day) => sequence[day - 1] === shift.id);
  const pattern =
    on.length > 0
      ? patternOfType('cycle', { start, length: sequence.length, on })
      : patternOfType('dates');
  const steps = mapBetween(timelineOf(shift.schedule), start, null, () => ({
    patterns: hasKey(shift) ? [pattern] : [],
    onHolidays: 'keep',
  }));
  const exceptions = exceptionsWhere((date) => date < start, shift.schedule);
  return { ...shift, schedule: scheduleFrom(steps, exceptions) };
}

// Every shift, following the rotation from its start except on the `kept` entries.
// An empty sequence ends a rotation.
export const shiftsWithRotation = (rotation, kept, data) =>
  withEntries(
    everyShift(data).map((shift) => withItsCycle(shift, rotation)),
    kept,
    data,
  );
