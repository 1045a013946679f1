import { trackingIn } from '../../calendar/leave/leave.js';
import { grantsOf, statutoryGrant } from '../../calendar/leave/leaveGrants.js';
import { put } from '../../store/changes.js';
import { LAST_DATE, notAfter } from '../../utils/dates.js';
import { readNumber } from '../../utils/typedText.js';
import { dropIfStored } from '../commits.js';
import { errorsOf, problem } from '../results.js';
import { daysProblem } from './leaveDays.js';

// Null while grants are not tracked.
export function grantsIn({ leaveGrants, settings }, today) {
  const tracking = trackingIn(settings);
  return tracking && grantsOf(tracking, leaveGrants.all(), today);
}

export const grantWithId = (data, id, today) =>
  grantsIn(data, today)?.find((grant) => grant.id === id);

export const grantDraft = (grant, today) => ({
  id: grant?.id ?? null,
  date: grant?.date ?? today,
  days: String(grant?.days ?? ''),
  replaces: grant?.replaces ?? null,
});

// Forgets what the user stored, so the proposal shows again.
export const resetGrant = ({ store }, id) => dropIfStored(store, 'leaveGrants', id);

// Only what differs from the proposal is stored. The rest follows later changes to the set-up.
function storeGrant(app, { id, date, days, ...opened }) {
  const { data, today } = app.store.getState();
  // A proposal has another id once a second tab has corrected the hire date.
  const { proposed, replaces = null } = grantWithId(data, id, today) ?? opened;
  const tracking = data.settings.leaveTracking;
  const minimum = replaces && statutoryGrant(tracking, { replaces, date })?.days;
  const grant = {
    id: id ?? app.device.newId(),
    date: date === proposed?.date ? null : date,
    days: days === minimum ? null : days,
    replaces: replaces && notAfter(replaces, LAST_DATE),
    hiredOn: tracking?.hiredOn ?? null,
  };
  if (grant.date === null && grant.days === null) return resetGrant(app, id);
  return { undo: app.store.commit([put('leaveGrants', grant)]) };
}

export function saveGrant(app, { days, ...draft }) {
  const tracking = trackingIn(app.store.data().settings);
  if (!tracking) return {};
  const errors = errorsOf({
    date: draft.date < tracking.hiredOn && problem('leave.errors.beforeHire'),
    days: daysProblem(days),
  });
  return errors ? { errors } : storeGrant(app, { ...draft, days: readNumber(days) });
}

// A statutory grant stays as one of no days, or it would be proposed again.
export function removeGrant(app, grant) {
  if (!grant.proposed) return resetGrant(app, grant.id);
  if (app.store.data().leaveGrants.get(grant.id)?.days === 0) return {};
  return storeGrant(app, { ...grant, days: 0 });
}
