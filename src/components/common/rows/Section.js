import { StyleSheet, View } from 'react-native';
import { GAP } from '../../../theme/tokens.js';
import { FieldError } from '../controls/FieldError.js';
import { AppText } from '../display/AppText.js';

// A label above a field or a card, with its hint or error below.
export function Section({ label, hint, error, children }) {
  return (
    <View style={styles.section}>
      {Boolean(label) && (
        <AppText size="caption" weight="bold" colour="secondary" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      {error && <FieldError error={error} />}
      {!error && Boolean(hint) && (
        <AppText phrased size="caption" colour="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GAP.small },
  label: { letterSpacing: 0.5 },
});
