import { useLocalSearchParams } from 'expo-router';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { RuleForm } from '../../src/components/rule/RuleForm.js';
import { useRouteRecord } from '../../src/hooks/useRouteRecord.js';

export default function RuleFormRoute() {
  const { kind } = useLocalSearchParams();
  const { record, isMissing } = useRouteRecord('rules');
  if (isMissing) return <NotFound />;
  return (
    <RuleForm key={record?.id ?? kind} rule={record} kind={kind === 'duty' ? 'duty' : 'garbage'} />
  );
}
