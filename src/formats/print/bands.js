// What lasts several days runs along the foot of its week, so the room to write stays in one piece.

import { bandsInLanes } from '../../calendar/month/bandLanes.js';
import { joinDetails } from '../../i18n/sentences.js';
import { textEms } from '../../theme/textWidth.js';
import { sortedBy } from '../../utils/collections.js';
import { backing, blockOf, smallPrint } from './blocks.js';
import { box, columnLeft, moved } from './pieces.js';

// Between a cell's edge and what is in it, and between one block and the next.
export const INSET = 2.5;
export const BLOCK_GAP = 1.5;
const MOST_LANES = 3;
const PEN = 0.8;

// A quiet band has no fill, so a line runs on from its words, and a tick shows where it ends.
function penLine({ label: { colour }, pieces }, width, isOpenAfter) {
  const { x, y, size, text } = pieces.at(-1);
  const start = x + textEms(text) * size + 4;
  const end = isOpenAfter ? width + INSET : width - INSET;
  if (start >= end) return [];
  const line = box('solid', { x: start, y: y - PEN / 2, width: end - start, height: PEN, colour });
  const tick = box('solid', { x: end, y: y - 3, width: PEN, height: 6, colour });
  return isOpenAfter ? [line] : [line, tick];
}

// An end is square, and reaches its cell's edge, where the thing goes on.
function bandBlock({ marker, from, to }, week, options) {
  const left = columnLeft(from) + INSET;
  const width = columnLeft(to + 1) - INSET - left;
  const words = joinDetails([marker.words, smallPrint(marker, options)], options.t);
  const label = { ...marker, words, remark: '', note: '' };
  const block = blockOf(label, width, { ...options, mostLines: options.bandLines });
  const isOpenAfter = marker.band.last > week[to].date;
  const squareEnd = (x) => backing(label, { x, width: 2 * INSET, height: block.height, radius: 0 });
  const pieces = [
    ...(marker.band.first < week[from].date ? squareEnd(-INSET) : []),
    ...(isOpenAfter ? squareEnd(width - INSET) : []),
    ...block.pieces,
    ...(label.style === 'quiet' ? penLine(block, width, isOpenAfter) : []),
  ];
  return { ...block, from, to, pieces: moved(pieces, left, 0) };
}

// How far up from the foot the bands reach in those columns.
export const reachOf = (bands, from, to = from) =>
  Math.max(0, ...bands.filter((band) => band.from <= to && band.to >= from).map(({ top }) => top));

// A week's bands as blocks, each with the height of its `top` above the foot. One that finds no
// lane is left out, and shows day by day instead.
export function bandBlocks(week, options) {
  const inLanes = bandsInLanes(week, ({ lane }) => lane < MOST_LANES);
  return sortedBy(inLanes, ({ lane }) => lane).reduce((below, band) => {
    const block = bandBlock(band, week, options);
    const top = reachOf(below, band.from, band.to) + BLOCK_GAP + block.height;
    return [...below, { ...block, top }];
  }, []);
}
