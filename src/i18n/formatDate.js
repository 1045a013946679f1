import dayjs from 'dayjs';
import 'dayjs/locale/ja.js';
import utc from 'dayjs/plugin/utc.js';
import { addDays, daysApart, localDate, localTime, toDate, yearOf } from '../utils/dates.js';
import { remembering } from '../utils/remembering.js';

dayjs.extend(utc);

const A_SUNDAY = '2023-01-01';
const DATES_KEPT = 1000;

const written = remembering(
  (date, format, language) => dayjs.utc(date).locale(language).format(format),
  DATES_KEPT,
  (date, format, language) => language + format + date,
);

// `style` is a key of `dates.formats`. A YYYY-MM month works too.
export const formatDate = (date, style, t) => written(date, t(`dates.formats.${style}`), t.lng);

const WITH_YEAR = { short: 'shortWithYear', shortWithWeekday: 'shortFull' };

// Adds the year when it is not today's.
export const formatNearDate = (date, style, today, t) =>
  formatDate(date, yearOf(date) === yearOf(today) ? style : WITH_YEAR[style], t);

export const weekdayName = (weekday, t, style = 'weekdayShort') =>
  formatDate(addDays(A_SUNDAY, weekday), style, t);

export const monthName = (monthNumber, t, style = 'monthShort') =>
  formatDate(toDate(2023, monthNumber, 1), style, t);

// The date and time that the device's zone shows at an instant.
export function formatInstant(instant, t) {
  const moment = new Date(instant);
  return `${formatDate(localDate(moment), 'shortWithYear', t)} ${localTime(moment)}`;
}

export function relativeDay(date, today, t) {
  const days = daysApart(today, date);
  if (days === 0) return t('dates.today');
  if (days === 1) return t('dates.tomorrow');
  if (days === -1) return t('dates.yesterday');
  return days > 0 ? t('dates.inDays', { days }) : t('dates.daysAgo', { days: -days });
}
