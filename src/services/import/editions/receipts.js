// A receipt says that an import made a record, and what the file said of it then:
// `{ table, id, uid, title, note, date, days }`. The three texts are kept as fingerprints, which
// are enough to tell whether the file or the user has changed one since.

import { importedId } from '../../../formats/titles/names.js';
import { daysApart } from '../../../utils/dates.js';
import { groupPaced, mapPaced } from '../../../utils/progress.js';

const NONE = '-';
const FIELDS = ['table', 'uid', 'title', 'note', 'date', 'days', 'id'];
// Some writers number their events from 1 in every file.
const LONGEST_UNMARKED_MOVE = 20;

export const fingerprintOf = (text) => (text ? importedId(text).slice(-12) : NONE);

// A print is the part of a receipt that can be worked out from a file's thing, or from a record.
export const printOf = ({ uid, title, note, date, days = 1 }) => ({
  uid: fingerprintOf(uid),
  title: fingerprintOf(title),
  note: fingerprintOf(note),
  date,
  days: String(days),
});

export const receiptLine = (receipt) => FIELDS.map((field) => receipt[field]).join(' ');

export function readReceipt(line) {
  const [table, uid, title, note, date, days, id] = line.split(' ');
  return { table, uid, title, note, date, days, id };
}

const receiptsRead = new WeakMap();

export async function receiptsOf(record, progress) {
  if (!receiptsRead.has(record)) {
    receiptsRead.set(record, await mapPaced(record.receipts, readReceipt, progress));
  }
  return receiptsRead.get(record);
}

export async function idsHeldBy(imports, progress) {
  const ids = new Set(imports.flatMap(({ rules }) => rules.map(({ id }) => id)));
  for (const record of imports)
    await progress.each(await receiptsOf(record, progress), ({ id }) => ids.add(id));
  return ids;
}

export const hasUid = ({ uid }) => uid !== NONE;

export const isSameEvent = ({ print, isRevised, schedule }, { title, date }) =>
  isRevised ||
  print.date === date ||
  (print.title === title &&
    (schedule || Math.abs(daysApart(date, print.date)) <= LONGEST_UNMARKED_MOVE));

// From the surest likeness to the loosest. `replaces(receipt)` tells whether the file stands for
// that one too, so that it must be somewhere in it. A likeness that must be `unique` proves
// nothing between several.
const likenesses = (canMove, replaces) => [
  { keyOf: ({ uid, title, note, date }) => uid + title + note + date },
  { keyOf: ({ title, note, date }) => title + note + date },
  { keyOf: ({ title, date }) => title + date },
  ...(canMove
    ? [
        {
          keyOf: ({ uid }) => uid,
          unique: true,
          fits: (thing, receipt) =>
            hasUid(receipt) && (replaces(receipt) || isSameEvent(thing, receipt)),
        },
        { keyOf: ({ title }) => title, among: replaces },
        { keyOf: ({ date }) => date, among: replaces, unique: true },
      ]
    : []),
];

// Gives a map from each thing of a file to its receipt from an earlier edition, if it has one.
export async function pairsOf(things, receipts, { canMove, replaces }, progress) {
  const pairs = new Map();
  const taken = new Set();
  let [open, left] = [things, receipts];
  for (const { keyOf, unique, among = () => true, fits = () => true } of likenesses(
    canMove,
    replaces,
  )) {
    const waiting = await groupPaced(left, (each) => among(each) && keyOf(each), progress);
    await progress.each(open, (thing) => {
      const alike = waiting.get(keyOf(thing.print)) ?? [];
      if (alike.length === 0 || (unique && alike.length > 1) || !fits(thing, alike[0])) return;
      taken.add(alike[0]);
      pairs.set(thing, alike.shift());
    });
    open = open.filter((thing) => !pairs.has(thing));
    left = left.filter((receipt) => !taken.has(receipt));
  }
  return pairs;
}
