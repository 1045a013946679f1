// A company holiday with a `yearly` comes back on its date from its own year on.

import { range } from '../../utils/collections.js';
import { isDate, LAST_YEAR, monthDayOf, yearOf } from '../../utils/dates.js';

export const EVERY_YEAR = { lastYear: null, skippedYears: [] };

export const dateIn = (year, { date }) => `${year}-${monthDayOf(date)}`;

export function isHeldIn({ date, yearly }, year) {
  if (!yearly) return yearOf(date) === year;
  const { lastYear, skippedYears } = yearly;
  return yearOf(date) <= year && year <= (lastYear ?? LAST_YEAR) && !skippedYears.includes(year);
}

// 29 February comes back in leap years only.
export const datesOfHoliday = (holiday) =>
  holiday.yearly
    ? range(yearOf(holiday.date), LAST_YEAR)
        .filter((year) => isHeldIn(holiday, year))
        .map((year) => dateIn(year, holiday))
        .filter(isDate)
    : [holiday.date];

// Without that year, and the later ones too when `reach` is 'onward'. Null when none is left.
export function withoutYears(holiday, year, reach) {
  if (!holiday.yearly) return null;
  const { lastYear, skippedYears } = holiday.yearly;
  const yearly =
    reach === 'onward'
      ? { lastYear: year - 1, skippedYears: skippedYears.filter((each) => each < year) }
      : { lastYear, skippedYears: [...skippedYears, year] };
  const rest = { ...holiday, yearly };
  return datesOfHoliday(rest).length > 0 ? rest : null;
}

// The `yearly` for a new day of a break: it ends with the `days` there, and skips what they skip.
export function repeatLike({ companyHolidays }, days, date) {
  const model = days.find((day) => day.date >= date) ?? days.at(-1);
  const yearly = model && companyHolidays.get(model.id)?.yearly;
  if (!yearly) return EVERY_YEAR;
  // A break over New Year has its days in two years.
  const shifted = (year) => Math.min(LAST_YEAR, year + yearOf(date) - yearOf(model.date));
  return {
    lastYear: yearly.lastYear && shifted(yearly.lastYear),
    skippedYears: yearly.skippedYears.map(shifted).filter((year) => year > yearOf(date)),
  };
}
