import { leastUsedColour, markOf } from '../calendar/automaticLook.js';
import { NO_REMINDER } from '../calendar/notify.js';
import { drop, put } from '../store/changes.js';
import { sortedBy } from '../utils/collections.js';
import { errorsOf, textProblem } from './results.js';

export const MAX_NAME = 20;
const MAX_MARK = 2;

export const eventTypesInOrder = (eventTypes) =>
  sortedBy(
    eventTypes.all(),
    (type) => type.createdAt,
    (type) => type.id,
  );

export function eventTypeDraft(data, type) {
  if (type) return { name: type.name, mark: type.mark, colour: type.colour, notify: type.notify };
  return { name: '', mark: '', colour: leastUsedColour(data), notify: NO_REMINDER };
}

// With an `id` it changes that type.
export function saveEventType({ store, device }, { id, colour, notify, ...typed }) {
  const name = typed.name.trim();
  const mark = markOf(typed);
  const errors = errorsOf({
    name: textProblem(name, { required: true, max: MAX_NAME }),
    mark: textProblem(mark, { max: MAX_MARK }),
  });
  if (errors) return { errors };

  const base = store.data().eventTypes.get(id) ?? {
    id: device.newId(),
    createdAt: new Date().toISOString(),
  };
  store.commit([put('eventTypes', { ...base, name, mark, colour, notify })]);
  return { id: base.id };
}

export const eventsOfType = ({ events }, id) => events.all().filter(({ typeId }) => typeId === id);

export function deleteEventType({ store }, id) {
  if (!store.data().eventTypes.get(id)) return {};
  const events = eventsOfType(store.data(), id);
  return {
    undo: store.commit([
      drop('eventTypes', id),
      ...events.map((event) => drop('events', event.id)),
    ]),
  };
}
