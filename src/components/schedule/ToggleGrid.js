import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useScreenWidth.js';
import { useTheme } from '../../hooks/useTheme.js';
import { RADIUS, TARGET } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';

const INSET = 3;
// Seven full-size targets fit the narrowest phone only by reaching into the page's margins.
const NARROW_REACH = 10;
const ROOMY_COLUMNS = 4;

// Round checkboxes in even columns. `cells` are `{ value, label, span }`. `fill` is for a card: the
// chosen ones are discs of that colour.
export function ToggleGrid({ label, cells, chosen, onPress, columns = 7, fill }) {
  const theme = useTheme();
  const narrow = useIsNarrow() && columns > ROOMY_COLUMNS;
  const resting = fill ? theme.fill.page : [styles.outlined, theme.fill.card, theme.edge.border];

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.grid, !fill && (narrow ? styles.reaching : styles.flush)]}
    >
      {cells.map(({ value, label: text, span = 1 }) => {
        // Rounded down, so that rounding never wraps the last column.
        const size = { width: `${Math.floor((1e5 * span) / columns) / 1e3}%` };
        const isChosen = chosen.includes(value);
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-checked={isChosen}
            onPress={() => onPress(value)}
            style={[styles.cell, size]}
          >
            <View
              style={[
                styles.face,
                fill ? styles.round : !narrow && styles.tall,
                isChosen ? theme.fill[fill ?? 'ink'] : resting,
              ]}
            >
              <AppText
                size={fill && text.length === 1 ? 'small' : 'caption'}
                weight="semibold"
                colour={isChosen ? 'onInk' : 'ink'}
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
  round: { width: '100%', maxWidth: TARGET, aspectRatio: 1, alignSelf: 'center' },
  tall: { minHeight: TARGET },
  outlined: { borderWidth: 1 },
});
