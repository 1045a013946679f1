import { firstOfMonth, lastOfMonth } from '../../utils/dates.js';
import { closuresFor } from '../holidays/holidays.js';
import { rotaDays } from '../rota/turns.js';
import { occurrences } from '../schedule/recurrence.js';

// How many days of a month the duty takes. Of a rota that knows the user's name, only theirs count.
export function daysOnDuty(rule, data, month) {
  const [from, to] = [firstOfMonth(month), lastOfMonth(month)];
  return rule.rota?.ownName
    ? rotaDays(rule, data, from, to).filter(({ turn }) => turn?.isOwn).length
    : occurrences(rule.schedule, from, to, closuresFor(data, 'duty', rule)).length;
}
