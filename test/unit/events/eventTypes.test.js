import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import {
  deleteEventType,
  eventTypeDraft,
  saveEventType,
} from '../../../src/services/events/eventTypes.js';
import { syncReminders } from '../../../src/services/reminders/reminderSync.js';
import { anEvent, anEventType, changesOf, weekly } from '../../support/records.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

const FAMILY = '👨‍👩‍👧';
let app;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') });
  app = await startTestApp();
});

const save = (fields) => saveEventType(app, { ...eventTypeDraft(app.store.data()), ...fields });
const stored = () => app.store.data().eventTypes.all();

test.each([
  [' 病院 ', '', '病院', '病'],
  [`${FAMILY} day`, '　', `${FAMILY} day`, FAMILY],
  [FAMILY.repeat(20), FAMILY.repeat(2), FAMILY.repeat(20), FAMILY.repeat(2)],
])('name "%s" with mark "%s" is accepted', (typedName, typedMark, name, mark) => {
  save({ name: typedName, mark: typedMark });
  expect(stored()).toMatchObject([{ name, mark }]);
});

test.each([
  [{ name: '  ' }, { name: { key: 'common.errors.required' } }],
  [{ name: 'あ'.repeat(21) }, { name: { key: 'common.errors.tooLong', values: { max: 20 } } }],
  [{ name: 'Gym', mark: 'Gym' }, { mark: { key: 'common.errors.tooLong', values: { max: 2 } } }],
])('%j is refused', (fields, errors) => {
  expect([save(fields), stored()]).toEqual([{ errors }, []]);
});

test('two types cannot share a name, however it is written', () => {
  const errors = { name: { key: 'event.types.nameTaken' } };
  const { id } = save({ name: 'PTA' });
  expect(save({ name: ' ｐｔａ' })).toEqual({ errors });
  expect(save({ id: save({ name: 'Gym' }).id, name: 'PTA' })).toEqual({ errors });
  expect(save({ id, name: 'Pta' })).toMatchObject({ id });
});

test('a new type can be taken back until it has an event', () => {
  save({ name: 'Gym' }).undo();
  const { id, undo } = save({ name: 'PTA' });
  app.store.commit(changesOf({ events: [anEvent({ typeId: id })] }));
  undo();
  expect(stored()).toMatchObject([{ name: 'PTA' }]);
});

test('new types start in different colours, and an edit keeps the record', () => {
  const { id } = save({ name: 'Hospital' });
  save({ name: 'Gym' });
  save({ id, name: 'Clinic', colour: 'blue' });
  expect(stored()).toMatchObject([
    { id, name: 'Clinic', colour: 'blue' },
    { name: 'Gym', colour: 'violet' },
  ]);
});

test('deleting a type removes its events and cancels their notifications', async () => {
  const notify = { dayBefore: '20:00', sameDay: null };
  const [hospital, gym] = [anEventType({ notify }), anEventType({ name: 'Gym', notify })];
  const kept = anEvent({ typeId: gym.id });
  const events = [
    kept,
    anEvent({ typeId: hospital.id }),
    anEvent({ typeId: hospital.id, schedule: scheduleOf([weekly(5)], { last: '2027-01-08' }) }),
  ];
  const pending = async () => {
    await syncReminders(app);
    return (await app.device.scheduler.pending()).map(({ body }) => body);
  };
  app.store.commit(changesOf({ eventTypes: [hospital, gym], events }));
  expect(await pending()).toEqual(['Tomorrow: Hospital', 'Tomorrow: Gym, Hospital']);

  deleteEventType(app, hospital.id);
  expect(await pending()).toEqual(['Tomorrow: Gym']);
  app = await restartTestApp(app);
  expect([stored(), app.store.data().events.all()]).toEqual([[gym], [kept]]);
});
