import { mostHours } from '../../calendar/leave/hourlyLeave.js';
import { hasHalf, isPaid, otherHalf } from '../../calendar/leave/leave.js';
import { dayHoursOn, fitsTheDay } from '../../calendar/leave/lengths.js';
import { drop, put } from '../../store/changes.js';
import { isSame } from '../../utils/merging.js';
import { problem } from '../results.js';

const NO_LEAVE = { amount: 0, half: null, hours: 0, other: null, note: '' };

export const leaveOn = (data, date) => data.leave.get(date) ?? NO_LEAVE;

const dayHoursOf = ({ settings }, date) => dayHoursOn(settings.hourlyLeave.workHours, date);

// Where a date has two halves, `half` is the paid one's. The other stays put as that comes or goes.
function halfAfter(before, leave) {
  if (!hasHalf(leave)) return null;
  const changesOwner = before.other && leave.other && before.amount !== leave.amount;
  return changesOwner ? otherHalf(leave.half) : leave.half;
}

// What has gone that no further tap could bring back: the 'note', or a 'choice' that is switched off.
function lossBetween(before, after, { hourlyLeave, offersOtherDaysOff }) {
  const isGone = (field) => Boolean(before[field]) && !after[field];
  if (isGone('note')) return 'note';
  const losesHours = isGone('hours') && !hourlyLeave.isOn;
  return losesHours || (isGone('other') && !offersOtherDaysOff) ? 'choice' : null;
}

// The note lasts for as long as the day has any time off. The result says what was `lost`.
function changeLeave({ store }, date, fields) {
  const before = leaveOn(store.data(), date);
  const leave = { ...before, ...fields };
  leave.half = halfAfter(before, leave);
  const isOff = isPaid(leave) || leave.other !== null;
  if (isSame(isOff ? leave : NO_LEAVE, before)) return {};

  const undo = store.commit([isOff ? put('leave', { date, ...leave }) : drop('leave', date)]);
  return { undo, lost: lossBetween(before, leaveOn(store.data(), date), store.data().settings) };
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
