// The roster's days as imports compare them. Each is `{ date, id }`, with the id of its shift.

import { closuresFor } from '../../../calendar/holidays/holidays.js';
import { everyShift } from '../../../calendar/roster/shiftDays.js';
import { datesOf } from '../../../calendar/schedule/recurrence.js';
import { partsOf } from '../../../formats/schedules/scheduleParts.js';
import { spanOfDates } from '../../../formats/schedules/spans.js';

export const dateOf = ({ date }) => date;

export const idsByDate = (days) => new Map(days.map(({ date, id }) => [date, id]));

export const daysGivenBy = ({ id, given }) => partsOf(given).dates.map((date) => ({ date, id }));

const sharesInShifts = ({ rules }, data) => rules.filter(({ id }) => data.rules.get(id)?.shift);

export const shiftsOfImport = (record, data) => sharesInShifts(record, data).flatMap(daysGivenBy);

// Each shift that is worked over the span of those `days`.
export function shiftsAround(days, data, shifts = everyShift(data)) {
  if (days.length === 0) return [];
  const { from, to } = spanOfDates(days.map(dateOf));
  return shifts.flatMap(({ id, schedule }) =>
    datesOf(schedule, from, to, closuresFor(data, 'duty')).map((date) => ({ date, id })),
  );
}

// The days of the user's rotation that an import stands in for.
export const shiftsSetAsideBy = (record, data) =>
  sharesInShifts(record, data)
    .filter(({ takesOver }) => takesOver)
    .flatMap((share) =>
      shiftsAround(daysGivenBy(share), data, [{ id: share.id, schedule: share.own }]),
    );
