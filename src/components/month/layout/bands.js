import { bandsInLanes } from '../../../calendar/month/bandLanes.js';
import { textEms } from '../../../theme/textWidth.js';
import { dateLineHeight } from './datePieces.js';
import { signEms } from './fitMarker.js';
import { linePiece, rowHeight } from './markerPieces.js';
import { GRID_LINE } from './metrics.js';

const RULE_GAP = 5;

// A lane is a row below the dates. A band that would crowd out a cell's names or other markers
// gets none, and shows day by day instead.
export function bandsIn(week, metrics) {
  const room = metrics.height - dateLineHeight(metrics);
  return bandsInLanes(week, ({ from, to, lane }) =>
    week.slice(from, to + 1).every(({ markers, names }) => {
      const rows = lane + (markers.length > lane + 1 ? 2 : 1);
      return rows * rowHeight(metrics) + names.length * metrics.small.line <= room;
    }),
  );
}

// A quiet band has no fill, so a line runs on from its words, as a pen would draw it.
function ruleAfter(piece, key) {
  const { x, y, width, height, size, padding, colour, words = '' } = piece;
  const used = padding + (signEms(piece) + textEms(words)) * size + RULE_GAP;
  if (used + RULE_GAP > width) return [];
  const box = { x: x + used, y: y + Math.floor(height / 2), width: width - used, height: 1 };
  return [{ ...box, key, size, weight: 'regular', colour, style: 'solid', isBand: true }];
}

// Placed from its first cell. An end is square where the thing goes on.
export function bandPieces({ marker, from, to, lane }, week, metrics) {
  const isOpenBefore = marker.band.first < week[from].date;
  const isOpenAfter = marker.band.last > week[to].date;
  const x = isOpenBefore ? 0 : metrics.margin;
  const end =
    (to - from) * (metrics.width + GRID_LINE) + metrics.width - (isOpenAfter ? 0 : metrics.margin);
  const y = dateLineHeight(metrics) + lane * rowHeight(metrics);
  const inMonth = week[from].inMonth || week[to].inMonth;
  const piece = {
    ...linePiece(marker, { x, y, width: end - x, inMonth }, metrics),
    key: `band ${lane}`,
    isCentred: false,
    isBand: true,
    isOpenBefore,
    isOpenAfter,
  };
  return marker.style === 'quiet' ? [piece, ...ruleAfter(piece, `rule ${lane}`)] : [piece];
}
