import { markOf } from '../../calendar/automaticLook.js';
import { EVENT_DEFAULTS, eventTypeLook } from '../../calendar/events.js';
import { closuresFor } from '../../calendar/holidays/holidays.js';
import { datesOf, nextDates } from '../../calendar/schedule/recurrence.js';
import { IMPORT_LIMITS, LISTED_DAYS } from '../../formats/importLimits.js';
import { put } from '../../store/changes.js';
import { groupInto } from '../../utils/collections.js';
import { addDays } from '../../utils/dates.js';
import { remembering } from '../../utils/remembering.js';
import { eventTypeDraft, MAX_NAME } from '../eventTypes.js';
import { eventsInFile } from './fileEvents.js';
import { updatedSchedule } from './mergeSchedules.js';
import { importedTypeId, nameKey, shortened } from './names.js';
import { recordExportedAs } from './ownExport.js';
import { DATES_SHOWN, datesNear, soonest } from './upcoming.js';

export const typeOfGroup = ({ eventTypes }, { key }) =>
  eventTypes.get(importedTypeId(key)) ??
  eventTypes.all().find((type) => nameKey(type.name) === key);

function newType({ key, title, isShared }, { data, choices, createdAt, t }) {
  const name = isShared ? t('importing.sharedType') : shortened(title, MAX_NAME);
  const mark = markOf({ name, mark: isShared ? t('importing.sharedMark') : '' });
  return {
    id: importedTypeId(key),
    ...eventTypeDraft(data),
    name,
    mark,
    notify: choices.notify,
    createdAt,
  };
}

// Gives the stored events of a title: their type's name, or the first line of their note.
export function eventsByTitle({ events, eventTypes }) {
  const titlesOf = [
    ({ note }) => note.split('\n', 1)[0] || null,
    ({ typeId }) => eventTypes.get(typeId)?.name,
  ];
  let indexes;
  return (title) => {
    indexes ??= titlesOf.map((titleOf) => groupInto(events.all(), titleOf));
    return indexes.flatMap((index) => index.get(title) ?? []);
  };
}

// A series that this import ends no longer shows the dates that its successor takes over.
function datesAfterUpdates(updates, { eventsTitled, today }) {
  const updated = new Map(updates.map(({ event }) => [event.id, event]));
  const datesOfEvent = ({ date, schedule }) => (schedule ? datesNear(schedule, today) : date);
  const datesTitled = (title) =>
    eventsTitled(title).flatMap((event) => datesOfEvent(updated.get(event.id) ?? event));
  return remembering((title) => new Set(datesTitled(title)), IMPORT_LIMITS.events, String);
}

function isShownAlready({ id, title, uid, date, schedule }, datesTitled, { data, today }) {
  if (data.events.get(id) || recordExportedAs(uid, data)) return true;
  const shown = datesTitled(title);
  if (shown.size === 0) return false;
  const dates = schedule ? datesOf(schedule, today, addDays(today, LISTED_DAYS)) : [date];
  return dates.length > 0 && dates.every((each) => shown.has(each));
}

// A series is known by its UID, so the file also decides when it ends.
function updateOf({ id, schedule }, { data, changesFrom }) {
  const stored = data.events.get(id);
  if (
    !schedule ||
    !stored?.schedule ||
    JSON.stringify(schedule) === JSON.stringify(stored.schedule)
  )
    return [];
  const span = { from: changesFrom, to: null };
  const update = updatedSchedule(stored.schedule, schedule, span, closuresFor(data, 'event'));
  return update ? [{ event: { ...stored, schedule: update.schedule }, lost: update.lost }] : [];
}

// A group as events of one type. A title that is not the type's name opens the note.
export function planEvents(group, context) {
  const { data, today, changesFrom, createdAt } = context;
  const storedType = typeOfGroup(data, group);
  const type = storedType ?? newType(group, context);
  const inFile = eventsInFile(group.entries);
  const updates = inFile.flatMap((event) => updateOf(event, context));
  const datesTitled = datesAfterUpdates(updates, context);
  const added = inFile
    .filter((event) => !isShownAlready(event, datesTitled, context))
    .map(({ id, title, note, date, schedule }) => ({
      ...EVENT_DEFAULTS,
      id,
      date,
      schedule,
      typeId: type.id,
      note: [title !== type.name && title, note].filter(Boolean).join('\n'),
      createdAt,
    }));
  const lost = [...new Set(updates.flatMap((update) => update.lost))].sort();
  const addsType = !storedType && added.length > 0;
  const closures = closuresFor(data, 'event');
  const dates = inFile.flatMap(({ date, schedule }) =>
    schedule ? nextDates(schedule, today, DATES_SHOWN, closures) : date,
  );

  return {
    added: added.length,
    updated: updates.length,
    replaces: updates.length > 0 ? { name: type.name, from: changesFrom, to: null, lost } : null,
    schedule: inFile.length === 1 ? inFile[0].schedule : null,
    count: inFile.length,
    look: eventTypeLook(type),
    next: soonest(dates, today),
    takesReminder: addsType,
    changes: [
      ...(addsType ? [put('eventTypes', type)] : []),
      ...[...added, ...updates.map(({ event }) => event)].map((event) => put('events', event)),
    ],
  };
}
