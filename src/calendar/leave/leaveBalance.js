import { sortedBy, sumOf } from '../../utils/collections.js';
import { addDays } from '../../utils/dates.js';
import { tally } from './leave.js';
import { lapseDateOf, monthsAfter } from './leaveGrants.js';

export const DAYS_TO_TAKE = 5;
const LARGE_GRANT = 10;

// A lot is what is left of one grant.
const lotOf = (grant) => ({
  grantedOn: grant.date,
  lapsesOn: lapseDateOf(grant),
  days: grant.days,
});

const validOn = (lots, date) =>
  lots.filter((lot) => lot.days > 0 && lot.grantedOn <= date && date < lot.lapsesOn);

// Takes days from the oldest lots that are valid on the date. Returns what they could not cover.
function spend(lots, days, date) {
  let uncovered = days;
  for (const lot of validOn(lots, date)) {
    const spent = Math.min(lot.days, uncovered);
    lot.days -= spent;
    uncovered -= spent;
  }
  return uncovered;
}

// The oldest days go first, so what a payslip shows is left from the newest grants.
// Days beyond those grants mean that the employer gave more, and join the newest.
function lotsOnPayslip(grants, payslip) {
  const lots = validOn(grants.map(lotOf), payslip.date);
  if (lots.length === 0) return [lotOf(payslip)];
  const used = sumOf(lots, 'days') - payslip.days;
  if (used > 0) spend(lots, used, payslip.date);
  else lots.at(-1).days -= used;
  return lots;
}

// What each lot would lose as things stand, and once the planned leave has been taken.
function comingLapses(lots, plannedDays) {
  const afterPlans = lots.map((lot) => ({ ...lot }));
  for (const { date, amount } of plannedDays) spend(afterPlans, amount, date);
  return lots.map((lot, index) => ({ ...lot, daysAfterPlans: afterPlans[index].days }));
}

// The account at the end of `today`: granted = taken + lapsed + balance. A payslip stands in for
// all that happened up to its date. Leave beyond the balance is owed, and the next grant pays it.
export function leaveBalance({ grants, leaveDays, payslip }, today) {
  const opening = payslip && payslip.date <= today ? payslip : null;
  const lots = opening ? lotsOnPayslip(grants, opening) : [];
  // A grant can be spent on the day that it arrives.
  const entries = sortedBy(
    [...grants, ...leaveDays].filter(({ date }) => date > (opening?.date ?? '')),
    ({ date }) => date,
    ({ amount }) => amount ?? 0,
  );

  let granted = opening?.days ?? 0;
  let taken = 0;
  let owed = 0;
  let carriedOver = sumOf(lots.slice(0, -1), 'days');
  for (const entry of entries.filter(({ date }) => date <= today)) {
    if (entry.amount) {
      taken += entry.amount;
      owed += entry.amount;
    } else {
      // An extra grant in the middle of a year starts no new year.
      if (entry.replaces) {
        const earlier = validOn(lots, entry.date).filter((lot) => lot.grantedOn < entry.date);
        carriedOver = sumOf(earlier, 'days') - owed;
      }
      granted += entry.days;
      lots.push(lotOf(entry));
    }
    owed = spend(lots, owed, entry.date);
  }

  const left = validOn(lots, today);
  const plannedDays = entries.filter(({ date, amount }) => amount && date > today);
  return {
    granted,
    taken,
    lapsed: sumOf(
      lots.filter((lot) => lot.lapsesOn <= today),
      'days',
    ),
    balance: sumOf(left, 'days') - owed,
    carriedOver,
    planned: sumOf(plannedDays, 'amount'),
    lapses: comingLapses(left, plannedDays),
  };
}

// Five days must be taken within a year of each grant of ten or more.
export function fiveDayGoals({ grants, leaveDays }, today) {
  return grants.flatMap((grant) => {
    const lastDay = addDays(monthsAfter(grant.date, 12), -1);
    const isWithin = (date) => grant.date <= date && date <= lastDay;
    if (grant.days < LARGE_GRANT || !isWithin(today)) return [];
    const { taken, planned } = tally(
      leaveDays.filter(({ date }) => isWithin(date)),
      today,
    );
    return [{ grant, lastDay, taken, planned, short: Math.max(0, DAYS_TO_TAKE - taken) }];
  });
}

// A year of service without any leave suggests that the records begin later than the job did.
export function lacksEarlyRecords({ grants, leaveDays, payslip }, today) {
  const yearOn = monthsAfter(grants[0].date, 12);
  return !payslip && yearOn <= today && !leaveDays.some(({ date }) => date < yearOn);
}
