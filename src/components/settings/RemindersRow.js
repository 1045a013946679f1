import { useNotificationPermission } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { LinkRow } from '../common/rows/LinkRow.js';

export function RemindersRow() {
  const t = useT();
  const permission = useNotificationPermission();
  return (
    <LinkRow
      href="/settings/reminders"
      icon={permission === 'denied' ? 'notifications-off' : 'notifications'}
      title={t('reminders.title')}
      detail={permission && t(`reminders.permission.${permission}`)}
    />
  );
}
