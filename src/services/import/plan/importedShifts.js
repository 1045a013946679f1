// The roster's days as imports compare them. Each is `{ date, id }`, with the id of its shift.

import { everyShift, workedAround } from '../../../calendar/roster/shiftDays.js';
import { partsOf } from '../../../formats/schedules/scheduleParts.js';

export const dateOf = ({ date }) => date;

export const idsByDate = (days) => new Map(days.map(({ date, id }) => [date, id]));

export const daysGivenBy = ({ id, given }) => partsOf(given).dates.map((date) => ({ date, id }));

const sharesInShifts = ({ rules }, data) => rules.filter(({ id }) => data.rules.get(id)?.shift);

export const shiftsOfImport = (record, data) => sharesInShifts(record, data).flatMap(daysGivenBy);

// Each shift that is worked over the span of those `days`.
export function shiftsAround(days, data, shifts = everyShift(data)) {
  const dates = days.map(dateOf);
  return shifts.flatMap((shift) =>
    workedAround(dates, shift, data).map((date) => ({ date, id: shift.id })),
  );
}

// The days of the user's rotation that an import stands in for.
export const shiftsSetAsideBy = (record, data) =>
  sharesInShifts(record, data)
    .filter(({ takesOver }) => takesOver)
    .flatMap((share) =>
      shiftsAround(daysGivenBy(share), data, [{ id: share.id, schedule: share.own }]),
    );
