import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../../hooks/useTheme.js';
import { GAP } from '../../../theme/tokens.js';
import { KeyboardAvoidingView } from '../screens/keyboard';
import { Scrim } from './Scrim.js';

// What sheets and dialogs share. Modal holds the focus, and closes on Escape or
// Android's back button.
export function Overlay({ label, onClose, placement, style, children }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(GAP.section);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const pathname = usePathname();
  const [opener] = useState(() => ({ pathname, control: globalThis.document?.activeElement }));

  useEffect(() => drop.set(withTiming(0, { duration: 160 })), [drop]);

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
      onRequestClose={onClose}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View style={[styles.passThrough, placement, { marginTop: insets.top + GAP.section }]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.surface, theme.fill.card, style, rising]}
          >
            {children}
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
