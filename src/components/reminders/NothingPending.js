import { useRouter } from 'expo-router';
import { PLAN_DAYS, wantsReminders } from '../../calendar/reminders/reminderPlan.js';
import { useData, useNotificationPermission } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { EmptyState } from '../common/display/EmptyState.js';

export function NothingPending() {
  const t = useT();
  const router = useRouter();
  const reason =
    useNotificationPermission() === 'granted'
      ? t('reminders.pending.noneDue', { days: PLAN_DAYS })
      : t('reminders.pending.noneAllowed');
  const explanation = useData(wantsReminders)
    ? { message: reason }
    : {
        message: t('reminders.pending.noneHint'),
        action: { label: t('reminders.pending.toRules'), onPress: () => router.navigate('/rule') },
      };
  return (
    <EmptyState icon="notifications-outline" title={t('reminders.pending.none')} {...explanation} />
  );
}
