import { StyleSheet, View } from 'react-native';
import { useBrowserExits } from './useBrowserExits.web.js';
import { useFirstHistoryEntry } from './useFirstHistoryEntry.web.js';
import { useScreenFocus } from './useScreenFocus.web.js';

export function RouteFrame({ children }) {
  useFirstHistoryEntry();
  useBrowserExits();
  return (
    <View {...useScreenFocus()} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
