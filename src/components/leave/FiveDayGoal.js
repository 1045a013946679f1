import { DAYS_TO_TAKE } from '../../calendar/leave/leaveBalance.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';
import { Section } from '../common/rows/Section.js';
import { LeaveBar } from './LeaveBar.js';

export function FiveDayGoal({ grant, lastDay, taken, planned, short }) {
  const t = useT();
  const title = t('leave.five.title');
  const recorded = t('leave.five.recorded', {
    taken,
    date: formatDate(grant.date, 'shortWithYear', t),
  });
  return (
    <Section label={title} hint={t('leave.five.rule')}>
      <Card padded>
        <AppText weight="semibold">
          {short > 0
            ? t('leave.five.short', { count: short, date: formatDate(lastDay, 'shortWithYear', t) })
            : t('leave.five.reached')}
        </AppText>
        <LeaveBar taken={taken} planned={planned} scale={DAYS_TO_TAKE} label={title} />
        <AppText size="caption" colour="secondary">
          {joinDetails([recorded, planned > 0 && t('leave.plannedDays', { planned })], t)}
        </AppText>
      </Card>
    </Section>
  );
}
