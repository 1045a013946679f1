import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState } from '../../../hooks/useApp.js';
import { AnnounceContext } from '../../../hooks/useFeedback.js';
import { useT } from '../../../hooks/useT.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { GAP, MAIN_TARGET, RADIUS, READABLE_WIDTH, TARGET } from '../../../theme/tokens.js';
import { Button } from '../controls/Button.js';
import { AppText } from '../display/AppText.js';
import { useTextRoom } from '../display/useTextRoom.js';
import { KeyboardStickyView } from '../screens/keyboard';
import { SetLowContext } from './LowToasts.js';

const SHOWN_MS = 3500;
const SHOWN_WITH_UNDO_MS = 8000;
// With less, Undo goes below a message that needs the width.
const SIDE_BY_SIDE_FROM_ROOM = 300;
// Any larger, and a low toast would reach the controls that it moved for.
const LOW_TEXT_SCALE = 1.3;

const canUndo = ({ undo }) => Boolean(undo) && (undo.isPossible?.() ?? true);

// Shows the newest toast. Earlier ones with an Undo wait beneath it, so that several deletions
// in a row can be taken back one after another.
export function ToastHost({ children }) {
  const t = useT();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState([]);
  const [heldToast, hold] = useState(null);
  const [isLow, setLow] = useState(false);
  const wraps = useTextRoom() < SIDE_BY_SIDE_FROM_ROOM;
  const toast = toasts.at(-1);
  const offersUndo = useAppState(() => toast !== undefined && canUndo(toast));
  // A toast with an Undo tells of a change, which must not pass for saved when it is not.
  const isUnsaved = useAppState(({ saving }) => saving === 'failed' && Boolean(toast?.undo));

  // Phones speak the announcement; a browser reads the status region below.
  const announce = useCallback((message, { undo } = {}) => {
    if (message === null) return setToasts([]);
    setToasts((earlier) => [...earlier.filter((each) => each.undo), { message, undo }]);
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    // Someone who has reached Undo by keyboard gets all the time that they need.
    if (!toast || (offersUndo && toast === heldToast)) return undefined;
    const timer = setTimeout(() => setToasts([]), toast.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, heldToast, offersUndo]);

  function undo() {
    toast.undo();
    const earlier = toasts.slice(0, -1);
    setToasts(earlier.slice(0, earlier.findLastIndex(canUndo) + 1));
  }

  return (
    <AnnounceContext value={announce}>
      <SetLowContext value={setLow}>{children}</SetLowContext>
      <KeyboardStickyView
        style={[styles.dock, isLow && styles.low, { marginBottom: insets.bottom }]}
      >
        <View role="status" style={styles.region}>
          {toast && (
            <View style={[styles.toast, wraps && styles.wrapping, theme.fill.ink, theme.edge.page]}>
              <AppText
                phrased
                size="small"
                colour="onInk"
                numberOfLines={4}
                maxFontSizeMultiplier={isLow ? LOW_TEXT_SCALE : undefined}
                style={styles.message}
              >
                {isUnsaved ? t('common.notSavedYet') : toast.message}
              </AppText>
              {offersUndo && (
                <Button
                  // A button of its own for each, or a double tap would take back two.
                  key={toasts.length}
                  icon={!wraps && 'arrow-undo'}
                  label={t('common.undo')}
                  onPress={undo}
                  onFocus={() => hold(toast)}
                  onBlur={() => hold(null)}
                />
              )}
            </View>
          )}
        </View>
      </KeyboardStickyView>
    </AnnounceContext>
  );
}

const styles = StyleSheet.create({
  // Clear of the save pill and the add button.
  dock: {
    position: 'absolute',
    bottom: MAIN_TARGET + 2 * GAP.large,
    alignSelf: 'center',
    maxWidth: '92%',
  },
  low: { bottom: GAP.small },
  region: { maxWidth: READABLE_WIDTH },
  toast: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    // Parts it from a dark button or card beneath.
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexShrink: 1, marginHorizontal: GAP.large, marginVertical: GAP.small },
});
