import { monthNumberOf, yearOf } from '../../utils/dates.js';
import { birthdayIn, nextBirthdays } from '../birthdays.js';
import { LAST } from '../schedule/patterns.js';
import { foldedOnce, linkToRecord, searchEntry } from './parts.js';

const nameOf = foldedOnce((record) => record.name);
const noteOf = foldedOnce(({ relation, memo }) => [relation, memo].filter(Boolean).join(' · '));

const itemsIn = ({ birthdays }, { months }) =>
  months.flatMap((month) =>
    birthdays.group(monthNumberOf(month)).flatMap((record) => {
      const thatYear = birthdayIn(record, yearOf(month));
      return thatYear ? { kind: 'birthday', record, ...thatYear } : [];
    }),
  );

const entries = ({ birthdays }, today) =>
  nextBirthdays(birthdays.all(), today).map(({ record, date }) =>
    searchEntry({ kind: 'birthday', record, date, title: nameOf(record), note: noteOf(record) }),
  );

function exportedEntry({ record }, { today, t }) {
  // A plain yearly rule would skip three years in four.
  const isLeapDay = record.month === 2 && record.day > 28;
  return {
    title: t('exporting.birthdayOf', { name: record.name }),
    detail: record.relation,
    start: birthdayIn(record, record.year ?? yearOf(today) - 1).date,
    rule: { freq: 'YEARLY', ...(isLeapDay && { bymonth: [2], bymonthday: [LAST] }) },
  };
}

export const birthday = {
  label: 'birthday.title',
  look: { icon: 'gift', colour: 'plum' },
  reads: { tables: ['birthdays'], settings: [] },
  itemsIn,
  lookOf: () => ({ mark: 'B', colour: 'plum' }),
  marker: ({ record }) => ({ mark: 'B', words: record.name, colour: 'plum', style: 'tinted' }),
  title: ({ record }) => record.name,
  details: ({ record, age }, t) => [
    record.relation || t('items.birthday'),
    age > 0 && t('items.turns', { age }),
  ],
  link: linkToRecord('/birthday/form'),
  reminder: {
    setting: 'birthdayNotify',
    name: ({ record }, t) => t('reminders.text.birthday', { name: record.name }),
  },
  search: { entries },
  exported: {
    items: ({ birthdays }) => birthdays.all().map((record) => ({ kind: 'birthday', record })),
    entry: exportedEntry,
  },
  home: { label: 'birthday.title', href: '/birthday' },
};
