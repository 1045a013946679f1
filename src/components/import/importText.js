import { describeMonthDay } from '../../calendar/schedule/scheduleText.js';
import { shortened } from '../../formats/titles/names.js';
import { LEFT_OUT } from '../../formats/titles/suggestions.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { isRuleRole } from '../../services/import/groups.js';
import { groupInto, sumOf } from '../../utils/collections.js';
import { localDate, yearOf } from '../../utils/dates.js';

const QUOTED_LENGTH = 60;
const STYLE_OF_OPTION = {
  year: 'shortWithYear',
  month: 'monthShortWithYear',
  order: 'shortWithYear',
  fortnight: 'shortWithWeekday',
};

export const isIncluded = ({ role }) => role !== null && role !== LEFT_OUT;

export const grouped = (number) => number.toLocaleString('en-US');

export const counted = (key, count, t) => t(key, { count, number: grouped(count) });

export const quoted = (text) => shortened(text, QUOTED_LENGTH);

export const areaName = ({ name, line }, t) => name || t('importing.problems.line', { line });

// A birthday may have no year.
export const dateText = (date, t) =>
  yearOf(date) ? formatDate(date, 'shortWithYear', t) : describeMonthDay(date.slice(5), t);

export const optionText = (kind, { date }, t) =>
  date ? formatDate(date, STYLE_OF_OPTION[kind], t) : t('importing.roles.leftOut');

export function answersText({ questions, answers }, t) {
  function textOf({ key, kind, title, options }) {
    if (!options) return answers[key] ? `${title} = ${answers[key]}` : title;
    return optionText(
      kind,
      options.find(({ value }) => value === answers[key]),
      t,
    );
  }
  return joinDetails(questions.map(textOf), t);
}

export function editionText({ earlier }, { replaces }, t) {
  if (!earlier)
    return t(replaces ? 'importing.edition.replacesOwn' : 'importing.edition.addsToOwn');
  const name = quoted(joinDetails([earlier.name || t('importing.paste.name'), earlier.area], t));
  const date = dateText(localDate(new Date(earlier.importedAt)), t);
  return t(replaces ? 'importing.edition.replaces' : 'importing.edition.adds', { name, date });
}

// `counts` has a number for `rule`, and for each role that makes other records.
export const countsText = (counts, t) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => counted(`importing.counts.${name}`, count, t));

export function resultText({ items, totals }, t) {
  const byRole = groupInto(items, ({ role }) => (isRuleRole(role) ? 'rule' : role));
  const added = Object.fromEntries([...byRole].map(([role, own]) => [role, sumOf(own, 'added')]));
  return [
    ...countsText(added, t).map((things) => t('importing.done.added', { things })),
    ...['updated', 'removed']
      .filter((name) => totals[name] > 0)
      .map((name) => t(`importing.done.${name}`, { number: grouped(totals[name]) })),
  ].join('\n');
}
