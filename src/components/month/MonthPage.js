import { memo, useDeferredValue } from 'react';
import { useMonthCells } from './useMonthCells.js';
import { DayCell } from './DayCell.js';

// Neighbouring grids have at most two weeks in common.
const SHARED_DAYS = 14;

// `step` is 0 for the page on show, and -1 or 1 for a neighbour. Cells are keyed by position,
// so a page takes another month by updating them, not by building new ones.
export const MonthPage = memo(function MonthPage({
  month,
  step,
  cellSize,
  selected,
  selectedRef,
  onPressDay,
}) {
  const onShow = step === 0;
  const cells = useMonthCells(month, onShow);
  const hasJustLeft = useDeferredValue(onShow);

  // A page that leaves gives up the dates that it shares at once, and the rest when there is time.
  const fromEdge = (place) => (step > 0 ? place : cells.length - 1 - place);
  const isActive = (place) => onShow || (hasJustLeft && fromEdge(place) >= SHARED_DAYS);

  return cells?.map((cell, place) => (
    <DayCell
      key={place}
      place={place}
      ref={cell.date === selected ? selectedRef : undefined}
      cell={cell}
      size={cellSize}
      selected={cell.date === selected}
      onPress={isActive(place) ? onPressDay : undefined}
    />
  ));
});
