import { useApp, useData } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { isRenamed } from '../../services/rules/ruleDrafts.js';
import { hasPast } from '../../services/rules/rules.js';
import { useDraftOutcome } from '../schedule/useDraftOutcome.js';
import { useScopeQuestion } from '../schedule/useScopeQuestion.js';

// The form of a rule or a rota. Save asks when a change applies, unless the user has said so.
//   plan, save   Services that tell what saving a draft would do, and do it
//   changesMore  (draft) tells whether something besides its name and days changes from a date
// Also gives the rule as it is `stored` now, ScheduleEditor's props as `days`, their `outcome`, and
// a `sheet` to draw.
export function useRuleForm(rule, { draftOf, plan, save, savedText, changesMore }) {
  const app = useApp();
  const announce = useAnnounce();
  const { askScope, sheet } = useScopeQuestion();
  const read = ({ rules }) => rules.get(rule?.id);
  const stored = useData(read);
  const form = useForm({ read, draftOf, save: askAndSave });
  const { draft } = form;
  const days = {
    ...form.control('schedule'),
    kind: draft.kind,
    record: draft.rota && draft,
    stored: stored?.schedule,
    renames: isRenamed(rule, draft) || Boolean(changesMore?.(draft)),
  };
  const outcome = useDraftOutcome(days);

  async function askAndSave(fields) {
    const isOpen = plan(app, fields).isGuess && hasPast(app.store.getState(), stored);
    const answer = isOpen ? await askScope() : {};
    if (!answer) return { cancelled: true };
    if (answer.scope === 'fromDate') {
      // The form stays, to show what the date leads to.
      days.onChange({ ...days.value, ...answer });
      return { cancelled: true };
    }
    const result = save(app, { ...fields, schedule: { ...fields.schedule, ...answer } });
    if (!result.errors) announce(savedText, result);
    return result;
  }

  return { form, stored, days, outcome, sheet };
}
