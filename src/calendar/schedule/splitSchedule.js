import { addDays, FIRST_DATE, notBefore } from '../../utils/dates.js';
import { occursOn } from './recurrence.js';
import { dayPushedPast, withDay } from './scheduleExceptions.js';
import { mapBetween, scheduleFrom, stopped, timelineOf } from './timeline.js';

// A move across the line is a skip on one side, and an extra day on the other.
export function exceptionsWhere(isInside, { exceptions }) {
  const own = (date) => (date !== null && isInside(date) ? date : null);
  return exceptions
    .map(({ from, to }) => ({ from: own(from), to: own(to) }))
    .filter(({ from, to }) => from !== null || to !== null);
}

// Two schedules with exactly the same days between them: those before `date`, and the rest.
export function splitSchedule(schedule, date, closures) {
  const steps = timelineOf(schedule);
  const isBefore = (day) => day < date;
  const earlier = scheduleFrom(
    mapBetween(steps, date, null, stopped),
    exceptionsWhere(isBefore, schedule),
  );
  const before = { ...earlier, last: earlier.last ?? notBefore(addDays(date, -1), FIRST_DATE) };
  const after = scheduleFrom(
    mapBetween(steps, null, date, stopped),
    exceptionsWhere((day) => !isBefore(day), schedule),
  );

  const pushed = dayPushedPast(before.last, closures);
  if (!pushed || !occursOn(schedule, pushed, closures)) return { before, after };
  return isBefore(pushed)
    ? { before: withDay(before, pushed, true, closures), after }
    : { before, after: withDay(after, pushed, true, closures) };
}
