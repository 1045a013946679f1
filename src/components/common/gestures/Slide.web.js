import { flushSync } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { pagesTurned } from './swipeRules.js';
import { useDrag } from './useDrag.web.js';
import { useOffset } from './useOffset.web.js';

// Whatever scrolls inside would otherwise take a sideways touch for itself.
const RULES = '[data-slide] div { touch-action: pan-y pinch-zoom; }';
const DATA = { slide: '' };

export function Slide({ onBegin, onEnd, style, children, ...pages }) {
  const [track, { moveTo, glideTo }] = useOffset();
  const drag = useDrag('x', {
    onBegin,
    onMove: moveTo,
    async onEnd(distance, velocity) {
      const step = pagesTurned(distance, velocity, pages);
      if (!(await glideTo(-step * pages.width))) return;
      // The new page and its place must show in the same frame.
      moveTo(0);
      flushSync(() => onEnd(step));
    },
  });

  return (
    <View dataSet={DATA} onPointerDown={drag} style={[styles.window, style]}>
      <style>{RULES}</style>
      <View ref={track} style={styles.track}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ window: { userSelect: 'none' }, track: { flex: 1 } });
