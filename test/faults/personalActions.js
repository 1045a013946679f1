import { OCCASIONS } from '../../src/calendar/birthdays/birthdays.js';
import { REPEAT_NAMES } from '../../src/calendar/todos/todoRepeats.js';
import { deleteBirthday, saveBirthday } from '../../src/services/birthdays.js';
import { clearMemo, renameMemo, writeMemo } from '../../src/services/memos.js';
import * as photos from '../../src/services/photos/photos.js';
import * as todos from '../../src/services/todos.js';
import { localDate } from '../../src/utils/dates.js';
import { onOneOf, someDate, someText } from './inputs.js';

function addBirthday({ app, dice }) {
  const [, month, day] = someDate(dice).split('-');
  const occasion = dice.pick(Object.keys(OCCASIONS));
  const words = { name: someText(dice), relation: someText(dice), memo: someText(dice) };
  return saveBirthday(app, { id: null, occasion, born: { year: '1992', month, day }, ...words });
}

const onTodo = (action) => onOneOf('todos', action);

// Photos, to-dos, memos and birthdays.
export const PERSONAL_ACTIONS = {
  takePhoto: [4, ({ app }) => photos.takePhoto(app, localDate())],
  choosePhoto: [1, ({ app }) => photos.choosePhoto(app, localDate())],
  captionPhoto: [
    1,
    onOneOf('photos', ({ app, dice }, { id }) => photos.captionPhoto(app, id, someText(dice))),
  ],
  deletePhoto: [2, onOneOf('photos', ({ app }, { id }) => photos.deletePhoto(app, id))],

  addTodo: [3, ({ app, dice }) => todos.addTodo(app, someText(dice))],
  dateTodo: [2, onTodo(({ app, dice }, { id }) => todos.setTodoDue(app, id, someDate(dice)))],
  repeatTodo: [
    2,
    onTodo(({ app, dice }, { id }) => todos.setTodoRepeat(app, id, dice.pick(REPEAT_NAMES))),
  ],
  tickTodo: [3, onTodo(({ app }, { id, done }) => todos.setTodoDone(app, id, !done))],
  skipMissedDates: [1, onTodo(({ app }, { id }) => todos.skipMissedDates(app, id))],
  deleteTodo: [1, onTodo(({ app }, { id }) => todos.deleteTodo(app, id))],
  clearFinishedTodos: [2, ({ app }) => todos.clearFinishedTodos(app)],

  writeMemo: [2, ({ app, dice }) => writeMemo(app, dice.between(0, 2), someText(dice).repeat(200))],
  renameMemo: [1, ({ app, dice }) => renameMemo(app, dice.between(0, 2), someText(dice))],
  clearMemo: [2, onOneOf('memos', ({ app }, { index }) => clearMemo(app, index))],

  addBirthday: [2, addBirthday],
  deleteBirthday: [1, onOneOf('birthdays', ({ app }, { id }) => deleteBirthday(app, id))],
};
