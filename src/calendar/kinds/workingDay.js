import { WORKING_DAY_LOOK } from '../holidays/holidays.js';
import { linkToDay } from './parts.js';

// Like a company holiday, it marks the day itself.
export const workingDay = {
  label: 'holidays.working.title',
  look: WORKING_DAY_LOOK,
  reads: null,
  itemsIn: null,
  lookOf: () => WORKING_DAY_LOOK,
  marker: null,
  title: (_, t) => t('holidays.working.name'),
  details: () => [],
  link: linkToDay,
  reminder: null,
  search: null,
  exported: {
    items: ({ workingDays }) =>
      workingDays.all().map((record) => ({ kind: 'workingDay', date: record.date, record })),
  },
  home: null,
};
