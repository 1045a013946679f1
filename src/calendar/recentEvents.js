import { compareText, firstInOrder } from '../utils/ordering.js';
import { fold } from '../utils/searchText.js';
import { leastUsedColour } from './automaticLook.js';
import { eventLook, withTypes, isImportedId } from './events.js';

const RECENT_COUNT = 8;

const newestFirst = (left, right) =>
  compareText(right.createdAt, left.createdAt) || compareText(left.id, right.id);

// One import would push out every title that the user typed.
const wasTyped = ({ id, title }) => title !== '' && !isImportedId(id);

// Tables never change in place, so each is gone through once.
const newestByTable = new WeakMap();

function newestByTitle(events) {
  if (!newestByTable.has(events)) {
    const newest = new Map();
    for (const event of events.all().filter(wasTyped)) {
      const known = newest.get(event.title);
      if (!known || newestFirst(event, known) < 0) newest.set(event.title, event);
    }
    const recent = firstInOrder([...newest.values()], RECENT_COUNT, newestFirst);
    newestByTable.set(events, { newest, recent });
  }
  return newestByTable.get(events);
}

// The newest event of each of the latest titles, as `{ record, type }`.
export const recentEvents = (data) => withTypes(data, newestByTitle(data.events).recent);

// A title keeps the colour that it last had, and a new one differs from the recent ones.
export const colourForTitle = (data, title) =>
  newestByTitle(data.events).newest.get(title.trim())?.colour ??
  leastUsedColour(
    data,
    recentEvents(data).map((each) => eventLook(each).colour),
  );

// A recent title completes what was typed, or goes in front of it. Nothing typed is lost.
export function withRecentTitle(typed, title) {
  if (fold(title).includes(fold(typed.trim()))) return title;
  return fold(typed).includes(fold(title)) ? typed : `${title} ${typed.trim()}`;
}
