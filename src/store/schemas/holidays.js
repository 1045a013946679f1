import * as v from 'valibot';
import { FIRST_YEAR, LAST_YEAR, monthDayOf } from '../../utils/dates.js';
import { date, id, instant, wholeNumber } from './fields.js';

const year = wholeNumber(FIRST_YEAR, LAST_YEAR);

export const tables = {
  // One for each date and name, so a date can have several.
  companyHolidays: {
    label: 'items.kinds.companyHolidays',
    key: 'id',
    groupOf: (holiday) => monthDayOf(holiday.date),
    schema: v.strictObject({
      id,
      date,
      name: v.string(),
      yearly: v.nullable(
        v.strictObject({ lastYear: v.nullable(year), skippedYears: v.array(year) }),
      ),
    }),
  },
  // Weekend days and holidays on which the company works.
  workingDays: {
    label: 'holidays.working.title',
    since: 2,
    key: 'date',
    schema: v.strictObject({ date }),
  },
  // A year that the feed has replaced. All other years come from the bundled holidays.
  holidayYears: {
    isIncidental: true,
    key: 'year',
    schema: v.strictObject({
      year,
      holidays: v.array(v.strictObject({ date, name: v.string(), nameJa: v.string() })),
    }),
  },
};

export const settings = {
  holidaysUpdatedAt: { schema: v.nullable(instant), initial: null, isIncidental: true },
};
