import { useRouter } from 'expo-router';
import { useCallback, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useApp } from '../../hooks/useApp.js';
import { useMonthPosition } from '../../hooks/useMonthPosition.js';
import { GAP, WIDE_FROM } from '../../theme/tokens.js';
import { DayPanel } from './DayPanel.js';
import { MonthControls } from './MonthControls.js';
import { MonthGrid } from './MonthGrid.js';
import { MonthTitle } from './MonthTitle.js';

export function MonthScreen({ linkedDate }) {
  const app = useApp();
  const router = useRouter();
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const position = useMonthPosition(linkedDate);
  const { select } = position;
  // The grid is drawn first; the panel follows.
  const panelDate = useDeferredValue(position.selected);

  const pressDay = useCallback(
    (date, wasSelected) => {
      app.device.hapticTick();
      if (wasSelected) router.navigate(`/day/${date}`);
      else select(date);
    },
    [app, router, select],
  );

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={styles.header}>
        <MonthTitle month={position.month} onJump={position.jumpTo} />
        <MonthControls onTurn={position.turn} onJump={position.jumpTo} />
      </View>
      <View style={[styles.body, wide && styles.sideBySide]}>
        <MonthGrid position={position} onPressDay={pressDay} />
        <DayPanel date={panelDate} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GAP.large,
    paddingRight: GAP.hair,
    paddingVertical: 6,
  },
  body: { flex: 1, gap: GAP.small, paddingHorizontal: GAP.small, paddingBottom: GAP.small },
  sideBySide: { flexDirection: 'row' },
});
