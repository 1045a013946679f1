import { addDays, datesBetween, notAfter, notBefore } from '../../utils/dates.js';
import { datesOf, occurrences } from '../schedule/recurrence.js';
import { landingFrom } from '../schedule/scheduleExceptions.js';
import { lastDayOf, originOfVisit } from './events.js';

// No run of holidays moves a visit further than this.
const FURTHEST_PUSH_DAYS = 100;

// `{ date, movedFrom }` of each visit that begins in the range.
export function visitsBetween({ date, schedule }, from, to, closures) {
  if (schedule) return occurrences(schedule, from, to, closures);
  return date >= from && date <= to ? [{ date }] : [];
}

// The same for each day in the range, with a `span` where a visit lasts several. A visit that would
// run into the next one ends on the day before it.
export function visitDaysBetween(record, from, to, closures) {
  const { days } = record;
  if (days === 1) return visitsBetween(record, from, to, closures);

  const visits = visitsBetween(
    record,
    addDays(from, 1 - days),
    lastDayOf({ date: to, days }),
    closures,
  );
  return visits.flatMap((visit, index) => {
    const next = visits[index + 1];
    const fullEnd = lastDayOf({ date: visit.date, days });
    const last = next && next.date <= fullEnd ? addDays(next.date, -1) : fullEnd;
    const span = last > visit.date && { span: { first: visit.date, last } };
    const shown = datesBetween(notBefore(visit.date, from), notAfter(last, to));
    return shown.map((date) => ({ ...visit, ...span, date }));
  });
}

// Whether a visit that began on `date` would share a day with any but the one that is `leaving`.
// An imported repeat may overlap itself, so two on their usual days do not count.
export function meetsAnotherVisit({ schedule, days = 1 }, date, closures, leaving) {
  const isUsual = (day) => landingFrom(schedule, day, closures) === day;
  return datesOf(schedule, addDays(date, 1 - days), lastDayOf({ date, days }), closures).some(
    (other) => other === date || (other !== leaving && ![date, other].every(isUsual)),
  );
}

// `{ date, movedFrom, own }` of each visit with a note of its `own`, on the day where it is now.
export const notedVisits = ({ schedule, visitNotes }, closures) =>
  (schedule ? visitNotes : []).flatMap((own) => {
    const from = schedule.exceptions.find((each) => each.from === own.date)?.to ?? own.date;
    const near = occurrences(schedule, from, addDays(from, FURTHEST_PUSH_DAYS), closures);
    const visit = near.find((each) => originOfVisit(each) === own.date);
    return visit ? { ...visit, own } : [];
  });
