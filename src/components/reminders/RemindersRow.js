import { useRouter } from 'expo-router';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useT } from '../../hooks/useT.js';
import { Row } from '../common/Row.js';

export function RemindersRow() {
  const t = useT();
  const router = useRouter();
  const permission = useNotificationPermission();
  return (
    <Row
      look={{ icon: permission === 'denied' ? 'notifications-off' : 'notifications' }}
      title={t('reminders.title')}
      detail={permission && t(`reminders.permission.${permission}`)}
      onPress={() => router.navigate('/settings/reminders')}
    />
  );
}
