import { BirthdayForm } from '../../src/components/birthday/BirthdayForm.js';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { useRouteRecord } from '../../src/hooks/useRouteRecord.js';

export default function BirthdayFormRoute() {
  const { record, isMissing } = useRouteRecord('birthdays');
  return isMissing ? <NotFound /> : <BirthdayForm key={record?.id} birthday={record} />;
}
