import { useDeferredValue, useMemo } from 'react';
import { agenda } from '../../calendar/agenda.js';
import { dayCell } from '../../calendar/dayCell.js';
import { gridRange } from '../../calendar/monthGrid.js';
import { monthOf } from '../../utils/dates.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useSetting, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';

function cellsOf({ month, data, weekStart, today, t }) {
  const { from, to } = gridRange(month, weekStart);
  return agenda(data, from, to).map((day) => ({
    ...dayCell(day, today, t),
    inMonth: monthOf(day.date) === month,
  }));
}

// The 42 cells of a month. Unless it is on show, they start as null and follow each change
// only when nothing more urgent is being drawn.
export function useMonthCells(month, onShow) {
  const t = useT();
  const today = useToday();
  const data = useCalendarData();
  const weekStart = useSetting('weekStart');
  const latest = useMemo(
    () => ({ month, data, weekStart, today, t }),
    [month, data, weekStart, today, t],
  );
  const deferred = useDeferredValue(latest, null);
  const source = onShow ? latest : deferred;
  return useMemo(() => source && cellsOf(source), [source]);
}
