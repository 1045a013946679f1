import * as v from 'valibot';
import { groupOfEvent, MAX_EVENT_DAYS } from '../../calendar/events/events.js';
import { NO_REMINDER } from '../../calendar/reminders/notify.js';
import { colour, date, id, instant, notify, wholeNumber } from './fields.js';
import { schedule } from './schedule.js';

// A type lends its events its name, colour and reminder. Any other event has all three itself.
const hasOneLook = (event) =>
  event.typeId === null
    ? event.title !== '' && event.colour !== null && event.notify !== null
    : event.colour === null && event.notify === null;

export const tables = {
  eventTypes: {
    label: 'items.kinds.eventTypes',
    key: 'id',
    schema: v.strictObject({
      id,
      name: v.string(),
      mark: v.string(),
      colour,
      notify,
      createdAt: instant,
    }),
  },
  events: {
    label: 'items.kinds.events',
    key: 'id',
    groupOf: groupOfEvent,
    schema: v.pipe(
      v.strictObject({
        id,
        title: v.string(),
        typeId: v.nullable(id),
        colour: v.nullable(colour),
        notify: v.nullable(notify),
        date,
        days: wholeNumber(1, MAX_EVENT_DAYS),
        note: v.string(),
        schedule: v.nullable(schedule),
        visitNotes: v.array(v.strictObject({ date, note: v.string() })),
        createdAt: instant,
      }),
      v.check(hasOneLook),
    ),
  },
};

export const settings = {
  // The reminder that the next event without a type starts with.
  lastEventNotify: { schema: notify, initial: NO_REMINDER, isIncidental: true },
};
