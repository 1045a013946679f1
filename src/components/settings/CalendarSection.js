import { eraYear } from '../../calendar/almanac/era.js';
import { useSettingControl, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { monthName, weekdayName } from '../../i18n/formatDate.js';
import { optionsOf, range } from '../../utils/collections.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';

export function CalendarSection() {
  const t = useT();
  const today = useToday();
  return (
    <Section label={t('settings.sections.calendar')}>
      <RowGroup>
        <ChoiceRow
          look={{ icon: 'calendar' }}
          title={t('settings.weekStart')}
          options={optionsOf([0, 1], (value) => weekdayName(value, t, 'weekday'))}
          {...useSettingControl('weekStart')}
        />
        <ChoiceRow
          look={{ icon: 'flag' }}
          title={t('settings.fiscalStartMonth')}
          options={optionsOf(range(1, 12), (value) => monthName(value, t, 'month'))}
          {...useSettingControl('fiscalStartMonth')}
        />
        <SwitchRow
          look={{ icon: 'moon' }}
          title={t('settings.rokuyo')}
          detail={t('settings.rokuyoDetail')}
          {...useSettingControl('showsRokuyo')}
        />
        <SwitchRow
          look={{ mark: '令' }}
          title={t('settings.era')}
          detail={t('settings.eraDetail', { year: eraYear(today, t) })}
          {...useSettingControl('showsEra')}
        />
        <SwitchRow
          look={{ icon: 'shapes' }}
          title={t('settings.signsOnly')}
          detail={t('settings.signsOnlyDetail')}
          {...useSettingControl('signsOnly')}
        />
      </RowGroup>
    </Section>
  );
}
