import { distinctInOrder } from '../calendar/schedule/patterns.js';
import { groupInto } from '../utils/collections.js';

// Joins the patterns that differ in nothing but this list.
function joinedOn(field, patterns) {
  const alike = groupInto(patterns, (pattern) => JSON.stringify({ ...pattern, [field]: null }));
  return [...alike.values()].map((group) =>
    field in group[0]
      ? { ...group[0], [field]: distinctInOrder(group.flatMap((pattern) => pattern[field])) }
      : group[0],
  );
}

// The same days in as few patterns as a person would enter: 火1 and 火3 become one.
export const fewestPatterns = (patterns) =>
  ['dates', 'days', 'nth', 'weekdays'].reduce((joined, field) => joinedOn(field, joined), patterns);
