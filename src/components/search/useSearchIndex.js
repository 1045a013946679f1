import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { createSearchIndex, SEARCHED_KINDS } from '../../calendar/search/search.js';
import { useApp, useData, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';

// Search stays mounted beneath a result that was opened, and must not follow each change there.
function useDataWhileFocused() {
  const { store } = useApp();
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(store.data);
  const data = useData((current) => (isFocused ? current : held));
  if (data !== held) setHeld(data);
  return data;
}

export function useSearchIndex() {
  const data = useDataWhileFocused();
  const t = useT();
  const today = useToday();
  const entriesOf = useMemo(() => createSearchIndex(data, today, t), [data, today, t]);

  // A kind at a time while the keyboard rises, so the first keystroke finds the work done.
  useEffect(() => {
    let timer;
    function prepare([kind, ...rest]) {
      entriesOf(kind);
      if (rest.length > 0) timer = setTimeout(prepare, 0, rest);
    }
    timer = setTimeout(prepare, 0, SEARCHED_KINDS);
    return () => clearTimeout(timer);
  }, [entriesOf]);

  return entriesOf;
}
