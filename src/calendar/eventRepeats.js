import { formatDate } from '../i18n/formatDate.js';
import { dayOf, monthNumberOf, weekdayOf } from '../utils/dates.js';
import { isSame } from '../utils/merging.js';
import { LAST, patternOfType } from './schedule/patterns.js';

// Most months have no fifth Friday and some no 31st, so these stand for the month's last.
const nthOf = (date) => (dayOf(date) > 28 ? LAST : Math.ceil(dayOf(date) / 7));
const dayOfMonth = (date) => (dayOf(date) === 31 ? LAST : dayOf(date));
const dayOfYear = (date) => (date.endsWith('-02-29') ? LAST : dayOf(date));

// The repeats that can be worked out from an event's own date: the pattern and the words of each.
export const PLAIN_REPEATS = {
  weekly: {
    pattern: (date) => patternOfType('weekly', { weekdays: [weekdayOf(date)] }),
    text: (date, t) => t('event.repeats.weekly', { weekday: formatDate(date, 'weekday', t) }),
  },
  fortnightly: {
    pattern: (date) => patternOfType('everyWeeks', { start: date, weeks: 2 }),
    text: (date, t) => t('event.repeats.fortnightly', { weekday: formatDate(date, 'weekday', t) }),
  },
  monthly: {
    pattern: (date) => patternOfType('monthDay', { days: [dayOfMonth(date)] }),
    text: (date, t) =>
      dayOfMonth(date) === LAST
        ? t('event.repeats.monthEnd')
        : t('event.repeats.monthly', {
            day: t('schedule.text.day', { count: dayOf(date), ordinal: true }),
          }),
  },
  nthWeekday: {
    pattern: (date) =>
      patternOfType('nthWeekday', { weekdays: [weekdayOf(date)], nth: [nthOf(date)] }),
    text: (date, t) =>
      t('event.repeats.nthWeekday', {
        nth: nthOf(date) === LAST ? t('schedule.text.lastWeek') : t(`schedule.nth.${nthOf(date)}`),
        weekday: formatDate(date, 'weekday', t),
      }),
  },
  yearly: {
    pattern: (date) =>
      patternOfType('monthDay', { days: [dayOfYear(date)], months: [monthNumberOf(date)] }),
    text: (date, t) => t('event.repeats.yearly', { date: formatDate(date, 'long', t) }),
  },
};

// The name of the plain repeat that gives the schedule's days from `date` on, if one does.
export function plainRepeatOf({ periods }, date) {
  const { from, patterns, onHolidays } = periods.at(-1);
  if ((from ?? date) > date || onHolidays !== 'keep') return undefined;
  const inUsualOrder = patterns.map((pattern) => patternOfType(pattern.type, pattern));
  return Object.keys(PLAIN_REPEATS).find((name) =>
    isSame(inUsualOrder, [PLAIN_REPEATS[name].pattern(date)]),
  );
}
