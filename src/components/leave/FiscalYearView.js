import { useState } from 'react';
import { fiscalYearName, fiscalYearOf, fiscalYearSpan } from '../../calendar/leave/fiscalYear.js';
import { leaveYear } from '../../calendar/leave/leave.js';
import { useData, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { YearStepper } from '../common/controls/YearStepper.js';
import { BarLegend } from './BarLegend.js';
import { LeaveMonthRow } from './LeaveMonthRow.js';
import { YearSummary } from './YearSummary.js';

// Keeps a lone half day from filling its row.
const SHORTEST_SCALE = 3;

export function FiscalYearView() {
  const t = useT();
  const today = useToday();
  const leave = useData((data) => data.leave);
  const settings = useData((data) => data.settings);
  const [chosenYear, setChosenYear] = useState(null);
  const year = chosenYear ?? fiscalYearOf(today, settings.fiscalStartMonth);
  const summary = leaveYear({ leave, settings }, year, today);
  const scale = Math.max(SHORTEST_SCALE, ...summary.months.map(({ total }) => total));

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
      <YearSummary year={year} summary={summary} />
      <RowGroup>
        {summary.months.map((month) => (
          <LeaveMonthRow key={month.month} {...month} scale={scale} />
        ))}
      </RowGroup>
      {summary.planned > 0 && <BarLegend />}
    </>
  );
}
