import { yearOf } from '../utils/dates.js';
import { bundledHolidays } from './bundledHolidays.js';

const bundledByYear = new Map();

function holidaysOf(data, year) {
  const fetched = data.holidayYears.get(year);
  if (fetched) return fetched.holidays;
  if (!bundledByYear.has(year)) bundledByYear.set(year, bundledHolidays(year));
  return bundledByYear.get(year);
}

export const nationalHolidayOn = (data, date) =>
  holidaysOf(data, yearOf(date)).find((holiday) => holiday.date === date) ?? null;

export const isHolidayOn = (data, date) =>
  nationalHolidayOn(data, date) !== null || data.companyHolidays.get(date) !== undefined;

export const holidayName = (holiday, t) => (t.lng === 'ja' ? holiday.nameJa : holiday.name);

// A town knows nothing of company holidays, and only a town has the year-end break.
export const closuresFor = (data, kind) =>
  kind === 'garbage'
    ? {
        isHoliday: (date) => nationalHolidayOn(data, date) !== null,
        yearEndBreak: data.settings.yearEndBreak,
      }
    : { isHoliday: (date) => isHolidayOn(data, date), yearEndBreak: null };
