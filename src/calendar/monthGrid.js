import { addDays, firstOfMonth, weekdayOf } from '../utils/dates.js';

export const WEEKS_SHOWN = 6;
const MARKERS_SHOWN = 3;

// Always six weeks, so the grid keeps its height from month to month.
export function gridRange(month, weekStart) {
  const first = firstOfMonth(month);
  const from = addDays(first, -((weekdayOf(first) - weekStart + 7) % 7));
  return { from, to: addDays(from, WEEKS_SHOWN * 7 - 1) };
}

export const weekdayColour = (weekday) => ({ 0: 'red', 6: 'blue' })[weekday] ?? null;

export const dayColour = ({ date, national, company }) =>
  national || company ? 'red' : weekdayColour(weekdayOf(date));

// Each kind gets one place before any gets a second. A day's photos share one marker,
// and a finished to-do has none.
export function pickMarkers(items) {
  const ranked = [];
  items.forEach((item, index) => {
    const rank = index - items.findIndex((other) => other.kind === item.kind);
    if (item.kind !== 'doneTodo' && (item.kind !== 'photo' || rank === 0))
      ranked.push({ item, rank });
  });
  const chosen = [...ranked].sort((a, b) => a.rank - b.rank).slice(0, MARKERS_SHOWN);
  return {
    shown: ranked.filter((entry) => chosen.includes(entry)).map((entry) => entry.item),
    hiddenCount: ranked.length - chosen.length,
  };
}
