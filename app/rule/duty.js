import { useRouter } from 'expo-router';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { DutyChoices } from '../../src/components/duty/DutyChoices.js';
import { useT } from '../../src/hooks/useT.js';

export default function DutyRoute() {
  const t = useT();
  const router = useRouter();
  // The choice takes this screen's place, so that saving leads back to where the user began.
  return (
    <Screen title={t('duty.title')}>
      <DutyChoices onChoose={(href) => router.replace(href)} />
    </Screen>
  );
}
