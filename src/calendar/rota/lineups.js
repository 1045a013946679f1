// Changes to who takes a rota's turns. Each gives the whole rule.

import { notBefore } from '../../utils/dates.js';
import { isSame } from '../../utils/merging.js';
import { withStep } from '../../utils/steps.js';
import { nameAfterEdit, nextAfterEdit } from './names.js';
import { originOf } from './turnCounts.js';
import { dueNameOf, startOfTurn } from './turnNumbers.js';
import { firstTurnFrom } from './turns.js';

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

// Adds a lineup that begins on `from`, in which the name `next` takes the first turn from `date`.
// `due` is the turn that stood there before, if any. Its lineup's later handovers are carried over.
export function withLineupFrom(from, rule, data, { order, date, next, due }) {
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

function withDueTurnNext(rule, data, { order, date, due }) {
  const { names } = order;
  const next = due ? nextAfterEdit(due.dueName, due.lineup.names, names) : names[0];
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
  const start = notBefore(startOfTurn(order, date), due.lineup.from);
  return withLineupFrom(start, rule, data, choices);
}

// The turn goes back to whose it is by the list, and so does any that it was swapped with.
function withTurnTakenBack(rule, { lineup, number, dueName, name: taker }) {
  const swapped = lineup.handovers.find(
    ({ turn, name }) => name === dueName && dueNameOf(lineup, turn) === taker,
  );
  const handovers = lineup.handovers.filter((each) => each !== swapped && each.turn !== number);
  return withLineups(rule, withStep(rule.rota.lineups, { ...lineup, handovers }));
}

// From `date` on, turns follow `order`. `due` is the turn that came next before the change, and
// it stays next unless `next` names someone else. Earlier turns and later lineups are untouched.
export function withOrder(rule, data, choices) {
  const { date, next } = choices;
  const usual = withDueTurnNext(rule, data, choices);
  if (!next || firstTurnFrom(usual, data, date)?.name === next) return usual;

  const changed = withLineupFrom(date, rule, data, choices);
  const turn = firstTurnFrom(changed, data, date);
  return turn?.lineup.from === date ? withTurnTakenBack(changed, turn) : changed;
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
