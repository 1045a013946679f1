import { describeMonths } from '../../calendar/schedule/scheduleText.js';
import { useT } from '../../hooks/useT.js';
import { monthName } from '../../i18n/formatDate.js';
import { capitalised } from '../../i18n/sentences.js';
import { optionsOf, range, toggled } from '../../utils/collections.js';
import { Button } from '../common/controls/Button.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { Section } from '../common/rows/Section.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { ToggleGrid } from './ToggleGrid.js';

const WHOLE_YEAR = range(1, 12);

export function MonthsRow({ pattern, onChange }) {
  const t = useT();
  const title = t('schedule.months.title');
  const choose = (months) => onChange({ ...pattern, months });
  const hasAll = pattern.months.length === WHOLE_YEAR.length;
  return (
    <SheetRow
      title={title}
      value={capitalised(describeMonths(pattern.months, t)) || t('schedule.months.allYear')}
      sheet={(close) => (
        <Sheet title={title} onClose={close}>
          <Section hint={t('schedule.months.hint')}>
            <ToggleGrid
              label={title}
              columns={4}
              cells={optionsOf(WHOLE_YEAR, (value) => monthName(value, t))}
              chosen={pattern.months}
              onPress={(month) => choose(toggled(pattern.months, month))}
            />
          </Section>
          <Button
            variant="outline"
            label={hasAll ? t('common.clear') : t('schedule.months.selectAll')}
            onPress={() => choose(hasAll ? [] : WHOLE_YEAR)}
          />
          <Button large label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    />
  );
}
