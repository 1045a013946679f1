import { reminderPlan } from '../../src/calendar/reminders/reminderPlan.js';
import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { translatorFor } from '../../src/i18n/index.js';
import { localDate, localTime } from '../../src/utils/dates.js';
import { dataOf } from './records.js';

export const EVENING = { dayBefore: '20:00', sameDay: null };
export const MORNING = { dayBefore: null, sameDay: '07:00' };
export const OPEN_APP = '\nOpen Tsukimekuri to keep reminders coming.';

export const on = (...dates) => scheduleOf([{ type: 'dates', dates }]);
export const minuteOf = (at) => `${localDate(new Date(at))} ${localTime(new Date(at))}`;

export const planOf = (
  contents,
  { now = '2027-01-07T10:00', capacity = 500, language = 'en' } = {},
) =>
  reminderPlan(dataOf(contents), {
    now: new Date(now).getTime(),
    capacity,
    t: translatorFor(language),
  });

export const linesOf = (...given) =>
  planOf(...given).map(({ at, body }) => `${minuteOf(at)} ${body.replace(OPEN_APP, '')}`);
