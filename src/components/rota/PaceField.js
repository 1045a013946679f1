import { useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { weekdayName } from '../../i18n/formatDate.js';
import { withPace } from '../../services/rota/rotaDraft.js';
import { ROTA_CHANGES } from '../../store/schemas/rules.js';
import { optionsOf } from '../../utils/collections.js';
import { weekdaysFrom } from '../../utils/dates.js';
import { Segmented } from '../common/controls/Segmented.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

// How often the turn passes on. `children` are further rows of its card.
export function PaceField({ draft, onChange, children }) {
  const t = useT();
  const weekdays = weekdaysFrom(useSetting('weekStart'));
  return (
    <Section label={t('rota.changes.label')}>
      <Segmented
        label={t('rota.changes.label')}
        options={optionsOf(ROTA_CHANGES, (value) => t(`rota.changes.${value}`))}
        value={draft.changes}
        onChange={(changes) => onChange(withPace(draft, changes))}
      />
      <RowGroup>
        {draft.changes === 'week' && (
          <ChoiceRow
            title={t('rota.weekday')}
            options={optionsOf(weekdays, (value) => weekdayName(value, t, 'weekday'))}
            value={draft.weekday}
            onChange={(weekday) => onChange({ weekday })}
          />
        )}
        {children}
      </RowGroup>
    </Section>
  );
}
