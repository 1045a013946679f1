import { useState } from 'react';
import { describeSchedule } from '../../calendar/schedule/scheduleText.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { withEveryDay } from '../../services/rota/rotaDraft.js';
import { FoldRow } from '../common/rows/FoldRow.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { ScheduleEditor } from '../schedule/ScheduleEditor.js';
import { PaceField } from './PaceField.js';

// When a rota takes place. Its editor, whose props are `days`, stays out of the way until wanted.
export function RotaDays({ form: { draft, errors, change }, days, outcome }) {
  const t = useT();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const showsEditor = days.stored ? isOpen : !draft.isEveryDay;

  return (
    <>
      <PaceField draft={draft} onChange={change}>
        {days.stored ? (
          <FoldRow
            title={t('rota.days')}
            detail={!isOpen && describeSchedule(outcome.schedule, t, today)}
            isOpen={isOpen}
            onChange={setOpen}
          />
        ) : (
          <SwitchRow
            title={t('rota.everyDay')}
            detail={draft.isEveryDay && t('rota.everyDayDetail')}
            value={draft.isEveryDay}
            onChange={(isOn) => change(withEveryDay(draft, isOn))}
          />
        )}
      </PaceField>
      {(showsEditor || errors.schedule) && (
        <ScheduleEditor {...days} fixedScope error={errors.schedule} />
      )}
    </>
  );
}
