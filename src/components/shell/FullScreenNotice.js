import { ScrollView, StyleSheet } from 'react-native';
import { useLook } from '../../hooks/useLook.js';
import { EmptyState } from '../common/EmptyState.js';

// Stands in place of the screens when they cannot be shown. Takes an EmptyState's props.
export function FullScreenNotice(props) {
  return (
    <ScrollView role="main" style={useLook().fill.page} contentContainerStyle={styles.centred}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
