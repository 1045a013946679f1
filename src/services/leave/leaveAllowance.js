import { hasAllowance } from '../../calendar/leave/leave.js';
import { readNumber } from '../../utils/typedText.js';
import { stepAt, withStep } from '../../utils/steps.js';
import { daysProblem } from './leaveDays.js';
import { changeSetting } from '../settings.js';
import { errorsOf } from '../results.js';

const everyYear = (days) => [{ from: null, days }];

// The first allowance serves every year, and a later one applies from `year` on.
// Empty text means no allowance.
export function setAllowance(app, year, text) {
  const errors = errorsOf({ days: text.trim() !== '' && daysProblem(text) });
  if (errors) return { errors };

  const days = readNumber(text);
  const current = app.store.data().settings.leaveAllowances;
  if (stepAt(current, year).days === days) return {};
  const next = hasAllowance(current) ? withStep(current, { from: year, days }) : everyYear(days);
  return changeSetting(app, 'leaveAllowances', next);
}

export const removeAllowances = (app) => changeSetting(app, 'leaveAllowances', everyYear(null));
