// Finds the places in a `searchable` text that match best. It works on the folded text, and traces
// only the few chosen places back to the original.

import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { foldLoosely } from '../../utils/searchText.js';

// A passage starts this far before its match, and is at most this long after that.
const LEAD = 30;
const LENGTH = 240;
// Within a long line, words count as together up to this far apart.
const NEAR = 40;

const wordsIn = (text, words) => words.filter((word) => text.includes(word));

// More of the words is better, and all of them in the order that they were typed is best.
const scoreOf = (text, words) =>
  wordsIn(text, words).length + Number(text.includes(words.join(' ')));

// The first of those that measure the most.
function bestOf(candidates, measure) {
  const values = candidates.map(measure);
  return candidates[values.indexOf(values.reduce((most, each) => Math.max(most, each)))];
}

function matchingLines(folded, words) {
  const lines = [];
  let start = 0;
  for (const text of folded.split('\n')) {
    const found = wordsIn(text, words);
    if (found.length > 0) lines.push({ text, start, found });
    start += text.length + 1;
  }
  return lines;
}

// After the best, a line is worth showing if it has as many of the words, or one not yet shown.
function bestLines(folded, words, count) {
  const chosen = [];
  let lines = matchingLines(folded, words);
  const isNew = (word) => !chosen.some(({ found }) => found.includes(word));
  while (lines.length > 0 && chosen.length < count) {
    const adding = lines.filter(({ found }) => found.some(isNew));
    const best = bestOf(adding.length > 0 ? adding : lines, ({ text }) => scoreOf(text, words));
    chosen.push(best);
    lines = lines.filter(
      (line) =>
        line !== best && (line.found.length === chosen[0].found.length || line.found.some(isNew)),
    );
  }
  return chosen;
}

// Where the line's words stand closest. The longest is likely the rarest, so it anchors the search.
function matchIn({ text, start, found }) {
  const anchor = bestOf(found, (word) => word.length);
  const ceiling = scoreOf(text, found);
  let best = { score: 0 };
  for (let at = text.indexOf(anchor); at >= 0; at = text.indexOf(anchor, at + anchor.length)) {
    const offset = Math.max(0, at - NEAR);
    const around = text.slice(offset, at + anchor.length + NEAR);
    const score = scoreOf(around, found);
    if (score > best.score) best = { score, around, offset: start + offset };
    if (score === ceiling) break;
  }
  const { around, offset } = best;
  const parts = around.includes(found.join(' ')) ? [found.join(' ')] : wordsIn(around, found);
  return {
    from: offset + Math.min(...parts.map((part) => around.indexOf(part))),
    to: offset + Math.max(...parts.map((part) => around.indexOf(part) + part.length)),
  };
}

// Folding changes lengths. A place inside a character goes to its start, or its end if `isEnd`.
function placeInOriginal(source, foldedPlace, isEnd = false) {
  let place = 0;
  let left = foldedPlace;
  for (const piece of source.pieces ?? [source]) {
    if (left >= piece.folded.length) {
      left -= piece.folded.length;
      place += piece.text.length;
      continue;
    }
    for (const character of splitGraphemes(piece.text)) {
      const { length } = foldLoosely(character);
      if (left < (isEnd ? 1 : length)) break;
      left -= length;
      place += character.length;
    }
    break;
  }
  return place;
}

function passageOf(source, { text, start }, match) {
  const lineEnd = start + text.length;
  const from = Math.max(start, (match?.from ?? 0) - LEAD);
  const to = Math.min(lineEnd, from + LEAD + LENGTH);
  return {
    text: source.text.slice(placeInOriginal(source, from), placeInOriginal(source, to, true)),
    cutBefore: from > start,
    cutAfter: to < lineEnd,
    match: match && {
      start: placeInOriginal(source, match.from),
      end: placeInOriginal(source, match.to, true),
    },
  };
}

// Up to `count` of `{ text, cutBefore, cutAfter, match }`, best first, where `match` is
// `{ start, end }` in the whole text. A text with none of the words gives its beginning.
export function passagesOf(source, words, count = 1) {
  const lines = bestLines(source.folded, words, count);
  if (lines.length === 0) return [passageOf(source, { text: source.folded, start: 0 }, null)];
  return lines.map((line) => passageOf(source, line, matchIn(line)));
}
