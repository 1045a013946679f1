import { IMPORT_LIMITS } from '../importLimits.js';

// The message of each names a reason, so no text of the file is ever in an error.
export class UnusableEvent extends Error {}
export class PastLimit extends Error {}

function allowance(limit, reason) {
  let left = limit;
  return (count) => {
    left -= count;
    if (left < 0) throw new PastLimit(reason);
  };
}

// Bounds the work that one file can ask for.
export const createBudget = () => ({
  search: allowance(IMPORT_LIMITS.daysSearched, 'tooManyRepeats'),
  write: allowance(IMPORT_LIMITS.charactersInNotes, 'tooMuchText'),
  keep: allowance(IMPORT_LIMITS.dates, 'tooManyDates'),
});
