import { lengthText } from '../../calendar/leave/leaveText.js';
import { isNothing } from '../../calendar/leave/lengths.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { isSame } from '../../utils/merging.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

const SOONEST = { icon: 'hourglass', colour: 'orange' };
const LATER = { icon: 'hourglass-outline', colour: 'grey' };
const PAST = { icon: 'close', colour: 'grey' };

function effectOfPlans({ left, afterPlans }, t) {
  if (!afterPlans) return t('leave.lapses.usedByPlans');
  const length = lengthText(afterPlans, t);
  return !isSame(afterPlans, left) && t('leave.afterPlans', { length });
}

// `lapsed` is null when the records are too few to tell.
export function LapseList({ lapses, lapsed, spendsNewest }) {
  const t = useT();
  const written = (date) => formatDate(date, 'shortWithYear', t);
  return (
    <Section
      label={t('leave.lapses.title')}
      hint={t(spendsNewest ? 'leave.lapses.newestFirst' : 'leave.lapses.oldestFirst')}
    >
      <RowGroup>
        {lapses.length === 0 && <Row look={LATER} title={t('leave.lapses.none')} />}
        {lapses.map((lot, index) => (
          <Row
            key={index}
            look={index === 0 ? SOONEST : LATER}
            title={t('leave.lapses.on', {
              count: lot.left.days + lot.left.hours,
              length: lengthText(lot.left, t),
              date: written(lot.lapsesOn),
            })}
            detail={joinDetails(
              [
                t('leave.lapses.leftFrom', { date: written(lot.grant.date) }),
                effectOfPlans(lot, t),
              ],
              t,
            )}
          />
        ))}
        {lapsed && !isNothing(lapsed) && (
          <Row look={PAST} title={t('leave.lapses.past')} value={lengthText(lapsed, t)} />
        )}
      </RowGroup>
    </Section>
  );
}
