import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { WEIGHTS } from '../../theme/fonts.js';
import { TYPE } from '../../theme/tokens.js';
import { fitCell, NAME_LINE, NUMBER_SIZE, roominessOf } from './cellLayout.js';
import { CellMarker } from './CellMarker.js';
import { sameCellProps } from './sameCellProps.js';

// Text here keeps its size whatever the system's is. The panel says the same in full, and scales.
export const CellFace = memo(function CellFace({ cell, size }) {
  const theme = useTheme();
  const { number, names, markers, hiddenCount, inMonth, isToday } = cell;
  const { markerStyle, nameLines } = fitCell(cell, size);
  const smallPrint = styles[roominessOf(size.width)];
  const colour = cell.colour ?? (inMonth ? 'ink' : 'secondary');
  const numeral = (
    <Text
      allowFontScaling={false}
      style={[
        styles.number,
        inMonth ? styles.inMonth : styles.outside,
        theme.text[isToday ? 'onInk' : colour],
      ]}
    >
      {number}
    </Text>
  );

  return (
    <>
      {isToday ? (
        <View style={styles.todayLine}>
          <View style={[styles.today, theme.fill[colour]]}>{numeral}</View>
        </View>
      ) : (
        numeral
      )}
      {names.map((name, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={index === 0 ? nameLines : 1}
          style={[styles.name, smallPrint, theme.text.red]}
        >
          {name}
        </Text>
      ))}
      {markers.map((marker, index) => (
        <CellMarker
          // From the end, where the same birthday or photo marker often stands next month too.
          key={markers.length - index}
          icon={marker.icon}
          mark={marker.mark}
          colour={inMonth ? marker.colour : 'grey'}
          title={markerStyle === 'labelled' && marker.title}
          markerStyle={markerStyle}
        />
      ))}
      {hiddenCount > 0 && (
        <Text allowFontScaling={false} style={[styles.more, smallPrint, theme.text.secondary]}>
          {`+${hiddenCount}`}
        </Text>
      )}
    </>
  );
}, sameCellProps);

// A browser gives each positioned element a paint layer, so those that need none are static.
const styles = StyleSheet.create({
  number: {
    position: 'static',
    width: '100%',
    height: NUMBER_SIZE,
    lineHeight: NUMBER_SIZE,
    textAlign: 'center',
  },
  inMonth: { ...WEIGHTS.semibold, fontSize: TYPE.small.fontSize },
  outside: { ...WEIGHTS.regular, fontSize: TYPE.caption.fontSize },
  todayLine: { width: '100%', alignItems: 'center' },
  today: { width: NUMBER_SIZE, borderRadius: NUMBER_SIZE / 2 },
  name: { ...WEIGHTS.regular, width: '100%', textAlign: 'center' },
  more: { ...WEIGHTS.semibold, position: 'absolute', top: 3, right: '7%' },
  cramped: { fontSize: 8, lineHeight: NAME_LINE.cramped, letterSpacing: -0.3 },
  usual: { fontSize: 9, lineHeight: NAME_LINE.usual, letterSpacing: -0.3 },
  roomy: { fontSize: 11, lineHeight: NAME_LINE.roomy },
});
