// The lines that iCalendar and vCard have in common.

import { decodeText } from './plainText.js';

const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE[^:]*:/i;
const LINES_AT_A_TIME = 200;

// Older phones write Japanese as =E5=B1=B1.
function decoded(text) {
  const [head] = QUOTED_PRINTABLE.exec(text) ?? [];
  if (!head || /[^\0-\x7F]/.test(text)) return text;
  const bytes = (text.slice(head.length).match(/=[\dA-F]{2}|[^]/gi) ?? []).map((piece) =>
    piece.length === 3 ? Number.parseInt(piece.slice(1), 16) : piece.charCodeAt(0),
  );
  return `${head.split(/[;:]/)[0]}:${decodeText(bytes).replace(/\r?\n/g, '\\n')}`;
}

// A writer may also fold such a line, and the space of a fold is no part of an escape.
function afterSoftBreak(text, part) {
  return text.slice(0, -1) + part.replace(/^[ \t](?:=|(?=[\dA-F]{2}(?:=|$)))/, '=');
}

// Visits each line whole, with its number. One that starts with a space continues the one before
// it, and so does any that follows a quoted-printable line ending in "=". A line that was decoded
// also comes with its value as written, up to that first "=".
export async function eachContentLine(source, visit, progress, amount) {
  const lineAndEnd = /([^\r\n]*)(?:\r*\n|\r|$)/y;
  let [text, opening, start, reported] = ['', '', 1, 0];
  function finish() {
    const content = decoded(text.trim());
    visit(content, start, content !== text.trim() && opening.replace(QUOTED_PRINTABLE, '').trim());
  }

  for (let line = 1; lineAndEnd.lastIndex < source.length; line += 1) {
    const [, part] = lineAndEnd.exec(source);
    if (text.endsWith('=') && QUOTED_PRINTABLE.test(text)) text = afterSoftBreak(text, part);
    else if (part[0] === ' ' || part[0] === '\t') text += part.slice(1);
    else if (part !== '') {
      finish();
      text = opening = part;
      start = line;
    }
    if (line % LINES_AT_A_TIME === 0) {
      await progress.advance((amount * (lineAndEnd.lastIndex - reported)) / source.length);
      reported = lineAndEnd.lastIndex;
    }
  }
  finish();
}
