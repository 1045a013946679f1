import { StyleSheet, View } from 'react-native';
import { useDrag } from './useDrag.web.js';
import { useOffset } from './useOffset.web.js';

export function SwipeAway({
  enabled,
  threshold,
  beneath,
  onBegin,
  onBack,
  onAway,
  style,
  rowStyle,
  children,
}) {
  const [row, { moveTo, glideTo }] = useOffset();
  const drag = useDrag('x', {
    onBegin,
    onMove: (distance) => moveTo(Math.min(0, distance)),
    onEnd(distance) {
      glideTo(0);
      if (-distance > threshold) onAway();
      else onBack();
    },
  });

  return (
    <View
      onPointerDown={enabled ? drag : undefined}
      style={[styles.window, enabled && styles.held, style]}
    >
      <View style={StyleSheet.absoluteFill}>{beneath}</View>
      <View ref={row} style={rowStyle}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  held: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' },
});
