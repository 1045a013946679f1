// A day has one shift, so a file's takes the place of the user's own. Each of those gets a receipt,
// whose id is the shift's, by which it comes back when the import is removed.

import { closuresFor } from '../../../calendar/holidays/holidays.js';
import { everyShift, withEntries } from '../../../calendar/roster/shiftDays.js';
import { datesOf } from '../../../calendar/schedule/recurrence.js';
import { partsOf } from '../../../formats/schedules/scheduleParts.js';
import { spanOfDates } from '../../../formats/schedules/spans.js';
import { printOf } from '../editions/receipts.js';

export const OWN_SHIFT = 'ownShift';

const daysGivenBy = ({ id, given }) => partsOf(given).dates.map((date) => ({ date, id }));

// The id of the shift on each date, over the span of those `days`.
function shiftsByDate(data, days) {
  if (days.length === 0) return new Map();
  const { from, to } = spanOfDates(days.map(({ date }) => date));
  return new Map(
    everyShift(data).flatMap(({ id, schedule }) =>
      datesOf(schedule, from, to, closuresFor(data, 'duty')).map((date) => [date, id]),
    ),
  );
}

// The `receipts`, with one for each shift of the user's on a day that the `items` have a shift for.
export function withOwnShiftsNoted(receipts, items, data) {
  const days = items.flatMap(({ rule, share }) => (rule?.shift && share ? daysGivenBy(share) : []));
  const own = shiftsByDate(data, days);
  const shares = own.size > 0 ? data.imports.all().flatMap(({ rules }) => rules) : [];
  for (const { date, id } of shares.flatMap(daysGivenBy)) {
    if (own.get(date) === id) own.delete(date);
  }
  const dates = new Set(days.map(({ date }) => date).filter((date) => own.has(date)));
  return [
    ...receipts.filter(({ table, date }) => table !== OWN_SHIFT || !dates.has(date)),
    ...[...dates].map((date) => ({ table: OWN_SHIFT, id: own.get(date), ...printOf({ date }) })),
  ];
}

// The shifts that get back a day which had a shift `before` a removal, and has none `after` it.
export function shiftsGivenBack(receipts, before, after) {
  const noted = receipts.filter(({ table }) => table === OWN_SHIFT);
  const [had, has] = [before, after].map((data) => shiftsByDate(data, noted));
  const emptied = noted.filter(({ date }) => had.has(date) && !has.has(date));
  const shifts = everyShift(after);
  return withEntries(shifts, emptied, after).filter((shift) => !shifts.includes(shift));
}
