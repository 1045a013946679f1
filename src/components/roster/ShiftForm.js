import { markOf } from '../../calendar/automaticLook.js';
import { ruleLook } from '../../calendar/rules/rules.js';
import { useApp, useData } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import {
  draftOfShift,
  renamesPastDays,
  saveShift,
  setInRoster,
  shiftErrors,
} from '../../services/roster/shifts.js';
import { ColourRow } from '../common/rows/ColourRow.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { TextRow } from '../common/rows/TextRow.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { MonthlyCounts } from '../duty/MonthlyCounts.js';
import { ReminderField } from '../reminders/ReminderField.js';
import { useRuleRemoval } from '../rule/useRuleRemoval.js';
import { useScopeQuestion } from '../schedule/useScopeQuestion.js';

function useSaveShift(askScope) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  return async (draft) => {
    const state = app.store.getState();
    const isAsked = !shiftErrors(state.data, draft) && renamesPastDays(state, draft);
    const answer = isAsked ? await askScope() : { since: null };
    if (!answer) return { cancelled: true };
    const result = saveShift(app, draft, answer.since);
    // A new one shows for itself, and a toast would cover its key.
    if (draft.id && !result.errors) announce(t('roster.shift.saved'), result);
    return result;
  };
}

// Edits one shift of the roster, or adds one. Its days are entered on Month, or by a rotation.
export function ShiftForm({ rule }) {
  const t = useT();
  const app = useApp();
  const read = ({ rules }) => rules.get(rule?.id);
  const latest = useData(read);
  const { askScope, sheet } = useScopeQuestion();
  const form = useForm({
    read,
    draftOf: draftOfShift,
    save: useSaveShift(askScope),
  });
  const remove = useRuleRemoval(rule, form);
  const { label, mark, colour, isOff } = form.draft;
  const look = ruleLook({ kind: 'duty', mark: markOf({ name: label, mark }), colour });

  return (
    <FormScreen
      title={rule ? t('roster.shift.edit') : t('roster.shift.new')}
      form={form}
      onDelete={remove}
    >
      <RowGroup>
        <TextRow
          label={t('roster.shift.name')}
          placeholder={t('roster.shift.nameExample')}
          {...form.text('label')}
        />
        <TextRow
          label={t('rule.mark')}
          placeholder={look.mark ?? t('rule.markExample')}
          {...form.text('mark')}
        />
        <TextRow
          label={t('rule.note')}
          placeholder={t('roster.shift.noteExample')}
          {...form.text('note')}
        />
        <ColourRow look={look} onChange={(chosen) => form.change({ colour: chosen })} />
        <SwitchRow
          title={t('roster.shift.dayOff')}
          detail={t('roster.shift.dayOffDetail')}
          {...form.control('isOff')}
        />
      </RowGroup>
      {!isOff && <ReminderField {...form.control('notify')} />}
      {latest && <MonthlyCounts rule={latest} />}
      {latest && (
        <RowGroup>
          <Row
            look={{ icon: 'exit-outline' }}
            title={t('roster.shift.release')}
            detail={t('roster.shift.releaseDetail')}
            indicator={null}
            onPress={() =>
              form.finishWith(() => setInRoster(app, rule.id, false), t('roster.shift.released'))
            }
          />
        </RowGroup>
      )}
      {sheet}
    </FormScreen>
  );
}
