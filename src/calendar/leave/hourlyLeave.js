import { sumOf } from '../../utils/collections.js';
import { addDays } from '../../utils/dates.js';
import { fiscalYearOf, fiscalYearRange } from './fiscalYear.js';
import { trackingIn } from './leave.js';
import { grantsOf } from './leaveGrants.js';
import { leftOutOf } from './ledger.js';
import { dayHoursOn, inHalfHours } from './lengths.js';

// The hours that can be taken beside `amount` days. All of a day's hours would be a full day.
export const mostHours = (amount, dayHours) =>
  amount === 0 ? Math.max(1, dayHours - 1) : Math.floor((1 - amount) * dayHours);

// The cap runs from one yearly grant to the next, or else for a fiscal year.
function capYear({ leaveGrants, settings }, date) {
  const tracking = trackingIn(settings);
  if (!tracking || date < tracking.hiredOn) {
    const { fiscalStartMonth } = settings;
    return fiscalYearRange(fiscalYearOf(date, fiscalStartMonth), fiscalStartMonth);
  }
  const starts = grantsOf(tracking, leaveGrants.all(), date).filter(({ replaces }) => replaces);
  return {
    from: starts.findLast((grant) => grant.date <= date)?.date ?? tracking.hiredOn,
    to: addDays(starts.find((grant) => grant.date > date).date, -1),
  };
}

// The hours `used`, planned ones too, and the `cap` on them, in the year around `date`.
export function hourlyUse(data, date) {
  const { workHours, capDays } = data.settings.hourlyLeave;
  const { from, to } = capYear(data, date);
  const leaveDays = data.leave
    .all()
    .filter((day) => day.hours > 0 && from <= day.date && day.date <= to)
    .map((day) => ({ ...day, amount: 0 }));
  const used = sumOf(leaveDays, 'hours');
  const left = leftOutOf(capDays, { from, to, leaveDays, workHours });
  return { from, to, used, cap: used + inHalfHours(left, dayHoursOn(workHours, to)) / 2 };
}
