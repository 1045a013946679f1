import {
  addDays,
  addMonths,
  DAYS_IN_EVERY_MONTH,
  LAST_DATE,
  monthOf,
  notAfter,
} from '../../utils/dates.js';
import { markOf } from '../automaticLook.js';

export const MAX_EVENT_DAYS = 366;

// What an event has unless it says otherwise. One with a type takes its colour and reminder from it.
export const EVENT_DEFAULTS = {
  title: '',
  typeId: null,
  colour: null,
  notify: null,
  days: 1,
  note: '',
  schedule: null,
  visitNotes: [],
};

export const isImportedId = (id) => id.startsWith('imported-');

// The store files an event under the month of its first day, or else under one of these names.
export const REPEATING = 'repeating';
const LONG = 'long';

export function groupOfEvent({ schedule, days, date }) {
  if (schedule) return REPEATING;
  return days > DAYS_IN_EVERY_MONTH ? LONG : monthOf(date);
}

// Every event that may have a day in those months, which follow one another.
export const eventsNear = ({ events }, months) => [
  ...[REPEATING, LONG, ...months].flatMap((group) => events.group(group)),
  ...events.group(addMonths(months[0], -1)).filter(({ days }) => days > 1),
];

export const lastDayOf = ({ date, days }) => notAfter(addDays(date, days - 1), LAST_DATE);

// Each event as `{ kind, record, type }`, where `type` may be null. One whose type has gone is
// left out.
export const withTypes = ({ eventTypes }, events) =>
  events
    .map((record) => ({
      kind: 'event',
      record,
      type: record.typeId && eventTypes.get(record.typeId),
    }))
    .filter(({ type }) => type !== undefined);

export const eventTypeLook = ({ mark, colour }) => ({ mark, colour });

export const eventTitle = ({ record, type }) => record.title || type.name;

export const eventNotify = ({ record, type }) => (type ?? record).notify;

export const eventLook = ({ record, type }) =>
  type ? eventTypeLook(type) : { mark: markOf({ name: record.title }), colour: record.colour };

// A visit is one time that an event takes place, on one day or several.
// Each day of a turn's band stands by itself.
export const firstDayOfVisit = ({ date, span, turn }) => (span && !turn ? span.first : date);

// A visit goes by the day that its repeat gave it, so its note follows it through a move.
export const originOfVisit = (item) => item.movedFrom ?? firstDayOfVisit(item);

export function noteOfVisit(item) {
  const { note, visitNotes } = item.record;
  return visitNotes.find(({ date }) => date === originOfVisit(item))?.note ?? note;
}
