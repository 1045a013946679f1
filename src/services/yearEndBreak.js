import { withComingListsInStep, withPastTurnsKept } from '../calendar/rota/keepingTurns.js';
import { put, setting } from '../store/changes.js';
import { withChanges } from '../store/data.js';

// The break holds for past years too, so each rota that pauses for it is kept from shifting.
export function yearEndBreakChanges({ data, today }, yearEndBreak) {
  const change = setting('yearEndBreak', yearEndBreak);
  const changed = withChanges(data, [change]);
  function withTurnsKept(rule) {
    const before = { earlier: { rule, data }, today };
    return withComingListsInStep(withPastTurnsKept(rule, changed, before), changed, before);
  }
  const rotas = data.rules
    .all()
    .filter(({ rota }) => rota?.pausesAtYearEnd)
    .map(withTurnsKept)
    .filter((rule) => rule !== data.rules.get(rule.id));
  return [change, ...rotas.map((rule) => put('rules', rule))];
}
