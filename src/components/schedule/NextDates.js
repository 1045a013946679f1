import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { nextDates } from '../../calendar/schedule/recurrence.js';
import { describeDates } from '../../calendar/schedule/scheduleText.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { GAP, RADIUS } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';

function DatesFrom({ from, count, title, schedule, closures, ...props }) {
  const t = useT();
  const today = useToday();
  const dates = useMemo(
    () => nextDates(schedule, from, count, closures),
    [schedule, from, count, closures],
  );
  return (
    <AppText phrased size="small" colour="accent" {...props}>
      {(dates.length > 0 || from !== today) && (
        <AppText size="small" weight="bold" colour="accent">{`${title} `}</AppText>
      )}
      {describeDates(dates, today, t) || t('schedule.noNext')}
    </AppText>
  );
}

// The next dates of the schedule that Save would store, and those from the day that it changes.
export function NextDates({ outcome: { schedule, closures, since }, isUnfinished }) {
  const t = useT();
  const theme = useTheme();
  const today = useToday();
  return (
    <View aria-live="polite" style={[styles.preview, theme.tint.accent]}>
      {isUnfinished ? (
        <AppText phrased testID="next-dates" size="small" colour="accent">
          {t('schedule.nextToCome')}
        </AppText>
      ) : (
        <DatesFrom
          testID="next-dates"
          from={today}
          count={5}
          title={t('schedule.next')}
          {...{ schedule, closures }}
        />
      )}
      {!isUnfinished && since && since !== today && (
        <DatesFrom
          testID="changed-dates"
          from={since}
          count={3}
          title={t('schedule.afterChange')}
          {...{ schedule, closures }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { padding: GAP.medium, gap: GAP.hair, borderRadius: RADIUS.field },
});
