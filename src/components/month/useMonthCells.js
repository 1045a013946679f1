import { useDeferredValue, useMemo } from 'react';
import { agenda } from '../../calendar/agenda.js';
import { dayCell } from '../../calendar/dayCell.js';
import { gridRange, WEEKS_SHOWN } from '../../calendar/monthGrid.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useSetting, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { range } from '../../utils/collections.js';
import { monthOf } from '../../utils/dates.js';
import { layWeek } from './layout/layWeek.js';

function cellsOf({ month, metrics, data, weekStart, ...context }) {
  const { from, to } = gridRange(month, weekStart);
  const cells = agenda(data, from, to).map((day) => ({
    ...dayCell(day, context),
    inMonth: monthOf(day.date) === month,
  }));
  return range(0, WEEKS_SHOWN - 1).flatMap((week) =>
    layWeek(cells.slice(7 * week, 7 * week + 7), metrics),
  );
}

// The 42 cells of a month. Unless it is on show, they start as null and follow each change
// only when nothing more urgent is being drawn.
export function useMonthCells(month, metrics, isOnShow) {
  const t = useT();
  const today = useToday();
  const data = useCalendarData();
  const weekStart = useSetting('weekStart');
  const showsRokuyo = useSetting('showsRokuyo');
  const latest = useMemo(
    () => ({ month, metrics, data, weekStart, today, t, showsRokuyo }),
    [month, metrics, data, weekStart, today, t, showsRokuyo],
  );
  const deferred = useDeferredValue(latest, null);
  const source = isOnShow ? latest : deferred;
  return useMemo(() => source && cellsOf(source), [source]);
}
