// A draft is an event as its form holds it. A null `colour` is chosen on saving. `repeat` is
// 'never', a name in PLAIN_REPEATS or 'custom', and `schedule` outlives a passing 'never'.

import { EVENT_DEFAULTS } from '../../calendar/events/events.js';
import { isDateList } from '../../calendar/schedule/patterns.js';
import {
  PLAIN_REPEATS,
  plainRepeatOf,
  repeatSuiting,
} from '../../calendar/schedule/plainRepeats.js';
import { scheduleOf } from '../../calendar/schedule/recurrence.js';
import { draftOfSchedule, withPeriod, withStart } from '../../calendar/schedule/scheduleDraft.js';

export function draftOfEvent(event, { data, today }) {
  const { id, title, typeId, days, note, schedule } = event;
  // An event that leaves its type goes on looking and ringing as it did.
  const { colour, notify } = data.eventTypes.get(typeId) ?? event;
  const shown = schedule && draftOfSchedule(schedule, today);
  const date = shown?.first ?? event.date;
  return {
    id,
    title,
    typeId,
    colour,
    notify: notify ?? data.settings.lastEventNotify,
    date,
    days,
    note,
    repeat: schedule ? (plainRepeatOf(schedule, date) ?? 'custom') : 'never',
    schedule: shown,
  };
}

export const newEventDraft = (data, date) => draftOfEvent({ ...EVENT_DEFAULTS, date }, { data });

// The fields that change with the repeat. A custom one starts from the one before, or else weekly.
export function repeatChange({ date, schedule }, repeat) {
  if (repeat === 'never') return { repeat, schedule };
  const current = schedule ?? scheduleOf(PLAIN_REPEATS.weekly.patterns(date), { first: date });
  if (repeat === 'custom') return { repeat, schedule: current };
  const name = repeatSuiting(date, repeat);
  const patterns = PLAIN_REPEATS[name].patterns(date);
  return { repeat: name, schedule: withPeriod(current, { patterns, onHolidays: 'keep' }) };
}

// The fields that change with the date. A plain repeat is worked out from it again.
export function dateChange({ repeat, schedule }, date, today) {
  const moved = { date, schedule: schedule && withStart(schedule, date, today) };
  return { date, ...repeatChange(moved, repeat) };
}

// What the draft's repeat is saved from. A visit that is already on the calendar stays when it
// begins to repeat, and picked dates come on top of the event's own.
export function scheduleOfDraft({ repeat, date, schedule }, stored) {
  if (repeat === 'never') return null;
  if (stored?.schedule) return schedule;
  const keepsDate = Boolean(stored) || schedule.periods[0].patterns.every(isDateList);
  return { ...schedule, keeps: keepsDate ? [date] : [] };
}
