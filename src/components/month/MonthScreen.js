import { useCallback, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSetting } from '../../hooks/useApp.js';
import { GAP } from '../../theme/tokens.js';
import { Journal } from '../journal/Journal.js';
import { Menu } from '../menu/Menu.js';
import { CalendarView } from './CalendarView.js';
import { MonthControls } from './MonthControls.js';
import { MonthTitle } from './MonthTitle.js';
import { useArrowTurns } from './useArrowTurns.js';
import { useMonthPosition } from './useMonthPosition.js';

export function MonthScreen({ linkedDate }) {
  const insets = useSafeAreaInsets();
  const view = useSetting('monthView');
  const position = useMonthPosition(linkedDate);
  const { titleMonth, turnByArrow } = useArrowTurns(position);
  const [menuOpen, setMenuOpen] = useState(false);
  const openMenu = useCallback(() => setMenuOpen(true), []);
  // Today takes the journal back to today, even within this month.
  const [jumps, setJumps] = useState(0);
  const { jumpTo } = position;
  const jump = useCallback(
    (month) => {
      jumpTo(month);
      setJumps((count) => count + 1);
    },
    [jumpTo],
  );

  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <MonthTitle month={titleMonth} onJump={jumpTo} />
        <MonthControls onTurn={turnByArrow} onJump={jump} onMenu={openMenu} />
      </View>
      {view === 'journal' ? (
        <Journal key={jumps} month={position.month} onTurn={position.turn} />
      ) : (
        <CalendarView position={position} />
      )}
      {menuOpen && <Menu month={position.month} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser that is zoomed in or on its side is too low for the grid and the panel.
  screen: { flex: 1, ...Platform.select({ web: { overflowY: 'auto' } }) },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GAP.large,
    paddingRight: GAP.hair,
    paddingVertical: 6,
  },
});
