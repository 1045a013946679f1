import { fiscalYearOf } from '../../calendar/leave/fiscalYear.js';
import { hasAllowance } from '../../calendar/leave/leave.js';
import { isSame } from '../../utils/merging.js';
import { stepAt, withStep } from '../../utils/steps.js';
import { readNumber } from '../../utils/typedText.js';
import { errorsOf } from '../results.js';
import { changeSetting } from '../settings.js';
import { daysProblem } from './leaveDays.js';

const everyYear = (days) => [{ from: null, days }];

// The steps on which a change to `year` is made. An allowance that names no year of its own is
// the present year's, and filling in an earlier one leaves it alone.
export function allowancesAround(year, { leaveAllowances, fiscalStartMonth }, today) {
  const thisYear = fiscalYearOf(today, fiscalStartMonth);
  const { from, days } = stepAt(leaveAllowances, thisYear);
  const isAtRisk = year < thisYear && from === null && days !== null;
  return isAtRisk ? withStep(leaveAllowances, { from: thisYear, days }) : leaveAllowances;
}

// The first allowance serves every year. A later one applies from `year` until the next year
// that has its own. Empty text means no allowance.
export function setAllowance(app, year, text) {
  const errors = errorsOf({ days: text.trim() !== '' && daysProblem(text) });
  if (errors) return { errors };

  const days = readNumber(text);
  const { data, today } = app.store.getState();
  const current = data.settings.leaveAllowances;
  const isFirst = !hasAllowance(current);
  if (isFirst && days === null) return {};
  const others = isFirst ? everyYear(days) : allowancesAround(year, data.settings, today);
  const next = withStep(others, { from: year, days });
  return isSame(next, current) ? {} : changeSetting(app, 'leaveAllowances', next);
}

export const removeAllowances = (app) => changeSetting(app, 'leaveAllowances', everyYear(null));
