import { useState } from 'react';
import { View } from 'react-native';
import { firstDayOfVisit } from '../../calendar/events/events.js';
import { itemTitle, kindOf } from '../../calendar/items.js';
import { describeOccurrence, unmovedDateOf } from '../../calendar/schedule/occurrenceOrigin.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import {
  moveOccurrence,
  moveOccurrenceBack,
  skipOccurrence,
} from '../../services/schedule/occurrences.js';
import { FieldError } from '../common/controls/FieldError.js';
import { AppText } from '../common/display/AppText.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { Row } from '../common/rows/Row.js';
import { Rows } from '../common/rows/RowGroup.js';
import { MovePicker } from './MovePicker.js';
import { useDayAction } from './useDayAction.js';

const WORDING = { skip: 'schedule.occurrence.skip', skipped: 'schedule.occurrence.skippedOn' };

// What can be done with one day of a rule or of a repeating event. `children` are further rows,
// and a `page` that one of them has opened takes the place of all.
export function OccurrenceSheet({ item, onClose, onEdit, page, children }) {
  const t = useT();
  const app = useApp();
  const data = useCalendarData();
  const { finish, error } = useDayAction(onClose);
  const [moving, setMoving] = useState(false);
  const keys = { ...WORDING, ...kindOf(item).series.wording(item.record) };
  const date = firstDayOfVisit(item);
  const unmoved = unmovedDateOf(data, item);
  const on = (day) => ({ date: formatDate(day, 'shortWithWeekday', t) });

  const skip = () => finish(t(keys.skipped, on(date)), skipOccurrence(app, item));
  const moveBack = () =>
    finish(t('schedule.occurrence.backOn', on(unmoved)), moveOccurrenceBack(app, item));

  function edit() {
    onClose();
    onEdit();
  }

  return (
    <Sheet title={itemTitle(item, t)} onClose={onClose}>
      {page}
      {moving && (
        <MovePicker from={date} move={(to) => moveOccurrence(app, item, to)} onMoved={finish} />
      )}
      {!page && !moving && (
        <>
          <AppText phrased size="small" colour="secondary">
            {joinDetails([on(date).date, describeOccurrence(data, item, t)], t)}
          </AppText>
          <View>
            <Rows>
              {children}
              <Row
                look={{ icon: 'close-circle-outline' }}
                title={t(keys.skip)}
                indicator={null}
                onPress={skip}
              />
              <Row
                look={{ icon: 'arrow-redo-outline' }}
                title={t('schedule.occurrence.move')}
                onPress={() => setMoving(true)}
              />
              {unmoved && (
                <Row
                  look={{ icon: 'arrow-undo-outline' }}
                  title={t('schedule.occurrence.moveBack', on(unmoved))}
                  indicator={null}
                  onPress={moveBack}
                />
              )}
              <Row look={{ icon: 'create-outline' }} title={t(keys.edit)} onPress={edit} />
            </Rows>
          </View>
          {error && <FieldError error={error} />}
        </>
      )}
    </Sheet>
  );
}
