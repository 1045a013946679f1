import { leastUsedColour, markOf } from '../../calendar/automaticLook.js';
import { NO_REMINDER } from '../../calendar/reminders/notify.js';
import { everyShift, hasKey, shiftsOf } from '../../calendar/roster/shiftDays.js';
import { shiftsOfSet } from '../../calendar/roster/shiftSets.js';
import { rulesInForce } from '../../calendar/rules/rules.js';
import { drop, put, putsOf } from '../../store/changes.js';
import { undoWhile } from '../../store/undo.js';
import { errorsOf, problem, textProblem } from '../results.js';
import { chosenMark, newRuleDraft } from '../rules/ruleDrafts.js';
import { hasPast, MAX_LABEL, MAX_MARK, renamedFrom } from '../rules/rules.js';

export const nextPlace = (data) => (shiftsOf(data).at(-1)?.shift.place ?? -1) + 1;

const newDuty = (app, fields) => ({
  ...newRuleDraft('duty', app.store.data()),
  id: app.device.newId(),
  garbageType: null,
  createdAt: new Date().toISOString(),
  ...fields,
});

const silentWhenOff = (duty) => (duty.shift.isOff ? { ...duty, notify: NO_REMINDER } : duty);

// Shifts are told apart at a glance, so a plain black duty gets a colour and a mark as it joins.
const withOwnLook = (duty, colour) => ({
  ...duty,
  mark: markOf({ name: duty.label, mark: duty.mark }),
  colour: duty.colour === 'ink' ? colour : duty.colour,
});

export const dutiesOutsideRoster = (data, today) =>
  rulesInForce(data, 'duty', today).filter(({ rota, shift }) => !rota && !shift);

// A duty that already has one of the set's names joins the roster, with its days.
export function createRoster(app, set, t) {
  const { data, today } = app.store.getState();
  if (shiftsOf(data).length > 0) return {};
  const rules = shiftsOfSet(set, data, t).map(({ label, colour, isOff }, place) => {
    const duty =
      dutiesOutsideRoster(data, today).find((each) => each.label === label) ??
      newDuty(app, { label, colour });
    return silentWhenOff({ ...withOwnLook(duty, colour), shift: { place, isOff } });
  });
  return { undo: app.store.commit(putsOf({ rules })) };
}

// Once there is a new roster, bringing this one back would mix the two.
export function deleteRoster({ store }) {
  const undo = store.commit(everyShift(store.data()).map(({ id }) => drop('rules', id)));
  return { undo: undoWhile(() => everyShift(store.data()).length === 0, undo) };
}

export function setInRoster({ store }, id, isIn) {
  const duty = store.data().rules.get(id);
  if (duty?.kind !== 'duty' || duty.rota) return {};
  const shift = isIn ? { place: nextPlace(store.data()), isOff: false } : null;
  const drawn = isIn ? withOwnLook(duty, leastUsedColour(store.data())) : duty;
  return { undo: store.commit([put('rules', { ...drawn, shift })]) };
}

export function draftOfShift(rule, data) {
  const { id, label, mark, note, colour, notify, shift } = rule ?? newRuleDraft('duty', data);
  const isOff = shift?.isOff ?? false;
  return { id, label, mark: chosenMark({ label, mark }), note, colour, notify, isOff };
}

export function renamesPastDays(state, { id, label }) {
  const stored = state.data.rules.get(id);
  return (
    Boolean(stored) && hasKey(stored) && stored.label !== label.trim() && hasPast(state, stored)
  );
}

export function shiftErrors(data, draft) {
  const label = draft.label.trim();
  // One that has lost its key may share its name with a later shift.
  const isTaken =
    label !== data.rules.get(draft.id)?.label &&
    shiftsOf(data).some((other) => other.label === label);
  return errorsOf({
    label:
      textProblem(label, { required: true, max: MAX_LABEL }) ??
      (isTaken && problem('roster.shift.nameTaken')),
    mark: textProblem(draft.mark.trim(), { max: MAX_MARK }),
  });
}

// A new name applies from the date `since`, or to all dates without one.
export function saveShift(app, draft, since) {
  const data = app.store.data();
  const errors = shiftErrors(data, draft);
  if (errors) return { errors };

  const { id, isOff, ...fields } = draft;
  const label = draft.label.trim();
  const mark = markOf({ name: label, mark: draft.mark });
  const stored = data.rules.get(id) ?? newDuty(app);
  const shift = { place: nextPlace(data), ...stored.shift, isOff };
  const edited = { ...stored, ...fields, label, mark, note: draft.note.trim(), shift };
  const rules = renamedFrom(app, stored, edited, since).map(silentWhenOff);
  return { rule: rules[0], undo: app.store.commit(putsOf({ rules })) };
}
