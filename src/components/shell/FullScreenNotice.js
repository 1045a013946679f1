import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { EmptyState } from '../common/display/EmptyState.js';

// Stands in place of the screens when they cannot be shown. Takes an EmptyState's props.
export function FullScreenNotice(props) {
  return (
    <ScrollView role="main" style={useTheme().fill.page} contentContainerStyle={styles.centred}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
