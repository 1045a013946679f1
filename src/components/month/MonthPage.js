import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKS_SHOWN } from '../../calendar/monthGrid.js';
import { useLook } from '../../hooks/useLook.js';
import { range } from '../../utils/collections.js';
import { monthOf } from '../../utils/dates.js';
import { DayCell } from './DayCell.js';

// Cells are keyed by position, so turning the month updates them instead of building new ones.
export const MonthPage = memo(function MonthPage({
  month,
  cells,
  cellSize,
  selected,
  selectedRef,
  onPressDay,
}) {
  const theme = useLook();
  return range(0, WEEKS_SHOWN - 1).map((week) => (
    <View key={week} style={[styles.week, theme.edge.line]}>
      {cells.slice(week * 7, week * 7 + 7).map((cell, column) => (
        <DayCell
          key={column}
          ref={cell.date === selected ? selectedRef : undefined}
          cell={cell}
          size={cellSize}
          inMonth={monthOf(cell.date) === month}
          selected={cell.date === selected}
          onPress={onPressDay}
        />
      ))}
    </View>
  ));
});

const styles = StyleSheet.create({ week: { flex: 1, flexDirection: 'row', borderTopWidth: 1 } });
