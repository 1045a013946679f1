import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../../hooks/useTheme.js';
import { GAP, RADIUS, TARGET } from '../../theme/tokens.js';
import { Icon } from '../common/display/Icon.js';

// A swipe to the right belongs to the stack, which goes back with it.
const NEVER = Number.MAX_SAFE_INTEGER;

// A row of a CardSlice that is deleted by a swipe to the left. A mouse drag ends in a click,
// so `children(swiping)` is told until just after it to ignore presses.
export function SwipeToDelete({ enabled, onDelete, children }) {
  const theme = useTheme();
  const [swiping, setSwiping] = useState(false);

  return (
    <ReanimatedSwipeable
      enabled={enabled}
      rightThreshold={2 * TARGET}
      dragOffsetFromLeftEdge={NEVER}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillClose={() => setTimeout(setSwiping, 0, false)}
      onSwipeableWillOpen={onDelete}
      containerStyle={styles.container}
      childrenContainerStyle={theme.fill.card}
      renderRightActions={() => (
        <View style={[styles.beneath, swiping && theme.fill.red]}>
          {swiping && <Icon name="trash" colour="onInk" />}
        </View>
      )}
    >
      {children(swiping)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -GAP.medium, borderRadius: RADIUS.card - GAP.hair },
  beneath: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: GAP.section },
});
