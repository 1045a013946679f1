import { useRouter } from 'expo-router';
import { eventTypeLook } from '../../calendar/events/events.js';
import { reminderText } from '../../calendar/reminders/notify.js';
import { useT } from '../../hooks/useT.js';
import { EmptyState } from '../common/display/EmptyState.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { Screen } from '../common/screens/Screen.js';
import { useEventTypes } from './useEventTypes.js';

export function EventTypeList() {
  const t = useT();
  const router = useRouter();
  const types = useEventTypes();
  const openForm = (params) => router.navigate({ pathname: '/event-type/form', params });
  const add = { icon: 'add', label: t('event.types.add'), onPress: () => openForm() };

  return (
    <Screen title={t('event.types.title')} addAction={types.length > 0 && add}>
      {types.length === 0 ? (
        <EmptyState
          icon="pricetags-outline"
          title={t('event.types.empty')}
          message={t('event.types.explanation')}
          action={add}
        />
      ) : (
        <Section hint={t('event.types.howToPlace')}>
          <RowGroup>
            {types.map((type) => (
              <Row
                key={type.id}
                look={eventTypeLook(type)}
                title={type.name}
                detail={reminderText(type.notify, t) || t('event.types.noReminder')}
                onPress={() => openForm({ id: type.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
