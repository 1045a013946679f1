import * as v from 'valibot';
import { monthOf } from '../../utils/dates.js';
import { date } from './fields.js';

export const kinds = {
  leave: {
    key: 'date',
    groupOf: (leave) => monthOf(leave.date),
    schema: v.strictObject({
      date,
      amount: v.picklist([1, 0.5]),
      half: v.nullable(v.picklist(['morning', 'afternoon'])),
      note: v.string(),
    }),
  },
};
