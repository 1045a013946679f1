import { KIND_LOOKS } from '../common/kindLooks.js';

export const SOURCE_LOOKS = {
  garbageTable: KIND_LOOKS.garbage,
  calendar: { icon: 'calendar', colour: 'blue' },
  holidayList: KIND_LOOKS.companyHoliday,
};
