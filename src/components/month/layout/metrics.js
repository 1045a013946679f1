import { TEXT_SCALES } from '../../../theme/tokens.js';
import { fitsRokuyoBesideDate } from './datePieces.js';

export const GRID_LINE = 1;

const FONT_SIZES = {
  date: { usual: 14, largest: 22 },
  marker: { usual: 11, largest: 14 },
  small: { usual: 10, largest: 12 },
};
const SMALLEST_WANTED = 10;
// A cell of a phone 390 wide, which just holds the largest sizes.
const PHONE_CELL = { width: 52, height: 58 };
const NARROW_BELOW = 46;
const ROOMY_FROM = 72;
const TALL_FROM = 90;
const SIGNS_ALONE_GROW_BY = 1.2;

function roominessOf(width) {
  if (width >= ROOMY_FROM) return 1.2;
  return width < NARROW_BELOW ? 0.93 : 1;
}

// A narrower phone is a lower one too, and its panel needs the height.
export const leastCellHeight = (width) =>
  Math.ceil(PHONE_CELL.height * Math.min(1, width / PHONE_CELL.width));

// The sizes that all cells share. Text grows with `textScale` as far as a cell can hold it.
//
//   width, height        Of a cell's inside
//   margin, padding      The space on either side of a marker, and inside it
//   date, marker, small  Each a font `size` and the height of its `line`
//   isCentred            The date takes up most of its line, so all that follows stands under it
export function cellMetrics({ width, height, textScale, signsOnly }) {
  const growth = Math.max(0, textScale - 1) / (TEXT_SCALES.largest - 1);
  const capacity = Math.min(width / PHONE_CELL.width, height / PHONE_CELL.height);
  function typeOf({ usual, largest }, leading, boost = 1) {
    const wanted = (usual + growth * (largest - usual)) * roominessOf(width) * boost;
    const held = Math.min(Math.max(wanted, SMALLEST_WANTED), largest * capacity);
    const size = Math.floor(2 * held) / 2;
    return { size, line: Math.ceil(size) + leading };
  }
  const markerLeading = Math.min(7, Math.max(3, Math.floor(height / 18)));
  const sizes = {
    width: width - GRID_LINE,
    height: height - GRID_LINE,
    signsOnly,
    ...(width >= ROOMY_FROM ? { margin: 3, padding: 4 } : { margin: 0.5, padding: 2 }),
    date: typeOf(FONT_SIZES.date, 5),
    marker: typeOf(FONT_SIZES.marker, markerLeading, signsOnly ? SIGNS_ALONE_GROW_BY : 1),
    small: typeOf(FONT_SIZES.small, height >= TALL_FROM ? 3 : 1),
  };
  return { ...sizes, isCentred: !fitsRokuyoBesideDate(sizes) };
}
