// Generated records as format 1 stored them.

import fc from 'fast-check';
import { anyDate, anySchedule } from '../scheduleArbitraries.js';

// Imported one-offs shared this type, and each had its title as the first line of its note.
export const IMPORTED_TYPE = 'imported-dc74176d3173c3a6';

const createdAt = fc.constant('2027-01-01T00:00:00.000Z');
const words = fc.constantFrom('歯医者', 'Piano', '👨‍👩‍👧', '早番', 'Obon');
const wordsOrNone = fc.oneof(fc.constant(''), words);
const time = fc.constantFrom(null, null, '07:00', '20:00');
const notify = fc.record({ dayBefore: time, sameDay: time });
const marked = { mark: fc.constantFrom('A', '夜'), colour: fc.constant('teal'), notify, createdAt };

const numbered = (name, fields, limits) =>
  fc
    .array(fc.record(fields), { maxLength: 3, ...limits })
    .map((records) => records.map((record, at) => ({ id: `${name}-${at}`, ...record })));

const byDate = (record) => fc.uniqueArray(record, { selector: ({ date }) => date });

const mapEach = (lists, change) => lists.map((records) => records.map(change));

export const anyHousehold = fc.record({
  rules: mapEach(
    numbered('rule', {
      garbageType: fc.constantFrom(null, 'burnable', 'cans'),
      label: words,
      schedule: anySchedule,
      ...marked,
    }),
    (rule) => ({ ...rule, kind: rule.garbageType ? 'garbage' : 'duty' }),
  ),
  // Two of them often share a name.
  eventTypes: mapEach(numbered('type', { name: words, ...marked }, { minLength: 3 }), (type, at) =>
    at === 2 ? { ...type, id: IMPORTED_TYPE } : type,
  ),
  events: mapEach(
    numbered('event', {
      typeId: fc.constantFrom('type-0', 'type-1', IMPORTED_TYPE),
      date: anyDate,
      note: fc.array(words, { maxLength: 3 }).map((lines) => lines.join('\n')),
      schedule: fc.option(anySchedule, { freq: 2 }),
      createdAt,
    }),
    (event) => ({ ...event, schedule: event.schedule && { ...event.schedule, first: event.date } }),
  ),
  photos: mapEach(
    numbered('photo', {
      date: anyDate,
      cameraRollId: fc.constantFrom(null, 'ph://1'),
      caption: wordsOrNone,
      takenAt: createdAt,
    }),
    (photo) => ({ ...photo, fileName: `${photo.id}.jpg` }),
  ),
  companyHolidays: byDate(fc.record({ date: anyDate, name: wordsOrNone })),
  birthdays: numbered('birthday', {
    name: words,
    month: fc.constantFrom(1, 2, 12),
    day: fc.constantFrom(1, 15, 29),
    year: fc.constantFrom(null, 1992),
    relation: wordsOrNone,
    memo: wordsOrNone,
  }),
  leave: byDate(
    fc
      .tuple(anyDate, wordsOrNone, fc.constantFrom([1, null], [0.5, null], [0.5, 'morning']))
      .map(([date, note, [amount, half]]) => ({ date, amount, half, note })),
  ),
  todos: mapEach(
    numbered('todo', {
      text: words,
      important: fc.boolean(),
      due: fc.option(anyDate),
      doneOn: fc.option(anyDate, { freq: 2 }),
      createdAt,
    }),
    (todo) => ({ ...todo, done: todo.doneOn !== null, doneAt: todo.doneOn && todo.createdAt }),
  ),
  preferences: fc
    .record(
      {
        birthdayNotify: notify,
        todoNotify: notify,
        yearEndBreak: fc.constant({ from: '12-29', to: '01-03' }),
      },
      { requiredKeys: [] },
    )
    .map((settings) => Object.entries(settings).map(([name, value]) => ({ name, value }))),
});

const keyOf = ({ id, date, index, year, name }) => String(id ?? date ?? index ?? year ?? name);

export const format1Rows = (records) => [
  ...Object.entries(records).flatMap(([kind, list]) =>
    list.map((record) => ({ kind, key: keyOf(record), json: JSON.stringify(record) })),
  ),
  { kind: 'stamp', key: 'stamp', json: '{"format":1,"savedAt":"2027-01-07T01:00:00.000Z"}' },
];
