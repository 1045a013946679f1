import { lastOfRun, PLAN_DAYS } from '../../calendar/reminders/reminderPlan.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { localDate, yearOf } from '../../utils/dates.js';
import { AppText } from '../common/display/AppText.js';
import { SummaryCard } from '../common/display/SummaryCard.js';

const NO_FIGURE = '–';

// Written out, a date with its year is too wide for the card under large text.
const dateFigure = (date, today, t) =>
  formatDate(date, yearOf(date) === yearOf(today) ? 'short' : 'compactWithYear', t);

export function PendingSummary({ pending }) {
  const t = useT();
  const today = useToday();
  const last = pending && lastOfRun(pending);

  return (
    <SummaryCard
      figures={[
        { label: t('reminders.pending.count'), value: pending?.length ?? NO_FIGURE },
        {
          label: t('reminders.pending.through'),
          value: last ? dateFigure(localDate(new Date(last.at)), today, t) : NO_FIGURE,
        },
      ]}
    >
      <AppText size="caption" colour="onSummarySecondary">
        {t('reminders.pending.topUp', { days: PLAN_DAYS })}
      </AppText>
    </SummaryCard>
  );
}
