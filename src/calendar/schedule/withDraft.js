import { stepAt } from '../../utils/steps.js';
import { listedDates, withListed } from './dateLists.js';
import { keepingDaysSetByHand } from './daysSetByHand.js';
import { changesIn, scopeOf } from './draftScope.js';
import { editedTimeline, stepOf } from './editedTimeline.js';
import { isDateList } from './patterns.js';
import { occursOn } from './recurrence.js';
import { UNTOUCHED } from './scheduleDraft.js';
import { dayPushedPast, withDay, withTicked, withUnticked } from './scheduleExceptions.js';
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
