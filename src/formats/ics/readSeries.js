import { scheduleOf } from '../../calendar/schedule/recurrence.js';
import { addDays, daysApart, LAST_DATE } from '../../utils/dates.js';
import { LISTED_DAYS } from '../importLimits.js';
import { propertiesOf } from './components.js';
import { lastStartBy, momentOf, momentsOf, onClockOf, timesOf } from './eventTimes.js';
import { UnusableEvent } from './faults.js';
import { repeatPatterns } from './repeatPatterns.js';
import { datesOfRule, repeatRuleOf } from './repeatRule.js';
import { stretchesOf } from './stretches.js';

const SEASONS = [0, 91, 182, 273];

// The days that an occurrence covers, counted from its own date. Null when summer time
// on the device moves a UTC time across midnight for part of the year.
function steadyOffsets(daysFrom, first) {
  const [offsets, ...later] = SEASONS.map((days) => addDays(first, days)).map((date) =>
    daysFrom(date).map((day) => daysApart(date, day)),
  );
  return offsets.length > 0 && later.every((each) => each.join() === offsets.join())
    ? offsets
    : null;
}

// The last date on which the rule may begin an occurrence, or null for an endless one.
function endOf(recur, rule, start, budget) {
  const isEndless = !recur.until || recur.until > LAST_DATE;
  const until = isEndless ? null : lastStartBy(start, momentOf(recur.until));
  const count = recur.count > 0 ? recur.count : null;
  const dates = datesOfRule(rule, { last: until ?? LAST_DATE, count: count ?? 1 }, budget);
  if (dates.length === 0) throw new UnusableEvent('neverOccurs');
  return count ? dates.at(-1) : until;
}

// Where occurrences share days, skipping one of them would cut into its neighbours.
function overlapsItself(rule, length, budget) {
  const starts = length > 1 ? datesOfRule(rule, { last: LAST_DATE, count: 8 }, budget) : [];
  return starts.slice(1).some((date, index) => daysApart(starts[index], date) < length);
}

function readRepeat({ rule, end }, { from, until, daysFrom }, changed, { today, budget }) {
  const [last = null] = [end, until].filter(Boolean).sort();
  const [first] = datesOfRule(rule, { first: from, last: last ?? LAST_DATE, count: 1 }, budget);
  if (!first) return { dates: [] };

  const offsets = steadyOffsets(daysFrom, first);
  const patterns = offsets && repeatPatterns(rule, offsets);
  if (patterns && !(changed.size > 0 && overlapsItself(rule, offsets.length, budget))) {
    // An end between two long occurrences must not reach into the later one.
    const lastStart =
      last && offsets.length > 1 ? datesOfRule(rule, { last }, budget).at(-1) : last;
    const lastDay = (lastStart && daysFrom(lastStart).at(-1)) ?? null;
    return { schedule: scheduleOf(patterns, { first: daysFrom(first)[0], last: lastDay }) };
  }
  const horizon = addDays(first > today ? first : today, LISTED_DAYS);
  const isCut = (last ?? LAST_DATE) > horizon;
  const dates = datesOfRule(rule, { first, last: isCut ? horizon : (last ?? LAST_DATE) }, budget)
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

function readStretch(stretch, { repeats, singles, changes }, context) {
  const { from, until, daysFrom, words } = stretch;
  const isWithin = (date) => date >= from && date <= (until ?? date);
  const keptDaysFrom = (date) => context.budget.keep(daysFrom(date));
  context.budget.search(changes.length + singles.length);

  const changed = new Map(changes.filter(([date]) => isWithin(date)));
  const ownDays = singles
    .filter((date) => isWithin(date) && !changed.has(date))
    .flatMap(keptDaysFrom);
  const parts = repeats.map((repeat) => readRepeat(repeat, stretch, changed, context));

  return (parts.length > 0 ? parts : [{ dates: [] }]).map((part) => {
    if (part.dates) {
      return { ...words, ...part, dates: [part.dates, ownDays, ...changed.values()].flat() };
    }
    const exceptions = [
      ...[...changed].flatMap(([date, days]) => exceptionsFor(keptDaysFrom(date), days)),
      ...ownDays.map((to) => ({ from: null, to })),
    ];
    return { ...words, schedule: { ...part.schedule, exceptions } };
  });
}

// Reads one VEVENT as parts, each `{ schedule }` or `{ dates }`. `replacements` are its changed
// occurrences: `{ moment, days }`, with no days for one that was cancelled. `onward` are those
// that change all later ones too.
export function readSeries(event, { replacements, onward }, context) {
  const { zoneNamed, budget } = context;
  if (propertiesOf(event, 'exrule').length > 0) throw new UnusableEvent('unknownRepeat');
  const times = timesOf(event, zoneNamed);
  const { start } = times;
  const dateOf = (moment) => onClockOf(start, moment).slice(0, 10);
  const datesOf = (name) => momentsOf(event, name, zoneNamed).map(dateOf);

  const repeats = propertiesOf(event, 'rrule').map(([, , , recur]) => {
    const rule = repeatRuleOf(recur, start.date);
    return { rule, end: endOf(recur, rule, start, budget) };
  });
  const singles = [...(repeats.length === 0 ? [start.date] : []), ...datesOf('rdate')];
  const changes = [
    ...datesOf('exdate').map((date) => [date, []]),
    ...budget.keep(replacements).map(({ moment, days }) => [dateOf(moment), days]),
  ];
  return stretchesOf(times, budget.keep(onward), dateOf).flatMap((stretch) =>
    readStretch(stretch, { repeats, singles, changes }, context),
  );
}
