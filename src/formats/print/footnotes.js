// Below the grid, footnotes follow each other like words in a paragraph. Each has a `heading` and
// `words`, and may have a marker's sign, `colour` and `style`, which its heading takes.

import { textEms } from '../../theme/textWidth.js';
import { backing, colourOn, signEms, signPieces } from './blocks.js';
import { INNER_WIDTH, MARGIN, moved, text } from './pieces.js';
import { wrapText } from './wrapText.js';

// In ems.
const LINE = 1.6;
const SPACE = 0.45;
const APART = 1.4;
const LONGEST_HEADING = 45;

function setFootnote({ style = 'quiet', colour = 'ink', words, ...note }, size) {
  const [heading = ''] = wrapText(note.heading, LONGEST_HEADING, 1).lines;
  const padding = style === 'quiet' ? 0 : SPACE * size;
  const start = padding + signEms(note) * size;
  const end = start + textEms(heading) * size + padding;
  const indent = end + (heading ? SPACE * size : 1);
  const { lines } = wrapText(words, (INNER_WIDTH - indent) / size);
  const yOf = (line) => (line + 0.5) * LINE * size;
  const look = { y: yOf(0), size, colour: colourOn({ style, colour }) };
  return {
    lineCount: Math.max(1, lines.length),
    width: indent + textEms(lines.at(-1) ?? '') * size,
    pieces: [
      ...backing({ style, colour }, { y: 1, width: end, height: LINE * size - 2 }),
      ...signPieces(note, { ...look, x: padding }),
      ...(heading ? [text(heading, { ...look, x: start })] : []),
      ...lines.map((line, at) => text(line, { x: indent, y: yOf(at), size, weight: 'regular' })),
    ],
  };
}

function placeAfter(before, note) {
  if (!before) return { ...note, x: 0, line: 0 };
  const x = before.x + before.width + before.apart;
  const line = before.line + before.lineCount - 1;
  const followsOn = note.lineCount === 1 && x + note.width <= INNER_WIDTH;
  return followsOn ? { ...note, x, line } : { ...note, x: 0, line: line + 1 };
}

// Gives `{ pieces, height, leftOut }`. When some are left out, the last says how many.
export function layFootnotes(notes, { size, mostLines }, t) {
  const placed = [];
  const next = (note) =>
    placeAfter(placed.at(-1), { ...setFootnote(note, size), apart: APART * size });
  const fits = ({ line, lineCount }) => line + lineCount <= mostLines;

  for (const note of notes) {
    const set = next(note);
    if (!fits(set)) break;
    placed.push(set);
  }
  const leftOut = () => notes.length - placed.length;
  const closing = () => next({ heading: t('print.notShown', { number: leftOut() }), words: '' });
  while (leftOut() > 0 && !fits(closing())) placed.pop();

  const all = leftOut() > 0 ? [...placed, closing()] : placed;
  const { line = 0, lineCount = 0 } = all.at(-1) ?? {};
  return {
    pieces: all.flatMap((note) => moved(note.pieces, MARGIN + note.x, note.line * LINE * size)),
    height: (line + lineCount) * LINE * size,
    leftOut: leftOut(),
  };
}
