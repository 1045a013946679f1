import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useApp } from '../../hooks/useApp.js';

let lastPressed = null;

// In a browser, a double click's second half lands on whatever its first half uncovered.
function isStrayClick(event, control) {
  if (event?.nativeEvent?.detail > 1 && control !== lastPressed) return true;
  lastPressed = control;
  return false;
}

// The base of every control. While an async `onPress` runs, further presses do nothing.
// Anything but a button is a choice, and gives a haptic tick.
export function Touchable({ role = 'button', onPress, disabled, style, ...props }) {
  const { device } = useApp();
  const running = useRef(false);
  const isChoice = role !== 'button';

  async function press(event) {
    if (running.current || isStrayClick(event, running)) return;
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
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
