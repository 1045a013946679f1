import { WORKING_DAY_LOOK } from '../holidays/holidays.js';
import { allDatedItems, linkToDay } from './parts.js';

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
  widgetName: null,
  series: null,
  reminder: null,
  search: null,
  exported: {
    items: ({ workingDays }) => allDatedItems('workingDay', workingDays),
  },
  home: null,
};
