import { StyleSheet, View } from 'react-native';
import { useColumnWidth, useIsNarrow } from '../../hooks/useScreenWidth.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { useTheme } from '../../hooks/useTheme.js';
import { textEms } from '../../theme/textWidth.js';
import { GAP, RADIUS, TARGET, TYPE } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';

const INSET = 3;
// Seven full-size targets fit the narrowest phone only by reaching into the page's margins.
const NARROW_REACH = 10;
const ROOMY_COLUMNS = 4;
// A kanji or two digits.
const BRIEF_EMS = 1.3;

// Labels grow with the text size. Once they outgrow their columns, there are half as many.
function useFit(cells, columns) {
  const scale = useTextScale();
  const margin = useIsNarrow() ? GAP.small : GAP.section;
  const room = useColumnWidth() - 2 * margin;
  const ems = Math.max(...cells.map(({ label, span = 1 }) => textEms(String(label)) / span));
  const size = ems <= BRIEF_EMS ? 'small' : 'caption';
  const fits = ems * TYPE[size].fontSize * scale + 4 * INSET <= room / columns;
  return fits
    ? { size, across: columns, disc: TARGET * scale }
    : { size: 'small', across: Math.ceil(columns / 2) };
}

// Round checkboxes in even columns. `cells` are `{ value, label, span }`. `fill` is for a card: the
// chosen ones are discs of that colour.
export function ToggleGrid({ label, cells, chosen, onPress, columns = 7, fill }) {
  const theme = useTheme();
  const { size, across, disc } = useFit(cells, columns);
  const narrow = useIsNarrow() && across > ROOMY_COLUMNS;
  const resting = fill ? theme.fill.page : [styles.outlined, theme.fill.card, theme.edge.border];

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.grid, !fill && (narrow ? styles.reaching : styles.flush)]}
    >
      {cells.map(({ value, label: text, span = 1 }) => {
        // Rounded down, so that rounding never wraps the last column.
        const width = `${Math.floor((1e5 * span) / across) / 1e3}%`;
        const isChosen = chosen.includes(value);
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-checked={isChosen}
            onPress={() => onPress(value)}
            style={[styles.cell, { width }]}
          >
            <View
              style={[
                styles.face,
                fill && disc ? [styles.round, { maxWidth: disc }] : !narrow && styles.tall,
                isChosen ? theme.fill[fill ?? 'ink'] : resting,
              ]}
            >
              <AppText size={size} weight="semibold" colour={isChosen ? 'onInk' : 'ink'}>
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
  round: { width: '100%', aspectRatio: 1, alignSelf: 'center' },
  tall: { minHeight: TARGET },
  outlined: { borderWidth: 1 },
});
