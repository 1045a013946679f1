import * as v from 'valibot';
import { FIRST_YEAR, LAST_YEAR } from '../../utils/dates.js';
import { date, instant, wholeNumber } from './fields.js';

export const tables = {
  companyHolidays: {
    label: 'items.kinds.companyHolidays',
    key: 'date',
    schema: v.strictObject({ date, name: v.string() }),
  },
  // A year that the feed has replaced. All other years come from the bundled holidays.
  holidayYears: {
    isIncidental: true,
    key: 'year',
    schema: v.strictObject({
      year: wholeNumber(FIRST_YEAR, LAST_YEAR),
      holidays: v.array(v.strictObject({ date, name: v.string(), nameJa: v.string() })),
    }),
  },
};

export const settings = {
  holidaysUpdatedAt: { schema: v.nullable(instant), initial: null, isIncidental: true },
};
