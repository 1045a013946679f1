import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback } from 'react';

export const SetLowContext = createContext(null);

// For a screen with controls where a toast stands. While it is on top, toasts go to the very bottom.
export function LowToasts() {
  const setLow = use(SetLowContext);
  useFocusEffect(
    useCallback(() => {
      setLow(true);
      return () => setLow(false);
    }, [setLow]),
  );
  return null;
}
