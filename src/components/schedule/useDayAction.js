import { useState } from 'react';
import { useAnnounce } from '../../hooks/useFeedback.js';

// `finish(message, result)` ends a change to one day: with a toast and Undo, or with its `error`.
export function useDayAction(onDone) {
  const announce = useAnnounce();
  const [error, setError] = useState(null);

  function finish(message, { errors, undo }) {
    setError(errors?.general ?? null);
    if (errors) return;
    onDone?.();
    if (undo) announce(message, { undo });
  }

  return { finish, error };
}
