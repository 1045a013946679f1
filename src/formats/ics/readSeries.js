import { scheduleOf } from '../../calendar/schedule/recurrence.js';
import { sortedBy } from '../../utils/collections.js';
import {
  addDays,
  daysApart,
  earliest,
  FIRST_DATE,
  LAST_DATE,
  notAfter,
} from '../../utils/dates.js';
import { LISTED_DAYS } from '../importLimits.js';
import { propertiesOf } from './components.js';
import { lastStartBy, momentOf, momentsOf, onClockOf, timesOf } from './eventTimes.js';
import { UnusableEvent } from './faults.js';
import { repeatPatterns } from './repeatPatterns.js';
import { datesOfRule, repeatRuleOf } from './repeatRule.js';

const SEASONS = [0, 91, 182, 273];

// How far an occurrence's day lies from its own date. Null when summer time on the device moves
// a UTC time across midnight for part of the year.
function steadyOffset(dayOf, first) {
  const dates = SEASONS.map((days) => addDays(first, days));
  const [offset, ...later] = dates.map((date) => daysApart(date, dayOf(date)));
  return later.every((each) => each === offset) ? offset : null;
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

function readRepeat({ rule, end }, { from, until, dayOf }, changed, { today, budget }) {
  const last = earliest([end, until]);
  const [first] = datesOfRule(rule, { first: from, last: last ?? LAST_DATE, count: 1 }, budget);
  if (!first) return { dates: [] };

  const offset = steadyOffset(dayOf, first);
  const patterns = offset !== null && repeatPatterns(rule, offset);
  if (patterns) {
    return { schedule: scheduleOf(patterns, { first: dayOf(first), last: last && dayOf(last) }) };
  }
  const horizon = addDays(first > today ? first : today, LISTED_DAYS);
  const isCut = (last ?? LAST_DATE) > horizon;
  const dates = datesOfRule(rule, { first, last: notAfter(horizon, last) }, budget)
    .filter((date) => !changed.has(date))
    .map(dayOf);
  return { dates, isListed: true, listedUntil: isCut ? horizon : null };
}

function readStretch(stretch, { repeats, singles, changes }, context) {
  const { from, until, dayOf, fields } = stretch;
  const isWithin = (date) => date >= from && date <= (until ?? date);
  context.budget.search(changes.length + singles.length);

  const changed = new Map(changes.filter(([date]) => isWithin(date)));
  const ownDays = singles.filter((date) => isWithin(date) && !changed.has(date)).map(dayOf);
  const parts = repeats.map((repeat) => readRepeat(repeat, stretch, changed, context));

  return (parts.length > 0 ? parts : [{ dates: [] }]).map((part) => {
    if (part.dates) {
      const dates = [...part.dates, ...ownDays, ...changed.values()].filter(Boolean);
      return { ...fields, ...part, dates };
    }
    const exceptions = [
      ...[...changed].map(([date, to]) => ({ from: dayOf(date), to })),
      ...ownDays.map((to) => ({ from: null, to })),
    ].filter((exception) => exception.from !== exception.to);
    return { ...fields, schedule: { ...part.schedule, exceptions } };
  });
}

// Each change to "this and all later events" begins a new stretch of its series, unless it cancels
// them. A stretch is `{ from, until, dayOf, fields }`, and the last has a null `until`.
function stretchesOf({ dayOf, length }, changes, dateOf) {
  const changed = changes.map(({ moment, times, words }) => {
    const from = dateOf(moment);
    if (!times) return { from };
    const shift = daysApart(from, times.start.date);
    const fields = { ...words, ...times.length };
    return { from, fields, dayOf: (date) => times.dayOf(addDays(date, shift)) };
  });
  return [{ from: FIRST_DATE, dayOf, fields: length }, ...sortedBy(changed, ({ from }) => from)]
    .map((stretch, index, all) => ({
      ...stretch,
      until: all[index + 1] ? addDays(all[index + 1].from, -1) : null,
    }))
    .filter((stretch) => stretch.dayOf);
}

const REPEATING = ['rrule', 'rdate', 'exdate', 'exrule'];

// Reads one VEVENT as parts, each with its length and a `schedule` or `dates`. `replacements` are
// its changed occurrences: `{ moment, day }`, with a null day for one that has left it. `onward`
// are those that change all later ones too.
export function readSeries(event, { replacements, onward }, context) {
  const { zoneNamed, budget } = context;
  const times = timesOf(event, zoneNamed);
  const { start } = times;
  const isOneOff = !event.properties.some(([name]) => REPEATING.includes(name));
  if (isOneOff && replacements.length + onward.length === 0) {
    return [{ dates: [times.dayOf(start.date)], ...times.length }];
  }

  if (propertiesOf(event, 'exrule').length > 0) throw new UnusableEvent('unknownRepeat');
  const dateOf = (moment) => onClockOf(start, moment).slice(0, 10);
  const datesOf = (name) => momentsOf(event, name, zoneNamed).map(dateOf);
  const repeats = propertiesOf(event, 'rrule').map(([, , , recur]) => {
    const rule = repeatRuleOf(recur, start.date);
    return { rule, end: endOf(recur, rule, start, budget) };
  });
  const singles = [...(repeats.length === 0 ? [start.date] : []), ...datesOf('rdate')];
  const changes = [
    ...datesOf('exdate').map((date) => [date, null]),
    ...replacements.map(({ moment, day }) => [dateOf(moment), day]),
  ];
  budget.keep(changes.length + onward.length);
  return stretchesOf(times, onward, dateOf).flatMap((stretch) =>
    readStretch(stretch, { repeats, singles, changes }, context),
  );
}
