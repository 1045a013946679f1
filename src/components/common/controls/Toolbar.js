import { StyleSheet, View } from 'react-native';
import { TextScaleContext, useTextScale } from '../../../hooks/useTextScale.js';

const LARGEST_SCALE = 1.15;

// A line of controls that stays in place. Their text grows only as far as one line can hold it.
export function Toolbar({ style, children }) {
  return (
    <TextScaleContext value={Math.min(LARGEST_SCALE, useTextScale())}>
      <View style={[styles.toolbar, style]}>{children}</View>
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', alignItems: 'center' } });
