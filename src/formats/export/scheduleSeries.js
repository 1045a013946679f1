// Turns a schedule into series that iCalendar can say. Every date comes from `occurrences`,
// so a series differs from its plain RRULE exactly where the grid does.

import { isDateList } from '../../calendar/schedule/patterns.js';
import { datesOf, scheduleOf } from '../../calendar/schedule/recurrence.js';
import { groupInto, sortedBy } from '../../utils/collections.js';
import {
  addDays,
  earliest,
  FIRST_YEAR,
  LAST_YEAR,
  latest,
  toDate,
  yearOf,
} from '../../utils/dates.js';
import { repeatOf } from './repeatOf.js';

export const YEARS_AHEAD = 5;

// Whole years: last year to the horizon, widened to take in every date that the record names.
function spanOf({ schedule, createdAt }, today) {
  const { periods, first, last, exceptions } = schedule;
  const named = [
    [createdAt, first, last],
    periods.map(({ from }) => from),
    periods.flatMap(({ patterns }) => patterns).flatMap(({ dates, start }) => dates ?? start),
    exceptions.flatMap(({ from, to }) => [from, to]),
  ];
  const years = [...new Set(named.flat().filter(Boolean).map(yearOf))];
  const firstYear = Math.min(yearOf(today) - 1, ...years);
  // A holiday can move the last named date into the next year.
  const lastYear = Math.max(yearOf(today) + YEARS_AHEAD, Math.max(...years) + 1);
  return {
    from: toDate(Math.max(FIRST_YEAR, firstYear), 1, 1),
    to: toDate(Math.min(LAST_YEAR, lastYear), 12, 31),
  };
}

// Each RRULE with the dates that it would give by itself.
const plainSeriesOf = ({ periods, first, last }, span) =>
  periods.flatMap((period, periodIndex) => {
    const next = periods[periodIndex + 1];
    const from = latest([span.from, first, period.from]);
    const until = earliest([last, next && addDays(next.from, -1)]);
    return period.patterns
      .filter((pattern) => !isDateList(pattern))
      .flatMap((pattern, patternIndex) => {
        const { rule, runOf = () => 0 } = repeatOf(pattern);
        const plainDates = datesOf(scheduleOf([pattern]), from, until ?? span.to);
        return [...groupInto(plainDates, runOf)].map(([run, dates]) => ({
          part: `${periodIndex}-${patternIndex}-${run}`,
          rule: { ...rule, ...(until && { until }) },
          dates,
        }));
      });
  });

// Lists `{ part, start, rule, skipped, added }`, in which each date occurs once. A date that
// comes before every series is `{ part, start }` alone. `part` is the same in every export.
export function scheduleSeries(record, today, closures) {
  const span = spanOf(record, today);
  const unclaimed = new Set(datesOf(record.schedule, span.from, span.to, closures));

  const series = [];
  for (const { part, rule, dates } of plainSeriesOf(record.schedule, span)) {
    const start = dates.find((date) => unclaimed.has(date));
    if (!start) continue;
    const skipped = dates.filter((date) => date > start && !unclaimed.has(date));
    series.push({ part, start, rule, skipped, added: [] });
    for (const date of dates) unclaimed.delete(date);
  }

  const byStart = sortedBy(series, ({ start }) => start);
  const singles = [];
  for (const date of unclaimed) {
    const begun = byStart.findLast(({ start }) => start < date);
    if (begun) begun.added.push(date);
    else singles.push({ part: date, start: date });
  }
  return [...series, ...singles];
}
