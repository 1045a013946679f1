import { agenda } from '../../../calendar/agenda.js';
import { dayCell } from '../../../calendar/month/dayCell.js';
import { gridRange, WEEKS_SHOWN } from '../../../calendar/month/monthGrid.js';
import { range } from '../../../utils/collections.js';
import { monthOf } from '../../../utils/dates.js';
import { layWeek } from './layWeek.js';

// The 42 cells of a month, whatever their size. `context` is what `dayCell` takes.
export function monthCells(data, month, { weekStart, ...context }) {
  const { from, to } = gridRange(month, weekStart);
  return agenda(data, from, to).map((day) => ({
    ...dayCell(day, context),
    inMonth: monthOf(day.date) === month,
  }));
}

// Those cells, ready to draw.
export const layMonth = (cells, metrics) =>
  range(0, WEEKS_SHOWN - 1).flatMap((week) =>
    layWeek(cells.slice(7 * week, 7 * week + 7), metrics),
  );
