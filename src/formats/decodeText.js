import Encoding from 'encoding-japanese';

// Hermes decodes only UTF-8, and Japanese Excel saves Shift_JIS or UTF-16.
export const decodeText = (bytes) =>
  Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' });

const MISLEADING_CONTROL = /[\x01-\x07\x1B\x80-\x84\x86-\x9F]/;
// A NUL makes a file pass for UTF-16, where a line end or the "20" of a year is one of these.
const JOINED_IN_PAIRS = /[\u0A00-\u0AFF\u0D0A\u3032\u3230]/;

// One stray control character or a cut-off letter is enough to garble a whole file.
export const isGarbled = (text) =>
  MISLEADING_CONTROL.test(text) || (JOINED_IN_PAIRS.test(text) && !/[ -~]{2}/.test(text));
