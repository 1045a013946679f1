import { graphemeSegments, splitGraphemes } from 'unicode-segmenter/grapheme';
import { characterEms, textEms } from '../../theme/textWidth.js';
import { remembering } from '../../utils/remembering.js';

const TEXTS_KEPT = 4000;
// Japanese and emoji may break anywhere, and other scripts between words.
const UNSPACED = /^[\u2e80-\uffff]/;
const ENDS_A_WORD = /[ /–-]/;
const NEVER_STARTS_A_LINE = /[ 、。，．・：！？）」』】〜ーっゃゅょッャュョァィゥェォ,.:!?)…]/;
const NEVER_ENDS_A_LINE = /[（「『【(]/;
// A short aside, such as （鈴木）, stays in one piece.
const ASIDE = /^[（(][^）)]{1,8}[）)]/;
const WIDEST_ASIDE = 5.5;
// A text that is set to fill its room must not wrap for a rounding error.
const SLACK = 0.001;

const mayBreak = (before, after) =>
  !NEVER_STARTS_A_LINE.test(after) &&
  !NEVER_ENDS_A_LINE.test(before) &&
  (ENDS_A_WORD.test(before) || UNSPACED.test(before) || UNSPACED.test(after));

function splitWords(text) {
  const words = [];
  let before = '';
  let heldUntil = 0;
  for (const { segment, index } of graphemeSegments(text)) {
    if (index === 0 || (index >= heldUntil && mayBreak(before, segment))) words.push(segment);
    else words[words.length - 1] += segment;
    const [aside] = text.slice(index).match(ASIDE) ?? [];
    if (aside && textEms(aside) <= WIDEST_ASIDE) heldUntil = index + aside.length;
    before = segment;
  }
  return words;
}

const wordsOf = remembering(splitWords, TEXTS_KEPT, (text) => text);

const emsAtLineEnd = (word) => textEms(word.trimEnd());

export const widestWord = (text) => Math.max(0, ...wordsOf(text).map(emsAtLineEnd));

function withEllipsis(line, room) {
  const characters = [...splitGraphemes(line)];
  let over = textEms(`${line}…`) - room;
  while (over > 0 && characters.length > 0) over -= characterEms(characters.pop());
  return `${characters.join('').trimEnd()}…`;
}

// Breaks a text into `lines` of at most `room` ems. Beyond `mostLines` it `isCut`.
export function wrapText(text, room, mostLines = Infinity) {
  const fits = (ems) => ems <= room + SLACK;
  if (fits(textEms(text))) return { lines: text ? [text] : [], isCut: false };

  const parts = wordsOf(text).flatMap((word) =>
    fits(emsAtLineEnd(word)) ? word : [...splitGraphemes(word)],
  );
  const all = [''];
  let used = 0;
  for (const part of parts) {
    if (used > 0 && part !== ' ' && !fits(used + emsAtLineEnd(part))) {
      all.push('');
      used = 0;
    }
    all[all.length - 1] += part;
    used += textEms(part);
  }

  const lines = all.slice(0, mostLines).map((line) => line.trimEnd());
  const isCut = all.length > mostLines;
  if (isCut) lines.push(withEllipsis(lines.pop(), room));
  return { lines, isCut };
}
