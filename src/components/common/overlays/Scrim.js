import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { DOUBLE_TAP_MS } from '../controls/strayTaps.js';

// The shade behind a sheet or dialog. It is no Pressable, which would take the first focus.
export function Scrim({ onPress }) {
  const style = [StyleSheet.absoluteFill, useTheme().fill.scrim];
  const [shownAt] = useState(Date.now);
  if (Platform.OS === 'web') return <View onClick={() => onPress()} style={style} />;
  return (
    <View
      testID="scrim"
      onStartShouldSetResponder={() => true}
      // The second half of a double tap must not close what the first half opened.
      onResponderRelease={() => Date.now() - shownAt > DOUBLE_TAP_MS && onPress()}
      style={style}
    />
  );
}
