// One rota, edited as its form would. `startEditing` gives each test a new `app`, and `create`
// sets the rota's `id`.

import { withPeriod } from '../../src/calendar/schedule/scheduleDraft.js';
import { saveRota } from '../../src/services/rota/rota.js';
import { draftOfRota, newRotaDraft, withPace } from '../../src/services/rota/rotaDraft.js';
import { dutyItems, namesByDate, startAppOn } from './dutyApp.js';
import { weekly } from './records.js';

// A Thursday.
export const TODAY = '2027-01-07';

export let app;
export let id;

export async function startEditing() {
  app = await startAppOn(TODAY);
}

export const setToday = (today) => app.store.setState({ today });
export const itemOn = (date) => dutyItems(app.store.data(), date)[0];
export const namesIn = (from, to) =>
  Object.values(namesByDate(app.store.data(), from, to)).join('');
// Mondays and Thursdays: the 7th, 11th, 14th, 18th, 21st, 25th and 28th.
export const january = () => namesIn('2027-01-01', '2027-01-31');

function save(draft, { days, scope, rota, ...fields }) {
  const schedule = {
    ...(days ? withPeriod(draft.schedule, { patterns: [weekly(...days)] }) : draft.schedule),
    ...scope,
  };
  return saveRota(app, { ...draft, schedule, rota: { ...draft.rota, ...rota }, ...fields });
}

export function create({ changes = 'occurrence', ...fields } = {}) {
  const draft = withPace(newRotaDraft(app.store.data()), changes);
  const result = save(draft, { names: 'A B C', days: [1, 4], ...fields });
  id = result.rule?.id;
  return result;
}

export const openDraft = () =>
  draftOfRota(app.store.data().rules.get(id), app.store.getState().today);
export const edit = (fields) => save(openDraft(), fields);
export const fromDate = (since) => ({ scope: 'fromDate', since });
