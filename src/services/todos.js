import { drop, put } from '../store/changes.js';
import { errorsOf, problem, textProblem } from './results.js';

const MAX_TEXT_LENGTH = 200;

// The row's field wraps, so a paste can bring line breaks into it.
const asOneLine = (typed) => typed.replace(/[\r\n]+/g, ' ').trim();

export function todoTextProblem(typed) {
  const text = asOneLine(typed);
  return text === '' ? problem('todo.errors.empty') : textProblem(text, { max: MAX_TEXT_LENGTH });
}

function changeTodo({ store }, id, fields) {
  const todo = store.data().todos.get(id);
  return todo ? { undo: store.commit([put('todos', { ...todo, ...fields })]) } : {};
}

export function addTodo({ store, device }, typed) {
  const errors = errorsOf({ text: todoTextProblem(typed) });
  if (errors) return { errors };

  const todo = {
    id: device.newId(),
    text: asOneLine(typed),
    important: false,
    done: false,
    due: null,
    createdAt: new Date().toISOString(),
    doneAt: null,
    doneOn: null,
  };
  store.commit([put('todos', todo)]);
  return { todo };
}

export function rewordTodo(app, id, typed) {
  const errors = errorsOf({ text: todoTextProblem(typed) });
  return errors ? { errors } : changeTodo(app, id, { text: asOneLine(typed) });
}

export const setTodoImportant = (app, id, important) => changeTodo(app, id, { important });

export const setTodoDue = (app, id, due) => changeTodo(app, id, { due });

export function setTodoDone(app, id, done) {
  const { data, today } = app.store.getState();
  if (data.todos.get(id)?.done === done) return {};
  return changeTodo(app, id, {
    done,
    doneAt: done ? new Date().toISOString() : null,
    doneOn: done ? today : null,
  });
}

export function deleteTodo({ store }, id) {
  return store.data().todos.get(id) ? { undo: store.commit([drop('todos', id)]) } : {};
}
