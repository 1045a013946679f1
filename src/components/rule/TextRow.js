import { StyleSheet, View } from 'react-native';
import { GAP, TARGET } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { FieldError } from '../common/controls/FieldError.js';
import { Input } from '../common/controls/Input.js';

// A short text that is typed straight into a card's row.
export function TextRow({ label, error, ...props }) {
  return (
    <View style={error && styles.withError}>
      <View style={styles.line}>
        <AppText aria-hidden weight="semibold">
          {label}
        </AppText>
        <Input
          bare
          label={label}
          aria-invalid={Boolean(error)}
          enterKeyHint="done"
          style={styles.input}
          {...props}
        />
      </View>
      {error && <FieldError error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium, paddingVertical: GAP.hair },
  input: { flex: 1, minHeight: TARGET, paddingHorizontal: GAP.hair, textAlign: 'right' },
  withError: { paddingBottom: GAP.small },
});
