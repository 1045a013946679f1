import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { RotaForm } from '../../src/components/rota/RotaForm.js';
import { useRouteRecord } from '../../src/hooks/useRouteRecord.js';

export default function RotaRoute() {
  const { record, isMissing } = useRouteRecord('rules');
  if (isMissing || record?.rota === null) return <NotFound />;
  return <RotaForm key={record?.id} rule={record} />;
}
