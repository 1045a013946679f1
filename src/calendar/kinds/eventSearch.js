import { addDays } from '../../utils/dates.js';
import { withTypes } from '../events.js';
import { notedVisits } from '../eventVisits.js';
import { closuresFor } from '../holidays/holidays.js';
import { nextDates, occurrences } from '../schedule/recurrence.js';
import { foldedOnce, linkToDay, searchEntry } from './parts.js';

const FIRST_LOOK_BACK_DAYS = 32;

const nameOf = foldedOnce((type) => type.name);
const titleOf = foldedOnce((record) => record.title);
const plainNoteOf = foldedOnce(({ note }) => note);
const notesByType = new WeakMap();

// Under a title, the type's name opens the second line, so that it still finds its events.
function noteOf({ record, type }, noted = record) {
  if (!type || !record.title) return plainNoteOf(noted);
  if (!notesByType.has(type)) {
    const withName = foldedOnce(({ note }) => [type.name, note].filter(Boolean).join(' · '));
    notesByType.set(type, withName);
  }
  return notesByType.get(type)(noted);
}

// Looks back over ever longer stretches, as far as the day on which the event began.
function lastDate({ date: began, schedule }, today, closures) {
  for (let days = FIRST_LOOK_BACK_DAYS; ; days *= 4) {
    const from = addDays(today, -days);
    const last = occurrences(schedule, from, today, closures).at(-1);
    if (last || from <= began) return last?.date;
  }
}

// A repeat is found on its last and its next day, and wherever a visit has a note of its own.
function visitsToFind(record, today, closures) {
  if (!record.schedule) return [record];
  const noted = notedVisits(record, closures);
  const next = nextDates(record.schedule, addDays(today, 1), 1, closures);
  const nearest = [lastDate(record, today, closures), ...next]
    .filter((date) => date && !noted.some((visit) => visit.date === date))
    .map((date) => ({ date }));
  return nearest.length + noted.length > 0 ? [...nearest, ...noted] : [record];
}

export function eventEntries(data, today) {
  const closures = closuresFor(data, 'event');
  return withTypes(data, data.events.all()).flatMap((each) =>
    visitsToFind(each.record, today, closures).map(({ date, own }) =>
      searchEntry({
        ...each,
        date,
        link: linkToDay({ date }),
        title: each.record.title ? titleOf(each.record) : nameOf(each.type),
        note: noteOf(each, own),
      }),
    ),
  );
}
