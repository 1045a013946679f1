import { formatDate } from '../../i18n/formatDate.js';
import { localDate } from '../../utils/dates.js';
import { scheduleOfTodo } from '../todos/todoRepeats.js';
import { countTodos, openTodos, repeatText, todoDateLine } from '../todos/todos.js';
import { linkToRecord } from './parts.js';
import { foldedOnce, searchEntry } from './searchParts.js';

const textOf = foldedOnce((record) => record.text);

// An open to-do is on the day that it is due, and a finished one on the day that it was ticked.
const itemOf = (record) =>
  record.done
    ? { kind: 'doneTodo', date: record.doneOn, record }
    : { kind: 'todo', date: record.due, record };

function entryOf(record) {
  const item = itemOf(record);
  const date = item.date ?? localDate(new Date(record.createdAt));
  return searchEntry({ ...item, date, title: textOf(record) });
}

const exportedItem = (record) =>
  record.repeat
    ? { kind: 'todo', record: { ...record, schedule: scheduleOfTodo(record) } }
    : itemOf(record);

function caption(data, { today, t }) {
  const { open, overdue } = countTodos(openTodos(data), today);
  if (open === 0) return [t('todo.caption.none')];
  return [
    t('todo.caption.open', { number: open }),
    overdue > 0 && { text: t('todo.caption.overdue', { number: overdue }), colour: 'red' },
  ];
}

const dueName = ({ record }, t) => t('reminders.text.due', { name: record.text });

const withDueDate = (data) => openTodos(data).filter(({ due }) => due !== null);

const todoKind = (recordsIn) => ({
  reads: { tables: ['todos'], settings: [] },
  itemsIn: (data, range) => recordsIn(data, range).map(itemOf),
  title: ({ record }) => record.text,
  link: linkToRecord('/todo'),
  series: null,
});

export const todo = {
  ...todoKind((data, { from, to }) =>
    withDueDate(data).filter(({ due }) => due >= from && due <= to),
  ),
  label: 'items.kinds.todos',
  look: { icon: 'checkbox', colour: 'blue' },
  lookOf: () => ({ mark: '✓', colour: 'grey' }),
  marker: ({ record, date }, { today }) => ({
    mark: '✓',
    words: record.text,
    style: 'outlined',
    ...(date < today ? { colour: 'red', brief: '✓!' } : { colour: 'grey' }),
  }),
  details: ({ record }, t) => [t('items.due'), repeatText(record, t)],
  widgetName: dueName,
  reminder: { setting: 'todoNotify', name: dueName },
  search: {
    // Finished ones too, so that one filter finds both.
    entries: ({ todos }) => todos.all().map(entryOf),
    dateLine: ({ record, date }, today, t) =>
      todoDateLine(record, today, t)?.text ??
      t('search.added', { date: formatDate(date, 'shortWithYear', t) }),
  },
  exported: {
    items: (data) => withDueDate(data).map(exportedItem),
  },
  home: { label: 'todo.title', href: '/todo', caption },
};

const DONE_LOOK = { icon: 'checkmark-done', colour: 'green' };

export const doneTodo = {
  ...todoKind(({ todos }, { months }) => months.flatMap((month) => todos.group(month))),
  label: 'items.done',
  look: DONE_LOOK,
  lookOf: () => DONE_LOOK,
  marker: null,
  details: (_, t) => [t('items.done')],
  widgetName: null,
  reminder: null,
  search: null,
  exported: null,
  home: null,
};
