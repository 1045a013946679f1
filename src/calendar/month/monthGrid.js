import { addDays, firstOfMonth, startOfWeek, weekdayOf } from '../../utils/dates.js';

export const WEEKS_SHOWN = 6;

// Always six weeks, so the grid keeps its height from month to month.
export function gridRange(month, weekStart) {
  const from = startOfWeek(firstOfMonth(month), weekStart);
  return { from, to: addDays(from, WEEKS_SHOWN * 7 - 1) };
}

export const weekdayColour = (weekday) => ({ 0: 'red', 6: 'blue' })[weekday] ?? null;

export const dayColour = ({ date, national, company }) =>
  national || company ? 'red' : weekdayColour(weekdayOf(date));
