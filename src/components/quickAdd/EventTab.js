import { StyleSheet, View } from 'react-native';
import { eventLook } from '../../calendar/events/events.js';
import { recentEvents } from '../../calendar/events/recentEvents.js';
import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { clipped } from '../../i18n/sentences.js';
import { Button } from '../common/controls/Button.js';
import { Chip } from '../common/controls/Chip.js';
import { DateRow } from '../common/rows/DateRow.js';
import { Rows } from '../common/rows/RowGroup.js';
import { EventReminderRow } from '../event/EventReminderRow.js';
import { TypeChips } from '../event/TypeChips.js';
import { ChipStrip } from './ChipStrip.js';

const CHIP_LENGTH = 20;

export function EventTab({ form }) {
  const t = useT();
  const data = useData((all) => all);
  const recent = recentEvents(data, form.draft.date);
  return (
    <>
      {recent.length > 0 && (
        <ChipStrip role="group" label={t('event.quickAdd.recent')}>
          {recent.map((each) => (
            <Chip
              key={each.record.id}
              role="button"
              label={clipped(each.record.title, CHIP_LENGTH)}
              swatch={{ colour: eventLook(each).colour }}
              onPress={() => form.pickRecent(each.record)}
            />
          ))}
        </ChipStrip>
      )}
      {data.eventTypes.size > 0 && (
        <ChipStrip role="radiogroup" label={t('event.type')}>
          <TypeChips form={form} />
        </ChipStrip>
      )}
      <View>
        <Rows>
          <DateRow title={t('event.date')} {...form.control('date')} />
          <EventReminderRow form={form} />
        </Rows>
        <Button
          variant="quiet"
          label={t('event.quickAdd.more')}
          onPress={form.openFullForm}
          style={styles.more}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
