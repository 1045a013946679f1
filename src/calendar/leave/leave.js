import { sumOf } from '../../utils/collections.js';

// Days off that are not paid leave: 代休, 振替休日 and 特別休暇.
export const OTHER_TYPES = ['lieu', 'swapped', 'special'];

export const isPaid = ({ amount, hours }) => amount > 0 || hours > 0;

export const hasHalf = ({ amount, other }) => amount === 0.5 || other?.amount === 0.5;

export const otherHalf = (half) => half && (half === 'morning' ? 'afternoon' : 'morning');

// The record without its paid leave. Where both take a half, `half` is the paid one's.
export const otherPartOf = (leave) => ({
  ...leave,
  amount: 0,
  hours: 0,
  half: leave.amount > 0 ? otherHalf(leave.half) : leave.half,
});

// Leave counts as taken from its own day on.
export const isPlanned = (leave, today) => leave.date > today;

// Hours stay hours, so a total never changes with the length of the working day.
const paidIn = (leaveDays) => ({
  days: sumOf(leaveDays, 'amount'),
  hours: sumOf(leaveDays, 'hours'),
});

export const tally = (leaveDays, today) => ({
  total: paidIn(leaveDays),
  taken: paidIn(leaveDays.filter((leave) => !isPlanned(leave, today))),
  planned: paidIn(leaveDays.filter((leave) => isPlanned(leave, today))),
});

export const hasAllowance = (allowances) => allowances.some(({ days }) => days !== null);

// The setting without what is switched off. Null while grants are not tracked.
export function trackingIn({ leaveTracking }) {
  if (!leaveTracking?.isOn) return null;
  return leaveTracking.payslip?.isOn ? leaveTracking : { ...leaveTracking, payslip: null };
}
