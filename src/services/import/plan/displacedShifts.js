// A day has one shift, so a file's takes the place of the user's own. Each of those gets a receipt,
// whose id is the shift's, by which it comes back when the import is removed.

import { closuresFor } from '../../../calendar/holidays/holidays.js';
import { everyShift, withEntries } from '../../../calendar/roster/shiftDays.js';
import { datesOf } from '../../../calendar/schedule/recurrence.js';
import { partsOf } from '../../../formats/schedules/scheduleParts.js';
import { spanOfDates } from '../../../formats/schedules/spans.js';
import { groupInto } from '../../../utils/collections.js';
import { printOf, receiptLine } from '../editions/receipts.js';

export const OWN_SHIFT = 'ownShift';

const dateOf = ({ date }) => date;

const idsByDate = (days) => new Map(days.map(({ date, id }) => [date, id]));

const daysGivenBy = ({ id, given }) => partsOf(given).dates.map((date) => ({ date, id }));

const shiftsOfImport = ({ rules }, data) =>
  rules.filter(({ id }) => data.rules.get(id)?.shift).flatMap(daysGivenBy);

// `{ date, id }` for each shift that is worked over the span of those `days`.
function shiftsAround(days, data) {
  if (days.length === 0) return [];
  const { from, to } = spanOfDates(days.map(dateOf));
  return everyShift(data).flatMap(({ id, schedule }) =>
    datesOf(schedule, from, to, closuresFor(data, 'duty')).map((date) => ({ date, id })),
  );
}

// The `receipts`, with one for each shift of the user's on a day that the `items` have a shift for.
export function withOwnShiftsNoted(receipts, items, data) {
  const days = items.flatMap(({ rule, share }) => (rule?.shift && share ? daysGivenBy(share) : []));
  const own = idsByDate(shiftsAround(days, data));
  const imports = own.size > 0 ? data.imports.all() : [];
  for (const { date, id } of imports.flatMap((record) => shiftsOfImport(record, data))) {
    if (own.get(date) === id) own.delete(date);
  }
  const dates = new Set(days.map(dateOf).filter((date) => own.has(date)));
  return [
    ...receipts.filter(({ table, date }) => table !== OWN_SHIFT || !dates.has(date)),
    ...[...dates].map((date) => ({ table: OWN_SHIFT, id: own.get(date), ...printOf({ date }) })),
  ];
}

// A rotation comes back where an import no longer stands in for it. Gives the entries by which
// a day that would then have two shifts keeps the one that it had.
export function shiftsStaying(record, before, after) {
  const given = shiftsOfImport(record, before);
  const [had, has] = [before, after].map((data) => groupInto(shiftsAround(given, data), dateOf));
  const isJoined = ({ date, id }) =>
    has.get(date)?.length > 1 && has.get(date).some((shift) => shift.id === id);
  return [...had.values()].flatMap((shifts) =>
    shifts.length === 1 ? shifts.filter(isJoined) : [],
  );
}

// The `rules` that get back their days once an import is gone, and the other `imports` that take
// over its receipts, as the user's shifts now lie under theirs.
export function shiftsGivenBack(removed, receipts, before, after) {
  const noted = receipts.filter(({ table }) => table === OWN_SHIFT);
  const days = shiftsOfImport(removed, before);
  const others = before.imports.all().filter(({ id }) => id !== removed.id);
  const [given, had, owed] = [
    days,
    shiftsAround([...days, ...noted], before),
    [...others.flatMap((record) => shiftsOfImport(record, after)), ...noted],
  ].map(idsByDate);
  const dates = [...new Set([...days, ...noted].map(dateOf))];
  const entries = dates
    .filter((date) => owed.has(date) && had.get(date) === given.get(date))
    .map((date) => ({ date, id: owed.get(date) }));
  const shifts = everyShift(after);
  const settled = withEntries(
    shifts,
    [...shiftsStaying(removed, before, after), ...entries],
    after,
  );

  const imports = others.flatMap((record) => {
    const covered = idsByDate(shiftsOfImport(record, after));
    const lines = noted.filter(({ date }) => covered.has(date)).map(receiptLine);
    // Of two receipts for one day, the later line counts.
    return lines.length > 0 ? { ...record, receipts: [...lines, ...record.receipts] } : [];
  });
  return { rules: settled.filter((shift) => !shifts.includes(shift)), imports };
}
