import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { GAP } from '../../../theme/tokens.js';
import { Card } from '../display/Card.js';

// Draws a line between its children.
export function Rows({ children }) {
  const theme = useTheme();
  return Children.toArray(children).map((child, index) => (
    <View key={child.key} style={index > 0 && [styles.divided, theme.edge.line]}>
      {child}
    </View>
  ));
}

export function RowGroup({ children }) {
  return (
    <Card style={styles.card}>
      <Rows>{children}</Rows>
    </Card>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1 },
  card: { paddingHorizontal: GAP.large, paddingVertical: GAP.hair },
});
