import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../../theme/tokens.js';

export const OneLineContext = createContext(false);

// A row that scrolls is exactly as wide as its chips, so a phone's rounding could wrap the last.
export function ChipRow({ role, label, children }) {
  return (
    <View role={role} aria-label={label} style={[styles.row, use(OneLineContext) && styles.line]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  line: { flexWrap: 'nowrap' },
});
