import { stepAt } from '../../utils/steps.js';
import { listedDays } from './dateLists.js';
import { occursOn } from './recurrence.js';
import { landingFrom, withExtrasListed } from './scheduleExceptions.js';
import { isRunning, timelineOf } from './timeline.js';

// Exceptions that hold each listed day where it was, for those that the new periods would not.
function pinsFor(stored, changed, closures) {
  const landings = new Map(listedDays(changed, closures).map((day) => [day.origin, day.date]));
  const held = new Set(changed.exceptions.map(({ to }) => to));
  return listedDays(stored, closures)
    .filter(({ origin, date }) => date && !held.has(date) && landings.get(origin) !== date)
    .map(({ origin, date }) => ({ from: landings.has(origin) ? origin : null, to: date }));
}

// Moves and extra days whose repeat has gone from under them.
function leftBehind(stored, changed, since, closures) {
  const [before, after] = [stored, changed].map((schedule) => {
    const steps = timelineOf(schedule);
    return {
      runsOn: (date) => isRunning(stepAt(steps, date)),
      fallsOn: (date) => date !== null && landingFrom(schedule, date, closures) !== undefined,
    };
  });
  return changed.exceptions.filter(({ from, to }) => {
    if (to === null || to < (since ?? to)) return false;
    return (
      (before.runsOn(to) && !after.runsOn(to)) || (before.fallsOn(from) && !after.fallsOn(from))
    );
  });
}

// A move whose own day is still due becomes a skip of it.
const without = (schedule, gone, closures) => ({
  ...schedule,
  exceptions: schedule.exceptions.flatMap((exception) => {
    if (!gone.has(exception)) return exception;
    const { from, to } = exception;
    return from && from !== to && landingFrom(schedule, from, closures) ? { from, to: null } : [];
  }),
});

// Days set by hand outlast any change of periods. `strays` are those that now stand alone, and
// they go only once the user has agreed to lose each one.
export function keepingDaysSetByHand(stored, changed, { draft, since }, closures) {
  const pins = pinsFor(stored, changed, closures);
  const kept = { ...changed, exceptions: [...changed.exceptions, ...pins] };
  const loose = [...pins, ...leftBehind(stored, changed, since, closures)];
  const bare = without(kept, new Set(loose), closures);
  const alone = loose.filter(({ to }) => !occursOn(bare, to, closures));

  const strays = [...new Set(alone.map(({ to }) => to))].sort();
  const agreed = new Set(draft.dropped);
  const dropsStrays = strays.length > 0 && strays.every((date) => agreed.has(date));
  const schedule = dropsStrays ? without(kept, new Set(alone), closures) : kept;
  return { schedule: withExtrasListed(schedule, closures), strays, dropsStrays };
}
