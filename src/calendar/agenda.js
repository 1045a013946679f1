import { groupInto, sortedBy } from '../utils/collections.js';
import { datesBetween, monthOf } from '../utils/dates.js';
import { companyOn, HOLIDAY_TABLES, isWorkingDay, nationalHolidayOn } from './holidays/holidays.js';
import { KINDS, kindsWith } from './kinds/index.js';

const ON_CALENDAR = kindsWith('itemsIn');

const inDisplayOrder = (items) =>
  sortedBy(
    items,
    ({ kind }) => ON_CALENDAR.indexOf(kind),
    ({ record }) => record.createdAt ?? record.takenAt ?? record.name,
    ({ record }) => record.id,
  );

// The one answer to "what is on this day": `{ date, national, company, isWorking, items }` for
// each date.
export function agenda(data, from, to, kinds = ON_CALENDAR) {
  const dates = datesBetween(from, to);
  const range = { from, to, months: [...new Set(dates.map(monthOf))] };
  const items = kinds.flatMap((kind) => KINDS[kind].itemsIn(data, range));
  const itemsByDate = groupInto(items, (item) => item.date);

  return dates.map((date) => ({
    date,
    national: nationalHolidayOn(data, date),
    company: companyOn(data, date),
    isWorking: isWorkingDay(data, date),
    items: inDisplayOrder(itemsByDate.get(date) ?? []),
  }));
}

// All that `agenda` reads for those kinds. While each stays the same object, so does its answer.
export const agendaSources = (data, kinds = ON_CALENDAR) => [
  ...HOLIDAY_TABLES.map((name) => data[name]),
  ...kinds.flatMap((kind) => {
    const { tables, settings } = KINDS[kind].reads;
    return [...tables.map((name) => data[name]), ...settings.map((name) => data.settings[name])];
  }),
];
