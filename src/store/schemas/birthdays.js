import * as v from 'valibot';
import { OCCASIONS } from '../../calendar/birthdays/birthdays.js';
import { NO_REMINDER } from '../../calendar/reminders/notify.js';
import { FIRST_YEAR, LAST_YEAR } from '../../utils/dates.js';
import { id, notify, wholeNumber } from './fields.js';

export const tables = {
  birthdays: {
    label: 'birthday.title',
    key: 'id',
    groupOf: (birthday) => birthday.month,
    schema: v.strictObject({
      id,
      occasion: v.picklist(Object.keys(OCCASIONS)),
      name: v.string(),
      month: wholeNumber(1, 12),
      day: wholeNumber(1, 31),
      year: v.nullable(wholeNumber(FIRST_YEAR, LAST_YEAR)),
      relation: v.string(),
      memo: v.string(),
    }),
  },
};

export const settings = {
  birthdayNotify: { schema: notify, initial: NO_REMINDER },
};
