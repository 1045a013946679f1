import { useRouter } from 'expo-router';
import { useState } from 'react';
import { trackingIn } from '../../src/calendar/leave/leave.js';
import { hasAnsweredSetUp } from '../../src/calendar/leave/leaveLeft.js';
import { Segmented } from '../../src/components/common/controls/Segmented.js';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { BalanceView } from '../../src/components/leave/BalanceView.js';
import { FiscalYearView } from '../../src/components/leave/FiscalYearView.js';
import { useLeaveData } from '../../src/components/leave/useLeaveData.js';
import { useT } from '../../src/hooks/useT.js';
import { optionsOf } from '../../src/utils/collections.js';

const VIEWS = ['year', 'balance'];

export default function LeaveSummaryRoute() {
  const t = useT();
  const router = useRouter();
  const data = useLeaveData();
  const isTracked = trackingIn(data.settings) !== null;
  // It opens on the fiscal year. Only someone who sets grants up from here goes on to the balance.
  const [view, setView] = useState(isTracked ? 'year' : 'balance');
  const setUp = {
    icon: 'options-outline',
    label: t('leave.setUp.title'),
    onPress: () => router.navigate('/leave/tracking'),
  };

  // The key returns the screen to its top when tracking starts or stops.
  return (
    <Screen
      key={isTracked}
      title={t('leave.title')}
      headerAction={hasAnsweredSetUp(data.settings) && setUp}
    >
      {isTracked && (
        <Segmented
          tabs
          label={t('leave.title')}
          options={optionsOf(VIEWS, (value) => t(`leave.views.${value}`))}
          value={view}
          onChange={setView}
        />
      )}
      {isTracked && view === 'balance' ? (
        <BalanceView data={data} />
      ) : (
        <FiscalYearView data={data} onShowBalance={() => setView('balance')} />
      )}
    </Screen>
  );
}
