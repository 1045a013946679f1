import { sortedBy } from '../../utils/collections.js';
import { addDays, daysApart, isDate, weekdayOf, yearOf } from '../../utils/dates.js';
import { isHolidayOn, isWorkingDay, nationalHolidaysOf } from './holidays.js';

const SHORTEST_RUN = 3;
const WEEKEND = [6, 0];

// 'holiday', 'weekend', or null for a day that is worked.
export function dayOffKind(data, date) {
  if (isWorkingDay(data, date)) return null;
  if (isHolidayOn(data, date)) return 'holiday';
  return WEEKEND.includes(weekdayOf(date)) ? 'weekend' : null;
}

// Where a date stands in a run of three or more weekend days and holidays: `{ day, length }`.
export function daysOffAround(data, date) {
  const isOff = (day) => isDate(day) && dayOffKind(data, day);
  function endTowards(step) {
    let end = date;
    while (isOff(addDays(end, step))) end = addDays(end, step);
    return end;
  }
  if (!isOff(date)) return null;
  const first = endTowards(-1);
  const length = daysApart(first, endTowards(1)) + 1;
  return length >= SHORTEST_RUN ? { day: daysApart(first, date) + 1, length } : null;
}

export function nationalHolidayAfter(data, date) {
  const later = [yearOf(date), yearOf(date) + 1]
    .flatMap((year) => nationalHolidaysOf(data, year))
    .filter((holiday) => holiday.date > date);
  return sortedBy(later, (holiday) => holiday.date)[0] ?? null;
}
