import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { foldLoosely } from '../../utils/searchText.js';

// Counted in Latin letters. With no more before it, a match shows within two lines of a phone.
const LEAD_WIDTH = 24;
const MAX_CHARACTERS = 100;
const ELLIPSIS = { text: '…', matched: false };

const widthOf = ({ text }) => (text < '\u1100' ? 1 : 2);

// Folding changes lengths (ﾊﾟ to ぱ, ㍿ to 株式会社), so each folded unit remembers its character.
function markedCharacters(text, words) {
  const characters = [...splitGraphemes(text)].map((each) => ({ text: each, matched: false }));
  const owners = [];
  let folded = '';
  for (const character of characters) {
    folded += foldLoosely(character.text);
    while (owners.length < folded.length) owners.push(character);
  }
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      for (const owner of owners.slice(at, at + word.length)) owner.matched = true;
    }
  }
  return characters;
}

// A little before the first match, at the start of a word where there is one.
function startOf(characters) {
  const match = characters.findIndex(({ matched }) => matched);
  let start = Math.max(match, 0);
  for (let width = 0; start > 0 && width < LEAD_WIDTH; width += widthOf(characters[start])) {
    start -= 1;
  }
  if (start === 0) return 0;
  return start + 1 + characters.slice(start, match).findIndex(({ text }) => text === ' ');
}

function joinedIntoRuns(characters) {
  const runs = [];
  for (const { text, matched } of characters) {
    if (runs.at(-1)?.matched === matched) runs.at(-1).text += text;
    else runs.push({ text, matched });
  }
  return runs;
}

// The original words around the first match in a passage, as runs of `{ text, matched }`.
export function excerpt({ text, cutBefore, cutAfter }, words) {
  const characters = markedCharacters(text.replace(/\s+/g, ' ').trim(), words);
  const start = startOf(characters);
  const end = start + MAX_CHARACTERS;
  return joinedIntoRuns([
    ...(cutBefore || start > 0 ? [ELLIPSIS] : []),
    ...characters.slice(start, end),
    ...(cutAfter || end < characters.length ? [ELLIPSIS] : []),
  ]);
}
