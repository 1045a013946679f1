import { daysInMonth, toDate } from '../utils/dates.js';

// 29 February falls back to the 28th. There is no birthday before the year of birth.
export function birthdayIn(birthday, year) {
  if (birthday.year !== null && year < birthday.year) return null;
  const day = Math.min(birthday.day, daysInMonth(year, birthday.month));
  return {
    date: toDate(year, birthday.month, day),
    age: birthday.year === null ? null : year - birthday.year,
  };
}
