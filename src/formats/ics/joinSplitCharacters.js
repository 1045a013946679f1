const CR = 0x0d;
const LF = 0x0a;
const EQUALS = 0x3d;
const isBlank = (byte) => byte === 0x20 || byte === 0x09;

const isCalendar = (bytes) =>
  /begin:vcalendar/i.test(String.fromCharCode(...bytes.subarray(0, 32)));

// iCalendar folds lines by bytes, so a fold may fall inside a Japanese character and has to go
// before the text is decoded. Each leaves an empty line behind, which keeps the line numbers.
export function joinSplitCharacters(source) {
  if (!isCalendar(source)) return source;
  const bytes = new Uint8Array(source.length);
  let length = 0;
  let copiedTo = 0;
  let folds = 0;

  function copyUpTo(end) {
    bytes.set(source.subarray(copiedTo, end), length);
    length += end - copiedTo;
    copiedTo = end;
  }

  for (let at = source.indexOf(LF); at >= 0; at = source.indexOf(LF, at + 1)) {
    const end = source[at - 1] === CR ? at - 1 : at;
    // It may be quoted-printable's own line break.
    if (source[end - 1] === EQUALS) continue;
    if (isBlank(source[at + 1])) {
      copyUpTo(end);
      copiedTo = at + 2;
      folds += 1;
    } else if (folds > 0) {
      copyUpTo(at + 1);
      for (; folds > 0; folds -= 1) bytes[length++] = LF;
    }
  }
  copyUpTo(source.length);
  return bytes.subarray(0, length);
}
