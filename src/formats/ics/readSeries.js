import { scheduleOf } from '../../calendar/recurrence.js';
import { addDays, daysBetween, LAST_DATE } from '../../utils/dates.js';
import { LISTED_DAYS } from '../importLimits.js';
import { propertiesOf } from './components.js';
import { lastStartBy, momentOf, momentsOf, onClockOf, timesOf } from './eventTimes.js';
import { UnusableEvent } from './faults.js';
import { repeatPatterns } from './repeatPatterns.js';
import { datesOfRule, repeatRuleOf } from './repeatRule.js';

const SEASONS = [0, 91, 182, 273];

// The days that an occurrence covers, counted from its own date. Null when summer time
// on the device moves a UTC time across midnight for part of the year.
function steadyOffsets(daysFrom, first) {
  const [offsets, ...later] = SEASONS.map((days) => addDays(first, days)).map((date) =>
    daysFrom(date).map((day) => daysBetween(date, day)),
  );
  return offsets.length > 0 && later.every((each) => each.join() === offsets.join())
    ? offsets
    : null;
}

// Gives the first and last dates on which the rule begins an occurrence. An endless one has no last.
function boundsOf(recur, rule, start, budget) {
  const isEndless = !recur.until || recur.until > LAST_DATE;
  const until = isEndless ? null : lastStartBy(start, momentOf(recur.until));
  const count = recur.count > 0 ? recur.count : null;
  const dates = datesOfRule(rule, { last: until ?? LAST_DATE, count: count ?? 1 }, budget);
  if (dates.length === 0) throw new UnusableEvent('neverOccurs');
  return { first: dates[0], last: count ? dates.at(-1) : until };
}

// Where occurrences share days, skipping one of them would cut into its neighbours.
function overlapsItself(rule, length, budget) {
  const starts = length > 1 ? datesOfRule(rule, { last: LAST_DATE, count: 8 }, budget) : [];
  return starts.slice(1).some((date, index) => daysBetween(starts[index], date) < length);
}

function readRepeat(recur, { start, daysFrom }, changed, { today, budget }) {
  const rule = repeatRuleOf(recur, start.date);
  const { first, last } = boundsOf(recur, rule, start, budget);
  const offsets = steadyOffsets(daysFrom, first);
  const patterns = offsets && repeatPatterns(rule, offsets);
  if (patterns && !(changed.size > 0 && overlapsItself(rule, offsets.length, budget))) {
    const bounds = { first: daysFrom(first)[0], last: (last && daysFrom(last).at(-1)) ?? null };
    return { schedule: scheduleOf(patterns, bounds) };
  }
  const horizon = addDays(first > today ? first : today, LISTED_DAYS);
  const isCut = (last ?? LAST_DATE) > horizon;
  const dates = datesOfRule(rule, { last: isCut ? horizon : (last ?? LAST_DATE) }, budget)
    .filter((date) => !changed.has(date))
    .flatMap((date) => budget.keep(daysFrom(date)));
  return { dates, isListed: true, listedUntil: isCut ? horizon : null };
}

// Pairs the days that an occurrence leaves with those it goes to. Either side may run out.
function exceptionsFor(left, taken) {
  const from = left.filter((date) => !taken.includes(date));
  const to = taken.filter((date) => !left.includes(date));
  return (from.length > to.length ? from : to).map((_, index) => ({
    from: from[index] ?? null,
    to: to[index] ?? null,
  }));
}

// Reads one VEVENT as parts, each `{ schedule }` or `{ dates }`. `replacements` are its changed
// occurrences: `{ moment, days }`, with no days for one that was cancelled.
export function readSeries(event, replacements, context) {
  const { zoneNamed, budget } = context;
  if (propertiesOf(event, 'exrule').length > 0) throw new UnusableEvent('unknownRepeat');
  const times = timesOf(event, zoneNamed);
  const keptDaysFrom = (date) => budget.keep(times.daysFrom(date));
  const dateOf = (moment) => onClockOf(times.start, moment).slice(0, 10);
  const datesOf = (name) => momentsOf(event, name, zoneNamed).map(dateOf);

  const changed = new Map([
    ...datesOf('exdate').map((date) => [date, []]),
    ...budget.keep(replacements).map(({ moment, days }) => [dateOf(moment), days]),
  ]);
  const recurs = propertiesOf(event, 'rrule').map((property) => property[3]);
  const ownDays = [...(recurs.length === 0 ? [times.start.date] : []), ...datesOf('rdate')]
    .filter((date) => !changed.has(date))
    .flatMap(keptDaysFrom);
  const parts = recurs.map((recur) => readRepeat(recur, times, changed, context));

  return (parts.length > 0 ? parts : [{ dates: [] }]).map((part) => {
    if (part.dates) return { ...part, dates: [part.dates, ownDays, ...changed.values()].flat() };
    const exceptions = [
      ...[...changed].flatMap(([date, days]) => exceptionsFor(keptDaysFrom(date), days)),
      ...ownDays.map((to) => ({ from: null, to })),
    ];
    return { schedule: { ...part.schedule, exceptions } };
  });
}
