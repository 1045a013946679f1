import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slide } from '../gestures';

// A page that follows the finger, and calls `onTurn(step)` once a swipe has settled one width
// further. `renderNeighbour(step)` draws the pages beside it, only while they can be seen.
export function SwipeTrack({ onTurn, renderNeighbour, children, ...pages }) {
  const { width, hasPrevious, hasNext } = pages;
  // A second swipe can begin before the first has settled.
  const [swipes, setSwipes] = useState(0);
  const begin = useCallback(() => setSwipes((count) => count + 1), []);
  const end = useCallback(
    (step) => {
      setSwipes((count) => count - 1);
      if (step !== 0) onTurn(step);
    },
    [onTurn],
  );

  const neighbour = (step) => (
    <View aria-hidden style={[styles.neighbour, { left: step * width }]}>
      {renderNeighbour?.(step)}
    </View>
  );

  return (
    <Slide {...pages} onBegin={begin} onEnd={end} style={styles.window}>
      {children}
      {swipes > 0 && (
        // It also takes the taps while a page is on its way.
        <View collapsable={false} style={styles.cover}>
          {hasPrevious && neighbour(-1)}
          {hasNext && neighbour(1)}
        </View>
      )}
    </Slide>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  cover: { position: 'absolute', inset: 0 },
  neighbour: { position: 'absolute', width: '100%', height: '100%' },
});
