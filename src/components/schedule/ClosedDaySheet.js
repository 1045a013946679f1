import { useState } from 'react';
import { View } from 'react-native';
import { itemTitle } from '../../calendar/items.js';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { moveTakenOff, restoreOccurrence } from '../../services/schedule/occurrences.js';
import { AppText } from '../common/display/AppText.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { Row } from '../common/rows/Row.js';
import { Rows } from '../common/rows/RowGroup.js';
import { MovePicker } from './MovePicker.js';
import { useDayAction } from './useDayAction.js';

// Keeps or moves a day that a holiday or the year-end break took off.
export function ClosedDaySheet({ item, reason, onClose }) {
  const t = useT();
  const app = useApp();
  const { finish } = useDayAction(onClose);
  const [moving, setMoving] = useState(false);
  const date = formatDate(item.date, 'shortWithWeekday', t);
  const keep = () =>
    finish(t('schedule.occurrence.keptOn', { date }), restoreOccurrence(app, item));

  return (
    <Sheet title={itemTitle(item, t)} onClose={onClose}>
      {moving ? (
        <MovePicker from={item.date} move={(to) => moveTakenOff(app, item, to)} onMoved={finish} />
      ) : (
        <>
          <AppText size="small" colour="secondary">
            {reason}
          </AppText>
          <View>
            <Rows>
              <Row
                look={{ icon: 'checkmark-circle-outline' }}
                title={t('schedule.occurrence.keep')}
                indicator={null}
                onPress={keep}
              />
              <Row
                look={{ icon: 'arrow-redo-outline' }}
                title={t('schedule.occurrence.move')}
                onPress={() => setMoving(true)}
              />
            </Rows>
          </View>
        </>
      )}
    </Sheet>
  );
}
