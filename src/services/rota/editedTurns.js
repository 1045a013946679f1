import { withComingListsInStep, withPastTurnsKept } from '../../calendar/rota/keepingTurns.js';
import {
  orderOf,
  withLineupFrom,
  withLineups,
  withNamesCorrected,
  withOrder,
} from '../../calendar/rota/lineups.js';
import { originOf } from '../../calendar/rota/turnCounts.js';
import { startOfTurn } from '../../calendar/rota/turnNumbers.js';
import { firstTurnFrom, lineupInUse } from '../../calendar/rota/turns.js';
import { notAfter, notBefore } from '../../utils/dates.js';

// The edited rota with its past intact, as `rule`, and the same on its old days, as `before`.
function withPastIntact({ data, today }, stored, { rule: edited, since }, { order, opened }) {
  const keptLike = (rule, like) =>
    withPastTurnsKept(rule, data, { earlier: { rule: like, data }, today });
  // "All dates" corrects a spelling everywhere, but no one joins or leaves in the past.
  const { rota } = since === null ? withNamesCorrected(edited, opened.names, order.names) : edited;
  const before =
    rota.pausesAtYearEnd === stored.rota.pausesAtYearEnd
      ? { ...stored, rota }
      : keptLike({ ...stored, rota }, withLineups(stored, rota.lineups));
  const rule = { ...edited, rota: before.rota };
  const rewritesDays = since === null && edited.schedule !== stored.schedule;
  return { before, rule: rewritesDays ? keptLike(rule, before) : rule };
}

// Days that an earlier first date brings in are dealt backwards from the first known turn.
function withNamesFromFirstDate(rule, data) {
  const [lineup] = rule.rota.lineups;
  const { first } = rule.schedule;
  const due = first < lineup.from && firstTurnFrom(rule, data, lineup.from);
  if (!due) return rule;
  const choices = { order: orderOf(lineup), date: lineup.from, next: due.dueName };
  return withLineupFrom(first, rule, data, choices);
}

// When the turn that is under way began, or today between two turns.
function startOfPresentTurn({ data, today }, rule, order) {
  const origins = firstTurnFrom(rule, data, today)?.days.map(originOf) ?? [];
  return notAfter(startOfTurn(order, origins.find((date) => date >= today) ?? today), today);
}

// Lays a form's `choices` over the `plan` of `ruleChanges`. Gives the `rule`, and the `date` from
// which the choices apply.
export function editedTurns(state, stored, plan, choices) {
  const { data, today } = state;
  const { order, next, changesOrder } = choices;
  const { before, rule } = withPastIntact(state, stored, plan, choices);
  const { lineups } = rule.rota;
  // On all dates, saying whose turn it is corrects the whole of that turn.
  const since = plan.since ?? (next ? startOfPresentTurn(state, rule, order) : today);
  const date = notBefore(since, lineups[0].from);
  const isSince = ({ from }) => from > date && from <= today;

  function withChoicesFrom(changed, start) {
    const lineup = lineupInUse(rule.rota, start);
    // A week or a month is someone's whatever its days are.
    const due = firstTurnFrom(lineup.changes === 'occurrence' ? before : rule, data, start);
    const wanted = changesOrder ? order : orderOf(due?.lineup ?? lineup);
    const chosen = wanted.names.includes(next) ? next : null;
    return withOrder(changed, data, { order: wanted, date: start, due, next: chosen });
  }

  // Under a new label, the earlier turns stay behind in a rule of their own.
  const ownFrom = plan.changes.length > 1 ? lineups.indexOf(lineupInUse(rule.rota, date)) : 0;
  // A change from a past date reaches today, through any lists that have begun since.
  const own = lineups.slice(ownFrom).filter((lineup) => !(next && isSince(lineup)));
  const starts = [date, ...(changesOrder ? own.filter(isSince).map(({ from }) => from) : [])];
  const changed = starts.reduce(withChoicesFrom, withLineups(rule, own));
  const inStep = withComingListsInStep(changed, data, {
    earlier: { rule: before, data },
    today: notBefore(date, today),
  });
  return { date, rule: withNamesFromFirstDate(inStep, data) };
}
