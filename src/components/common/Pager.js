import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sortedBy } from '../../utils/collections.js';

const SLOTS = 3;
const SLOP = 12;
// A flick counts as far as it would travel in this time.
const FLICK_SECONDS = 0.15;

// Pages that follow the finger. `renderPage(step)` draws the page on show (0) and its neighbours
// (-1 and 1), which wait out of sight, so a turn only moves what is already drawn.
// `onTurn(step)` must move `index` by that step.
export function Pager({ index, width, hasPrevious = true, hasNext = true, renderPage, onTurn }) {
  const [swiping, setSwiping] = useState(false);
  // After a turn the page moves to where the track has stopped. Moving the track back instead
  // would flash, as it is drawn on another thread.
  const [place, setPlace] = useState(0);
  const track = useSharedValue(0);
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
          if (!settling.get()) track.set(place - translationX / width);
        })
        .onEnd(({ translationX, velocityX }) => {
          if (settling.get()) return;
          const pages = -(translationX + velocityX * FLICK_SECONDS) / width;
          const turns = Math.abs(pages) > 0.25 && (pages > 0 ? hasNext : hasPrevious);
          const step = turns ? Math.sign(pages) : 0;
          settling.set(true);
          track.set(withTiming(place + step, { duration: 160 }, () => scheduleOnRN(settle, step)));
        }),
    [hasNext, hasPrevious, place, settle, settling, track, width],
  );

  const moving = useAnimatedStyle(() => ({ transform: [{ translateX: -track.get() * width }] }));
  // Slots keep their order, because moving one in the tree would lay its page out again.
  const slotOf = (step) => (index + step + SLOTS) % SLOTS;
  const steps = sortedBy([hasPrevious && -1, 0, hasNext && 1].filter(Number.isInteger), slotOf);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.track, { left: place * width }, moving]}>
          {steps.map((step) => (
            <View
              key={slotOf(step)}
              aria-hidden={step !== 0}
              style={[styles.page, { transform: [{ translateX: step * width }] }]}
            >
              {renderPage(step)}
            </View>
          ))}
        </Animated.View>
        {/* Takes taps while a page is still on its way. */}
        {swiping && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  track: { flex: 1 },
  page: { position: 'absolute', width: '100%', height: '100%' },
});
