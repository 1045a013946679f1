import { startTransition, useCallback, useOptimistic } from 'react';
import { addMonths, firstOfMonth, isDate } from '../../utils/dates.js';

function turned(month, months) {
  const next = addMonths(month, months);
  return isDate(firstOfMonth(next)) ? next : month;
}

// The title answers each tap on an arrow at once. The month follows, and one that a further tap
// has already passed is never drawn.
export function useArrowTurns({ month, turn }) {
  const [titleMonth, turnTitle] = useOptimistic(month, turned);
  const turnByArrow = useCallback(
    (months) =>
      startTransition(() => {
        turnTitle(months);
        turn(months);
      }),
    [turn, turnTitle],
  );
  return { titleMonth, turnByArrow };
}
