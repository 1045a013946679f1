import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { GAP, RADIUS } from '../../../theme/tokens.js';

// One row's part of a card, so that a virtualised list looks like a RowGroup.
export function CardSlice({ first, last, children }) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.slice,
        theme.fill.card,
        theme.edge.line,
        first && styles.first,
        last && styles.last,
      ]}
    >
      <View style={!first && [styles.divided, theme.edge.line]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: GAP.large, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    paddingTop: GAP.hair,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: GAP.hair,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divided: { borderTopWidth: 1 },
});
