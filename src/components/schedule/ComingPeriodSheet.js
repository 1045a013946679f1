import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { comingPeriodProblem } from '../../services/schedule/schedules.js';
import { Button } from '../common/controls/Button.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { DateRow } from '../common/rows/DateRow.js';
import { Section } from '../common/rows/Section.js';
import { PatternList } from './PatternList.js';
import { PeriodOptions } from './PeriodOptions.js';
import { usePeriodEditing } from './usePeriodEditing.js';

// `onDone` gets the period as a draft has it, or null when it is withdrawn.
export function ComingPeriodSheet({ opened, isNew, otherStarts, traits, ticked, onDone, onClose }) {
  const t = useT();
  const today = useToday();
  const [{ period, error }, setState] = useState({ period: opened });
  const change = (fields) => setState({ period: { ...period, ...fields } });
  const editing = usePeriodEditing(period, change, period.from, traits);

  function finish(result) {
    onClose();
    if (result !== opened || isNew) onDone(result);
  }

  function confirm() {
    const problem = comingPeriodProblem(period, { today, otherStarts });
    if (problem) setState({ period, error: problem });
    else finish(period);
  }

  return (
    <Sheet title={t('schedule.periods.edit')} onClose={onClose}>
      <Section error={error?.at === 'from' ? error : null}>
        <DateRow
          title={t('schedule.scope.since')}
          value={period.from}
          onChange={(from) => change({ from })}
        />
      </Section>
      <PatternList editing={editing} ticked={ticked} error={error} />
      <View>
        <PeriodOptions editing={editing} />
      </View>
      <Button large label={t('common.done')} onPress={confirm} />
      {!isNew && (
        <Button
          variant="quietDanger"
          label={t('schedule.periods.withdraw')}
          onPress={() => finish(null)}
        />
      )}
    </Sheet>
  );
}
