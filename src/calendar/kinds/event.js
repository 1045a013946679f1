import { daysApart } from '../../utils/dates.js';
import {
  eventLook,
  eventNotify,
  eventsNear,
  eventTitle,
  firstDayOfVisit,
  noteOfVisit,
  withTypes,
} from '../events/events.js';
import { notedVisits, visitDaysBetween } from '../events/eventVisits.js';
import { closuresFor } from '../holidays/holidays.js';
import { markedName } from '../month/marker.js';
import { isReminderOn } from '../reminders/notify.js';
import { plainRepeatText } from '../schedule/plainRepeats.js';
import { withSkipped } from '../schedule/scheduleExceptions.js';
import { eventEntries } from './eventSearch.js';
import { movedFromText } from './parts.js';

function itemsIn(data, { from, to, months }) {
  const closures = closuresFor(data, 'event');
  return withTypes(data, eventsNear(data, months)).flatMap((each) =>
    visitDaysBetween(each.record, from, to, closures).map((day) => ({ ...each, ...day })),
  );
}

const marker = ({ record, type, span }) => ({
  ...(record.title ? { words: record.title, brief: type?.mark } : markedName(type.mark, type.name)),
  colour: (type ?? record).colour,
  style: span ? 'solid' : 'tinted',
});

const dayOfSpanText = ({ date, span }, t) =>
  span &&
  t('event.dayOf', {
    day: daysApart(span.first, date) + 1,
    days: daysApart(span.first, span.last) + 1,
  });

const details = (item, t) => [
  dayOfSpanText(item, t),
  noteOfVisit(item) || (item.record.title && item.type?.name),
  movedFromText(item, t),
];

// A repeat opens at the visit that was tapped.
const link = (item) => ({
  pathname: '/event/form',
  params: { id: item.record.id, ...(item.record.schedule && { date: firstDayOfVisit(item) }) },
});

const hasReminder = ({ notify }) => notify !== null && isReminderOn(notify);

// A visit with a note of its own leaves its repeat, and goes out as an event by itself.
function exportedItems(data) {
  const closures = closuresFor(data, 'event');
  return withTypes(data, data.events.all()).flatMap((item) => {
    const { record } = item;
    const noted = notedVisits(record, closures);
    const skip = (schedule, { date }) => withSkipped(schedule, date, closures);
    return [
      { schedule: noted.reduce(skip, record.schedule) },
      ...noted.map(({ date, own }) => ({
        ...own,
        id: `${record.id}-${date}`,
        date,
        schedule: null,
      })),
    ].map((fields) => ({ ...item, record: { ...record, ...fields } }));
  });
}

export const event = {
  label: 'items.kinds.events',
  look: { icon: 'pricetag', colour: 'blue' },
  reads: { tables: ['events', 'eventTypes'], settings: [] },
  itemsIn,
  lookOf: eventLook,
  marker,
  title: eventTitle,
  details,
  link,
  widgetName: eventTitle,
  series: {
    table: 'events',
    wording: () => ({ edit: 'event.edit' }),
    text: (record, _, t) => plainRepeatText(record, t),
  },
  reminder: {
    notifyOf: (item) => (item.date === firstDayOfVisit(item) ? eventNotify(item) : null),
    isWanted: ({ eventTypes, events }) =>
      eventTypes.all().some(hasReminder) || events.all().some(hasReminder),
    name: eventTitle,
  },
  search: { entries: eventEntries },
  exported: {
    items: exportedItems,
    entry: ({ record }) => ({ detail: record.note, days: record.days }),
  },
  home: null,
};
