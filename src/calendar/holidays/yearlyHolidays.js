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

export const isHeldFrom = (holiday, date) => datesOfHoliday(holiday).at(-1) >= date;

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

// The `yearly` for a day of a break that had `days`. It lasts as long as any of them, and skips the
// years that had none of them, or that had lost this very day.
export function repeatLike({ companyHolidays }, days, date) {
  const models = days.flatMap((day) => {
    const holiday = companyHolidays.get(day.id);
    // A break over New Year has its days in two years.
    const shift = yearOf(date) - yearOf(day.date);
    return holiday?.yearly ? { ...holiday, shift, isSameDay: day.date === date } : [];
  });
  if (models.length === 0) return EVERY_YEAR;
  const hadNone = (year) => !models.some((model) => isHeldIn(model, year - model.shift));
  const lastYears = models.map(({ yearly, shift }) => yearly.lastYear && yearly.lastYear + shift);
  const skipped = models.flatMap(({ yearly, shift, isSameDay }) =>
    yearly.skippedYears.map((year) => year + shift).filter((year) => isSameDay || hadNone(year)),
  );
  return {
    lastYear: lastYears.includes(null) ? null : Math.min(LAST_YEAR, Math.max(...lastYears)),
    skippedYears: [...new Set(skipped)].filter((year) => yearOf(date) < year && year <= LAST_YEAR),
  };
}
