import { foldedOnce, linkToDay, searchEntry } from './parts.js';

const look = { icon: 'business', colour: 'red' };
const nameOf = foldedOnce((record) => record.name);

const allHolidays = ({ companyHolidays }) =>
  companyHolidays.all().map((record) => ({ kind: 'companyHoliday', date: record.date, record }));

// It marks the day itself, so it is never among a day's items.
export const companyHoliday = {
  label: 'items.kinds.companyHolidays',
  look,
  reads: null,
  itemsIn: null,
  lookOf: () => look,
  marker: null,
  title: ({ record }, t) => record.name || t('exporting.companyHoliday'),
  details: ({ record }, t) => [record.name && t('exporting.companyHoliday')],
  link: linkToDay,
  reminder: null,
  search: {
    entries: (data) =>
      allHolidays(data).map((item) => searchEntry({ ...item, title: nameOf(item.record) })),
  },
  exported: { items: allHolidays },
  home: null,
};
