import { formatDate } from '../../i18n/formatDate.js';
import { range } from '../../utils/collections.js';
import {
  addMonths,
  firstOfMonth,
  lastOfMonth,
  monthNumberOf,
  toMonth,
  yearOf,
} from '../../utils/dates.js';

// A fiscal year is named after the calendar year in which it starts.
export const fiscalYearOf = (date, startMonth) =>
  yearOf(date) - (monthNumberOf(date) < startMonth ? 1 : 0);

export const fiscalMonths = (year, startMonth) =>
  range(0, 11).map((count) => addMonths(toMonth(year, startMonth), count));

// Both ends are included.
export function fiscalYearRange(year, startMonth) {
  const months = fiscalMonths(year, startMonth);
  return { from: firstOfMonth(months[0]), to: lastOfMonth(months.at(-1)) };
}

export const fiscalYearName = (year, t) => t('leave.fiscalYear', { year });

export function fiscalYearSpan(year, startMonth, t) {
  const { from, to } = fiscalYearRange(year, startMonth);
  return t('dates.span', {
    first: formatDate(from, 'monthShortWithYear', t),
    last: formatDate(to, 'monthShortWithYear', t),
  });
}
