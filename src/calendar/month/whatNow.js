// What today's panel tells besides today's own items.

import { sortedBy } from '../../utils/collections.js';
import { addDays } from '../../utils/dates.js';
import { agenda } from '../agenda.js';
import { isOverdue, openTodos } from '../todos/todos.js';

// How far to look for the next collection. The first step nearly always finds one.
const DAYS_AHEAD = [8, 92];

function nextCollection(data, from) {
  for (const days of DAYS_AHEAD) {
    const ahead = agenda(data, from, addDays(from, days), ['garbage']);
    const day = ahead.find(({ items }) => items.length > 0);
    if (day) return day;
  }
  return null;
}

// Tomorrow's garbage and duty as `{ date, items, later }`, or null when there is nothing to tell.
// `later` is the day of the next collection, when tomorrow has none.
export function comingUp(data, today) {
  const date = addDays(today, 1);
  const [tomorrow] = agenda(data, date, date, ['garbage', 'duty']);
  const items = tomorrow.items.filter(({ record }) => !record.shift?.isOff);
  const later = items.some(({ kind }) => kind === 'garbage') ? null : nextCollection(data, date);
  return items.length > 0 || later ? { date, items, later } : null;
}

// Oldest first.
export const overdueItems = (data, today) =>
  sortedBy(
    openTodos(data).filter((todo) => isOverdue(todo, today)),
    ({ due }) => due,
    ({ createdAt }) => createdAt,
    ({ id }) => id,
  ).map((record) => ({ kind: 'todo', date: record.due, record }));
