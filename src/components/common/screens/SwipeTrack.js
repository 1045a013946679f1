import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLOP = 12;
// A flick counts as far as it would travel in this time.
const FLICK_SECONDS = 0.15;

// Slides its children with the finger, and calls `onTurn(step)` once a swipe has settled
// one width further.
export const SwipeTrack = memo(function SwipeTrack({
  width,
  hasPrevious,
  hasNext,
  onTurn,
  children,
}) {
  const [swiping, setSwiping] = useState(false);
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
      setSwiping(false);
      setPlace((current) => current + step);
      if (step !== 0) onTurn(step);
    },
    [onTurn, settling],
  );

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-2 * SLOP, 2 * SLOP])
        .onStart(() => scheduleOnRN(setSwiping, true))
        .onUpdate(({ translationX }) => {
          if (!settling.get()) track.set(origin.get() - translationX / width);
        })
        .onEnd(({ translationX, velocityX }) => {
          if (settling.get()) return scheduleOnRN(setSwiping, false);
          const pages = -(translationX + velocityX * FLICK_SECONDS) / width;
          const turns = Math.abs(pages) > 0.25 && (pages > 0 ? hasNext : hasPrevious);
          const step = turns ? Math.sign(pages) : 0;
          settling.set(true);
          const target = origin.get() + step;
          origin.set(target);
          track.set(withTiming(target, { duration: 160 }, () => scheduleOnRN(settle, step)));
        }),
    [hasNext, hasPrevious, origin, settle, settling, track, width],
  );

  const moving = useAnimatedStyle(() => ({ transform: [{ translateX: -track.get() * width }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.track, { left: place * width }, moving]}>
          {children}
        </Animated.View>
        {/* Takes taps while a page is still on its way. */}
        {swiping && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  track: { flex: 1 },
});
