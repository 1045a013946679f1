// A length of leave is `{ days, hours }`, and both are negative in one that is owed. Sums are done
// in whole half-hours, so that half of a seven-hour day needs no rounding.

import { stepAt } from '../../utils/steps.js';

// The law rounds a working day up: 7.5 hours count as 8.
export const dayHoursOn = (workHours, date) => Math.ceil(stepAt(workHours, date).hours);

export const isNothing = ({ days, hours }) => days === 0 && hours === 0;

export const isOwed = ({ days, hours }) => days < 0 || hours < 0;

export const sizeOf = ({ days, hours }) => ({ days: Math.abs(days), hours: Math.abs(hours) });

export const inDays = ({ days, hours }, dayHours) => days + hours / dayHours;

export const fitsTheDay = ({ amount, hours, other }, dayHours) =>
  inDays({ days: amount + (other?.amount ?? 0), hours }, dayHours) <= 1;

export const inHalfHours = ({ days, hours = 0 }, dayHours) => 2 * (days * dayHours + hours);

// Half a day reads 0.5, unless it came about by the hour.
export function lengthOf(halfHours, dayHours, isByHour = false) {
  const days = Math.trunc(halfHours / (2 * dayHours)) || 0;
  const hours = halfHours / 2 - days * dayHours;
  const isHalfDay = 2 * Math.abs(hours) === dayHours && !isByHour;
  return isHalfDay ? { days: days + hours / dayHours, hours: 0 } : { days, hours };
}

// When the working day changes, whole and half days stay as they are. Odd hours keep their share
// of a day, rounded up to the hour.
export function rescaled(halfHours, oldHours, newHours) {
  if (halfHours % oldHours === 0) return (halfHours / oldHours) * newHours;
  return 2 * Math.ceil((halfHours * newHours) / (2 * oldHours));
}
