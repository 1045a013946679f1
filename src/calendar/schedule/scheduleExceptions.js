// Changes to single days. An exception is `{ from, to }`: a move, a skip (null `to`), an extra day
// (null `from`), or a day that is kept in spite of a holiday or the break (both the same).

import { addDays, isDate } from '../../utils/dates.js';
import { hasDateList, isWithinLimits, withListed, withUnlisted } from './dateLists.js';
import { firstOpenDay, occurrences, occursOn, patternDays, periodOn } from './recurrence.js';

const adding = (schedule, from, to) => ({
  ...schedule,
  exceptions: [...schedule.exceptions, { from, to }],
});

const dropping = (schedule, matches) => ({
  ...schedule,
  exceptions: schedule.exceptions.filter((exception) => !matches(exception)),
});

export const exceptionFrom = (schedule, date) =>
  schedule.exceptions.find(({ from }) => from === date);

// The user's own move or extra day that put an occurrence on this date.
export const arrivalOn = (schedule, date) => schedule.exceptions.findLast(({ to }) => to === date);

// Where the patterns' own occurrence of that day ends up: null when it is called off, and
// undefined when they have none.
export const landingFrom = (schedule, origin, closures) =>
  patternDays(schedule, origin, origin, closures).find((day) => day.origin === origin)?.date;

const originsOf = (schedule, date, closures) =>
  patternDays(schedule, date, date, closures)
    .filter((day) => day.date === date)
    .map(({ origin }) => origin);

// The user's own skip or move that took an occurrence off this date.
export const departureFrom = (schedule, date, closures) =>
  [...originsOf(schedule, date, closures), date]
    .map((origin) => exceptionFrom(schedule, origin))
    .findLast(Boolean);

function withoutSkips(schedule, date, closures) {
  const origins = [...originsOf(schedule, date, closures), date];
  return dropping(schedule, ({ from, to }) => to === null && origins.includes(from));
}

// What was moved here becomes a skip of the day that it came from.
const withoutArrivals = (schedule, date) => ({
  ...schedule,
  exceptions: schedule.exceptions.flatMap((exception) => {
    if (exception.to !== date) return exception;
    return exception.from === null ? [] : { ...exception, to: null };
  }),
});

function emptied(schedule, date, closures) {
  const rest = withoutArrivals(schedule, date);
  if (!occursOn(rest, date, closures)) return rest;
  return originsOf(rest, date, closures)
    .filter((origin) => !exceptionFrom(rest, origin))
    .reduce((skipped, origin) => adding(skipped, origin, null), rest);
}

// An extra day becomes its own origin, so that it can be put back once it has left. That cannot be
// where the date is already the origin of another day.
function withOrigin(schedule, date, closures) {
  const isOthers = exceptionFrom(schedule, date) || landingFrom(schedule, date, closures) > date;
  const extra = arrivalOn(schedule, date);
  if (isOthers || extra?.from !== null) return schedule;
  const rest = dropping(schedule, (exception) => exception === extra);
  return adding(rest, date, date);
}

export const withSkipped = (schedule, date, closures) =>
  emptied(withOrigin(schedule, date, closures), date, closures);

// Moving again rewrites the first move, and moving back removes it.
export function withMoved(schedule, date, to, closures) {
  const traced = withOrigin(schedule, date, closures);
  const { from } = arrivalOn(traced, date) ?? {
    from: occurrences(schedule, date, date, closures)[0]?.movedFrom ?? date,
  };
  const isItsSkip = (exception) => exception.from === from && exception.to === null;
  const unmoved = dropping(emptied(traced, date, closures), isItsSkip);
  return occursOn(unmoved, to, closures) ? unmoved : adding(unmoved, from, to);
}

// Puts back what the user, a holiday or the break took off this date.
export function withRestored(schedule, date, closures) {
  const departure = departureFrom(schedule, date, closures);
  const restored = dropping(withoutSkips(schedule, date, closures), (each) => each === departure);
  return occursOn(restored, date, closures) ? restored : adding(restored, date, date);
}

// Puts a day on or takes it off. An exception is added only where nothing tidier does the job.
export function withDay(schedule, date, isOn, closures) {
  const shows = (candidate) => occursOn(candidate, date, closures);
  if (shows(schedule) === isOn) return schedule;
  if (isOn) {
    const unskipped = withoutSkips(schedule, date, closures);
    return [unskipped, withListed(unskipped, [date])].find(shows) ?? adding(schedule, null, date);
  }
  const unlisted = withUnlisted(schedule, [date]);
  return shows(unlisted) ? emptied(schedule, date, closures) : unlisted;
}

export const withToggled = (schedule, date, closures) =>
  withDay(schedule, date, !occursOn(schedule, date, closures), closures);

const canBeListed = (schedule, date, { isHoliday }) =>
  hasDateList(periodOn(schedule, date)) && isWithinLimits(schedule, date) && !isHoliday(date);

// Lists most of them in one go, since there may be thousands.
export function withTicked(schedule, dates, closures) {
  const plain = dates.filter((date) => canBeListed(schedule, date, closures));
  const listed = plain.length > 0 ? withListed(schedule, plain) : schedule;
  return dates.reduce((ticked, date) => withDay(ticked, date, true, closures), listed);
}

// Takes back what was set by hand on the date. A day that a repeat gives stays.
export const withUnticked = (schedule, date, closures) =>
  withUnlisted(withoutArrivals(schedule, date), originsOf(schedule, date, closures));

// Extra days go into the list of their period, where it has one.
export function withExtrasListed(schedule, closures) {
  const fits = ({ from, to }) => from === null && canBeListed(schedule, to, closures);
  const dates = schedule.exceptions.filter(fits).map(({ to }) => to);
  return withTicked(dropping(schedule, fits), dates, closures);
}

// A holiday can push a day past the end of a period, but not past a schedule's last date. Gives
// the day at stake when `end` turns from one into the other, or null.
export function dayPushedPast(end, { isHoliday }) {
  const date = end && isHoliday(end) && firstOpenDay(addDays(end, 1), isHoliday);
  return isDate(date) ? date : null;
}
