import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { GAP, RADIUS } from '../../../theme/tokens.js';
import { Touchable } from '../controls/Touchable.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

// `figures` are `{ label, value, negative, onPress }`. One with `onPress` shows a pencil.
export function SummaryCard({ figures, children }) {
  return (
    <View style={[styles.card, useTheme().fill.summary]}>
      <View style={styles.figures}>
        {figures.map(({ label, value, negative, onPress }) => {
          const Figure = onPress ? Touchable : View;
          return (
            <Figure key={label} accessible onPress={onPress} style={styles.figure}>
              <AppText
                size="caption"
                weight="semibold"
                colour="onSummarySecondary"
                style={styles.label}
              >
                {label}
              </AppText>
              <View style={styles.valueLine}>
                <AppText
                  size="display"
                  weight="bold"
                  colour={negative ? 'onSummaryRed' : 'onSummary'}
                  style={styles.value}
                >
                  {value}
                </AppText>
                {onPress && <Icon name="pencil" size={16} colour="onSummaryAccent" />}
              </View>
            </Figure>
          );
        })}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: GAP.section,
    paddingVertical: 20,
    gap: GAP.medium,
    borderRadius: RADIUS.summary,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.medium },
  figure: { flexGrow: 1, maxWidth: '100%' },
  label: { textTransform: 'uppercase', letterSpacing: 0.5 },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: GAP.small },
  value: { flexShrink: 1 },
});
