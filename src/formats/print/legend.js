// What stands below the grid, as footnotes.

import { hasDateList } from '../../calendar/schedule/dateLists.js';
import { periodInUse } from '../../calendar/schedule/recurrence.js';
import { describePeriod } from '../../calendar/schedule/scheduleText.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { groupInto, sortedBy } from '../../utils/collections.js';
import { smallPrint } from './blocks.js';
import { noteLine } from './labels.js';
import { itemLabelsIn } from './readMonth.js';

// Listed dates have no rule to tell, and one that changes within the month would mislead.
function usualDays({ schedule }, labels, t) {
  const [first, last] = [labels[0], labels.at(-1)].map(({ date }) => periodInUse(schedule, date));
  const isRegular = first === last && !hasDateList(first);
  return isRegular && describePeriod(first, t);
}

// In the legend's order. Labels with the same key share the footnote that `explain` gives.
const EXPLAINED = [
  {
    keyOf: ({ kind, item }) => kind === 'garbage' && item.record.id,
    orderOf: ({ item }) => item.record.createdAt + item.record.id,
    explain: ({ icon, colour, words, item: { record } }, labels, t) => ({
      icon,
      colour,
      heading: words,
      words: joinDetails([usualDays(record, labels, t), noteLine(record.note)], t),
    }),
  },
  {
    keyOf: ({ leads, item }) => leads && item.record.id,
    orderOf: ({ item }) => item.record.shift.place,
    explain: ({ style, colour, words, item: { record } }, labels, t) => ({
      style,
      colour,
      heading: words,
      words: joinDetails([t('dates.days', { count: labels.length }), noteLine(record.note)], t),
    }),
  },
  {
    keyOf: ({ icon, mark, meaning }) => (icon || mark) && meaning && (icon || mark) + meaning,
    orderOf: ({ kind, meaning }) => kind + meaning,
    explain: ({ icon, mark, colour, meaning }) => ({
      icon,
      mark,
      colour,
      heading: '',
      words: meaning,
    }),
  },
];

export function legendOf(weeks, t) {
  const labels = itemLabelsIn(weeks);
  const notes = EXPLAINED.flatMap(({ keyOf, orderOf, explain }) =>
    sortedBy(groupInto(labels.filter(keyOf), keyOf).values(), ([first]) => orderOf(first)).map(
      (group) => explain(group[0], group, t),
    ),
  );
  const holiday = { mark: '◯', colour: 'red', heading: '', words: t('print.holiday') };
  return weeks.flat().some(({ isHoliday }) => isHoliday) ? [...notes, holiday] : notes;
}

// The labels that their cells could not hold, each under its date.
export const overflowNotes = (labels, options) =>
  labels.map((label) => ({
    icon: label.icon,
    mark: label.mark,
    colour: label.colour,
    heading: formatDate(label.date, 'compact', options.t),
    words: joinDetails([label.words, smallPrint(label, options)], options.t),
  }));
