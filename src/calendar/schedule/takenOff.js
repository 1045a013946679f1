import { sortedBy } from '../../utils/collections.js';
import { REPEATING, withTypes } from '../events/events.js';
import { closuresFor } from '../holidays/holidays.js';
import { occursOn } from './recurrence.js';
import { departureFrom, exceptionFrom, landingFrom } from './scheduleExceptions.js';

function takenOffByClosure(schedule, date, closures) {
  const movedTo = landingFrom(schedule, date, closures);
  // Once the day that it went to is skipped or moved, it is listed there.
  if (movedTo === undefined || (movedTo && exceptionFrom(schedule, movedTo))) return null;
  const withoutBreak = landingFrom(schedule, date, { ...closures, yearEndBreak: null });
  return { movedTo, reason: withoutBreak === movedTo ? 'holiday' : 'yearEnd' };
}

// `{ movedTo, reason }` of an occurrence that has left the date, or null. `movedTo` is null when it
// went nowhere. `reason` is 'holiday', 'yearEnd', or null for the user's own doing.
export function takenOff(schedule, date, closures) {
  const departure = departureFrom(schedule, date, closures);
  const wasMoved = departure?.to && departure.to !== date;
  if (!wasMoved && occursOn(schedule, date, closures)) return null;
  return departure
    ? { movedTo: departure.to, reason: null }
    : takenOffByClosure(schedule, date, closures);
}

// What has left a date, as agenda items with the fields of `takenOff`.
export function itemsTakenOff(data, date) {
  const candidates = [
    ...data.rules.all().map((record) => ({ kind: record.kind, record })),
    ...withTypes(data, data.events.group(REPEATING)),
  ];
  const items = candidates.flatMap((item) => {
    const { kind, record } = item;
    const how = takenOff(record.schedule, date, closuresFor(data, kind, record));
    return how ? { ...item, date, ...how } : [];
  });
  return sortedBy(
    items,
    ({ record }) => record.createdAt,
    ({ record }) => record.id,
  );
}
