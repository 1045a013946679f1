import fc from 'fast-check';
import { countTodos, orderTodos, todoDateLine } from '../../../src/calendar/todos/todos.js';
import { translatorFor } from '../../../src/i18n/index.js';
import {
  addTodo,
  clearFinishedTodos,
  deleteTodo,
  rewordTodo,
  setTodoDone,
  setTodoDue,
  setTodoImportant,
} from '../../../src/services/todos.js';
import { aTodo, dataOf } from '../../support/records.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

const TODAY = '2027-01-07';
const onDay = (day) => `2027-01-0${day}T00:00:00.000Z`;

describe('the order of to-dos', () => {
  test('is important and open, then open, then done, each by creation', () => {
    const { todos } = dataOf({
      todos: [
        aTodo({ text: 'starred but done', done: true, important: true, createdAt: onDay(2) }),
        aTodo({ text: 'newer', createdAt: onDay(4) }),
        aTodo({ text: 'newer star', important: true, createdAt: onDay(6) }),
        aTodo({ text: 'done', done: true, createdAt: onDay(1) }),
        aTodo({ text: 'older', createdAt: onDay(3) }),
        aTodo({ text: 'older star', important: true, createdAt: onDay(5) }),
      ],
    });
    expect(orderTodos(todos.all()).map((todo) => todo.text)).toEqual([
      'older star',
      'newer star',
      'older',
      'newer',
      'done',
      'starred but done',
    ]);
  });
});

test('only open to-dos whose day has passed count as overdue', () => {
  const todos = [
    aTodo(),
    aTodo({ due: TODAY }),
    aTodo({ due: '2027-01-06' }),
    aTodo({ due: '2027-01-06', done: true }),
  ];
  expect(countTodos(todos, TODAY)).toEqual({ open: 3, overdue: 1, done: 1 });
});

test.each([
  [{}, undefined],
  [{ due: TODAY }, 'Due today'],
  [{ due: '2027-01-08' }, 'Due tomorrow'],
  [{ due: '2027-01-26' }, 'Due Jan 26'],
  [{ due: '2028-01-31', repeat: { every: 'month', day: 31 } }, 'Due Jan 31, 2028 · Every month'],
  [{ due: '2026-12-28' }, 'Overdue, was due Dec 28, 2026'],
  [{ due: '2026-12-28', done: true, doneOn: '2027-01-05' }, 'Done Jan 5'],
])('the line under %j is %s', (fields, text) => {
  expect(todoDateLine(aTodo(fields), TODAY, translatorFor('en'))?.text).toBe(text);
});

describe('the to-do service', () => {
  let app;
  let todo;
  const stored = () => app.store.data().todos.all();

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-01-07T00:30:00+09:00') });
    app = await startTestApp();
    ({ todo } = addTodo(app, '　Renew\r\npass '));
  });

  test('stores trimmed text on one line, and it survives a restart', async () => {
    app = await restartTestApp(app);
    expect(stored()).toEqual([
      aTodo({ id: todo.id, text: 'Renew pass', createdAt: '2027-01-06T15:30:00.000Z' }),
    ]);
  });

  test('takes 1 to 200 characters as a person counts them', () => {
    const character = fc.constantFrom('a', '歯', '𠮷', '👨‍👩‍👧', '🇯🇵', 'ﾊﾟ', 'e\u0301');
    fc.assert(
      fc.property(character, fc.constantFrom(0, 1, 199, 200, 201, 900), (each, count) => {
        const text = each.repeat(count);
        const fits = count >= 1 && count <= 200;
        const before = stored().length;
        expect('errors' in addTodo(app, text)).toBe(!fits);
        expect('errors' in rewordTodo(app, todo.id, text)).toBe(!fits);
        expect(stored()).toHaveLength(before + Number(fits));
        expect(app.store.data().todos.get(todo.id).text === text).toBe(fits);
      }),
    );
  });

  test('says why text is refused, and keeps the old text', () => {
    expect(rewordTodo(app, todo.id, ' \n　').errors.text.key).toBe('todo.errors.empty');
    expect(rewordTodo(app, todo.id, 'a'.repeat(201)).errors.text).toEqual({
      key: 'common.errors.tooLong',
      values: { max: 200 },
    });
    expect(stored()).toEqual([todo]);
  });

  test('records the instant and the local day of the first tick, and forgets both when unticked', () => {
    setTodoDone(app, todo.id, true);
    jest.advanceTimersByTime(5000);
    setTodoDone(app, todo.id, true);
    expect(stored()).toEqual([
      { ...todo, done: true, doneAt: '2027-01-06T15:30:00.000Z', doneOn: TODAY },
    ]);
    setTodoDone(app, todo.id, false);
    expect(stored()).toEqual([todo]);
  });

  test('does nothing for a deleted to-do, and Undo brings it back whole', () => {
    setTodoImportant(app, todo.id, true);
    setTodoDue(app, todo.id, '2027-01-26');
    const { undo } = deleteTodo(app, todo.id);

    expect(deleteTodo(app, todo.id)).toEqual({});
    rewordTodo(app, todo.id, 'A late save');
    setTodoDone(app, todo.id, true);
    expect(stored()).toEqual([]);

    undo();
    expect(stored()).toEqual([{ ...todo, important: true, due: '2027-01-26' }]);
  });

  test('clears only the finished ones, and Undo brings them all back', () => {
    for (const text of ['Bags', 'Stamps']) setTodoDone(app, addTodo(app, text).todo.id, true);
    const before = orderTodos(stored());
    const { count, undo } = clearFinishedTodos(app);
    expect([count, stored()]).toEqual([2, [todo]]);
    expect(clearFinishedTodos(app)).toEqual({});
    undo();
    expect(orderTodos(stored())).toEqual(before);
  });
});
