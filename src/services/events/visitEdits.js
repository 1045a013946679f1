// Editing and deleting from one day of a repeating event. `visits` is `{ id, date, reach }`: the
// event, the day on which the tapped visit begins, and one of REACHES.

import {
  eventOnSide,
  visitAlone,
  withoutVisit,
  withVisitNote,
} from '../../calendar/events/eventParts.js';
import { visitsBetween } from '../../calendar/events/eventVisits.js';
import { closuresFor } from '../../calendar/holidays/holidays.js';
import { withMoved } from '../../calendar/schedule/scheduleExceptions.js';
import { isSame } from '../../utils/merging.js';
import { takenProblem } from '../schedule/occurrences.js';
import { draftOfEvent, newEventDraft } from './eventDrafts.js';
import { deleteEvent, eventOfDraft, newEvent, replaceEvent, saveEvent } from './events.js';

export const REACHES = ['one', 'later', 'all'];

// All the visits of one event have these in common.
const SHARED_FIELDS = ['title', 'typeId', 'colour', 'notify', 'days'];

const closuresIn = (data) => closuresFor(data, 'event');

export const visitOn = (data, event, date) =>
  event?.schedule ? visitsBetween(event, date, date, closuresIn(data))[0] : undefined;

// Those visits as an event of their own, to edit. Another tab may have removed them.
export function eventOfVisits(data, { id, date, reach }) {
  const event = data.events.get(id);
  if (reach === 'all') return event;
  const visit = visitOn(data, event, date);
  if (!visit) return undefined;
  return reach === 'one'
    ? visitAlone(event, visit)
    : eventOnSide(event, 'after', date, closuresIn(data));
}

// The draft that a form for them starts from, or for a new event on their `date`.
export function draftOfVisits(state, visits) {
  const event = eventOfVisits(state.data, visits);
  if (!event) return newEventDraft(state.data, visits.date ?? state.today);
  const draft = draftOfEvent(event, state);
  // The user has already said from when a change of days applies.
  const isScoped = visits.reach === 'later';
  return isScoped ? { ...draft, schedule: { ...draft.schedule, scope: 'allDates' } } : draft;
}

// What is left of the event without those visits, or null.
const restOf = (data, event, { date, reach }) =>
  reach === 'one'
    ? withoutVisit(event, date, closuresIn(data))
    : eventOnSide(event, 'before', date, closuresIn(data));

// A new day or note leaves the visit in its repeat.
function saveWithinRepeat(app, stored, from, { date, note }) {
  const data = app.store.data();
  const taken = date !== from && takenProblem(stored, closuresIn(data), date, from);
  if (taken) return { errors: { date: taken } };
  const schedule =
    date === from ? stored.schedule : withMoved(stored.schedule, from, date, closuresIn(data));
  const event = { ...withVisitNote(stored, visitOn(data, stored, from), note), schedule };
  return replaceEvent(app, stored, { event });
}

export function saveVisits(app, draft, visits) {
  if (visits.reach === 'all') return saveEvent(app, draft);
  const data = app.store.data();
  const part = eventOfVisits(data, visits);
  if (!part) return saveEvent(app, { ...draft, id: undefined });

  const { errors, event } = eventOfDraft(app, draft, part);
  if (errors) return { errors };
  if (isSame(event, part)) return {};
  const stored = data.events.get(visits.id);
  const rest = restOf(data, stored, visits);
  // The id stays with the part that goes on.
  if (visits.reach === 'later') {
    return replaceEvent(app, stored, { event, others: [rest && newEvent(app, rest)] });
  }
  return SHARED_FIELDS.every((field) => isSame(event[field], stored[field]))
    ? saveWithinRepeat(app, stored, visits.date, event)
    : replaceEvent(app, stored, { event: newEvent(app, event), others: [rest] });
}

export function deleteVisits(app, visits) {
  if (visits.reach === 'all') return deleteEvent(app, visits.id);
  const data = app.store.data();
  const stored = data.events.get(visits.id);
  if (!visitOn(data, stored, visits.date)) return {};
  return replaceEvent(app, stored, { others: [restOf(data, stored, visits)] });
}

// The changes in a form that still make sense when the user picks another reach.
export const editsForAnyReach = (draft, opened) =>
  Object.fromEntries(
    [...SHARED_FIELDS, 'note']
      .filter((field) => !isSame(draft[field], opened[field]))
      .map((field) => [field, draft[field]]),
  );
