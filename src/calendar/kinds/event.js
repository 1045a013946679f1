import { addDays } from '../../utils/dates.js';
import { eventTypeLook, REPEATING, withTypes } from '../events.js';
import { closuresFor } from '../holidays/holidays.js';
import { markedName } from '../marker.js';
import { isReminderOn } from '../notify.js';
import { nextDates, occurrences } from '../schedule/recurrence.js';
import {
  foldedOnce,
  linkToDay,
  linkToRecord,
  movedFromText,
  repeatedItems,
  searchEntry,
} from './parts.js';

const FIRST_LOOK_BACK_DAYS = 32;

const nameOf = foldedOnce((type) => type.name);
const noteOf = foldedOnce((record) => record.note);

function itemsIn(data, range) {
  const filed = [REPEATING, ...range.months].flatMap((group) => data.events.group(group));
  return withTypes(data, filed).flatMap((each) =>
    each.record.schedule ? repeatedItems(each, data, range) : { ...each, date: each.record.date },
  );
}

// Looks back over ever longer stretches, as far as the day on which the event began.
function lastDate({ date: began, schedule }, today, closures) {
  for (let days = FIRST_LOOK_BACK_DAYS; ; days *= 4) {
    const from = addDays(today, -days);
    const last = occurrences(schedule, from, today, closures).at(-1);
    if (last || from <= began) return last?.date;
  }
}

function datesAround(today, record, closures) {
  if (!record.schedule) return [record.date];
  const next = nextDates(record.schedule, addDays(today, 1), 1, closures);
  const dates = [lastDate(record, today, closures), ...next].filter(Boolean);
  return dates.length > 0 ? dates : [record.date];
}

function entries(data, today) {
  const closures = closuresFor(data, 'event');
  return withTypes(data, data.events.all()).flatMap((each) =>
    datesAround(today, each.record, closures).map((date) =>
      searchEntry({
        ...each,
        date,
        link: linkToDay({ date }),
        title: nameOf(each.type),
        note: noteOf(each.record),
      }),
    ),
  );
}

const title = ({ type }) => type.name;

export const event = {
  label: 'items.kinds.events',
  look: { icon: 'pricetag', colour: 'blue' },
  reads: { tables: ['events', 'eventTypes'], settings: [] },
  itemsIn,
  lookOf: ({ type }) => eventTypeLook(type),
  marker: ({ type }) => ({
    ...markedName(type.mark, type.name),
    colour: type.colour,
    style: 'tinted',
  }),
  title,
  details: (item, t) => [item.record.note, movedFromText(item, t)],
  link: linkToRecord('/event/form'),
  reminder: {
    notifyOf: ({ type }) => type.notify,
    isWanted: ({ eventTypes }) => eventTypes.all().some(({ notify }) => isReminderOn(notify)),
    name: title,
  },
  search: { entries },
  exported: { items: (data) => withTypes(data, data.events.all()) },
  home: null,
};
