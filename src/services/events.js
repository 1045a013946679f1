import { agenda } from '../calendar/agenda.js';
import { EVENT_DEFAULTS } from '../calendar/events.js';
import { closuresFor } from '../calendar/holidays/holidays.js';
import { patternOfType } from '../calendar/schedule/patterns.js';
import { scheduleOf } from '../calendar/schedule/recurrence.js';
import { datesListedIn, editableSchedule } from '../calendar/schedule/scheduleEdits.js';
import { itemsTakenOff, withToggled } from '../calendar/schedule/scheduleExceptions.js';
import { drop, put } from '../store/changes.js';
import { undoWhile } from '../store/undo.js';
import { weekdayOf } from '../utils/dates.js';
import { scheduleProblem, settleSchedule } from './schedules.js';
import { errorsOf, problem } from './results.js';

const newEvent = (app, fields) => ({
  id: app.device.newId(),
  ...EVENT_DEFAULTS,
  createdAt: new Date().toISOString(),
  ...fields,
});

// The type can be deleted while Undo is on offer, and no event may outlive its type.
function commitUndoably({ store }, typeId, changes) {
  return { undo: undoWhile(() => store.data().eventTypes.get(typeId), store.commit(changes)) };
}

export const newEventDraft = ({ eventTypes }, date) => ({
  typeId: eventTypes.size === 1 ? eventTypes.all()[0].id : null,
  date,
  note: '',
  repeats: false,
  schedule: null,
});

export const draftOfEvent = ({ id, typeId, date, note, schedule }, today) => ({
  id,
  typeId,
  date: schedule?.first ?? date,
  note,
  repeats: schedule !== null,
  schedule: schedule && editableSchedule(schedule, today),
});

// Until its days are chosen, a repeat is weekly on the event's own weekday. It starts on the
// event's date, or on a listed date before that.
export function scheduleOfDraft({ repeats, date, schedule }) {
  if (!repeats) return null;
  const chosen = schedule ?? scheduleOf([patternOfType('weekly', { weekdays: [weekdayOf(date)] })]);
  const [first] = [date, ...datesListedIn(chosen.periods[0])].sort();
  return { ...chosen, first };
}

export function saveEvent(app, draft, scope) {
  const { events, eventTypes } = app.store.data();
  const { typeId } = draft;
  const edited = scheduleOfDraft(draft);
  const errors = errorsOf({
    typeId: !eventTypes.get(typeId) && problem('event.errors.noType'),
    schedule: edited && scheduleProblem(edited),
  });
  if (errors) return { errors };

  const base = events.get(draft.id) ?? newEvent(app, { typeId });
  const stored = base.schedule;
  const { schedule, needsScope } = settleSchedule(app, { kind: 'event', stored, edited, scope });
  if (needsScope) return { needsScope };

  const date = schedule?.first ?? draft.date;
  const event = { ...base, typeId, date, note: draft.note.trim(), schedule };
  return { event, ...commitUndoably(app, base.typeId, [put('events', event)]) };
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
  const toggle = ({ record }) => {
    if (!record.schedule) return drop('events', record.id);
    const schedule = withToggled(record.schedule, date, closuresFor(data, 'event'));
    return put('events', { ...record, schedule });
  };

  const there = ofType(agenda(data, date, date)[0].items);
  if (there.length > 0) return commitUndoably(app, typeId, there.map(toggle));
  const skipped = ofType(itemsTakenOff(data, date)).find(({ movedTo }) => movedTo === null);
  const change = skipped ? toggle(skipped) : put('events', newEvent(app, { typeId, date }));
  return commitUndoably(app, typeId, [change]);
}
