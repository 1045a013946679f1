import ICAL from 'ical.js';
import { addDays, datesBetween, isDate } from '../../utils/dates.js';
import { IMPORT_LIMITS } from '../importLimits.js';
import { propertiesOf, textOf } from './components.js';
import { UnusableEvent } from './faults.js';
import { convertWallTime, DEVICE_ZONE, UTC, wallTimeAfter } from './zones.js';

const DAY_MS = 86_400_000;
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

function lengthOf(event, start, zoneNamed) {
  const [end] = momentsOf(event, 'dtend', zoneNamed);
  if (end)
    return Date.parse(`${onClockOf(start, end)}Z`) - Date.parse(`${onClockOf(start, start)}Z`);
  const duration = textOf(event, 'duration').toUpperCase();
  try {
    return duration ? 1000 * ICAL.Duration.fromString(duration).toSeconds() : 0;
  } catch {
    throw new UnusableEvent('damagedEvent');
  }
}

// Gives the event's `start`, and `daysFrom(date)`: the days on our calendar that it covers when
// it begins on that date of its own clock.
export function timesOf(event, zoneNamed) {
  const [start] = momentsOf(event, 'dtstart', zoneNamed);
  if (!start) throw new UnusableEvent('noEventDate');
  const length = lengthOf(event, start, zoneNamed);
  if (length > IMPORT_LIMITS.daysInRange * DAY_MS) throw new UnusableEvent('longRange');

  function daysFrom(date) {
    const begins = wallTimeIn(start.zone === UTC ? DEVICE_ZONE : start.zone, { ...start, date });
    // A night shift belongs to the day on which it begins. The end itself is not included.
    const ends = length < DAY_MS ? begins : wallTimeAfter(begins, length - 1000);
    return datesBetween(begins.slice(0, 10), ends.slice(0, 10)).filter(isDate);
  }
  return { start, daysFrom };
}
