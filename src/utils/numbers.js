// Reads a typed number of zero or more, or gives null. Japanese keyboards type full-width digits
// and 。, and some number pads offer only a comma.
export function readNumber(text) {
  const plain = text.normalize('NFKC').trim().replace(/[。,]/, '.');
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(plain) ? Number(plain) : null;
}
