// The roster is the duties that have a `shift`. A day has one of them.

import { groupInto, sortedBy } from '../../utils/collections.js';
import { earliest, latest } from '../../utils/dates.js';
import { closuresFor } from '../holidays/holidays.js';
import { datesNamedIn } from '../schedule/dateLists.js';
import { datesOf, occursOn } from '../schedule/recurrence.js';
import { withDay } from '../schedule/scheduleExceptions.js';

// Those that have ended too, as they still have their past days.
export const everyShift = ({ rules }) => rules.all().filter(({ shift }) => shift);

// A shift has a key to enter it with until it has ended.
export const hasKey = ({ shift }) => Boolean(shift) && shift.place !== null;

export const shiftsOf = (data) =>
  sortedBy(
    everyShift(data).filter(hasKey),
    ({ shift }) => shift.place,
    ({ id }) => id,
  );

const isWorkedOn = ({ schedule }, date, data) =>
  occursOn(schedule, date, closuresFor(data, 'duty'));

export const shiftOn = (data, date) =>
  everyShift(data).find((rule) => isWorkedOn(rule, date, data));

// Each entry is `{ date, id }`: that day has that shift alone, or none for a null id.
// A shift that this does not change stays the same object.
export const withEntries = (shifts, entries, data) =>
  shifts.map((shift) =>
    entries.reduce((rule, { date, id }) => {
      const schedule = withDay(rule.schedule, date, id === rule.id, closuresFor(data, 'duty'));
      return schedule === rule.schedule ? rule : { ...rule, schedule };
    }, shift),
  );

// The shift's days over the span of those `dates`. Asking for each of thousands takes far longer.
export const workedAround = (dates, { schedule }, data) =>
  dates.length > 0
    ? datesOf(schedule, earliest(dates), latest(dates), closuresFor(data, 'duty'))
    : [];

function workedAmong(dates, shift, data) {
  const worked = new Set(workedAround(dates, shift, data));
  return [...new Set(dates)].filter((date) => worked.has(date));
}

function daysGained(rule, data) {
  const stored = data.rules.get(rule.id);
  const named = [rule, stored].filter(Boolean).flatMap(({ schedule }) => datesNamedIn(schedule));
  const had = new Set(stored && workedAmong(named, stored, data));
  const lacked = named.filter((date) => !had.has(date));
  return workedAmong(lacked, rule, data).map((date) => ({ date, id: rule.id }));
}

// The rules that are about to be stored, with any shift that gives up a day to one of them.
export function withOneShiftADay(data, rules) {
  const changed = rules.filter(({ shift }) => shift);
  const others = everyShift(data).filter(({ id }) => !rules.some((rule) => rule.id === id));
  const shifts = [...changed, ...others];
  const gained = changed.flatMap((rule) => daysGained(rule, data));
  const dates = gained.map(({ date }) => date);
  const worked = groupInto(
    shifts.flatMap((rule) => workedAmong(dates, rule, data)),
    String,
  );
  const contested = gained.filter(({ date }) => worked.get(date).length > 1);
  return [
    ...rules.filter(({ shift }) => !shift),
    ...withEntries(shifts, contested, data).filter((rule) => !others.includes(rule)),
  ];
}
