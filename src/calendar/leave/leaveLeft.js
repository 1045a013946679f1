// What is left, for the places outside the leave summary that say so.

import { fiscalYearOf } from './fiscalYear.js';
import { hasAllowance, isPaid } from './leave.js';
import { accountOf } from './leaveBalance.js';
import { leftAfterText, lengthFigure, lengthText } from './leaveText.js';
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

// What the paid leave on a date leaves. Null where there is none, or it is not known: before a
// payslip or the present job, and without an allowance.
export function leftAfter(data, date) {
  const record = data.leave.get(date);
  if (!record || !isPaid(record)) return null;
  const account = accountOf(data, date);
  const year = fiscalYearOf(date, data.settings.fiscalStartMonth);
  if (!account) return allowanceLeft(data, year, date);
  return date < (account.payslip?.date ?? account.hiredOn) ? null : ledgerOn(account, date).balance;
}

export function leftAfterLeave(data, date, t) {
  const left = leftAfter(data, date);
  return left ? leftAfterText(left, t) : '';
}
