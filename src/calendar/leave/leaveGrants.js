import { sortedBy } from '../../utils/collections.js';
import {
  addMonths,
  dayOf,
  daysApart,
  firstOfMonth,
  lastOfMonth,
  monthOf,
  twoDigits,
  yearOf,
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

// The yearly grants of a job are numbered from 0.
const statutoryDate = (hiredOn, index) => monthsAfter(monthsAfter(hiredOn, 6), 12 * index);

function statutoryDays(workWeeks, index, date) {
  const byService = STATUTORY_DAYS[stepAt(workWeeks, date).days];
  return byService[index] ?? byService.at(-1);
}

// The nearest one, so that correcting the hire date does not double an edited grant.
const indexOf = (hiredOn, { replaces }) =>
  Math.round(daysApart(statutoryDate(hiredOn, 0), replaces) / DAYS_A_YEAR);

// What the law gives in place of an edited grant, or null before the first.
export function statutoryGrant({ hiredOn, workWeeks }, edit) {
  const index = indexOf(hiredOn, edit);
  if (index < 0) return null;
  return { date: statutoryDate(hiredOn, index), days: statutoryDays(workWeeks, index, edit.date) };
}

// A hire date that moves by less than the wait for a first grant was corrected. Further on, it is
// another job's.
export const isLaterJob = (hiredOn, earlier) => hiredOn >= statutoryDate(earlier, 0);

// An edit to a first grant never passes to a later one, however far the hire date moves back.
function isOfJob(hiredOn, grant) {
  const savedUnder = grant.hiredOn ?? hiredOn;
  const wasFirst = grant.replaces && indexOf(savedUnder, grant) === 0;
  if (wasFirst && indexOf(hiredOn, grant) !== 0) return false;
  return (grant.date ?? hiredOn) >= hiredOn && !isLaterJob(hiredOn, savedUnder);
}

// Gives the proposed date for an index. A first grant that came early brings the rest forward.
function proposedDates({ hiredOn, firstGrantOn, commonDate }, firstEdit) {
  const proposed = firstGrantOn ?? statutoryDate(hiredOn, 0);
  const moved = firstEdit?.date;
  const first = moved && moved < proposed && moved !== firstEdit.replaces ? moved : proposed;
  const common = commonDate && `${yearOf(first)}-${commonDate}`;
  const base = common && common > first ? monthsAfter(common, -12) : (common ?? first);
  return (index) => (index === 0 ? proposed : monthsAfter(base, 12 * index));
}

// Oldest first, up to the next one after `today`. Each is `{ id, date, days, replaces }`, with the
// `proposed` date and days unless the user added it.
export function grantsOf(tracking, stored, today) {
  const { hiredOn, workWeeks } = tracking;
  // Of two edits to one grant, the one made for this very hire date wins.
  const own = sortedBy(
    stored.filter((grant) => isOfJob(hiredOn, grant)),
    (grant) => grant.hiredOn === hiredOn,
  );
  const edits = new Map(
    own.filter(({ replaces }) => replaces).map((edit) => [indexOf(hiredOn, edit), edit]),
  );
  const lastEdited = Math.max(0, ...edits.keys());
  const proposedDate = proposedDates(tracking, edits.get(0));

  const grants = own
    .filter(({ replaces }) => !replaces)
    .map((grant) => ({ ...grant, proposed: null }));
  for (let index = 0, hasNext = false; !hasNext || index <= lastEdited; index += 1) {
    const edit = edits.get(index);
    const date = edit?.date ?? proposedDate(index);
    const proposed = { date: proposedDate(index), days: statutoryDays(workWeeks, index, date) };
    const days = edit?.days ?? proposed.days;
    const id = edit?.id ?? `${hiredOn}-${index}`;
    grants.push({ id, date, days, replaces: statutoryDate(hiredOn, index), proposed });
    hasNext ||= proposed.date > today && date > today && days > 0;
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
