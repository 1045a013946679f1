import { isDateList } from '../../calendar/schedule/patterns.js';
import { describeDates, describeSchedule } from '../../calendar/schedule/scheduleText.js';
import { IMPORT_LIMITS } from '../../formats/importLimits.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { shortened } from '../../services/import/names.js';
import { LEFT_OUT } from '../../services/import/planImport.js';
import { DATES_SHOWN } from '../../services/import/upcoming.js';
import { problem } from '../../services/results.js';
import { sumOf } from '../../utils/collections.js';

const TITLES_SHOWN = 3;
const QUOTED_LENGTH = 60;

export const grouped = (number) => number.toLocaleString('en-US');

export const LIMITS_IN_WORDS = Object.fromEntries(
  Object.entries(IMPORT_LIMITS).map(([name, limit]) => [name, grouped(limit)]),
);

export const refusalProblem = ({ refusal, line }) =>
  problem(`importing.refusals.${refusal}`, { ...LIMITS_IN_WORDS, line });

export const quoted = (text) => shortened(text, QUOTED_LENGTH);

export const areaName = ({ name, line }, t) => name || t('importing.problems.line', { line });

const fullDate = (date, t) => formatDate(date, 'shortWithYear', t);
const counted = (key, count, t) => t(key, { count, number: grouped(count) });

export function groupTitle({ title, isShared, role }, t) {
  if (!isShared) return quoted(title);
  return role === 'holiday' ? t('importing.roles.holiday') : t('importing.otherEvents');
}

function extentOf({ role, schedule, count }, today, t) {
  if (!schedule)
    return counted(
      role === 'holiday' ? 'importing.counts.days' : 'importing.counts.events',
      count,
      t,
    );
  const [pattern, ...others] = schedule.periods.flatMap(({ patterns }) => patterns);
  if (others.length > 0 || !isDateList(pattern)) return describeSchedule(schedule, t, today);
  return t('importing.counts.dates', {
    count: pattern.dates.length,
    last: fullDate(pattern.dates.at(-1), t),
  });
}

function someTitles({ entries }, t) {
  const titles = [...new Set(entries.map(({ title }) => title))].filter(Boolean);
  const shown = titles.slice(0, TITLES_SHOWN).map(quoted).join(t('common.comma'));
  return titles.length > TITLES_SHOWN ? `${shown}…` : shown;
}

// What a group holds, what it becomes and when it next comes, a line for each.
export function itemSummary(item, today, t) {
  const { group, role, next } = item;
  const titles = group.isShared && someTitles(group, t);
  const becomes = t(`importing.roles.${role}`);
  const lines =
    role === LEFT_OUT
      ? [titles, becomes]
      : [
          titles,
          joinDetails([group.roles.length > 1 && becomes, extentOf(item, today, t)], t),
          !item.isOver &&
            next.length > 0 &&
            t('importing.next', { dates: describeDates(next, today, t) }),
        ];
  return lines.filter(Boolean).join('\n');
}

function replacementText({ name, from, to, lost }, today, t) {
  const values = { name, from: fullDate(from, t), to: to && fullDate(to, t) };
  const span = to
    ? t('importing.notes.updatesBetween', values)
    : t('importing.notes.updatesFrom', values);
  if (lost.length === 0) return span;
  const dates =
    describeDates(lost.slice(0, DATES_SHOWN), today, t) + (lost.length > DATES_SHOWN ? '…' : '');
  return t('importing.notes.loses', { span, dates });
}

function listingText({ group, listedUntil }, t) {
  const until = listedUntil ?? group.entries.find((entry) => entry.listedUntil)?.listedUntil;
  if (until) return t('importing.notes.listedUntil', { date: fullDate(until, t) });
  return group.entries.some((entry) => entry.isListed) && t('importing.notes.listed');
}

// What the user should know before importing a group, as `{ text, isWarning }`.
export function itemNotes(item, today, t) {
  const { group, role, added, updated, count, next, replaces, shortenedTo } = item;
  if (role === LEFT_OUT) return [];
  if (item.isOver) return [{ text: t('importing.notes.over'), isWarning: true }];
  if (added + updated === 0) return [{ text: t('importing.notes.nothingNew'), isWarning: false }];
  const known = count - added - updated;
  const unsureCell = group.entries.find((entry) => entry.unsureCell)?.unsureCell;
  const warnings = [
    replaces && replacementText(replaces, today, t),
    next.length === 0 && t('importing.notes.allPast'),
    unsureCell && t('importing.notes.unsure', { cell: quoted(unsureCell) }),
    listingText(item, t),
    shortenedTo && t('importing.notes.shortened', { max: shortenedTo }),
  ];
  return [
    ...(known > 0 ? [{ text: counted('importing.notes.known', known, t), isWarning: false }] : []),
    ...warnings.filter(Boolean).map((text) => ({ text, isWarning: true })),
  ];
}

export function resultText(items, t) {
  const added = (...roles) =>
    sumOf(
      items.filter(({ role }) => roles.includes(role)),
      'added',
    );
  const totals = {
    rules: added('garbage', 'duty'),
    events: added('event'),
    holidays: added('holiday'),
    updated: sumOf(items, 'updated'),
  };
  return Object.entries(totals)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => counted(`importing.done.${name}`, count, t))
    .join('\n');
}
