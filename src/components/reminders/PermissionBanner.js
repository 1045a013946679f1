import { wantsReminders } from '../../calendar/reminders/reminderPlan.js';
import { useApp, useData, useNotificationPermission } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { askToRemind } from '../../services/reminders/reminders.js';
import { Notice } from '../common/display/Notice.js';

// Says why reminders cannot ring, and how to change that.
export function PermissionBanner() {
  const t = useT();
  const app = useApp();
  const permission = useNotificationPermission();
  const wanted = useData(wantsReminders);
  const worthSaying = { denied: true, undetermined: wanted, unavailable: wanted };
  if (!worthSaying[permission]) return null;

  const actions = {
    denied: { label: t('common.openSystemSettings'), onPress: app.device.openSystemSettings },
    undetermined: { label: t('reminders.banner.allow'), onPress: () => askToRemind(app) },
  };
  return (
    <Notice
      tone={permission === 'unavailable' ? 'hint' : 'warning'}
      title={t(`reminders.banner.${permission}.title`)}
      message={t(`reminders.banner.${permission}.message`)}
      action={actions[permission]}
    />
  );
}
