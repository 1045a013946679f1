import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { GAP, RADIUS } from '../../../theme/tokens.js';

// The black-to-plum card. A screen has one at most, and its text takes the `onSummary` colours.
export function Banner({ style, ...props }) {
  const { colours } = useTheme();
  return (
    <LinearGradient
      colors={[colours.summary, colours.summaryGlow]}
      locations={[0.2, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.banner, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GAP.section, paddingVertical: 20, borderRadius: RADIUS.summary },
});
