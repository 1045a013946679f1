// Changes to who takes a rota's turns. Each gives the whole rule.

import { addDays } from '../../utils/dates.js';
import { isSame } from '../../utils/merging.js';
import { withStep } from '../../utils/steps.js';
import { nameAfterEdit, nextAfterEdit } from './names.js';
import { dueNameOf, originOf, startOfTurn } from './turnNumbers.js';
import { firstTurnFrom, rotaDays } from './turns.js';

export const withLineups = (rule, lineups) => ({ ...rule, rota: { ...rule.rota, lineups } });

// The part of a lineup that the user states: who, and how often they change.
export const orderOf = ({ names, changes, weekday }) => ({ names, changes, weekday });

const wrapped = (index, { length }) => ((index % length) + length) % length;

export function withHandover(rule, { lineup: { from }, number, dueName }, name) {
  const lineup = rule.rota.lineups.find((each) => each.from === from);
  const others = lineup.handovers.filter(({ turn }) => turn !== number);
  const handovers = name === dueName ? others : [...others, { turn: number, name }];
  return withLineups(rule, withStep(rule.rota.lineups, { ...lineup, handovers }));
}

// A handover stays with its giver's turn in the same round, unless either of the two has left.
function carriedHandovers(due, lineup, firstNumber) {
  const [before, after] = [due.lineup.names, lineup.names];
  return due.lineup.handovers.flatMap(({ turn, name }) => {
    const giver = nameAfterEdit(dueNameOf(due.lineup, turn), before, after);
    const taker = before.includes(name) ? nameAfterEdit(name, before, after) : name;
    if (turn < due.number || giver === null || taker === null) return [];
    const round = Math.floor((turn - due.number) / before.length);
    const inRound = wrapped(after.indexOf(giver) - lineup.startsAt - firstNumber, after);
    return { turn: firstNumber + round * after.length + inRound, name: taker };
  });
}

// Gives `next` the first turn from `date`, in a lineup that begins on or before it.
function withLineupFrom(from, rule, data, { order, date, next, due }) {
  const blank = { from, ...order, startsAt: 0, handovers: [] };
  const number = firstTurnFrom(withLineups(rule, [blank]), data, date)?.number ?? 0;
  const lineup = { ...blank, startsAt: wrapped(order.names.indexOf(next) - number, order.names) };
  const handovers = due ? carriedHandovers(due, lineup, number) : [];
  return withLineups(rule, withStep(rule.rota.lineups, { ...lineup, handovers }));
}

// The only lineup of a new rota, which reaches back to `from`.
export const withFirstLineup = (rule, data, { from, ...choices }) =>
  withLineupFrom(from, withLineups(rule, []), data, choices);

const essenceOf = (turn) => turn && [orderOf(turn.lineup), turn.number, turn.dueName];

// From `date` on, turns follow `order`. `due` is the turn that came next before the change, and
// it stays next unless `next` names someone else. Earlier turns and later lineups are untouched.
export function withOrder(rule, data, { order, date, due, next: chosen }) {
  const { names } = order;
  const next = chosen ?? (due ? nextAfterEdit(due.dueName, due.lineup.names, names) : names[0]);
  const asItStands = essenceOf(firstTurnFrom(rule, data, date));
  if (isSame(asItStands, [order, due?.number, next])) return rule;

  const choices = { order, date, next, due };
  const changed = withLineupFrom(date, rule, data, choices);
  const goesOn =
    due?.lineup.from <= date &&
    isSame({ ...orderOf(due.lineup), names }, order) &&
    firstTurnFrom(changed, data, date)?.name === due.name &&
    due.days.some((day) => originOf(day) < date);
  if (!goesOn) return changed;

  // A turn that is under way and keeps its name stays in one piece.
  const [, start] = [startOfTurn(order, date), due.lineup.from].sort();
  return withLineupFrom(start, rule, data, choices);
}

// Corrects each name that was typed over, wherever it stands.
export function withNamesCorrected(rule, before, after) {
  const lineups = rule.rota.lineups.map((lineup) => {
    function corrected(name) {
      const typed = nameAfterEdit(name, before, after);
      return typed === null || lineup.names.includes(typed) ? name : typed;
    }
    const handovers = lineup.handovers.map(({ turn, name }) => ({ turn, name: corrected(name) }));
    return { ...lineup, names: lineup.names.map(corrected), handovers };
  });
  return withLineups(rule, lineups);
}

// Gives each day before `today` the name that it had in `earlier`, which is `{ rule, data }`. A new
// year-end break takes days out of past years too, and that would shift every turn since.
export function withPastTurnsKept(rule, data, { earlier, today }) {
  const past = [rule.rota.lineups[0].from, addDays(today, -1)];
  const turns = new Map(
    rotaDays(earlier.rule, earlier.data, ...past).map(({ date, turn }) => [date, turn]),
  );
  const hasShifted = ({ date, turn }) => turn && turn.name !== (turns.get(date) ?? turn).name;

  function keptAfter(checked, kept) {
    const day = rotaDays(kept, data, ...past).find(
      (each) => each.date > checked && hasShifted(each),
    );
    if (!day) return kept;
    const due = turns.get(day.date);
    const choices = { order: orderOf(due.lineup), date: originOf(day), next: due.dueName, due };
    return keptAfter(day.date, withLineupFrom(choices.date, kept, data, choices));
  }
  return keptAfter('', rule);
}
