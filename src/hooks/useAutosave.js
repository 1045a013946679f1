import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useApp } from './useApp.js';

const PAUSE_MS = 1000;
const STEADY_TYPING_MS = 5000;

const countTyping = (store, fields) =>
  store.setState(({ typingCount }) => ({ typingCount: typingCount + fields }));

// For typed text that saves itself. Give `change` to onChangeText and `flush` to onBlur.
// `save(text)` runs only for text that was typed, so an untouched field overwrites nothing.
export function useAutosave(save) {
  const { store, device } = useApp();
  const pending = useRef(null);

  const flush = useCallback(() => {
    if (!pending.current) return;
    const { pause, deadline, write } = pending.current;
    pending.current = null;
    clearTimeout(pause);
    clearTimeout(deadline);
    write();
    countTyping(store, -1);
  }, [store]);

  function change(text) {
    const earlier = pending.current;
    clearTimeout(earlier?.pause);
    pending.current = {
      write: () => save(text),
      pause: setTimeout(flush, PAUSE_MS),
      deadline: earlier?.deadline ?? setTimeout(flush, STEADY_TYPING_MS),
    };
    if (!earlier) countTyping(store, 1);
  }

  const isPending = useCallback(() => pending.current !== null, []);

  useEffect(() => device.lifecycle.onBackground(flush), [device, flush]);
  useEffect(() => flush, [flush]);
  useFocusEffect(useCallback(() => flush, [flush]));

  return { change, flush, isPending };
}
