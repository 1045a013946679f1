import { ScrollView, StyleSheet } from 'react-native';
import { useIsWide } from '../../../hooks/useScreenWidth.js';
import { GAP } from '../../../theme/tokens.js';
import { OneLineContext } from './ChipRow.js';

// Keeps chips to one line that scrolls from edge to edge, as the keyboard leaves no room for more.
// A wide screen lets them wrap: it has the room, and often a mouse that cannot scroll sideways.
export function ChipScroll({ children }) {
  const isOneLine = !useIsWide();
  return (
    <ScrollView
      horizontal={isOneLine}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <OneLineContext value={isOneLine}>{children}</OneLineContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -GAP.large },
  content: { paddingHorizontal: GAP.large },
});
