import { datesOf } from '../../calendar/schedule/recurrence.js';
import { LISTED_DAYS } from '../../formats/importLimits.js';
import { addDays, FIRST_DATE, isDate, LAST_DATE } from '../../utils/dates.js';
import { compareText, firstInOrder } from '../../utils/ordering.js';

export const DATES_SHOWN = 3;

export const soonest = (dates, today) =>
  firstInOrder(
    [...new Set(dates)].filter((date) => date >= today),
    DATES_SHOWN,
    compareText,
  );

// A repeat's dates for two years either side of today, or of its nearest end.
export function datesNear(schedule, today) {
  const [, centre] = [schedule.first ?? FIRST_DATE, today, schedule.last ?? LAST_DATE].sort();
  const dates = datesOf(schedule, addDays(centre, -LISTED_DAYS), addDays(centre, LISTED_DAYS));
  return dates.filter(isDate);
}
