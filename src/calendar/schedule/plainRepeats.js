import { formatDate } from '../../i18n/formatDate.js';
import {
  addDays,
  dayOf,
  DAYS_IN_EVERY_MONTH,
  daysApart,
  monthNumberOf,
  nthOf,
  weekdayOf,
} from '../../utils/dates.js';
import { isSame } from '../../utils/merging.js';
import { LAST, patternOfType } from './patterns.js';

const FEBRUARY = 2;

const isAmongLastDays = (count, date) => dayOf(addDays(date, count)) <= count;
const isPastFebruary = (date) => dayOf(date) > DAYS_IN_EVERY_MONTH;

export const isMonthEnd = (date) => isAmongLastDays(1, date);

const onDay = (day, months = []) => patternOfType('monthDay', { days: [day], months });
const onNth = (nth, date) =>
  patternOfType('nthWeekday', { weekdays: [weekdayOf(date)], nth: [nth] });
const weekday = (date, t) => ({ weekday: formatDate(date, 'weekday', t) });

// The repeats that can be worked out from one date.
//   patterns  (date) gives those of its schedule
//   text      (date, t) says it in words, and `remark` adds to that
//   givesWay  (date) names the repeat to take in its place, where it does not suit the date
export const PLAIN_REPEATS = {
  weekly: {
    patterns: (date) => [patternOfType('weekly', { weekdays: [weekdayOf(date)] })],
    text: (date, t) => t('event.repeats.weekly', weekday(date, t)),
  },
  fortnightly: {
    patterns: (date) => [patternOfType('everyWeeks', { start: date, weeks: 2 })],
    text: (date, t) => t('event.repeats.fortnightly', weekday(date, t)),
  },
  monthly: {
    patterns: (date) => [
      onDay(dayOf(date)),
      ...(isPastFebruary(date) ? [onDay(LAST, [FEBRUARY])] : []),
    ],
    text: (date, t) =>
      t('event.repeats.monthly', {
        day: t('schedule.text.day', { count: dayOf(date), ordinal: true }),
      }),
    remark: (date, t) => isPastFebruary(date) && t('event.repeats.inFebruary'),
    givesWay: (date) => dayOf(date) === 31 && 'monthEnd',
  },
  monthEnd: {
    patterns: () => [onDay(LAST)],
    text: (_, t) => t('event.repeats.monthEnd'),
    givesWay: (date) => !isMonthEnd(date) && 'monthly',
  },
  nthWeekday: {
    patterns: (date) => [onNth(nthOf(date), date)],
    text: (date, t) =>
      t('event.repeats.nthWeekday', { nth: t(`schedule.nth.${nthOf(date)}`), ...weekday(date, t) }),
    givesWay: (date) => nthOf(date) === 5 && 'lastWeekday',
  },
  lastWeekday: {
    patterns: (date) => [onNth(LAST, date)],
    text: (date, t) =>
      t('event.repeats.nthWeekday', { nth: t('schedule.text.lastWeek'), ...weekday(date, t) }),
    givesWay: (date) => !isAmongLastDays(7, date) && 'nthWeekday',
  },
  yearly: {
    patterns: (date) => [
      onDay(date.endsWith('-02-29') ? LAST : dayOf(date), [monthNumberOf(date)]),
    ],
    text: (date, t) => t('event.repeats.yearly', { date: formatDate(date, 'long', t) }),
  },
};

export const repeatSuiting = (date, name) => PLAIN_REPEATS[name].givesWay?.(date) || name;

export const plainRepeatsFrom = (date) =>
  Object.keys(PLAIN_REPEATS).filter((name) => repeatSuiting(date, name) === name);

// A fortnightly repeat is the same from any of its days.
function countedFrom(date, pattern) {
  const isInStep = pattern.start <= date && daysApart(pattern.start, date) % 14 === 0;
  return patternOfType(pattern.type, isInStep ? { ...pattern, start: date } : pattern);
}

// The name of the plain repeat that gives the schedule's days from `date` on, if one does.
export function plainRepeatOf({ periods }, date) {
  const { from, patterns, onHolidays } = periods.at(-1);
  if ((from ?? date) > date || onHolidays !== 'keep') return undefined;
  const own = patterns.map((pattern) => countedFrom(date, pattern));
  return plainRepeatsFrom(date).find((name) => isSame(own, PLAIN_REPEATS[name].patterns(date)));
}

// An event's repeat in the words in which it was chosen, or nothing for a custom one.
export function plainRepeatText({ schedule, date }, t) {
  const repeat = PLAIN_REPEATS[plainRepeatOf(schedule, date)]?.text(date, t);
  if (!repeat || !schedule.last) return repeat;
  return t('event.repeats.until', { repeat, date: formatDate(schedule.last, 'shortWithYear', t) });
}
