import { entriesAgainst, rotationOf, shiftsWithRotation } from '../../calendar/roster/rotation.js';
import { putsOf } from '../../store/changes.js';
import { MAX_CYCLE_DAYS } from '../../store/schemas/schedule.js';
import { addDays, daysApart } from '../../utils/dates.js';
import { errorsOf, problem } from '../results.js';

// One that is under way opens at its next round, so that a change leaves the past alone.
export function draftOfRotation(data, today) {
  const rotation = rotationOf(data);
  if (!rotation) return { start: today, sequence: [] };
  const { start, sequence } = rotation;
  const rounds = Math.max(0, Math.ceil(daysApart(start, today) / sequence.length));
  return { start: addDays(start, rounds * sequence.length), sequence };
}

function sequenceProblem(sequence) {
  if (!sequence.some(Boolean)) return problem('roster.rotation.errors.empty');
  const max = MAX_CYCLE_DAYS;
  return sequence.length > max && problem('roster.rotation.errors.tooLong', { max });
}

// Where days that the user entered differ from it, it gives those as `disputed` and waits to be
// told whether to 'keep' or 'replace' them.
export function saveRotation({ store }, rotation, choice) {
  const errors = errorsOf({ sequence: sequenceProblem(rotation.sequence) });
  if (errors) return { errors };
  const entries = entriesAgainst(rotation, store.data());
  if (entries.length > 0 && !choice) return { disputed: entries.map(({ date }) => date) };
  const rules = shiftsWithRotation(rotation, choice === 'keep' ? entries : [], store.data());
  return { undo: store.commit(putsOf({ rules })) };
}

export function endRotation({ store }) {
  const { data, today } = store.getState();
  const none = { start: addDays(today, 1), sequence: [] };
  const rules = shiftsWithRotation(none, entriesAgainst(none, data), data);
  return { undo: store.commit(putsOf({ rules })) };
}
