import { groupInto } from '../../utils/collections.js';
import { IMPORT_LIMITS } from '../importLimits.js';
import { oneLine } from '../oneLine.js';
import { propertiesOf, readComponents, textOf, valueOf } from './components.js';
import { momentsOf, timesOf } from './eventTimes.js';
import { createBudget, PastLimit, UnusableEvent } from './faults.js';
import { readSeries } from './readSeries.js';
import { zonesOf } from './zones.js';

const titleOf = (event) => oneLine(textOf(event, 'summary'));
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

function readReplacement(event, { zoneNamed, budget }) {
  const [[, { range }]] = propertiesOf(event, 'recurrence-id');
  if (range) throw new UnusableEvent('changesLater');
  const [moment] = momentsOf(event, 'recurrence-id', zoneNamed);
  if (isCancelled(event)) return { moment, title: '', days: [] };
  const { start, daysFrom } = timesOf(event, zoneNamed);
  return { moment, title: titleOf(event), days: budget.keep(daysFrom(start.date)) };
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

  // An occurrence that was given another title leaves its series for that title's group.
  const stays = ({ title }) => series.length > 0 && (title === '' || title === titleOf(series[0]));
  const changes = events
    .filter(replacedBy)
    .flatMap(orNamed((event) => readReplacement(event, context)));
  const replacements = changes.map((change) => (stays(change) ? change : { ...change, days: [] }));
  const readEntries = (event) =>
    readSeries(event, replacements, context).map((part) => ({
      title: titleOf(event),
      uid,
      ...part,
    }));
  return [
    ...running.flatMap(orNamed(readEntries)),
    ...changes
      .filter((change) => !stays(change))
      .map(({ title, days }) => ({ title, uid, dates: days })),
  ].filter((entry) => entry.schedule || entry.dates.length > 0);
}

// Gives `{ entries, problems }` or `{ refusal }`. An entry is `{ title, uid }` with a `schedule`,
// or with `dates`. A repeat that had to become dates `isListed`, until `listedUntil` if it goes on.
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
    return { entries, problems };
  } catch (error) {
    if (error instanceof PastLimit) return { refusal: error.message };
    throw error;
  }
}
