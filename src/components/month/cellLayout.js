export const CELL_PADDING = 2;
export const NUMBER_SIZE = 21;
export const NAME_LINE = 10;
export const MARKER_SIZE = 19;
export const WIDE_MARKER_WIDTH = 26;
export const SMALL_MARKER_SIZE = 13;
export const MARKER_GAP = 2;

// The worst cell has two holiday names and a row of small markers.
export const MIN_CELL_HEIGHT = NUMBER_SIZE + 2 * NAME_LINE + SMALL_MARKER_SIZE + CELL_PADDING;

const LABELLED_FROM_WIDTH = 72;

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
  const room = height - CELL_PADDING - NUMBER_SIZE - names.length * NAME_LINE;
  const rowHeight = MARKER_SIZE + MARKER_GAP;
  const [markerStyle, used] = [
    ['labelled', width >= LABELLED_FROM_WIDTH ? markers.length * rowHeight : Infinity],
    ['tile', rowsOf(markers, width) * rowHeight],
  ].find(([, needed]) => needed <= room) ?? ['small', SMALL_MARKER_SIZE];
  return { markerStyle, nameLines: room - used >= NAME_LINE ? 2 : 1 };
}
