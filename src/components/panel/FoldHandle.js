import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { FOCUS_RING, RADIUS } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';

const SLOP = 12;

// Lies beneath the panel's whole header, and takes a tap or a drag.
export function FoldHandle({ isFolded, draggable, onFold }) {
  const t = useT();
  const theme = useTheme();
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .enabled(draggable)
        .runOnJS(true)
        .activeOffsetY([-SLOP, SLOP])
        // A browser ends a drag with a click, and the drag must have the last word.
        .onEnd(({ translationY }) => setTimeout(onFold, 0, translationY > 0)),
    [draggable, onFold],
  );

  return (
    <GestureDetector gesture={drag} touchAction={draggable ? 'none' : 'pan-y'}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Touchable
          aria-label={isFolded ? t('panel.unfold') : t('panel.fold')}
          onPress={() => onFold(!isFolded)}
          style={styles.handle}
        >
          <View style={[styles.grabber, theme.fill.border]} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { ...FOCUS_RING.inside, flex: 1, alignItems: 'center', borderRadius: RADIUS.card },
  grabber: { width: 36, height: 4, marginTop: 5, borderRadius: RADIUS.pill },
});
