import { yearOf } from '../../utils/dates.js';
import { bundledHolidays } from './bundledHolidays.js';

export const nationalHolidaysOf = (data, year) =>
  data.holidayYears.get(year)?.holidays ?? bundledHolidays(year);

export const nationalHolidayOn = (data, date) =>
  nationalHolidaysOf(data, yearOf(date)).find((holiday) => holiday.date === date) ?? null;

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

// A company holiday on a national holiday gives both names.
export function holidayNames({ national, company }, t) {
  const companyName = company?.name
    ? t('items.namedCompanyHoliday', { name: company.name })
    : company && t('items.companyHoliday');
  return [national && holidayName(national, t), companyName].filter(Boolean);
}
