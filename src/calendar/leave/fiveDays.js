// Five days must be taken within a year of each grant of ten or more. Hours don't count.

import { sumOf } from '../../utils/collections.js';
import { addDays } from '../../utils/dates.js';
import { tally } from './leave.js';
import { monthsAfter } from './leaveGrants.js';
import { dayHoursOn, inHalfHours } from './lengths.js';

export const DAYS_TO_TAKE = 5;
const LARGE_GRANT = 10;

// A payslip with less than was granted since proves that the rest was taken, recorded or not.
// Where leave goes by the hour, as much as the cap may have gone that way.
function provenByPayslip({ grants, payslip }, grant, leaveDays, { isOn, capDays, workHours }) {
  if (!payslip || payslip.date < grant.date) return 0;
  const dayHours = dayHoursOn(workHours, payslip.date);
  const { taken: recorded } = tally(leaveDays, payslip.date);
  const since = grants.filter(({ date }) => grant.date <= date && date <= payslip.date);
  const byHour = Math.max(recorded.hours, isOn ? capDays * dayHours : 0);
  const proven = inHalfHours(
    { days: sumOf(since, 'days') - payslip.days, hours: -payslip.hours - byHour },
    dayHours,
  );
  return Math.max(0, Math.floor(proven / dayHours) / 2 - recorded.days);
}

// In days. `taken` includes those that are `unrecorded`, which only the payslip shows.
export const fiveDayGoals = (account, hourlyLeave, today) =>
  account.grants.flatMap((grant) => {
    const lastDay = addDays(monthsAfter(grant.date, 12), -1);
    const isWithin = (date) => grant.date <= date && date <= lastDay;
    if (grant.days < LARGE_GRANT || !isWithin(today)) return [];
    const leaveDays = account.leaveDays.filter(({ date }) => isWithin(date));
    const recorded = tally(leaveDays, today);
    const unrecorded = provenByPayslip(account, grant, leaveDays, hourlyLeave);
    const taken = recorded.taken.days + unrecorded;
    const short = Math.max(0, DAYS_TO_TAKE - taken);
    return [{ grant, lastDay, taken, unrecorded, planned: recorded.planned.days, short }];
  });
