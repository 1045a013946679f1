import { markOf } from '../../calendar/automaticLook.js';
import { NO_REMINDER } from '../../calendar/notify.js';
import { shiftsOf } from '../../calendar/roster/shiftDays.js';
import { shiftsOfSet } from '../../calendar/roster/shiftSets.js';
import { rulesInForce } from '../../calendar/rules.js';
import { drop, put, putsOf } from '../../store/changes.js';
import { errorsOf, problem, textProblem } from '../results.js';
import { MAX_LABEL, MAX_MARK, newRuleDraft } from '../rules.js';

export const nextPlace = (data) => (shiftsOf(data).at(-1)?.shift.place ?? -1) + 1;

const newDuty = (app, fields) => ({
  ...newRuleDraft('duty', app.store.data()),
  id: app.device.newId(),
  garbageType: null,
  createdAt: new Date().toISOString(),
  ...fields,
});

const asShift = (duty, shift) => ({
  ...duty,
  shift,
  notify: shift.isOff ? NO_REMINDER : duty.notify,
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
      newDuty(app, { label, mark: markOf({ name: label, mark: '' }), colour });
    return asShift(duty, { place, isOff });
  });
  return { undo: app.store.commit(putsOf({ rules })) };
}

export const deleteRoster = ({ store }) => ({
  undo: store.commit(shiftsOf(store.data()).map(({ id }) => drop('rules', id))),
});

export function setInRoster({ store }, id, isIn) {
  const duty = store.data().rules.get(id);
  if (duty?.kind !== 'duty' || duty.rota) return {};
  const shift = isIn ? { place: nextPlace(store.data()), isOff: false } : null;
  return { undo: store.commit([put('rules', { ...duty, shift })]) };
}

// A draft's empty mark follows its name.
export function draftOfShift(rule, data) {
  const { id, label, mark, note, colour, notify, shift } = rule ?? newRuleDraft('duty', data);
  const isAutomatic = mark === markOf({ name: label, mark: '' });
  const isOff = shift?.isOff ?? false;
  return { id, label, mark: isAutomatic ? '' : mark, note, colour, notify, isOff };
}

export function saveShift(app, { id, isOff, ...draft }) {
  const data = app.store.data();
  const label = draft.label.trim();
  const mark = markOf({ name: label, mark: draft.mark });
  const isTaken = shiftsOf(data).some((other) => other.id !== id && other.label === label);
  const errors = errorsOf({
    label:
      textProblem(label, { required: true, max: MAX_LABEL }) ??
      (isTaken && problem('roster.shift.nameTaken')),
    mark: textProblem(mark, { max: MAX_MARK }),
  });
  if (errors) return { errors };

  const stored = data.rules.get(id) ?? newDuty(app);
  const place = stored.shift?.place ?? nextPlace(data);
  const rule = asShift(
    { ...stored, ...draft, label, mark, note: draft.note.trim() },
    { place, isOff },
  );
  return { rule, undo: app.store.commit([put('rules', rule)]) };
}
