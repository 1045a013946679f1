import { eventTypeLook } from '../../calendar/events/events.js';
import { useT } from '../../hooks/useT.js';
import { Chip } from '../common/controls/Chip.js';
import { useEventTypes } from './useEventTypes.js';

// The members of a radio group: no type, and then each of the user's.
export function TypeChips({ form: { draft, change } }) {
  const t = useT();
  const types = useEventTypes();
  const chosen = types.find(({ id }) => id === draft.typeId) ?? null;
  return [null, ...types].map((type) => (
    <Chip
      key={type?.id ?? ''}
      role="radio"
      label={type?.name ?? t('event.noType')}
      swatch={type && eventTypeLook(type)}
      selected={type === chosen}
      // A type can stand in for the title, so the title's error goes too.
      onPress={() => change({ typeId: type?.id ?? null, title: draft.title })}
    />
  ));
}
