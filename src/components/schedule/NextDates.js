import { StyleSheet, View } from 'react-native';
import { describeDates } from '../../calendar/schedule/scheduleText.js';
import { useToday } from '../../hooks/useApp.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useNextDates } from './useNextDates.js';
import { useT } from '../../hooks/useT.js';
import { scheduleProblem } from '../../services/schedules.js';
import { GAP, RADIUS } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';

const DATES_SHOWN = 5;

export function NextDates({ schedule, kind }) {
  const t = useT();
  const theme = useTheme();
  const today = useToday();
  const dates = useNextDates(schedule, kind, DATES_SHOWN);
  const whyNone = scheduleProblem(schedule) ? t('schedule.nextToCome') : t('schedule.noNext');
  return (
    <View aria-live="polite" style={[styles.preview, theme.tint.accent]}>
      <AppText testID="next-dates" size="small" colour="accent">
        {dates.length > 0 && (
          <AppText size="small" weight="bold" colour="accent">{`${t('schedule.next')} `}</AppText>
        )}
        {describeDates(dates, today, t) || whyNone}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { padding: GAP.medium, borderRadius: RADIUS.field } });
