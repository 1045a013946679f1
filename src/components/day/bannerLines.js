import { eraYear } from '../../calendar/almanac/era.js';
import { rokuyoOn } from '../../calendar/almanac/rokuyo.js';
import { seasonalNames } from '../../calendar/almanac/seasons.js';
import { daysOffAround, nationalHolidayAfter } from '../../calendar/holidays/daysOff.js';
import { holidayName, holidayNames } from '../../calendar/holidays/holidayText.js';
import { formatDate, relativeDay } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { nthOf, yearOf } from '../../utils/dates.js';

function outlookOf(data, date, t) {
  const run = daysOffAround(data, date);
  if (run) return t('day.inBreak', { day: run.day, days: run.length });
  const next = nationalHolidayAfter(data, date);
  if (!next) return '';
  return t('day.nextHoliday', {
    date: formatDate(next.date, 'short', t),
    name: holidayName(next, t),
  });
}

// What Day's banner says that neither the title nor the rows below do.
export function bannerLines(day, { data, settings, today, t }) {
  const { date } = day;
  const holidays = joinDetails(holidayNames(day, t), t);
  const when = relativeDay(date, today, t);
  const nthWeekday = t('day.nthWeekday', {
    nth: t(`schedule.nth.${nthOf(date)}`),
    weekday: formatDate(date, 'weekday', t),
  });
  const year = yearOf(date) !== yearOf(today) && formatDate(date, 'year', t);
  const era = settings.showsEra && eraYear(date, t);
  return {
    eyebrow: joinDetails([year, era, nthWeekday, holidays && when], t),
    headline: holidays || when,
    almanac: settings.showsRokuyo
      ? joinDetails([rokuyoOn(date), ...seasonalNames(date, t)], t)
      : '',
    outlook: outlookOf(data, date, t),
  };
}
