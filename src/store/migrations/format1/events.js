// Format 1 put imported one-offs under this one type, with each title as the first line of a note.
const SHARED_TYPE_ID = 'imported-dc74176d3173c3a6';

// For an event that is converted without its type, as a row that was set aside is.
const USUAL_SHARED_TYPE = {
  name: 'Imported',
  colour: 'blue',
  notify: { dayBefore: null, sameDay: null },
};

function ownFieldsOf({ note }, { name, colour, notify }) {
  const [firstLine, ...rest] = note.trimStart().split('\n');
  const title = firstLine.trim() || name || USUAL_SHARED_TYPE.name;
  return { title, note: rest.join('\n'), typeId: null, colour, notify };
}

export function events(records) {
  const shared = records.eventTypes.find(({ id }) => id === SHARED_TYPE_ID);
  return {
    eventTypes: records.eventTypes.filter((type) => type !== shared),
    events: records.events.map((event) => ({
      ...event,
      title: '',
      colour: null,
      notify: null,
      days: 1,
      visitNotes: [],
      ...(event.typeId === SHARED_TYPE_ID && ownFieldsOf(event, shared ?? USUAL_SHARED_TYPE)),
    })),
  };
}
