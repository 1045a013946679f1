// A span is `{ from, to }`, both included. Null is no limit.

import { firstOfMonth, lastOfMonth, monthOf } from '../../utils/dates.js';

export const ALL_DATES = { from: null, to: null };

export const isWithin = ({ from, to }, date) => date >= (from ?? date) && date <= (to ?? date);

export const spanOfDates = (dates) => ({
  from: dates.reduce((first, date) => (date < first ? date : first), dates[0]),
  to: dates.reduce((last, date) => (date > last ? date : last), dates[0]),
});

export function monthsOf(dates) {
  const { from, to } = spanOfDates(dates);
  return { from: firstOfMonth(monthOf(from)), to: lastOfMonth(monthOf(to)) };
}
