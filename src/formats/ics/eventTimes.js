import ICAL from 'ical.js';
import { A_LEAP_YEAR, addDays, DAY_MS, daysApart, isDate, withinYears } from '../../utils/dates.js';
import { IMPORT_LIMITS } from '../importLimits.js';
import { propertiesOf, textOf, valueOf } from './components.js';
import { UnusableEvent } from './faults.js';
import { convertWallTime, DEVICE_ZONE, UTC, wallTimeAfter } from './zones.js';

const MIDNIGHT = '00:00:00';
// ical.js leaves `T::` after a date that was not marked as one.
const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)(?:T::|T((?:[01]\d|2[0-3]):[0-5]\d):([0-5]\d)?(Z)?)?$/;
// Midnight anywhere from Hawaii eastwards to Greenwich falls before this time in UTC.
const LAST_WESTERN_MIDNIGHT = '10:30:00';

// A moment is `{ date, time, zone }`. An all-day one has no time, and a floating one no zone.
export function momentOf(value, zone) {
  const [, date, minutes, seconds = '00', isUtc] =
    (typeof value === 'string' && DATE_AND_TIME.exec(value)) || [];
  if (!isDate(date)) throw new UnusableEvent('impossibleDate');
  return minutes ? { date, time: `${minutes}:${seconds}`, zone: isUtc ? UTC : zone } : { date };
}

export const momentsOf = (event, name, zoneNamed) =>
  propertiesOf(event, name).flatMap(([, { tzid }, , ...values]) =>
    // A period is a pair, of which the start counts.
    values.map((value) => momentOf([value].flat()[0], tzid && zoneNamed(tzid))),
  );

const wallTimeIn = (zone, { date, time = MIDNIGHT, zone: own }) =>
  convertWallTime(`${date}T${time}`, own ?? zone ?? DEVICE_ZONE, zone ?? DEVICE_ZONE);

export const dayOfMoment = (moment) =>
  moment.zone === UTC ? wallTimeIn(DEVICE_ZONE, moment).slice(0, 10) : moment.date;

// A moment as a wall time on the clock of the event that begins at `start`.
export function onClockOf(start, moment) {
  if (start.time) return wallTimeIn(start.zone, { time: start.time, ...moment });
  if (moment.zone !== UTC) return `${moment.date}T${MIDNIGHT}`;
  // An all-day event has no zone. Its writer meant a local midnight, or the second before one.
  const days =
    (moment.time > LAST_WESTERN_MIDNIGHT ? 1 : 0) - (moment.time.includes(':59') ? 1 : 0);
  return `${addDays(moment.date, days)}T${MIDNIGHT}`;
}

// The last date on which an event that begins at `start` may begin again. UNTIL is inclusive.
export function lastStartBy(start, until) {
  const [date, time] = onClockOf(start, until).split('T');
  return time >= (start.time ?? MIDNIGHT) ? date : addDays(date, -1);
}

function durationOf(event) {
  const duration = textOf(event, 'duration').toUpperCase();
  try {
    return duration ? 1000 * ICAL.Duration.fromString(duration).toSeconds() : 0;
  } catch {
    throw new UnusableEvent('damagedEvent');
  }
}

const mendedMoment = (event, name, zoneNamed, mend) =>
  propertiesOf(event, name).map(([, { tzid }, , value]) =>
    momentOf(mend(String(value)), tzid && zoneNamed(tzid)),
  )[0];

// A writer that adds one to the day's number ends March on its 32nd.
const withDayCarried = (value) =>
  value.replace(/^(\d{4}-\d\d)-(29|3[0-2])/, (_, month, day) => addDays(`${month}-01`, day - 1));

// Apple puts a birthday whose year it does not know in 1604.
const withKnownYear = (value) => value.replace(/^(0\d|1[0-8])\d\d/, A_LEAP_YEAR);

// Gives the event's `start`, its `length` as an entry has it, and `dayOf(date)`: the day on our
// calendar when it begins on that date of its own clock.
export function timesOf(event, zoneNamed) {
  const isYearly = valueOf(event, 'rrule')?.freq === 'YEARLY';
  const start = mendedMoment(event, 'dtstart', zoneNamed, isYearly ? withKnownYear : String);
  if (!start) throw new UnusableEvent('noEventDate');
  const end = mendedMoment(event, 'dtend', zoneNamed, withDayCarried);
  const begins = wallTimeIn(start.zone === UTC ? DEVICE_ZONE : start.zone, start);
  const between = (from, to) => Date.parse(`${to}Z`) - Date.parse(`${from}Z`);
  const untilEnd = () =>
    end.time
      ? between(onClockOf(start, start), onClockOf(start, end))
      : between(begins, `${end.date}T${MIDNIGHT}`);
  const lasts = end ? untilEnd() : durationOf(event);
  if (lasts > (IMPORT_LIMITS.daysInRange - (start.time ? 1 : 0)) * DAY_MS) {
    throw new UnusableEvent('longRange');
  }
  // A night belongs to the day on which it begins. The end itself is not included.
  const days = lasts < DAY_MS ? 1 : daysApart(begins, wallTimeAfter(begins, lasts - 1000)) + 1;
  return {
    start,
    length: { days, shiftDays: Math.max(1, Math.round(lasts / DAY_MS)) },
    dayOf: (date) => withinYears(dayOfMoment({ ...start, date })),
  };
}
