// A day has one shift, so a file's takes the place of the user's own. Each of those gets a receipt,
// whose id is the shift's, by which it comes back once the import gives the day up.

import { everyShift } from '../../../calendar/roster/shiftDays.js';
import { printOf, readReceipt } from '../editions/receipts.js';
import {
  dateOf,
  daysGivenBy,
  idsByDate,
  shiftsAround,
  shiftsOfImport,
  shiftsSetAsideBy,
} from './importedShifts.js';

const OWN_SHIFT = 'ownShift';
// The id for a day that the user took off their rotation.
const NO_SHIFT = 'none';

export const isOwnShift = ({ table }) => table === OWN_SHIFT;

const shiftsNotedBy = ({ receipts }) =>
  receipts.filter((line) => line.startsWith(OWN_SHIFT)).map(readReceipt);

const daysTakenOff = (data) =>
  everyShift(data)
    .flatMap(({ schedule }) => schedule.exceptions)
    .map(({ from }) => ({ date: from, id: NO_SHIFT }));

// Gives a function from the date of one of those `days` to what the user had there, if anything.
function ownShiftsAround(days, data) {
  const ofImports = (daysOf) => data.imports.all().flatMap((record) => daysOf(record, data));
  const [shown, noted, takenOff, setAside] = [
    shiftsAround(days, data),
    ofImports(shiftsNotedBy),
    daysTakenOff(data),
    ofImports(shiftsSetAsideBy),
  ].map(idsByDate);
  const imported = idsByDate(
    ofImports(shiftsOfImport).filter(({ date, id }) => shown.get(date) === id),
  );
  return (date) =>
    imported.has(date)
      ? noted.get(date)
      : (shown.get(date) ?? noted.get(date) ?? takenOff.get(date) ?? setAside.get(date));
}

// The `receipts`, with one for what the user had on each day that the `items` have a shift for.
export function withOwnShiftsNoted(receipts, items, data) {
  const days = items.flatMap(({ rule, share }) => (rule?.shift && share ? daysGivenBy(share) : []));
  if (days.length === 0) return receipts;
  const ownOn = ownShiftsAround(days, data);
  const dates = new Set(days.map(dateOf).filter(ownOn));
  return [
    ...receipts.filter((receipt) => !isOwnShift(receipt) || !dates.has(receipt.date)),
    ...[...dates].map((date) => ({ table: OWN_SHIFT, id: ownOn(date), ...printOf({ date }) })),
  ];
}
