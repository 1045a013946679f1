import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { FullScreenNotice } from './FullScreenNotice.js';

export function DataUnavailable({ status }) {
  const t = useT();
  const app = useApp();
  // Only a newer release can open newer data, and a browser fetches it by reloading.
  const tryAgain = status === 'newer' ? app.device.reload : app.start;
  return (
    <FullScreenNotice
      icon="shield-checkmark-outline"
      title={t(`common.unavailable.${status}.title`)}
      message={t(`common.unavailable.${status}.message`)}
      action={{ label: t('common.tryAgain'), onPress: tryAgain }}
    />
  );
}
