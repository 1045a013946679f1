import { drop, put } from '../../store/changes.js';
import { readNumber } from '../../utils/typedText.js';
import { daysProblem } from './leaveDays.js';
import { errorsOf, problem } from '../results.js';

export const grantDraft = (grant, today) => ({
  id: grant?.id ?? null,
  replaces: grant?.replaces ?? null,
  date: grant?.date ?? today,
  days: String(grant?.days ?? ''),
});

export function saveGrant({ store, device }, { id, replaces, date, days }) {
  const tracking = store.data().settings.leaveTracking;
  if (!tracking) return {};
  const errors = errorsOf({
    date: date < tracking.hiredOn && problem('leave.errors.beforeHire'),
    days: daysProblem(days),
  });
  if (errors) return { errors };

  const grant = { id: id ?? device.newId(), replaces, date, days: readNumber(days) };
  store.commit([put('leaveGrants', grant)]);
  return { grant };
}

// Forgets what the user stored, so the proposal shows again.
export const resetGrant = ({ store }, id) =>
  store.data().leaveGrants.get(id) ? { undo: store.commit([drop('leaveGrants', id)]) } : {};

// A statutory grant stays as one of no days, or it would be proposed again.
export function removeGrant(app, { id, replaces, date, proposed }) {
  if (!proposed) return resetGrant(app, id);
  if (app.store.data().leaveGrants.get(id)?.days === 0) return {};
  return { undo: app.store.commit([put('leaveGrants', { id, replaces, date, days: 0 })]) };
}
