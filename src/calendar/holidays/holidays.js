import { monthDayOf, yearOf } from '../../utils/dates.js';
import { bundledHolidays } from './bundledHolidays.js';
import { isHeldIn } from './yearlyHolidays.js';

export const WORKING_DAY_LOOK = { icon: 'business', colour: 'grey' };

export const HOLIDAY_TABLES = ['companyHolidays', 'workingDays', 'holidayYears'];

export const nationalHolidaysOf = (data, year) =>
  data.holidayYears.get(year)?.holidays ?? bundledHolidays(year);

export const nationalHolidayOn = (data, date) =>
  nationalHolidaysOf(data, yearOf(date)).find((holiday) => holiday.date === date) ?? null;

export const companyHolidaysOn = (data, date) =>
  data.companyHolidays.group(monthDayOf(date)).filter((each) => isHeldIn(each, yearOf(date)));

// The `names` that a date's company holidays have, or null when it is none.
export function companyOn(data, date) {
  const names = companyHolidaysOn(data, date).map(({ name }) => name);
  return names.length > 0 ? { names: [...new Set(names)].filter(Boolean).sort() } : null;
}

export const isWorkingDay = (data, date) => data.workingDays.get(date) !== undefined;

// A holiday that is worked keeps its name and colour, but is no day off.
export const isHolidayOn = (data, date) =>
  (nationalHolidayOn(data, date) !== null || companyHolidaysOn(data, date).length > 0) &&
  !isWorkingDay(data, date);

// A town knows nothing of company holidays. Its year-end break also stops a rota that asks for it.
export const closuresFor = (data, kind, record) =>
  kind === 'garbage'
    ? {
        isHoliday: (date) => nationalHolidayOn(data, date) !== null,
        yearEndBreak: data.settings.yearEndBreak,
      }
    : {
        isHoliday: (date) => isHolidayOn(data, date),
        yearEndBreak: record?.rota?.pausesAtYearEnd ? data.settings.yearEndBreak : null,
      };
