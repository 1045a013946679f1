import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AnnounceContext } from '../../../hooks/useFeedback.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { useT } from '../../../hooks/useT.js';
import { GAP, MAIN_TARGET, RADIUS, READABLE_WIDTH, TARGET } from '../../../theme/tokens.js';
import { AppText } from '../display/AppText.js';
import { Button } from '../controls/Button.js';
import { KeyboardStickyView } from '../screens/keyboard';

const SHOWN_MS = 3500;
const SHOWN_WITH_UNDO_MS = 8000;

export function ToastHost({ children }) {
  const t = useT();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  // Phones speak the announcement; a browser reads the status region below.
  const announce = useCallback((message, { undo } = {}) => {
    setToast({ message, undo });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast || toast.isHeld) return undefined;
    const timer = setTimeout(() => setToast(null), toast.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // Someone who has reached Undo by keyboard gets all the time that they need.
  const hold = (isHeld) => () => setToast((shown) => shown && { ...shown, isHeld });

  function undo() {
    setToast(null);
    return toast.undo();
  }

  return (
    <AnnounceContext value={announce}>
      {children}
      <KeyboardStickyView style={[styles.dock, { marginBottom: insets.bottom }]}>
        <View role="status" style={styles.region}>
          {toast && (
            <View style={[styles.toast, theme.fill.ink, theme.edge.page]}>
              <AppText size="small" colour="onInk" numberOfLines={3} style={styles.message}>
                {toast.message}
              </AppText>
              {toast.undo && (
                <Button
                  icon="arrow-undo"
                  label={t('common.undo')}
                  onPress={undo}
                  onFocus={hold(true)}
                  onBlur={hold(false)}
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
  region: { maxWidth: READABLE_WIDTH },
  toast: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    // Parts it from a dark button or card beneath.
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  message: { flexShrink: 1, paddingHorizontal: GAP.large, paddingVertical: GAP.small },
});
