import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { NO_REMINDER } from '../calendar/notify.js';
import { drop, put } from '../store/changes.js';
import { sortedBy } from '../utils/collections.js';
import { errorsOf, textProblem } from './validation.js';

export const MAX_NAME = 20;
const MAX_MARK = 2;
// Leave is green, birthdays are plum and burnable waste is orange, so those come last.
const SUGGESTED_COLOURS = ['blue', 'violet', 'teal', 'gold', 'red', 'orange', 'plum', 'green'];

export const eventTypesInOrder = (eventTypes) =>
  sortedBy(
    eventTypes.all(),
    (type) => type.createdAt,
    (type) => type.id,
  );

// An empty mark stands for the name's first character.
export function markOf({ name, mark }) {
  const [initial = ''] = splitGraphemes(name.trim());
  return mark.trim() || initial;
}

export function eventTypeDraft({ eventTypes }, type) {
  if (type) return { name: type.name, mark: type.mark, colour: type.colour, notify: type.notify };
  const uses = (colour) => eventTypes.all().filter((each) => each.colour === colour).length;
  return { name: '', mark: '', colour: sortedBy(SUGGESTED_COLOURS, uses)[0], notify: NO_REMINDER };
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
  const events = eventsOfType(store.data(), id);
  store.commit([drop('eventTypes', id), ...events.map((event) => drop('events', event.id))]);
}
