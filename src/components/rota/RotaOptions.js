import { isReminderOn } from '../../calendar/reminders/notify.js';
import { ruleLook } from '../../calendar/rules/rules.js';
import { describeYearEnd } from '../../calendar/schedule/scheduleText.js';
import { useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { appearanceOf } from '../../services/rules/ruleDrafts.js';
import { ColourRow } from '../common/rows/ColourRow.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { TextRow } from '../common/rows/TextRow.js';
import { ReminderField } from '../reminders/ReminderField.js';

// `onChange` gets fields of the draft's `rota`.
export function RotaOptions({ form, knowsOwnName, onChange }) {
  const t = useT();
  const yearEndBreak = useSetting('yearEndBreak');
  const { rota, notify } = form.draft;
  return (
    <ReminderField {...form.control('notify')}>
      {knowsOwnName && isReminderOn(notify) && (
        <SwitchRow
          title={t('rota.remindsOfAll')}
          detail={t('rota.remindsOfAllDetail')}
          value={rota.remindsOfAll}
          onChange={(remindsOfAll) => onChange({ remindsOfAll })}
        />
      )}
      <SwitchRow
        title={t('rota.pauses')}
        detail={yearEndBreak ? describeYearEnd(yearEndBreak, t) : t('rota.pausesOnceSet')}
        value={rota.pausesAtYearEnd}
        onChange={(pausesAtYearEnd) => onChange({ pausesAtYearEnd })}
      />
      <TextRow
        label={t('rule.note')}
        placeholder={t('rule.noteExamples.duty')}
        {...form.text('note')}
      />
      <ColourRow
        look={ruleLook({ ...appearanceOf(form.draft), rota })}
        onChange={(colour) => form.change({ colour })}
      />
    </ReminderField>
  );
}
