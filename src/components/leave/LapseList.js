import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

const SOONEST = { icon: 'hourglass', colour: 'orange' };
const LATER = { icon: 'hourglass-outline', colour: 'grey' };

export function LapseList({ lapses }) {
  const t = useT();
  const written = (date) => formatDate(date, 'shortWithYear', t);
  return (
    <Section label={t('leave.lapses.title')} hint={t('leave.lapses.rule')}>
      <RowGroup>
        {lapses.length === 0 && <Row look={LATER} title={t('leave.lapses.none')} />}
        {lapses.map(({ grantedOn, lapsesOn, days, daysAfterPlans }, index) => (
          <Row
            key={index}
            look={index === 0 ? SOONEST : LATER}
            title={t('leave.lapses.on', { count: days, date: written(lapsesOn) })}
            detail={joinDetails(
              [
                t('leave.lapses.leftFrom', { date: written(grantedOn) }),
                daysAfterPlans < days && t('leave.lapses.afterPlans', { days: daysAfterPlans }),
              ],
              t,
            )}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
