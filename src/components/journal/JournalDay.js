import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { holidayNames } from '../../calendar/holidays/holidayText.js';
import { itemDetail, itemKey, itemLook, itemTitle, photosApart } from '../../calendar/items.js';
import { dayColour } from '../../calendar/month/monthGrid.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { formatDate } from '../../i18n/formatDate.js';
import { clipped } from '../../i18n/sentences.js';
import { GAP, RADIUS, TARGET } from '../../theme/tokens.js';
import { dayOf } from '../../utils/dates.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { SomeRows } from '../common/rows/SomeRows.js';
import { JournalPhotos } from './JournalPhotos.js';

// An imported note can be pages long.
const NOTE_LINES = 20;
const NOTE_LENGTH = 1000;

export const JournalDay = memo(function JournalDay({ day }) {
  const t = useT();
  const theme = useTheme();
  const router = useRouter();
  const isToday = day.date === useToday();
  const colour = dayColour(day) ?? (isToday ? 'accent' : 'ink');
  const dateText = {
    colour: isToday ? 'onInk' : colour,
    maxFontSizeMultiplier: 1.3,
    centred: true,
  };
  const { photos, others } = photosApart(day.items);
  const names = holidayNames(day, t);
  const nameColour = day.national || day.company ? 'red' : 'grey';
  const opening = { indicator: null, onPress: () => router.navigate(`/day/${day.date}`) };

  return (
    <View testID={`journal-${day.date}`} style={styles.entry}>
      <View style={styles.rail}>
        <Touchable
          aria-label={formatDate(day.date, 'longFull', t)}
          onPress={opening.onPress}
          style={[styles.date, isToday && theme.fill[colour]]}
        >
          <AppText size="title" weight="bold" {...dateText}>
            {dayOf(day.date)}
          </AppText>
          <AppText size="caption" {...dateText}>
            {formatDate(day.date, 'weekdayShort', t)}
          </AppText>
        </Touchable>
        <View style={[styles.thread, theme.fill.track]} />
      </View>
      <View style={styles.card}>
        <RowGroup>
          {names.map((name) => (
            <Row
              key={name}
              look={{ icon: 'flag', colour: nameColour }}
              title={name}
              titleColour={nameColour}
              {...opening}
            />
          ))}
          {others.length > 0 && (
            <SomeRows
              items={others}
              renderRow={(item) => (
                <Row
                  key={itemKey(item)}
                  look={itemLook(item)}
                  title={itemTitle(item, t)}
                  detail={clipped(itemDetail(item, t), NOTE_LENGTH)}
                  detailLines={NOTE_LINES}
                  {...opening}
                />
              )}
            />
          )}
          {photos.length > 0 && <JournalPhotos photos={photos} />}
          {names.length + day.items.length === 0 && (
            <AppText phrased size="small" colour="secondary" style={styles.empty}>
              {t('day.empty')}
            </AppText>
          )}
        </RowGroup>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: GAP.small },
  rail: { alignItems: 'center', gap: GAP.hair, paddingTop: GAP.hair },
  date: { width: TARGET, paddingVertical: GAP.hair, borderRadius: RADIUS.field },
  thread: { flex: 1, width: 2 },
  card: { flex: 1, paddingBottom: GAP.medium },
  empty: { paddingVertical: GAP.large },
});
