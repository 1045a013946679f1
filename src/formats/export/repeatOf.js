import { daysApart, monthNumberOf } from '../../utils/dates.js';

// iCalendar's names for the weekdays, from Sunday.
export const ICS_WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const onlyIn = (months) => months.length > 0 && { bymonth: months };

// FREQ=MONTHLY never goes with BYMONTH, as ical.js would then give the first month twice.
const REPEAT_OF = {
  weekly: ({ weekdays, months }) => ({
    rule: { freq: 'WEEKLY', byday: weekdays.map((day) => ICS_WEEKDAYS[day]), ...onlyIn(months) },
  }),
  nthWeekday: ({ weekdays, nth, months }) => ({
    rule: {
      freq: months.length > 0 ? 'YEARLY' : 'MONTHLY',
      byday: nth.flatMap((position) => weekdays.map((day) => position + ICS_WEEKDAYS[day])),
      ...onlyIn(months),
    },
  }),
  everyWeeks: ({ weeks, months }) => ({
    rule: { freq: 'WEEKLY', interval: weeks, ...onlyIn(months) },
  }),
  monthDay: ({ days, months }) =>
    months.length > 0
      ? { rule: { freq: 'MONTHLY', interval: 12, bymonthday: days }, runOf: monthNumberOf }
      : { rule: { freq: 'MONTHLY', bymonthday: days } },
  cycle: ({ start, length, months }) => ({
    rule: { freq: 'DAILY', interval: length, ...onlyIn(months) },
    runOf: (date) => daysApart(start, date) % length,
  }),
};

// A pattern's RRULE, in jCal. Where one series cannot hold all of its dates, `runOf(date)` sorts
// them into runs that each follow the rule from their own start.
export const repeatOf = (pattern) => REPEAT_OF[pattern.type](pattern);
