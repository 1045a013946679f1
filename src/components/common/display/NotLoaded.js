import { useT } from '../../../hooks/useT.js';
import { EmptyState } from './EmptyState.js';

// For a part of the app that a browser could not fetch.
export function NotLoaded({ title, onRetry }) {
  const t = useT();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={title}
      message={t('common.notLoaded.message')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
