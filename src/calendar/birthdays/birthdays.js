import { sortedBy } from '../../utils/collections.js';
import { lengthOfMonth, toDate, yearOf } from '../../utils/dates.js';

// What a yearly date can be, each with its look.
export const OCCASIONS = {
  birthday: { mark: 'B', colour: 'plum' },
  anniversary: { icon: 'heart', colour: 'red' },
  memorial: { icon: 'candle', colour: 'grey' },
};

// 29 February falls back to the 28th. There is no birthday before the year of birth.
export function birthdayIn(birthday, year) {
  if (birthday.year !== null && year < birthday.year) return null;
  const day = Math.min(birthday.day, lengthOfMonth(year, birthday.month));
  return {
    date: toDate(year, birthday.month, day),
    age: birthday.year === null ? null : year - birthday.year,
  };
}

// Each is `{ record, date, age }`, soonest first. Today's birthdays lead.
export function nextBirthdays(birthdays, today) {
  const upcoming = birthdays.map((record) => {
    const year = Math.max(yearOf(today), record.year ?? 0);
    const first = birthdayIn(record, year);
    return { record, ...(first.date >= today ? first : birthdayIn(record, year + 1)) };
  });
  return sortedBy(
    upcoming,
    ({ date }) => date,
    ({ record }) => record.name,
    ({ record }) => record.id,
  );
}
