import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { companyBreakAt } from '../../../src/calendar/holidays/companyBreaks.js';
import { NotFound } from '../../../src/components/common/screens/NotFound.js';
import { CompanyHolidayForm } from '../../../src/components/holidays/CompanyHolidayForm.js';
import { useApp } from '../../../src/hooks/useApp.js';
import { isDate } from '../../../src/utils/dates.js';

// `?id=` names a holiday, with `date` for a later year of it. `?date=` alone is a working day.
export default function CompanyHolidayFormRoute() {
  const { store } = useApp();
  const { id, date } = useLocalSearchParams();
  // As it was on opening, so that deleting it does not flash "not found" on the way out.
  const companyBreak = useMemo(() => {
    const day = { id, date: date ?? store.data().companyHolidays.get(id)?.date };
    return isDate(day.date) ? companyBreakAt(store.data(), day) : undefined;
  }, [store, id, date]);
  if ((id ?? date) !== undefined && !companyBreak) return <NotFound />;
  return <CompanyHolidayForm key={`${id} ${date}`} companyBreak={companyBreak} />;
}
