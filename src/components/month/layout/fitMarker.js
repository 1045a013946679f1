// What a marker shows in a given room, as fields of a piece. Rooms are in ems.

import { splitGraphemes } from 'unicode-segmenter/grapheme';
import {
  characterEms,
  fitsIn,
  iconEms,
  spacingFor,
  textEms,
  TIGHTEST,
} from '../../../theme/textWidth.js';

// No band is wide enough for more.
const LONGEST = 200;
const BRIEF_LENGTH = 2;
// Less than two kanji or a short word says nothing.
const LEAST_EMS = 1.6;
// The part of the gap after a sign that gives way to long words.
const SPARE_GAP = 0.2;
const LATIN = /[!-~\u00c0-\u024f’]/;
const LAST_LATIN_WORD = new RegExp(`${LATIN.source}+$`);
// Only after kanji or katakana is it sure to be one.
const PARTICLE = /(?<=[\u30a1-\u9fff])[のをにへとが]/.source;
const KANA_OR_KANJI = /[々ぁ-ヺー\u4e00-\u9fff]/.source;
const LOOSE_END = new RegExp(`([\\s,・、（(]+|${PARTICLE})$`);
const INSIDE_JAPANESE_WORD = new RegExp(`^${KANA_OR_KANJI}(?!${PARTICLE})${KANA_OR_KANJI}`);

const oneLine = (words) => words.slice(0, LONGEST).replace(/\s+/g, ' ').trim();

function startOf(words, room) {
  let start = '';
  let left = room / TIGHTEST;
  for (const character of splitGraphemes(words)) {
    left -= characterEms(character);
    if (left < 0) break;
    start += character;
  }
  return start;
}

function endingIn(dots, words, room) {
  const part = startOf(words, room - textEms(dots) * TIGHTEST).trimEnd();
  return textEms(part) >= LEAST_EMS ? `${part}${dots}` : '';
}

// Whole words stand alone, and a word that is cut ends in dots. In Japanese those are two, as an
// ellipsis would take a character's place, and they give way to the second character.
function cut(words, room) {
  const start = startOf(words, room);
  const isInWord = LATIN.test(words[start.length]);
  const kept = (isInWord ? start.replace(LAST_LATIN_WORD, '') : start).replace(LOOSE_END, '');
  if (textEms(kept) < LEAST_EMS) return endingIn('…', words, room);
  const isWhole = !INSIDE_JAPANESE_WORD.test(words.slice(kept.length - 1));
  return isWhole ? kept : endingIn('..', words, room) || kept;
}

export function signAlone({ icon, mark, brief, words }) {
  if (icon) return { icon };
  return {
    mark: brief || mark || [...splitGraphemes(oneLine(words))].slice(0, BRIEF_LENGTH).join(''),
  };
}

export const signEms = ({ icon, mark }) => (icon ? iconEms(icon) : textEms(mark ?? ''));

export function fitMarker(marker, room) {
  const { icon, mark, shorter } = marker;
  const left = room - signEms(marker) - (mark ? textEms(' ') - SPARE_GAP : 0);
  const all = oneLine(marker.words);
  const words =
    [all, shorter].find((choice) => choice && fitsIn(choice, left)) ??
    (shorter ? '' : cut(all, left));
  if (!words) return signAlone(marker);
  const gap = Math.max(0, Math.min(SPARE_GAP, left - textEms(words)));
  const signSpacing = mark ? gap - SPARE_GAP : gap;
  return { icon, mark, words, signSpacing, spacing: spacingFor(words, left) };
}
