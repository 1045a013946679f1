import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useSetting, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { DayCell } from './DayCell.js';
import { layMonth, monthCells } from './layout/layMonth.js';

// Cells are keyed by position, so a page takes another month by updating them, not by building
// new ones. A page that only passes by during a swipe has no `onPressDay`.
export const MonthPage = memo(function MonthPage({
  month,
  metrics,
  selected,
  selectedRef,
  onPressDay,
}) {
  const t = useT();
  const today = useToday();
  const data = useCalendarData();
  const weekStart = useSetting('weekStart');
  const showsRokuyo = useSetting('showsRokuyo');
  const days = useMemo(
    () => monthCells(data, month, { weekStart, today, t, showsRokuyo }),
    [data, month, weekStart, today, t, showsRokuyo],
  );
  const cells = useMemo(() => layMonth(days, metrics), [days, metrics]);

  return (
    <View style={StyleSheet.absoluteFill}>
      {cells.map((cell, place) => (
        <DayCell
          key={place}
          place={place}
          ref={cell.date === selected ? selectedRef : undefined}
          cell={cell}
          selected={cell.date === selected}
          onPress={onPressDay}
        />
      ))}
    </View>
  );
});
