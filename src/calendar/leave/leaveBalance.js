import { sortedBy } from '../../utils/collections.js';
import { addDays, notBefore } from '../../utils/dates.js';
import { isPaid, isPlanned, tally, trackingIn } from './leave.js';
import { grantsOf, monthsAfter } from './leaveGrants.js';
import { ledgerOn } from './ledger.js';

// The ledger's account of the present job, with grants that reach past `date` and every plan.
// Null while grants are not tracked.
export function accountOf({ leave, leaveGrants, settings }, date) {
  const tracking = trackingIn(settings);
  if (!tracking) return null;
  const leaveDays = sortedBy(
    leave.all().filter((day) => isPaid(day) && day.date >= tracking.hiredOn),
    (day) => day.date,
  );
  return {
    ...tracking,
    grants: grantsOf(tracking, leaveGrants.all(), notBefore(date, leaveDays.at(-1)?.date)),
    leaveDays,
    workHours: settings.hourlyLeave.workHours,
  };
}

// The most by which the plans go beyond the balance, or else what the last of them leaves.
function balanceAfterPlans(account, today) {
  const last = account.leaveDays.at(-1);
  if (!last || !isPlanned(last, today)) return null;
  const { balance, shortfalls } = ledgerOn(account, last.date);
  const planned = shortfalls.filter((each) => isPlanned(each, today));
  return sortedBy(planned, ({ days }) => -days)[0]?.balance ?? balance;
}

// The account at the end of `today`. Each of the `lapses` is a lot, with what the planned leave
// would leave of it, if anything.
export function leaveBalance(account, today) {
  const { lots, shortfalls, ...totals } = ledgerOn(account, today);
  const leftAtTheEnd = ({ grant, lapsesOn }) =>
    ledgerOn(account, addDays(lapsesOn, -1)).lots.find((lot) => lot.grant === grant)?.left ?? null;
  return {
    ...totals,
    planned: tally(account.leaveDays, today).planned,
    afterPlans: balanceAfterPlans(account, today),
    lapses: lots.map((lot) => ({ ...lot, afterPlans: leftAtTheEnd(lot) })),
  };
}

// A year of service without any leave suggests that the records begin later than the job did.
export function lacksEarlyRecords({ grants, leaveDays, payslip }, today) {
  const yearOn = monthsAfter(grants[0].date, 12);
  return !payslip && yearOn <= today && !leaveDays.some(({ date }) => date < yearOn);
}
