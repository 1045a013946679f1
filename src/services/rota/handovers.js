import { withHandover } from '../../calendar/rota/lineups.js';
import { rotaDays } from '../../calendar/rota/turns.js';
import { put } from '../../store/changes.js';
import { errorsOf, textProblem } from '../results.js';
import { MAX_NAME_LENGTH } from './rota.js';

// Hands the turn of each date to the name that `takersOf` those turns gives for it.
function handOver({ store }, id, dates, takersOf) {
  const rule = store.data().rules.get(id);
  if (!rule?.rota) return {};
  const turns = dates.map((date) => rotaDays(rule, store.data(), date, date)[0]?.turn);
  if (!turns.every(Boolean)) return {};
  const takers = takersOf(turns);
  const changed = turns.reduce(
    (each, turn, index) => withHandover(each, turn, takers[index]),
    rule,
  );
  return { undo: store.commit([put('rules', changed)]) };
}

export function giveTurn(app, id, date, typedName) {
  const name = typedName.trim();
  const errors = errorsOf({ name: textProblem(name, { required: true, max: MAX_NAME_LENGTH }) });
  return errors ? { errors } : handOver(app, id, [date], () => [name]);
}

export const swapTurns = (app, id, date, otherDate) =>
  handOver(app, id, [date, otherDate], ([turn, other]) => [other.name, turn.name]);
