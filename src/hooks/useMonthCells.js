import { useMemo } from 'react';
import { dayCell } from '../calendar/dayCell.js';
import { gridRange } from '../calendar/monthGrid.js';
import { useAgenda } from './useAgenda.js';
import { useSetting, useToday } from './useApp.js';
import { useT } from './useT.js';

export function useMonthCells(month) {
  const t = useT();
  const today = useToday();
  const { from, to } = gridRange(month, useSetting('weekStart'));
  const days = useAgenda(from, to);
  return useMemo(() => days.map((day) => dayCell(day, today, t)), [days, today, t]);
}
