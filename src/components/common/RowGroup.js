import { StyleSheet } from 'react-native';
import { GAP } from '../../theme/tokens.js';
import { Card } from './Card.js';
import { Rows } from './Rows.js';

export function RowGroup({ children }) {
  return (
    <Card style={styles.card}>
      <Rows>{children}</Rows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GAP.large, paddingVertical: GAP.hair },
});
