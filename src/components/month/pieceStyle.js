import { WEIGHTS } from '../../theme/fonts.js';

const CORNER = 4;

function paintOf({ style, colour, height }, { colours, tints }) {
  const color = colours[colour];
  switch (style) {
    case 'tinted':
      return { color, backgroundColor: tints[colour], corner: CORNER };
    case 'solid':
      return { color: colours.onInk, backgroundColor: color, corner: CORNER };
    case 'disc':
      return { color: colours.onInk, backgroundColor: color, corner: height / 2 };
    case 'outlined':
      return { color, borderColor: `${color}99`, borderWidth: 1, corner: CORNER };
    default:
      return { color };
  }
}

// Only properties that mean the same to a phone and to a browser.
export function pieceStyle(piece, theme) {
  const { corner, ...paint } = paintOf(piece, theme);
  const border = paint.borderWidth ?? 0;
  const style = {
    left: piece.x,
    top: piece.y,
    width: piece.width,
    height: piece.height,
    fontSize: piece.size,
    lineHeight: piece.height / (piece.lines ?? 1) - 2 * border,
    ...WEIGHTS[piece.weight],
    ...paint,
  };
  if (piece.isCentred) style.textAlign = 'center';
  else if (piece.padding) style.paddingLeft = piece.padding - border;
  if (piece.spacing) style.letterSpacing = piece.spacing * piece.size;
  if (corner && !piece.isOpenBefore) {
    style.borderTopLeftRadius = corner;
    style.borderBottomLeftRadius = corner;
  }
  if (corner && !piece.isOpenAfter) {
    style.borderTopRightRadius = corner;
    style.borderBottomRightRadius = corner;
  }
  return style;
}
