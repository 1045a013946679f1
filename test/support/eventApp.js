import { agenda } from '../../src/calendar/agenda.js';
import { itemDetail, itemTitle } from '../../src/calendar/items.js';
import { translatorFor } from '../../src/i18n/index.js';
import { dateChange, repeatChange } from '../../src/services/events/eventDrafts.js';
import { draftOfVisits, saveVisits } from '../../src/services/events/visitEdits.js';
import { changesOf } from './records.js';
import { startTestApp } from './testApp.js';

const t = translatorFor('en');

// Makes the edits one after another, as the form's controls do. A function edits its field's value.
function withEdits(draft, edits, today) {
  const changeOf = (current, field, value) => {
    if (field === 'date') return dateChange(current, value, today);
    if (field === 'repeat') return repeatChange(current, value);
    return { [field]: typeof value === 'function' ? value(current[field]) : value };
  };
  return Object.entries(edits).reduce(
    (current, [field, value]) => ({ ...current, ...changeOf(current, field, value) }),
    draft,
  );
}

export function saveInEventForm(app, visits, edits) {
  const state = app.store.getState();
  return saveVisits(app, withEdits(draftOfVisits(state, visits), edits, state.today), visits);
}

export async function startEventApp(today, contents = {}) {
  jest.useFakeTimers({ now: new Date(`${today}T10:00:00`) });
  const app = await startTestApp();
  app.store.commit(changesOf(contents));
  const items = (from = '2027-01-01', to = '2027-01-31') =>
    agenda(app.store.data(), from, to).flatMap((day) => day.items);

  return Object.assign(app, {
    add: (date, edits) =>
      saveInEventForm(app, { date, reach: 'all' }, { title: 'Piano', ...edits }),
    edit: ({ id }, edits, reach = 'all', date) => saveInEventForm(app, { id, date, reach }, edits),
    stored: () => app.store.data().events.all(),
    items,
    dates: (from, to) => items(from, to).map(({ date }) => date),
    januaryDays: () => items().map(({ date }) => Number(date.slice(8))),
    // As in '01-20 Piano Room 2'.
    lines: (from, to) =>
      items(from, to).map((item) =>
        `${item.date.slice(5)} ${itemTitle(item, t)} ${itemDetail(item, t)}`.trim(),
      ),
  });
}
