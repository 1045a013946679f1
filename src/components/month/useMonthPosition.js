import { useCallback, useMemo, useState } from 'react';
import { useAppState, useToday } from '../../hooks/useApp.js';
import { addMonths, firstOfMonth, isDate, monthOf } from '../../utils/dates.js';

const at = (date) => ({ month: monthOf(date), selected: date });

// The month on show and the selected day. `linkedDate` comes from the address.
export function useMonthPosition(linkedDate) {
  const today = useToday();
  const isStamping = useAppState((state) => state.stamping !== null);
  const [position, setPosition] = useState(() => at(linkedDate ?? today));
  const [seen, setSeen] = useState({ linkedDate, today });

  if (seen.linkedDate !== linkedDate || seen.today !== today) {
    setSeen({ linkedDate, today });
    if (linkedDate && seen.linkedDate !== linkedDate) setPosition(at(linkedDate));
    // Someone who is looking at today still is after midnight, unless they are entering days.
    else if (position.selected === seen.today && !isStamping) setPosition(at(today));
  }

  const showMonth = useCallback(
    (monthFrom) =>
      setPosition((current) => {
        const month = monthFrom(current.month);
        const date = month === monthOf(today) ? today : firstOfMonth(month);
        return isDate(date) ? at(date) : current;
      }),
    [today],
  );

  const turn = useCallback((months) => showMonth((month) => addMonths(month, months)), [showMonth]);
  const jumpTo = useCallback((month) => showMonth(() => month), [showMonth]);
  const showDate = useCallback((date) => isDate(date) && setPosition(at(date)), []);
  const select = useCallback((selected) => setPosition(({ month }) => ({ month, selected })), []);

  return useMemo(
    () => ({ ...position, turn, jumpTo, showDate, select }),
    [position, turn, jumpTo, showDate, select],
  );
}
