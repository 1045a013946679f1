// What is left, for the places outside the leave summary that say so.

import { fiscalYearOf } from './fiscalYear.js';
import { hasAllowance, isPaid } from './leave.js';
import { accountOf } from './leaveBalance.js';
import { lengthFigure, lengthText, shortfallText } from './leaveText.js';
import { allowanceLeft, leaveYear } from './leaveYear.js';
import { ledgerOn } from './ledger.js';
import { isNothing, isOwed, sizeOf } from './lengths.js';

export const hasAnsweredSetUp = ({ leaveTracking, hourlyLeave, offersOtherDaysOff }) =>
  leaveTracking !== null || hourlyLeave.isOn || offersOtherDaysOff;

export const isLeaveSetUp = ({ settings }) =>
  hasAnsweredSetUp(settings) || hasAllowance(settings.leaveAllowances);

// For the menu's tile: "13 days left", or this year's leave when nothing says what is left.
export function leaveCaption(data, today, t) {
  const worded = (key, length) =>
    t(key, { length: (length.hours === 0 ? lengthText : lengthFigure)(sizeOf(length), t) });
  const account = accountOf(data, today);
  const year = leaveYear(data, fiscalYearOf(today, data.settings.fiscalStartMonth), today);
  const left = account ? ledgerOn(account, today).balance : year.remaining;
  if (left) return worded(isOwed(left) ? 'leave.short' : 'leave.caption.left', left);
  if (!isNothing(year.taken)) return worded('leave.caption.taken', year.taken);
  return isNothing(year.planned) ? t('leave.caption.none') : worded('leave.planned', year.planned);
}

// Null where it is not known: before a payslip or the present job, and without an allowance.
function leftAfter(data, date) {
  const account = accountOf(data, date);
  if (!account)
    return allowanceLeft(data, fiscalYearOf(date, data.settings.fiscalStartMonth), date);
  return date < (account.payslip?.date ?? account.hiredOn) ? null : ledgerOn(account, date).balance;
}

// "11 days 5 hours left after it", or nothing, for the paid leave on a date.
export function leftAfterLeave(data, date, t) {
  const record = data.leave.get(date);
  const left = record && isPaid(record) && leftAfter(data, date);
  if (!left) return '';
  return isOwed(left)
    ? shortfallText(left, t)
    : t('leave.leftAfter', { length: lengthText(left, t) });
}
