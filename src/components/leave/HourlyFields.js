import { useT } from '../../hooks/useT.js';
import { hasRecordedHours, readDayHours } from '../../services/leave/hourlyLeave.js';
import { TextField } from '../common/controls/TextField.js';
import { ReachField } from './ReachField.js';

// `opened` is the data as it was when the form opened.
export function HourlyFields({ form, opened }) {
  const t = useT();
  const typed = readDayHours(form.draft.dayHours);
  const rounded = typed % 1 > 0 && t('leave.hours', { count: Math.ceil(typed) });
  const differs = opened.settings.hourlyLeave.workHours.some(({ hours }) => hours !== typed);
  return (
    <>
      <TextField
        label={t('leave.hourly.dayHours')}
        hint={rounded && t('leave.hourly.rounded', { hours: rounded })}
        inputMode="decimal"
        selectTextOnFocus
        {...form.text('dayHours')}
      />
      {differs && hasRecordedHours(opened) && (
        <ReachField of="dayHours" {...form.control('correctsHours')} />
      )}
      <TextField
        label={t('leave.hourly.capDays')}
        hint={t('leave.hourly.capHint')}
        inputMode="decimal"
        selectTextOnFocus
        {...form.text('capDays')}
      />
    </>
  );
}
