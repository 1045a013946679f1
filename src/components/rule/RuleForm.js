import { ruleLabel, ruleLook } from '../../calendar/rules/rules.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import {
  appearanceOf,
  draftOfRule,
  newRuleDraft,
  withKind,
} from '../../services/rules/ruleDrafts.js';
import { ruleChanges, saveRule } from '../../services/rules/rules.js';
import { RULE_KINDS } from '../../store/schemas/rules.js';
import { optionsOf } from '../../utils/collections.js';
import { Segmented } from '../common/controls/Segmented.js';
import { ColourRow } from '../common/rows/ColourRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { TextRow } from '../common/rows/TextRow.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { MonthlyCounts } from '../duty/MonthlyCounts.js';
import { ReminderField } from '../reminders/ReminderField.js';
import { ScheduleEditor } from '../schedule/ScheduleEditor.js';
import { GarbageTypeField } from './GarbageTypeField.js';
import { useRuleForm } from './useRuleForm.js';
import { useRuleRemoval } from './useRuleRemoval.js';

// Edits `rule`, or makes a new one of `kind`.
export function RuleForm({ rule, kind }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const { form, stored, days, sheet } = useRuleForm(rule, {
    draftOf: (latest, data) => (latest ? draftOfRule(latest, today) : newRuleDraft(kind, data)),
    plan: ruleChanges,
    save: saveRule,
    savedText: t('rule.saved'),
  });
  const remove = useRuleRemoval(rule, form);
  const { draft, errors } = form;
  const appearance = appearanceOf(draft);

  return (
    <FormScreen title={rule ? t('rule.edit') : t('rule.new')} form={form} onDelete={remove}>
      <Segmented
        label={t('rule.kind')}
        options={optionsOf(RULE_KINDS, (value) => t(`rule.kinds.${value}`))}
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
      <ScheduleEditor {...days} error={errors.schedule} />
      <ReminderField {...form.control('notify')}>
        <TextRow
          label={t('rule.note')}
          placeholder={t(`rule.noteExamples.${draft.kind}`)}
          {...form.text('note')}
        />
        <ColourRow look={ruleLook(appearance)} onChange={(colour) => form.change({ colour })} />
      </ReminderField>
      {stored?.kind === 'duty' && <MonthlyCounts rule={stored} />}
      {sheet}
    </FormScreen>
  );
}
