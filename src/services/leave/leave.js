import { mostHours } from '../../calendar/leave/hourlyLeave.js';
import { hasHalf, isPaid } from '../../calendar/leave/leave.js';
import { dayHoursOn, fitsTheDay } from '../../calendar/leave/lengths.js';
import { drop, put } from '../../store/changes.js';
import { isSame } from '../../utils/merging.js';
import { problem } from '../results.js';

const NO_LEAVE = { amount: 0, half: null, hours: 0, other: null, note: '' };

export const leaveOn = (data, date) => data.leave.get(date) ?? NO_LEAVE;

const dayHoursOf = ({ settings }, date) => dayHoursOn(settings.hourlyLeave.workHours, date);

// The note lasts for as long as the day has any time off.
function changeLeave({ store }, date, fields) {
  const before = leaveOn(store.data(), date);
  const leave = { ...before, ...fields };
  if (!hasHalf(leave)) leave.half = null;
  if (isSame(leave, before)) return {};
  if (isPaid(leave) || leave.other)
    return { undo: store.commit([put('leave', { date, ...leave })]) };
  return before === NO_LEAVE ? {} : { undo: store.commit([drop('leave', date)]) };
}

// `amount` is 1, 0.5 or 0 days. Another day off stays if the day has room for both.
export function setLeave(app, date, amount, hours = 0) {
  const data = app.store.data();
  const dayHours = dayHoursOf(data, date);
  const max = mostHours(amount, dayHours);
  if (hours > max) return { errors: { hours: problem('leave.errors.hours', { max }) } };

  const { other } = leaveOn(data, date);
  const hasRoom = fitsTheDay({ amount, hours, other }, dayHours);
  return changeLeave(app, date, { amount, hours, other: hasRoom ? other : null });
}

export const toggleLeave = (app, date) =>
  setLeave(app, date, isPaid(leaveOn(app.store.data(), date)) ? 0 : 1);

// `other` is `{ type, amount }` or null. Paid leave stays as far as the day has room for it.
export function setOtherDayOff(app, date, other) {
  const data = app.store.data();
  const { amount, hours } = leaveOn(data, date);
  const paid = [
    { amount, hours },
    { amount, hours: 0 },
    { amount: 0, hours: 0 },
  ].find((each) => !other || fitsTheDay({ ...each, other }, dayHoursOf(data, date)));
  return changeLeave(app, date, { ...paid, other });
}

// `half` is 'morning', 'afternoon', or null for unstated.
export const setLeaveHalf = (app, date, half) => changeLeave(app, date, { half });

// A note saves itself, so it has no limit that could refuse it.
export const setLeaveNote = (app, date, note) => changeLeave(app, date, { note: note.trim() });
