// A cell is drawn as a flat list of pieces, each one box of text at a place worked out here.
//
//   x, y, width, height  Its box, from the top left of the cell's inside
//   icon, mark, words    What it shows, in that order. Each is optional
//   size, weight         Its font's size, and a name in WEIGHTS
//   spacing              Optional: the words' letter spacing in ems. The sign has `signSpacing`
//   colour, style        As a marker has them. The style 'disc' is today's, and none means 'quiet'
//   padding, isCentred   The space before its text, unless that is centred
//   lines                On a name: how many lines it may take before it ends in an ellipsis
//   isBand               It may leave its cell. `isOpenBefore` and `isOpenAfter` square its ends
//   key                  On a note or a band, so that a turn keeps its element and restyles little

import { bandPieces, bandsIn } from './bands.js';
import { cellPieces } from './cellPieces.js';

// Seven cells as `dayCell` gives them, with `inMonth`, become seven that are ready to draw.
export function layWeek(week, metrics) {
  const bands = bandsIn(week, metrics);
  return week.map((cell, column) => {
    const crossing = bands.filter(({ from, to }) => from <= column && column <= to);
    const starting = crossing.filter(({ from }) => from === column);
    const isInBand = ({ band }) => crossing.some(({ marker }) => marker.band.key === band?.key);
    const markers = cell.markers.filter((marker) => !isInBand(marker));
    const lanes = crossing.map(({ lane }) => lane);
    return {
      date: cell.date,
      label: cell.label,
      tint: cell.inMonth ? cell.tint : null,
      // A band lies over the cells that follow its first.
      layer: starting.length > 0 ? week.length - column : undefined,
      pieces: [
        ...cellPieces(cell, markers, lanes, metrics),
        ...starting.flatMap((band) => bandPieces(band, week, metrics)),
      ],
    };
  });
}
