// A cell's date, and the small notes that stand beside it or at the cell's foot.

import { LUCKIEST_DAY } from '../../../calendar/almanac/rokuyo.js';
import { iconEms, textEms } from '../../../theme/textWidth.js';

const NOTE_GAP = 1;
const WIDEST_DATE = '20';

const insetOf = ({ margin }) => Math.ceil(margin);

export const dateLineHeight = (metrics) => insetOf(metrics) + metrics.date.line;

const dateWidth = (words, { date }) => Math.max(date.line, textEms(words) * date.size + 2);

// A centred date moves aside for the notes on its line.
function leftOfDate(width, notes, metrics) {
  if (!metrics.isCentred) return insetOf(metrics);
  const beside = notes.filter(({ y }) => y < dateLineHeight(metrics));
  return Math.min((metrics.width - width) / 2, ...beside.map(({ x }) => x - width));
}

export function datePiece({ number, colour, isToday, inMonth }, notes, metrics) {
  const words = String(number);
  const width = dateWidth(words, metrics);
  return {
    x: leftOfDate(width, notes, metrics),
    y: insetOf(metrics),
    width,
    height: metrics.date.line,
    size: metrics.date.size,
    words,
    isCentred: true,
    weight: inMonth ? 'semibold' : 'regular',
    ...(isToday
      ? { colour: colour ?? 'accent', style: 'disc' }
      : { colour: colour ?? (inMonth ? 'ink' : 'secondary') }),
  };
}

export const rokuyoNote = (words, { small }) => ({
  words,
  size: small.size - 1,
  ...(words === LUCKIEST_DAY
    ? { colour: 'accent', weight: 'semibold' }
    : { colour: 'secondary', weight: 'regular' }),
});

const noteWidth = ({ icon, words, size }) => (icon ? iconEms(icon) : textEms(words)) * size;

const roomAtFoot = ({ width, padding }) => width - padding;

const roomBeside = (metrics, date = WIDEST_DATE) =>
  roomAtFoot(metrics) - insetOf(metrics) - dateWidth(date, metrics);

// The same in every cell, so that the eye finds it in one place.
export const fitsRokuyoBesideDate = (metrics) =>
  noteWidth(rokuyoNote(LUCKIEST_DAY, metrics)) <= roomBeside(metrics);

// From the right edge leftwards, those that there is room for.
function inRow(notes, y, room, metrics) {
  let used = 0;
  return notes.filter(Boolean).flatMap((note) => {
    const width = noteWidth(note);
    if (used + width > room) return [];
    const box = { x: roomAtFoot(metrics) - used - width, y, width, height: metrics.small.line };
    used += width + NOTE_GAP;
    return { ...box, isCentred: true, weight: 'semibold', ...note };
  });
}

function countNote(count, room, size) {
  const note = { key: 'count', words: `+${count}`, size, colour: 'secondary' };
  return noteWidth(note) <= room ? note : { ...note, words: count > 99 ? '99+' : '9+' };
}

// The count and the camera stand at the foot of a cell. In one that is filled down to there, they
// stand beside the date, ahead of the 六曜.
export function notePieces({ number, rokuyo, corner }, hiddenCount, filledTo, metrics) {
  const { height, date, small } = metrics;
  const foot = height - small.line - insetOf(metrics);
  const top = insetOf(metrics) + Math.round((date.line - small.line) / 2);
  const beside = roomBeside(metrics, String(number));
  const byDate = rokuyo && !metrics.isCentred && rokuyoNote(rokuyo, metrics);
  const notesIn = (room) => [
    hiddenCount > 0 && countNote(hiddenCount, room, small.size),
    corner && { key: 'corner', icon: corner.icon, colour: corner.colour, size: small.size },
  ];
  if (filledTo > foot) return inRow([...notesIn(beside), byDate], top, beside, metrics);
  const across = roomAtFoot(metrics);
  return [
    ...inRow([byDate], top, beside, metrics),
    ...inRow(notesIn(across), foot, across, metrics),
  ];
}
