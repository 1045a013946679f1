import { addDays, FIRST_DATE } from '../../utils/dates.js';
import { oncePerObject } from '../../utils/remembering.js';
import { withTypes } from '../events/events.js';
import { notedVisits } from '../events/eventVisits.js';
import { closuresFor } from '../holidays/holidays.js';
import { datesOf } from '../schedule/recurrence.js';
import { linkToDay } from './parts.js';
import { datesAround, foldedOnce, searchEntry } from './searchParts.js';

const nameOf = foldedOnce((type) => type.name);
const titleOf = foldedOnce((record) => record.title);
const plainNoteOf = foldedOnce(({ note }) => note);
const namedNoteOf = oncePerObject((type) =>
  foldedOnce(({ note }) => [type.name, note].filter(Boolean).join(' · ')),
);

// Under a title, the type's name opens the second line, so that it still finds its events.
const noteOf = ({ record, type }, noted = record) =>
  type && record.title ? namedNoteOf(type)(noted) : plainNoteOf(noted);

const entryOf = (series, { date, own }) =>
  searchEntry({
    ...series,
    date,
    link: linkToDay({ date }),
    title: series.record.title ? titleOf(series.record) : nameOf(series.type),
    note: noteOf(series, own),
  });

// A visit with a note of its own is always found. The last of the others leads to the earlier ones.
function entriesOfRepeat(series, today, closures) {
  const { schedule, date: since } = series.record;
  const noted = notedVisits(series.record, closures);
  const except = noted.map(({ date }) => date);
  const { last, next } = datesAround(schedule, { today, since, closures, except });
  const entryOn = (date) => entryOf(series, { date });
  const earlier = () =>
    datesOf(schedule, FIRST_DATE, addDays(last, -1), closures)
      .filter((date) => !except.includes(date))
      .map(entryOn);

  const entries = [
    last && { ...entryOn(last), earlier },
    next && entryOn(next),
    ...noted.map((visit) => entryOf(series, visit)),
  ].filter(Boolean);
  return entries.length > 0 ? entries : entryOn(since);
}

export function eventEntries(data, today) {
  const closures = closuresFor(data, 'event');
  return withTypes(data, data.events.all()).flatMap((series) =>
    series.record.schedule
      ? entriesOfRepeat(series, today, closures)
      : entryOf(series, series.record),
  );
}
