import { StyleSheet, View } from 'react-native';
import { useDrag } from './useDrag.web.js';

export function Pull({ enabled, onPull, style, children }) {
  // A browser ends a drag with a click, and the drag must have the last word.
  const drag = useDrag('y', { onEnd: (distance) => setTimeout(onPull, 0, distance) });
  return (
    <View onPointerDown={enabled ? drag : undefined} style={[style, enabled && styles.held]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ held: { touchAction: 'none', userSelect: 'none' } });
