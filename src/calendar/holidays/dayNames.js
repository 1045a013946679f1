import { holidayName } from './holidays.js';

// The lines under a cell's date. `words` always show, and `more` follows where there is room.
export const dayNames = ({ national, company }, t) =>
  [
    national && { words: holidayName(national, t), more: '', colour: 'red' },
    company && { words: t('items.companyHoliday'), more: company.name, colour: 'red' },
  ].filter(Boolean);
