import * as v from 'valibot';
import { REPEATING } from '../../calendar/events.js';
import { monthOf } from '../../utils/dates.js';
import { colour, date, id, instant, notify } from './fields.js';
import { schedule } from './schedule.js';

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
    groupOf: (event) => (event.schedule ? REPEATING : monthOf(event.date)),
    schema: v.strictObject({
      id,
      typeId: id,
      date,
      note: v.string(),
      schedule: v.nullable(schedule),
      createdAt: instant,
    }),
  },
};
