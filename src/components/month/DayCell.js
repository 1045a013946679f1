import { memo, useMemo } from 'react';
import { WEEKS_SHOWN } from '../../calendar/month/monthGrid.js';
import { useTheme } from '../../hooks/useTheme.js';
import { range } from '../../utils/collections.js';
import { isSame } from '../../utils/merging.js';
import { CellButton, CellRing, CellSign, CellText } from './cellElements';
import { GRID_LINE } from './layout/metrics.js';
import { pieceStyle, pieceText } from './pieceStyle.js';

const share = (count, whole) => `${(100 * count) / whole}%`;

// Each cell has a fixed place, so laying one out never involves the others.
const PLACES = range(0, 7 * WEEKS_SHOWN - 1).map((place) => ({
  left: share(place % 7, 7),
  top: share(Math.floor(place / 7), WEEKS_SHOWN),
  width: share(1, 7),
  height: share(1, WEEKS_SHOWN),
  borderTopWidth: GRID_LINE,
  borderRightWidth: place % 7 < 6 ? GRID_LINE : 0,
}));

function contentOf(piece) {
  const { sign, signStyle, words } = pieceText(piece);
  if (!sign) return words;
  return (
    <>
      <CellSign style={signStyle}>{sign}</CellSign>
      {words}
    </>
  );
}

const drawPieces = (pieces, theme) =>
  pieces.map((piece, index) => (
    <CellText
      key={piece.key ?? index}
      lines={piece.lines}
      isBand={piece.isBand}
      style={pieceStyle(piece, theme)}
    >
      {contentOf(piece)}
    </CellText>
  ));

const isSameCell = (a, b) => a === b || (a.label === b.label && isSame(a, b));

// Any change of data works all cells out anew, but only those that came out different redraw.
const hasSameProps = (a, b) =>
  Object.keys(b).every((name) => (name === 'cell' ? isSameCell : Object.is)(a[name], b[name]));

// A cell of a month that is not on show has no `onPress`, and no name to be found by.
export const DayCell = memo(function DayCell({ ref, place, cell, selected, onPress }) {
  const theme = useTheme();
  const { date, label, tint, layer, pieces } = cell;
  const face = useMemo(() => drawPieces(pieces, theme), [pieces, theme]);
  const style = useMemo(
    () => ({ ...PLACES[place], zIndex: layer, backgroundColor: theme.washes[tint] }),
    [place, layer, theme, tint],
  );
  return (
    <CellButton
      ref={ref}
      testID={onPress && `day-${date}`}
      label={onPress && label}
      selected={selected}
      onPress={() => onPress?.(date, selected)}
      style={style}
    >
      {face}
      {selected && <CellRing />}
    </CellButton>
  );
}, hasSameProps);
