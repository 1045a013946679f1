import { Redirect, useLocalSearchParams } from 'expo-router';
import { itemLink } from '../../src/calendar/items.js';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { RuleForm } from '../../src/components/rule/RuleForm.js';
import { useRouteRecord } from '../../src/hooks/useRouteRecord.js';

export default function RuleFormRoute() {
  const { kind } = useLocalSearchParams();
  const { record, isMissing } = useRouteRecord('rules');
  if (isMissing) return <NotFound />;
  if (record?.rota || record?.shift) return <Redirect href={itemLink({ kind: 'duty', record })} />;
  return (
    <RuleForm key={record?.id ?? kind} rule={record} kind={kind === 'duty' ? 'duty' : 'garbage'} />
  );
}
