import { createContext, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN, GAP, MAIN_TARGET } from '../../../theme/tokens.js';
import { KeyboardAwareScrollView } from './keyboard';

// Leaves the field above an error in view.
const ROOM_ABOVE = 180;
// Errors that appear within this time belong to one save.
const TOGETHER_MS = 200;

export const RevealContext = createContext(null);

export function ScreenScroll({ roomBelow, children }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const revealedAt = useRef(0);

  // Scrolls to the first of the views that ask together.
  const reveal = useCallback((view) => {
    if (Date.now() - revealedAt.current < TOGETHER_MS) return;
    revealedAt.current = Date.now();
    view.measureLayout(content.current, (x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      bottomOffset={MAIN_TARGET + 2 * GAP.section}
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, { paddingBottom: roomBelow }]}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, paddingHorizontal: GAP.large, paddingTop: GAP.hair, gap: GAP.large },
});
