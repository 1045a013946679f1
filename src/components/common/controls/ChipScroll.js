import { ScrollView, StyleSheet } from 'react-native';
import { useIsWide } from '../../../hooks/useScreenWidth.js';
import { GAP } from '../../../theme/tokens.js';

// Keeps chips to one line that scrolls from edge to edge, as the keyboard leaves no room for more.
// A wide screen lets them wrap: it has the room, and often a mouse that cannot scroll sideways.
export function ChipScroll({ children }) {
  return (
    <ScrollView
      horizontal={!useIsWide()}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -GAP.large },
  content: { paddingHorizontal: GAP.large },
});
