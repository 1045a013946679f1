import { eventLook, eventTitle, withTypes } from '../../calendar/events/events.js';
import { describeSchedule } from '../../calendar/schedule/scheduleText.js';
import { useApp } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useT } from '../../hooks/useT.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { deleteAction } from '../common/screens/FormScreen.js';
import { Screen } from '../common/screens/Screen.js';
import { reachOptions } from './reachOptions.js';
import { useDeleteVisits } from './useDeleteVisits.js';

export function ReachQuestion({ event, date, onAnswer }) {
  const t = useT();
  const goBack = useGoBack();
  const announce = useAnnounce();
  const [item] = withTypes(useApp().store.data(), [event]);
  const remove = useDeleteVisits({ id: event.id, date }, (act, message) => {
    announce(message, act());
    goBack();
  });

  return (
    <Screen title={t('event.edit')} headerAction={deleteAction(remove, t)}>
      {item && (
        <Row
          look={eventLook(item)}
          title={eventTitle(item)}
          detail={describeSchedule(event.schedule, t, date)}
        />
      )}
      <Section label={t('event.reach.question')}>
        <RowGroup>
          {reachOptions(date, t).map(({ value, label, ...rest }) => (
            <Row key={value} title={label} onPress={() => onAnswer({ reach: value })} {...rest} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
