import { sortedBy } from '../../utils/collections.js';
import { addDays, yearOf } from '../../utils/dates.js';

// Joins consecutive company holidays of one name into `{ from, to, name, dates }`, in date order.
function companyBreaks(companyHolidays) {
  const breaks = [];
  for (const { date, name } of sortedBy(companyHolidays, (holiday) => holiday.date)) {
    const last = breaks.at(-1);
    if (last?.name === name && addDays(last.to, 1) === date) {
      last.to = date;
      last.dates.push(date);
    } else breaks.push({ from: date, to: date, name, dates: [date] });
  }
  return breaks;
}

export const companyBreakOn = (companyHolidays, date) =>
  companyBreaks(companyHolidays).find(({ dates }) => dates.includes(date));

// A break over New Year is listed whole in both years, but each day counts in its own.
export function companyBreaksIn(companyHolidays, year) {
  const isInYear = (date) => yearOf(date) === year;
  return {
    breaks: companyBreaks(companyHolidays).filter(({ dates }) => dates.some(isInYear)),
    dayCount: companyHolidays.filter(({ date }) => isInYear(date)).length,
  };
}
