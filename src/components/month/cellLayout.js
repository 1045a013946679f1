export const CELL_PADDING = 2;
export const NUMBER_SIZE = 21;
export const NAME_LINE = { cramped: 10, usual: 10, roomy: 13 };
export const MARKER_SIZE = 19;
export const WIDE_MARKER_WIDTH = 26;
export const SMALL_MARKER_SIZE = 13;
export const MARKER_GAP = 2;

// The worst cell has two holiday names and a row of small markers.
export const MIN_CELL_HEIGHT =
  NUMBER_SIZE + 2 * NAME_LINE.cramped + SMALL_MARKER_SIZE + 2 * CELL_PADDING;

const ROOMY_FROM_WIDTH = 72;
const CRAMPED_BELOW_WIDTH = 48;

export function roominessOf(width) {
  if (width >= ROOMY_FROM_WIDTH) return 'roomy';
  return width < CRAMPED_BELOW_WIDTH ? 'cramped' : 'usual';
}

export const isWideMark = (mark) => mark?.length > 1;

const widthOf = ({ mark }) => (isWideMark(mark) ? WIDE_MARKER_WIDTH : MARKER_SIZE) + MARKER_GAP;

function rowsOf(markers, width) {
  let rows = 0;
  let room = 0;
  for (const marker of markers) {
    if (widthOf(marker) > room) {
      rows += 1;
      room = width + MARKER_GAP;
    }
    room -= widthOf(marker);
  }
  return rows;
}

// Picks the richest marker style that fits. A holiday name gives up its second line first,
// then the markers shrink; none is ever cut.
export function fitCell({ names, markers }, { width, height }) {
  const roominess = roominessOf(width);
  const room = height - CELL_PADDING - NUMBER_SIZE - names.length * NAME_LINE[roominess];
  const rowHeight = MARKER_SIZE + MARKER_GAP;
  const [markerStyle, used] = [
    ['labelled', roominess === 'roomy' ? markers.length * rowHeight : Infinity],
    ['tile', rowsOf(markers, width) * rowHeight],
  ].find(([, needed]) => needed <= room) ?? ['small', SMALL_MARKER_SIZE];
  return { markerStyle, nameLines: room - used >= NAME_LINE[roominess] ? 2 : 1 };
}
