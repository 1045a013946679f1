import { formatDate, monthName, weekdayName } from '../../i18n/formatDate.js';
import { capitalised, joinDetails } from '../../i18n/sentences.js';
import { range } from '../../utils/collections.js';
import { A_LEAP_YEAR, MONDAY, monthOf, weekdaysFrom, yearOf } from '../../utils/dates.js';
import { joinedByWeek } from './everyWeeks.js';
import { distinctInOrder, LAST } from './patterns.js';
import { periodInUse } from './recurrence.js';
import { comingStep } from './timeline.js';

const DATES_NAMED = 60;

const listOf = (values, nameOf, t) => values.map(nameOf).join(t('schedule.text.and'));

// From Monday, so that a weekend reads "Sat, Sun".
const weekdayList = (weekdays, t) =>
  listOf(
    weekdaysFrom(MONDAY).filter((weekday) => weekdays.includes(weekday)),
    (weekday) => weekdayName(weekday, t),
    t,
  );

const fullDate = (date, t) => formatDate(date, 'shortWithYear', t);

const PATTERN_TEXTS = {
  weekly: ({ weekdays }, t) =>
    weekdays.length === 7
      ? t('schedule.text.daily')
      : t('schedule.text.weekly', { weekdays: weekdayList(weekdays, t) }),
  nthWeekday({ weekdays, nth }, t) {
    const nameOf = (each) =>
      each === LAST ? t('schedule.text.lastWeek') : t(`schedule.nth.${each}`);
    return t('schedule.text.nthWeekday', {
      nth: listOf(distinctInOrder(nth), nameOf, t),
      weekdays: weekdayList(weekdays, t),
    });
  },
  dates: ({ dates }, t) => t('schedule.text.dates', { count: dates.length }),
  everyWeeks: ({ start, weeks, weekdays }, t) =>
    t(weeks === 2 ? 'schedule.text.fortnightly' : 'schedule.text.everyWeeks', {
      count: weeks,
      weekdays: weekdayList(weekdays, t),
      start: fullDate(start, t),
    }),
  monthDay({ days }, t) {
    const nameOf = (count) =>
      count === LAST
        ? t('schedule.text.lastDay')
        : t('schedule.text.day', { count, ordinal: true });
    return t('schedule.text.monthDay', { days: listOf(distinctInOrder(days), nameOf, t) });
  },
  cycle({ start, length, on }, t) {
    const days = listOf(on, String, t);
    const values = { count: on.length, days, cycleDays: length, start: fullDate(start, t) };
    return t(
      days === '1' && length > 1 ? 'schedule.text.everyDays' : 'schedule.text.cycle',
      values,
    );
  },
};

// Names whichever is shorter: the months that are in, or those that are out. Empty for all year.
export function describeMonths(months, t) {
  const named = (isIn) => range(1, 12).filter((month) => months.includes(month) === isIn);
  const names = (isIn) => listOf(named(isIn), (month) => monthName(month, t), t);
  if (months.length === 0 || named(false).length === 0) return '';
  return months.length > 6
    ? t('schedule.text.exceptMonths', { months: names(false) })
    : t('schedule.text.onlyMonths', { months: names(true) });
}

function describePattern(pattern, t) {
  const days = capitalised(PATTERN_TEXTS[pattern.type](pattern, t));
  const months = describeMonths(pattern.months ?? [], t);
  return months ? t('schedule.text.withMonths', { days, months }) : days;
}

const inClauses = (clauses, t) => clauses.filter(Boolean).join(t('schedule.text.clause'));

export function describePeriod({ patterns, onHolidays }, t) {
  const days = joinedByWeek(patterns)
    .filter(({ dates }) => dates?.length !== 0)
    .map((pattern) => describePattern(pattern, t))
    .join(t('schedule.text.also'));
  const holidays = onHolidays !== 'keep' && t(`schedule.text.onHolidays.${onHolidays}`);
  return inClauses([days || t('schedule.text.noDates'), holidays], t);
}

const limitText = (limit, date, t) =>
  date && t(`schedule.text.${limit}`, { date: fullDate(date, t) });

// When a period runs. Either end may be null.
export function describeSpan({ from, last }, t) {
  if (from && last) {
    return t('dates.span', { first: fullDate(from, t), last: fullDate(last, t) });
  }
  const limit = limitText('first', from, t) ?? limitText('last', last, t);
  return capitalised(limit ?? t('schedule.text.always'));
}

// A plain sentence for the period in force on `date`.
export function describeSchedule(schedule, t, date) {
  const period = periodInUse(schedule, date);
  const { first, last } = schedule;
  // The limits are the whole schedule's, so they are said only with the period that they bound.
  const opens =
    period === schedule.periods[0] && !period.patterns.every(({ start }) => start >= first);
  const closes = period === schedule.periods.at(-1);
  const limits = [opens && limitText('first', first, t), closes && limitText('last', last, t)];
  return inClauses([describePeriod(period, t), ...limits], t);
}

// The next change of days after `date`, if one is to come.
export function describeComing(schedule, t, date) {
  const step = comingStep(schedule, date);
  return (
    step &&
    t('schedule.text.coming', { date: fullDate(step.from, t), days: describePeriod(step, t) })
  );
}

// "Jan 7 · 11 · Feb 1": each date leaves out what the one before has said.
export function describeDates(dates, today, t) {
  const styleOf = (date, previous) => {
    if (yearOf(date) !== yearOf(previous ?? today)) return 'shortWithYear';
    return previous && monthOf(date) === monthOf(previous) ? 'day' : 'short';
  };
  const named = dates
    .slice(0, DATES_NAMED)
    .map((date, index) => formatDate(date, styleOf(date, dates[index - 1]), t));
  const number = dates.length - named.length;
  return joinDetails([...named, number > 0 && t('common.andMore', { number })], t);
}

export const describeMonthDay = (monthDay, t) =>
  formatDate(`${A_LEAP_YEAR}-${monthDay}`, 'short', t);

export const describeYearEnd = ({ from, to }, t) =>
  t('dates.span', { first: describeMonthDay(from, t), last: describeMonthDay(to, t) });
