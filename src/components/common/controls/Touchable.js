import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useApp } from '../../../hooks/useApp.js';
import { FOCUS_RING } from '../../../theme/tokens.js';
import { isStrayTap } from './strayTaps.js';

// The base of every control. While an async `onPress` runs, further presses do nothing.
// Anything but a button is a choice, and gives a haptic tick.
export function Touchable({ role = 'button', onPress, disabled, style, ...props }) {
  const { device } = useApp();
  const running = useRef(false);
  const isChoice = role !== 'button';

  async function press(event) {
    if (running.current || isStrayTap(running, event)) return;
    if (isChoice) device.hapticTick();
    const result = onPress();
    if (!result?.then) return;
    running.current = true;
    await result.finally(() => {
      running.current = false;
    });
  }

  // In a browser, only buttons answer the space bar by themselves.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={isChoice ? pressOnSpace : undefined}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  control: FOCUS_RING.around,
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
