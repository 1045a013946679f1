import { useApp, useNotificationPermission } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { sendTestReminder } from '../../services/reminders/reminders.js';
import { Button } from '../common/controls/Button.js';

export function TestReminderButton() {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  if (useNotificationPermission() === 'unavailable') return null;

  async function send() {
    const { errors } = await sendTestReminder(app);
    announce(t(errors?.general.key ?? 'reminders.test.sent'));
  }

  return (
    <Button
      variant="outline"
      icon="paper-plane-outline"
      label={t('reminders.test.send')}
      onPress={send}
    />
  );
}
