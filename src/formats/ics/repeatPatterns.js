import { LAST } from '../../calendar/schedule/patterns.js';
import { range } from '../../utils/collections.js';
import { addDays, isDate, monthNumberOf, startOfWeek } from '../../utils/dates.js';
import { fewestPatterns, shiftedPattern } from '../schedules/patternForms.js';
import { countsWeekdaysInYear } from './repeatRule.js';

// A pattern comes round at least once a year.
const LONGEST_CYCLE_DAYS = 366;

const isPlace = (place, most) => place === LAST || (place >= 1 && place <= most);

function everyPeriod(rule) {
  const { days, monthDays, months } = rule;
  if (monthDays.length > 0) {
    const fits = days.length === 0 && monthDays.every((day) => isPlace(day, 31));
    return fits ? [{ type: 'monthDay', days: monthDays, months }] : null;
  }
  if (days.length === 0) return [{ type: 'weekly', weekdays: range(0, 6), months }];
  const fits = ({ nth }) => nth === 0 || (isPlace(nth, 5) && !countsWeekdaysInYear(rule));
  if (!days.every(fits)) return null;
  return days.map(({ weekday, nth }) =>
    nth === 0
      ? { type: 'weekly', weekdays: [weekday], months }
      : { type: 'nthWeekday', weekdays: [weekday], nth: [nth], months },
  );
}

function everyFewWeeks({ start, interval: weeks, weekStart, days, monthDays, months }) {
  if (7 * weeks > LONGEST_CYCLE_DAYS || monthDays.length > 0 || days.some(({ nth }) => nth !== 0))
    return null;
  return days.map(({ weekday }) => {
    const date = addDays(startOfWeek(start, weekStart), (weekday - weekStart + 7) % 7);
    return {
      type: 'everyWeeks',
      start: date < start ? addDays(date, 7 * weeks) : date,
      weeks,
      months,
    };
  });
}

const everyFewDays = ({ start, interval, days, monthDays, months }) =>
  interval <= LONGEST_CYCLE_DAYS && days.length + monthDays.length === 0
    ? [{ type: 'cycle', start, length: interval, on: [1], months }]
    : null;

// Every second, third, fourth or sixth month falls in the same months each year.
function everyFewMonths(rule) {
  const { start, interval } = rule;
  const months = (rule.months.length > 0 ? rule.months : range(1, 12)).filter(
    (month) => (month - monthNumberOf(start)) % interval === 0,
  );
  return 12 % interval === 0 ? everyPeriod({ ...rule, months }) : null;
}

const EVERY_FEW = { DAILY: everyFewDays, WEEKLY: everyFewWeeks, MONTHLY: everyFewMonths };

// Outlook writes "the second Tuesday" as the second of all the month's Tuesdays.
function withoutPositions(rule) {
  const { freq, positions, days, monthDays, months } = rule;
  if (positions.length === 0) return rule;
  const isWithinMonth = freq === 'MONTHLY' || (freq === 'YEARLY' && months.length === 1);
  return isWithinMonth &&
    days.length === 1 &&
    days[0].nth === 0 &&
    monthDays.length === 0 &&
    !positions.includes(0)
    ? { ...rule, days: positions.map((nth) => ({ ...days[0], nth })) }
    : null;
}

function patternsOf(original) {
  const rule = withoutPositions(original);
  if (!rule || rule.yearDays.length + rule.weekNumbers.length > 0) return null;
  return rule.interval === 1 ? everyPeriod(rule) : EVERY_FEW[rule.freq]?.(rule);
}

// Our patterns for a rule whose every occurrence falls `offset` days after its own date, or null
// when they cannot express it.
export function repeatPatterns(rule, offset) {
  const patterns = patternsOf(rule)?.map((pattern) => shiftedPattern(pattern, offset));
  const fits = (pattern) => pattern && (!pattern.start || isDate(pattern.start));
  return patterns?.every(fits) ? fewestPatterns(patterns) : null;
}
