import { sortedBy } from '../../utils/collections.js';
import {
  addMonths,
  dayOf,
  daysApart,
  firstOfMonth,
  lastOfMonth,
  monthOf,
  twoDigits,
} from '../../utils/dates.js';
import { stepAt } from '../../utils/steps.js';

// The legal minimums by working days a week, after 0.5, 1.5 … 6.5 or more years of service.
const STATUTORY_DAYS = {
  5: [10, 11, 12, 14, 16, 18, 20],
  4: [7, 8, 9, 10, 12, 13, 15],
  3: [5, 6, 6, 8, 9, 10, 11],
  2: [3, 4, 4, 5, 6, 6, 7],
  1: [1, 2, 2, 2, 3, 3, 3],
};
const DAYS_A_YEAR = 365.25;

// A month too short for the day runs out first: six months from 31 August is 1 March.
export function monthsAfter(date, count) {
  const month = addMonths(monthOf(date), count);
  const sameDay = `${month}-${twoDigits(dayOf(date))}`;
  return sameDay <= lastOfMonth(month) ? sameDay : firstOfMonth(addMonths(month, 1));
}

// The first day on which a grant can no longer be spent.
export const lapseDateOf = (grant) => monthsAfter(grant.date, 24);

function proposal(date, index, workWeeks) {
  const byService = STATUTORY_DAYS[stepAt(workWeeks, date).days];
  return { date, days: byService[index] ?? byService.at(-1) };
}

// Oldest first, up to the next one after `today`. Each is a `leaveGrants` record, with the
// `proposed` date and days unless the user added it.
export function grantsOf({ hiredOn, workWeeks }, stored, today) {
  const firstDate = monthsAfter(hiredOn, 6);
  // The nearest proposal, so that correcting the hire date does not double an edited grant.
  const indexOf = ({ replaces }) =>
    replaces && Math.round(daysApart(firstDate, replaces) / DAYS_A_YEAR);
  const proposalAt = (index) => proposal(monthsAfter(firstDate, 12 * index), index, workWeeks);

  const grants = stored.map((grant) => {
    const index = indexOf(grant);
    const proposed = index !== null && index >= 0 ? proposalAt(index) : null;
    return { ...grant, proposed };
  });
  for (let index = 0, hasNext = false; !hasNext; index += 1) {
    const proposed = proposalAt(index);
    const edited = stored.find((grant) => indexOf(grant) === index);
    const { date, days } = edited ?? proposed;
    if (!edited) grants.push({ id: `statutory-${date}`, date, days, replaces: date, proposed });
    hasNext = proposed.date > today && date > today && days > 0;
  }
  return sortedBy(
    grants,
    ({ date }) => date,
    ({ id }) => id,
  );
}

// Why a grant is not simply the legal minimum, or 'statutory' when it is.
export function grantOrigin({ date, days, proposed }) {
  if (!proposed) return 'added';
  if (days === 0) return 'removed';
  return date === proposed.date && days === proposed.days ? 'statutory' : 'edited';
}

// Why a grant does not add to today's balance, or null when it does.
export function grantState(grant, payslip, today) {
  if (grant.date > today) return 'upcoming';
  if (lapseDateOf(grant) <= today) return 'ended';
  return payslip && grant.date <= payslip.date ? 'inPayslip' : null;
}
