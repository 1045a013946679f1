import ICAL from 'ical.js';
import { repeatChoices } from '../../../src/calendar/todos/todoRepeats.js';
import { todoDateLine } from '../../../src/calendar/todos/todos.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { exportCalendar } from '../../../src/services/exporting.js';
import {
  addTodo,
  deleteTodo,
  rewordTodo,
  setTodoDone,
  setTodoDue,
  setTodoImportant,
  setTodoRepeat,
  skipMissedDates,
} from '../../../src/services/todos.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

const t = translatorFor('en');
let app;
const stored = () => app.store.data().todos.all();
const open = () => stored().filter(({ done }) => !done);

function addRepeating(due, every) {
  const { id } = addTodo(app, 'Rent', { due }).todo;
  setTodoRepeat(app, id, every);
  return app.store.data().todos.get(id);
}

async function exportedDates(count) {
  await exportCalendar(app, ['todo']);
  const text = Buffer.from(app.device.files.shared.at(-1).bytes).toString();
  const series = ICAL.Component.fromString(text).getAllSubcomponents('vevent');
  const all = series.flatMap((each) => {
    const dates = new ICAL.Event(each, { exceptions: [] }).iterator();
    return Array.from({ length: count }, () => dates.next().toString());
  });
  return all.sort().slice(0, count);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00'), advanceTimers: true });
  app = await startTestApp();
});

test.each([
  ['week', ['2027-12-24', '2027-12-31', '2028-01-07']],
  ['month', ['2027-01-15', '2027-02-15', '2027-03-15']],
  ['month', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']],
  ['month', ['2027-01-30', '2027-02-28', '2027-03-30', '2027-04-30']],
  ['month', ['2028-01-29', '2028-02-29', '2028-03-29']],
  ['monthEnd', ['2027-04-30', '2027-05-31']],
  ['year', ['2027-03-31', '2028-03-31']],
  ['year', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
])('every %s gives %j, tick by tick and in an export', async (every, dates) => {
  addRepeating(dates[0], every);
  expect(await exportedDates(dates.length)).toEqual(dates);
  const later = dates.slice(1);
  expect(later.map(() => setTodoDone(app, open()[0].id, true).next.due)).toEqual(later);
  expect([stored().length, open().length]).toEqual([dates.length, 1]);
});

test('missed months come one by one with their star, and each says which it was', () => {
  setTodoImportant(app, addRepeating('2026-10-27', 'month').id, true);
  for (const due of ['2026-11-27', '2026-12-27', '2027-01-27']) {
    expect(setTodoDone(app, open()[0].id, true).next).toMatchObject({ important: true, due });
  }
  const november = stored().find(({ due }) => due === '2026-11-27');
  expect(todoDateLine(november, '2027-01-07', t).text).toBe('Done Jan 7 · for Nov 27, 2026');
});

test('missed dates can be skipped, with Undo, and the day of the month holds', () => {
  const todo = addRepeating('2026-09-30', 'monthEnd');
  const { undo } = skipMissedDates(app, todo.id);
  expect(stored()).toEqual([{ ...todo, due: '2027-01-31' }]);
  undo();
  expect(stored()).toEqual([todo]);
});

test('the choices are in plain words, and the present one keeps its own day', () => {
  const choices = repeatChoices({ due: '2027-02-28', repeat: { every: 'month', day: 30 } }, t);
  expect(choices.map(({ label }) => label)).toEqual([
    'Does not repeat',
    'Every week on Sunday',
    'Every month on the 30th',
    'Every month on the last day',
    'Every year on February 28',
  ]);
});

test('a repeat ends with the calendar', () => {
  setTodoDone(app, addRepeating('2099-12-31', 'week').id, true);
  expect(open()).toEqual([]);
});

test('unticking takes the next one back, also after a restart, and so does Undo', async () => {
  const todo = addRepeating('2027-01-31', 'month');
  setTodoDone(app, todo.id, true).undo();
  expect(stored()).toEqual([todo]);

  setTodoDone(app, todo.id, true);
  app = await restartTestApp(app);
  setTodoDone(app, todo.id, false);
  expect(stored()).toEqual([todo]);
});

test.each([
  ['reworded', (id) => rewordTodo(app, id, 'Rent, now 82,000')],
  ['ticked', (id) => setTodoDone(app, id, true)],
  ['deleted', (id) => deleteTodo(app, id)],
])('once the next one is %s, unticking leaves it so and starts no second repeat', (_, change) => {
  const todo = addRepeating('2027-01-31', 'month');
  change(setTodoDone(app, todo.id, true).next.id);
  const others = stored().filter(({ id }) => id !== todo.id);
  setTodoDone(app, todo.id, false);
  expect(new Set(stored())).toEqual(new Set([{ ...todo, repeat: null }, ...others]));
});

test('a repeat starts today without a date, follows a new date, and ends with it', () => {
  const { id, due } = addRepeating(null, 'month');
  expect(due).toBe('2027-01-07');
  setTodoDue(app, id, '2027-01-25');
  expect(stored()).toMatchObject([{ repeat: { every: 'month', day: 25 } }]);
  setTodoDue(app, id, null);
  expect(stored()).toMatchObject([{ repeat: null }]);
});
