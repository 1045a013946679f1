// A file's text. Hermes needs half a second for a megabyte, so it is made a piece at a time.

import { isCalendar, joinSplitCharacters, startsLine } from './ics/joinSplitCharacters.js';
import { decodeText, fitsEncoding, withoutControls } from './plainText.js';

const PIECE_LENGTH = 32 * 1024;
// In these, no character holds the byte of a line feed.
const CUTTABLE_ENCODINGS = ['UTF8', 'SJIS'];

// Each ends with a whole line.
function piecesOf(bytes) {
  const pieces = [];
  for (let start = 0, end; start < bytes.length; start = end) {
    end = start + PIECE_LENGTH;
    while (end < bytes.length && !startsLine(bytes, end)) end += 1;
    pieces.push(bytes.subarray(start, end));
  }
  return pieces;
}

async function mapped(pieces, convert, progress) {
  const results = [];
  for (const piece of pieces) {
    results.push(convert(piece));
    await progress.advance(0);
  }
  return results;
}

export async function decodeFile(bytes, progress) {
  const mended = isCalendar(bytes) ? joinSplitCharacters : (piece) => piece;
  const pieces = await mapped(piecesOf(bytes), mended, progress);
  for (const encoding of CUTTABLE_ENCODINGS) {
    const fits = await mapped(pieces, (piece) => fitsEncoding(piece, encoding), progress);
    if (fits.includes(false)) continue;
    return (await mapped(pieces, (piece) => decodeText(piece, encoding), progress)).join('');
  }
  return decodeText(mended(bytes));
}

export async function cleanText(text, progress) {
  const pieces = Array.from({ length: Math.ceil(text.length / PIECE_LENGTH) }, (_, index) =>
    text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH),
  );
  return (await mapped(pieces, withoutControls, progress)).join('');
}
