import { dayHoursOn, inDays, isNothing } from '../../calendar/leave/lengths.js';
import { useSetting } from '../../hooks/useApp.js';
import { lastOfMonth } from '../../utils/dates.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { BarLegend } from './BarLegend.js';
import { LeaveMonthRow } from './LeaveMonthRow.js';

// Keeps a lone half day from filling its row.
const SHORTEST_SCALE = 3;

export function LeaveMonths({ months }) {
  const { workHours } = useSetting('hourlyLeave');
  const bars = months.map(({ month, taken, planned }) => {
    const dayHours = dayHoursOn(workHours, lastOfMonth(month));
    return { taken: inDays(taken, dayHours), planned: inDays(planned, dayHours) };
  });
  const scale = Math.max(SHORTEST_SCALE, ...bars.map(({ taken, planned }) => taken + planned));
  const hasHours = months.some(({ total }) => total.hours > 0);
  return (
    <>
      <RowGroup>
        {months.map((month, index) => (
          <LeaveMonthRow
            key={month.month}
            {...month}
            bar={{ ...bars[index], scale }}
            hasWideTotal={hasHours}
          />
        ))}
      </RowGroup>
      {months.some(({ planned }) => !isNothing(planned)) && <BarLegend />}
    </>
  );
}
