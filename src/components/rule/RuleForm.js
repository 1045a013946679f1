import { ruleLabel, ruleLook } from '../../calendar/rules.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useConfirm } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useSaveWithScope } from '../schedule/useSaveWithScope.js';
import { useT } from '../../hooks/useT.js';
import {
  appearanceOf,
  deleteRule,
  draftOfRule,
  newRuleDraft,
  saveRule,
} from '../../services/rules.js';
import { RULE_KINDS } from '../../store/schemas/rules.js';
import { ColourRow } from '../common/rows/ColourRow.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Segmented } from '../common/controls/Segmented.js';
import { ReminderField } from '../reminders/ReminderField.js';
import { ScheduleEditor } from '../schedule/ScheduleEditor.js';
import { GarbageTypeField } from './GarbageTypeField.js';
import { TextRow } from './TextRow.js';

// Edits `rule`, or makes a new one of `kind`.
export function RuleForm({ rule, kind }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const confirm = useConfirm();
  const save = useSaveWithScope((draft, scope) => saveRule(app, draft, scope));
  const form = useForm({
    read: ({ rules }) => rules.get(rule?.id),
    draftOf: (stored) => (stored ? draftOfRule(stored, today) : newRuleDraft(kind)),
    save,
  });
  const { draft, errors } = form;
  const appearance = appearanceOf(draft);

  async function confirmDelete() {
    const confirmed = await confirm({
      title: t('rule.delete.title', { name: ruleLabel(rule, t) }),
      message: t('rule.delete.message'),
      action: t('rule.delete.action'),
    });
    if (confirmed) form.finishWith(() => deleteRule(app, rule.id), t('rule.delete.done'));
  }

  const labelRow = (
    <TextRow
      label={t('rule.label')}
      placeholder={ruleLabel({ ...appearance, label: '' }, t)}
      {...form.text('label')}
    />
  );

  const reminderAndLook = (moreOptions) => (
    <ReminderField {...form.control('notify')}>
      {draft.kind === 'garbage' && labelRow}
      <ColourRow look={ruleLook(appearance)} onChange={(colour) => form.change({ colour })} />
      {moreOptions}
    </ReminderField>
  );

  return (
    <FormScreen
      title={rule ? t('rule.edit') : t('rule.new')}
      form={form}
      onDelete={rule && confirmDelete}
    >
      <Segmented
        label={t('rule.kind')}
        options={RULE_KINDS.map((value) => ({ value, label: t(`rule.kinds.${value}`) }))}
        {...form.control('kind')}
      />
      {draft.kind === 'garbage' ? (
        <GarbageTypeField {...form.control('garbageType')} />
      ) : (
        <RowGroup>
          {labelRow}
          <TextRow
            label={t('rule.mark')}
            placeholder={t('rule.markExample')}
            {...form.text('mark')}
          />
        </RowGroup>
      )}
      <ScheduleEditor
        kind={draft.kind}

        error={errors.schedule}
        {...form.control('schedule')}
        card={reminderAndLook}
      />
    </FormScreen>
  );
}
