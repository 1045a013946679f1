import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { NARROW_BELOW, RADIUS, TARGET } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Touchable } from '../common/controls/Touchable.js';

const INSET = 3;
// Seven full-size targets fit the narrowest phone only by reaching into the page's margins.
const NARROW_REACH = 10;
const ROOMY_COLUMNS = 4;

// Round choices in even columns. `cells` are `{ value, label, name, colour, ringed, span }`.
// A screen reader says `name`, and a cell without a label is a gap. `plain` suits a card.
export function ToggleGrid({ label, cells, chosen, onPress, columns = 7, single, plain }) {
  const theme = useTheme();
  const narrow = useWindowDimensions().width < NARROW_BELOW && columns > ROOMY_COLUMNS;
  const resting = !plain && [styles.outlined, theme.fill.card, theme.edge.border];

  return (
    <View
      role={single ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[styles.grid, !plain && (narrow ? styles.reaching : styles.flush)]}
    >
      {cells.map(({ value, label: text, name, colour, ringed, span = 1 }) => {
        // Rounded down, so that rounding never wraps the last column.
        const size = { width: `${Math.floor((1e5 * span) / columns) / 1e3}%` };
        if (!text) return <View key={value} style={[styles.cell, size]} />;
        const isChosen = chosen.includes(value);
        return (
          <Touchable
            key={value}
            role={single ? 'radio' : 'checkbox'}
            aria-checked={isChosen}
            aria-label={name}
            onPress={() => onPress(value)}
            style={[styles.cell, size]}
          >
            <View
              style={[
                styles.face,
                plain ? styles.round : !narrow && styles.tall,
                isChosen ? theme.fill.ink : resting,
                ringed && [styles.outlined, theme.edge.accent],
              ]}
            >
              <AppText
                size={plain ? 'small' : 'caption'}
                weight="semibold"
                colour={isChosen ? 'onInk' : (colour ?? 'ink')}
                maxFontSizeMultiplier={1.2}
              >
                {text}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  flush: { margin: -INSET },
  reaching: { marginVertical: -INSET, marginHorizontal: -NARROW_REACH },
  cell: { minHeight: TARGET, padding: INSET },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  round: { width: TARGET - 2 * INSET, alignSelf: 'center' },
  tall: { minHeight: TARGET },
  outlined: { borderWidth: 1 },
});
