// A page is a list of pieces, placed in points from its top left corner. The printed page and the
// screen's preview both draw them as they come, and measure nothing.
//
//   text  `{ text, x, y, size, weight, colour, align }`. `y` is the middle of its one line, and
//         `align` says whether `x` is its 'start', 'middle' or 'end'
//   icon  `{ icon, x, y, size, colour }`, placed by its centre
//   box   `{ x, y, width, height, radius, fill, stroke }`. Either paint may be missing

import { COLOURS, tintOf, washOf } from '../../theme/colours.js';

export const PAPER = { width: 595, height: 842 };
// Wider than the edge that a home printer cannot reach.
export const MARGIN = 28;
export const INNER_WIDTH = PAPER.width - 2 * MARGIN;
export const COLUMN_WIDTH = INNER_WIDTH / 7;

// How far a line's baseline lies below its middle, in ems.
export const BASELINE = 0.35;

export const columnLeft = (column) => MARGIN + column * COLUMN_WIDTH;

// Paper is white whatever the theme.
const INKS = COLOURS.light;

export function text(words, { x, y, size, weight = 'semibold', align = 'start', colour }) {
  return { type: 'text', text: words, x, y, size, weight, align, colour: INKS[colour ?? 'ink'] };
}

export function icon(name, { x, y, size, colour }) {
  return { type: 'icon', icon: name, x, y, size, colour: INKS[colour] };
}

const PAINTS = {
  solid: (ink) => ({ fill: ink }),
  tinted: (ink) => ({ fill: tintOf(ink, INKS.card) }),
  washed: (ink) => ({ fill: washOf(ink, INKS.card) }),
  outlined: (ink) => ({ stroke: ink }),
};

export function box(style, { x, y, width, height, radius = 0, colour }) {
  const { fill, stroke } = PAINTS[style](INKS[colour]);
  return { type: 'box', x, y, width, height, radius, fill, stroke };
}

export const ring = ({ x, y, size, colour }) =>
  box('outlined', {
    x: x - size / 2,
    y: y - size / 2,
    width: size,
    height: size,
    radius: size / 2,
    colour,
  });

export const rule = (y, height, colour) =>
  box('solid', { x: MARGIN, y: y - height / 2, width: INNER_WIDTH, height, colour });

export const moved = (pieces, x, y) =>
  pieces.map((piece) => ({ ...piece, x: piece.x + x, y: piece.y + y }));
