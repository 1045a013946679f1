import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { namesGarbage } from '../../formats/garbageTable/garbageNames.js';
import { fold } from '../../utils/searchText.js';

// 燃えるゴミの収集日 and 燃えるごみ are one thing.
export function nameKey(title) {
  const key = fold(title);
  return namesGarbage(title) ? key.replace(/の?(収集|回収)日?$|の日$/, '') : key;
}

const HASH_PRIMES = [0x01000193, 0x5bd1e995];

// An imported record's id comes from what it stood for in its file. A later import finds it
// by that, even after the user has renamed or moved it.
export function importedId(...parts) {
  const text = parts.join('\n');
  const hashes = HASH_PRIMES.map((prime) => {
    let hash = text.length;
    for (let index = 0; index < text.length; index += 1) {
      hash = Math.imul(hash ^ text.charCodeAt(index), prime);
      hash ^= hash >>> 15;
    }
    return (hash >>> 0).toString(16).padStart(8, '0');
  });
  return `imported-${hashes.join('')}`;
}

// Of the group that one-off events share. No title has a line break in it.
export const SHARED_KEY = '\n';

export const importedTypeId = (key) => importedId('type', key);

export function shortened(text, max) {
  const characters = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === max) return `${characters.slice(0, -1).join('').trimEnd()}…`;
    characters.push(character);
  }
  return text;
}
