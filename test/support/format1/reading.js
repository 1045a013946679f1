// What a household meant in format 1, read plainly from its records, beside what the app shows now.

import { agenda } from '../../../src/calendar/agenda.js';
import { bundledHolidays } from '../../../src/calendar/holidays/bundledHolidays.js';
import { holidayNames } from '../../../src/calendar/holidays/holidayText.js';
import { itemNotify, itemTitle } from '../../../src/calendar/items.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { datesBetween, isDate, yearOf } from '../../../src/utils/dates.js';
import { naiveDates } from '../scheduleOracle.js';
import { IMPORTED_TYPE } from './households.js';

const t = translatorFor('en');

const line = (date, name, notify) =>
  [date, name, notify?.dayBefore ?? '-', notify?.sameDay ?? '-'].join(' ');

function isBirthday({ month, day }, date) {
  const [year, ...monthAndDay] = date.split('-').map(Number);
  const lacksLeapDay = month === 2 && day === 29 && !isDate(`${year}-02-29`);
  return String(monthAndDay) === String([month, lacksLeapDay ? 28 : day]);
}

// A line for each thing on each day: its date, its name and its reminder's times.
export function linesInFormat1(records, { from, to }) {
  const settings = Object.fromEntries(records.preferences.map(({ name, value }) => [name, value]));
  const isNational = (date) => bundledHolidays(yearOf(date)).some((each) => each.date === date);
  const town = { isHoliday: isNational, yearEndBreak: settings.yearEndBreak };
  const work = {
    isHoliday: (date) =>
      isNational(date) || records.companyHolidays.some((each) => each.date === date),
  };

  return [
    ...records.rules.flatMap(({ kind, label, schedule, notify }) =>
      naiveDates(schedule, from, to, kind === 'garbage' ? town : work).map((date) =>
        line(date, label, notify),
      ),
    ),
    ...records.events.flatMap((event) => {
      const { name, notify } = records.eventTypes.find(({ id }) => id === event.typeId);
      const dates = event.schedule ? naiveDates(event.schedule, from, to, work) : [event.date];
      const title = event.typeId === IMPORTED_TYPE && event.note.split('\n')[0];
      return dates.map((date) => line(date, title || name, notify));
    }),
    ...records.birthdays.flatMap((birthday) =>
      datesBetween(from, to)
        .filter((date) => isBirthday(birthday, date))
        .map((date) => line(date, birthday.name, settings.birthdayNotify)),
    ),
    ...records.todos.map(({ done, doneOn, due, text }) =>
      done ? line(doneOn, text) : line(due, text, settings.todoNotify),
    ),
    ...records.leave.map(({ date }) => line(date, 'Paid leave')),
    ...records.photos.map(({ date, caption }) => line(date, `Photo ${caption}`)),
    ...records.companyHolidays.map(({ date, name }) =>
      line(date, name ? `${name} (self-set)` : 'self-set'),
    ),
  ]
    .filter((each) => each >= from && each.slice(0, 10) <= to)
    .sort();
}

const nameOf = (item) =>
  item.kind === 'photo' ? `Photo ${item.record.caption}` : itemTitle(item, t);

export const linesNow = (data, { from, to }) =>
  agenda(data, from, to)
    .flatMap((day) => [
      ...holidayNames({ ...day, national: null }, t).map((name) => line(day.date, name)),
      ...day.items.map((item) => line(day.date, nameOf(item), itemNotify(item, data.settings))),
    ])
    .sort();
