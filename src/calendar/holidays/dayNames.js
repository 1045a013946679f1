import { holidayName } from './holidays.js';

// The lines under a cell's date. `words` always show, and `more` follows where there is room.
export const dayNames = ({ national, company, isWorking }, t) =>
  [
    national && { words: holidayName(national, t), more: '', colour: 'red' },
    company && {
      words: t('holidays.selfSet'),
      more: company.names.join(t('common.comma')),
      colour: 'red',
    },
    isWorking && { words: t('holidays.working.mark'), more: '', colour: 'secondary' },
  ].filter(Boolean);
