import { useT } from '../../../hooks/useT.js';
import { formatDate } from '../../../i18n/formatDate.js';
import { FIRST_YEAR, LAST_YEAR, toDate, yearOf } from '../../../utils/dates.js';
import { MonthSheet } from '../overlays/MonthSheet.js';
import { Stepper } from './Stepper.js';

export function YearStepper({ year, onChange, ...props }) {
  const t = useT();
  return (
    <Stepper
      title={formatDate(toDate(year, 1, 1), 'year', t)}
      previousLabel={t('dates.previousYear')}
      nextLabel={t('dates.nextYear')}
      isFirst={year <= FIRST_YEAR}
      isLast={year >= LAST_YEAR}
      onStep={(step) => onChange(year + step)}
      sheet={(close) => (
        <MonthSheet
          title={t('dates.year')}
          parts={['year']}
          value={toDate(year, 1, 1)}
          onPick={(date) => onChange(yearOf(date))}
          onClose={close}
        />
      )}
      {...props}
    />
  );
}
