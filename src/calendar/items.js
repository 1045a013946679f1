// An item is one thing on one day.
//
//   kind       A name in KINDS
//   date       The day that it is on
//   record     What is stored for it
//   movedFrom  On anything that repeats: the day that it would have been on, or null
//   span       On a thing of several days, which is an item on each of them: `{ first, last }`
//
// A kind may add fields for its own use, such as an event's `type` or a birthday's `age`.

import { joinDetails } from '../i18n/sentences.js';
import { KINDS } from './kinds/index.js';

export function kindOf({ kind }) {
  if (!Object.hasOwn(KINDS, kind)) throw new Error(`No kind is named ${kind}`);
  return KINDS[kind];
}

export const itemKey = ({ kind, date, record }) => `${kind}:${record.id ?? date}`;

export const itemLook = (item) => kindOf(item).lookOf(item);

export const itemTitle = (item, t) => kindOf(item).title(item, t);

export const itemDetail = (item, t) => joinDetails(kindOf(item).details(item, t), t);

export const itemLink = (item) => kindOf(item).link(item);

// `{ dayBefore, sameDay }`, or null for an item that never rings.
export function itemNotify(item, settings) {
  const { reminder } = kindOf(item);
  if (!reminder) return null;
  return reminder.setting ? settings[reminder.setting] : reminder.notifyOf(item);
}

// A day's photos are drawn together as pictures, and its `others` as rows.
export const photosApart = (items) => ({
  photos: items.filter(({ kind }) => kind === 'photo').map(({ record }) => record),
  others: items.filter(({ kind }) => kind !== 'photo'),
});
