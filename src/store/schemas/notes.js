import * as v from 'valibot';
import { MEMO_INDEXES } from '../../calendar/memos.js';
import { NO_REMINDER } from '../../calendar/reminders/notify.js';
import { REPEAT_UNITS } from '../../calendar/todos/todoRepeats.js';
import { groupOfTodo } from '../../calendar/todos/todos.js';
import { date, id, instant, notify, wholeNumber } from './fields.js';

export const tables = {
  todos: {
    label: 'items.kinds.todos',
    key: 'id',
    groupOf: groupOfTodo,
    schema: v.pipe(
      v.strictObject({
        id,
        text: v.string(),
        important: v.boolean(),
        done: v.boolean(),
        due: v.nullable(date),
        repeat: v.nullable(
          v.strictObject({ every: v.picklist(REPEAT_UNITS), day: wholeNumber(1, 31) }),
        ),
        createdAt: instant,
        doneAt: v.nullable(instant),
        // Kept beside the instant, so that travel never moves it to another day.
        doneOn: v.nullable(date),
        // The to-do that ticking this one made.
        nextId: v.nullable(id),
      }),
      v.check(({ due, repeat }) => due !== null || repeat === null),
    ),
  },
  memos: {
    label: 'items.kinds.memos',
    key: 'index',
    schema: v.strictObject({
      index: v.picklist(MEMO_INDEXES),
      title: v.string(),
      body: v.string(),
      updatedAt: instant,
    }),
  },
};

export const settings = {
  todoNotify: { schema: notify, initial: NO_REMINDER },
};
