import Encoding from 'encoding-japanese';

// Hermes decodes only UTF-8, and Japanese Excel saves Shift_JIS or UTF-16.
export const decodeText = (bytes) =>
  Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' });
