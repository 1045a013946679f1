import { FIXED_LOOKS } from '../../calendar/itemLook.js';

export const SOURCE_LOOKS = {
  garbageTable: { icon: 'trash-bin', colour: 'orange' },
  calendar: { icon: 'calendar', colour: 'blue' },
  holidayList: FIXED_LOOKS.companyHoliday,
};
