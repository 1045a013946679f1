// The part of the set-up that gives the `hourlyLeave` setting.

import { MAX_DAY_HOURS } from '../../store/schemas/leave.js';
import { withStep } from '../../utils/steps.js';
import { readNumber } from '../../utils/typedText.js';
import { problem } from '../results.js';
import { daysProblem } from './leaveDays.js';

export const hourlyDraft = ({ isOn, workHours, capDays }) => ({
  byHour: isOn,
  dayHours: String(workHours.at(-1).hours),
  correctsHours: false,
  capDays: String(capDays),
});

// The typed hours in a working day, or null when they can't be that.
export function readDayHours(text) {
  const hours = readNumber(text);
  return hours >= 1 && hours <= MAX_DAY_HOURS ? hours : null;
}

export const hourlyProblems = ({ dayHours, capDays }) => ({
  dayHours: !readDayHours(dayHours) && problem('leave.errors.dayHours', { max: MAX_DAY_HOURS }),
  capDays: daysProblem(capDays),
});

// Until some are recorded, the length of past days makes no difference.
export const hasRecordedHours = ({ leave, settings }) =>
  settings.leaveTracking?.payslip?.hours > 0 || leave.all().some(({ hours }) => hours > 0);

// A new working day starts today, unless it corrects a mistake.
function workHoursFrom({ dayHours, correctsHours }, data, today) {
  const hours = readDayHours(dayHours);
  const { workHours } = data.settings.hourlyLeave;
  if (correctsHours || !hasRecordedHours(data)) return [{ from: null, hours }];
  return workHours.at(-1).hours === hours ? workHours : withStep(workHours, { from: today, hours });
}

export const hourlyFrom = (draft, data, today) => ({
  isOn: true,
  workHours: workHoursFrom(draft, data, today),
  capDays: readNumber(draft.capDays),
});
