import { useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { weekdayName } from '../../i18n/formatDate.js';
import { withEveryDay, withPace } from '../../services/rota/rotaDraft.js';
import { ROTA_CHANGES } from '../../store/schemas/rules.js';
import { weekdaysFrom } from '../../utils/dates.js';
import { Segmented } from '../common/controls/Segmented.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';

// How often the turn passes on, and whether the duty is for every day.
export function PaceField({ draft, onChange }) {
  const t = useT();
  const weekdays = weekdaysFrom(useSetting('weekStart'));
  return (
    <Section label={t('rota.changes.label')}>
      <Segmented
        label={t('rota.changes.label')}
        options={ROTA_CHANGES.map((value) => ({ value, label: t(`rota.changes.${value}`) }))}
        value={draft.changes}
        onChange={(changes) => onChange(withPace(draft, changes))}
      />
      <RowGroup>
        {draft.changes === 'week' && (
          <ChoiceRow
            title={t('rota.weekday')}
            options={weekdays.map((value) => ({ value, label: weekdayName(value, t, 'weekday') }))}
            value={draft.weekday}
            onChange={(weekday) => onChange({ weekday })}
          />
        )}
        <SwitchRow
          title={t('rota.everyDay')}
          detail={draft.isEveryDay && t('rota.everyDayDetail')}
          value={draft.isEveryDay}
          onChange={(isOn) => onChange(withEveryDay(draft, isOn))}
        />
      </RowGroup>
    </Section>
  );
}
