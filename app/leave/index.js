import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Row } from '../../src/components/common/rows/Row.js';
import { RowGroup } from '../../src/components/common/rows/RowGroup.js';
import { Screen } from '../../src/components/common/screens/Screen.js';
import { Segmented } from '../../src/components/common/controls/Segmented.js';
import { BalanceView } from '../../src/components/leave/BalanceView.js';
import { FiscalYearView } from '../../src/components/leave/FiscalYearView.js';
import { useSetting } from '../../src/hooks/useApp.js';
import { useT } from '../../src/hooks/useT.js';

const VIEWS = ['balance', 'year'];

export default function LeaveSummaryRoute() {
  const t = useT();
  const router = useRouter();
  const tracking = useSetting('leaveTracking');
  const [view, setView] = useState('balance');

  // The key returns the screen to its top when tracking starts or stops.
  return (
    <Screen key={Boolean(tracking)} title={t('leave.title')}>
      {tracking && (
        <Segmented
          tabs
          label={t('leave.title')}
          options={VIEWS.map((value) => ({ value, label: t(`leave.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {tracking && view === 'balance' ? <BalanceView tracking={tracking} /> : <FiscalYearView />}
      {!tracking && (
        <RowGroup>
          <Row
            look={{ icon: 'hourglass-outline' }}
            title={t('leave.tracking.title')}
            detail={t('leave.tracking.invitation')}
            onPress={() => router.navigate('/leave/tracking')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
