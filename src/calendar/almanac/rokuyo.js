import { daysApart, yearOf } from '../../utils/dates.js';
import OLD_YEARS from './oldYears.js';

export const LUCKIEST_DAY = '大安';
const ROKUYO = [LUCKIEST_DAY, '赤口', '先勝', '友引', '先負', '仏滅'];

// The date in Japan's old lunisolar calendar. A leap month repeats the number before it.
export function oldCalendarDate(date) {
  const index = yearOf(date) - yearOf(OLD_YEARS[0]);
  const hasBegun = OLD_YEARS[index]?.slice(0, date.length) <= date;
  const [newYear, letters] = OLD_YEARS[hasBegun ? index : index - 1].split(' ');
  let day = daysApart(newYear, date) + 1;
  let month = 0;
  for (const letter of letters) {
    const isLeap = 'ls'.includes(letter);
    const length = 'Ll'.includes(letter) ? 30 : 29;
    if (!isLeap) month += 1;
    if (day <= length) return { month, day, isLeap };
    day -= length;
  }
  return null;
}

// The day's 六曜, which is written in kanji in every language. Null past the table's end.
export function rokuyoOn(date) {
  const old = oldCalendarDate(date);
  return old && ROKUYO[(old.month + old.day) % ROKUYO.length];
}
