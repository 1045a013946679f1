import { joinDetails } from '../../i18n/sentences.js';
import { searchable } from '../../utils/searchText.js';
import { isPaid } from '../leave/leave.js';
import { leaveCaption } from '../leave/leaveLeft.js';
import {
  leaveDetails,
  leaveInBrief,
  leaveTitle,
  lengthFigure,
  partOfDay,
} from '../leave/leaveText.js';
import { markedName } from '../month/marker.js';
import { allDatedItems, datedItems, linkToDay } from './parts.js';
import { searchEntry } from './searchParts.js';

const look = { mark: '有', colour: 'green' };
const OTHER_MARKS = { lieu: '代', swapped: '振', special: '特' };

export const otherLook = ({ type }) => ({ mark: OTHER_MARKS[type], colour: 'teal' });

const lookOf = ({ record }) => (isPaid(record) ? look : otherLook(record.other));

function markerWords(record, mark, t) {
  const { amount, half, hours, other } = record;
  if (amount === 0 && hours > 0) {
    return { mark, words: lengthFigure({ days: 0, hours }, t), brief: `${mark}${hours}` };
  }
  if (other?.amount === 1) return markedName(mark, t(`leave.other.brief.${other.type}`));
  const words = t(`items.leaveShort.${partOfDay(amount, half)}`);
  return { mark, words, brief: amount === 1 ? mark : `${mark}½` };
}

function marker(item, { t }) {
  const { mark, colour } = lookOf(item);
  return { ...markerWords(item.record, mark, t), colour, style: 'tinted' };
}

const allLeave = (data) => allDatedItems('leave', data.leave);

const entries = (data, _, t) =>
  allLeave(data).map((item) =>
    searchEntry({
      ...item,
      title: searchable(leaveTitle(item.record, t)),
      note: searchable(joinDetails(leaveDetails(item.record, t), t)),
    }),
  );

// Paid leave, and the other days off that are entered beside it.
export const leave = {
  label: 'items.leave',
  look,
  reads: { tables: ['leave'], settings: [] },
  itemsIn: (data, range) => datedItems('leave', data.leave, range),
  lookOf,
  marker,
  title: ({ record }, t) => leaveTitle(record, t),
  details: ({ record }, t) => leaveDetails(record, t),
  link: linkToDay,
  widgetName: ({ record }, t) => leaveInBrief(record, t),
  series: null,
  reminder: null,
  search: { entries },
  exported: { items: allLeave },
  home: {
    label: 'leave.title',
    href: '/leave',
    caption: (data, { today, t }) => [leaveCaption(data, today, t)],
  },
};
