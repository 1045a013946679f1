import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { agenda, agendaSources } from '../calendar/agenda.js';
import { useApp, useData } from './useApp.js';

// The data as it was when something on the calendar last changed. Saving a memo does not renew it.
export function useCalendarData() {
  const { store } = useApp();
  const sources = useData(useShallow(agendaSources));
  return useMemo(() => sources && store.data(), [sources, store]);
}

export function useAgenda(from, to) {
  const data = useCalendarData();
  return useMemo(() => agenda(data, from, to), [data, from, to]);
}

export const useDay = (date) => useAgenda(date, date)[0];
