// Every reader gives a source:
//
//   kind     'garbageTable', 'calendar', 'list' or 'contacts', which only names it on the screen
//   heading  Words that may tell what it is about
//   mentions (words) tells whether a table or a notice holds them
//   areas    `{ name, detail, reading }` for each area or person, of which the user wants one
//   read     (area, answers, progress) resolves to `{ entries, problems, questions }`, and for a
//            calendar also what it has `cancelled`
//
// An entry is one titled thing. What it becomes is not the reader's to say.
//
//   title, note  Its words
//   dates        The days on which it begins, or else the `schedule` by which it does
//   days         How many days it covers each time, and `shiftDays` if it is fewer for a shift
//   isBirth      True of a date of birth, whose year is 0000 if it is not known
//   context      Words beside it that may tell what it is
//   uid          What its calendar knows it by. It `isRevised` if that says it has been changed
//   undecoded    Its quoted-printable `summary` and `description`, which format 1 stored as written
//   isAside      True when its date was only mentioned in passing
//   isWhole      True when its title is one category, however many things it names
//   isListed     True of a repeat that had to become dates. If it goes on, they end at `listedUntil`
//   unsureCell   Its cell, when the preview should ask the user to check how that was read
//   mark         A duty's mark, which only our own export has
//
// A question has a `key` for its answer, a `kind`, and `options` unless the answer is typed.

import { joinSplitCharacters } from './ics/joinSplitCharacters.js';
import { readCalendar } from './ics/readCalendar.js';
import { decodeText, encodingOf, withoutControls } from './plainText.js';
import { readContacts } from './readContacts.js';
import { readRows } from './readRows.js';

function sourceOf(kind, { refusal, heading = '', ...reading }, whenEmpty) {
  if (refusal) return { refusal };
  if (Object.values(reading).every(({ length }) => length === 0)) return { refusal: whenEmpty };
  return { kind, heading, areas: [], read: async () => ({ questions: [], ...reading }) };
}

// Tells files apart by their content, as a name may be anything. `context` is `{ today, progress }`.
// Resolves to a source or to `{ refusal }`.
export async function readImportText(raw, context) {
  const text = withoutControls(raw);
  // What "Save link as" gives on a page that only shows the file.
  if (/^\s*<(!doctype|html|\?xml)/i.test(text)) return { refusal: 'webPage' };
  if (/^\s*\{\s*"app": ?"tsukimekuri"/.test(text)) return { refusal: 'backup' };
  if (/^\s*(\{\s*"|\[\s*\{)/.test(text)) return { refusal: 'json' };
  await context.progress.beforeLongStep();
  const [, format] = /begin: ?v(calendar|card)/i.exec(text) ?? [];
  if (!format) return readRows(text, context);
  return format.toLowerCase() === 'card'
    ? sourceOf('contacts', await readContacts(text, context), 'noBirthdays')
    : sourceOf('calendar', await readCalendar(text, context), 'noEvents');
}

export async function readImportBytes(bytes, context) {
  const whole = joinSplitCharacters(bytes);
  await context.progress.beforeLongStep();
  const encoding = encodingOf(whole);
  await context.progress.beforeLongStep();
  const text = decodeText(whole, encoding);
  await context.progress.beforeLongStep();
  return readImportText(text, context);
}
