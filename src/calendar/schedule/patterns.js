import { groupInto, sortedBy } from '../../utils/collections.js';
import {
  dayOf,
  daysApart,
  lengthOfMonth,
  firstOfMonth,
  monthNumberOf,
  monthOf,
  weekdayOf,
  yearOf,
} from '../../utils/dates.js';
import { oncePerObject } from '../../utils/remembering.js';

// As an nth weekday or a day of the month: the last one.
export const LAST = -1;

export const distinctInOrder = (values) =>
  sortedBy(new Set(values), (value) => (value === LAST ? Infinity : value));

const FIELDS = {
  weekly: ['weekdays', 'months'],
  nthWeekday: ['weekdays', 'nth', 'months'],
  dates: ['dates'],
  everyWeeks: ['start', 'weeks', 'months'],
  monthDay: ['days', 'months'],
  cycle: ['start', 'length', 'on', 'months'],
};

const BLANK = {
  weekdays: [],
  nth: [],
  dates: [],
  weeks: 2,
  days: [],
  length: 4,
  on: [],
  months: [],
};

export const PATTERN_TYPES = Object.keys(FIELDS);

// Takes from `known` the fields that the type has. The rest start blank, except for `start`.
export const patternOfType = (type, known) => ({
  type,
  ...Object.fromEntries(FIELDS[type].map((field) => [field, known?.[field] ?? BLANK[field]])),
});

export const isDateList = (pattern) => pattern.type === 'dates';

// A shift's list has thousands of dates.
const byMonth = oncePerObject((dates) => groupInto(dates, monthOf));
const listedIn = (dates, month) => byMonth(dates).get(month) ?? [];

// Each does its date arithmetic once for a month, and gives a test of plain day numbers.
const DAY_TESTS = {
  weekly({ weekdays }, month) {
    const shift = weekdayOf(firstOfMonth(month)) - 1;
    return (day) => weekdays.includes((day + shift) % 7);
  },
  nthWeekday({ weekdays, nth }, month, lastDay) {
    const isWeekday = DAY_TESTS.weekly({ weekdays }, month);
    return (day) =>
      isWeekday(day) &&
      (nth.includes(Math.ceil(day / 7)) || (day + 7 > lastDay && nth.includes(LAST)));
  },
  dates: ({ dates }, month) => DAY_TESTS.monthDay({ days: listedIn(dates, month).map(dayOf) }),
  everyWeeks: ({ start, weeks }, month) =>
    DAY_TESTS.cycle({ start, length: weeks * 7, on: [1] }, month),
  monthDay({ days }, month, lastDay) {
    return (day) => days.includes(day) || (day === lastDay && days.includes(LAST));
  },
  cycle({ start, length, on }, month) {
    const shift = daysApart(start, firstOfMonth(month)) - 1;
    return (day) => day + shift >= 0 && on.includes(((day + shift) % length) + 1);
  },
};

// Tells whether any of the patterns falls on a day number of the month.
export function dayTestFor(patterns, month) {
  const monthNumber = monthNumberOf(month);
  const lastDay = lengthOfMonth(yearOf(month), monthNumber);
  const tests = patterns
    .filter(({ months }) => !months?.length || months.includes(monthNumber))
    .map((pattern) => DAY_TESTS[pattern.type](pattern, month, lastDay));
  return tests.length === 1 ? tests[0] : (day) => tests.some((test) => test(day));
}

const signatureOf = (pattern) =>
  Object.entries(pattern)
    .map(([field, value]) => `${field}=${[value].flat().sort()}`)
    .sort()
    .join();

const repeatsIn = (patterns) =>
  [...new Set(patterns.filter((each) => !isDateList(each)).map(signatureOf))].sort().join(';');

// In whatever order their parts were entered. Lists of dates do not count.
export const repeatAlike = (patterns, others) => repeatsIn(patterns) === repeatsIn(others);
