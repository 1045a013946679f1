// A span is `{ from, to }`, both included. Null is no limit.

import { earliest, firstOfMonth, lastOfMonth, latest, monthOf } from '../../utils/dates.js';

export const ALL_DATES = { from: null, to: null };

export const isWithin = ({ from, to }, date) => date >= (from ?? date) && date <= (to ?? date);

export const spanOfDates = (dates) => ({ from: earliest(dates), to: latest(dates) });

export function monthsOf(dates) {
  const { from, to } = spanOfDates(dates);
  return { from: firstOfMonth(monthOf(from)), to: lastOfMonth(monthOf(to)) };
}
