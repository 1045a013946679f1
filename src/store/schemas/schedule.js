import * as v from 'valibot';
import { LAST } from '../../calendar/schedule/patterns.js';
import { date, wholeNumber } from './fields.js';

export const MAX_WEEKS_APART = 52;
export const MAX_CYCLE_DAYS = 366;
export const ON_HOLIDAYS = ['keep', 'skip', 'move'];

const weekdays = v.array(wholeNumber(0, 6));
const positions = (max) => v.array(v.union([wholeNumber(1, max), v.literal(LAST)]));

// An empty `months` means all year.
const repeating = (type, fields) =>
  v.strictObject({ type: v.literal(type), ...fields, months: v.array(wholeNumber(1, 12)) });

const pattern = v.variant('type', [
  repeating('weekly', { weekdays }),
  repeating('nthWeekday', { weekdays, nth: positions(5) }),
  repeating('everyWeeks', { start: date, weeks: wholeNumber(1, MAX_WEEKS_APART) }),
  repeating('monthDay', { days: positions(31) }),
  repeating('cycle', {
    start: date,
    length: wholeNumber(1, MAX_CYCLE_DAYS),
    on: v.array(wholeNumber(1, MAX_CYCLE_DAYS)),
  }),
  v.strictObject({ type: v.literal('dates'), dates: v.array(date) }),
]);

const period = v.strictObject({
  from: v.nullable(date),
  patterns: v.array(pattern),
  onHolidays: v.picklist(ON_HOLIDAYS),
});

// The first period has no start, and each one lasts until the next begins.
const coverAllTime = (periods) =>
  periods[0]?.from === null &&
  periods.slice(1).every(({ from }, index) => from > (periods[index].from ?? ''));

export const schedule = v.strictObject({
  periods: v.pipe(v.array(period), v.check(coverAllTime)),
  first: v.nullable(date),
  last: v.nullable(date),
  exceptions: v.array(v.strictObject({ from: v.nullable(date), to: v.nullable(date) })),
});
