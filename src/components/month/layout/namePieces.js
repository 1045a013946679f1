import { fitsIn, spacingFor } from '../../../theme/textWidth.js';

// The small lines below a date, from `top` down. `spareLines` go first to names that are too long
// for one line, then to what follows a name.
export function namePieces(names, top, spareLines, metrics) {
  const { width, small, isCentred } = metrics;
  const padding = Math.floor(metrics.margin + metrics.padding);
  const room = (width - padding) / small.size;
  let spare = spareLines;
  const takeSpare = () => spare-- > 0;
  const lines = names
    .map((name) => ({ ...name, lines: !fitsIn(name.words, room) && takeSpare() ? 2 : 1 }))
    .flatMap((name) =>
      name.more && takeSpare() ? [name, { ...name, words: name.more, lines: 1 }] : name,
    );

  let y = top;
  return lines.map(({ words, colour, weight = 'regular', lines }) => {
    const box = { x: 0, y, width, height: lines * small.line };
    y += box.height;
    const spacing = spacingFor(words, room);
    return { ...box, size: small.size, padding, isCentred, weight, colour, words, spacing, lines };
  });
}
