import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useApp } from './useApp.js';

// The record that `?id=` names, as it was when the screen opened, so that deleting it
// does not flash "not found" on the way out.
export function useRouteRecord(table) {
  const { store } = useApp();
  const { id } = useLocalSearchParams();
  const record = useMemo(() => store.data()[table].get(id), [store, table, id]);
  return { record, isMissing: id !== undefined && record === undefined };
}
