import { range } from '../../utils/collections.js';
import { addMonths, monthOf } from '../../utils/dates.js';
import { compareText, firstInOrder } from '../../utils/ordering.js';
import { fold } from '../../utils/searchText.js';
import { leastUsedColour } from '../automaticLook.js';
import { eventLook, eventsNear, withTypes, isImportedId } from './events.js';

const RECENT_COUNT = 8;
// Only events this near to the day count, so that years of records cost no more than one.
const MONTHS_AROUND = 6;

const newestFirst = (left, right) =>
  compareText(right.createdAt, left.createdAt) || compareText(left.id, right.id);

// One import would push out every title that the user typed.
const wasTyped = ({ id, title }) => title !== '' && !isImportedId(id);

// Tables never change in place, so the answer holds from one keystroke to the next.
const lastAnswers = new WeakMap();

function newestByTitle(data, date) {
  const month = monthOf(date);
  if (lastAnswers.get(data.events)?.month !== month) {
    const months = range(-MONTHS_AROUND, MONTHS_AROUND).map((count) => addMonths(month, count));
    const newest = new Map();
    for (const event of eventsNear(data, months).filter(wasTyped)) {
      const known = newest.get(event.title);
      if (!known || newestFirst(event, known) < 0) newest.set(event.title, event);
    }
    const recent = firstInOrder([...newest.values()], RECENT_COUNT, newestFirst);
    lastAnswers.set(data.events, { month, newest, recent });
  }
  return lastAnswers.get(data.events);
}

// The newest event of each of the latest titles, as `{ record, type }`.
export const recentEvents = (data, date) => withTypes(data, newestByTitle(data, date).recent);

// A title keeps the colour that it last had, and a new one differs from the recent ones.
export const colourForTitle = (data, title, date) =>
  newestByTitle(data, date).newest.get(title.trim())?.colour ??
  leastUsedColour(
    data,
    recentEvents(data, date).map((each) => eventLook(each).colour),
  );

// A recent title completes what was typed, or goes in front of it. Nothing typed is lost.
export function withRecentTitle(typed, title) {
  if (fold(title).includes(fold(typed.trim()))) return title;
  return fold(typed).includes(fold(title)) ? typed : `${title} ${typed.trim()}`;
}
