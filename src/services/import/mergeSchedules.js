import { distinctInOrder, isDateList } from '../../calendar/schedule/patterns.js';
import { datesOf, occursOn, scheduleOf } from '../../calendar/schedule/recurrence.js';
import { datesListedIn, hasDateList } from '../../calendar/schedule/scheduleEdits.js';
import { withToggled } from '../../calendar/schedule/scheduleExceptions.js';
import { fewestPatterns } from '../../formats/fewestPatterns.js';
import { addDays } from '../../utils/dates.js';
import { inForce, scheduleAlong, turningPoints } from './timeline.js';

const COMPARED_DAYS = 5 * 366;

const doesSomething = ({ from, to }) => from !== null || to !== null;

// One schedule with the days of all of a group's entries.
export function combinedSchedule(entries) {
  const schedules = entries.flatMap(({ schedule }) => schedule ?? []);
  const dates = distinctInOrder(entries.flatMap((entry) => entry.dates ?? []));
  if (schedules.length === 0) return scheduleOf([{ type: 'dates', dates }]);

  // What one series skips, another may still have.
  const isTaken = (date, own) =>
    schedules.some((other) => other !== own && datesOf(other, date, date).length > 0);
  const exceptions = schedules.flatMap((schedule) =>
    schedule.exceptions.map(({ from, to }) => ({
      from: from && isTaken(from, schedule) ? null : from,
      to,
    })),
  );
  return scheduleAlong(
    schedules.flatMap(turningPoints),
    (date) => ({
      patterns: fewestPatterns(schedules.flatMap((schedule) => inForce(schedule, date).patterns)),
      onHolidays: 'keep',
    }),
    [...exceptions.filter(doesSomething), ...dates.map((to) => ({ from: null, to }))],
  );
}

// The first and last dates that a file's schedule speaks of. Null stands for no limit.
export function spanOf({ periods, first, last }) {
  const patterns = periods.flatMap((period) => period.patterns);
  const starts = patterns.map((pattern) => pattern.start ?? pattern.dates?.[0] ?? '');
  const ends = patterns.every(isDateList) ? patterns.map(({ dates }) => dates.at(-1)) : [];
  return { from: first ?? (starts.sort()[0] || null), to: last ?? ends.sort().at(-1) ?? null };
}

// A date that the stored schedule already skips or moves is left as the user has it.
function exceptionsToAdd(stored, incoming, since) {
  const settled = new Set(stored.exceptions.map(({ from, to }) => from ?? to));
  const ahead = (date) => (date !== null && date >= since ? date : null);
  return incoming.exceptions
    .filter(({ from, to }) => !settled.has(from ?? to))
    .map(({ from, to }) => ({ from: ahead(from), to: ahead(to) }))
    .filter(doesSomething);
}

// A town's list of dates has already allowed for holidays, unlike the repeat that it replaces.
const replacing = (stored, incoming) =>
  hasDateList(incoming) && !hasDateList(stored)
    ? incoming
    : { ...incoming, onHolidays: stored.onHolidays };

// Lets `incoming` decide the days from `from` to `to`. Other days, the user's skips and moves
// and their choice for holidays stay. Gives the schedule and the dates that it loses, or null
// when no day would change.
export function updatedSchedule(stored, incoming, { from, to }, closures) {
  const decides = (date) => date >= from && date <= (to ?? date);
  const schedule = scheduleAlong(
    [...turningPoints(stored), ...turningPoints(incoming), from, to && addDays(to, 1)],
    (date) =>
      decides(date)
        ? replacing(inForce(stored, date), inForce(incoming, date))
        : inForce(stored, date),
    [...stored.exceptions, ...exceptionsToAdd(stored, incoming, from)],
  );
  const [before, after] = [stored, schedule].map((each) =>
    datesOf(each, from, addDays(from, COMPARED_DAYS), closures),
  );
  if (before.join() === after.join()) return null;
  const kept = new Set(after);
  return { schedule, lost: before.filter((date) => !kept.has(date)) };
}

// A few dates that would push out many are extra days, not a new timetable.
export function updatedOrExtended(stored, incoming, span, closures) {
  const update = updatedSchedule(stored, incoming, span, closures);
  const [period] = incoming.periods;
  const listed = datesListedIn(period);
  if (!update || !period.patterns.every(isDateList) || update.lost.length <= 2 * listed.length)
    return update;

  const takenOff = new Set(stored.exceptions.map(({ from }) => from));
  const schedule = listed
    .filter((date) => date >= span.from && !takenOff.has(date) && !occursOn(stored, date, closures))
    .reduce((extended, date) => withToggled(extended, date, closures), stored);
  return schedule === stored ? null : { schedule, lost: [] };
}
