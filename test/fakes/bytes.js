// iOS takes no other kind of view. Under Jest, `instanceof` fails for arrays that Node made.
export function assertBytes(value) {
  if (value?.[Symbol.toStringTag] !== 'Uint8Array') throw new TypeError('Expected a Uint8Array');
}
