import Encoding from 'encoding-japanese';

const ENCODINGS = ['UTF8', 'SJIS', 'UTF16', 'EUCJP'];

export const encodingOf = (bytes) => Encoding.detect(bytes, ENCODINGS);

// Hermes decodes only UTF-8, and Japanese Excel saves Shift_JIS or UTF-16.
export const decodeText = (bytes, from = encodingOf(bytes)) =>
  Encoding.convert(bytes, { to: 'UNICODE', from, type: 'string' });

// Word ends a line with a vertical tab. No other unseen character means anything here.
export const withoutControls = (text) =>
  text.replace(/[\v\f\u2028\u2029]/g, '\n').replace(/[\0-\x08\x0E-\x1F\x7F\u200B\uFEFF]/g, '');

// Names and titles are edited in single-line fields. Japanese wraps without a space.
export const oneLine = (text) =>
  text
    .trim()
    .replace(/([^\0-\x7F])\n(?=[^\0-\x7F])/g, '$1')
    .replace(/[\0-\x1F]+/g, ' ');
