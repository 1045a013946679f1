import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { RADIUS } from '../../../theme/tokens.js';

// With a `label` it is a progress bar on a track. Without one it only illustrates a number.
export function Bar({ fraction, label, colour = 'accent' }) {
  const theme = useTheme();
  const percent = Math.round(100 * Math.max(0, Math.min(1, fraction)));
  const meaning = label
    ? {
        role: 'progressbar',
        accessible: true,
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      }
    : { 'aria-hidden': true };
  return (
    <View {...meaning} style={[styles.bar, label && theme.fill.track]}>
      <View style={[styles.bar, theme.fill[colour], { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: RADIUS.pill } });
