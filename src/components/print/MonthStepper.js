import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { addMonths, FIRST_DATE, firstOfMonth, LAST_DATE, monthOf } from '../../utils/dates.js';
import { Stepper } from '../common/controls/Stepper.js';
import { MonthSheet } from '../common/overlays/MonthSheet.js';

// Chooses the `first` of `count` months.
export function MonthStepper({ first, count, onChange }) {
  const t = useT();
  const last = addMonths(first, count - 1);
  const [from, to] = [first, last].map((month) => formatDate(month, 'monthWithYear', t));
  return (
    <Stepper
      title={count === 1 ? from : t('print.from', { from })}
      detail={joinDetails([count > 1 && t('print.to', { to }), t('print.paper', { count })], t)}
      previousLabel={t('dates.previousMonth')}
      nextLabel={t('dates.nextMonth')}
      isFirst={first <= monthOf(FIRST_DATE)}
      isLast={last >= monthOf(LAST_DATE)}
      onStep={(step) => onChange(addMonths(first, step))}
      sheet={(close) => (
        <MonthSheet
          title={count === 1 ? t('month.jump') : t('print.firstMonth')}
          value={firstOfMonth(first)}
          onPick={(date) => onChange(monthOf(date))}
          onClose={close}
        />
      )}
    />
  );
}
