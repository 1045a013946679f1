import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../../hooks/useTextScale.js';
import { GAP, TARGET } from '../../../theme/tokens.js';
import { FieldError } from '../controls/FieldError.js';
import { Input } from '../controls/Input.js';
import { AppText } from '../display/AppText.js';

// With less room than this, the field drops below its label.
const LEAST_WIDTH = 140;

// A short text that is typed straight into a card's row.
export function TextRow({ label, error, ...props }) {
  const room = { flexBasis: LEAST_WIDTH * useTextScale() };
  return (
    <View style={error && styles.withError}>
      <View style={styles.line}>
        <AppText aria-hidden weight="semibold">
          {label}
        </AppText>
        <Input
          bare
          label={label}
          invalid={Boolean(error)}
          enterKeyHint="done"
          style={[styles.input, room]}
          {...props}
        />
      </View>
      {error && <FieldError error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP.medium,
    paddingVertical: GAP.hair,
  },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: GAP.hair,
    textAlign: 'right',
  },
  withError: { paddingBottom: GAP.small },
});
