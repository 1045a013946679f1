import { useRouter } from 'expo-router';
import { useT } from '../../../hooks/useT.js';
import { EmptyState } from '../display/EmptyState.js';
import { Screen } from './Screen.js';

export function NotFound() {
  const t = useT();
  const router = useRouter();
  return (
    <Screen title={t('common.notFound.title')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.heading')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
