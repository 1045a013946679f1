import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useApp } from './useApp.js';

const PAUSE_MS = 1000;

// For typed text that saves itself. Give `change` to onChangeText and `flush` to onBlur.
// `save(text)` runs only for text that was typed, so an untouched field overwrites nothing.
export function useAutosave(save) {
  const { lifecycle } = useApp().device;
  const pending = useRef(null);

  const flush = useCallback(() => {
    if (!pending.current) return;
    const { timer, write } = pending.current;
    pending.current = null;
    clearTimeout(timer);
    write();
  }, []);

  function change(text) {
    clearTimeout(pending.current?.timer);
    pending.current = { write: () => save(text), timer: setTimeout(flush, PAUSE_MS) };
  }

  const isPending = useCallback(() => pending.current !== null, []);

  useEffect(() => lifecycle.onBackground(flush), [lifecycle, flush]);
  useEffect(() => flush, [flush]);
  useFocusEffect(useCallback(() => flush, [flush]));

  return { change, flush, isPending };
}
