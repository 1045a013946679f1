// A break is a run of company holidays of one name, or a run of working days.
//
//   from, to   Its first and last day
//   isWorking  True for working days, which have no name and never repeat
//   name       May be empty
//   isYearly   True when it comes back every year
//   days       `{ date, id }` for each of its records. A working day has no `id`

import { addDays, datesBetween, isDate, monthDayOf, toDate, yearOf } from '../../utils/dates.js';
import { companyHolidaysOn, isWorkingDay } from './holidays.js';
import { isHeldFrom, isHeldIn } from './yearlyHolidays.js';

// Anything longer is a slip of the finger, not a holiday.
export const BREAK_MAX_DAYS = 92;

const WORKING = { isWorking: true, name: '', isYearly: false };

const entriesOn = (data, date) => [
  ...companyHolidaysOn(data, date).map(({ id, name, yearly }) => ({
    id,
    isWorking: false,
    name,
    isYearly: yearly !== null,
  })),
  ...(isWorkingDay(data, date) ? [WORKING] : []),
];

// Those that touch the span, whole and in date order.
function breaksAround(data, from, to) {
  const breaks = [];
  const latest = new Map();
  const dates = datesBetween(addDays(from, -BREAK_MAX_DAYS), addDays(to, BREAK_MAX_DAYS));
  for (const date of dates.filter(isDate)) {
    for (const { id, ...shared } of entriesOn(data, date)) {
      const key = JSON.stringify(shared);
      if (!(latest.get(key)?.to >= addDays(date, -1))) {
        latest.set(key, { ...shared, from: date, days: [] });
        breaks.push(latest.get(key));
      }
      latest.get(key).to = date;
      latest.get(key).days.push(id ? { date, id } : { date });
    }
  }
  return breaks.filter((each) => each.from <= to && each.to >= from);
}

export const companyBreakAt = (data, { date, id }) =>
  breaksAround(data, date, date).find(({ days }) =>
    days.some((day) => day.date === date && day.id === id),
  );

// The days that a break lacks this year but has in later ones, dated as if it had them now.
export function laterDaysOf({ companyHolidays }, { from, to, name }) {
  const laterOn = (date) =>
    companyHolidays
      .group(monthDayOf(date))
      .filter((each) => each.yearly && each.name === name)
      .filter((each) => !isHeldIn(each, yearOf(date)) && isHeldFrom(each, date))
      .map(({ id }) => ({ date, id }));
  function beyond(end, distance) {
    const days = Math.abs(distance) < BREAK_MAX_DAYS ? laterOn(addDays(end, distance)) : [];
    return days.length > 0 ? [...days, ...beyond(end, distance + Math.sign(distance))] : [];
  }
  return [...beyond(from, -1), ...datesBetween(from, to).flatMap(laterOn), ...beyond(to, 1)];
}

// A break over New Year is listed whole in both years, but each day counts in its own, and once.
export function companyBreaksIn(data, year) {
  const breaks = breaksAround(data, toDate(year, 1, 1), toDate(year, 12, 31));
  const countOf = (isWorking) =>
    new Set(
      breaks
        .filter((each) => each.isWorking === isWorking)
        .flatMap(({ days }) => days.map(({ date }) => date))
        .filter((date) => yearOf(date) === year),
    ).size;
  return { breaks, dayCount: countOf(false), workingCount: countOf(true) };
}
