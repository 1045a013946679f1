import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WEEKS_SHOWN } from '../../calendar/month/monthGrid.js';
import { useSetting } from '../../hooks/useApp.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { GAP, TARGET } from '../../theme/tokens.js';
import { addDays, addMonths, FIRST_DATE, LAST_DATE, monthOf } from '../../utils/dates.js';
import { Card } from '../common/display/Card.js';
import { SwipeTrack } from '../common/screens/SwipeTrack.js';
import { CellRules } from './cellElements';
import { cellMetrics, leastCellHeight } from './layout/metrics.js';
import { MonthPage } from './MonthPage.js';
import { WEEKDAY_HEADER_HEIGHT, WeekdayHeader } from './WeekdayHeader.js';

const ARROW_DAYS = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -7, ArrowDown: 7 };
const AROUND_WEEKS = WEEKDAY_HEADER_HEIGHT + GAP.hair + 2;
const USUAL_MARGINS = 22;

// A `yielding` grid lets its weeks shrink further, for the sake of the panel.
export function MonthGrid({ position, yielding, onPressDay }) {
  const { month, selected, turn, showDate } = position;
  const screen = useWindowDimensions();
  // A close guess, so that the markers rarely change shape once the grid has been measured.
  const [{ width, height }, setSize] = useState({
    width: screen.width - USUAL_MARGINS,
    height: Math.max(WEEKS_SHOWN * TARGET, 0.53 * screen.height),
  });
  const textScale = useTextScale();
  const signsOnly = useSetting('signsOnly');
  const metrics = useMemo(
    () => cellMetrics({ width: width / 7, height: height / WEEKS_SHOWN, textScale, signsOnly }),
    [width, height, textScale, signsOnly],
  );
  const minHeight = AROUND_WEEKS + WEEKS_SHOWN * (yielding ? TARGET : leastCellHeight(width / 7));
  const selectedCell = useRef(null);
  const movedByKey = useRef(false);

  useEffect(() => {
    if (movedByKey.current) selectedCell.current?.focus();
    movedByKey.current = false;
  }, [selected]);

  function moveByArrow(event) {
    const days = ARROW_DAYS[event.key];
    if (!days) return;
    event.preventDefault();
    movedByKey.current = true;
    showDate(addDays(selected, days));
  }

  // In a browser, a screen beneath another measures as nothing.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);

  return (
    <Card style={[styles.card, { minHeight }]}>
      <CellRules />
      <WeekdayHeader />
      <View onLayout={measure} onKeyDown={moveByArrow} style={styles.weeks}>
        <SwipeTrack
          width={width}
          hasPrevious={month > monthOf(FIRST_DATE)}
          hasNext={month < monthOf(LAST_DATE)}
          onTurn={turn}
          renderNeighbour={(step) => <MonthPage month={addMonths(month, step)} metrics={metrics} />}
        >
          <MonthPage
            month={month}
            metrics={metrics}
            selected={selected}
            selectedRef={selectedCell}
            onPressDay={onPressDay}
          />
        </SwipeTrack>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 7, paddingHorizontal: 2, paddingBottom: GAP.hair },
  weeks: { flex: 1 },
});
