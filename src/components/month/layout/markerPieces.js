import { sortedBy } from '../../../utils/collections.js';
import { fitMarker, signAlone, signEms } from './fitMarker.js';

const MARKER_GAP = 1;

export const rowHeight = ({ marker }) => marker.line + MARKER_GAP;

// The days of the neighbouring months keep their words and lose their colour.
const lookOf = ({ colour, style }, inMonth) =>
  inMonth
    ? { colour, style, weight: 'semibold' }
    : { colour: 'secondary', style: style === 'solid' ? 'tinted' : style, weight: 'regular' };

// A marker with a row to itself.
export function linePiece(marker, { x, y, width, inMonth }, metrics) {
  const size = metrics.marker.size + (marker.leads ? 1 : 0);
  // An icon brings its own space, and bare words can run to the edge.
  const padding = marker.icon ? metrics.padding - 1 : metrics.padding;
  const room = width - padding - (marker.style === 'quiet' ? 0 : metrics.padding);
  return {
    x,
    y: y + MARKER_GAP,
    width,
    height: metrics.marker.line,
    size,
    padding,
    isCentred: marker.leads || metrics.isCentred,
    ...lookOf(marker, inMonth),
    ...(metrics.signsOnly ? signAlone(marker) : fitMarker(marker, room / size)),
  };
}

// As many of the markers' signs as one row holds. The last has its words if they fit in the rest.
function signPieces(markers, { y, inMonth }, metrics) {
  const { size, line } = metrics.marker;
  const pieces = [];
  let x = metrics.margin;
  for (const marker of markers) {
    const sign = signAlone(marker);
    const bare = signEms(sign) * size;
    const width = marker.style === 'quiet' ? bare : Math.max(bare + 3, size + 2);
    if (x + width > metrics.width) break;
    const rest = { x, y, width: metrics.width - metrics.margin - x, inMonth };
    const worded = marker === markers.at(-1) && linePiece(marker, rest, metrics);
    const box = { x, y: y + MARKER_GAP, width, height: line, size, isCentred: true };
    pieces.push(worded.words ? worded : { ...box, ...lookOf(marker, inMonth), ...sign });
    x += width + MARKER_GAP;
  }
  return pieces;
}

// With too few rows, those whose signs say the most share one, and the rest keep their words.
function shareRows(markers, rowCount) {
  const bySign = sortedBy(markers, ({ icon, mark, leads }) =>
    leads ? 3 : icon ? 0 : mark ? 1 : 2,
  );
  const sharing = bySign.slice(0, markers.length - rowCount + 1);
  const shared = markers.filter((marker) => sharing.includes(marker));
  return markers
    .filter((marker) => shared.indexOf(marker) < 1)
    .map((marker) => (marker === shared[0] ? shared : [marker]));
}

// One piece for each marker that finds room in the rows that start at `rowTops`.
export function markerPieces(markers, rowTops, inMonth, metrics) {
  const signsAt = (y, some) => signPieces(some, { y, inMonth }, metrics);
  if (metrics.signsOnly || rowTops.length === 0) {
    return rowTops.reduce((done, y) => [...done, ...signsAt(y, markers.slice(done.length))], []);
  }
  const width = metrics.width - 2 * metrics.margin;
  const lineAt = (y, marker) =>
    linePiece(marker, { x: metrics.margin, y, width, inMonth }, metrics);
  if (markers.length <= rowTops.length) {
    return markers.map((marker, row) => lineAt(rowTops[row], marker));
  }
  return shareRows(markers, rowTops.length).flatMap((some, row) =>
    some.length > 1 ? signsAt(rowTops[row], some) : lineAt(rowTops[row], some[0]),
  );
}
