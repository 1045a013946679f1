import { sortedBy, sumOf } from '../../utils/collections.js';
import { stepAt } from '../../utils/steps.js';
import { fiscalMonths, fiscalYearRange } from './fiscalYear.js';
import { isPaid, OTHER_TYPES, tally } from './leave.js';
import { leftOutOf } from './ledger.js';

const recordsIn = (leave, month) => sortedBy(leave.group(month), ({ date }) => date);

// The allowance less the leave until `date`, or less all of that year's. Null without an allowance.
export function allowanceLeft({ leave, settings }, year, date) {
  const { fiscalStartMonth, leaveAllowances, hourlyLeave } = settings;
  const { days } = stepAt(leaveAllowances, year);
  if (days === null) return null;
  const { from, to } = fiscalYearRange(year, fiscalStartMonth);
  const leaveDays = fiscalMonths(year, fiscalStartMonth).flatMap((month) => leave.group(month));
  return leftOutOf(days, { from, to: date ?? to, leaveDays, workHours: hourlyLeave.workHours });
}

const othersAmong = (records) =>
  OTHER_TYPES.map((type) => {
    const days = records.filter(({ other }) => other?.type === type);
    const parts = days.map(({ other }) => other);
    return { type, days, total: sumOf(parts, 'amount') };
  });

// The paid leave of a fiscal year and of its `months`, and the `others` by type.
export function leaveYear(data, year, today) {
  const { leave, settings } = data;
  const months = fiscalMonths(year, settings.fiscalStartMonth);
  const records = months.flatMap((month) => recordsIn(leave, month));
  return {
    ...tally(records, today),
    months: months.map((month) => {
      const days = recordsIn(leave, month).filter(isPaid);
      return { month, days, ...tally(days, today) };
    }),
    others: othersAmong(records),
    allowance: stepAt(settings.leaveAllowances, year).days,
    remaining: allowanceLeft(data, year),
  };
}
