// Gives each day its one shift when an import comes or goes, from the data `before` and `after` its
// shares changed. A day that it gives up goes to another import's shift, or back to the user's own.

import { everyShift, withEntries } from '../../../calendar/roster/shiftDays.js';
import { groupInto } from '../../../utils/collections.js';
import { isSame } from '../../../utils/merging.js';
import { receiptLine } from '../editions/receipts.js';
import { isOwnShift } from './displacedShifts.js';
import {
  dateOf,
  idsByDate,
  shiftsAround,
  shiftsOfImport,
  shiftsSetAsideBy,
} from './importedShifts.js';

const NO_IMPORT = { rules: [] };

const othersThan = (record, data) => data.imports.all().filter(({ id }) => id !== record.id);

const daysCoveredBy = (record, data) => [
  ...shiftsOfImport(record, data),
  ...shiftsSetAsideBy(record, data),
];

// A rotation comes back by itself where an import no longer stands in for it. Gives the entries by
// which a day that would then have two shifts keeps the one that it had.
function shiftsStaying(record, before, after) {
  const given = shiftsOfImport(record, before);
  const [had, has] = [before, after].map((data) => groupInto(shiftsAround(given, data), dateOf));
  const isJoined = ({ date, id }) =>
    has.get(date)?.length > 1 && has.get(date).some((shift) => shift.id === id);
  return [...had.values()].flatMap((shifts) =>
    shifts.length === 1 ? shifts.filter(isJoined) : [],
  );
}

// The entries for the days of `record` and the `noted` ones. One that the user has set since stays.
function shiftsReturning(record, noted, before, after) {
  const days = shiftsOfImport(record, before);
  const [given, had, owed] = [
    days,
    shiftsAround([...days, ...noted], before),
    [...noted, ...othersThan(record, after).flatMap((other) => shiftsOfImport(other, after))],
  ].map(idsByDate);
  return [...new Set([...days, ...noted].map(dateOf))]
    .filter((date) => owed.has(date) && had.get(date) === given.get(date))
    .map((date) => ({ date, id: owed.get(date) }));
}

// The shifts that the entries change. Of two for one day, the later counts.
function shiftsChangedBy(entries, data) {
  const worked = groupInto(shiftsAround(entries, data), dateOf);
  const open = [...idsByDate(entries)]
    .map(([date, id]) => ({ date, id }))
    .filter((entry) => !isSame(worked.get(entry.date), [entry]));
  const shifts = everyShift(data);
  return withEntries(shifts, open, data).filter((shift) => !shifts.includes(shift));
}

// A day that is new in the file takes its shift, even where another import has given that one
// before. A day that it no longer has is left as if it had been the first edition.
// Gives the changed `rules`, and the receipts that are `spent`.
export function shiftsAfterImport(shares, context, after) {
  const { data: before, earlier = NO_IMPORT, replaced = NO_IMPORT, receipts } = context;
  const days = shiftsOfImport({ rules: shares }, after);
  const replacedDays = shiftsOfImport(replaced, before);
  if (days.length + replacedDays.length === 0) return { rules: [], spent: [] };

  const [now, known, was, setAside, ofOthers] = [
    days,
    shiftsOfImport(earlier, before),
    replacedDays,
    shiftsSetAsideBy({ rules: shares }, after),
    othersThan(replaced, after).flatMap((other) => daysCoveredBy(other, after)),
  ].map(idsByDate);
  const isLeft = ({ date }) => was.has(date) && !now.has(date);
  const noted = receipts.filter(
    (receipt) =>
      isOwnShift(receipt) && isLeft(receipt) && setAside.get(receipt.date) !== receipt.id,
  );
  const entries = [
    ...shiftsStaying(replaced, before, after),
    ...shiftsReturning(replaced, noted, before, after).filter(isLeft),
    ...days.filter(({ date, id }) => known.get(date) !== id),
  ];
  return {
    rules: shiftsChangedBy(entries, after),
    spent: noted.filter(({ date }) => !ofOthers.has(date)),
  };
}

// The `rules` that get back their days once an import is gone, and the other `imports` that take
// over its receipts, as the user's shifts now lie under theirs.
export function shiftsAfterRemoval(removed, receipts, before, after) {
  const noted = receipts.filter(isOwnShift);
  const entries = [
    ...shiftsStaying(removed, before, after),
    ...shiftsReturning(removed, noted, before, after),
  ];
  const imports = othersThan(removed, before).flatMap((record) => {
    const covered = idsByDate(daysCoveredBy(record, after));
    const lines = noted.filter(({ date }) => covered.has(date)).map(receiptLine);
    // Of two receipts for one day, the later line counts.
    return lines.length > 0 ? { ...record, receipts: [...lines, ...record.receipts] } : [];
  });
  return { rules: shiftsChangedBy(entries, after), imports };
}
