import { isEveryWeeks, withWeekdays } from '../../calendar/schedule/everyWeeks.js';
import { LAST } from '../../calendar/schedule/patterns.js';
import { useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { weekdayName } from '../../i18n/formatDate.js';
import { range, toggled } from '../../utils/collections.js';
import { weekdaysFrom } from '../../utils/dates.js';
import { ToggleGrid } from './ToggleGrid.js';

const cellsOf = (values, labelOf = String) =>
  values.map((value) => ({ value, label: labelOf(value) }));

// The days of a pattern, as things to tap. Each list that the pattern has gets its grid.
export function PatternDays({ pattern, around, onChange }) {
  const t = useT();
  const weekStart = useSetting('weekStart');
  const withList = (field, list) =>
    isEveryWeeks(pattern) ? withWeekdays(pattern, list, around) : { ...pattern, [field]: list };
  const toggling = (field) => ({
    chosen: pattern[field],
    onPress: (value) => onChange(withList(field, toggled(pattern[field], value))),
  });

  return (
    <>
      {pattern.nth && (
        <ToggleGrid
          label={t('schedule.weeksOfMonth')}
          columns={6}
          cells={[
            ...cellsOf(range(1, 5), (nth) => t(`schedule.nth.${nth}`)),
            { value: LAST, label: t('schedule.nth.last') },
          ]}
          {...toggling('nth')}
        />
      )}
      {pattern.weekdays && (
        <ToggleGrid
          label={t('schedule.weekdays')}
          cells={cellsOf(weekdaysFrom(weekStart), (weekday) => weekdayName(weekday, t))}
          {...toggling('weekdays')}
        />
      )}
      {pattern.days && (
        <ToggleGrid
          label={t('schedule.types.monthDay')}
          cells={[...cellsOf(range(1, 31)), { value: LAST, label: t('schedule.lastDay'), span: 2 }]}
          {...toggling('days')}
        />
      )}
      {pattern.on && (
        <ToggleGrid
          label={t('schedule.daysOn')}
          cells={cellsOf(range(1, pattern.length))}
          {...toggling('on')}
        />
      )}
    </>
  );
}
