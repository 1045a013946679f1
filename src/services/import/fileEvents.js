import { groupInto } from '../../utils/collections.js';
import { importedId } from './names.js';

const distinctBy = (items, keyOf) => [...groupInto(items, keyOf).values()].map(([first]) => first);

function repeatingEvents(entries) {
  const repeats = entries.filter(({ schedule }) => schedule);
  const bySeries = groupInto(repeats, ({ title, uid }) => importedId(title, uid));
  return [...bySeries].flatMap(([series, parts]) =>
    parts.map((part, index) => ({
      ...part,
      id: importedId(series, index, part.uid ? '' : part.schedule.first),
      date: part.schedule.first,
    })),
  );
}

// Two of one title on one day are the same event, unless their notes differ.
function oneOffEvents(entries) {
  const days = entries.flatMap(({ title, note, uid, dates = [] }) =>
    dates.map((date) => ({ title, note, uid, date, schedule: null })),
  );
  const alike = groupInto(days, ({ title, date }) => importedId('event', title, date));
  return [...alike].flatMap(([id, events]) =>
    distinctBy(events, ({ note }) => note).map((event, index) => ({
      ...event,
      id: index === 0 ? id : importedId(id, index),
    })),
  );
}

// A repeat stays one event. Anything else is an event on each of its days.
export const eventsInFile = (entries) => [...repeatingEvents(entries), ...oneOffEvents(entries)];
