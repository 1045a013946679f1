import { MAX_LEAVE_DAYS } from '../../store/schemas/leave.js';
import { readNumber } from '../../utils/typedText.js';
import { problem } from '../results.js';

// The rule for every typed number of days: an allowance, a grant or a balance.
export function daysProblem(text) {
  if (text.trim() === '') return problem('common.errors.required');
  const days = readNumber(text);
  if (days === null || days > MAX_LEAVE_DAYS) {
    return problem('leave.errors.days', { max: MAX_LEAVE_DAYS });
  }
  return days % 0.5 === 0 ? null : problem('leave.errors.halfDays');
}
