import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useLook } from '../../hooks/useLook.js';
import { WEIGHTS } from '../../theme/fonts.js';
import { RADIUS, TYPE } from '../../theme/tokens.js';
import { CELL_PADDING, fitCell, MARKER_GAP, NAME_LINE, NUMBER_SIZE } from './cellLayout.js';
import { CellMarker } from './CellMarker.js';

// Any change of data works all cells out anew, but only those that came out different redraw.
const isSameCell = (a, b) =>
  a === b || (a.label === b.label && JSON.stringify(a) === JSON.stringify(b));
const haveSameProps = (a, b) =>
  Object.keys(b).every((name) => (name === 'cell' ? isSameCell : Object.is)(a[name], b[name]));

export const DayCell = memo(function DayCell({ ref, cell, size, inMonth, selected, onPress }) {
  const theme = useLook();
  const { markerStyle, nameLines } = fitCell(cell, size);
  const colour = cell.colour ?? (inMonth ? 'ink' : 'secondary');

  return (
    <Pressable
      ref={ref}
      testID={onPress && `day-${cell.date}`}
      role="button"
      aria-label={cell.label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      tabIndex={selected ? 0 : -1}
      onPress={() => onPress(cell.date, selected)}
      style={({ pressed }) => [styles.cell, pressed && theme.tint.accent]}
    >
      {selected && <View style={[styles.ring, theme.edge.accent]} />}
      <Text
        allowFontScaling={false}
        style={[
          styles.number,
          inMonth ? styles.inMonth : styles.outside,
          cell.isToday ? [theme.fill[colour], theme.text.onInk] : theme.text[colour],
        ]}
      >
        {cell.number}
      </Text>
      {cell.names.map((name, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={index === 0 ? nameLines : 1}
          style={[styles.name, theme.text.red]}
        >
          {name}
        </Text>
      ))}
      <View style={[styles.markers, markerStyle === 'small' && styles.tight]}>
        {cell.markers.map((marker, index) => (
          <CellMarker
            key={index}
            icon={marker.icon}
            mark={marker.mark}
            colour={inMonth ? marker.colour : 'secondary'}
            title={markerStyle === 'labelled' && marker.title}
            markerStyle={markerStyle}
          />
        ))}
      </View>
      {cell.hiddenCount > 0 && (
        <Text allowFontScaling={false} style={[styles.more, theme.text.secondary]}>
          +{cell.hiddenCount}
        </Text>
      )}
    </Pressable>
  );
}, haveSameProps);

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingTop: CELL_PADDING,
    borderRadius: RADIUS.tile,
    userSelect: 'none',
  },
  ring: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: RADIUS.tile },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    lineHeight: NUMBER_SIZE,
    borderRadius: NUMBER_SIZE / 2,
    position: 'static',
    textAlign: 'center',
  },
  inMonth: { ...WEIGHTS.semibold, fontSize: TYPE.small.fontSize },
  outside: { ...WEIGHTS.regular, fontSize: TYPE.caption.fontSize },
  name: {
    ...WEIGHTS.regular,
    width: '100%',
    fontSize: 9,
    lineHeight: NAME_LINE,
    letterSpacing: -0.3,
    textAlign: 'center',
  },
  markers: {
    position: 'static',
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: MARKER_GAP,
    paddingTop: MARKER_GAP,
  },
  tight: { flexWrap: 'nowrap', gap: 0.5, paddingTop: 0 },
  more: {
    ...WEIGHTS.semibold,
    position: 'absolute',
    top: 4,
    right: 3,
    fontSize: 9,
    letterSpacing: -0.5,
  },
});
