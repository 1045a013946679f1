import { groupInto } from '../../utils/collections.js';
import { isDateList } from './patterns.js';
import { patternDays, periodOn } from './recurrence.js';

export const hasDateList = (period) => period.patterns.some(isDateList);

export const datesListedIn = (period) =>
  period.patterns.filter(isDateList).flatMap(({ dates }) => dates);

export const isWithinLimits = ({ first, last }, date) =>
  date >= (first ?? date) && date <= (last ?? date);

// A listed date only counts while its own period is in force.
export const listedDates = (schedule) =>
  schedule.periods.flatMap((period) =>
    datesListedIn(period).filter(
      (date) => periodOn(schedule, date) === period && isWithinLimits(schedule, date),
    ),
  );

// Every date that a schedule speaks of one by one.
export const datesNamedIn = (schedule) =>
  [...listedDates(schedule), ...schedule.exceptions.flatMap(({ from, to }) => [from, to])].filter(
    Boolean,
  );

// Leaves the period with one sorted list, in the place of its first.
export function withDateList(period, dates) {
  const place = period.patterns.findIndex(isDateList);
  if (place < 0 && dates.length === 0) return period;
  const patterns = period.patterns.filter((pattern) => !isDateList(pattern));
  const list = { type: 'dates', dates: [...new Set(dates)].sort() };
  patterns.splice(place < 0 ? patterns.length : place, 0, list);
  return { ...period, patterns };
}

function withLists(schedule, dates, listOf) {
  const byPeriod = groupInto(dates, (date) => periodOn(schedule, date));
  const periods = schedule.periods.map((period) =>
    byPeriod.has(period) && hasDateList(period)
      ? withDateList(period, listOf(datesListedIn(period), byPeriod.get(period)))
      : period,
  );
  return { ...schedule, periods };
}

// A date whose period has no list is left out.
export const withListed = (schedule, dates) =>
  withLists(schedule, dates, (listed, added) => [...listed, ...added]);

export const withUnlisted = (schedule, dates) =>
  withLists(schedule, dates, (listed, gone) => listed.filter((date) => !gone.includes(date)));

// What the lists alone give, as `patternDays` has it, less what was skipped or moved away.
export function listedDays(schedule, closures) {
  const dates = listedDates(schedule).sort();
  if (dates.length === 0) return [];
  const periods = schedule.periods.map((period) => ({
    ...period,
    patterns: period.patterns.filter(isDateList),
  }));
  const takenOff = new Set(schedule.exceptions.flatMap(({ from }) => from ?? []));
  return patternDays({ ...schedule, periods }, dates[0], dates.at(-1), closures).filter(
    ({ origin, date }) => !takenOff.has(origin) && !takenOff.has(date),
  );
}

// The days on the grid that were picked, stamped or moved there one by one.
export function datesSetByHand(schedule, closures) {
  const dates = [
    ...listedDays(schedule, closures).map(({ date }) => date),
    ...schedule.exceptions.map(({ to }) => to),
  ];
  return [...new Set(dates.filter(Boolean))];
}
