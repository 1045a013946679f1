import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GAP, MAIN_TARGET } from '../../../theme/tokens.js';

// A virtualised list for a Screen with `scrolls={false}`. Its end clears the add button.
export function ScreenList(props) {
  const paddingBottom = useSafeAreaInsets().bottom + MAIN_TARGET + 2 * GAP.large;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, paddingHorizontal: GAP.large, paddingTop: GAP.hair },
  header: { gap: GAP.large, paddingBottom: GAP.large },
});
