import { NO_REMINDER } from '../../../src/calendar/reminders/notify.js';
import { eventTypeDraft, saveEventType } from '../../../src/services/events/eventTypes.js';
import { createFakeStorage } from '../../fakes/storage.js';
import { records } from '../../fixtures/format-1/expected.js';
import { saveInEventForm } from '../../support/eventApp.js';
import { format1Rows, IMPORTED_TYPE } from '../../support/format1/households.js';
import { startTestApp } from '../../support/testApp.js';

const [type] = records.eventTypes;
const imported = (id, note) => ({ ...records.events[0], id, typeId: IMPORTED_TYPE, note });
const upgrade = (contents) => startTestApp({ storage: createFakeStorage(format1Rows(contents)) });

test('imported one-offs get their titles, and keep their ids, colour and reminder', async () => {
  const { store } = await upgrade({
    eventTypes: [type, { ...type, id: IMPORTED_TYPE, name: '取り込んだ予定', colour: 'gold' }],
    events: [imported('a', '授業参観\n5時間目\n上ばき'), imported('b', '')],
  });
  const own = { typeId: null, colour: 'gold', notify: type.notify };
  expect(store.data().eventTypes.all()).toEqual([type]);
  expect(store.data().events.all()).toMatchObject([
    { id: 'a', title: '授業参観', note: '5時間目\n上ばき', ...own },
    { id: 'b', title: '取り込んだ予定', note: '', ...own },
  ]);
});

test('one that is converted without its type is still shown', async () => {
  const { store } = await upgrade({ events: [imported('a', 'Sports day')] });
  expect(store.data().events.all()).toMatchObject([
    { title: 'Sports day', typeId: null, notify: NO_REMINDER },
  ]);
});

test('types that share a name can still be used and saved', async () => {
  const twin = { ...type, id: 'twin' };
  const app = await upgrade({ eventTypes: [type, twin] });
  saveEventType(app, { ...eventTypeDraft(app.store.data(), twin), id: twin.id, colour: 'red' });
  saveInEventForm(app, { date: '2027-01-20', reach: 'all' }, { typeId: twin.id });
  expect(app.store.data().eventTypes.get(twin.id)).toEqual({ ...twin, colour: 'red' });
  expect(app.store.data().events.all()).toMatchObject([{ typeId: twin.id }]);
});
