import {
  MISSING_GLOBALS,
  MISSING_ITERATOR_HELPERS,
  MISSING_METHODS,
  MISSING_STATICS,
} from '../../scripts/hermesGaps.js';

const remove = (owner, names) => names.forEach((name) => delete owner[name]);

class Utf8Decoder extends TextDecoder {
  constructor(...options) {
    super(...options);
    if (this.encoding !== 'utf-8') throw new RangeError(`Unknown encoding: ${this.encoding}`);
  }
}

// Leaves a test file with the built-ins of a phone, and the polyfill that the app starts with.
export function becomeLikeHermes() {
  remove(Object.getPrototypeOf(Object.getPrototypeOf([].values())), MISSING_ITERATOR_HELPERS);
  remove(globalThis, MISSING_GLOBALS);
  for (const [owner, names] of Object.entries(MISSING_STATICS)) remove(globalThis[owner], names);
  for (const [owner, names] of Object.entries(MISSING_METHODS)) {
    remove(globalThis[owner].prototype, names);
  }
  globalThis.TextDecoder = Utf8Decoder;
  require('../../src/i18n/pluralRules.js');
}
