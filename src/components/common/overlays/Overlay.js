import { usePathname } from 'expo-router';
import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import { Animated, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../../hooks/useTheme.js';
import { GAP } from '../../../theme/tokens.js';
import { useReducedMotion } from '../gestures';
import { KeyboardAvoidingView } from '../screens/keyboard';
import { Scrim } from './Scrim.js';

const RISE = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' };

const SetCoveredContext = createContext(null);

// What sheets and dialogs share. Modal holds the focus, and closes on Escape or
// Android's back button.
export function Overlay({ label, onClose, placement, style, children }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(isStill ? 0 : GAP.section));
  const pathname = usePathname();
  const [opener] = useState(() => ({ pathname, control: globalThis.document?.activeElement }));

  // A browser's Modal beneath another is no dialog any more, yet stays within a screen reader's reach.
  const [isCovered, setCovered] = useState(false);
  const setCoveredBeneath = use(SetCoveredContext);
  useLayoutEffect(() => {
    setCoveredBeneath?.(true);
    return () => setCoveredBeneath?.(false);
  }, [setCoveredBeneath]);

  useEffect(() => {
    if (!isStill) Animated.timing(drop, RISE).start();
  }, [drop, isStill]);

  // A tapped reminder or the browser's back button can change the screen beneath.
  useEffect(() => {
    if (pathname !== opener.pathname) onClose();
  }, [pathname, opener, onClose]);

  // A browser's Modal forgets where the focus came from when a field inside takes it at once.
  useEffect(() => () => opener.control?.focus(), [opener]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View style={[styles.passThrough, placement, { marginTop: insets.top + GAP.section }]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.surface, theme.fill.card, style, { transform: [{ translateY: drop }] }]}
          >
            <SetCoveredContext value={setCovered}>{children}</SetCoveredContext>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  surface: { maxHeight: '100%' },
});
