import { agenda } from '../../../calendar/agenda.js';
import { dayCell } from '../../../calendar/month/dayCell.js';
import { gridRange, WEEKS_SHOWN } from '../../../calendar/month/monthGrid.js';
import { range } from '../../../utils/collections.js';
import { monthOf } from '../../../utils/dates.js';
import { layWeek } from './layWeek.js';

// The 42 cells of a month, ready to draw. `context` is what `dayCell` takes.
export function layMonth(data, month, metrics, { weekStart, ...context }) {
  const { from, to } = gridRange(month, weekStart);
  const cells = agenda(data, from, to).map((day) => ({
    ...dayCell(day, context),
    inMonth: monthOf(day.date) === month,
  }));
  return range(0, WEEKS_SHOWN - 1).flatMap((week) =>
    layWeek(cells.slice(7 * week, 7 * week + 7), metrics),
  );
}
