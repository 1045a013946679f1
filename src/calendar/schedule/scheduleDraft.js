// A draft is what a form holds of a schedule. It says what the user changed rather than what the
// schedule is, so it can be laid over the stored one even after another tab has changed that.
//
//   periods      The one period that the form shows. Its `was` is how it opened, limits included.
//                A list holds only the `dates` ticked since, and those `unticked`
//   first, last  The ends of the unbroken run of periods that it belongs to
//   scope        One of SCOPES, with the date `since` for 'fromDate'. Null leaves it to `scopeOf`
//   withdrawn    The starts of coming periods that are to go
//   added        Coming periods to put in. A changed one is withdrawn and added
//   dropped      Days set by hand that the user has seen and agreed to lose
//   keeps        Dates that are to be on, whatever the patterns give
//
// A plain schedule of one period is a draft too.

import { toggled } from '../../utils/collections.js';
import { addDays } from '../../utils/dates.js';
import { withDateList } from './dateLists.js';
import { joinedByWeek, startingOn } from './everyWeeks.js';
import { patternOfType } from './patterns.js';
import { isRunning, runningSteps, timelineOf } from './timeline.js';

export const UNTOUCHED = {
  scope: null,
  since: null,
  withdrawn: [],
  added: [],
  dropped: [],
  keeps: [],
};

const NO_DAYS = { from: null, patterns: [patternOfType('dates')], onHolidays: 'keep' };

export const draftOfPeriod = ({ from, patterns, onHolidays }) =>
  withDateList({ from, patterns: joinedByWeek(patterns), onHolidays }, []);

// It shows the period in force. Failing that, it is the next to come, or else the last that was.
export function draftOfSchedule(schedule, today) {
  const steps = timelineOf(schedule);
  const running = runningSteps(steps);
  const shown = running.find(({ last }) => last === null || last >= today) ?? running.at(-1);
  const place = steps.findIndex(({ from }) => from === shown?.from);
  const stopBefore = steps.findLastIndex((step, index) => index < place && !isRunning(step));
  const stopAfter = shown && steps.find((step, index) => index > place && !isRunning(step));
  const limits = {
    first: steps[stopBefore + 1].from,
    last: stopAfter ? addDays(stopAfter.from, -1) : null,
  };
  const period = draftOfPeriod(shown ?? NO_DAYS);
  return {
    periods: [{ ...period, from: null, was: { ...period, ...limits } }],
    ...limits,
    ...UNTOUCHED,
  };
}

export const withPeriod = (draft, fields) => ({
  ...draft,
  periods: [{ ...draft.periods[0], ...fields }],
});

// For a repeat with one start date: its patterns count from there, and what is past stays.
export function withStart(draft, first, today) {
  const patterns = joinedByWeek(draft.periods[0].patterns).map((pattern) =>
    pattern.start ? startingOn(pattern, first) : pattern,
  );
  const keepsPast = first < today ? 'fromDate' : 'fromToday';
  const scope = draft.scope === 'allDates' ? draft.scope : keepsPast;
  return { ...withPeriod(draft, { patterns }), first, scope, since: first };
}

// Replaces the coming period that begins on `from`. Either may be null: to add, or to withdraw.
export function withComing(draft, from, period) {
  const { withdrawn, added } = { ...UNTOUCHED, ...draft };
  const others = added.filter((each) => each.from !== from);
  return {
    ...draft,
    withdrawn: from && others.length === added.length ? [...withdrawn, from] : withdrawn,
    added: period ? [...others, period] : others,
  };
}

// What a draft's list shows, given the dates that it `opened` with.
export const tickedIn = ({ dates, unticked = [] }, opened) => [
  ...new Set([...opened.filter((date) => !unticked.includes(date)), ...dates]),
];

export function withTickToggled({ unticked = [], ...list }, opened, date) {
  const isOwn = list.dates.includes(date) || !opened.includes(date);
  const off = isOwn ? unticked : toggled(unticked, date);
  return {
    ...list,
    dates: isOwn ? toggled(list.dates, date) : list.dates,
    ...(off.length > 0 && { unticked: off }),
  };
}
