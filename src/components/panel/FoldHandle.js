import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { FOCUS_RING, RADIUS } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Pull } from '../common/gestures';

// Lies beneath the panel's whole header, and takes a tap or a drag.
export function FoldHandle({ isFolded, draggable, onFold }) {
  const t = useT();
  const theme = useTheme();
  const pull = useCallback((distance) => onFold(distance > 0), [onFold]);

  return (
    <Pull enabled={draggable} onPull={pull} style={StyleSheet.absoluteFill}>
      <Touchable
        aria-label={isFolded ? t('panel.unfold') : t('panel.fold')}
        onPress={() => onFold(!isFolded)}
        style={styles.handle}
      >
        <View style={[styles.grabber, theme.fill.border]} />
      </Touchable>
    </Pull>
  );
}

const styles = StyleSheet.create({
  handle: { ...FOCUS_RING.inside, flex: 1, alignItems: 'center', borderRadius: RADIUS.card },
  grabber: { width: 36, height: 4, marginTop: 5, borderRadius: RADIUS.pill },
});
