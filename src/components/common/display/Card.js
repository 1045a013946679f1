import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { GAP, RADIUS } from '../../../theme/tokens.js';

export function Card({ padded, style, ...props }) {
  const theme = useTheme();
  return (
    <View
      style={[styles.card, theme.fill.card, theme.edge.line, padded && styles.padded, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: GAP.large, gap: GAP.medium },
});
