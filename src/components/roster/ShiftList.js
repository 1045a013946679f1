import { useRouter } from 'expo-router';
import { itemLink } from '../../calendar/items.js';
import { reminderText } from '../../calendar/reminders/notify.js';
import { shiftsOf } from '../../calendar/roster/shiftDays.js';
import { daysOnDuty } from '../../calendar/rules/dutyCounts.js';
import { ruleLabel, ruleLook } from '../../calendar/rules/rules.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { dutiesOutsideRoster, setInRoster } from '../../services/roster/shifts.js';
import { monthOf } from '../../utils/dates.js';
import { AddRow } from '../common/rows/AddRow.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

export function ShiftList() {
  const t = useT();
  const app = useApp();
  const router = useRouter();
  const today = useToday();
  const data = useCalendarData();
  const others = dutiesOutsideRoster(data, today);

  return (
    <Section
      label={t('roster.shiftsIn', { month: formatDate(today, 'month', t) })}
      hint={t('roster.oneADay')}
    >
      <RowGroup>
        {shiftsOf(data).map((rule) => (
          <Row
            key={rule.id}
            look={ruleLook(rule)}
            title={ruleLabel(rule, t)}
            detail={rule.shift.isOff ? t('roster.shift.dayOff') : reminderText(rule.notify, t)}
            value={t('dates.days', { count: daysOnDuty(rule, data, monthOf(today)) })}
            onPress={() => router.navigate(itemLink({ kind: 'duty', record: rule }))}
          />
        ))}
        <AddRow title={t('roster.add')} onPress={() => router.navigate('/rule/shift')} />
        {others.length > 0 && (
          <ChoiceRow
            look={{ icon: 'enter-outline' }}
            title={t('roster.adopt')}
            titleColour="accent"
            indicator={null}
            options={others.map((rule) => ({
              value: rule.id,
              label: ruleLabel(rule, t),
              look: ruleLook(rule),
            }))}
            onChange={(id) => setInRoster(app, id, true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
