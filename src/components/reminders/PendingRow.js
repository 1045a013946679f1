import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { localDate, localTime } from '../../utils/dates.js';
import { Row } from '../common/rows/Row.js';

// When a reminder will ring, and what it will say.
export function PendingRow({ reminder }) {
  const t = useT();
  const at = new Date(reminder.at);
  return (
    <Row
      accessible
      title={t('reminders.pending.when', {
        date: formatDate(localDate(at), 'shortWithWeekday', t),
        time: localTime(at),
      })}
      detail={reminder.body}
    />
  );
}
