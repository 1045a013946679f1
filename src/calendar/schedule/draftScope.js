import {
  addDays,
  addMonths,
  firstOfMonth,
  LAST_DATE,
  monthOf,
  notAfter,
} from '../../utils/dates.js';
import { hasDateList } from './dateLists.js';
import { splitByWeekday } from './everyWeeks.js';
import { repeatAlike } from './patterns.js';
import { draftOfSchedule } from './scheduleDraft.js';

export const SCOPES = ['fromToday', 'fromDate', 'allDates'];

// Towns and rosters mostly change with the month.
export const likelyStartAfter = (date) =>
  notAfter(firstOfMonth(addMonths(monthOf(date), 1)), LAST_DATE);

// Ticking dates is no change of days, as each says itself when it applies. Dropping a list is.
export function changesIn(draft, stored, today) {
  const [period] = draft.periods;
  const { was } = period.was ? period : draftOfSchedule(stored, today).periods[0];
  const patterns =
    !repeatAlike(splitByWeekday(was.patterns), splitByWeekday(period.patterns)) ||
    (hasDateList(was) && !hasDateList(period));
  const onHolidays = period.onHolidays !== was.onHolidays;
  return {
    was,
    patterns,
    onHolidays,
    days: patterns || onHolidays,
    addsList: hasDateList(period) && !hasDateList(was),
    first: draft.first !== was.first,
    last: draft.last !== was.last,
  };
}

// The date that the user's own changes point to, or null when they only make sense for all dates.
function impliedStart({ periods: [period], first, last }, changes, { today, renames }) {
  const { was } = changes;
  if (changes.first) {
    const isRestart = first && was.last && first > was.last;
    if (changes.days || renames || isRestart) return first ?? today;
    if (!first || first <= today) return null;
  }
  const [{ type, start }, ...others] = period.patterns;
  if (changes.patterns && type === 'cycle' && others.length === 0 && start > today) return start;
  if (changes.days || !last || last >= today) return today;
  return changes.last && !renames ? addDays(notAfter(last, was.last), 1) : null;
}

// When a draft's changes apply, as `{ isAsked, scope, since }`. `since` is null for all dates.
// It `isGuess` when the user has named no date at all. `renames` tells that the type or the name
// changes too.
export function scopeOf(draft, stored, { today, renames }) {
  if (!stored) return { isAsked: false, scope: 'allDates', since: null };
  const changes = changesIn(draft, stored, today);
  const { was } = changes;
  const isAsked =
    Boolean(renames) ||
    changes.days ||
    (changes.first && [draft.first, was.first].some((first) => !first || first < today)) ||
    (changes.last && [draft.last, was.last].some((last) => last && last < today));
  if (!isAsked) return { isAsked, scope: 'fromToday', since: today };

  if (draft.scope) {
    const since = { fromToday: today, fromDate: draft.since, allDates: null }[draft.scope];
    return { isAsked, scope: draft.scope, since };
  }
  const since = impliedStart(draft, changes, { today, renames });
  const dated = since === today ? 'fromToday' : 'fromDate';
  return { isAsked, isGuess: since === today, scope: since ? dated : 'allDates', since };
}
