import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { itemLook } from '../../calendar/items.js';
import { isPlanned } from '../../calendar/leave/leave.js';
import { leaveDetails } from '../../calendar/leave/leaveText.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Row } from '../common/rows/Row.js';

export function LeaveDates({ days }) {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  if (days.length === 0) {
    return (
      <AppText size="small" colour="secondary" style={styles.none}>
        {t('leave.year.noDates')}
      </AppText>
    );
  }
  return days.map((leave) => (
    <Row
      key={leave.date}
      look={itemLook({ kind: 'leave', record: leave })}
      title={formatDate(leave.date, 'shortWithWeekday', t)}
      detail={joinDetails(
        [isPlanned(leave, today) && t('leave.states.planned'), ...leaveDetails(leave, t)],
        t,
      )}
      detailLines={2}
      onPress={() => router.navigate(`/day/${leave.date}`)}
    />
  ));
}

const styles = StyleSheet.create({ none: { paddingBottom: GAP.medium } });
