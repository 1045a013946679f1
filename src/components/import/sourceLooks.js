import { KINDS } from '../../calendar/kinds/index.js';

export const SOURCE_LOOKS = {
  garbageTable: KINDS.garbage.look,
  calendar: { icon: 'calendar', colour: 'blue' },
  holidayList: KINDS.companyHoliday.look,
};
