import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { agenda } from '../../../calendar/agenda.js';
import { holidayName } from '../../../calendar/holidays/holidayText.js';
import { dayColour, weekdayColour, WEEKS_SHOWN } from '../../../calendar/month/monthGrid.js';
import { useCalendarData } from '../../../hooks/useAgenda.js';
import { useSetting, useToday } from '../../../hooks/useApp.js';
import { useT } from '../../../hooks/useT.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { formatDate, weekdayName } from '../../../i18n/formatDate.js';
import { joinDetails } from '../../../i18n/sentences.js';
import { FOCUS_RING, GAP, RADIUS, TARGET, TYPE } from '../../../theme/tokens.js';
import {
  dayOf,
  firstOfMonth,
  lastOfMonth,
  monthOf,
  weekdayOf,
  weekdaysFrom,
  withinYears,
} from '../../../utils/dates.js';
import { AppText } from '../display/AppText.js';
import { Card } from '../display/Card.js';
import { MonthStepper } from './MonthStepper.js';
import { Touchable } from './Touchable.js';

const IN_A_CELL = { weight: 'semibold', centred: true, maxFontSizeMultiplier: 1.4 };

function Day({ day, isChosen, single, disabled, onPress }) {
  const t = useT();
  const theme = useTheme();
  const isToday = day.date === useToday();
  return (
    <Touchable
      testID={`pick-${day.date}`}
      role={single ? 'radio' : 'checkbox'}
      aria-checked={isChosen}
      aria-label={formatDate(day.date, 'longFull', t)}
      disabled={disabled}
      onPress={() => onPress(day.date)}
      style={[styles.column, styles.day]}
    >
      <View
        style={[
          styles.face,
          isChosen && theme.fill.ink,
          isToday && [styles.ring, theme.edge.accent],
        ]}
      >
        <AppText
          size="small"
          colour={isChosen ? 'onInk' : (dayColour(day) ?? 'ink')}
          {...IN_A_CELL}
        >
          {dayOf(day.date)}
        </AppText>
      </View>
    </Touchable>
  );
}

// A small month for tapping dates. It opens at `around`, fills those `chosen` and rings today.
export function MiniCalendar({ around, min, chosen, onPress, single }) {
  const t = useT();
  const data = useCalendarData();
  const weekdays = weekdaysFrom(useSetting('weekStart'));
  const [month, setMonth] = useState(() => monthOf(withinYears(around)));
  const days = useMemo(
    () => agenda(data, firstOfMonth(month), lastOfMonth(month), []),
    [data, month],
  );
  const blanks = weekdays.slice(0, weekdays.indexOf(weekdayOf(days[0].date)));
  const holidays = days.map(
    ({ date, national }) =>
      national && `${formatDate(date, 'day', t)}\u00A0${holidayName(national, t)}`,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <MonthStepper month={month} onChange={setMonth} />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {weekdays.map((weekday) => (
          <AppText
            key={weekday}
            size="caption"
            colour={weekdayColour(weekday) ?? 'secondary'}
            style={styles.column}
            {...IN_A_CELL}
          >
            {weekdayName(weekday, t)}
          </AppText>
        ))}
      </View>
      <View
        role={single ? 'radiogroup' : 'group'}
        aria-label={formatDate(month, 'monthWithYear', t)}
        style={styles.days}
      >
        {blanks.map((weekday) => (
          <View key={weekday} style={styles.column} />
        ))}
        {days.map((day) => (
          <Day
            key={day.date}
            day={day}
            isChosen={chosen.includes(day.date)}
            single={single}
            disabled={day.date < min}
            onPress={onPress}
          />
        ))}
      </View>
      <AppText size="caption" colour="red" centred style={styles.holidays}>
        {joinDetails(holidays, t)}
      </AppText>
    </Card>
  );
}

const FACE_SIZE = TARGET - 6;

// The days and the holidays' names keep their height, so the arrows stay under the finger.
const styles = StyleSheet.create({
  card: { paddingVertical: GAP.hair },
  header: { paddingHorizontal: GAP.hair, paddingBottom: GAP.small },
  weekdays: { flexDirection: 'row', paddingVertical: GAP.hair },
  days: { height: WEEKS_SHOWN * TARGET, flexDirection: 'row', flexWrap: 'wrap' },
  // Rounded down, so that rounding never wraps the last column.
  column: { width: '14.285%' },
  day: { ...FOCUS_RING.inside, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  face: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  ring: { borderWidth: 1.5 },
  holidays: { minHeight: 2 * TYPE.caption.lineHeight, paddingHorizontal: GAP.large },
});
