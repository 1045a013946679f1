import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { addMonths, LAST_DATE, monthOf } from '../../utils/dates.js';
import { MonthStepper } from '../common/controls/MonthStepper.js';

// Chooses the `first` of `count` months.
export function MonthsStepper({ first, count, onChange }) {
  const t = useT();
  const last = addMonths(first, count - 1);
  const [from, to] = [first, last].map((month) => formatDate(month, 'monthWithYear', t));
  return (
    <MonthStepper
      month={first}
      detail={joinDetails([count > 1 && t('print.to', { to }), t('print.paper', { count })], t)}
      isLast={last >= monthOf(LAST_DATE)}
      onChange={onChange}
      {...(count > 1 && { title: t('print.from', { from }), sheetTitle: t('print.firstMonth') })}
    />
  );
}
