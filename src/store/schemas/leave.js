import * as v from 'valibot';
import { OTHER_TYPES } from '../../calendar/leave/leave.js';
import { FIRST_YEAR, isDate, LAST_YEAR, monthOf } from '../../utils/dates.js';
import { date, id, wholeNumber } from './fields.js';

export const MAX_LEAVE_DAYS = 365;
export const MAX_DAY_HOURS = 24;

const inHalvesUpTo = (max) => v.pipe(v.number(), v.minValue(0), v.maxValue(max), v.multipleOf(0.5));
const days = inHalvesUpTo(MAX_LEAVE_DAYS);
const dayOfEveryYear = v.custom((value) => typeof value === 'string' && isDate(`2001-${value}`));

// The first step has no start, and each one lasts until the next begins.
const steps = (from, fields) =>
  v.pipe(
    v.array(v.strictObject({ from: v.nullable(from), ...fields })),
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
    schema: v.pipe(
      v.strictObject({
        date,
        // Paid leave is `amount` days and `hours` more.
        amount: v.picklist([1, 0.5, 0]),
        half: v.nullable(v.picklist(['morning', 'afternoon'])),
        hours: wholeNumber(0, MAX_DAY_HOURS),
        other: v.nullable(
          v.strictObject({ type: v.picklist(OTHER_TYPES), amount: v.picklist([1, 0.5]) }),
        ),
        note: v.string(),
      }),
      v.check(({ amount, hours, other }) => amount > 0 || hours > 0 || other !== null),
    ),
  },
  // Only the grants that the user added or changed.
  leaveGrants: {
    key: 'id',
    schema: v.pipe(
      v.strictObject({
        id,
        // Null where a changed grant still follows its proposal.
        date: v.nullable(date),
        days: v.nullable(days),
        // The day on which the law gives the grant that this changes. Null for an added one.
        replaces: v.nullable(date),
        // The hire date when it was saved, which tells one job's grants from another's.
        hiredOn: v.nullable(date),
      }),
      v.check((grant) => grant.replaces !== null || (grant.date !== null && grant.days !== null)),
    ),
  },
};

// Whatever has an `isOn` keeps its values while it is off.
export const settings = {
  // `from` is a fiscal year, and null `days` means no allowance.
  leaveAllowances: {
    schema: steps(wholeNumber(FIRST_YEAR - 1, LAST_YEAR), { days: v.nullable(days) }),
    initial: [{ from: null, days: null }],
  },
  leaveTracking: {
    schema: v.nullable(
      v.strictObject({
        isOn: v.boolean(),
        hiredOn: date,
        workWeeks: steps(date, { days: wholeNumber(1, 5) }),
        // The balance at the end of that day.
        payslip: v.nullable(
          v.strictObject({ isOn: v.boolean(), date, days, hours: inHalvesUpTo(MAX_DAY_HOURS) }),
        ),
        // Null for six months after the hire date.
        firstGrantOn: v.nullable(date),
        // The MM-DD of every later grant. Null for the first one's anniversary.
        commonDate: v.nullable(dayOfEveryYear),
        spendsNewest: v.boolean(),
      }),
    ),
    initial: null,
  },
  hourlyLeave: {
    schema: v.strictObject({
      isOn: v.boolean(),
      // The hours in a working day, before they are rounded up.
      workHours: steps(date, {
        hours: v.pipe(v.number(), v.minValue(1), v.maxValue(MAX_DAY_HOURS)),
      }),
      capDays: days,
    }),
    initial: { isOn: false, workHours: [{ from: null, hours: 8 }], capDays: 5 },
  },
  offersOtherDaysOff: { schema: v.boolean(), initial: false },
};
