import { isEveryWeeks, withWeekdays } from '../../calendar/schedule/everyWeeks.js';
import { LAST } from '../../calendar/schedule/patterns.js';
import { useT } from '../../hooks/useT.js';
import { optionsOf, range, toggled } from '../../utils/collections.js';
import { ToggleGrid } from './ToggleGrid.js';
import { NthGrid, WeekdayGrid } from './WeekGrids.js';

// The days of a pattern, as things to tap. Each list that the pattern has gets its grid.
export function PatternDays({ pattern, around, onChange }) {
  const t = useT();
  const withList = (field, list) =>
    isEveryWeeks(pattern) ? withWeekdays(pattern, list, around) : { ...pattern, [field]: list };
  const toggling = (field) => ({
    chosen: pattern[field],
    onPress: (value) => onChange(withList(field, toggled(pattern[field], value))),
  });

  return (
    <>
      {pattern.nth && <NthGrid columns={6} {...toggling('nth')} />}
      {pattern.weekdays && <WeekdayGrid label={t('schedule.weekdays')} {...toggling('weekdays')} />}
      {pattern.days && (
        <ToggleGrid
          label={t('schedule.types.monthDay')}
          cells={[
            ...optionsOf(range(1, 31)),
            { value: LAST, label: t('schedule.lastDay'), span: 2 },
          ]}
          {...toggling('days')}
        />
      )}
      {pattern.on && (
        <ToggleGrid
          label={t('schedule.daysOn')}
          cells={optionsOf(range(1, pattern.length))}
          {...toggling('on')}
        />
      )}
    </>
  );
}
