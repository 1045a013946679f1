import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { GAP, RADIUS } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';
import { CHEVRON, Row } from '../common/rows/Row.js';

// A Row's words above a taste of what the choice puts in the month. `samples` are
// `{ label, colour, isSolid }`.
export function ChoiceCard({ samples, onPress, ...words }) {
  const theme = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.card, theme.fill.card, theme.edge.line]}>
      <Row {...words} indicator={CHEVRON} />
      <View style={styles.samples}>
        {samples.map(({ label, colour, isSolid }) => (
          <View key={label} style={[styles.sample, (isSolid ? theme.fill : theme.tint)[colour]]}>
            <AppText size="small" weight="bold" colour={isSolid ? 'onInk' : colour} centred>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

export const samplesOfShifts = (shifts) =>
  shifts.map(({ label, colour, isOff }) => ({ label, colour, isSolid: !isOff }));

const styles = StyleSheet.create({
  card: {
    gap: GAP.hair,
    padding: GAP.large,
    paddingTop: GAP.small,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  samples: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.hair },
  sample: { flexGrow: 1, minWidth: '20%', padding: 6, borderRadius: RADIUS.tile },
});
