import { useState } from 'react';
import { fiscalYearName, fiscalYearOf, fiscalYearSpan } from '../../calendar/leave/fiscalYear.js';
import { trackingIn } from '../../calendar/leave/leave.js';
import { hasAnsweredSetUp } from '../../calendar/leave/leaveLeft.js';
import { leaveYear } from '../../calendar/leave/leaveYear.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { toDate } from '../../utils/dates.js';
import { YearStepper } from '../common/controls/YearStepper.js';
import { LinkRow } from '../common/rows/LinkRow.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { AllowanceSheet } from './AllowanceSheet.js';
import { BalanceRow } from './BalanceRow.js';
import { HourlyUse } from './HourlyUse.js';
import { LeaveMonths } from './LeaveMonths.js';
import { OtherDaysOff } from './OtherDaysOff.js';
import { YearSummary } from './YearSummary.js';

export function FiscalYearView({ data, onShowBalance }) {
  const t = useT();
  const today = useToday();
  const { settings } = data;
  const [chosenYear, setChosenYear] = useState(null);
  const [editing, setEditing] = useState(false);
  const year = chosenYear ?? fiscalYearOf(today, settings.fiscalStartMonth);
  const summary = leaveYear(data, year, today);
  const isTracked = trackingIn(settings) !== null;

  const allowanceRow = summary.allowance === null && (
    <Row
      look={{ icon: 'calculator-outline' }}
      title={t('leave.allowance.title')}
      detail={t('leave.allowance.invitation')}
      onPress={() => setEditing(true)}
    />
  );
  const setUpRow = !hasAnsweredSetUp(settings) && (
    <LinkRow
      href="/leave/tracking"
      icon="hourglass-outline"
      title={t('leave.setUp.start')}
      detail={t('leave.setUp.invitation')}
    />
  );

  // Where grants give the balance, the allowance is of little use and waits at the end.
  return (
    <>
      <YearStepper
        year={year}
        title={fiscalYearName(year, t)}
        detail={fiscalYearSpan(year, settings.fiscalStartMonth, t)}
        previousLabel={t('leave.year.previous')}
        nextLabel={t('leave.year.next')}
        onChange={setChosenYear}
      />
      <YearSummary summary={summary} onEditAllowance={() => setEditing(true)} />
      {isTracked && (
        <RowGroup>
          <BalanceRow data={data} onPress={onShowBalance} />
        </RowGroup>
      )}
      {!isTracked && (allowanceRow || setUpRow) && (
        <RowGroup>
          {allowanceRow}
          {setUpRow}
        </RowGroup>
      )}
      <LeaveMonths months={summary.months} />
      {!isTracked && <HourlyUse data={data} date={toDate(year, settings.fiscalStartMonth, 1)} />}
      <OtherDaysOff others={summary.others} />
      {isTracked && allowanceRow && <RowGroup>{allowanceRow}</RowGroup>}
      {editing && (
        <AllowanceSheet year={year} days={summary.allowance} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
