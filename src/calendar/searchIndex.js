import { addDays, localDate } from '../utils/dates.js';
import { searchable } from '../utils/searchText.js';
import { nextBirthdays } from './birthdays.js';
import { closuresFor } from './holidays/holidays.js';
import { nextDates, occurrences } from './schedule/recurrence.js';

const NO_TEXT = searchable('');
const FIRST_LOOK_BACK_DAYS = 32;

// Records never change in place, so each is folded once for as long as it lives.
function foldedOnce(textOf) {
  const kept = new WeakMap();
  return (record) => {
    if (!kept.has(record)) kept.set(record, searchable(textOf(record)));
    return kept.get(record);
  };
}

const nameOf = foldedOnce((record) => record.name ?? record.text ?? record.caption ?? record.title);
const noteOf = foldedOnce((record) => record.note ?? record.body);
const birthdayNoteOf = foldedOnce(({ relation, memo }) =>
  [relation, memo].filter(Boolean).join(' · '),
);

const entry = (kind, record, date, title, note = NO_TEXT, type = null) => ({
  kind,
  record,
  date,
  title,
  note,
  type,
});

// Looks back over ever longer stretches, as far as the day on which the event began.
function lastDate({ date: began, schedule }, today, closures) {
  for (let days = FIRST_LOOK_BACK_DAYS; ; days *= 4) {
    const from = addDays(today, -days);
    const last = occurrences(schedule, from, today, closures).at(-1);
    if (last || from <= began) return last?.date;
  }
}

function eventDates(event, today, closures) {
  if (!event.schedule) return [event.date];
  const next = nextDates(event.schedule, addDays(today, 1), 1, closures);
  const dates = [lastDate(event, today, closures), ...next].filter(Boolean);
  return dates.length > 0 ? dates : [event.date];
}

function eventEntries(data, today) {
  const closures = closuresFor(data, 'event');
  return data.events.all().flatMap((event) => {
    const type = data.eventTypes.get(event.typeId);
    if (!type) return [];
    return eventDates(event, today, closures).map((date) =>
      entry('event', event, date, nameOf(type), noteOf(event), type),
    );
  });
}

function todoEntry(todo) {
  const date = (todo.done ? todo.doneOn : todo.due) ?? localDate(new Date(todo.createdAt));
  return entry(todo.done ? 'doneTodo' : 'todo', todo, date, nameOf(todo));
}

const memoEntry = (memo) =>
  entry('memo', memo, localDate(new Date(memo.updatedAt)), nameOf(memo), noteOf(memo));

const ENTRIES_BY_TABLE = {
  events: eventEntries,
  photos: ({ photos }) =>
    photos
      .all()
      .filter((photo) => photo.caption !== '')
      .map((photo) => entry('photo', photo, photo.date, nameOf(photo))),
  todos: ({ todos }) => todos.all().map(todoEntry),
  birthdays: ({ birthdays }, today) =>
    nextBirthdays(birthdays.all(), today).map(({ record, date }) =>
      entry('birthday', record, date, nameOf(record), birthdayNoteOf(record)),
    ),
  memos: ({ memos }) => memos.all().map(memoEntry),
  leave: ({ leave }) =>
    leave.all().map((day) => entry('leave', day, day.date, NO_TEXT, noteOf(day))),
  companyHolidays: ({ companyHolidays }) =>
    companyHolidays.all().map((day) => entry('companyHoliday', day, day.date, nameOf(day))),
};

export const SEARCHED_TABLES = Object.keys(ENTRIES_BY_TABLE);

// Gives `entriesOf(table)`, which lists `{ kind, record, date, title, note, type }` and does its
// work on the first call. `title` and `note` are searchable, and hold the user's own words only.
export function createSearchIndex(data, today) {
  const built = {};
  return (table) => (built[table] ??= ENTRIES_BY_TABLE[table](data, today));
}
