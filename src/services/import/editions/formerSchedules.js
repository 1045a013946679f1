// What a file is taken to have given a rule or a repeating event of format 1. Whatever this leaves
// out counts as the user's, and so outlasts the next edition.

import { isImportedId } from '../../../calendar/events/events.js';
import { listedDates } from '../../../calendar/schedule/dateLists.js';
import { datesOf, scheduleOf } from '../../../calendar/schedule/recurrence.js';
import { isRunning } from '../../../calendar/schedule/timeline.js';
import { LISTED_DAYS } from '../../../formats/importLimits.js';
import { joined, partsOf, scheduleOfParts } from '../../../formats/schedules/scheduleParts.js';
import { ALL_DATES, isWithin, spanOfDates } from '../../../formats/schedules/spans.js';
import { addDays } from '../../../utils/dates.js';

// More dates than this beyond the ends of a list are new, not ones that the user took off.
const MOST_OFF_THE_ENDS = 2;

// Each of `pairs` is a `rule` and the parts that the `file` has for it. Gives the span in which
// they list mostly the same dates, or null: nobody edits most of a list.
export function spanListedAlike(pairs) {
  const stored = spanOfDates(pairs.flatMap(({ rule }) => listedDates(rule.schedule)));
  const days = pairs.flatMap(({ rule, file }) => {
    const listed = new Set(listedDates(rule.schedule));
    return file.dates.map((date) => ({ date, isListed: listed.has(date) }));
  });
  const inside = days.filter(({ date }) => isWithin(stored, date)).length;
  const alike = days.filter(({ isListed }) => isListed).length;
  if (alike === 0 || 2 * alike < inside) return null;
  return days.length - inside > MOST_OFF_THE_ENDS ? stored : ALL_DATES;
}

// Format 1 stored a file's skips, then its moves, and the user's after those. So where a revised
// file with new changes still moves a day, all that stands up to that day's move was the file's.
function changesGiven(stored, { changes, isRevised }) {
  const inFile = ({ from }) => changes.find((each) => each.from === from);
  const isCorrected = isRevised && stored.filter(inFile).length < changes.length;
  const last = isCorrected ? stored.findLastIndex((each) => each.to && inFile(each)?.to) : -1;
  return stored.filter((each, at) => at <= last || inFile(each)?.to === each.to);
}

// `file` is the parts that the file now has for the record, and whether it `isRevised`. `context` has
// the whole file's `extent`, the dates that it has `corrected`, and `spanListedAlike` as `alikeSpan`.
export function formerlyGiven(record, table, file, context) {
  const { today, extent, alikeSpan, corrected, isCalendar, followsFile } = context;
  const isPartOfIt = ({ id, createdAt, schedule }) =>
    id === record.id || (schedule && createdAt === record.createdAt && !isImportedId(id));
  const { steps, dates } = joined(
    table
      .all()
      .filter(isPartOfIt)
      .map(({ schedule }) => partsOf({ ...schedule, exceptions: [] })),
  );
  const daysOf = ({ patterns }) =>
    datesOf(scheduleOf(patterns), today, addDays(today, LISTED_DAYS)).join();
  const unended = file.steps.slice(0, file.steps.findLastIndex(isRunning) + 1);
  const repeats = unended.length > 0;
  const hasItsRepeat = repeats && steps.map(daysOf).includes(daysOf(unended.at(-1)));
  const keepsList = !followsFile && alikeSpan && !repeats && file.dates.length > 0;
  const keepsDates = keepsList || (hasItsRepeat && !followsFile);
  const changes = isCalendar && repeats ? partsOf(record.schedule).changes : [];

  return scheduleOfParts({
    steps: hasItsRepeat || keepsList ? unended : steps,
    dates: [
      // Later files put their dates into the same rule.
      ...dates.filter((date) => (keepsDates ? corrected.has(date) : isWithin(extent, date))),
      ...file.dates.filter(
        (date) => keepsList && isWithin(alikeSpan, date) && !corrected.has(date),
      ),
    ],
    changes: followsFile ? changes : changesGiven(changes, file),
  });
}
