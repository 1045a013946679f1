import { addDays, isDate, monthDayOf } from '../../utils/dates.js';
import { companyHolidaysOn } from '../holidays/holidays.js';
import { dateIn, datesOfHoliday } from '../holidays/yearlyHolidays.js';
import { allDatedItems, linkToDay } from './parts.js';
import { foldedOnce, searchEntry } from './searchParts.js';

const look = { icon: 'business', colour: 'red' };
const nameOf = foldedOnce((record) => record.name);

const allHolidays = ({ companyHolidays }) => allDatedItems('companyHoliday', companyHolidays);

// A break is listed under its first day, and a yearly one under its next, or else its last.
const entries = (data, today) =>
  allHolidays(data).flatMap((item) => {
    const dates = datesOfHoliday(item.record);
    const date = dates.find((each) => each >= today) ?? dates.at(-1) ?? item.date;
    const dayBefore = companyHolidaysOn(data, addDays(date, -1));
    if (dayBefore.some(({ name }) => name === item.record.name)) return [];
    return searchEntry({ ...item, date, title: nameOf(item.record) });
  });

function exportedEntry({ record }) {
  if (!record.yearly) return {};
  const { lastYear, skippedYears } = record.yearly;
  const [start = record.date, ...later] = datesOfHoliday(record);
  return {
    start,
    rule: {
      freq: 'YEARLY',
      // Some calendars would put 29 February on 1 March.
      ...(monthDayOf(start) === '02-29' && { interval: 4 }),
      ...(lastYear && { until: later.at(-1) ?? start }),
    },
    skipped: skippedYears
      .map((year) => dateIn(year, record))
      .filter((date) => isDate(date) && date > start),
  };
}

// It marks the day itself, so it is never among a day's items.
export const companyHoliday = {
  label: 'items.kinds.companyHolidays',
  look,
  reads: null,
  itemsIn: null,
  lookOf: () => look,
  marker: null,
  title: ({ record }, t) => record.name || t('items.companyHoliday'),
  details: ({ record }, t) => [record.name && t('items.companyHoliday')],
  link: linkToDay,
  widgetName: null,
  series: null,
  reminder: null,
  search: { entries },
  exported: { items: allHolidays, entry: exportedEntry },
  home: null,
};
