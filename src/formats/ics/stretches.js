import { sortedBy } from '../../utils/collections.js';
import { addDays, daysApart, FIRST_DATE } from '../../utils/dates.js';

function changedStretch({ moment, times, words }, dateOf) {
  const from = dateOf(moment);
  if (!times) return { from };
  const shift = daysApart(from, times.start.date);
  return { from, words, daysFrom: (date) => times.daysFrom(addDays(date, shift)) };
}

// Each change to "this and all later events" begins a new stretch of its series, unless it cancels
// them. A stretch is `{ from, until, daysFrom, words }`, and the last has a null `until`.
export function stretchesOf({ daysFrom }, changes, dateOf) {
  const changed = changes.map((change) => changedStretch(change, dateOf));
  return [{ from: FIRST_DATE, daysFrom }, ...sortedBy(changed, ({ from }) => from)]
    .map((stretch, index, all) => ({
      ...stretch,
      until: all[index + 1] ? addDays(all[index + 1].from, -1) : null,
    }))
    .filter((stretch) => stretch.daysFrom);
}
