import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { toggleEventOn } from '../../../src/services/events.js';
import { eventTypeDraft, saveEventType } from '../../../src/services/eventTypes.js';
import { draftOfRule, saveRule, toggleRuleDate } from '../../../src/services/rules.js';
import { put } from '../../../src/store/changes.js';
import { allDay, calendarOf } from '../../support/calendarFiles.js';
import {
  daysShowing,
  importFile,
  in2027,
  moveToDay,
  startAppWith,
} from '../../support/importing.js';
import { anEvent, anEventType, aRule, weekly } from '../../support/records.js';

const BURNABLE = '燃えるごみ';
const table = (cell, category = BURNABLE) => `地名,センター,${category}\n本町,,${cell}`;
const rulesOf = (app) => app.store.data().rules.all();
const inJanuary = (app, title = BURNABLE) => daysShowing(app, title, '2027-01-01', '2027-01-20');

const MIXED_CALENDAR = calendarOf([
  allDay(BURNABLE, '2026-12-07', 'RRULE:FREQ=WEEKLY', 'EXDATE:20270111', 'RDATE:20270112'),
  allDay('早番', '2027-01-05'),
  allDay('夏季休暇', '2027-08-13', 'DURATION:P3D'),
  allDay('A yoga class with a very long name', '2026-12-02', 'UID:yoga', 'RRULE:FREQ=WEEKLY'),
  allDay('Dentist', '2027-01-20'),
]);

test.each([
  ['a table', table('月 木')],
  ['a table of dates', table('20261228 20270111 20270301')],
  ['a calendar', MIXED_CALENDAR],
  ['a list', '2027/8/13〜16 夏季休暇'],
])('%s adds nothing a second time, even weeks later, and Undo takes all back', async (_, file) => {
  const app = await startAppWith();
  const { undo } = await importFile(app, file, { yearEndBreak: { from: '12-31', to: '01-03' } });
  const afterFirst = app.store.data();
  await importFile(app, file);
  moveToDay(app, '2027-02-10');
  await importFile(app, file);
  expect(app.store.data()).toBe(afterFirst);

  undo();
  const { rules, events, eventTypes, companyHolidays, settings } = app.store.data();
  expect([rules, events, eventTypes, companyHolidays].map(({ size }) => size)).toEqual([
    0, 0, 0, 0,
  ]);
  expect(settings.yearEndBreak).toBeNull();
});

test('what the user renamed, moved or chose is recognised', async () => {
  const app = await startAppWith();
  await importFile(app, MIXED_CALENDAR, { roles: { 早番: 'event', 夏季休暇: 'duty' } });
  const { rules, events, eventTypes } = app.store.data();
  app.store.commit([
    ...rules.all().map((rule) => put('rules', { ...rule, label: 'Mine' })),
    ...eventTypes.all().map((type) => put('eventTypes', { ...type, name: 'Mine' })),
    ...events.all().map((event) => put('events', { ...event, date: '2027-05-05', note: 'Mine' })),
  ]);
  expect((await importFile(app, MIXED_CALENDAR)).undo).toBeUndefined();
});

test('next year’s dates extend the rule, and last year’s file then changes nothing', async () => {
  const app = await startAppWith();
  await importFile(app, table('20270104 20270329'));
  await importFile(app, table('20270405 20271227'));
  expect(rulesOf(app)).toHaveLength(1);
  expect(daysShowing(app, BURNABLE)).toEqual(in2027('01-04 03-29 04-05 12-27'));
  expect((await importFile(app, table('20270104 20270329'))).undo).toBeUndefined();
});

test('next year’s repeat extends the rule without a seam', async () => {
  const year = (start, until) =>
    calendarOf([allDay(BURNABLE, start, `RRULE:FREQ=WEEKLY;UNTIL=${until}`)]);
  const app = await startAppWith();
  await importFile(app, year('2026-04-06', '20270331'));
  await importFile(app, year('2027-04-05', '20280331'));
  expect(rulesOf(app).map(({ schedule }) => schedule)).toEqual([
    scheduleOf([weekly(1)], { first: '2026-04-06', last: '2028-03-31' }),
  ]);
});

test('new days apply from today, keep the user’s edits, and say which dates go', async () => {
  const app = await startAppWith();
  const notify = { dayBefore: '20:00', sameDay: null };
  await importFile(app, table('月 金'), { notify });
  const [{ id }] = rulesOf(app);
  toggleRuleDate(app, id, '2027-01-15');
  const edited = app.store.data().rules.get(id);

  const { items, undo } = await importFile(app, table('火 金'));
  expect(inJanuary(app)).toEqual(in2027('01-01 01-04 01-08 01-12 01-19'));
  expect(rulesOf(app)).toMatchObject([{ id, notify }]);
  expect(items[0].replaces.lost.slice(0, 2)).toEqual(in2027('01-11 01-18'));
  undo();
  expect(rulesOf(app)).toEqual([edited]);
});

test.each([
  ['2027-01-15', '01-04 01-11 01-19'],
  ['2026-01-01', '01-04 01-12 01-19'],
])('an update asked for from %s never reaches the past', async (changesFrom, days) => {
  const app = await startAppWith();
  await importFile(app, table('月'));
  await importFile(app, table('火'), { changesFrom });
  expect(inJanuary(app)).toEqual(in2027(days));
});

test('a file of a few dates decides only the days between them', async () => {
  const app = await startAppWith();
  await importFile(app, table('月'));
  await importFile(app, table('20270109 20270112'));
  expect(inJanuary(app)).toEqual(in2027('01-04 01-09 01-12 01-18'));
});

test('two dates far apart are added, and push out nothing', async () => {
  const app = await startAppWith();
  await importFile(app, table('月'));
  await importFile(app, table('20270109 20271230'));
  expect(inJanuary(app)).toEqual(in2027('01-04 01-09 01-11 01-18'));
  expect((await importFile(app, table('20270109 20271230'))).undo).toBeUndefined();
});

test('a listed date on a holiday is kept, though the repeat before it skipped holidays', async () => {
  const app = await startAppWith({
    rules: [aRule({ schedule: scheduleOf([weekly(1)], { onHolidays: 'skip' }) })],
  });
  await importFile(app, table('20270111 20270118'));
  expect(inJanuary(app)).toEqual(in2027('01-04 01-11 01-18'));
});

test('the user’s own burnable rule is updated, but another kind of paper is not', async () => {
  const schedule = scheduleOf([weekly(2)], { onHolidays: 'skip' });
  const app = await startAppWith({
    rules: [aRule({ schedule }), aRule({ garbageType: 'paper', label: '新聞' })],
  });
  await importFile(app, table('月,水', '燃やすごみ,雑誌'));
  expect(
    rulesOf(app)
      .map(({ label }) => label)
      .sort(),
  ).toEqual(['新聞', '燃やすごみ', '雑誌']);
  // The 11th is Coming of Age Day.
  expect(inJanuary(app, '燃やすごみ')).toEqual(in2027('01-05 01-18'));
});

test('a series that was changed and ended is updated from today', async () => {
  const yoga = (...lines) => calendarOf([allDay('Yoga', '2027-01-01', 'UID:yoga', ...lines)]);
  const app = await startAppWith();
  await importFile(app, yoga('RRULE:FREQ=WEEKLY;BYDAY=FR'));
  await importFile(app, yoga('RRULE:FREQ=WEEKLY;BYDAY=SA;UNTIL=20270123', 'EXDATE:20270116'));
  expect(app.store.data().events.size).toBe(1);
  expect(daysShowing(app, 'Yoga')).toEqual(in2027('01-01 01-09 01-23'));
});

test('a series that its calendar split in two keeps every date', async () => {
  const yoga = (uid, date, end = '') =>
    allDay('Yoga', date, `UID:${uid}`, `RRULE:FREQ=WEEKLY${end}`);
  const app = await startAppWith();
  await importFile(app, calendarOf([yoga('a', '2027-01-01')]));
  const fridays = daysShowing(app, 'Yoga');
  await importFile(
    app,
    calendarOf([yoga('a', '2027-01-01', ';UNTIL=20270204'), yoga('b', '2027-02-05')]),
  );
  expect(daysShowing(app, 'Yoga')).toEqual(fridays);
});

test('Undo leaves an imported rule that has been edited', async () => {
  const app = await startAppWith();
  const { undo } = await importFile(app, table('20270301'));
  toggleRuleDate(app, app.store.data().rules.all()[0].id, '2027-03-02');
  undo();
  expect(daysShowing(app, BURNABLE)).toEqual(in2027('03-01 03-02'));
});

test('Undo leaves an imported type that has been given an event by hand', async () => {
  const app = await startAppWith();
  const { undo } = await importFile(
    app,
    calendarOf([allDay('Yoga', '2027-01-01', 'RRULE:FREQ=WEEKLY')]),
  );
  toggleEventOn(app, app.store.data().eventTypes.all()[0].id, '2027-01-12');
  undo();
  expect(daysShowing(app, 'Yoga')).toEqual(['2027-01-12']);
});

test('events go into the user’s type of that name, beside those entered by hand', async () => {
  const type = anEventType();
  const app = await startAppWith({ eventTypes: [type], events: [anEvent({ typeId: type.id })] });
  const { items } = await importFile(
    app,
    calendarOf(in2027('01-20 02-17').map((date) => allDay('Hospital', date))),
  );
  expect(items).toMatchObject([{ count: 2, added: 1 }]);
  expect(app.store.data().eventTypes.all()).toEqual([type]);
});

test('what is imported can be saved again in its form', async () => {
  const app = await startAppWith();
  await importFile(app, MIXED_CALENDAR);
  await importFile(app, table('水1:4 6; 水2:5 20270301', `${'びん・'.repeat(30)}缶`));
  const data = app.store.data();
  const results = [
    ...data.rules.all().map((rule) => saveRule(app, draftOfRule(rule))),
    ...data.eventTypes
      .all()
      .map((type) => saveEventType(app, { id: type.id, ...eventTypeDraft(data, type) })),
  ];
  expect(results.map(({ errors }) => errors)).toEqual(Array(5).fill(undefined));
});
