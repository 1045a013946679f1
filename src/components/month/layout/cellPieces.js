import { LUCKIEST_DAY } from '../../../calendar/almanac/rokuyo.js';
import { range } from '../../../utils/collections.js';
import { markerPieces, rowHeight } from './markerPieces.js';
import { namePieces } from './namePieces.js';
import { iconEms, textEms } from './textWidth.js';

const EDGE = 1;
const WIDEST_DATE = '20';

export const dateLineHeight = ({ date, margin }) => Math.ceil(margin) + date.line;

const dateWidth = (words, { size, line }) => Math.max(line, textEms(words) * size + 2);

function datePiece({ number, colour, isToday, inMonth }, { date, margin }) {
  const words = String(number);
  return {
    x: Math.ceil(margin),
    y: Math.ceil(margin),
    width: dateWidth(words, date),
    height: date.line,
    size: date.size,
    words,
    isCentred: true,
    weight: inMonth ? 'semibold' : 'regular',
    ...(isToday
      ? { colour: colour ?? 'accent', style: 'disc' }
      : { colour: colour ?? (inMonth ? 'ink' : 'secondary') }),
  };
}

const rokuyoName = (words) =>
  words === LUCKIEST_DAY
    ? { words, colour: 'accent', weight: 'semibold' }
    : { words, colour: 'secondary', weight: 'regular' };

const noteWidth = ({ icon, words, size }) => (icon ? iconEms(icon) : textEms(words)) * size;

// Small notes from the right edge leftwards, as far as there is room.
function notePieces(notes, y, leftmost, { width, padding, small }) {
  let right = width - padding;
  return notes.flatMap((note) => {
    const x = right - noteWidth(note);
    if (x < leftmost) return [];
    const box = { x, y, width: right - x, height: small.line };
    right = x - EDGE;
    return { ...box, isCentred: true, weight: 'semibold', ...note };
  });
}

function countNote(count, room, size) {
  const note = { words: `+${count}`, size, colour: 'secondary' };
  return noteWidth(note) <= room ? note : { ...note, words: count > 99 ? '99+' : '9+' };
}

// Rows for markers: the lanes that no band crosses here, then all that fit below the names.
function rowTopsOf(lanes, laneCount, namesEnd, metrics) {
  const row = rowHeight(metrics);
  const free = range(0, laneCount - 1).filter((lane) => !lanes.includes(lane));
  const below = range(0, Math.floor((metrics.height - namesEnd) / row) - 1);
  return [
    ...free.map((lane) => dateLineHeight(metrics) + lane * row),
    ...below.map((index) => namesEnd + index * row),
  ];
}

const bottomOf = (pieces, least) => Math.max(least, ...pieces.map(({ y, height }) => y + height));

// All of a cell but its bands, which take `lanes`. Room goes first to one line for each name, then
// to a row of markers, the 六曜, more rows, and last to the rest of a long name.
export function cellPieces(cell, markers, lanes, metrics) {
  const { height, small } = metrics;
  const date = datePiece(cell, metrics);
  const laneCount = Math.max(-1, ...lanes) + 1;
  const top = dateLineHeight(metrics) + laneCount * rowHeight(metrics);
  const linesIn = (room) => Math.floor(room / small.line);

  const names = cell.names.slice(Math.max(0, cell.names.length - linesIn(height - top)));
  const rokuyo = cell.rokuyo && { ...rokuyoName(cell.rokuyo), size: small.size - 1 };
  const across = metrics.width - metrics.padding;
  const besideDate = across - date.x - dateWidth(WIDEST_DATE, metrics.date);
  const isRokuyoBeside = rokuyo && noteWidth(rokuyo) <= besideDate;
  const firstRow = markers.length > 0 ? rowHeight(metrics) : 0;
  if (rokuyo && !isRokuyoBeside && linesIn(height - top - firstRow) > names.length) {
    names.unshift(rokuyo);
  }

  const placeMarkers = (namesEnd) =>
    markerPieces(markers, rowTopsOf(lanes, laneCount, namesEnd, metrics), cell.inMonth, metrics);
  const shortNamesEnd = top + names.length * small.line;
  const packed = placeMarkers(shortNamesEnd);
  const named = namePieces(names, top, linesIn(height - bottomOf(packed, shortNamesEnd)), metrics);
  const namesEnd = bottomOf(named, top);
  const marked = namesEnd === shortNamesEnd ? packed : placeMarkers(namesEnd);

  // The count and the camera stand at the foot of the cell, or beside the date in a full one.
  const foot = height - small.line - EDGE;
  const isFootFree = bottomOf(marked, namesEnd) <= foot;
  const hidden = cell.hiddenCount + markers.length - marked.length;
  const notes = [
    hidden > 0 && countNote(hidden, isFootFree ? across : besideDate, small.size),
    cell.corner && { icon: cell.corner.icon, colour: cell.corner.colour, size: small.size },
  ].filter(Boolean);
  const beside = [...(isFootFree ? [] : notes), ...(isRokuyoBeside ? [rokuyo] : [])];
  const besideTop = date.y + Math.round((date.height - small.line) / 2);

  return [
    date,
    ...named,
    ...marked,
    ...notePieces(beside, besideTop, date.x + date.width, metrics),
    ...notePieces(isFootFree ? notes : [], foot, 0, metrics),
  ];
}
