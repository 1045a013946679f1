// Where the turn passes on each time, a day more or less shifts every turn after it. These hold
// what must not shift. `earlier` is the `{ rule, data }` from before the change.

import { addDays } from '../../utils/dates.js';
import { stepsAfter } from '../../utils/steps.js';
import { orderOf, withLineupFrom, withLineups } from './lineups.js';
import { nextAfterEdit } from './names.js';
import { originOf } from './turnCounts.js';
import { firstTurnFrom, rotaDays } from './turns.js';

// Each day before `today` that was already there keeps its name.
export function withPastTurnsKept(rule, data, { earlier, today }) {
  if (rule.rota.lineups.every(({ changes }) => changes !== 'occurrence')) return rule;
  const past = rotaDays(earlier.rule, earlier.data, rule.rota.lineups[0].from, addDays(today, -1));
  return past.reduce((kept, { date, turn: due }) => {
    const [day] = rotaDays(kept, data, date, date);
    const { name, dueName } = day?.turn ?? due ?? {};
    if (!due || (name === due.name && dueName === due.dueName)) return kept;
    const choices = { order: orderOf(due.lineup), date: originOf(day), next: due.dueName, due };
    return withLineupFrom(choices.date, kept, data, choices);
  }, rule);
}

// Who would begin the lineup if it simply went on from the one before.
function successorIn({ from, names }, rule, data) {
  const before = rule.rota.lineups.filter((each) => each.from < from);
  const due = before.length > 0 && firstTurnFrom(withLineups(rule, before), data, from);
  return due && nextAfterEdit(due.dueName, due.lineup.names, names);
}

// A list that begins after `today`, and went on from the one before it, still does.
export const withComingListsInStep = (rule, data, { earlier, today }) =>
  stepsAfter(rule.rota.lineups, today).reduce((kept, lineup) => {
    const was = successorIn(lineup, earlier.rule, earlier.data);
    const next = successorIn(lineup, kept, data);
    const due = firstTurnFrom(kept, data, lineup.from);
    if (!next || next === was || due?.dueName !== was) return kept;
    const choices = { order: orderOf(lineup), date: lineup.from, next, due };
    return withLineupFrom(lineup.from, kept, data, choices);
  }, rule);
