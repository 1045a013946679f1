import { useRouter } from 'expo-router';
import { fiveDayGoals } from '../../calendar/leave/fiveDays.js';
import { accountOf, lacksEarlyRecords, leaveBalance } from '../../calendar/leave/leaveBalance.js';
import { lengthText } from '../../calendar/leave/leaveText.js';
import { isOwed, sizeOf } from '../../calendar/leave/lengths.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { grantsIn } from '../../services/leave/leaveGrants.js';
import { Notice } from '../common/display/Notice.js';
import { BalanceBanner } from './BalanceBanner.js';
import { BalanceTiles } from './BalanceTiles.js';
import { FiveDayGoal } from './FiveDayGoal.js';
import { GrantList } from './GrantList.js';
import { HourlyUse } from './HourlyUse.js';
import { LapseList } from './LapseList.js';
import { TrackingRows } from './TrackingRows.js';

export function BalanceView({ data }) {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const account = accountOf(data, today);
  const summary = leaveBalance(account, today);
  const isUncertain = lacksEarlyRecords(account, today);
  const openSetUp = () => router.navigate('/leave/tracking');
  const openPayslip = () => router.navigate('/leave/tracking?start=payslip');

  return (
    <>
      <BalanceBanner {...summary} />
      <BalanceTiles carriedOver={summary.carriedOver} grants={account.grants} />
      {isOwed(summary.balance) && (
        <Notice
          tone="warning"
          message={t('leave.balance.overdrawn', { length: lengthText(sizeOf(summary.balance), t) })}
        />
      )}
      {isUncertain && (
        <Notice
          message={t('leave.balance.earlyRecords')}
          action={{ label: t('leave.tracking.fromPayslip'), onPress: openPayslip }}
        />
      )}
      {fiveDayGoals(account, data.settings.hourlyLeave, today).map((goal) => (
        <FiveDayGoal key={goal.grant.id} {...goal} />
      ))}
      <HourlyUse data={data} date={today} />
      <LapseList
        lapses={summary.lapses}
        lapsed={isUncertain ? null : summary.lapsed}
        spendsNewest={account.spendsNewest}
      />
      <GrantList grants={grantsIn(data, today)} payslip={account.payslip} />
      <TrackingRows tracking={account} onPress={openSetUp} onPressPayslip={openPayslip} />
    </>
  );
}
