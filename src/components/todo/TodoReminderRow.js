import { useT } from '../../hooks/useT.js';
import { ReminderRow } from '../reminders/ReminderRow.js';
import { useReminderSetting } from '../reminders/useReminderSetting.js';

export function TodoReminderRow() {
  const t = useT();
  return <ReminderRow detail={t('todo.forAll')} {...useReminderSetting('todoNotify')} />;
}
