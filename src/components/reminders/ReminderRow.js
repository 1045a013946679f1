import { useT } from '../../hooks/useT.js';
import { joinDetails } from '../../i18n/sentences.js';
import { Button } from '../common/controls/Button.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { Row } from '../common/rows/Row.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { ReminderField } from './ReminderField.js';

const timesText = (notify, t) =>
  joinDetails(
    ['dayBefore', 'sameDay'].map(
      (day) => notify[day] && t(`reminders.row.${day}`, { time: notify[day] }),
    ),
    t,
  ) || t('reminders.field.modes.off');

// A `notify` value in one line. With `onChange` it opens its field in a sheet.
export function ReminderRow({ title, detail, value, onChange }) {
  const t = useT();
  const words = { title: title ?? t('reminders.field.label'), detail, value: timesText(value, t) };
  if (!onChange) return <Row {...words} />;
  return (
    <SheetRow
      {...words}
      sheet={(close) => (
        <Sheet title={words.title} onClose={close}>
          <ReminderField label={detail ?? t('reminders.row.when')} {...{ value, onChange }} />
          <Button large label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    />
  );
}
