import { agenda } from '../calendar/agenda.js';
import { drop, put } from '../store/changes.js';

const newEvent = (app, fields) => ({
  id: app.device.newId(),
  note: '',
  schedule: null,
  createdAt: new Date().toISOString(),
  ...fields,
});

function takenOff({ record, date }) {
  if (!record.schedule) return drop('events', record.id);
  const others = record.schedule.exceptions.map((each) =>
    each.to === date ? { ...each, to: null } : each,
  );
  const exceptions = [...others, { from: date, to: null }];
  return put('events', { ...record, schedule: { ...record.schedule, exceptions } });
}

// Puts a one-off event on the day, or takes off what the type has there.
export function toggleEventOn(app, typeId, date) {
  const data = app.store.data();
  if (!data.eventTypes.get(typeId)) return {};
  const there = agenda(data, date, date)[0].items.filter(({ type }) => type?.id === typeId);
  const changes =
    there.length > 0 ? there.map(takenOff) : [put('events', newEvent(app, { typeId, date }))];
  return { undo: app.store.commit(changes) };
}
