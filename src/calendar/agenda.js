import { groupInto, sortedBy } from '../utils/collections.js';
import { datesBetween, monthNumberOf, monthOf, yearOf } from '../utils/dates.js';
import { birthdayIn } from './birthdays.js';
import { closuresFor, nationalHolidayOn } from './holidays/holidays.js';
import { occurrences } from './schedule/recurrence.js';

// The store files repeating events under this name instead of a month.
export const REPEATING = 'repeating';

const KIND_ORDER = ['garbage', 'duty', 'leave', 'event', 'birthday', 'todo', 'photo', 'doneTodo'];

function repeatingItems(data, from, to) {
  const expand = (kind, record) =>
    occurrences(record.schedule, from, to, closuresFor(data, kind)).map(({ date, movedFrom }) => ({
      kind,
      date,
      record,
      movedFrom,
    }));
  return [
    ...data.rules.all().flatMap((rule) => expand(rule.kind, rule)),
    ...data.events.group(REPEATING).flatMap((event) => expand('event', event)),
  ];
}

function itemsOfMonth(data, month) {
  const dated = (kind, table) =>
    table.group(month).map((record) => ({ kind, date: record.date, record }));
  return [
    ...dated('leave', data.leave),
    ...dated('event', data.events),
    ...dated('photo', data.photos),
    ...data.birthdays.group(monthNumberOf(month)).flatMap((record) => {
      const birthday = birthdayIn(record, yearOf(month));
      return birthday ? [{ kind: 'birthday', record, ...birthday }] : [];
    }),
    ...data.todos
      .group(month)
      .map((record) =>
        record.done
          ? { kind: 'doneTodo', date: record.doneOn, record }
          : { kind: 'todo', date: record.due, record },
      ),
  ];
}

function withEventType(data, item) {
  if (item.kind !== 'event') return [item];
  const type = data.eventTypes.get(item.record.typeId);
  return type ? [{ ...item, type }] : [];
}

const inDisplayOrder = (items) =>
  sortedBy(
    items,
    ({ kind }) => KIND_ORDER.indexOf(kind),
    ({ record }) => record.createdAt ?? record.takenAt ?? record.name,
    ({ record }) => record.id,
  );

// The one answer to "what is on this day": `{ date, national, company, items }` for each date.
// An item is `{ kind, date, record }`, with `type` on events, `age` on birthdays and `movedFrom`
// on anything that repeats.
export function agenda(data, from, to) {
  const dates = datesBetween(from, to);
  const months = [...new Set(dates.map(monthOf))];
  const items = [
    ...repeatingItems(data, from, to),
    ...months.flatMap((month) => itemsOfMonth(data, month)),
  ].flatMap((item) => withEventType(data, item));
  const itemsByDate = groupInto(items, (item) => item.date);

  return dates.map((date) => ({
    date,
    national: nationalHolidayOn(data, date),
    company: data.companyHolidays.get(date) ?? null,
    items: inDisplayOrder(itemsByDate.get(date) ?? []),
  }));
}

export const itemKey = ({ kind, date, record }) => `${kind}:${record.id ?? date}`;

const TABLES = [
  'rules',
  'eventTypes',
  'events',
  'leave',
  'photos',
  'birthdays',
  'todos',
  'companyHolidays',
  'holidayYears',
];

// With the year-end break, these are all that `agenda` reads.
export const calendarTables = (data) =>
  Object.fromEntries(TABLES.map((kind) => [kind, data[kind]]));
