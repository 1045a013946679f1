// Full-width digits and letters become narrow, and half-width kana wide. On iOS the first step
// leaves ﾊﾟ as ハ and a separate mark, which the second joins.
export const inUsualWidth = (text) => text.normalize('NFKC').normalize('NFC');

// Reads a typed number of zero or more, or gives null. Japanese keyboards type full-width digits
// and 。, and some number pads offer only a comma.
export function readNumber(text) {
  const plain = inUsualWidth(text).trim().replace(/[。,]/, '.');
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(plain) ? Number(plain) : null;
}
