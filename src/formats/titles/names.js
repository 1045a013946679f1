import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { fold } from '../../utils/searchText.js';
import { namesGarbage } from './garbageNames.js';

// 燃えるゴミの収集日 and 燃えるごみ are one thing.
export function nameKey(title) {
  const key = fold(title);
  const shorter = key.replace(/の?(収集|回収)日?$|の日$/, '');
  return shorter !== key && namesGarbage(title) ? shorter : key;
}

const HASH_PRIMES = [0x01000193, 0x5bd1e995];

// Format 1 made each id from a title in this way, and nothing else remembers what it imported.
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

export function shortened(text, max) {
  if (text.length <= max) return text;
  const characters = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === max) return `${characters.slice(0, -1).join('').trimEnd()}…`;
    characters.push(character);
  }
  return text;
}
