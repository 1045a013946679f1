// A company holiday of format 1 has its date for an id, whether a file or the user made it.

import { isTitle } from '../../../formats/notice/wording.js';
import { daysCoveredBy } from '../../../formats/schedules/fileSchedule.js';
import { ALL_DATES, isWithin, monthsOf } from '../../../formats/schedules/spans.js';
import { namesHoliday } from '../../../formats/titles/companyDays.js';
import { groupInto } from '../../../utils/collections.js';
import { isRuleRole } from '../groups.js';
import { printOf } from './receipts.js';

// Format 1 took every table of dates for company holidays, and named them after any of its cells.
// It did the same with the period in a notice's title. Gives a map from such a name to its span.
function mistakenNames({ source, groups }, { companyHolidays }) {
  const entries = groups
    .filter(({ role }) => isRuleRole(role) || ['workday', 'holiday'].includes(role))
    .flatMap(({ role, entries: own }) => own.map(({ title, dates }) => ({ role, title, dates })))
    .filter(({ dates }) => dates);
  const byName = groupInto(entries, ({ dates }) => companyHolidays.get(dates[0])?.name);
  const spans = new Map();
  for (const [name, alike] of byName) {
    const isFromFile = name && 2 * alike.length > entries.length && source.mentions?.(name);
    if (isFromFile && isTitle(name) && name !== alike[0].title) spans.set(name, ALL_DATES);
    const isMistaken = ({ role, title }) =>
      name === title ? role !== 'holiday' : isFromFile && isRuleRole(role) && !namesHoliday(name);
    if (name && alike.every(isMistaken))
      spans.set(name, monthsOf(entries.flatMap(({ dates }) => dates)));
  }
  return spans;
}

// Those within the file's months that have the name of one of its breaks, but none of its days.
function leftBehind(holidays, groups, today) {
  const entries = groups.flatMap((group) => group.entries);
  const days = new Set(entries.flatMap((entry) => daysCoveredBy(entry, today)));
  if (days.size === 0) return [];
  const months = monthsOf([...days]);
  const isNamed = (name) => groups.some(({ title }) => title && name.includes(title));
  return holidays.filter(
    ({ date, name }) => isWithin(months, date) && !days.has(date) && isNamed(name),
  );
}

const receiptOf = ({ id, date, name }) => ({
  table: 'companyHolidays',
  id,
  ...printOf({ title: name, date }),
});

// Gives receipts for those that this file shows to be `wrong`, and for `doubtful` ones, which it
// may have dropped or the user may have added.
export function formerHolidays(preview, roles, { data, today }) {
  const holidays = data.companyHolidays.all().filter(({ id, date }) => id === date);
  if (holidays.length === 0) return { wrong: [], doubtful: [] };
  const spans = mistakenNames(preview, data);
  const cancelled = new Set(preview.cancelled.map(({ title, dates }) => title + dates[0]));
  const isWrong = ({ date, name }) =>
    cancelled.has(name + date) || (spans.has(name) && isWithin(spans.get(name), date));
  const breaks = preview.groups.filter(({ key }) => roles[key] === 'holiday');
  const others = holidays.filter((holiday) => !isWrong(holiday));
  return {
    wrong: holidays.filter(isWrong).map(receiptOf),
    doubtful: leftBehind(others, breaks, today).map(receiptOf),
  };
}
