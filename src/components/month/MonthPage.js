import { memo } from 'react';
import { useMonthCells } from '../../hooks/useMonthCells.js';
import { DayCell } from './DayCell.js';

// Cells are keyed by position, so a page takes another month by updating them, not by building
// new ones. Only the page on show has `onPressDay`.
export const MonthPage = memo(function MonthPage({
  month,
  cellSize,
  selected,
  selectedRef,
  onPressDay,
}) {
  const cells = useMonthCells(month, onPressDay !== undefined);
  return cells?.map((cell, place) => (
    <DayCell
      key={place}
      place={place}
      ref={cell.date === selected ? selectedRef : undefined}
      cell={cell}
      size={cellSize}
      selected={cell.date === selected}
      onPress={onPressDay}
    />
  ));
});
