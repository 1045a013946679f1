import { useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../hooks/useLook.js';
import { GAP } from '../../theme/tokens.js';
import { KeyboardAvoidingView } from './keyboard';

// What sheets and dialogs share. Modal holds the focus, gives it back, and closes on Escape
// or Android's back button.
export function Overlay({ label, onClose, placement, style, children }) {
  const theme = useLook();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(GAP.section);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => drop.set(withTiming(0, { duration: 160 })), [drop]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // Stops a browser from clicking whatever lies beneath once this has gone.
          event.preventDefault();
          onClose();
        }}
        style={[StyleSheet.absoluteFill, theme.fill.scrim]}
      />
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
