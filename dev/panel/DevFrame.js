import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Touchable } from '../../src/components/common/controls/Touchable.js';
import { AppText } from '../../src/components/common/display/AppText.js';
import { useTheme } from '../../src/hooks/useTheme.js';
import { DeliveredReminders } from './DeliveredReminders.js';
import { DevPanel } from './DevPanel.js';
import { openPanel, panelState } from './panelState.js';

// The strip has a place of its own below the screens, so it covers no control.
export function DevFrame({ children }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { open } = useStore(panelState);
  return (
    <>
      <DeliveredReminders />
      <View style={styles.screens}>{children}</View>
      <Touchable
        onPress={openPanel}
        style={[styles.strip, theme.fill.track, { marginBottom: insets.bottom }]}
      >
        <AppText size="caption" centred>
          Dev panel
        </AppText>
      </Touchable>
      {open && <DevPanel />}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  strip: { minHeight: 24, justifyContent: 'center' },
});
