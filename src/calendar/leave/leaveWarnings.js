import { formatDate } from '../../i18n/formatDate.js';
import { dayOffKind } from '../holidays/daysOff.js';
import { hourlyUse } from './hourlyLeave.js';
import { dayHoursOn, fitsTheDay } from './lengths.js';

function capWarning(data, date, t) {
  const { from, used, cap } = hourlyUse(data, date);
  const values = { used, cap, from: formatDate(from, 'shortWithYear', t) };
  return used > cap && t('leave.field.overCap', values);
}

// What is odd about a day's leave. None of it stops the leave from counting.
export function leaveWarnings(data, leave, t) {
  const dayOff = dayOffKind(data, leave.date);
  const dayHours = dayHoursOn(data.settings.hourlyLeave.workHours, leave.date);
  return [
    dayOff && t(`leave.field.dayOff.${dayOff}`),
    leave.hours > 0 && capWarning(data, leave.date, t),
    !fitsTheDay(leave, dayHours) && t('leave.field.overDay'),
  ].filter(Boolean);
}
