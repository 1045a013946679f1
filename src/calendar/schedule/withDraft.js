import { stepAt } from '../../utils/steps.js';
import { listedDates, listedDays, withListed } from './dateLists.js';
import { changesIn, scopeOf } from './draftScope.js';
import { editedTimeline, stepOf } from './editedTimeline.js';
import { isDateList } from './patterns.js';
import { occursOn } from './recurrence.js';
import { UNTOUCHED } from './scheduleDraft.js';
import {
  dayPushedPast,
  landingFrom,
  withDay,
  withExtrasListed,
  withTicked,
  withUnticked,
} from './scheduleExceptions.js';
import { isRunning, scheduleFrom, timelineOf } from './timeline.js';

function withNewPeriods(stored, edit, closures) {
  const steps = editedTimeline(timelineOf(stored), edit);
  const stillRunning = listedDates(stored).filter((date) => isRunning(stepAt(steps, date)));
  const changed = withListed(scheduleFrom(steps, stored.exceptions), stillRunning);
  return [stored.last, changed.last]
    .map((last) => dayPushedPast(last, closures))
    .filter((date) => date && edit.since && date < edit.since)
    .reduce(
      (each, date) => withDay(each, date, occursOn(stored, date, closures), closures),
      changed,
    );
}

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

// Days set by hand outlast any change of periods. `strays` are those that now stand alone, and
// they go only once the user has agreed to lose each one.
function keepingDaysSetByHand(stored, changed, { draft, since }, closures) {
  const pins = pinsFor(stored, changed, closures);
  const loose = new Set(leftBehind(stored, changed, since, closures));
  const without = {
    ...changed,
    exceptions: changed.exceptions.flatMap((exception) => {
      if (!loose.has(exception)) return exception;
      const { from } = exception;
      return from && landingFrom(changed, from, closures) ? { from, to: null } : [];
    }),
  };
  const strays = [...new Set([...pins, ...loose].map(({ to }) => to))]
    .filter((date) => !occursOn(without, date, closures))
    .sort();
  const agreed = new Set(draft.dropped);
  const dropsStrays = strays.length > 0 && strays.every((date) => agreed.has(date));
  const kept = dropsStrays ? without : { ...changed, exceptions: [...changed.exceptions, ...pins] };
  return { schedule: withExtrasListed(kept, closures), strays, dropsStrays };
}

function withPeriodsOf(draft, stored, { since, today, closures }) {
  if (!stored) {
    const { periods, first, last, exceptions = [] } = draft;
    return { schedule: { periods: [stepOf(periods[0])], first, last, exceptions } };
  }
  const changes = changesIn(draft, stored, today);
  const changesComing = draft.withdrawn.length + draft.added.length > 0;
  if (!(changes.days || changes.addsList || changes.first || changes.last || changesComing)) {
    return { schedule: stored };
  }
  const edit = { draft, changes, since, today };
  return keepingDaysSetByHand(stored, withNewPeriods(stored, edit, closures), edit, closures);
}

// Lays a form's draft over the stored schedule, which is null for a new record. The preview and
// Save both use this. Gives the `schedule`, its `strays`, whether it `dropsStrays`, and `scopeOf`.
export function withDraft(stored, edited, { today, closures, renames }) {
  const draft = { ...UNTOUCHED, ...edited };
  const scope = scopeOf(draft, stored, { today, renames });
  const lists = [...draft.periods, ...draft.added].flatMap(({ patterns }) =>
    patterns.filter(isDateList),
  );
  const unticked = lists.flatMap((list) => list.unticked ?? []);
  const ticked = [
    ...lists.flatMap(({ dates }) => dates),
    ...draft.keeps.filter((date) => !unticked.includes(date)),
  ];

  const rest =
    stored && unticked.reduce((each, date) => withUnticked(each, date, closures), stored);
  const outcome = withPeriodsOf(draft, rest, { since: scope.since, today, closures });
  const schedule = withTicked(outcome.schedule, ticked, closures);
  return { strays: [], dropsStrays: false, ...scope, ...outcome, schedule };
}
