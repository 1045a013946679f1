import { useMemo } from 'react';
import { closuresFor } from '../../calendar/holidays/holidays.js';
import { datesSetByHand } from '../../calendar/schedule/dateLists.js';
import { withDraft } from '../../calendar/schedule/withDraft.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useToday } from '../../hooks/useApp.js';

// What Save would store, as `withDraft` gives it, and the dates that a list opens with `ticked`.
export function useDraftOutcome({ value, kind, record, stored, renames }) {
  const data = useCalendarData();
  const today = useToday();
  return useMemo(() => {
    const closures = closuresFor(data, kind, record);
    const outcome = withDraft(stored, value, { today, closures, renames });
    const gone = new Set(outcome.dropsStrays ? outcome.strays : []);
    const ticked = [...(stored ? datesSetByHand(stored, closures) : []), ...(value.keeps ?? [])];
    return { ...outcome, closures, ticked: ticked.filter((date) => !gone.has(date)) };
  }, [data, today, value, kind, record, stored, renames]);
}
