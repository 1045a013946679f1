import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { RADIUS } from '../../../theme/tokens.js';
import { Row } from './Row.js';

// The whole row is the switch, which gives a thumb more to hit.
export function SwitchRow({ value, onChange, ...props }) {
  const theme = useTheme();
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      indicator={
        <View style={[styles.track, value ? [styles.on, theme.fill.accent] : theme.fill.track]}>
          <View style={[styles.knob, value ? theme.fill.card : theme.fill.secondary]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 4, borderRadius: RADIUS.pill },
  on: { alignItems: 'flex-end' },
  knob: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
