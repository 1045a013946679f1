import { datesOf, scheduleOf } from '../../calendar/schedule/recurrence.js';
import { isRunning } from '../../calendar/schedule/timeline.js';
import { range } from '../../utils/collections.js';
import {
  addDays,
  daysApart,
  earliest,
  FIRST_DATE,
  isDate,
  LAST_DATE,
  latest,
  notAfter,
} from '../../utils/dates.js';
import { LISTED_DAYS } from '../importLimits.js';
import { shiftedPattern } from './patternForms.js';
import { joined, partsOf } from './scheduleParts.js';

const SHORT_STEP_DAYS = 62;
const LONGEST_SHIFTED = 7;

// A repeat's dates for two years either side of today, or of its nearest end.
export function datesNear(schedule, today) {
  const [, centre] = [schedule.first ?? FIRST_DATE, today, schedule.last ?? LAST_DATE].sort();
  const dates = datesOf(schedule, addDays(centre, -LISTED_DAYS), addDays(centre, LISTED_DAYS));
  return dates.filter(isDate);
}

export function daysCoveredBy({ dates, schedule, days }, today) {
  const starts = dates ?? datesNear(schedule, today);
  if (days === 1) return starts;
  const covered = new Set();
  for (const start of starts) {
    // From the last day back, as far as the occurrence before it has not reached.
    for (
      let day = addDays(start, days - 1);
      day >= start && !covered.has(day);
      day = addDays(day, -1)
    )
      covered.add(day);
  }
  return [...covered].filter(isDate).sort();
}

export async function extentOf({ entries }, today, progress) {
  const days = new Set();
  await progress.each(entries, (entry) =>
    daysCoveredBy(entry, today).forEach((day) => days.add(day)),
  );
  const all = [...days];
  return { first: earliest(all) ?? today, last: latest(all) ?? today, count: days.size };
}

function shifted({ periods: [period], first, last, exceptions }, offset) {
  const later = (date) => date && notAfter(addDays(date, offset), LAST_DATE);
  const patterns = period.patterns.map((pattern) => shiftedPattern(pattern, offset));
  const moved = exceptions.map(({ from, to }) => ({ from: later(from), to: later(to) }));
  return (
    patterns.every(Boolean) &&
    scheduleOf(patterns, { first: later(first), last: later(last), exceptions: moved })
  );
}

// A rule has single days, so each day of a longer occurrence is a schedule of its own.
function schedulesOf(entry, today) {
  const days = entry.shiftDays ?? entry.days;
  if (entry.schedule && days <= LONGEST_SHIFTED) {
    const schedules = range(0, days - 1).map((offset) => shifted(entry.schedule, offset));
    if (schedules.every(Boolean)) return { schedules };
  }
  return { dates: daysCoveredBy({ ...entry, days }, today) };
}

// Series that begin a few days apart would leave a short period, for which a neighbour will do.
function withoutSeams(steps) {
  const mended = [...steps];
  function mend(index, neighbour) {
    const [{ from, patterns }, next] = [mended[index], mended[index + 1]];
    if (!from || !next || !isRunning(neighbour) || daysApart(from, next.from) > SHORT_STEP_DAYS)
      return;
    const daysOf = (each) => datesOf(scheduleOf(each), from, addDays(next.from, -1)).join();
    const isFuller = JSON.stringify(neighbour.patterns).length > JSON.stringify(patterns).length;
    if (isFuller && daysOf(neighbour.patterns) === daysOf(patterns))
      mended[index] = { ...neighbour, from };
  }
  const inner = range(1, steps.length - 2);
  for (const index of inner) mend(index, mended[index - 1]);
  for (const index of inner.reverse()) mend(index, mended[index + 1]);
  return mended;
}

// The days of all of a group's entries, as parts.
export function partsOfGroup({ entries, calledOff }, today) {
  const { named = [], general = [] } = calledOff || {};
  const read = entries.map((entry) => schedulesOf(entry, today));
  const schedules = read.flatMap((each) => each.schedules ?? []);
  const dates = read.flatMap((each) => each.dates ?? []).filter((date) => !named.includes(date));
  const repeatsOn = (date) => schedules.some((each) => datesOf(each, date, date).length > 0);

  const all = joined([{ ...partsOf(null), dates }, ...schedules.map(partsOf)]);
  // What one series skips, another may still have.
  const stands = ({ from }) => !dates.includes(from) && !repeatsOn(from);
  const skips = [...new Set([...named, ...general])]
    .filter((date) => !dates.includes(date) && repeatsOn(date))
    .map((from) => ({ from, to: null }));
  const changes = new Map(
    [...skips, ...all.changes.filter(stands)].map((each) => [each.from, each]),
  );
  const arrivals = all.changes.filter((each) => each.to && changes.get(each.from) !== each);
  return {
    steps: withoutSeams(all.steps),
    dates: [...all.dates, ...arrivals.map(({ to }) => to)],
    changes: [...changes.values()],
  };
}
