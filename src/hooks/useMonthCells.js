import { useEffect, useMemo } from 'react';
import { agenda } from '../calendar/agenda.js';
import { dayCell } from '../calendar/dayCell.js';
import { gridRange } from '../calendar/monthGrid.js';
import { addMonths } from '../utils/dates.js';
import { remembering } from '../utils/remembering.js';
import { useCalendarData } from './useAgenda.js';
import { useSetting, useToday } from './useApp.js';
import { useT } from './useT.js';

const MONTHS_KEPT = 12;
const PREPARE_AFTER_MS = 100;

// Gives `cellsOf(month)`. The months around the one on show are worked out before they are asked for.
export function useMonthCells(monthOnShow) {
  const t = useT();
  const today = useToday();
  const data = useCalendarData();
  const weekStart = useSetting('weekStart');

  const cellsOf = useMemo(() => {
    function workOut(month) {
      const { from, to } = gridRange(month, weekStart);
      return agenda(data, from, to).map((day) => dayCell(day, today, t));
    }
    return remembering(workOut, MONTHS_KEPT);
  }, [data, t, today, weekStart]);

  useEffect(() => {
    const prepare = () => [-1, 1].forEach((step) => cellsOf(addMonths(monthOnShow, step)));
    const timer = setTimeout(prepare, PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [cellsOf, monthOnShow]);

  return cellsOf;
}
