import { useMemo } from 'react';
import { eventTypesInOrder } from '../../services/events/eventTypes.js';
import { useData } from '../../hooks/useApp.js';

export function useEventTypes() {
  const table = useData((data) => data.eventTypes);
  return useMemo(() => eventTypesInOrder(table), [table]);
}
