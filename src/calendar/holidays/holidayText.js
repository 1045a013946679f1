export const holidayName = (holiday, t) => (t.lng === 'ja' ? holiday.nameJa : holiday.name);

// A company holiday on a national holiday gives both names, and a working day says so last.
export function holidayNames({ national, company, isWorking }, t) {
  const name = company?.names.join(t('common.comma'));
  return [
    national && holidayName(national, t),
    name ? t('holidays.namedSelfSet', { name }) : company && t('holidays.selfSet'),
    isWorking && t('holidays.working.name'),
  ].filter(Boolean);
}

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
