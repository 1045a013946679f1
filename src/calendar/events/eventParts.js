// The parts into which an edit can cut a repeating event. Each is a whole record.

import { hasDates, occurrences } from '../schedule/recurrence.js';
import { exceptionFrom, withSkipped } from '../schedule/scheduleExceptions.js';
import { splitSchedule } from '../schedule/splitSchedule.js';
import { noteOfVisit, originOfVisit } from './events.js';
import { notedVisits } from './eventVisits.js';

// An extra day on a date that another visit has left would share that visit's origin, and so its
// note. It takes the origin over, and the other becomes the extra day.
function withDistinctOrigins(schedule) {
  const extra = schedule.exceptions.find(({ from, to }) => !from && exceptionFrom(schedule, to));
  if (!extra) return schedule;
  const left = exceptionFrom(schedule, extra.to);
  const exceptions = schedule.exceptions.flatMap((each) => {
    if (each === left) return left.to ? { from: null, to: left.to } : [];
    return each === extra ? { from: extra.to, to: extra.to } : each;
  });
  return left.to === extra.to ? schedule : withDistinctOrigins({ ...schedule, exceptions });
}

// A new schedule can give a visit another origin. One that stays on its day keeps its note.
export function withSchedule(event, edited, closures) {
  const schedule = withDistinctOrigins(edited);
  const staying = notedVisits(event, closures).flatMap(({ date, own }) =>
    occurrences(schedule, date, date, closures).map((visit) => ({ own, visit })),
  );
  // The notes of skipped visits wait for them to be put back, and go to no other.
  const shown = notedVisits({ ...event, schedule }, closures).concat(staying);
  const visitNotes = [
    ...staying.map(({ own, visit }) => ({ ...own, date: originOfVisit(visit) })),
    ...event.visitNotes.filter((note) => !shown.some(({ own }) => own === note)),
  ];
  return { ...event, date: schedule.first ?? event.date, schedule, visitNotes };
}

// Null stands for a part without a day, which nothing could open.
const partOf = (event, schedule, closures) =>
  hasDates(schedule, closures) ? withSchedule(event, schedule, closures) : null;

// The visits 'before' the date, or those on it and 'after'.
export function eventOnSide(event, side, date, closures) {
  const shownOn = new Map(notedVisits(event, closures).map((visit) => [visit.own, visit.date]));
  const sideOf = (own) => ((shownOn.get(own) ?? own.date) < date ? 'before' : 'after');
  const visitNotes = event.visitNotes.filter((own) => sideOf(own) === side);
  const schedule = splitSchedule(event.schedule, date, closures)[side];
  return partOf({ ...event, ...(side === 'after' && { date }), visitNotes }, schedule, closures);
}

export const withoutVisit = (event, date, closures) =>
  partOf(event, withSkipped(event.schedule, date, closures), closures);

export const visitAlone = (event, visit) => ({
  ...event,
  date: visit.date,
  note: noteOfVisit({ ...visit, record: event }),
  schedule: null,
  visitNotes: [],
});

// The event's own note needs no entry.
export function withVisitNote(event, visit, note) {
  const date = originOfVisit(visit);
  const others = event.visitNotes.filter((own) => own.date !== date);
  return { ...event, visitNotes: note === event.note ? others : [...others, { date, note }] };
}
