import { groupInto } from '../../utils/collections.js';
import { IMPORT_LIMITS } from '../importLimits.js';
import { oneLine } from '../oneLine.js';
import { propertiesOf, readComponents, textOf, valueOf } from './components.js';
import { momentsOf, timesOf } from './eventTimes.js';
import { createBudget, PastLimit, UnusableEvent } from './faults.js';
import { readSeries } from './readSeries.js';
import { zonesOf } from './zones.js';

const titleOf = (event) => oneLine(textOf(event, 'summary'));
const noteOf = (event) => textOf(event, 'description').trim();
const revisionOf = (event) => Number.parseInt(valueOf(event, 'sequence'), 10) || 0;
const replacedBy = (event) => textOf(event, 'recurrence-id');

const isCancelled = (event) =>
  /^cancell?ed$/i.test(textOf(event, 'status')) ||
  (event.parent !== null && /^cancel$/i.test(textOf(event.parent, 'method')));

// Some towns give all their events one UID, so only a higher SEQUENCE replaces an event.
const latestRevisions = (events) =>
  [...groupInto(events, replacedBy).values()].flatMap((revisions) => {
    const latest = revisions.reduce((most, event) => Math.max(most, revisionOf(event)), -Infinity);
    return revisions.filter((event) => revisionOf(event) === latest);
  });

// What a changed occurrence leaves unsaid, it shares with its series.
const wordsOf = (event, ofSeries = { title: '', note: '' }) => ({
  title: titleOf(event) || ofSeries.title,
  note: noteOf(event) || ofSeries.note,
});

function readChange(event, seriesWords, { zoneNamed, budget }) {
  const [[, { range }]] = propertiesOf(event, 'recurrence-id');
  if (range && !/^thisandfuture$/i.test(range)) throw new UnusableEvent('unknownRepeat');
  const [moment] = momentsOf(event, 'recurrence-id', zoneNamed);
  const times = isCancelled(event) ? null : timesOf(event, zoneNamed);
  return {
    moment,
    times,
    words: wordsOf(event, seriesWords),
    days: times ? budget.keep(times.daysFrom(times.start.date)) : [],
    isOnward: Boolean(range && seriesWords),
  };
}

// Events that share a UID are a series and the occurrences of it that were changed.
function readRelated(uid, events, context, problems) {
  const orNamed = (read) => (event) => {
    try {
      if (event.isDamaged) throw new UnusableEvent('damagedEvent');
      return read(event);
    } catch (error) {
      if (!(error instanceof UnusableEvent)) throw error;
      problems.push({ line: event.line, title: titleOf(event), reason: error.message });
      return [];
    }
  };
  const series = events.filter((event) => !replacedBy(event));
  const running = series.filter((event) => !isCancelled(event));
  if (series.length > 0 && running.length === 0) return [];

  const seriesWords = series[0] && wordsOf(series[0]);
  const changes = events
    .filter(replacedBy)
    .flatMap(orNamed((event) => readChange(event, seriesWords, context)));
  const onward = changes.filter(({ isOnward }) => isOnward);
  const single = changes.filter(({ isOnward }) => !isOnward);

  // An occurrence that was given words of its own leaves its series, so that it can keep them.
  const stays = ({ words }) =>
    words.title === seriesWords?.title && words.note === seriesWords.note;
  const replacements = single.map((change) => (stays(change) ? change : { ...change, days: [] }));
  const readEntries = (event) => {
    const words = wordsOf(event);
    const parts = readSeries(event, { replacements, onward }, context);
    return parts.map((part) => ({ ...words, uid, ...part }));
  };
  return [
    ...running.flatMap(orNamed(readEntries)),
    ...single
      .filter((change) => !stays(change))
      .map(({ words, days }) => ({ ...words, uid, dates: days })),
  ].filter((entry) => entry.schedule || entry.dates.length > 0);
}

// Gives `{ entries, problems }` or `{ refusal }`. An entry is `{ title, note, uid }` with a `schedule`
// or `dates`. A repeat that had to become dates `isListed`, until `listedUntil` if it goes on.
export function readCalendar(text, today) {
  const components = readComponents(text);
  if (!components) return { refusal: 'cutOff' };
  const events = components.filter(({ name }) => name === 'vevent');
  if (events.length > IMPORT_LIMITS.events) return { refusal: 'tooManyEvents' };

  const budget = createBudget();
  const context = { today, budget, zoneNamed: zonesOf(components, budget) };
  const problems = [];
  try {
    const entries = [
      ...groupInto(events, (event) => textOf(event, 'uid') || event).values(),
    ].flatMap((related) =>
      readRelated(textOf(related[0], 'uid'), latestRevisions(related), context, problems),
    );
    // Each date becomes an event with its own copy of the words.
    for (const { title, note, dates } of entries) {
      budget.write((title.length + note.length) * (dates?.length ?? 1));
    }
    return { entries, problems };
  } catch (error) {
    if (error instanceof PastLimit) return { refusal: error.message };
    throw error;
  }
}
