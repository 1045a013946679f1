import { useRouter } from 'expo-router';
import { memo, useCallback, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../../hooks/useApp.js';
import { useIsWide } from '../../hooks/useScreenWidth.js';
import { GAP } from '../../theme/tokens.js';
import { isDate } from '../../utils/dates.js';
import { DayPanel } from '../panel/DayPanel.js';
import { StampPanel } from '../stamp/StampPanel.js';
import { useStamping } from '../stamp/useStamping.js';
import { MonthGrid } from './MonthGrid.js';

export const CalendarView = memo(function CalendarView({ position }) {
  const { device } = useApp();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const stamping = useStamping(position);
  const { isOn: isStamping, stamp } = stamping;
  const { select } = position;
  // The grid is drawn first; the panel follows.
  const panelDate = useDeferredValue(position.selected);

  const pressDay = useCallback(
    (date, wasSelected) => {
      if (!isDate(date)) return;
      device.hapticTick();
      select(date);
      if (isStamping) stamp(date);
      else if (wasSelected) router.navigate(`/day/${date}`);
    },
    [device, isStamping, router, select, stamp],
  );

  return (
    <View style={[styles.view, wide && styles.sideBySide, { marginBottom: insets.bottom }]}>
      <MonthGrid position={position} yielding={isStamping} onPressDay={pressDay} />
      {isStamping ? (
        <StampPanel stamping={stamping} position={position} />
      ) : (
        <DayPanel date={panelDate} onStamp={stamping.start} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  view: { flex: 1, gap: GAP.small, paddingHorizontal: GAP.small, paddingBottom: GAP.small },
  sideBySide: { flexDirection: 'row' },
});
