import { LAST } from '../../calendar/schedule/patterns.js';
import { useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { weekdayName } from '../../i18n/formatDate.js';
import { optionsOf, range } from '../../utils/collections.js';
import { weekdaysFrom } from '../../utils/dates.js';
import { ToggleGrid } from './ToggleGrid.js';

export function WeekdayGrid(props) {
  const t = useT();
  const weekdays = weekdaysFrom(useSetting('weekStart'));
  return (
    <ToggleGrid cells={optionsOf(weekdays, (weekday) => weekdayName(weekday, t))} {...props} />
  );
}

// Which of a weekday's dates in the month: the 1st to the 5th, and the last.
export function NthGrid(props) {
  const t = useT();
  const cells = optionsOf([...range(1, 5), LAST], (nth) =>
    t(`schedule.nth.${nth === LAST ? 'last' : nth}`),
  );
  return <ToggleGrid label={t('schedule.weeksOfMonth')} cells={cells} {...props} />;
}
