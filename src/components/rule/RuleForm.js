import { ruleLabel, ruleLook } from '../../calendar/rules.js';
import { useApp, useData, useToday } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import {
  appearanceOf,
  draftOfRule,
  isRenamed,
  newRuleDraft,
  saveRule,
  withKind,
} from '../../services/rules.js';
import { RULE_KINDS } from '../../store/schemas/rules.js';
import { Segmented } from '../common/controls/Segmented.js';
import { ColourRow } from '../common/rows/ColourRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { MonthlyCounts } from '../duty/MonthlyCounts.js';
import { ReminderField } from '../reminders/ReminderField.js';
import { ScheduleEditor } from '../schedule/ScheduleEditor.js';
import { GarbageTypeField } from './GarbageTypeField.js';
import { TextRow } from './TextRow.js';
import { useRuleRemoval } from './useRuleRemoval.js';

// Edits `rule`, or makes a new one of `kind`.
export function RuleForm({ rule, kind }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const announce = useAnnounce();
  const read = ({ rules }) => rules.get(rule?.id);
  const latest = useData(read);

  function save(fields) {
    const result = saveRule(app, fields);
    if (result.errors) return result;
    announce(t('rule.saved'), { undo: result.undo });
    return result;
  }

  const form = useForm({
    read,
    draftOf: (stored, data) => (stored ? draftOfRule(stored, today) : newRuleDraft(kind, data)),
    save,
  });
  const remove = useRuleRemoval(rule, form);
  const { draft, errors } = form;
  const appearance = appearanceOf(draft);

  return (
    <FormScreen title={rule ? t('rule.edit') : t('rule.new')} form={form} onDelete={remove}>
      <Segmented
        label={t('rule.kind')}
        options={RULE_KINDS.map((value) => ({ value, label: t(`rule.kinds.${value}`) }))}
        value={draft.kind}
        onChange={(chosen) => form.change(withKind(draft, chosen, app.store.data()))}
      />
      {draft.kind === 'garbage' && <GarbageTypeField {...form.control('garbageType')} />}
      <RowGroup>
        <TextRow
          label={t('rule.label')}
          placeholder={ruleLabel({ ...appearance, label: '' }, t)}
          {...form.text('label')}
        />
        {draft.kind === 'duty' && (
          <TextRow
            label={t('rule.mark')}
            placeholder={appearance.mark || t('rule.markExample')}
            {...form.text('mark')}
          />
        )}
      </RowGroup>
      <ScheduleEditor
        kind={draft.kind}
        stored={latest?.schedule}
        renames={isRenamed(rule, draft)}
        error={errors.schedule}
        {...form.control('schedule')}
      />
      <ReminderField {...form.control('notify')}>
        <TextRow
          label={t('rule.note')}
          placeholder={t(`rule.noteExamples.${draft.kind}`)}
          {...form.text('note')}
        />
        <ColourRow look={ruleLook(appearance)} onChange={(colour) => form.change({ colour })} />
      </ReminderField>
      {latest?.kind === 'duty' && <MonthlyCounts rule={latest} />}
    </FormScreen>
  );
}
