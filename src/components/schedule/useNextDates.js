import { useMemo } from 'react';
import { closuresFor } from '../../calendar/holidays/holidays.js';
import { nextDates } from '../../calendar/schedule/recurrence.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useToday } from '../../hooks/useApp.js';

export function useNextDates(schedule, kind, count) {
  const data = useCalendarData();
  const today = useToday();
  return useMemo(
    () => nextDates(schedule, today, count, closuresFor(data, kind)),
    [schedule, today, count, data, kind],
  );
}
