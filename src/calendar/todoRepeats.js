// A repeat is `{ every, day }`. `day` is the day of the month that it aims for, so the 31st
// comes back after a shorter month.

import {
  addDays,
  addMonths,
  dayOf,
  isDate,
  lastOfMonth,
  monthOf,
  twoDigits,
} from '../utils/dates.js';

const monthsLater = (count) => (date, day) => {
  const month = addMonths(monthOf(date), count);
  return `${month}-${twoDigits(Math.min(day, dayOf(lastOfMonth(month))))}`;
};

const STEPS = { week: (date) => addDays(date, 7), month: monthsLater(1), year: monthsLater(12) };

export const REPEAT_UNITS = Object.keys(STEPS);

export const repeatFrom = (due, every) => (due && every ? { every, day: dayOf(due) } : null);

// Dates that had passed by the day of the tick are skipped. Null when the calendar ends first.
export function nextDue({ due, repeat, doneOn }) {
  let date = due;
  do date = STEPS[repeat.every](date, repeat.day);
  while (date < doneOn);
  return isDate(date) ? date : null;
}
