import { describeDates } from '../../calendar/schedule/scheduleText.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';

// The days set by hand that a change leaves on their own. `onChange` gets those to drop.
export function StrayDays({ outcome: { strays, dropsStrays }, onChange }) {
  const t = useT();
  const today = useToday();
  return (
    <Section label={dropsStrays ? t('schedule.strays.go') : t('schedule.strays.stay')}>
      <RowGroup>
        <SwitchRow
          title={t('schedule.strays.drop')}
          detail={describeDates(strays, today, t)}
          value={dropsStrays}
          onChange={(drops) => onChange(drops ? strays : [])}
        />
      </RowGroup>
    </Section>
  );
}
