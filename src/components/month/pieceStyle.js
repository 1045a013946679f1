import { WEIGHTS } from '../../theme/fonts.js';
import { glyphOf } from '../common/display/Icon.js';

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

const bandCorners = ({ isOpenBefore, isOpenAfter }, corner) => ({
  ...(!isOpenBefore && { borderTopLeftRadius: corner, borderBottomLeftRadius: corner }),
  ...(!isOpenAfter && { borderTopRightRadius: corner, borderBottomRightRadius: corner }),
});

const faceOf = (icon) => ({ fontFamily: glyphOf(icon).fontFamily, fontWeight: 'normal' });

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
    ...(piece.icon && !piece.words ? faceOf(piece.icon) : WEIGHTS[piece.weight]),
    ...paint,
  };
  if (piece.isCentred) style.textAlign = 'center';
  else if (piece.padding) style.paddingLeft = piece.padding - border;
  if (piece.spacing) style.letterSpacing = piece.spacing * piece.size;
  if (corner && piece.isBand) Object.assign(style, bandCorners(piece, corner));
  else if (corner) style.borderRadius = corner;
  return style;
}

// Its `words`, and before them any `sign` that needs a `signStyle` of its own.
export function pieceText({ icon, mark, words, size, signSpacing = 0 }) {
  const sign = icon ? glyphOf(icon).character : mark;
  if (!sign || !words) return { words: words || sign };
  const letterSpacing = signSpacing * size;
  if (icon) return { sign, signStyle: { letterSpacing, ...faceOf(icon) }, words };
  return { sign, signStyle: { letterSpacing }, words: ` ${words}` };
}
