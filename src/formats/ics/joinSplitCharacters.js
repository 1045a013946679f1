const CR = 0x0d;
const LF = 0x0a;
const isBlank = (byte) => byte === 0x20 || byte === 0x09;

const isCalendar = (bytes) =>
  /begin:vcalendar/i.test(String.fromCharCode(...bytes.subarray(0, 32)));

// iCalendar folds lines by bytes, so a fold may fall inside a Japanese character and has to go
// before the text is decoded. Each leaves an empty line behind, which keeps the line numbers.
export function joinSplitCharacters(source) {
  if (!isCalendar(source)) return source;
  const bytes = new Uint8Array(source.length);
  let length = 0;
  let folds = 0;
  for (let at = 0; at < source.length; at += 1) {
    if (source[at] !== LF) bytes[length++] = source[at];
    else if (isBlank(source[at + 1])) {
      if (source[at - 1] === CR) length -= 1;
      folds += 1;
      at += 1;
    } else {
      bytes.fill(LF, length, length + folds + 1);
      length += folds + 1;
      folds = 0;
    }
  }
  return bytes.subarray(0, length);
}
