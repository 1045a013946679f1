// The roles that make a record for each thing in a file. A thing is `{ title, date }`, and may have
// a `note`, `days`, a `schedule` and a `uid`.
//
//   table     Where its records go
//   canMove   Whether a thing with another date or title can be the same one
//   thingsOf  (entry, { data, today, t }) gives an entry's things
//   thingOf   (record, data) gives the thing that a record now is
//   fieldsOf  (some of a thing's fields) gives them as the record's, where it can move
//   isAddedTo (record) tells whether the user has written on it what no file can give
//   finder    (context, isFree, progress) gives a function from a thing to a record that shows it
//   maker     (context) gives a function from an id and a thing to a new record

import { companyHolidaysOn } from '../../../calendar/holidays/holidays.js';
import { EVERY_YEAR } from '../../../calendar/holidays/yearlyHolidays.js';
import { daysCoveredBy } from '../../../formats/schedules/fileSchedule.js';
import { shortened } from '../../../formats/titles/names.js';
import { dayOf, monthNumberOf, toDate, yearOf } from '../../../utils/dates.js';
import { wordsOf } from '../../../utils/searchText.js';
import { MAX_NAME } from '../../birthdays.js';
import { COMPANY_HOLIDAY_NAME_MAX } from '../../holidays/companyHolidays.js';
import { eventRecords } from './eventRecords.js';

export function comesEveryYear({ schedule }) {
  const [{ type, days, months }, ...others] = schedule?.periods[0].patterns ?? [{}];
  const isOneDay = type === 'monthDay' && days.length === 1 && days[0] > 0 && months.length === 1;
  return (
    isOneDay &&
    others.length + schedule.exceptions.length === 0 &&
    Boolean(schedule.first) &&
    !schedule.last
  );
}

const holiday = {
  table: 'companyHolidays',
  longestTitle: COMPANY_HOLIDAY_NAME_MAX,
  thingsOf(entry, { today }) {
    const isYearly = comesEveryYear(entry);
    const title = shortened(entry.title, COMPANY_HOLIDAY_NAME_MAX);
    const dates = daysCoveredBy(
      isYearly ? { ...entry, dates: [entry.schedule.first] } : entry,
      today,
    );
    return dates.map((date) => ({ title, date, uid: entry.uid, isYearly }));
  },
  thingOf: ({ name, date }) => ({ title: name, date }),
  // One from format 1 has its date for an id, and may have the same name less tidily.
  finder:
    ({ data }, isFree) =>
    ({ title, date }) =>
      companyHolidaysOn(data, date).find(
        (each) => isFree(each) && (['', each.name].includes(title) || each.id === date),
      ),
  maker:
    () =>
    (id, { title, date, isYearly }) => ({
      id,
      date,
      name: title,
      yearly: isYearly ? EVERY_YEAR : null,
    }),
};

const workday = {
  table: 'workingDays',
  thingsOf: (entry, { today }) => daysCoveredBy(entry, today).map((date) => ({ title: '', date })),
  thingOf: ({ date }) => ({ title: '', date }),
  finder:
    ({ data }) =>
    ({ date }) =>
      data.workingDays.get(date),
  maker:
    () =>
    (_, { date }) => ({ date }),
};

const birthFieldsOf = ({ title, date }) => ({
  ...(title && { name: title }),
  ...(date && { year: yearOf(date) || null, month: monthNumberOf(date), day: dayOf(date) }),
});

// 花子 is 月見 花子 if their birthdays agree.
const namesOnePerson = (...names) =>
  names.some((name, index) =>
    wordsOf(name).every((word) =>
      wordsOf(names[1 - index])
        .join('')
        .includes(word),
    ),
  );

const birthday = {
  table: 'birthdays',
  longestTitle: MAX_NAME,
  canMove: true,
  thingsOf: ({ title, dates: [date] }) => [{ title: shortened(title, MAX_NAME), date }],
  thingOf: ({ name, year, month, day }) => ({
    title: name,
    date: toDate(year ?? '0000', month, day),
  }),
  fieldsOf: birthFieldsOf,
  isAddedTo: ({ occasion, relation, memo }) => occasion !== 'birthday' || relation + memo !== '',
  finder:
    ({ data }, isFree) =>
    ({ title, date }) =>
      data.birthdays
        .group(monthNumberOf(date))
        .find(
          (each) =>
            each.day === dayOf(date) &&
            each.occasion === 'birthday' &&
            isFree(each) &&
            namesOnePerson(each.name, title),
        ),
  maker: () => (id, thing) => ({
    id,
    occasion: 'birthday',
    ...birthFieldsOf(thing),
    relation: '',
    memo: '',
  }),
};

export const RECORD_ROLES = { event: eventRecords, holiday, workday, birthday };

const ROLES_BY_TABLE = new Map(
  Object.entries(RECORD_ROLES).map(([role, { table }]) => [table, role]),
);

export const roleOfTable = (table) => ROLES_BY_TABLE.get(table);
