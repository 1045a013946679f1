// A repeat is `{ every, day }`. `day` is the day of the month that it aims for, so the 31st
// comes back after a shorter month. It is chosen by name: its `every`, or 'monthEnd'.

import { A_LEAP_YEAR, addDays, dayOf, monthNumberOf, toDate } from '../../utils/dates.js';
import { isMonthEnd, PLAIN_REPEATS } from '../schedule/plainRepeats.js';
import { nextDates, scheduleOf } from '../schedule/recurrence.js';

export const REPEAT_UNITS = ['week', 'month', 'year'];

const AS_PLAIN = { week: 'weekly', month: 'monthly', monthEnd: 'monthEnd', year: 'yearly' };
const MONTH_END = 31;

export const REPEAT_NAMES = Object.keys(AS_PLAIN);

export function repeatFrom(due, name) {
  if (!due || !name) return null;
  if (name !== 'monthEnd') return { every: name, day: dayOf(due) };
  return { every: 'month', day: isMonthEnd(due) ? MONTH_END : dayOf(due) };
}

export const repeatName = (repeat) =>
  repeat && (repeat.every === 'month' && repeat.day === MONTH_END ? 'monthEnd' : repeat.every);

// A date that has the day which the repeat aims for, as the due date may not.
function modelDate({ due, repeat: { every, day } }) {
  if (every === 'week') return due;
  return toDate(A_LEAP_YEAR, every === 'year' ? monthNumberOf(due) : 1, day);
}

const plainRepeat = ({ repeat }) => PLAIN_REPEATS[AS_PLAIN[repeatName(repeat)]];

export const scheduleOfTodo = (todo) =>
  scheduleOf(plainRepeat(todo).patterns(modelDate(todo)), { first: todo.due });

// Null when the calendar ends first.
export const firstDueFrom = (todo, date) => nextDates(scheduleOfTodo(todo), date, 1)[0] ?? null;

// The next date may have passed too: a month's rent is still owed when it is late.
export const nextDue = (todo) => firstDueFrom(todo, addDays(todo.due, 1));

// `{ value, label }` of each way that a to-do could repeat from its due date.
export const repeatChoices = ({ due, repeat: current }, t) => [
  { value: null, label: t('event.repeats.never') },
  ...REPEAT_NAMES.flatMap((value) => {
    const todo = { due, repeat: value === repeatName(current) ? current : repeatFrom(due, value) };
    if (repeatName(todo.repeat) !== value) return [];
    const { text, remark } = plainRepeat(todo);
    return { value, label: text(modelDate(todo), t), detail: remark?.(modelDate(todo), t) };
  }),
];
