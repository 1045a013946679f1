import { dayOffKind } from '../../calendar/holidays/daysOff.js';
import { leaveBeyondStamp } from '../../calendar/leave/leaveText.js';
import { everyShift, shiftOn, withEntries } from '../../calendar/roster/shiftDays.js';
import { putsOf } from '../../store/changes.js';
import { undoWhile } from '../../store/undo.js';
import { leaveOn, setLeave } from '../leave/leave.js';

// Makes that shift the day's only one. A null `id` leaves the day with none. A full day of leave is
// never taken off in passing, so `keptLeave` tells of it.
export function enterShift({ store }, date, id) {
  const shifts = everyShift(store.data());
  if (id !== null && !shifts.some((shift) => shift.id === id)) return {};
  const rules = withEntries(shifts, [{ date, id }], store.data()).filter(
    (rule) => !shifts.includes(rule),
  );
  if (rules.length === 0) return {};
  const keptLeave = leaveOn(store.data(), date).amount === 1;
  return { undo: store.commit(putsOf({ rules })), keptLeave };
}

export const toggleShift = (app, id, date) =>
  enterShift(app, date, shiftOn(app.store.data(), date)?.id === id ? null : id);

// Commits that follow each other without a pause are stored together, so they are undone together.
function undoOfAll(...results) {
  const undos = results.map(({ undo }) => undo).filter(Boolean);
  if (undos.length === 0) return undefined;
  return undoWhile(
    () => undos.every((undo) => undo.isPossible()),
    () => undos.forEach((undo) => undo()),
  );
}

// A full day of paid leave, in the place of any shift.
export const enterLeave = (app, date) => ({
  undo: undoOfAll(enterShift(app, date, null), setLeave(app, date, 1)),
  dayOff: dayOffKind(app.store.data(), date),
});

// Takes off the day's shift or, where it has none, the full day of leave in its place.
export function eraseEntry(app, date, t) {
  const data = app.store.data();
  const leave = leaveOn(data, date);
  if (shiftOn(data, date) || leave.amount !== 1) return enterShift(app, date, null);
  return { ...setLeave(app, date, 0), removedWords: leaveBeyondStamp(leave, t) };
}
