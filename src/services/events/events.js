import { agenda } from '../../calendar/agenda.js';
import { eventOnSide, withSchedule } from '../../calendar/events/eventParts.js';
import { EVENT_DEFAULTS, firstDayOfVisit, MAX_EVENT_DAYS } from '../../calendar/events/events.js';
import { notedVisits } from '../../calendar/events/eventVisits.js';
import { colourForTitle } from '../../calendar/events/recentEvents.js';
import { closuresFor } from '../../calendar/holidays/holidays.js';
import { nextDates, occursOn, scheduleOf } from '../../calendar/schedule/recurrence.js';
import { withToggled } from '../../calendar/schedule/scheduleExceptions.js';
import { itemsTakenOff } from '../../calendar/schedule/takenOff.js';
import { drop, put, setting } from '../../store/changes.js';
import { undoWhile } from '../../store/undo.js';
import { daysApart } from '../../utils/dates.js';
import { isSame } from '../../utils/merging.js';
import { errorsOf, problem, textProblem } from '../results.js';
import { settleSchedule } from '../schedule/schedules.js';
import { scheduleOfDraft } from './eventDrafts.js';

const MAX_TITLE = 100;
// Enough for a monthly repeat to meet February.
const VISITS_COMPARED = 13;

export const newEvent = (app, fields) => ({
  ...EVENT_DEFAULTS,
  createdAt: new Date().toISOString(),
  ...fields,
  id: app.device.newId(),
});

// The type can be deleted while Undo is on offer, and no event may outlive its type.
function commitUndoably({ store }, typeId, changes) {
  const hasItsType = () => !typeId || store.data().eventTypes.get(typeId);
  return { undo: undoWhile(hasItsType, store.commit(changes)) };
}

// Stores the edited `event` and the `others` that the edit left, in place of `stored`. Any may
// be missing. A reminder that was chosen for it is the one that the next event starts with.
export function replaceEvent(app, stored, { event, others = [] }) {
  const records = [event, ...others].filter(Boolean);
  const { lastEventNotify } = app.store.data().settings;
  const isChosen = (notify) => !isSame(notify, stored?.notify) && !isSame(notify, lastEventNotify);
  const changes = [
    ...records.map((record) => put('events', record)),
    stored && !records.some(({ id }) => id === stored.id) && drop('events', stored.id),
    event?.notify && isChosen(event.notify) && setting('lastEventNotify', event.notify),
  ];
  return { event, ...commitUndoably(app, stored?.typeId, changes.filter(Boolean)) };
}

// An imported title can be longer than a typed one.
function titleProblem(title, type, stored) {
  if (title === '') return !type && problem('event.errors.noTitle');
  return title !== stored?.title && textProblem(title, { max: MAX_TITLE });
}

function lengthProblem(days) {
  if (days < 1) return problem('event.errors.endsEarly');
  return days > MAX_EVENT_DAYS ? problem('event.errors.tooLong', { max: MAX_EVENT_DAYS }) : null;
}

// A last day that was meant as the repeat's end would make one endless band. A file may hold such.
function overlapProblem({ date, days }, schedule, stored) {
  if (!schedule || days === 1) return null;
  if (days === stored?.days && isSame(schedule.periods, stored.schedule?.periods)) return null;
  const usual = scheduleOf(schedule.periods.at(-1).patterns, { last: schedule.last });
  const starts = nextDates(usual, date, VISITS_COMPARED);
  const overlaps = starts.slice(1).some((start, index) => daysApart(starts[index], start) < days);
  return overlaps && problem('event.errors.overlaps');
}

function fieldsOfDraft(data, { title, typeId, colour, notify, date, days, note }) {
  const look = data.eventTypes.get(typeId)
    ? { typeId, colour: null, notify: null }
    : { typeId: null, colour: colour ?? colourForTitle(data, title, date), notify };
  return { title: title.trim(), ...look, date, days, note: note.trim() };
}

// Gives the `event` that the draft makes of `stored`, if there is one, or else `errors`.
export function eventOfDraft(app, draft, stored) {
  const data = app.store.data();
  const fields = fieldsOfDraft(data, draft);
  const { schedule, error } = settleSchedule(app, {
    kind: 'event',
    stored: stored?.schedule ?? null,
    edited: scheduleOfDraft(draft, stored),
  });
  const errors = errorsOf({
    title: titleProblem(fields.title, fields.typeId, stored),
    days: lengthProblem(fields.days) ?? overlapProblem(fields, schedule, stored),
    schedule: error,
  });
  if (errors) return { errors };

  const event = { ...(stored ?? newEvent(app)), ...fields };
  if (!schedule) return { event: { ...event, schedule, visitNotes: [] } };
  return { event: withSchedule(event, schedule, closuresFor(data, 'event')) };
}

// The visits that a repeating event has had before today, as an event, or null.
export const pastOfEvent = ({ data, today }, event) =>
  event?.schedule ? eventOnSide(event, 'before', today, closuresFor(data, 'event')) : null;

// A repeat that is switched off keeps its past. Left on its start or a past visit, it simply ends.
function withPastKept(app, event, stored) {
  const state = app.store.getState();
  const past = !event.schedule && pastOfEvent(state, stored);
  if (!past) return { event };
  const { date, schedule, visitNotes } = past;
  const ended = { ...event, date, schedule, visitNotes };
  return event.date === stored.date ||
    occursOn(schedule, event.date, closuresFor(state.data, 'event'))
    ? { event: ended }
    : { event, others: [newEvent(app, ended)] };
}

// The dates of the visits whose own notes would go if the draft were saved beside `keptPast`.
export function datesLosingNotes(app, draft, stored, keptPast) {
  const { event } = stored?.visitNotes.length > 0 ? eventOfDraft(app, draft, stored) : {};
  if (!event) return [];
  const closures = closuresFor(app.store.data(), 'event');
  const notedDates = (record) => notedVisits(record, closures).map(({ date }) => date);
  const kept = [event, keptPast].filter(Boolean).flatMap(notedDates);
  return notedDates(stored)
    .filter((date) => !kept.includes(date))
    .sort();
}

// With an `id` it changes that event, and every visit of one that repeats.
export function saveEvent(app, draft) {
  const stored = app.store.data().events.get(draft.id);
  const { errors, event } = eventOfDraft(app, draft, stored);
  return errors ? { errors } : replaceEvent(app, stored, withPastKept(app, event, stored));
}

export function deleteEvent(app, id) {
  const event = app.store.data().events.get(id);
  return event ? commitUndoably(app, event.typeId, [drop('events', id)]) : {};
}

// Takes off what the type has on the day. With nothing there, it puts back a skipped repeat,
// so that two taps change nothing, or else adds a one-off.
export function toggleEventOn(app, typeId, date) {
  const data = app.store.data();
  if (!data.eventTypes.get(typeId)) return {};

  const ofType = (items) => items.filter(({ type }) => type?.id === typeId);
  const toggle = (item) => {
    const { record } = item;
    if (!record.schedule) return drop('events', record.id);
    const closures = closuresFor(data, 'event');
    const schedule = withToggled(record.schedule, firstDayOfVisit(item), closures);
    return put('events', { ...record, schedule });
  };

  const there = ofType(agenda(data, date, date)[0].items);
  if (there.length > 0) return commitUndoably(app, typeId, there.map(toggle));
  const skipped = ofType(itemsTakenOff(data, date)).find(({ movedTo }) => movedTo === null);
  const change = skipped ? toggle(skipped) : put('events', newEvent(app, { typeId, date }));
  return commitUndoably(app, typeId, [change]);
}
