import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../hooks/useLook.js';

// Draws a line between its children.
export function Rows({ children }) {
  const theme = useLook();
  return Children.toArray(children).map((child, index) => (
    <View key={child.key} style={index > 0 && [styles.divided, theme.edge.line]}>
      {child}
    </View>
  ));
}

const styles = StyleSheet.create({ divided: { borderTopWidth: 1 } });
