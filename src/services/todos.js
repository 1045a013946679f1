import { firstDueFrom, nextDue, repeatFrom, repeatName } from '../calendar/todos/todoRepeats.js';
import { drop, put } from '../store/changes.js';
import { isSame } from '../utils/merging.js';
import { dropIfStored } from './commits.js';
import { errorsOf, problem, textProblem } from './results.js';

const MAX_TEXT_LENGTH = 200;
const OPEN = { done: false, doneAt: null, doneOn: null, nextId: null };

// The row's field wraps, so a paste can bring line breaks into it.
const asOneLine = (typed) => typed.replace(/[\r\n]+/g, ' ').trim();

export function todoTextProblem(typed) {
  const text = asOneLine(typed);
  return text === '' ? problem('todo.errors.empty') : textProblem(text, { max: MAX_TEXT_LENGTH });
}

function changeTodo({ store }, id, fieldsFor) {
  const todo = store.data().todos.get(id);
  return todo ? { undo: store.commit([put('todos', { ...todo, ...fieldsFor(todo) })]) } : {};
}

// `repeat` is one of REPEAT_NAMES.
export function addTodo({ store, device }, typed, { due = null, repeat } = {}) {
  const errors = errorsOf({ text: todoTextProblem(typed) });
  if (errors) return { errors };

  const todo = {
    id: device.newId(),
    text: asOneLine(typed),
    important: false,
    due,
    repeat: repeatFrom(due, repeat),
    createdAt: new Date().toISOString(),
    ...OPEN,
  };
  return { todo, undo: store.commit([put('todos', todo)]) };
}

export function rewordTodo(app, id, typed) {
  const errors = errorsOf({ text: todoTextProblem(typed) });
  return errors ? { errors } : changeTodo(app, id, () => ({ text: asOneLine(typed) }));
}

export const setTodoImportant = (app, id, important) => changeTodo(app, id, () => ({ important }));

// A repeat counts from the new date, and ends when the date is cleared.
export const setTodoDue = (app, id, due) =>
  changeTodo(app, id, (todo) =>
    due === todo.due ? {} : { due, repeat: repeatFrom(due, repeatName(todo.repeat)) },
  );

// `name` is one of REPEAT_NAMES, or null. A to-do without a date becomes due today.
export const setTodoRepeat = (app, id, name) =>
  changeTodo(app, id, (todo) => {
    if (name === repeatName(todo.repeat)) return {};
    const due = todo.due ?? app.store.getState().today;
    return { due, repeat: repeatFrom(due, name) };
  });

export const skipMissedDates = (app, id) =>
  changeTodo(app, id, (todo) => {
    const due = todo.repeat && firstDueFrom(todo, app.store.getState().today);
    return due ? { due } : {};
  });

function nextAfter(finished, id) {
  const due = finished.repeat && nextDue(finished);
  return due && { ...finished, ...OPEN, id, due, createdAt: finished.doneAt };
}

function tick({ store, device }, todo) {
  const doneAt = new Date().toISOString();
  const finished = { ...todo, done: true, doneAt, doneOn: store.getState().today };
  const next = nextAfter(finished, device.newId());
  const records = next ? [{ ...finished, nextId: next.id }, next] : [finished];
  return { next, undo: store.commit(records.map((record) => put('todos', record))) };
}

// Once the next one was changed, ticked or deleted, the repeat has moved on: that one is left
// as it is, and this one comes back as a one-off.
function untick({ store }, todo) {
  const next = store.data().todos.get(todo.nextId);
  const withdrawn = next && isSame(next, nextAfter(todo, next.id)) ? next : null;
  const repeat = todo.nextId === null || withdrawn ? todo.repeat : null;
  const reopened = put('todos', { ...todo, ...OPEN, repeat });
  return {
    withdrawn,
    undo: store.commit(withdrawn ? [reopened, drop('todos', next.id)] : [reopened]),
  };
}

// Ticking a repeating to-do gives the `next` one. Unticking gives it as `withdrawn`.
export function setTodoDone(app, id, done) {
  const todo = app.store.data().todos.get(id);
  if (!todo || todo.done === done) return {};
  return done ? tick(app, todo) : untick(app, todo);
}

export const deleteTodo = ({ store }, id) => dropIfStored(store, 'todos', id);

// Gives the `count` of those that went.
export function clearFinishedTodos({ store }) {
  const { todos } = store.data();
  const drops = todos.all().flatMap(({ id, done }) => (done ? drop('todos', id) : []));
  return drops.length > 0 ? { count: drops.length, undo: store.commit(drops) } : {};
}
