import { inUsualWidth } from './typedText.js';

const KATAKANA = /[ァ-ヶヽヾ]/g;
const KANA_DISTANCE = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

// Evens out width, case and kana, so that ﾊﾟｽ, パス and ぱす are the same.
export const fold = (text) =>
  inUsualWidth(text)
    .toLowerCase()
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KANA_DISTANCE))
    // The one letter whose lower case depends on its place in a word.
    .replaceAll('ς', 'σ');

const LATIN_WITH_MARKS = /[\u00C0-\u024F\u1E00-\u1EFF]/g;
// The voicing marks of kana lie outside this block.
const ACCENTS = /[\u0300-\u036F]/g;

// Also evens out accents and quotation marks, so that cafe finds café and Mum's finds Mum’s.
export const foldLoosely = (text) =>
  fold(text)
    .replace(LATIN_WITH_MARKS, (letter) => letter.normalize('NFD'))
    .replace(ACCENTS, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"');

export const wordsOf = (query) => foldLoosely(query).split(/\s+/).filter(Boolean);

const LONG_FROM = 240;
// No cut parts a letter from its accent or its voicing mark, which fold together.
const PIECE = /[^]{1,120}[\p{M}\uFF9E\uFF9F]*/gu;

// Gives `{ text, folded }`. A long text also has `pieces` of that shape, by which a match
// is traced back to the original without folding all of it again.
export function searchable(text) {
  if (text.length < LONG_FROM) return { text, folded: foldLoosely(text) };
  const pieces = text.match(PIECE).map((piece) => ({ text: piece, folded: foldLoosely(piece) }));
  return { text, folded: pieces.map((piece) => piece.folded).join(''), pieces };
}
