import { groupInto } from '../../utils/collections.js';
import { groupPaced } from '../../utils/progress.js';
import { IMPORT_LIMITS } from '../importLimits.js';
import { oneLine } from '../plainText.js';
import { propertiesOf, readComponents, textOf, valueOf } from './components.js';
import { dayOfMoment, momentsOf, timesOf } from './eventTimes.js';
import { createBudget, PastLimit, UnusableEvent } from './faults.js';
import { readSeries } from './readSeries.js';
import { zonesOf } from './zones.js';

const OUTLOOKS_CANCELLED = /^(?:cancell?ed|キャンセル済み|取り消し済み?) ?[:：] ?/i;

const titleOf = (event) => oneLine(textOf(event, 'summary'));
const noteOf = (event) => textOf(event, 'description').trim();
const revisionOf = (event) => Number.parseInt(valueOf(event, 'sequence'), 10) || 0;
const replacedBy = (event) => textOf(event, 'recurrence-id');

const isCancelled = (event) =>
  /^cancell?ed$/i.test(textOf(event, 'status')) ||
  (event.parent !== null && /^cancel$/i.test(textOf(event.parent, 'method')));

// Some towns give all their events one UID, so only a higher SEQUENCE replaces an event.
const latestRevisions = (events) =>
  events.length === 1
    ? events
    : [...groupInto(events, replacedBy).values()].flatMap((revisions) => {
        const latest = revisions.reduce(
          (most, event) => Math.max(most, revisionOf(event)),
          -Infinity,
        );
        return revisions.filter((event) => revisionOf(event) === latest);
      });

// What a changed occurrence leaves unsaid, it shares with its series.
const wordsOf = (event, series) => ({
  title: titleOf(event) || (series ? titleOf(series) : ''),
  note: noteOf(event) || (series ? noteOf(series) : ''),
});

function readChange(event, series, { zoneNamed }) {
  const [[, { range }]] = propertiesOf(event, 'recurrence-id');
  if (range && !/^thisandfuture$/i.test(range)) throw new UnusableEvent('unknownRepeat');
  const [moment] = momentsOf(event, 'recurrence-id', zoneNamed);
  const times = isCancelled(event) ? null : timesOf(event, zoneNamed);
  const words = wordsOf(event, series);
  // One with words or a length of its own leaves its series, so that it can keep them.
  const isAlike = () =>
    words.title === titleOf(series) &&
    words.note === noteOf(series) &&
    times.length.days === timesOf(series, zoneNamed).length.days;
  return {
    moment,
    times,
    words,
    day: times && times.dayOf(times.start.date),
    leaves: Boolean(times) && !(series && isAlike()),
    isOnward: Boolean(range && series),
  };
}

// Events that share a UID are a series and the occurrences of it that were changed.
function readRelated(events, context, { problems, cancelled }) {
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
  const uid = textOf(events[0], 'uid');
  const series = events.filter((event) => !replacedBy(event));
  const running = series.filter((event) => !isCancelled(event));
  const callOff = (title, moments, fields) =>
    cancelled.push({
      title: title.replace(OUTLOOKS_CANCELLED, ''),
      dates: moments.map(dayOfMoment),
      ...fields,
    });
  if (series.length > 0 && running.length === 0) {
    const cancel = (event) =>
      callOff(titleOf(event), momentsOf(event, 'dtstart', context.zoneNamed), {
        uid,
        isSeries: Boolean(valueOf(event, 'rrule')),
      });
    series.forEach(orNamed(cancel));
    return [];
  }

  const changes = events
    .filter(replacedBy)
    .flatMap(orNamed((event) => readChange(event, series[0], context)));
  const onward = changes.filter(({ isOnward }) => isOnward);
  const single = changes.filter(({ isOnward }) => !isOnward);
  // An occurrence that is sent without its series leaves its day in whatever was imported of that.
  for (const { words, moment } of series.length === 0 ? single : [])
    callOff(words.title, [moment], { uid: `${uid}/${moment.date}` });
  const replacements = single.map(({ moment, day, leaves }) => ({
    moment,
    day: leaves ? null : day,
  }));
  const readEntries = (event) => {
    const { title, note } = wordsOf(event);
    const mark = textOf(event, 'x-tsukimekuri-mark');
    const isRevised = revisionOf(event) > 0;
    const parts = readSeries(event, { replacements, onward }, context);
    const { undecoded } = event;
    return parts.map((part) => ({ title, note, uid, mark, isRevised, undecoded, ...part }));
  };
  return [
    ...running.flatMap(orNamed(readEntries)),
    ...single
      .filter(({ leaves }) => leaves)
      .map(({ words, moment, times, day }) => ({
        ...words,
        ...times.length,
        uid: `${uid}/${moment.date}`,
        dates: [day],
      })),
  ].filter((entry) => entry.schedule || entry.dates.length > 0);
}

async function readEvents(components, { today, progress }) {
  const events = components.filter(({ name }) => name === 'vevent');
  const byUid = await groupPaced(events, (event) => textOf(event, 'uid') || event, progress);
  const budget = createBudget();
  const context = { today, budget, zoneNamed: zonesOf(components, budget) };
  const reading = { entries: [], problems: [], cancelled: [] };
  function add(related) {
    for (const entry of readRelated(latestRevisions(related), context, reading)) {
      const count = entry.dates?.length ?? 1;
      budget.keep(count * entry.days);
      // Each date becomes an event with its own copy of the words.
      budget.write(count * (entry.title.length + entry.note.length));
      reading.entries.push(entry);
    }
  }
  await progress.each([...byUid.values()], add, 0.4);
  return reading;
}

// Gives `{ heading, entries, problems }` and each `cancelled` event's `{ uid, title, dates,
// isSeries }`, or `{ refusal }`.
export async function readCalendar(text, context) {
  const eventCount = text.match(/^begin: ?vevent/gim)?.length ?? 0;
  if (eventCount > IMPORT_LIMITS.events) return { refusal: 'tooManyEvents' };
  const components = await readComponents(text, context.progress, 0.6);
  if (!components) return { refusal: 'cutOff' };
  try {
    const heading = components[0] ? textOf(components[0], 'x-wr-calname') : '';
    return { heading, ...(await readEvents(components, context)) };
  } catch (error) {
    if (error instanceof PastLimit) return { refusal: error.message };
    throw error;
  }
}
