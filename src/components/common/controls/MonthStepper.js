import { useT } from '../../../hooks/useT.js';
import { formatDate } from '../../../i18n/formatDate.js';
import { addMonths, FIRST_DATE, firstOfMonth, LAST_DATE, monthOf } from '../../../utils/dates.js';
import { MonthSheet } from '../overlays/MonthSheet.js';
import { Stepper } from './Stepper.js';

export function MonthStepper({ month, sheetTitle, onChange, ...props }) {
  const t = useT();
  return (
    <Stepper
      title={formatDate(month, 'monthWithYear', t)}
      previousLabel={t('dates.previousMonth')}
      nextLabel={t('dates.nextMonth')}
      isFirst={month <= monthOf(FIRST_DATE)}
      isLast={month >= monthOf(LAST_DATE)}
      onStep={(step) => onChange(addMonths(month, step))}
      sheet={(close) => (
        <MonthSheet
          title={sheetTitle ?? t('dates.goToMonth')}
          value={firstOfMonth(month)}
          onPick={(date) => onChange(monthOf(date))}
          onClose={close}
        />
      )}
      {...props}
    />
  );
}
