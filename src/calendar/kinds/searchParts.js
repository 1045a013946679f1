// What the search entries of several kinds are made from.

import { addDays } from '../../utils/dates.js';
import { oncePerObject } from '../../utils/remembering.js';
import { searchable } from '../../utils/searchText.js';
import { datesOf, nextDates } from '../schedule/recurrence.js';

const NO_TEXT = searchable('');

export const foldedOnce = (textOf) => oncePerObject((record) => searchable(textOf(record)));

export const searchEntry = (fields) => ({ title: NO_TEXT, note: NO_TEXT, ...fields });

const FIRST_LOOK_BACK_DAYS = 32;

// Looks back over ever longer stretches, at least as far as `since`.
function lastDate(schedule, { today, since, closures, except }) {
  for (let days = FIRST_LOOK_BACK_DAYS; ; days *= 4) {
    const from = addDays(today, -days);
    const last = datesOf(schedule, from, today, closures).findLast(
      (date) => !except.includes(date),
    );
    if (last || from <= since) return last;
  }
}

// A repeat is found on its `last` and its `next` day, where it has them, leaving out `except`.
export function datesAround(schedule, { today, since, closures, except = [] }) {
  const ahead = nextDates(schedule, addDays(today, 1), except.length + 1, closures);
  return {
    last: lastDate(schedule, { today, since, closures, except }),
    next: ahead.find((date) => !except.includes(date)),
  };
}
