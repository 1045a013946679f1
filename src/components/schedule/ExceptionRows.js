import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { itemKey, itemLook, itemTitle } from '../../calendar/items.js';
import { itemsTakenOff } from '../../calendar/schedule/scheduleExceptions.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useApp } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { restoreOccurrence } from '../../services/occurrences.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

// What was skipped on a date or moved away from it.
export function ExceptionRows({ date }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const data = useCalendarData();
  const items = useMemo(() => itemsTakenOff(data, date), [data, date]);
  if (items.length === 0) return null;

  const inWords = (day) => formatDate(day, 'shortWithWeekday', t);

  function putBack(item) {
    const { undo } = restoreOccurrence(app, item, date);
    if (undo) announce(t('schedule.occurrence.backOn', { date: inWords(date) }), { undo });
  }

  return (
    <Section label={t('schedule.occurrence.takenOff')}>
      <RowGroup>
        {items.map((item) => (
          <View key={itemKey(item)} style={styles.line}>
            <View style={styles.item}>
              <Row
                look={{ ...itemLook(item), colour: 'grey' }}
                title={itemTitle(item, t)}
                titleColour="secondary"
                detail={
                  item.movedTo
                    ? t('schedule.occurrence.movedTo', { date: inWords(item.movedTo) })
                    : t('schedule.occurrence.skipped')
                }
              />
            </View>
            <Button
              variant="outline"
              label={t('schedule.occurrence.putBack')}
              aria-label={t('schedule.occurrence.putBackNamed', { name: itemTitle(item, t) })}
              onPress={() => putBack(item)}
              style={styles.putBack}
            />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP.small,
  },
  // The button drops below before it squeezes the name any further.
  item: { flexGrow: 1, flexBasis: 180 },
  putBack: { marginVertical: GAP.small },
});
