import { hourlyUse } from '../../calendar/leave/hourlyLeave.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { AppText } from '../common/display/AppText.js';
import { Bar } from '../common/display/Bar.js';
import { Card } from '../common/display/Card.js';
import { Section } from '../common/rows/Section.js';

// The hours of the year around `date`, against their cap.
export function HourlyUse({ data, date }) {
  const t = useT();
  const { from, to, used, cap } = hourlyUse(data, date);
  if (!data.settings.hourlyLeave.isOn && used === 0) return null;

  const written = (day) => formatDate(day, 'shortWithYear', t);
  return (
    <Section label={t('leave.hourly.title')}>
      <Card padded>
        <AppText weight="semibold">{t('leave.hourly.used', { used, cap })}</AppText>
        <Bar
          fraction={used / Math.max(1, cap)}
          colour={used > cap ? 'red' : 'accent'}
          label={t('leave.hourly.title')}
        />
        {used > cap && (
          <AppText size="small" weight="semibold" colour="red">
            {t('leave.hourly.over', { count: used - cap })}
          </AppText>
        )}
        <AppText size="caption" colour="secondary">
          {t('dates.span', { first: written(from), last: written(to) })}
        </AppText>
      </Card>
    </Section>
  );
}
