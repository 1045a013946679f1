import { useEffect, useReducer, useRef } from 'react';
import { MAIN_TARGET } from '../../theme/tokens.js';

// Long enough for the rows that were just drawn to be measured.
const LAYOUT_MS = 60;

// Scrolls the `list` ref once to the row with that id, which is at `index`. A list can scroll only
// as far as it has measured, so it gets there in steps. Returns its `onScrollToIndexFailed`.
export function useScrollToRow(list, id, index) {
  const reached = useRef(null);
  const [step, takeAnotherStep] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (index < 0 || reached.current === id) return undefined;
    const timer = setTimeout(() => {
      reached.current = id;
      // Near the top, as the keyboard covers the lower half.
      list.current.scrollToIndex({ index, viewOffset: 2 * MAIN_TARGET });
    }, LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [list, id, index, step]);

  return ({ highestMeasuredFrameIndex }) => {
    reached.current = null;
    list.current.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
    takeAnotherStep();
  };
}
