import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SLOP } from './swipeRules.js';

// A view that calls `onPull(distance)` when it has been dragged up or down.
export function Pull({ enabled, onPull, ...props }) {
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .runOnJS(true)
        .activeOffsetY([-SLOP, SLOP])
        .onEnd(({ translationY }) => onPull(translationY)),
    [enabled, onPull],
  );
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
