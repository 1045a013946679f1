import { leastUsedColour, markOf } from '../../calendar/automaticLook.js';
import { visitsBetween } from '../../calendar/events/eventVisits.js';
import { closuresFor } from '../../calendar/holidays/holidays.js';
import { NO_REMINDER } from '../../calendar/reminders/notify.js';
import { drop, put } from '../../store/changes.js';
import { undoWhile } from '../../store/undo.js';
import { sortedBy, sumOf } from '../../utils/collections.js';
import { addDays, FIRST_DATE } from '../../utils/dates.js';
import { fold } from '../../utils/searchText.js';
import { errorsOf, problem, textProblem } from '../results.js';

const MAX_NAME = 20;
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

const eventsOfType = ({ events }, id) => events.all().filter(({ typeId }) => typeId === id);

// Types from format 1 may share a name, so only a new name has to be free.
function takenNameProblem({ eventTypes }, id, name) {
  const hasName = (type) => type !== undefined && fold(type.name) === fold(name);
  const isTaken = !hasName(eventTypes.get(id)) && eventTypes.all().some(hasName);
  return isTaken && problem('event.types.nameTaken');
}

// With an `id` it changes that type.
export function saveEventType({ store, device }, { id, colour, notify, ...typed }) {
  const name = typed.name.trim();
  const mark = markOf(typed);
  const errors = errorsOf({
    name:
      textProblem(name, { required: true, max: MAX_NAME }) ??
      takenNameProblem(store.data(), id, name),
    mark: textProblem(mark, { max: MAX_MARK }),
  });
  if (errors) return { errors };

  const base = store.data().eventTypes.get(id) ?? {
    id: device.newId(),
    createdAt: new Date().toISOString(),
  };
  const undo = store.commit([put('eventTypes', { ...base, name, mark, colour, notify })]);
  // Taking back a new type would leave its events without one.
  const leavesNoEventAlone = () =>
    base.id === id || eventsOfType(store.data(), base.id).length === 0;
  return { id: base.id, undo: undoWhile(leavesNoEventAlone, undo) };
}

// What deleting the type would take with it: its `oneOffs`, its `repeats`, and how many times
// all of those have taken place.
export function usesOfType({ store }, id) {
  const { data, today } = store.getState();
  const events = eventsOfType(data, id);
  const repeats = events.filter(({ schedule }) => schedule).length;
  const closures = closuresFor(data, 'event');
  const past = events.map((each) => visitsBetween(each, FIRST_DATE, addDays(today, -1), closures));
  return { oneOffs: events.length - repeats, repeats, pastVisits: sumOf(past, 'length') };
}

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
