import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { agenda, calendarTables } from '../calendar/agenda.js';
import { useData, useSetting } from './useApp.js';

// The part of the data that the calendar depends on. Saving a memo does not change it.
export function useCalendarData() {
  const tables = useData(useShallow(calendarTables));
  const yearEndBreak = useSetting('yearEndBreak');
  return useMemo(() => ({ ...tables, settings: { yearEndBreak } }), [tables, yearEndBreak]);
}

export function useAgenda(from, to) {
  const data = useCalendarData();
  return useMemo(() => agenda(data, from, to), [data, from, to]);
}

export const useDay = (date) => useAgenda(date, date)[0];
