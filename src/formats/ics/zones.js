import ICAL from 'ical.js';
import { groupInto } from '../../utils/collections.js';
import { propertiesOf, textOf } from './components.js';

// A zone is a function from an instant to its offset, both in milliseconds.
// A wall time is what its clocks show, as YYYY-MM-DDTHH:mm:ss.

export const UTC = () => 0;
export const DEVICE_ZONE = (instant) => -60_000 * new Date(instant).getTimezoneOffset();

// Outlook's rules start in 1601, and ical.js works through every year since.
const DAYS_SEARCHED_PER_RULE = 10_000;

export const wallTimeAfter = (wallTime, milliseconds) =>
  new Date(Date.parse(`${wallTime}Z`) + milliseconds).toISOString().slice(0, 19);

export function convertWallTime(wallTime, from, to) {
  if (from === to) return wallTime;
  const shown = Date.parse(`${wallTime}Z`);
  const offset = from(shown - from(shown));
  return wallTimeAfter(wallTime, to(shown - offset) - offset);
}

// ical.js can search for ever on other rules, and no real zone needs them.
const isYearlyChange = ({ freq, interval = 1, bymonth, byday, until, wkst, ...others }) =>
  freq === 'YEARLY' &&
  interval === 1 &&
  Number.isInteger(bymonth) &&
  /^(-1|\+?[1-4])[A-Z]{2}$/.test(byday) &&
  Object.keys(others).length === 0;

function describedZone(observances, budget) {
  const rules = observances.flatMap((observance) => propertiesOf(observance, 'rrule'));
  if (!rules.every((property) => isYearlyChange(property[3]))) return null;
  budget.search(rules.length * DAYS_SEARCHED_PER_RULE);
  const parts = observances.map(({ name, properties }) => [name, properties, []]);
  const zone = new ICAL.Timezone(new ICAL.Component(['vtimezone', [], parts]));
  const offsetWhenShowing = (time) =>
    1000 * zone.utcOffset(ICAL.Time.fromJSDate(new Date(time), true));
  return (instant) => offsetWhenShowing(instant + offsetWhenShowing(instant));
}

function systemZone(timeZone) {
  const fields = ['year', 'month', 'day', 'hour', 'minute', 'second'];
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    ...Object.fromEntries(fields.map((field) => [field, 'numeric'])),
  });
  return (instant) => {
    const [month, day, year, ...time] = format.format(instant).match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day, ...time) - instant;
  };
}

// Outlook names a zone "(UTC-05:00) Eastern Time", and may not describe it.
function zoneInName(tzid) {
  const [, sign, hours, minutes = 0] = /(?:utc|gmt) ?([+-])(\d\d?)[:.]?(\d\d)?/i.exec(tzid) ?? [];
  return sign && (() => Number(`${sign}60000`) * (60 * hours + Number(minutes)));
}

// The libraries throw on a zone that they cannot make sense of.
function firstUsable(makers) {
  for (const make of makers) {
    try {
      const zone = make();
      if (zone && Number.isFinite(zone(0))) return zone;
    } catch {
      continue;
    }
  }
  return DEVICE_ZONE;
}

// Gives the zone of a TZID: as the file describes it, else as the system knows it or its name says,
// else the device's own. Few events need an offset at all, so a zone is worked out on first use.
export function zonesOf(components, budget) {
  const observances = groupInto(
    components.filter(({ parent }) => parent?.name === 'vtimezone'),
    ({ parent }) => parent,
  );
  const described = new Map([...observances].map(([zone, parts]) => [textOf(zone, 'tzid'), parts]));
  const zones = new Map();

  function lazyZone(tzid) {
    let zone;
    const makers = [
      () => described.has(tzid) && describedZone(described.get(tzid), budget),
      () => systemZone(tzid),
      () => zoneInName(tzid),
    ];
    return (instant) => (zone ??= firstUsable(makers))(instant);
  }

  return (tzid) => {
    if (/^(etc\/)?(utc|gmt)$/i.test(tzid)) return UTC;
    if (!zones.has(tzid)) zones.set(tzid, lazyZone(tzid));
    return zones.get(tzid);
  };
}
