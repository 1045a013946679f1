import { useRouter } from 'expo-router';
import { Headline } from '../../src/components/common/display/Headline.js';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { RuleList } from '../../src/components/rule/RuleList.js';
import { useData } from '../../src/hooks/useApp.js';
import { useT } from '../../src/hooks/useT.js';

export default function FixedEventsRoute() {
  const t = useT();
  const router = useRouter();
  const isEmpty = useData((data) => data.rules.size === 0);
  const add = { label: t('rule.add'), onPress: () => router.navigate('/rule/form') };
  return (
    <Screen title={t('rule.title')} addAction={add}>
      {isEmpty && (
        <Headline icon="repeat" title={t('rule.empty.title')} message={t('rule.empty.message')} />
      )}
      <RuleList />
    </Screen>
  );
}
