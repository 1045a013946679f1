import { useSetting, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatInstant, relativeDay } from '../../i18n/formatDate.js';
import { localDate } from '../../utils/dates.js';
import { AppText } from '../common/display/AppText.js';
import { SummaryCard } from '../common/display/SummaryCard.js';

export function LastBackupCard() {
  const t = useT();
  const today = useToday();
  const madeAt = useSetting('lastBackupAt');
  const value = madeAt
    ? relativeDay(localDate(new Date(madeAt)), today, t)
    : t('backup.last.never');
  return (
    <SummaryCard figures={[{ label: t('backup.last.label'), value }]}>
      <AppText size="small" colour="onSummarySecondary">
        {madeAt ? formatInstant(madeAt, t) : t('backup.last.why')}
      </AppText>
    </SummaryCard>
  );
}
