import { useT } from '../../hooks/useT.js';
import { EmptyState } from '../common/display/EmptyState.js';

// `onWiden` is given while a filter is on.
export function NoResults({ hasQuery, onWiden }) {
  const t = useT();
  if (!hasQuery) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('search.start.title')}
        message={t('search.start.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('search.nothing.title')}
      message={onWiden ? t('search.nothing.elsewhere') : t('search.nothing.message')}
      action={onWiden && { label: t('search.nothing.action'), onPress: onWiden }}
    />
  );
}
