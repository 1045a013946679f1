import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useApp } from './useApp.js';

// The record that `?id=` names, as it was when the screen opened, so that deleting it
// does not flash "not found" on the way out.
export function useRouteRecord(kind) {
  const { store } = useApp();
  const { id } = useLocalSearchParams();
  const record = useMemo(() => store.data()[kind].get(id), [store, kind, id]);
  return { record, isMissing: id !== undefined && record === undefined };
}
