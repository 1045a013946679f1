import { useEffect, useReducer, useRef } from 'react';
import { useAutosave } from './useAutosave.js';

// Autosave for a field whose stored text can also change from outside, by Undo or in another tab.
// `version` is the field's key, which then starts it over. `save` gives back the stored `{ text }`.
export function useStoredText(stored, save) {
  const known = useRef(stored);
  const [version, startOver] = useReducer((count) => count + 1, 0);
  const { change, flush, isPending } = useAutosave((typed) => {
    known.current = save(typed).text;
  });

  useEffect(() => {
    if (stored === known.current || isPending()) return;
    known.current = stored;
    startOver();
  }, [stored, isPending]);

  return { version, flush, field: { initialText: stored, onChangeText: change, onBlur: flush } };
}
