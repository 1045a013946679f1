import { sumOf } from '../../src/utils/collections.js';

// iOS takes no other kind of view. Under Jest, `instanceof` fails for arrays that Node made.
export function assertBytes(value) {
  if (value?.[Symbol.toStringTag] !== 'Uint8Array') throw new TypeError('Expected a Uint8Array');
}

// Gives a copy. Hermes has no Buffer.
export function joinBytes(parts) {
  const bytes = new Uint8Array(sumOf(parts, 'length'));
  let filled = 0;
  for (const part of parts) {
    bytes.set(part, filled);
    filled += part.length;
  }
  return bytes;
}
