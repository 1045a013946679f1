import { useMemo } from 'react';
import { grantsOf } from '../../calendar/leave/leaveGrants.js';
import { useData, useSetting, useToday } from '../../hooks/useApp.js';

// Null while grants are not tracked.
export function useLeaveGrants() {
  const today = useToday();
  const tracking = useSetting('leaveTracking');
  const stored = useData((data) => data.leaveGrants);
  return useMemo(
    () => tracking && grantsOf(tracking, stored.all(), today),
    [tracking, stored, today],
  );
}
