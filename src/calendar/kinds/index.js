// Each kind of thing that a user records is described once, in a file beside this one. A
// description has all of these fields, and null for what the kind never does.
//
//   label             Translation key of the kind's name, as a filter or a switch says it
//   look              How the kind as a whole is drawn: `{ icon or mark, colour }`
//   reads             `{ tables, settings }`: the names of all that `itemsIn` reads
//   itemsIn           (data, { from, to, months }) gives its items. Any outside the range are dropped
//   lookOf            (item) gives that item's look
//   marker            (item, { today, t }) gives its line in a cell: see ../month/marker.js
//   title             (item, t) gives its name
//   details           (item, t) gives the parts of the line below. Empty ones are dropped
//   link              (item) gives the route that a tap opens
//   widgetName        (item, t) gives what a widget calls it. Null for records of what was done
//   series.table      Where it is stored, for a kind whose single days can be skipped or moved
//   series.wording    (record) gives the translation key for `edit`, and its own for `skip` and
//                     `skipped` if it has any
//   series.text       (record, patterns, t) names its repeat, where it has better words than a
//                     schedule's own
//   reminder.setting  The name of the one setting that reminds of them all, if there is one
//   reminder.notifyOf (item), without a `setting`, gives its own `{ dayBefore, sameDay }`, or null
//   reminder.isWanted (data), with `notifyOf`, tells whether any of them has a reminder
//   reminder.name     (item, t) gives what a reminder calls it
//   search.entries    (data, today, t) gives items with a searchable `title` and `note`, a `link`
//                     where a result leads elsewhere than a tap on the item, and on a repeat's
//                     last day `earlier()`, which gives the entries before it
//   search.linkToMatch (entry, { start, end }), for a kind that can open at a place in its `note`
//   search.dateLine   (entry, today, t), for a kind that is not listed under its date
//   exported.items    (data) gives one item for each record that a calendar file holds
//   exported.entry    (item, { today, t }) gives whichever of `{ title, detail, start, days, rule,
//                     skipped }` differ from the item's own words and date, if any do
//   exported.split    (item, data, lastYear), if a repeat cannot say it, gives lists of dated items
//   home              `{ label, href }` of its own screen, for the menu
//   home.caption      (data, { today, t }) gives the parts of the line on its tile: each a string
//                     or `{ text, colour }`. Empty ones are dropped

import { birthday } from './birthday.js';
import { companyHoliday } from './companyHoliday.js';
import { duty } from './duty.js';
import { event } from './event.js';
import { garbage } from './garbage.js';
import { leave } from './leave.js';
import { memo } from './memo.js';
import { photo } from './photo.js';
import { doneTodo, todo } from './todo.js';
import { workingDay } from './workingDay.js';

// In the order that a day lists them.
export const KINDS = {
  garbage,
  duty,
  leave,
  event,
  birthday,
  todo,
  photo,
  doneTodo,
  companyHoliday,
  workingDay,
  memo,
};

export const kindsWith = (field) => Object.keys(KINDS).filter((name) => KINDS[name][field]);
