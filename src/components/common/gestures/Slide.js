import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { pagesTurned, SETTLE_MS, SLOP } from './swipeRules.js';

// Moves its children sideways with the finger. Each `onBegin()` is followed by one `onEnd(step)`,
// when they have settled that many widths further. They are then back in view.
export function Slide({ width, hasPrevious, hasNext, onBegin, onEnd, style, children }) {
  // After a turn the page moves to where the track has stopped. Moving the track back instead
  // would flash, as it is drawn on another thread.
  const [place, setPlace] = useState(0);
  const track = useSharedValue(0);
  // The gesture's own copy of `place`, which would reach it too late for a quick second swipe.
  const origin = useSharedValue(0);
  const settling = useSharedValue(false);

  const settle = useCallback(
    (step) => {
      settling.set(false);
      setPlace((current) => current + step);
      onEnd(step);
    },
    [onEnd, settling],
  );

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-2 * SLOP, 2 * SLOP])
        .onStart(() => scheduleOnRN(onBegin))
        .onUpdate(({ translationX }) => {
          if (!settling.get()) track.set(origin.get() - translationX / width);
        })
        .onEnd(({ translationX, velocityX }) => {
          if (settling.get()) return scheduleOnRN(onEnd, 0);
          const step = pagesTurned(translationX, velocityX, { width, hasPrevious, hasNext });
          settling.set(true);
          const target = origin.get() + step;
          origin.set(target);
          track.set(withTiming(target, { duration: SETTLE_MS }, () => scheduleOnRN(settle, step)));
        }),
    [hasNext, hasPrevious, onBegin, onEnd, origin, settle, settling, track, width],
  );

  const moving = useAnimatedStyle(() => ({ transform: [{ translateX: -track.get() * width }] }));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={style}>
        <Animated.View style={[styles.track, { left: place * width }, moving]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ track: { flex: 1 } });
