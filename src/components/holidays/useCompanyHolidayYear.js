import { useApp, useAppState } from '../../hooks/useApp.js';
import { yearOf } from '../../utils/dates.js';

// The year that the list shows. The form turns it to the year that it has saved to.
export function useCompanyHolidayYear() {
  const { store } = useApp();
  const year = useAppState((state) => state.companyHolidayYear ?? yearOf(state.today));
  return [year, (companyHolidayYear) => store.setState({ companyHolidayYear })];
}
