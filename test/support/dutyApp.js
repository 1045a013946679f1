import { agenda } from '../../src/calendar/agenda.js';
import { changesOf } from './records.js';
import { startTestApp } from './testApp.js';

export async function startAppOn(today, contents = {}) {
  const app = await startTestApp();
  app.store.setState({ today });
  app.store.commit(changesOf(contents));
  return app;
}

export const dutyItems = (data, from, to = from) =>
  agenda(data, from, to, ['duty']).flatMap(({ items }) => items);

// `{ date: name }` for each day of the one rota in the data.
export const namesByDate = (data, from, to) =>
  Object.fromEntries(dutyItems(data, from, to).map(({ date, turn }) => [date, turn?.name ?? null]));
