import { agenda } from '../calendar/agenda.js';
import { EVENT_DEFAULTS, MAX_EVENT_DAYS } from '../calendar/events.js';
import { closuresFor } from '../calendar/holidays/holidays.js';
import { NO_REMINDER } from '../calendar/notify.js';
import { colourForTitle } from '../calendar/recentEvents.js';
import { patternOfType } from '../calendar/schedule/patterns.js';
import { scheduleOf } from '../calendar/schedule/recurrence.js';
import { datesListedIn } from '../calendar/schedule/dateLists.js';
import { draftOfSchedule } from '../calendar/schedule/scheduleDraft.js';
import { itemsTakenOff } from '../calendar/schedule/takenOff.js';
import { withToggled } from '../calendar/schedule/scheduleExceptions.js';
import { drop, put, setting } from '../store/changes.js';
import { undoWhile } from '../store/undo.js';
import { weekdayOf } from '../utils/dates.js';
import { isSame } from '../utils/merging.js';
import { settleSchedule } from './schedules.js';
import { errorsOf, problem, textProblem } from './results.js';

const MAX_TITLE = 100;

const newEvent = (app, fields) => ({
  id: app.device.newId(),
  ...EVENT_DEFAULTS,
  createdAt: new Date().toISOString(),
  ...fields,
});

// The type can be deleted while Undo is on offer, and no event may outlive its type.
function commitUndoably({ store }, typeId, changes) {
  return {
    undo: undoWhile(() => !typeId || store.data().eventTypes.get(typeId), store.commit(changes)),
  };
}

export const newEventDraft = ({ settings }, date) => ({
  title: '',
  typeId: null,
  colour: null,
  notify: settings.lastEventNotify,
  date,
  days: 1,
  note: '',
  repeats: false,
  schedule: null,
});

export const draftOfEvent = (
  { id, title, typeId, colour, notify, date, days, note, schedule },
  today,
) => ({
  id,
  title,
  typeId,
  colour,
  notify: notify ?? NO_REMINDER,
  days,
  date: schedule?.first ?? date,
  note,
  repeats: schedule !== null,
  schedule: schedule && draftOfSchedule(schedule, today),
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
  const data = app.store.data();
  const { events, eventTypes } = data;
  const { typeId, days } = draft;
  const title = draft.title.trim();
  const edited = scheduleOfDraft(draft);
  const errors = errorsOf({
    title:
      !title && !typeId ? problem('event.errors.noTitle') : textProblem(title, { max: MAX_TITLE }),
    typeId: typeId && !eventTypes.get(typeId) && problem('event.errors.typeGone'),
    days:
      (days < 1 && problem('event.errors.endsEarly')) ||
      (days > MAX_EVENT_DAYS && problem('event.errors.tooLong', { max: MAX_EVENT_DAYS })),
  });
  if (errors) return { errors };

  const base = events.get(draft.id) ?? newEvent(app, { typeId });
  const stored = base.schedule;
  const { schedule, error } = settleSchedule(app, {
    kind: 'event',
    stored,
    edited: edited && { scope, ...edited },
  });
  if (error) return { errors: { schedule: error } };

  const date = schedule?.first ?? draft.date;
  const colour = typeId ? null : (draft.colour ?? colourForTitle(data, title));
  const notify = typeId ? null : draft.notify;
  const event = {
    ...base,
    title,
    typeId: typeId ?? null,
    colour,
    notify,
    date,
    days,
    note: draft.note.trim(),
    schedule,
  };
  const changes = [put('events', event)];
  if (notify && !isSame(notify, base.notify)) changes.push(setting('lastEventNotify', notify));
  return { event, ...commitUndoably(app, base.typeId, changes) };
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
