// A label is a marker, as calendar/month/marker.js describes it, whose `words` are its name in full.
//
//   date     The day that it is on
//   remark   What is always said below the words, such as "Morning off"
//   note     What the user wrote, which is printed only when asked for
//   meaning  What its sign stands for, where the words do not say
//   topic    `{ value, label }` of the choice that prints it. A day's own names have none
//   item     The item that it shows. A day's own names have none

import { seasonalNames } from '../../calendar/almanac/seasons.js';
import { yearsText } from '../../calendar/birthdays/birthdayText.js';
import { noteOfVisit } from '../../calendar/events/events.js';
import { holidayNames } from '../../calendar/holidays/holidayText.js';
import { itemTitle, kindOf } from '../../calendar/items.js';
import { movedFromText } from '../../calendar/kinds/parts.js';
import { leaveDetails } from '../../calendar/leave/leaveText.js';
import { markerOf } from '../../calendar/month/dayCell.js';
import { clipped, joinDetails } from '../../i18n/sentences.js';
import { FIRST_DATE } from '../../utils/dates.js';

// Above what any form takes for a name.
const LONGEST_NAME = 400;
const LONGEST_NOTE = 80;

const oneLine = (text, longest = LONGEST_NAME) =>
  clipped(text, longest)
    .replace(/[\s\0-\x1f\x7f]+/g, ' ')
    .trim();

export const noteLine = (note) => oneLine(note, LONGEST_NOTE);

// What a kind says on paper beyond its marker and its title.
const ON_PAPER = {
  duty({ record, turn }, t) {
    if (record.shift) return { topic: { value: 'roster', label: t('duty.choices.roster.title') } };
    if (!record.rota) return {};
    return {
      topic: { value: `rota:${record.id}`, label: record.label || t('duty.choices.rota.title') },
      meaning: turn?.isOwn && t('rota.yourTurn'),
    };
  },
  leave({ record }, t) {
    const isWholeDay = record.amount === 1 || record.other?.amount === 1;
    const [length, besides, note] = leaveDetails(record, t);
    return { remark: joinDetails([!isWholeDay && length, besides], t), note };
  },
  event: (item) => ({
    mark: item.type?.mark,
    meaning: item.record.title && item.type?.name,
    note: noteOfVisit(item),
  }),
  birthday(item, t) {
    const { occasion } = item.record;
    return {
      meaning: t(`birthday.occasions.${occasion}`),
      // Nobody's age goes on the wall.
      remark: occasion !== 'birthday' && yearsText(item, t),
    };
  },
  todo: (_, t) => ({ meaning: t('items.due') }),
};

export function labelOf(item, t) {
  // Paper outlasts today, so nothing on it is overdue.
  const marker = markerOf(item, { today: FIRST_DATE, t });
  const { mark, remark, note, meaning, ...rest } = { ...marker, ...ON_PAPER[item.kind]?.(item, t) };
  const words = oneLine(itemTitle(item, t));
  // 有 beside 有給休暇 would say nothing, but B beside Ben does.
  const showsMark = mark && (item.kind === 'birthday' || !words.startsWith(mark));
  return {
    topic: { value: item.kind, label: t(kindOf(item).label) },
    ...rest,
    item,
    date: item.date,
    mark: showsMark ? oneLine(mark) : '',
    words,
    remark: joinDetails([remark, movedFromText(item, t)], t),
    note: noteLine(note ?? ''),
    meaning: oneLine(meaning || ''),
  };
}

// A day's holidays, and with the almanac its seasonal names.
export function nameLabels(day, { showsRokuyo }, t) {
  const inColour = (colour) => (name) => ({
    date: day.date,
    words: oneLine(name),
    colour,
    style: 'quiet',
  });
  return [
    ...holidayNames(day, t).map(inColour(day.national || day.company ? 'red' : 'ink')),
    ...(showsRokuyo ? seasonalNames(day.date, t) : []).map(inColour('secondary')),
  ];
}
