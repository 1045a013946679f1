import { drop, put } from '../../store/changes.js';

const leaveOn = (app, date) => app.store.data().leave.get(date);

// `amount` is 1, 0.5, or 0 for none. A change of length keeps the note.
export function setLeave(app, date, amount) {
  const { half = null, note = '' } = leaveOn(app, date) ?? {};
  const change =
    amount === 0
      ? drop('leave', date)
      : put('leave', { date, amount, half: amount === 1 ? null : half, note });
  return { undo: app.store.commit([change]) };
}

export const toggleLeave = (app, date) => setLeave(app, date, leaveOn(app, date) ? 0 : 1);

// `half` is 'morning', 'afternoon', or null for unstated.
export function setLeaveHalf(app, date, half) {
  const leave = leaveOn(app, date);
  if (leave?.amount === 0.5) app.store.commit([put('leave', { ...leave, half })]);
  return {};
}

// A note saves itself, so it has no limit that could refuse it.
export function setLeaveNote(app, date, note) {
  const leave = leaveOn(app, date);
  if (leave) app.store.commit([put('leave', { ...leave, note: note.trim() })]);
  return {};
}
