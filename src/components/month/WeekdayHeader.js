import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { weekdayColour } from '../../calendar/month/monthGrid.js';
import { useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { weekdayName } from '../../i18n/formatDate.js';
import { weekdaysFrom } from '../../utils/dates.js';
import { AppText } from '../common/display/AppText.js';

export const WEEKDAY_HEADER_HEIGHT = 26;

// Hidden from screen readers, because every cell says its weekday.
export const WeekdayHeader = memo(function WeekdayHeader() {
  const t = useT();
  const weekStart = useSetting('weekStart');
  return (
    <View aria-hidden style={styles.header}>
      {weekdaysFrom(weekStart).map((weekday) => (
        <AppText
          key={weekday}
          size="caption"
          weight="semibold"
          colour={weekdayColour(weekday) ?? 'secondary'}
          centred
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {weekdayName(weekday, t)}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { height: WEEKDAY_HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  weekday: { flex: 1 },
});
