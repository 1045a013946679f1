import { DAYS_TO_TAKE } from '../../calendar/leave/fiveDays.js';
import { lengthFigure } from '../../calendar/leave/leaveText.js';
import { useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';
import { Section } from '../common/rows/Section.js';
import { LeaveBar } from './LeaveBar.js';

export function FiveDayGoal({ grant, lastDay, taken, unrecorded, planned, short }) {
  const t = useT();
  const { isOn: isByHour } = useSetting('hourlyLeave');
  const title = t('leave.five.title');
  const written = (date) => formatDate(date, 'shortWithYear', t);
  const details = [
    t(unrecorded > 0 ? 'leave.five.proven' : 'leave.five.recorded', {
      taken,
      date: written(grant.date),
    }),
    planned > 0 && t('leave.planned', { length: lengthFigure({ days: planned, hours: 0 }, t) }),
  ];
  return (
    <Section label={title} hint={t(isByHour ? 'leave.five.ruleWithHours' : 'leave.five.rule')}>
      <Card padded>
        <AppText phrased weight="semibold">
          {short > 0
            ? t('leave.five.short', { count: short, date: written(lastDay) })
            : t('leave.five.reached')}
        </AppText>
        <LeaveBar taken={taken} planned={planned} scale={DAYS_TO_TAKE} label={title} />
        <AppText phrased size="caption" colour="secondary">
          {joinDetails(details, t)}
        </AppText>
      </Card>
    </Section>
  );
}
