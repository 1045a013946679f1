import { useRouter } from 'expo-router';
import { useT } from '../../hooks/useT.js';
import { FullScreenNotice } from './FullScreenNotice.js';

export function CrashNotice({ onRetry }) {
  const t = useT();
  const router = useRouter();

  function backToCalendar() {
    router.replace('/');
    onRetry();
  }

  return (
    <FullScreenNotice
      icon="bandage-outline"
      title={t('settings.crash.title')}
      message={t('settings.crash.message')}
      action={{ label: t('common.notFound.action'), onPress: backToCalendar }}
    />
  );
}
