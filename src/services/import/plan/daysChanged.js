import { datesNamedIn } from '../../../calendar/schedule/dateLists.js';
import { datesOf } from '../../../calendar/schedule/recurrence.js';
import { timelineOf } from '../../../calendar/schedule/timeline.js';
import { LISTED_DAYS } from '../../../formats/importLimits.js';
import { spanOfDates } from '../../../formats/schedules/spans.js';
import { addDays, isDate } from '../../../utils/dates.js';

// The days that a schedule loses and gains, as lines for the preview.
export function daysChanged(title, before, after, { today }) {
  const named = [before, after].flatMap((each) => [
    ...timelineOf(each).map(({ from }) => from),
    ...datesNamedIn(each),
  ]);
  const span = spanOfDates([today, ...named]);
  const last = addDays(span.to, LISTED_DAYS);
  const [was, now] = [before, after].map(
    (each) => new Set(datesOf(each, span.from, last).filter(isDate)),
  );
  return [
    { type: 'removed', title, dates: [...was].filter((date) => !now.has(date)) },
    { type: 'added', title, dates: [...now].filter((date) => !was.has(date)) },
  ]
    .filter(({ dates }) => dates.length > 0)
    .map((line) => ({ ...line, goesOn: line.dates.at(-1) > span.to }));
}
