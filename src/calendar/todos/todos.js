import { formatNearDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { addDays, monthOf } from '../../utils/dates.js';
import { compareText } from '../../utils/ordering.js';

const OPEN = 'open';

// The store files a finished to-do under the month of its tick, and all the others together.
export const groupOfTodo = ({ done, doneOn }) => (done ? monthOf(doneOn ?? '') : OPEN);

export const openTodos = ({ todos }) => todos.group(OPEN);

function rankOf({ done, important }) {
  if (done) return 2;
  return important ? 0 : 1;
}

const compareTodos = (left, right) =>
  rankOf(left) - rankOf(right) ||
  compareText(left.createdAt, right.createdAt) ||
  compareText(left.id, right.id);

// Important and open, then open, then done, each oldest first.
export const orderTodos = (todos) => [...todos].sort(compareTodos);

export const isOverdue = ({ done, due }, today) => !done && due !== null && due < today;

export function countTodos(todos, today) {
  const open = todos.filter((todo) => !todo.done);
  return {
    open: open.length,
    overdue: open.filter((todo) => isOverdue(todo, today)).length,
    done: todos.length - open.length,
  };
}

export const todoDate = (date, today, t) => formatNearDate(date, 'short', today, t);

function dueLine({ due }, today, t) {
  const date = todoDate(due, today, t);
  if (due < today) return { text: t('todo.due.overdue', { date }), colour: 'red' };
  if (due === today) return { text: t('todo.due.today'), colour: 'accent' };
  if (due === addDays(today, 1)) return { text: t('todo.due.tomorrow'), colour: 'accent' };
  return { text: t('todo.due.on', { date }), colour: 'secondary' };
}

// One of a repeat says which it was, as several can be ticked on one day.
function doneText({ doneOn, due, repeat }, today, t) {
  const done = t('todo.doneOn', { date: todoDate(doneOn, today, t) });
  const which = repeat && due !== doneOn && t('todo.wasFor', { date: todoDate(due, today, t) });
  return joinDetails([done, which], t);
}

export const repeatText = ({ repeat }, t) => repeat && t(`todo.every.${repeat.every}`);

// The line under a to-do, as `{ text, colour }`, or null when it has no date.
export function todoDateLine(todo, today, t) {
  if ((todo.done ? todo.doneOn : todo.due) === null) return null;
  if (todo.done) return { text: doneText(todo, today, t), colour: 'secondary' };
  const { text, colour } = dueLine(todo, today, t);
  return { text: joinDetails([text, repeatText(todo, t)], t), colour };
}
