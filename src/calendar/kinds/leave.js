import { leaveLength } from '../leave/leave.js';
import { datedItems, foldedOnce, linkToDay, searchEntry } from './parts.js';

const look = { mark: '有', colour: 'green' };
const noteOf = foldedOnce((record) => record.note);

const allLeave = (data) =>
  data.leave.all().map((record) => ({ kind: 'leave', date: record.date, record }));

export const leave = {
  label: 'items.leave',
  look,
  reads: { tables: ['leave'], settings: [] },
  itemsIn: (data, range) => datedItems('leave', data.leave, range),
  lookOf: () => look,
  marker: ({ record: { amount, half } }, { t }) => ({
    ...look,
    words: t(`items.leaveShort.${amount === 1 ? 'full' : (half ?? 'half')}`),
    brief: amount === 1 ? '有' : '有½',
    style: 'tinted',
  }),
  title: (_, t) => t('items.leave'),
  details: ({ record }, t) => [leaveLength(record, t), record.note],
  link: linkToDay,
  reminder: null,
  search: {
    entries: (data) =>
      allLeave(data).map((item) => searchEntry({ ...item, note: noteOf(item.record) })),
  },
  exported: { items: allLeave },
  home: { label: 'leave.title', href: '/leave' },
};
