// The part of the set-up that gives the `leaveTracking` setting.

import { isLaterJob, monthsAfter } from '../../calendar/leave/leaveGrants.js';
import { dayHoursOn } from '../../calendar/leave/lengths.js';
import { addDays } from '../../utils/dates.js';
import { stepAt, stepsAfter, stepsBefore } from '../../utils/steps.js';
import { readNumber } from '../../utils/typedText.js';
import { problem } from '../results.js';
import { daysProblem } from './leaveDays.js';

export const FULL_TIME = 5;
export const FIRST_GRANTS = ['sixMonths', 'hireDate', 'otherDay'];

function firstGrantOf({ firstGrantOn, hiredOn }) {
  if (!firstGrantOn) return 'sixMonths';
  return firstGrantOn === hiredOn ? 'hireDate' : 'otherDay';
}

export const trackingDraft = (tracking, today) => ({
  hiredOn: tracking?.hiredOn ?? null,
  workDays: tracking?.workWeeks.at(-1).days ?? FULL_TIME,
  correctsPast: false,
  fromPayslip: tracking?.payslip?.isOn ?? false,
  payslipDays: String(tracking?.payslip?.days ?? ''),
  payslipHours: String(tracking?.payslip?.hours || ''),
  // No payslip knows of today's leave yet.
  payslipDate: tracking?.payslip?.date ?? addDays(today, -1),
  firstGrant: firstGrantOf(tracking ?? {}),
  firstGrantOn: tracking?.firstGrantOn ?? null,
  commonDate: tracking?.commonDate ?? null,
  spendsNewest: tracking?.spendsNewest ?? false,
});

function hireDateProblem(hiredOn, today) {
  if (!hiredOn) return problem('leave.errors.noHireDate');
  return hiredOn > monthsAfter(today, 12) ? problem('leave.errors.farHireDate') : null;
}

function firstGrantProblem({ hiredOn, firstGrantOn }) {
  const isWithinAYear = hiredOn <= firstGrantOn && firstGrantOn <= monthsAfter(hiredOn, 12);
  return firstGrantOn && isWithinAYear ? null : problem('leave.errors.firstGrant');
}

function payslipDateProblem({ hiredOn, payslipDate }, today) {
  if (payslipDate > today) return problem('leave.errors.futurePayslip');
  return hiredOn && payslipDate < hiredOn ? problem('leave.errors.beforeHire') : null;
}

// Many payslips also print what is left of the yearly cap, which is no further leave.
function payslipHoursProblem({ payslipHours, payslipDate }, workHours) {
  if (payslipHours.trim() === '') return null;
  const hours = readNumber(payslipHours);
  const dayHours = dayHoursOn(workHours, payslipDate);
  const isPartOfDay = hours !== null && hours < dayHours && hours % 0.5 === 0;
  return isPartOfDay ? null : problem('leave.errors.hours', { max: dayHours - 1 });
}

export const trackingProblems = (draft, workHours, today) => ({
  hiredOn: hireDateProblem(draft.hiredOn, today),
  firstGrantOn: draft.hiredOn && draft.firstGrant === 'otherDay' && firstGrantProblem(draft),
  payslipDays: draft.fromPayslip && daysProblem(draft.payslipDays),
  payslipHours: draft.fromPayslip && payslipHoursProblem(draft, workHours),
  payslipDate: draft.fromPayslip && payslipDateProblem(draft, today),
});

// Whether the working days could be meant for the grants to come, or for all of this job's.
export const asksWorkDaysReach = ({ hiredOn, workDays }, current) =>
  current !== null &&
  !isLaterJob(hiredOn, current.hiredOn) &&
  [stepAt(current.workWeeks, hiredOn), ...stepsAfter(current.workWeeks, hiredOn)].some(
    ({ days }) => days !== workDays,
  );

// New working days reach only the grants still to come, unless they correct a mistake or come
// with a new job.
function workWeeksFrom({ hiredOn, workDays: days, correctsPast }, current, today) {
  if (!current || correctsPast) return [{ from: null, days }];
  const { workWeeks } = current;
  if (workWeeks.at(-1).days === days) return workWeeks;
  const from = isLaterJob(hiredOn, current.hiredOn) ? hiredOn : addDays(today, 1);
  return [...stepsBefore(workWeeks, from), { from, days }];
}

function payslipFrom({ fromPayslip, payslipDate, payslipDays, payslipHours }, current) {
  if (!fromPayslip) return current ? { ...current, isOn: false } : null;
  const hours = readNumber(payslipHours) ?? 0;
  return { isOn: true, date: payslipDate, days: readNumber(payslipDays), hours };
}

export function trackingFrom(draft, current, today) {
  const { hiredOn, firstGrant, firstGrantOn, commonDate, spendsNewest } = draft;
  return {
    isOn: true,
    hiredOn,
    workWeeks: workWeeksFrom(draft, current, today),
    payslip: payslipFrom(draft, current?.payslip),
    firstGrantOn: { sixMonths: null, hireDate: hiredOn, otherDay: firstGrantOn }[firstGrant],
    commonDate,
    spendsNewest,
  };
}
