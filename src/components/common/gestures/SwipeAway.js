import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

// A swipe to the right belongs to the stack, which goes back with it.
const NEVER = Number.MAX_SAFE_INTEGER;

// A row that a swipe to the left moves off what lies `beneath`. After `onBegin()` it calls
// `onAway()` if it is let go beyond the `threshold`, and else `onBack()`.
export function SwipeAway({
  enabled,
  threshold,
  beneath,
  onBegin,
  onBack,
  onAway,
  style,
  rowStyle,
  children,
}) {
  return (
    <ReanimatedSwipeable
      enabled={enabled}
      rightThreshold={threshold}
      dragOffsetFromLeftEdge={NEVER}
      overshootRight={false}
      onSwipeableOpenStartDrag={onBegin}
      onSwipeableWillClose={onBack}
      onSwipeableWillOpen={onAway}
      containerStyle={style}
      childrenContainerStyle={rowStyle}
      renderRightActions={() => beneath}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
