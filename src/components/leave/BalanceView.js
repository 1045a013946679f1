import { useRouter } from 'expo-router';
import {
  fiveDayGoals,
  lacksEarlyRecords,
  leaveBalance,
} from '../../calendar/leave/leaveBalance.js';
import { useData, useToday } from '../../hooks/useApp.js';
import { useLeaveGrants } from './useLeaveGrants.js';
import { useT } from '../../hooks/useT.js';
import { AppText } from '../common/display/AppText.js';
import { Notice } from '../common/display/Notice.js';
import { SummaryCard } from '../common/display/SummaryCard.js';
import { FiveDayGoal } from './FiveDayGoal.js';
import { GrantList } from './GrantList.js';
import { LapseList } from './LapseList.js';
import { TrackingRows } from './TrackingRows.js';

export function BalanceView({ tracking }) {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const grants = useLeaveGrants();
  const leaveDays = useData((data) => data.leave).all();
  const account = { grants, leaveDays, payslip: tracking.payslip };
  const { balance, carriedOver, planned, lapses } = leaveBalance(account, today);
  const openSetUp = () => router.navigate('/leave/tracking');
  const openPayslip = () => router.navigate('/leave/tracking?start=payslip');

  return (
    <>
      <SummaryCard
        figures={[
          { label: t('leave.balance.today'), value: balance, negative: balance < 0 },
          { label: t('leave.balance.carriedOver'), value: carriedOver, negative: carriedOver < 0 },
        ]}
      >
        {planned > 0 && (
          <AppText size="small" colour="onSummarySecondary">
            {t('leave.balance.planned', { count: planned })}
          </AppText>
        )}
      </SummaryCard>
      {balance < 0 && (
        <Notice tone="warning" message={t('leave.balance.overdrawn', { count: -balance })} />
      )}
      {lacksEarlyRecords(account, today) && (
        <Notice
          message={t('leave.balance.earlyRecords')}
          action={{ label: t('leave.tracking.fromPayslip'), onPress: openPayslip }}
        />
      )}
      {fiveDayGoals(account, today).map((goal) => (
        <FiveDayGoal key={goal.grant.id} {...goal} />
      ))}
      <LapseList lapses={lapses} />
      <GrantList grants={grants} payslip={tracking.payslip} />
      <TrackingRows tracking={tracking} onPress={openSetUp} onPressPayslip={openPayslip} />
    </>
  );
}
