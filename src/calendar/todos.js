import { formatDate } from '../i18n/formatDate.js';
import { addDays, yearOf } from '../utils/dates.js';
import { compareText, insertInOrder } from '../utils/ordering.js';

// Beyond this many changes, as after a restore, sorting afresh is quicker than inserting each.
const FEW_CHANGES = 50;

function rankOf({ done, important }) {
  if (done) return 2;
  return important ? 0 : 1;
}

const compareTodos = (left, right) =>
  rankOf(left) - rankOf(right) ||
  compareText(left.createdAt, right.createdAt) ||
  compareText(left.id, right.id);

// Gives `{ table, todos }`: important and open, then open, then done, each oldest first.
// Given its earlier result, it moves only the to-dos that have changed since.
export function orderTodos(table, earlier) {
  const changed = earlier && table.all().filter((todo) => earlier.table.get(todo.id) !== todo);
  if (!changed || changed.length > FEW_CHANGES) {
    return { table, todos: [...table.all()].sort(compareTodos) };
  }
  const todos = earlier.todos.filter((todo) => table.get(todo.id) === todo);
  for (const todo of changed) insertInOrder(todos, todo, compareTodos);
  return { table, todos };
}

export const isOverdue = ({ done, due }, today) => !done && due !== null && due < today;

export function countTodos(todos, today) {
  const open = todos.filter((todo) => !todo.done);
  return {
    open: open.length,
    overdue: open.filter((todo) => isOverdue(todo, today)).length,
    done: todos.length - open.length,
  };
}

export const todoDate = (date, today, t) =>
  formatDate(date, yearOf(date) === yearOf(today) ? 'short' : 'shortWithYear', t);

// The line under a to-do, as `{ text, colour }`, or null when it has no date.
export function todoDateLine(todo, today, t) {
  const day = todo.done ? todo.doneOn : todo.due;
  if (day === null) return null;
  const date = todoDate(day, today, t);
  if (todo.done) return { text: t('todo.doneOn', { date }), colour: 'secondary' };
  if (isOverdue(todo, today)) return { text: t('todo.due.overdue', { date }), colour: 'red' };
  if (day === today) return { text: t('todo.due.today'), colour: 'accent' };
  if (day === addDays(today, 1)) return { text: t('todo.due.tomorrow'), colour: 'accent' };
  return { text: t('todo.due.on', { date }), colour: 'secondary' };
}
