import { isDateList } from '../../calendar/schedule/patterns.js';
import { describeDates, describeSchedule } from '../../calendar/schedule/scheduleText.js';
import { shortened } from '../../formats/titles/names.js';
import { LEFT_OUT } from '../../formats/titles/suggestions.js';
import { joinDetails } from '../../i18n/sentences.js';
import { isRuleRole } from '../../services/import/groups.js';
import { comesEveryYear, RECORD_ROLES } from '../../services/import/plan/recordRoles.js';
import { MAX_LABEL } from '../../services/rules/rules.js';
import { counted, dateText, isIncluded, quoted } from './importText.js';

const TITLES_SHOWN = 3;
const ENTRIES_SAMPLED = 50;

export function groupTitle({ title, isShared }, t) {
  return isShared ? t('importing.others') : quoted(title) || t('importing.untitled');
}

function someTitles({ entries }, t) {
  const titles = [...new Set(entries.slice(0, ENTRIES_SAMPLED).map(({ title }) => title))].filter(
    Boolean,
  );
  const shown = titles.slice(0, TITLES_SHOWN).map(quoted).join(t('common.comma'));
  return titles.length > TITLES_SHOWN ? `${shown}…` : shown;
}

// Gives a few words, and a line of its own for a range.
function extentOf({ group: { entries, extent }, schedule }, today, t) {
  const repeat = schedule ?? (entries.length === 1 && entries[0].schedule);
  if (repeat && !repeat.periods.every(({ patterns }) => patterns.every(isDateList))) {
    return [describeSchedule(repeat, t, today)];
  }
  const [first, last] = [extent.first, extent.last].map((date) => dateText(date, t));
  if (first === last) return [first];
  return [counted('importing.counts.days', extent.count, t), t('dates.span', { first, last })];
}

function roleText({ group, role }, t) {
  if (role === null) return t('importing.undecided');
  return role === LEFT_OUT && group.role === LEFT_OUT
    ? t('importing.calledOff')
    : t(`importing.roles.${role}`);
}

// What a group holds, what it becomes and when it next comes, a line for each.
export function itemSummary(item, today, t) {
  const { group, next } = item;
  const [days, range] = extentOf(item, today, t);
  return [
    group.isShared && someTitles(group, t),
    joinDetails([group.roles.length > 1 && roleText(item, t), days], t),
    range,
    next?.length > 0 &&
      group.extent.count > 1 &&
      t('importing.next', { dates: describeDates(next, today, t) }),
  ]
    .filter(Boolean)
    .join('\n');
}

function listingText({ group: { entries }, role }, t) {
  const isEndless = (entry) => entry.schedule?.last === null && !comesEveryYear(entry);
  if (['holiday', 'workday'].includes(role) && entries.some(isEndless))
    return t('importing.notes.twoYears');
  const until = entries.find((entry) => entry.listedUntil)?.listedUntil;
  if (until) return t('importing.notes.listedUntil', { date: dateText(until, t) });
  return entries.some((entry) => entry.isListed) && t('importing.notes.listed');
}

// What the user should know before importing a group, as `{ text, isWarning }`.
export function itemNotes(item, today, t) {
  const { group, role, added, updated, deleted, count = 1, next } = item;
  if (!isIncluded(item)) return [];
  if (deleted === count) return [{ text: t('importing.notes.deleted'), isWarning: true }];
  if (added + updated === 0) return [{ text: t('importing.notes.nothingNew'), isWarning: false }];
  const known = count - added - updated - deleted;
  const unsureCell = group.entries.find((entry) => entry.unsureCell)?.unsureCell;
  const max = isRuleRole(role) ? MAX_LABEL : RECORD_ROLES[role].longestTitle;
  const warnings = [
    role !== 'birthday' &&
      (next ? next.length === 0 : group.extent.last < today) &&
      t('importing.notes.allPast'),
    unsureCell && t('importing.notes.unsure', { cell: quoted(unsureCell) }),
    listingText(item, t),
    max && shortened(group.title, max) !== group.title && t('importing.notes.shortened', { max }),
  ];
  return [
    ...(known > 0 ? [{ text: counted('importing.notes.known', known, t), isWarning: false }] : []),
    ...warnings.filter(Boolean).map((text) => ({ text, isWarning: true })),
  ];
}
