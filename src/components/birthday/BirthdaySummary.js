import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { monthNumberOf } from '../../utils/dates.js';
import { SummaryCard } from '../common/display/SummaryCard.js';

export function BirthdaySummary({ upcoming, today }) {
  const t = useT();
  const { date } = upcoming[0];
  const thisMonth = upcoming.filter(({ record }) => record.month === monthNumberOf(today));
  return (
    <SummaryCard
      figures={[
        {
          label: t('birthday.summary.next'),
          value: date === today ? t('dates.today') : formatDate(date, 'short', t),
        },
        { label: t('birthday.summary.thisMonth'), value: thisMonth.length },
        { label: t('birthday.summary.all'), value: upcoming.length },
      ]}
    />
  );
}
