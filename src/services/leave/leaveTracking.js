import { monthsAfter } from '../../calendar/leave/leaveGrants.js';
import { drop, setting } from '../../store/changes.js';
import { addDays } from '../../utils/dates.js';
import { readNumber } from '../../utils/typedText.js';
import { withStep } from '../../utils/steps.js';
import { daysProblem } from './leaveDays.js';
import { changeSetting } from '../settings.js';
import { errorsOf, problem } from '../results.js';

export const FULL_TIME = 5;

export const trackingDraft = (tracking, today) => ({
  hiredOn: tracking?.hiredOn ?? null,
  workDays: tracking?.workWeeks.at(-1).days ?? FULL_TIME,
  correctsPast: false,
  fromPayslip: Boolean(tracking?.payslip),
  payslipDays: String(tracking?.payslip?.days ?? ''),
  payslipDate: tracking?.payslip?.date ?? today,
});

function hireDateProblem(hiredOn, today) {
  if (!hiredOn) return problem('leave.errors.noHireDate');
  return hiredOn > monthsAfter(today, 12) ? problem('leave.errors.farHireDate') : null;
}

function payslipDateProblem({ hiredOn, payslipDate }, today) {
  if (payslipDate > today) return problem('leave.errors.futurePayslip');
  return hiredOn && payslipDate < hiredOn ? problem('leave.errors.beforeHire') : null;
}

// New working days reach only the grants still to come, unless they correct a mistake.
function workWeeksFrom({ workDays: days, correctsPast }, current, today) {
  if (!current || correctsPast) return [{ from: null, days }];
  if (current.at(-1).days === days) return current;
  return withStep(current, { from: addDays(today, 1), days });
}

export function saveTracking(app, draft) {
  const { today, data } = app.store.getState();
  const { hiredOn, fromPayslip, payslipDays, payslipDate } = draft;
  const errors = errorsOf({
    hiredOn: hireDateProblem(hiredOn, today),
    payslipDays: fromPayslip && daysProblem(payslipDays),
    payslipDate: fromPayslip && payslipDateProblem(draft, today),
  });
  if (errors) return { errors };

  changeSetting(app, 'leaveTracking', {
    hiredOn,
    workWeeks: workWeeksFrom(draft, data.settings.leaveTracking?.workWeeks, today),
    payslip: fromPayslip ? { date: payslipDate, days: readNumber(payslipDays) } : null,
  });
  return {};
}

// The leave on the calendar stays.
export function stopTracking({ store }) {
  const grants = store.data().leaveGrants.all();
  const changes = grants.map(({ id }) => drop('leaveGrants', id));
  return { undo: store.commit([...changes, setting('leaveTracking', null)]) };
}
