const CR = 0x0d;
const LF = 0x0a;
const isBlank = (byte) => byte === 0x20 || byte === 0x09;
const continuesCharacter = (byte) => (byte & 0xc0) === 0x80;

// iCalendar folds lines by bytes, so a fold may fall inside a Japanese character.
// Moving it past that character keeps both the text and the line numbers.
export function joinSplitCharacters(source) {
  const bytes = source.slice();
  for (let at = bytes.indexOf(LF); at >= 0; at = bytes.indexOf(LF, at + 1)) {
    const fold = bytes[at - 1] === CR ? at - 1 : at;
    const next = bytes[at + 2];
    if (bytes[fold - 1] >= 0x80 && isBlank(bytes[at + 1]) && continuesCharacter(next)) {
      bytes.copyWithin(fold + 1, fold, at + 2);
      bytes[fold] = next;
    }
  }
  return bytes;
}
