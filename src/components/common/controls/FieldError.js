import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useT } from '../../../hooks/useT.js';
import { GAP } from '../../../theme/tokens.js';
import { AppText } from '../display/AppText.js';
import { Icon } from '../display/Icon.js';
import { RevealContext } from '../screens/ScreenScroll.js';

// `error` is a problem from a service: `{ key, values }`.
export function FieldError({ error }) {
  const t = useT();
  const reveal = use(RevealContext);
  const view = useRef(null);
  const message = t(error.key, error.values);

  useEffect(() => {
    reveal?.(view.current);
    AccessibilityInfo.announceForAccessibility(message);
  }, [error, message, reveal]);

  return (
    <View ref={view} role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} colour="red" />
      <AppText size="small" colour="red" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: GAP.hair },
  message: { flex: 1 },
});
