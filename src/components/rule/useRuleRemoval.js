import { ruleLabel } from '../../calendar/rules/rules.js';
import { describeDates } from '../../calendar/schedule/scheduleText.js';
import { useApp } from '../../hooks/useApp.js';
import { useAsk } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { deleteRule, endingOf, endRule } from '../../services/rules/rules.js';

// What a rule form's bin does: asks whether to delete the rule, or to end it and keep its past.
export function useRuleRemoval(rule, form) {
  const t = useT();
  const app = useApp();
  const ask = useAsk();

  async function remove() {
    const state = app.store.getState();
    const ending = endingOf(state, rule.id);
    const dates = ending && describeDates(ending.lost, state.today, t);
    const answer = await ask({
      icon: 'trash-outline',
      title: t('rule.delete.title', { name: ruleLabel(rule, t) }),
      message: [
        t('rule.delete.message'),
        ending && t('rule.delete.orEnd'),
        ending?.coming &&
          t('rule.delete.coming', { date: formatDate(ending.coming, 'shortWithYear', t) }),
        dates && t('rule.delete.lost', { dates }),
      ]
        .filter(Boolean)
        .join('\n'),
      actions: [
        ending && { label: t('rule.delete.end'), value: 'end' },
        { label: t('rule.delete.action'), value: 'delete', danger: true },
      ].filter(Boolean),
    });
    if (answer === 'end') form.finishWith(() => endRule(app, rule.id), t('rule.delete.ended'));
    if (answer === 'delete') form.finishWith(() => deleteRule(app, rule.id), t('rule.delete.done'));
  }

  return rule && remove;
}
