import { StyleSheet, View } from 'react-native';
import { useBrowserExits } from '../../hooks/useBrowserExits.web.js';
import { useFirstHistoryEntry } from '../../hooks/useFirstHistoryEntry.web.js';
import { useScreenFocus } from '../../hooks/useScreenFocus.web.js';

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
