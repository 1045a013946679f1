import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { ShiftForm } from '../../src/components/roster/ShiftForm.js';
import { useRouteRecord } from '../../src/hooks/useRouteRecord.js';

export default function ShiftRoute() {
  const { record, isMissing } = useRouteRecord('rules');
  if (isMissing || record?.shift === null) return <NotFound />;
  return <ShiftForm key={record?.id} rule={record} />;
}
