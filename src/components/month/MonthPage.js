import { memo } from 'react';
import { DayCell } from './DayCell.js';
import { useMonthCells } from './useMonthCells.js';

// Cells are keyed by position, so a page takes another month by updating them, not by building
// new ones.
export const MonthPage = memo(function MonthPage({
  month,
  isOnShow,
  metrics,
  selected,
  selectedRef,
  onPressDay,
}) {
  return useMonthCells(month, metrics, isOnShow)?.map((cell, place) => (
    <DayCell
      key={place}
      place={place}
      ref={cell.date === selected ? selectedRef : undefined}
      cell={cell}
      selected={cell.date === selected}
      onPress={isOnShow ? onPressDay : undefined}
    />
  ));
});
