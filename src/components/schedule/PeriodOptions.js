import { useT } from '../../hooks/useT.js';
import { ON_HOLIDAYS } from '../../store/schemas/schedule.js';
import { AddRow } from '../common/rows/AddRow.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { Rows } from '../common/rows/RowGroup.js';
import { MonthsRow } from './MonthsRow.js';
import { PatternTypeRow } from './PatternTypeRow.js';

// The rows for what few periods need. `editing` comes from usePeriodEditing.
export function PeriodOptions({ editing }) {
  const t = useT();
  const { isSimple, traits } = editing;
  const [pattern] = editing.patterns;
  const holidays = t(`schedule.holidays.closedBy.${traits.closedBy}`);
  return (
    <Rows>
      {isSimple && <PatternTypeRow value={pattern.type} onChange={editing.changeTypeFromBelow} />}
      {isSimple && pattern.months && (
        <MonthsRow pattern={pattern} onChange={(changed) => editing.replace(0, changed)} />
      )}
      <AddRow title={t('schedule.addPattern')} onPress={editing.add} />
      <ChoiceRow
        title={t('schedule.holidays.title')}
        options={ON_HOLIDAYS.map((value) => ({
          value,
          label: t(`schedule.holidays.choices.${value}`),
          detail: t(`schedule.holidays.details.${value}`, { holidays }),
        }))}
        {...editing.holidays}
      />
    </Rows>
  );
}
