// A date is a YYYY-MM-DD string and a month is YYYY-MM. Both sort as text.
// Arithmetic runs in UTC, where every day is 24 hours long, so no zone can shift a date.

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2099;
export const FIRST_DATE = `${FIRST_YEAR}-01-01`;
export const LAST_DATE = `${LAST_YEAR}-12-31`;

export const DAY_MS = 86_400_000;
export const MONDAY = 1;
export const DAYS_IN_EVERY_MONTH = 28;
// Where a day without a year is read, since every one exists in it.
export const A_LEAP_YEAR = 2000;

const DATE_SHAPE = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[1-3]\d)$/;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export const twoDigits = (number) => (number < 10 ? `0${number}` : `${number}`);

export const toMonth = (year, month) => `${year}-${twoDigits(month)}`;

export const toDate = (year, month, day) => `${toMonth(year, month)}-${twoDigits(day)}`;

export const yearOf = (date) => Number(date.slice(0, 4));

export const monthNumberOf = (date) => Number(date.slice(5, 7));

export const dayOf = (date) => Number(date.slice(8, 10));

export const monthOf = (date) => date.slice(0, 7);

export const monthDayOf = (date) => date.slice(5);

// 2 for the second Monday of a month.
export const nthOf = (date) => Math.ceil(dayOf(date) / 7);

const isLeapYear = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

export const lengthOfMonth = (year, month) =>
  month === 2 && isLeapYear(year) ? 29 : MONTH_LENGTHS[month - 1];

export function isDate(value) {
  if (typeof value !== 'string' || !DATE_SHAPE.test(value)) return false;
  if (value < FIRST_DATE || value > LAST_DATE) return false;
  // Every month has 28 days, which spares most of a roster's thousands of dates the arithmetic.
  if (value.slice(8) <= '28') return true;
  return dayOf(value) <= lengthOfMonth(yearOf(value), monthNumberOf(value));
}

// A null limit is none.
export const notBefore = (date, limit) => (limit && limit > date ? limit : date);

export const notAfter = (date, limit) => (limit && limit < date ? limit : date);

// These two pass over any that is missing, and give null when all are.
export const earliest = (dates) =>
  dates.filter(Boolean).reduce((first, date) => notAfter(date, first), null);
export const latest = (dates) =>
  dates.filter(Boolean).reduce((last, date) => notBefore(date, last), null);

export const withinYears = (date) => notAfter(notBefore(date, FIRST_DATE), LAST_DATE);

const utcMidnight = (date) => Date.UTC(yearOf(date), monthNumberOf(date) - 1, dayOf(date));

export const daysApart = (from, to) => (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

// Sunday is 0.
export const weekdayOf = (date) => new Date(utcMidnight(date)).getUTCDay();

export function addDays(date, days) {
  const moved = new Date(utcMidnight(date) + days * DAY_MS);
  return toDate(moved.getUTCFullYear(), moved.getUTCMonth() + 1, moved.getUTCDate());
}

export function addMonths(month, count) {
  const index = yearOf(month) * 12 + monthNumberOf(month) - 1 + count;
  return toMonth(Math.floor(index / 12), (index % 12) + 1);
}

export const startOfWeek = (date, weekStart) =>
  addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));

export const firstOfMonth = (month) => `${month}-01`;

export const lastOfMonth = (month) =>
  `${month}-${lengthOfMonth(yearOf(month), monthNumberOf(month))}`;

export const datesFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

// Both ends are included.
export const datesBetween = (from, to) => datesFrom(from, daysApart(from, to) + 1);

// The date that the device's own zone shows at an instant.
export const localDate = (instant = new Date()) =>
  toDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());

export const localTime = (instant) =>
  `${twoDigits(instant.getHours())}:${twoDigits(instant.getMinutes())}`;

// The instant at which the device's own zone shows this date and HH:mm.
export function localInstant(date, time) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(yearOf(date), monthNumberOf(date) - 1, dayOf(date), hours, minutes);
}

export const weekdaysFrom = (weekStart) =>
  Array.from({ length: 7 }, (_, day) => (weekStart + day) % 7);
