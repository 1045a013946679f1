import fc from 'fast-check';
import { LAST } from '../../src/calendar/schedule/patterns.js';
import { ON_HOLIDAYS } from '../../src/store/schemas/schedule.js';
import { range } from '../../src/utils/collections.js';
import { addDays, datesBetween } from '../../src/utils/dates.js';
import { aCompanyHoliday } from './records.js';

// Short enough for dates to collide, and it holds New Year, a leap day, Golden Week and both of
// New York's clock changes.
export const SPAN = { from: '2027-10-25', to: '2028-05-15' };

const BUSY_DATES = [
  ...datesBetween('2027-12-28', '2028-01-11'),
  ...datesBetween('2028-04-28', '2028-05-08'),
];

export const anyDate = fc.oneof(
  fc.constantFrom(...datesBetween(SPAN.from, SPAN.to)),
  fc.constantFrom(...BUSY_DATES),
);

const someOf = (values) => fc.subarray(values, { minLength: 1 });
const weekdays = someOf(range(0, 6));
const months = fc.oneof(fc.constant([]), someOf(range(1, 12)));
const repeating = (type, fields) => fc.record({ type: fc.constant(type), ...fields, months });
const dateOrNone = fc.option(anyDate, { freq: 2 });

const anyPattern = fc.oneof(
  repeating('weekly', { weekdays }),
  repeating('nthWeekday', { weekdays, nth: someOf([LAST, ...range(1, 5)]) }),
  repeating('everyWeeks', { start: anyDate, weeks: fc.integer({ min: 1, max: 6 }) }),
  repeating('monthDay', { days: someOf([LAST, ...range(1, 31)]) }),
  fc.integer({ min: 1, max: 40 }).chain((length) =>
    repeating('cycle', {
      start: anyDate,
      length: fc.constant(length),
      on: someOf(range(1, length)),
    }),
  ),
  fc.record({ type: fc.constant('dates'), dates: fc.uniqueArray(anyDate, { minLength: 1 }) }),
);

export const anyPeriod = (from = fc.constant(null)) =>
  fc.record({
    from,
    patterns: fc.array(anyPattern, { minLength: 1, maxLength: 3 }),
    onHolidays: fc.constantFrom(...ON_HOLIDAYS),
  });

const laterPeriods = fc
  .uniqueArray(anyPeriod(anyDate), { maxLength: 2, selector: ({ from }) => from })
  .map((periods) => [...periods].sort((a, b) => a.from.localeCompare(b.from)));

export const anySchedule = fc.record({
  periods: fc.tuple(anyPeriod(), laterPeriods).map((periods) => periods.flat()),
  first: dateOrNone,
  last: dateOrNone,
  exceptions: fc.uniqueArray(
    fc.record({ from: fc.option(anyDate), to: dateOrNone }).filter(({ from, to }) => from !== to),
    { maxLength: 4, selector: ({ from, to }) => from ?? to },
  ),
});

const closure = fc
  .tuple(anyDate, fc.nat(8))
  .map(([start, days]) =>
    datesBetween(start, addDays(start, days)).map((date) => aCompanyHoliday({ id: date, date })),
  );

// Company holidays and a year-end break, in the form that `dataOf` takes.
export const anyClosures = fc.record({
  companyHolidays: fc.array(closure, { maxLength: 3 }).map((runs) => runs.flat()),
  settings: fc.record({
    yearEndBreak: fc.option(
      fc.record({
        from: fc.constantFrom('12-29', '12-31', '01-01'),
        to: fc.constantFrom('01-01', '01-03', '01-10'),
      }),
    ),
  }),
});
