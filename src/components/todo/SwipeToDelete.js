import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { GAP, RADIUS, TARGET } from '../../theme/tokens.js';
import { Icon } from '../common/display/Icon.js';
import { SwipeAway } from '../common/gestures';

// A row of a CardSlice that is deleted by a swipe to the left. A mouse drag ends in a click,
// so `children(swiping)` is told until just after it to ignore presses.
export function SwipeToDelete({ enabled, onDelete, children }) {
  const theme = useTheme();
  const [swiping, setSwiping] = useState(false);

  return (
    <SwipeAway
      enabled={enabled}
      threshold={2 * TARGET}
      onBegin={() => setSwiping(true)}
      onBack={() => setTimeout(setSwiping, 0, false)}
      onAway={onDelete}
      style={styles.container}
      rowStyle={theme.fill.card}
      beneath={
        <View style={[styles.beneath, swiping && theme.fill.red]}>
          {swiping && <Icon name="trash" colour="onInk" />}
        </View>
      }
    >
      {children(swiping)}
    </SwipeAway>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -GAP.medium, borderRadius: RADIUS.card - GAP.hair },
  beneath: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: GAP.section },
});
