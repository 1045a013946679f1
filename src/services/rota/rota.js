import { withPastTurnsKept } from '../../calendar/rota/keepingTurns.js';
import { withFirstLineup } from '../../calendar/rota/lineups.js';
import { startOfTurn } from '../../calendar/rota/turnNumbers.js';
import { putsOf } from '../../store/changes.js';
import { notAfter } from '../../utils/dates.js';
import { errorsOf, problem, textProblem } from '../results.js';
import { ruleChanges } from '../rules/rules.js';
import { editedTurns } from './editedTurns.js';
import { changesTurns, choicesOf } from './rotaDraft.js';

export const MAX_NAME_LENGTH = 20;
const MAX_NAMES = 60;

function namesProblem(names) {
  if (names.length < 2) return problem('rota.errors.tooFew');
  if (names.length > MAX_NAMES) return problem('rota.errors.tooMany', { max: MAX_NAMES });
  if (names.some((name) => textProblem(name, { max: MAX_NAME_LENGTH }))) {
    return problem('rota.errors.tooLong', { max: MAX_NAME_LENGTH });
  }
  const name = names.find((each, index) => names.indexOf(each) < index);
  return name && problem('rota.errors.twice', { name });
}

// A new rota has no past before the turn that is under way.
function begun(draft, today) {
  const first = draft.schedule.first ?? startOfTurn(draft, today);
  return { ...draft, schedule: { ...draft.schedule, first } };
}

function firstTurns({ data, today }, { rule }, { order, next }) {
  const from = notAfter(today, rule.schedule.first);
  const choices = { from, order, date: today, next: next ?? order.names[0] };
  return { date: today, rule: withFirstLineup(rule, data, choices) };
}

// What saving would do, as `ruleChanges` gives it, with the `date` from which the names apply.
export function rotaChanges(app, draft) {
  const state = app.store.getState();
  const stored = state.data.rules.get(draft.id);
  const choices = choicesOf(draft, state.today);
  const { names, changes, weekday, next, isEveryDay, ...duty } = stored
    ? draft
    : begun(draft, state.today);
  const plan = ruleChanges(
    app,
    { ...duty, rota: { ...duty.rota, ownName: choices.ownName } },
    { asksScope: changesTurns(choices) },
  );
  const errors = errorsOf({ names: namesProblem(choices.order.names), ...plan.errors });
  if (errors) return { errors };

  const { rule, date } = stored
    ? editedTurns(state, stored, plan, choices)
    : firstTurns(state, plan, choices);
  const past = { earlier: { rule: stored, data: state.data }, today: date };
  const ended = plan.changes
    .filter(({ key }) => key !== rule.id)
    .map(({ record }) => withPastTurnsKept(record, state.data, past));
  return { ...plan, rule, date, changes: putsOf({ rules: [rule, ...ended] }) };
}

export function saveRota(app, draft) {
  const { errors, rule, changes } = rotaChanges(app, draft);
  return errors ? { errors } : { rule, undo: app.store.commit(changes) };
}
