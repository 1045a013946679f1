import { sortedBy, sumOf } from '../../utils/collections.js';
import { weekdayOf } from '../../utils/dates.js';
import { stepAt } from '../../utils/steps.js';
import { fiscalMonths } from './fiscalYear.js';
import { isHolidayOn } from '../holidays/holidays.js';

const WEEKEND = [6, 0];

// Leave on such a day is allowed, with a warning.
export function dayOffKind(data, date) {
  if (isHolidayOn(data, date)) return 'holiday';
  return WEEKEND.includes(weekdayOf(date)) ? 'weekend' : null;
}

// Leave counts as taken from its own day on.
export const isPlanned = (leave, today) => leave.date > today;

export function tally(leaveDays, today) {
  const total = sumOf(leaveDays, 'amount');
  const planned = sumOf(
    leaveDays.filter((leave) => isPlanned(leave, today)),
    'amount',
  );
  return { total, taken: total - planned, planned };
}

export const hasAllowance = (allowances) => allowances.some(({ days }) => days !== null);

export function leaveYear({ leave, settings }, year, today) {
  const months = fiscalMonths(year, settings.fiscalStartMonth).map((month) => {
    const days = sortedBy(leave.group(month), ({ date }) => date);
    return { month, days, ...tally(days, today) };
  });
  const totals = tally(
    months.flatMap(({ days }) => days),
    today,
  );
  const allowance = stepAt(settings.leaveAllowances, year).days;
  const remaining = allowance === null ? null : allowance - totals.total;
  return { months, ...totals, allowance, remaining };
}

export const leaveLength = ({ amount, half }, t) =>
  t(`items.leaveLength.${amount === 1 ? 'full' : (half ?? 'half')}`);
