import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WEEKS_SHOWN } from '../../calendar/monthGrid.js';
import { useSetting } from '../../hooks/useApp.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { GAP } from '../../theme/tokens.js';
import {
  addDays,
  addMonths,
  FIRST_DATE,
  LAST_DATE,
  monthNumberOf,
  monthOf,
} from '../../utils/dates.js';
import { Card } from '../common/display/Card.js';
import { Pager } from '../common/screens/Pager.js';
import { CellRules } from './cellElements';
import { cellMetrics, MIN_CELL_HEIGHT } from './layout/metrics.js';
import { MonthPage } from './MonthPage.js';
import { WEEKDAY_HEADER_HEIGHT, WeekdayHeader } from './WeekdayHeader.js';

const ARROW_DAYS = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -7, ArrowDown: 7 };
const MIN_WEEKS_HEIGHT = WEEKS_SHOWN * MIN_CELL_HEIGHT;
const USUAL_MARGINS = 22;

export function MonthGrid({ position, onPressDay }) {
  const { month, selected, turn, showDate } = position;
  const screen = useWindowDimensions();
  // A close guess, so that the markers rarely change shape once the grid has been measured.
  const [{ width, height }, setSize] = useState({
    width: screen.width - USUAL_MARGINS,
    height: Math.max(MIN_WEEKS_HEIGHT, 0.53 * screen.height),
  });
  const textScale = useTextScale();
  const signsOnly = useSetting('signsOnly');
  const metrics = useMemo(
    () => cellMetrics({ width: width / 7, height: height / WEEKS_SHOWN, textScale, signsOnly }),
    [width, height, textScale, signsOnly],
  );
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
    <Card style={styles.card}>
      <CellRules />
      <WeekdayHeader />
      <View onLayout={measure} onKeyDown={moveByArrow} style={styles.weeks}>
        <Pager
          index={monthNumberOf(month)}
          width={width}
          hasPrevious={month > monthOf(FIRST_DATE)}
          hasNext={month < monthOf(LAST_DATE)}
          onTurn={turn}
          renderPage={(step) => (
            <MonthPage
              month={addMonths(month, step)}
              metrics={metrics}
              isOnShow={step === 0}
              selected={step === 0 ? selected : null}
              selectedRef={selectedCell}
              onPressDay={onPressDay}
            />
          )}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 7,
    minHeight: WEEKDAY_HEADER_HEIGHT + MIN_WEEKS_HEIGHT + GAP.hair + 2,
    paddingHorizontal: 2,
    paddingBottom: GAP.hair,
  },
  weeks: { flex: 1 },
});
