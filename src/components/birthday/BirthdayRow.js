import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_LOOKS } from '../../calendar/itemLook.js';
import { joinDetails } from '../../calendar/itemText.js';
import { useT } from '../../hooks/useT.js';
import { formatDate, relativeDay } from '../../i18n/formatDate.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Row.js';

const TODAY_LOOK = { icon: 'gift', colour: FIXED_LOOKS.birthday.colour };

export const BirthdayRow = memo(function BirthdayRow({ record, date, age, today }) {
  const t = useT();
  const router = useRouter();
  const isToday = date === today;
  return (
    <Row
      look={isToday ? TODAY_LOOK : FIXED_LOOKS.birthday}
      title={record.name}
      detail={joinDetails([record.relation, age > 0 && t('items.turns', { age }), record.memo], t)}
      detailLines={2}
      indicator={
        <View style={styles.when}>
          <AppText size="small" weight="semibold" style={styles.line}>
            {formatDate(date, 'short', t)}
          </AppText>
          <AppText size="caption" colour={isToday ? 'accent' : 'secondary'} style={styles.line}>
            {relativeDay(date, today, t)}
          </AppText>
        </View>
      }
      onPress={() => router.navigate({ pathname: '/birthday/form', params: { id: record.id } })}
    />
  );
});

const styles = StyleSheet.create({ when: { maxWidth: '35%' }, line: { textAlign: 'right' } });
