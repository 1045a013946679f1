import { closuresFor } from '../../calendar/holidays/holidays.js';
import { withOneShiftADay } from '../../calendar/roster/shiftDays.js';
import { withComingListsInStep } from '../../calendar/rota/keepingTurns.js';
import { datesSetByHand } from '../../calendar/schedule/dateLists.js';
import { changesIn } from '../../calendar/schedule/draftScope.js';
import { splitByWeekday } from '../../calendar/schedule/everyWeeks.js';
import { isDateList } from '../../calendar/schedule/patterns.js';
import { hasDates, scheduleOf } from '../../calendar/schedule/recurrence.js';
import { withDraft } from '../../calendar/schedule/withDraft.js';
import { notBefore } from '../../utils/dates.js';
import { problem } from '../results.js';

// Each problem here has `at`: a pattern's index, 'last' or 'from'.
const problemAt = (at, key) => ({ ...problem(key), at });

const CHOICES = ['nth', 'weekdays', 'days', 'on'];

const ALL_NEW = { days: true, addsList: true };

export function missingChoice({ patterns }) {
  for (const [at, pattern] of patterns.entries()) {
    const missing = CHOICES.find((field) => pattern[field]?.length === 0);
    if (missing) return problemAt(at, `schedule.errors.missing.${missing}`);
  }
  return null;
}

// `otherStarts` are the dates on which the schedule's other periods begin.
export function comingPeriodProblem(period, { today, otherStarts }) {
  if (period.from <= today) return problemAt('from', 'schedule.errors.notComing');
  if (otherStarts.includes(period.from)) return problemAt('from', 'schedule.errors.startTaken');
  return missingChoice(period);
}

function emptyRepeat({ periods: [{ patterns, onHolidays }], first, last }, since, closures) {
  const limits = { first: since ? notBefore(since, first) : first, last };
  const at = patterns.findIndex(
    (pattern) =>
      !isDateList(pattern) &&
      !hasDates(scheduleOf(splitByWeekday([pattern]), { onHolidays, ...limits }), closures),
  );
  return at < 0 ? null : problemAt(at, 'schedule.errors.noDates');
}

function outcomeProblem({ schedule, since }, { kind, stored, edited, renames, today, closures }) {
  const changes = stored ? changesIn(edited, stored, today) : ALL_NEW;
  const { first, last } = edited;
  if (first && last && last < first) return problemAt('last', 'schedule.errors.endsEarly');
  if ((changes.days || renames) && since && last && last < since) {
    return problemAt('last', 'schedule.errors.endsBeforeChange');
  }
  const empty = changes.days && emptyRepeat(edited, since, closures);
  if (empty || schedule === stored) return empty;

  const list = edited.periods[0].patterns.findIndex(isDateList);
  if (list < 0) return !hasDates(schedule, closures) && problemAt(0, 'schedule.errors.noDates');
  // A duty's days can be stamped on Month later.
  if (kind === 'duty') return null;
  const isEmpty = changes.addsList
    ? datesSetByHand(schedule, closures).length === 0
    : !hasDates(schedule, closures);
  return isEmpty && problemAt(list, 'schedule.errors.missing.dates');
}

// Checks the draft `edited`, and gives `{ error }` or the `schedule` to store, with the `since` and
// `isGuess` of `scopeOf`. `stored` is null for a new record, and `edited` for one that does not repeat.
export function settleSchedule(app, { kind, record, stored, edited, renames }) {
  if (!edited) return { schedule: null, since: null };
  const missing = missingChoice(edited.periods[0]);
  if (missing) return { error: missing };

  const { data, today } = app.store.getState();
  const context = { today, renames, closures: closuresFor(data, kind, record) };
  const { schedule, since, isGuess } = withDraft(stored, edited, context);
  const error = outcomeProblem({ schedule, since }, { kind, stored, edited, ...context });
  return error ? { error } : { schedule, since, isGuess };
}

// The records to store when single days of a rule or an event change, leaving it with `schedule`.
export function recordsWithDays({ data, today }, record, schedule) {
  const changed = { ...record, schedule };
  return record.rota
    ? [withComingListsInStep(changed, data, { earlier: { rule: record, data }, today })]
    : withOneShiftADay(data, [changed]);
}
