import { useState } from 'react';
import { View } from 'react-native';
import { itemTitle } from '../../calendar/items.js';
import { arrivalOn } from '../../calendar/schedule/scheduleExceptions.js';
import { describeSchedule } from '../../calendar/schedule/scheduleText.js';
import { useApp } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { restoreOccurrence, skipOccurrence } from '../../services/occurrences.js';
import { AppText } from '../common/display/AppText.js';
import { Row } from '../common/rows/Row.js';
import { Rows } from '../common/rows/RowGroup.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { MovePicker } from './MovePicker.js';

// What can be done with one day of a rule or of a repeating event.
export function OccurrenceSheet({ item, onClose, onEdit }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const [moving, setMoving] = useState(false);
  const { schedule } = item.record;
  // A move that a holiday caused is the rule's own, so there is nothing to undo.
  const origin = arrivalOn(schedule, item.date)?.from;
  const on = (date) => ({ date: formatDate(date, 'shortWithWeekday', t) });

  function finish(message, { undo }) {
    onClose();
    if (undo) announce(message, { undo });
  }

  const skip = () =>
    finish(t('schedule.occurrence.skippedOn', on(item.date)), skipOccurrence(app, item));
  const moveBack = () =>
    finish(t('schedule.occurrence.backOn', on(origin)), restoreOccurrence(app, item, origin));

  function edit() {
    onClose();
    onEdit();
  }

  return (
    <Sheet title={itemTitle(item, t)} onClose={onClose}>
      {moving ? (
        <MovePicker item={item} onMoved={finish} />
      ) : (
        <>
          <AppText size="small" colour="secondary">
            {describeSchedule(schedule, t, item.movedFrom ?? item.date)}
          </AppText>
          <View>
            <Rows>
              <Row
                look={{ icon: 'close-circle-outline' }}
                title={t('schedule.occurrence.skip')}
                indicator={null}
                onPress={skip}
              />
              <Row
                look={{ icon: 'arrow-redo-outline' }}
                title={t('schedule.occurrence.move')}
                onPress={() => setMoving(true)}
              />
              {origin && (
                <Row
                  look={{ icon: 'arrow-undo-outline' }}
                  title={t('schedule.occurrence.moveBack', on(origin))}
                  indicator={null}
                  onPress={moveBack}
                />
              )}
              <Row
                look={{ icon: 'create-outline' }}
                title={item.kind === 'event' ? t('schedule.occurrence.editEvent') : t('rule.edit')}
                onPress={edit}
              />
            </Rows>
          </View>
        </>
      )}
    </Sheet>
  );
}
