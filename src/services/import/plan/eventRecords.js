// How a file's entries become events. recordRoles.js explains each field.

import { EVENT_DEFAULTS } from '../../../calendar/events/events.js';
import { datesNear } from '../../../formats/schedules/fileSchedule.js';
import { partsOf, spanOf } from '../../../formats/schedules/scheduleParts.js';
import { importedId, nameKey } from '../../../formats/titles/names.js';
import { groupPaced } from '../../../utils/progress.js';
import { remembering } from '../../../utils/remembering.js';

// A table's days have no first date, which a repeating event needs.
function startsOf({ dates, schedule }, today) {
  if (dates) return dates.map((date) => ({ date, schedule: null }));
  const first = schedule.first ?? spanOf(partsOf(schedule)).from ?? today;
  return [{ date: first, schedule: { ...schedule, first } }];
}

function thingsOf(entry, { today, t }) {
  const { note, uid, isRevised, undecoded, days } = entry;
  const title = entry.title || t('importing.untitled');
  return startsOf(entry, today).map((start) => ({
    title,
    note,
    uid,
    isRevised,
    undecoded,
    days,
    ...start,
  }));
}

export const titleOf = ({ title, typeId }, { eventTypes }) => title || eventTypes.get(typeId)?.name;

// The event that format 1 made of this, even if the user has renamed or moved it since.
export function formerEventOf({ undecoded, uid = '', date, schedule, title: read }, { events }) {
  const title = undecoded?.summary ?? read;
  return events.get(
    schedule
      ? importedId(importedId(title, uid), 0, uid ? '' : schedule.first)
      : importedId('event', title, date),
  );
}

async function finder({ data, today }, isFree, progress) {
  if (data.events.size === 0) return () => undefined;
  const titleIfFree = (event) => isFree(event) && titleOf(event, data);
  const byTitle = await groupPaced(data.events.all(), titleIfFree, progress);
  const datesOf = ({ date, schedule }) => (schedule ? datesNear(schedule, today) : [date]);
  const shownAs = remembering(
    (title) =>
      new Map(byTitle.get(title).flatMap((event) => datesOf(event).map((date) => [date, event]))),
    byTitle.size,
    String,
  );
  return (thing) => {
    const former = formerEventOf(thing, data);
    if (former && isFree(former)) return former;
    if (!byTitle.has(thing.title)) return undefined;
    const events = datesOf(thing).map((date) => shownAs(thing.title).get(date));
    return events.every(Boolean) ? events[0] : undefined;
  };
}

// A title that one of the user's types has for its name goes under that type.
function maker({ data, colour, notify }) {
  const types = new Map(data.eventTypes.all().map(({ id, name }) => [nameKey(name), id]));
  const createdAt = new Date().toISOString();
  return (id, { title, note, date, days, schedule }) => {
    const typeId = types.size > 0 && types.get(nameKey(title));
    const look = typeId ? { typeId } : { title, colour, notify };
    return { id, ...EVENT_DEFAULTS, date, days, note, schedule, createdAt, ...look };
  };
}

export const eventRecords = {
  table: 'events',
  canMove: true,
  thingsOf,
  thingOf: (event, data) => ({ ...event, title: titleOf(event, data) }),
  fieldsOf: (changed) => changed,
  isAddedTo: ({ visitNotes }) => visitNotes.length > 0,
  finder,
  maker,
};
