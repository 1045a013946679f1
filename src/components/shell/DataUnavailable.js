import { ScrollView, StyleSheet } from 'react-native';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { EmptyState } from '../common/EmptyState.js';

export function DataUnavailable({ status }) {
  const t = useT();
  const app = useApp();
  return (
    <ScrollView role="main" contentContainerStyle={styles.centred}>
      <EmptyState
        icon="shield-checkmark-outline"
        title={t(`common.${status}.title`)}
        message={t(`common.${status}.message`)}
        action={{ label: t('common.tryAgain'), onPress: app.start }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
