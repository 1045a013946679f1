import { lastOfRun, PLAN_DAYS } from '../../calendar/reminders/reminderPlan.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { localDate } from '../../utils/dates.js';
import { AppText } from '../common/display/AppText.js';
import { SummaryCard } from '../common/display/SummaryCard.js';

const NO_FIGURE = '–';

export function PendingSummary({ pending }) {
  const t = useT();
  const last = pending && lastOfRun(pending);

  return (
    <SummaryCard
      figures={[
        { label: t('reminders.pending.count'), value: pending?.length ?? NO_FIGURE },
        {
          label: t('reminders.pending.through'),
          value: last ? formatDate(localDate(new Date(last.at)), 'short', t) : NO_FIGURE,
        },
      ]}
    >
      <AppText size="caption" colour="onSummarySecondary">
        {t('reminders.pending.topUp', { days: PLAN_DAYS })}
      </AppText>
    </SummaryCard>
  );
}
