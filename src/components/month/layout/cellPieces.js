import { range } from '../../../utils/collections.js';
import { dateLineHeight, datePiece, notePieces, rokuyoNote } from './datePieces.js';
import { markerPieces, rowHeight } from './markerPieces.js';
import { namePieces } from './namePieces.js';

const ROWS_BEFORE_ROKUYO = 2;

const bottomOf = (pieces, least) => Math.max(least, ...pieces.map(({ y, height }) => y + height));

const linesIn = (room, { small }) => Math.floor(room / small.line);

// The last names that fit, and above them the 六曜 if it needs a line and leaves markers their rows.
function smallLines({ names, rokuyo, inMonth }, room, markerCount, metrics) {
  const kept = names
    .slice(Math.max(0, names.length - linesIn(room, metrics)))
    .map((name) => (inMonth ? name : { ...name, more: '' }));
  const forMarkers = Math.min(markerCount, ROWS_BEFORE_ROKUYO) * rowHeight(metrics);
  const isLineFree = linesIn(room - forMarkers, metrics) > kept.length;
  return rokuyo && isLineFree && metrics.isCentred ? [rokuyoNote(rokuyo, metrics), ...kept] : kept;
}

// All of a cell but its bands, which take `lanes`. Room goes first to one line for each name, then
// to markers, and last to the rest of a long name.
export function cellPieces(cell, markers, lanes, metrics) {
  const { height, small } = metrics;
  const row = rowHeight(metrics);
  const rowTops = (from, to) =>
    range(0, Math.floor((to - from) / row) - 1).map((index) => from + index * row);

  const lanesTop = dateLineHeight(metrics);
  const top = lanesTop + (Math.max(-1, ...lanes) + 1) * row;
  const freeLanes = rowTops(lanesTop, top).filter((_, lane) => !lanes.includes(lane));
  const markersBelow = (y) =>
    markerPieces(markers, [...freeLanes, ...rowTops(y, height)], cell.inMonth, metrics);

  const lines = smallLines(cell, height - top, markers.length, metrics);
  const linesEnd = top + lines.length * small.line;
  const packed = markersBelow(linesEnd);
  const spareLines = linesIn(height - bottomOf(packed, linesEnd), metrics);
  const named = namePieces(lines, top, spareLines, metrics);
  const namesEnd = bottomOf(named, top);
  const marked = namesEnd === linesEnd ? packed : markersBelow(namesEnd);

  const hiddenCount = cell.hiddenCount + markers.length - marked.length;
  const notes = notePieces(cell, hiddenCount, bottomOf(marked, namesEnd), metrics);
  return [datePiece(cell, notes, metrics), ...named, ...marked, ...notes];
}
