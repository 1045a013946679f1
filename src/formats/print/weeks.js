import { LUCKIEST_DAY } from '../../calendar/almanac/rokuyo.js';
import { dayOf } from '../../utils/dates.js';
import { bandBlocks, BLOCK_GAP, INSET, reachOf } from './bands.js';
import { blockOf } from './blocks.js';
import { box, COLUMN_WIDTH, columnLeft, moved, ring, text } from './pieces.js';

const MORE_LINE = 9;
// No cell holds more, so the rest need not be set.
const MOST_BLOCKS = 50;

const dateLine = ({ dateSize }) => dateSize * 1.35 + 3;

// A holiday's date has a ring, which shows without colour too.
function datePieces({ date, inMonth, colour, isHoliday, rokuyo }, options) {
  const { dateSize, smallSize } = options;
  const number = String(dayOf(date));
  const y = dateLine(options) / 2 + 1;
  if (!inMonth) {
    return [text(number, { x: 5, y, size: dateSize / 2, weight: 'regular', colour: 'secondary' })];
  }
  const circle = { x: INSET + dateSize * 0.66, y, size: dateSize * 1.27, colour };
  const look =
    rokuyo === LUCKIEST_DAY ? { colour: 'accent' } : { colour: 'secondary', weight: 'regular' };
  return [
    isHoliday && ring(circle),
    isHoliday
      ? text(number, { ...circle, size: dateSize * 0.76, align: 'middle' })
      : text(number, { x: 5, y, size: dateSize, colour }),
    rokuyo && text(rokuyo, { x: COLUMN_WIDTH - 5, y, size: smallSize, align: 'end', ...look }),
  ].filter(Boolean);
}

// Sets a week's labels in type, and works out the height that it `needs` to show them all.
export function setWeek(week, options) {
  const bands = bandBlocks(week, options);
  const cells = week.map((cell, column) => {
    const here = bands.filter(({ from, to }) => from <= column && column <= to);
    const labels = cell.markers.filter(
      ({ band }) => !here.some(({ label }) => label.band.key === band?.key),
    );
    let top = dateLine(options);
    const blocks = labels.slice(0, MOST_BLOCKS).map((label) => {
      const block = { top, ...blockOf(label, COLUMN_WIDTH - 2 * INSET, options) };
      top += block.height + BLOCK_GAP;
      return block;
    });
    const foot = reachOf(bands, column) + 1;
    const needs = top + foot + (labels.length > blocks.length ? MORE_LINE : 0);
    return { day: cell, labels, blocks, foot, needs };
  });
  return { cells, bands, needs: Math.max(...cells.map(({ needs }) => needs)) };
}

const blocksWithin = ({ blocks, foot, needs }, height) =>
  needs <= height
    ? blocks
    : blocks.filter((block) => block.top + block.height + MORE_LINE + foot <= height);

// The labels that a week of that height does not show whole.
export function overflowOf({ cells, bands }, height) {
  const cut = (blocks) => blocks.filter(({ isCut }) => isCut).map(({ label }) => label);
  return cells.flatMap((cell, column) => {
    const shown = blocksWithin(cell, height);
    const begun = bands.filter(({ from }) => from === column);
    return [...cut(begun), ...cut(shown), ...cell.labels.slice(shown.length)];
  });
}

function cellPieces(cell, height, options) {
  const shown = blocksWithin(cell, height);
  const number = cell.labels.length - shown.length;
  const tint = cell.day.markers.find(({ tintsDay }) => tintsDay)?.colour;
  const corner = { x: COLUMN_WIDTH - 5, y: height - cell.foot - MORE_LINE / 2, align: 'end' };
  return [
    tint && box('washed', { x: 0, y: 0, width: COLUMN_WIDTH, height, colour: tint }),
    ...datePieces(cell.day, options),
    ...shown.flatMap(({ pieces, top }) => moved(pieces, INSET, top)),
    number > 0 && text(options.t('print.more', { number }), { ...corner, size: options.size }),
  ].filter(Boolean);
}

// Placed from the top of the week. The grid's lines go over `cells` and under `bands`.
export const weekPieces = ({ cells, bands }, height, options) => ({
  cells: cells.flatMap((cell, at) => moved(cellPieces(cell, height, options), columnLeft(at), 0)),
  bands: bands.flatMap(({ pieces, top }) => moved(pieces, 0, height - 1 - top)),
});
