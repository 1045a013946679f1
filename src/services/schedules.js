import { closuresFor } from '../calendar/holidays/holidays.js';
import {
  editableSchedule,
  withEdit,
  wouldRewritePast,
} from '../calendar/schedule/scheduleEdits.js';
import { problem } from './results.js';

const CHOICES = ['nth', 'weekdays', 'days', 'on', 'dates'];

// The first thing wrong with a form's schedule, or null. `at` is a pattern's index or 'last'.
export function scheduleProblem({ periods, first, last }, { allowsNoDates = false } = {}) {
  const required = CHOICES.filter((field) => field !== 'dates' || !allowsNoDates);
  for (const [at, pattern] of periods[0].patterns.entries()) {
    const missing = required.find((field) => pattern[field]?.length === 0);
    if (missing) return { ...problem(`schedule.errors.missing.${missing}`), at };
  }
  const endsEarly = first !== null && last !== null && last < first;
  return endsEarly ? { ...problem('schedule.errors.endsEarly'), at: 'last' } : null;
}

// Gives `{ schedule }` to store, or `{ needsScope: true }` when the user has to choose a `scope`
// first: 'fromToday' or 'allDates'. Either schedule is null for something that does not repeat.
export function settleSchedule(app, { kind, stored, edited, scope }) {
  if (!stored || !edited) return { schedule: edited && editableSchedule(edited) };
  const { data, today } = app.store.getState();
  if (!scope && wouldRewritePast(stored, edited, today)) return { needsScope: true };
  const closures = closuresFor(data, kind);
  return {
    schedule: withEdit(stored, edited, { keepsPast: scope === 'fromToday', today, closures }),
  };
}
