import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatNearDate } from '../../i18n/formatDate.js';
import { localDate, localTime } from '../../utils/dates.js';
import { Row } from '../common/rows/Row.js';

// When a reminder will ring, and what it will say.
export function PendingRow({ reminder }) {
  const t = useT();
  const today = useToday();
  const at = new Date(reminder.at);
  return (
    <Row
      accessible
      title={t('reminders.pending.when', {
        date: formatNearDate(localDate(at), 'shortWithWeekday', today, t),
        time: localTime(at),
      })}
      detail={reminder.body}
    />
  );
}
