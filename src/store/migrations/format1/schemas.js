// Format 1 as it was released. It shares no schema with today's, so that it can never change.

import * as v from 'valibot';
import { isDate } from '../../../utils/dates.js';

const { array, nullable, strictObject: object } = v;
const oneOf = (words) => v.picklist(words.split(' '));
const between = (min, max, step = 1) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max), v.multipleOf(step));

const text = v.string();
const flag = v.boolean();
const id = v.pipe(text, v.nonEmpty());
const date = v.custom(isDate);
const instant = v.pipe(text, v.isoTimestamp());
const time = nullable(v.pipe(text, v.isoTime()));
const notify = object({ dayBefore: time, sameDay: time });
const colour = oneOf('orange gold green teal blue violet plum red grey ink');
const year = between(1900, 2099);
const month = between(1, 12);
const days = between(0, 365, 0.5);
const monthDay = v.custom((value) => typeof value === 'string' && isDate(`2000-${value}`));
const garbageType = oneOf(
  'burnable landfill cans plasticBottles paper other plasticPackaging glassBottles cardboard cloth hazardous gardenWaste bulky',
);

const areInOrder = ([first, ...later]) =>
  first?.from === null &&
  later.every(({ from }, at) => from !== null && (at === 0 || from > later[at - 1].from));
const steps = (from, fields) =>
  v.pipe(array(object({ from: nullable(from), ...fields })), v.check(areInOrder));

const weekdays = array(between(0, 6));
const months = array(month);
const upTo = (max) => array(v.union([between(1, max), v.literal(-1)]));
const variants = (field, options) =>
  v.variant(
    field,
    Object.entries(options).map(([name, fields]) =>
      object({ [field]: v.literal(name), ...fields }),
    ),
  );

const pattern = variants('type', {
  weekly: { weekdays, months },
  nthWeekday: { weekdays, nth: upTo(5), months },
  everyWeeks: { start: date, weeks: between(1, 52), months },
  monthDay: { days: upTo(31), months },
  cycle: { start: date, length: between(1, 366), on: array(between(1, 366)), months },
  dates: { dates: array(date) },
});

const schedule = object({
  periods: steps(date, { patterns: array(pattern), onHolidays: oneOf('keep skip move') }),
  first: nullable(date),
  last: nullable(date),
  exceptions: array(object({ from: nullable(date), to: nullable(date) })),
});

const SETTINGS = {
  weekStart: between(0, 1),
  fiscalStartMonth: month,
  language: oneOf('system en ja'),
  theme: oneOf('system light dark'),
  reportErrors: flag,
  monthView: oneOf('grid journal'),
  journalShowsGarbage: flag,
  openedReminders: array(text),
  lastBackupAt: nullable(instant),
  holidaysUpdatedAt: nullable(instant),
  pendingPhotoDate: nullable(date),
  yearEndBreak: nullable(object({ from: monthDay, to: monthDay })),
  birthdayNotify: notify,
  todoNotify: notify,
  leaveAllowances: steps(between(1899, 2099), { days: nullable(days) }),
  leaveTracking: nullable(
    object({
      hiredOn: date,
      workWeeks: steps(date, { days: between(1, 5) }),
      payslip: nullable(object({ date, days })),
    }),
  ),
};

// The first field is the key.
const table = (fields, ...checks) => ({
  key: Object.keys(fields)[0],
  schema: v.pipe(object(fields), ...checks.map((check) => v.check(check))),
});

const marked = { mark: text, colour, notify, createdAt: instant };

export const TABLES = {
  rules: table(
    {
      id,
      kind: oneOf('garbage duty'),
      garbageType: nullable(garbageType),
      label: text,
      schedule,
      ...marked,
    },
    (rule) => (rule.kind === 'duty') === (rule.garbageType === null),
  ),
  eventTypes: table({ id, name: text, ...marked }),
  events: table({
    id,
    typeId: id,
    date,
    note: text,
    schedule: nullable(schedule),
    createdAt: instant,
  }),
  photos: table({
    id,
    date,
    fileName: v.pipe(text, v.regex(/^[\w-]+\.\w+$/)),
    cameraRollId: nullable(text),
    caption: text,
    takenAt: instant,
  }),
  companyHolidays: table({ date, name: text }),
  holidayYears: table({ year, holidays: array(object({ date, name: text, nameJa: text })) }),
  birthdays: table({
    id,
    name: text,
    month,
    day: between(1, 31),
    year: nullable(year),
    relation: text,
    memo: text,
  }),
  leave: table({
    date,
    amount: v.picklist([1, 0.5]),
    half: nullable(oneOf('morning afternoon')),
    note: text,
  }),
  leaveGrants: table({ id, date, days, replaces: nullable(date) }),
  todos: table({
    id,
    text,
    important: flag,
    done: flag,
    due: nullable(date),
    createdAt: instant,
    doneAt: nullable(instant),
    doneOn: nullable(date),
  }),
  memos: table({ index: between(0, 2), title: text, body: text, updatedAt: instant }),
  setAside: table({ id: text, kind: text, key: text, text }),
  preferences: {
    key: 'name',
    schema: variants(
      'name',
      Object.fromEntries(Object.entries(SETTINGS).map(([name, value]) => [name, { value }])),
    ),
  },
};
