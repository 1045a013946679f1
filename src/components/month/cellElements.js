import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';

// What a cell is built from. A browser has lighter ones of its own.

export const CellRules = () => null;

export function CellButton({ label, selected, style, ...props }) {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected }}
      style={({ pressed }) => [styles.button, theme.edge.line, style, pressed && theme.tint.accent]}
      {...props}
    />
  );
}

export function CellText({ lines, style, children }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lines ?? 1}
      ellipsizeMode={lines ? 'tail' : 'clip'}
      style={[styles.text, style]}
    >
      {children}
    </Text>
  );
}

export const CellSign = Text;

export const CellRing = () => <View style={[styles.ring, useTheme().edge.accent]} />;

const styles = StyleSheet.create({
  // A tap on a band goes to the day beneath it.
  button: { position: 'absolute', pointerEvents: 'box-only' },
  text: { position: 'absolute', overflow: 'hidden', includeFontPadding: false },
  ring: { position: 'absolute', inset: 0, top: -1, borderWidth: 1.5, borderRadius: 8 },
});
