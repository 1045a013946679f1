import { closuresFor } from '../../calendar/holidays.js';
import { eventTypeLook } from '../../calendar/itemLook.js';
import { nextDates } from '../../calendar/recurrence.js';
import { LISTED_DAYS } from '../../formats/importLimits.js';
import { put } from '../../store/changes.js';
import { groupInto } from '../../utils/collections.js';
import { addDays } from '../../utils/dates.js';
import { eventTypeDraft, markOf, MAX_NAME } from '../eventTypes.js';
import { updatedSchedule } from './mergeSchedules.js';
import { importedId, nameKey, shortened } from './names.js';
import { recordExportedAs } from './ownExport.js';
import { datesOf } from './timeline.js';
import { DATES_SHOWN, datesNear, soonest } from './upcoming.js';

export const typeOfGroup = ({ eventTypes }, { key }) =>
  eventTypes.get(importedId('type', key)) ??
  eventTypes.all().find((type) => nameKey(type.name) === key);

function newType({ key, title, isShared }, { data, choices, createdAt, t }) {
  const name = isShared ? t('importing.sharedType') : shortened(title, MAX_NAME);
  const mark = markOf({ name, mark: isShared ? t('importing.sharedMark') : '' });
  return {
    id: importedId('type', key),
    ...eventTypeDraft(data),
    name,
    mark,
    notify: choices.notify,
    createdAt,
  };
}

// Gives the dates that already have an event of a title, as its note or as its type's name.
export function datesByTitle({ events, eventTypes }, today) {
  const known = new Map();
  let indexes;
  return (title) => {
    indexes ??= [({ note }) => note || null, ({ typeId }) => eventTypes.get(typeId)?.name].map(
      (titleOf) => groupInto(events.all(), titleOf),
    );
    if (!known.has(title)) {
      const titled = indexes.flatMap((index) => index.get(title) ?? []);
      const dates = titled.flatMap(({ date, schedule }) =>
        schedule ? datesNear(schedule, today) : date,
      );
      known.set(title, new Set(dates));
    }
    return known.get(title);
  };
}

// A repeat stays one event. Anything else is an event on each of its days.
function eventsInFile(entries) {
  const repeats = groupInto(
    entries.filter(({ schedule }) => schedule),
    ({ title, uid }) => importedId(title, uid),
  );
  const events = [
    ...[...repeats].flatMap(([series, parts]) =>
      parts.map(({ title, uid, schedule }, index) => ({
        id: importedId(series, index, uid ? '' : schedule.first),
        title,
        uid,
        date: schedule.first,
        schedule,
      })),
    ),
    ...entries.flatMap(({ title, uid, dates = [] }) =>
      dates.map((date) => ({
        id: importedId('event', title, date),
        title,
        uid,
        date,
        schedule: null,
      })),
    ),
  ];
  return [...new Map(events.map((event) => [event.id, event])).values()];
}

function isShownAlready({ id, title, uid, date, schedule }, { data, datesTitled, today }) {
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

// A group as events of one type. A title that is not the type's name is kept as the note.
export function planEvents(group, context) {
  const { data, today, changesFrom, createdAt } = context;
  const storedType = typeOfGroup(data, group);
  const type = storedType ?? newType(group, context);
  const inFile = eventsInFile(group.entries);
  const added = inFile
    .filter((event) => !isShownAlready(event, context))
    .map(({ id, title, date, schedule }) => ({
      id,
      date,
      schedule,
      typeId: type.id,
      note: title === type.name ? '' : title,
      createdAt,
    }));
  const updates = inFile.flatMap((event) => updateOf(event, context));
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
