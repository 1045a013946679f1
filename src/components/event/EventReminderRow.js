import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { ReminderRow } from '../reminders/ReminderRow.js';

// The event's own reminder, or its type's, which only the type can change.
export function EventReminderRow({ form }) {
  const t = useT();
  const type = useData(({ eventTypes }) => eventTypes.get(form.draft.typeId));
  if (type) return <ReminderRow detail={t('event.reminderOfType')} value={type.notify} />;
  return <ReminderRow {...form.control('notify')} />;
}
