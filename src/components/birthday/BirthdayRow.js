import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { OCCASIONS } from '../../calendar/birthdays/birthdays.js';
import { comingParts } from '../../calendar/birthdays/birthdayText.js';
import { itemLink } from '../../calendar/items.js';
import { useT } from '../../hooks/useT.js';
import { formatDate, relativeDay } from '../../i18n/formatDate.js';
import { clipped, joinDetails } from '../../i18n/sentences.js';
import { AppText } from '../common/display/AppText.js';
import { useTextRoom } from '../common/display/useTextRoom.js';
import { Row } from '../common/rows/Row.js';

// With less, as under large text, the date goes below the name.
const TWO_COLUMNS_FROM_ROOM = 300;
const MEMO_LENGTH = 200;

export const BirthdayRow = memo(function BirthdayRow({ record, date, age, today }) {
  const t = useT();
  const router = useRouter();
  const hasColumns = useTextRoom() >= TWO_COLUMNS_FROM_ROOM;
  const isToday = date === today;
  const day = formatDate(date, 'short', t);
  const countdown = relativeDay(date, today, t);
  return (
    <Row
      look={OCCASIONS[record.occasion]}
      title={record.name}
      detail={joinDetails(
        [...comingParts({ record, date, age }, today, t), clipped(record.memo, MEMO_LENGTH)],
        t,
      )}
      detailLines={2}
      value={!hasColumns && joinDetails([day, countdown], t)}
      indicator={
        hasColumns && (
          <View style={styles.when}>
            <AppText size="small" weight="semibold" style={styles.line}>
              {day}
            </AppText>
            <AppText size="caption" colour={isToday ? 'accent' : 'secondary'} style={styles.line}>
              {countdown}
            </AppText>
          </View>
        )
      }
      onPress={() => router.navigate(itemLink({ kind: 'birthday', record }))}
    />
  );
});

const styles = StyleSheet.create({ when: { maxWidth: '35%' }, line: { textAlign: 'right' } });
