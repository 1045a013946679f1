import { useMemo } from 'react';
import { useData } from '../../hooks/useApp.js';
import { eventTypesInOrder } from '../../services/events/eventTypes.js';

export function useEventTypes() {
  const table = useData((data) => data.eventTypes);
  return useMemo(() => eventTypesInOrder(table), [table]);
}
