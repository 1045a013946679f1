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
  name ? iconEms(name) + 0.15 : mark ? textEms(`${mark} `) : 0;

export function signPieces({ icon: name, mark }, { x, ...fields }) {
  if (name) return [icon(name, { x: x + (iconEms(name) * fields.size) / 2, ...fields })];
  return mark ? [text(mark, { x, ...fields })] : [];
}

function sizeToFit(words, sign, room, size) {
  const fitting = [textEms(words), widestWord(words)].map((ems) => room / (ems + sign));
  const least = Math.max(SMALLEST_TYPE, size * LEAST_SCALE);
  return Math.min(size, fitting.find((each) => each >= least) ?? size);
}

function paragraph(words, room, mostLines, { y, ...fields }) {
  const { lines, isCut } = wrapText(words, room / fields.size, mostLines);
  const line = fields.size * LINE;
  const pieces = lines.map((each, at) => text(each, { ...fields, y: y + (at + 0.5) * line }));
  return { pieces, isCut, bottom: y + lines.length * line };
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
  const place =
    picture || (label.leads && !sign)
      ? { x: width / 2, align: 'middle', colour }
      : { x: PADDING.x + indent + sign * size, colour };

  const top = picture ? picture + 3 : PADDING.y;
  const words = paragraph(label.words, room, mostLines, { ...place, y: top, size });
  const small = paragraph(smallPrint(label, options), room - (sign && indent), mostLines, {
    ...place,
    y: words.bottom,
    size: smallSize,
    weight: 'regular',
  });
  const height = small.bottom + PADDING.y;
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
