import { NotFound } from '../../../src/components/common/screens/NotFound.js';
import { CompanyHolidayForm } from '../../../src/components/holidays/CompanyHolidayForm.js';
import { useRouteRecord } from '../../../src/hooks/useRouteRecord.js';

export default function CompanyHolidayFormRoute() {
  const { record, isMissing } = useRouteRecord('companyHolidays');
  return isMissing ? <NotFound /> : <CompanyHolidayForm key={record?.date} holiday={record} />;
}
