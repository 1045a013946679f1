// iCalendar rules for a day of the month. A plain one would skip the months that lack that day,
// where the app takes the last.

import { range } from '../../utils/collections.js';
import { LAST } from '../schedule/patterns.js';

const IN_EVERY_MONTH = 28;

export function monthlyRule(day) {
  if (day <= IN_EVERY_MONTH) return { freq: 'MONTHLY' };
  if (day === 31) return { freq: 'MONTHLY', bymonthday: [LAST] };
  return { freq: 'MONTHLY', bymonthday: range(IN_EVERY_MONTH, day), bysetpos: [LAST] };
}

export const yearlyRule = (month, day) => ({
  freq: 'YEARLY',
  ...(month === 2 && day > IN_EVERY_MONTH && { bymonth: [2], bymonthday: [LAST] }),
});
