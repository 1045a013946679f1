import { ruleLook } from '../../calendar/itemLook.js';
import { ruleLabel } from '../../calendar/itemText.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useAnnounce, useAsk } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useSaveWithScope } from '../../hooks/useSaveWithScope.js';
import { useT } from '../../hooks/useT.js';
import {
  appearanceOf,
  deleteRule,
  draftOfRule,
  newRuleDraft,
  saveRule,
} from '../../services/rules.js';
import { RULE_KINDS } from '../../store/schemas/rules.js';
import { ColourRow } from '../common/ColourRow.js';
import { FormScreen } from '../common/FormScreen.js';
import { RowGroup } from '../common/RowGroup.js';
import { Segmented } from '../common/Segmented.js';
import { ReminderField } from '../reminders/ReminderField.js';
import { ScheduleEditor } from '../schedule/ScheduleEditor.js';
import { GarbageTypeField } from './GarbageTypeField.js';
import { TextRow } from './TextRow.js';

// Edits `rule`, or makes a new one of `kind`.
export function RuleForm({ rule, kind }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const ask = useAsk();
  const announce = useAnnounce();
  const save = useSaveWithScope((draft, scope) => saveRule(app, draft, scope));
  const form = useForm(() => (rule ? draftOfRule(rule, today) : newRuleDraft(kind)), save);
  const { draft, errors } = form;
  const appearance = appearanceOf(draft);
  const setter = (field) => (value) => form.change({ [field]: value });
  const typing = (field) => ({
    initialText: draft[field],
    error: errors[field],
    onChangeText: setter(field),
  });

  async function confirmDelete() {
    const name = ruleLabel(rule, t);
    const confirmed = await ask({
      icon: 'trash-outline',
      title: t('rule.delete.title', { name }),
      message: t('rule.delete.message'),
      actions: [{ label: t('rule.delete.action'), danger: true }],
    });
    if (!confirmed) return;
    deleteRule(app, rule.id);
    announce(t('rule.delete.done', { name }));
    form.finish();
  }

  const labelRow = (
    <TextRow
      label={t('rule.label')}
      placeholder={ruleLabel({ ...appearance, label: '' }, t)}
      {...typing('label')}
    />
  );

  const reminderAndLook = (moreOptions) => (
    <ReminderField value={draft.notify} onChange={setter('notify')}>
      {draft.kind === 'garbage' && labelRow}
      <ColourRow look={ruleLook(appearance)} onChange={setter('colour')} />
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
        value={draft.kind}
        onChange={setter('kind')}
      />
      {draft.kind === 'garbage' ? (
        <GarbageTypeField value={draft.garbageType} onChange={setter('garbageType')} />
      ) : (
        <RowGroup>
          {labelRow}
          <TextRow label={t('rule.mark')} placeholder={t('rule.markExample')} {...typing('mark')} />
        </RowGroup>
      )}
      <ScheduleEditor
        kind={draft.kind}
        value={draft.schedule}
        error={errors.schedule}
        onChange={setter('schedule')}
        card={reminderAndLook}
      />
    </FormScreen>
  );
}
