// A block is a label set in a given width: `{ label, pieces, height, isCut }`, placed from 0, 0.

import { joinDetails } from '../../i18n/sentences.js';
import { iconEms, textEms } from '../../theme/textWidth.js';
import { box, icon, text } from './pieces.js';
import { widestWord, wrapText } from './wrapText.js';

export const SMALLEST_TYPE = 6;
const LINE = 1.22;
const PADDING = { x: 2.5, y: 1.2 };
const CORNER = 2.5;
const MOST_LINES = 4;
const SHIFT_SCALE = 1.2;
// Words may be set this much smaller to stay on one line, or to keep a long one whole.
const LEAST_SCALE = 0.84;

export const signEms = ({ icon: name, mark }) =>
  name ? iconEms(name) + 0.2 : mark ? textEms(`${mark} `) : 0;

export function signPieces({ icon: name, mark }, { x, ...fields }) {
  if (name) return [icon(name, { x: x + (iconEms(name) * fields.size) / 2, ...fields })];
  return mark ? [text(mark, { x, ...fields })] : [];
}

function sizeToFit(words, sign, room, size) {
  const fitting = [textEms(words), widestWord(words)].map((ems) => room / (ems + sign));
  const least = Math.max(SMALLEST_TYPE, size * LEAST_SCALE);
  return Math.min(size, fitting.find((each) => each >= least) ?? size);
}

function paragraph(words, { x, align, colour, room, mostLines }, { top, size, weight }) {
  const { lines, isCut } = wrapText(words, room / size, mostLines);
  const yOf = (line) => top + line * LINE * size;
  const pieces = lines.map((line, at) =>
    text(line, { x, y: yOf(at + 0.5), size, weight, align, colour }),
  );
  return { pieces, isCut, bottom: yOf(lines.length) };
}

export const backing = ({ style, colour }, area) =>
  style === 'quiet' ? [] : [box(style, { x: 0, y: 0, radius: CORNER, colour, ...area })];

export const colourOn = ({ style, colour }) => (style === 'solid' ? 'onInk' : colour);

export const smallPrint = ({ remark, note }, { withNotes, t }) =>
  joinDetails([remark, withNotes && note], t);

// `options` has the type's `size` and `smallSize`. With a `pictureSize`, the icon stands that
// large above the words.
export function blockOf(label, width, options) {
  const { smallSize, pictureSize, mostLines = MOST_LINES } = options;
  const picture = label.icon && pictureSize ? pictureSize : 0;
  const sign = picture ? 0 : signEms(label);
  const inner = width - 2 * PADDING.x;
  const usual = label.item ? options.size * (label.leads ? SHIFT_SCALE : 1) : smallSize;
  const size = sizeToFit(label.words, sign, inner, usual);
  const room = inner - sign * size;
  const colour = colourOn(label);
  const indent = label.leads ? Math.max(0, room - textEms(label.words) * size) / 2 : 0;
  const isCentred = picture || (label.leads && !sign);
  const place = isCentred
    ? { x: width / 2, align: 'middle', room, colour, mostLines }
    : { x: PADDING.x + indent + sign * size, room: room - indent, colour, mostLines };

  // Shifts stand in a row, so one in smaller type keeps the height of the others.
  const padding = PADDING.y + (label.leads ? ((usual - size) * LINE) / 2 : 0);
  const top = picture ? picture + 3 : padding;
  const words = paragraph(label.words, place, { top, size });
  const below = { top: words.bottom, size: smallSize, weight: 'regular' };
  const small = paragraph(smallPrint(label, options), place, below);
  const height = small.bottom + padding;
  return {
    label,
    height,
    isCut: words.isCut || small.isCut,
    pieces: [
      ...backing(label, { width, height }),
      ...(picture
        ? [icon(label.icon, { x: width / 2, y: 1 + picture / 2, size: picture, colour })]
        : signPieces(label, { x: PADDING.x + indent, y: top + (size * LINE) / 2, size, colour })),
      ...words.pieces,
      ...small.pieces,
    ],
  };
}
