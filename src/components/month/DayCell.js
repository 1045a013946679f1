import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { WEEKS_SHOWN } from '../../calendar/monthGrid.js';
import { useTheme } from '../../hooks/useTheme.js';
import { range } from '../../utils/collections.js';
import { CellFace } from './CellFace.js';
import { CELL_PADDING } from './cellLayout.js';
import { sameCellProps } from './sameCellProps.js';

export const DayCell = memo(function DayCell({ ref, place, cell, size, selected, onPress }) {
  const theme = useTheme();
  return (
    <Pressable
      ref={ref}
      testID={onPress && `day-${cell.date}`}
      role="button"
      aria-label={onPress && cell.label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      tabIndex={selected ? 0 : -1}
      onPress={() => onPress?.(cell.date, selected)}
      style={({ pressed }) => [
        styles.cell,
        places[place],
        theme.edge.line,
        pressed && theme.tint.accent,
      ]}
    >
      <CellFace cell={cell} size={size} />
      {selected && <View style={[styles.ring, theme.edge.accent]} />}
    </Pressable>
  );
}, sameCellProps);

const share = (count, whole) => `${(100 * count) / whole}%`;

// Each cell has a fixed place, so laying one out never involves the others.
const places = StyleSheet.create({
  ...range(0, 7 * WEEKS_SHOWN - 1).map((place) => ({
    left: share(place % 7, 7),
    top: share(Math.floor(place / 7), WEEKS_SHOWN),
  })),
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    width: share(1, 7),
    height: share(1, WEEKS_SHOWN),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingTop: CELL_PADDING,
    borderTopWidth: 1,
  },
  ring: { position: 'absolute', inset: 0, top: -1, borderWidth: 1.5, borderRadius: 9 },
});
