import { sortedBy } from '../../utils/collections.js';
import { REPEATING, withTypes } from '../events.js';
import { closuresFor } from '../holidays/holidays.js';
import { occursOn, periodOn } from './recurrence.js';
import { datesListedIn, hasDateList, withDateList } from './scheduleEdits.js';

const adding = (schedule, from, to) => ({
  ...schedule,
  exceptions: [...schedule.exceptions, { from, to }],
});

const dropping = (schedule, matches) => ({
  ...schedule,
  exceptions: schedule.exceptions.filter((exception) => !matches(exception)),
});

const withoutSkip = (schedule, date) =>
  dropping(schedule, ({ from, to }) => from === date && to === null);

// The user's own move or extra day that put an occurrence on this date.
export const arrivalOn = (schedule, date) => schedule.exceptions.findLast(({ to }) => to === date);

// Undoes the skip or the move that took the occurrence off this date.
export const withRestored = (schedule, date) => dropping(schedule, ({ from }) => from === date);

// What was moved here becomes a skip of the day that it came from.
export function withSkipped(schedule, date, closures) {
  const exceptions = schedule.exceptions
    .map(({ from, to }) => ({ from, to: to === date ? null : to }))
    .filter(({ from, to }) => from !== null || to !== null);
  const cleared = { ...schedule, exceptions };
  return occursOn(cleared, date, closures) ? adding(cleared, date, null) : cleared;
}

// Moving again rewrites the first move, and moving back removes it.
export function withMoved(schedule, date, to, closures) {
  const { from } = arrivalOn(schedule, date) ?? { from: date };
  const unmoved = withoutSkip(withSkipped(schedule, date, closures), from);
  if (from !== to) return adding(unmoved, from, to);
  return occursOn(unmoved, to, closures) ? unmoved : adding(unmoved, null, to);
}

function withListing(schedule, date, listed) {
  const period = periodOn(schedule, date);
  if (!hasDateList(period)) return schedule;
  const others = datesListedIn(period).filter((each) => each !== date);
  const changed = withDateList(period, listed ? [...others, date] : others);
  return {
    ...schedule,
    periods: schedule.periods.map((each) => (each === period ? changed : each)),
  };
}

// Puts a day on or takes it off. An exception is added only where nothing tidier does the job.
export function withToggled(schedule, date, closures) {
  const shows = (candidate) => occursOn(candidate, date, closures);
  if (!shows(schedule)) {
    const tidy = [withoutSkip(schedule, date), withListing(schedule, date, true)].find(shows);
    return tidy ?? adding(schedule, null, date);
  }
  const unlisted = withListing(schedule, date, false);
  return shows(unlisted) ? withSkipped(schedule, date, closures) : unlisted;
}

// What the user took off a date, as agenda items with `movedTo`, which is null for a skip.
export function itemsTakenOff(data, date) {
  const candidates = [
    ...data.rules.all().map((record) => ({ kind: record.kind, record })),
    ...withTypes(data, data.events.group(REPEATING)),
  ];
  const items = candidates.flatMap((item) => {
    const { schedule } = item.record;
    const exception = schedule.exceptions.find(({ from }) => from === date);
    if (!exception) return [];
    const shows = (candidate) => occursOn(candidate, date, closuresFor(data, item.kind));
    const hasEffect =
      exception.to !== null || shows(schedule) !== shows(withRestored(schedule, date));
    return hasEffect ? [{ ...item, date, movedTo: exception.to }] : [];
  });
  return sortedBy(
    items,
    ({ record }) => record.createdAt,
    ({ record }) => record.id,
  );
}
