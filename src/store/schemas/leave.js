import * as v from 'valibot';
import { FIRST_YEAR, LAST_YEAR, monthOf } from '../../utils/dates.js';
import { date, id, wholeNumber } from './fields.js';

export const MAX_LEAVE_DAYS = 365;

const days = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_LEAVE_DAYS), v.multipleOf(0.5));

// The first step has no start, and each one lasts until the next begins.
const steps = (from, value) =>
  v.pipe(
    v.array(v.strictObject({ from: v.nullable(from), days: value })),
    v.check(
      ([first, ...later]) =>
        first?.from === null &&
        later.every(
          (step, index) => step.from !== null && (index === 0 || step.from > later[index - 1].from),
        ),
    ),
  );

export const tables = {
  leave: {
    label: 'items.leave',
    key: 'date',
    groupOf: (leave) => monthOf(leave.date),
    schema: v.strictObject({
      date,
      amount: v.picklist([1, 0.5]),
      half: v.nullable(v.picklist(['morning', 'afternoon'])),
      note: v.string(),
    }),
  },
  // Only the grants that the user added or changed. `replaces` is the date that was proposed.
  leaveGrants: {
    key: 'id',
    schema: v.strictObject({ id, date, days, replaces: v.nullable(date) }),
  },
};

export const settings = {
  // `from` is a fiscal year, and null `days` means no allowance.
  leaveAllowances: {
    schema: steps(wholeNumber(FIRST_YEAR - 1, LAST_YEAR), v.nullable(days)),
    initial: [{ from: null, days: null }],
  },
  leaveTracking: {
    schema: v.nullable(
      v.strictObject({
        hiredOn: date,
        workWeeks: steps(date, wholeNumber(1, 5)),
        // The balance at the end of that day.
        payslip: v.nullable(v.strictObject({ date, days })),
      }),
    ),
    initial: null,
  },
};
