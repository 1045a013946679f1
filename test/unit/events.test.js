import { agenda } from '../../src/calendar/agenda.js';
import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import {
  deleteEvent,
  draftOfEvent,
  newEventDraft,
  saveEvent,
  toggleEventOn,
} from '../../src/services/events.js';
import { deleteEventType } from '../../src/services/eventTypes.js';
import { anEvent, anEventType, changesOf, weekly } from '../support/records.js';
import { restartTestApp, startTestApp } from '../support/testApp.js';

const type = anEventType();
let app;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-14T10:00:00+09:00') });
  app = await startTestApp();
  app.store.commit(changesOf({ eventTypes: [type] }));
});

const add = (date, fields) =>
  saveEvent(app, { ...newEventDraft(app.store.data(), date), typeId: type.id, ...fields });
const edit = (event, fields, scope) =>
  saveEvent(app, { ...draftOfEvent(event, app.store.getState().today), ...fields }, scope);
const stored = () => app.store.data().events.all();
const januaryDays = () =>
  agenda(app.store.data(), '2027-01-01', '2027-01-31').flatMap(({ items }, index) =>
    items.map(() => index + 1),
  );

describe('a one-off event', () => {
  test('is stored with its note as typed', async () => {
    add('2027-01-20', { note: ' 保険証 {{card}}\n"\0" 👨‍👩‍👧 ' });
    app = await restartTestApp(app);
    expect(stored()).toMatchObject([
      { typeId: type.id, date: '2027-01-20', note: '保険証 {{card}}\n"\0" 👨‍👩‍👧', schedule: null },
    ]);
  });

  test('needs a title or a type', () => {
    expect(add('2027-01-20', { typeId: null }).errors.title.key).toBe('event.errors.noTitle');
    expect(stored()).toEqual([]);
  });

  test('moves to another month as the same record, and back on undo', () => {
    const { event } = add('2027-01-20');
    const { undo } = edit(event, { date: '2027-02-02' });
    expect([januaryDays(), stored()]).toEqual([[], [{ ...event, date: '2027-02-02' }]]);
    undo();
    expect(januaryDays()).toEqual([20]);
  });

  test('is deleted once, and comes back on undo', () => {
    const { event } = add('2027-01-20', { note: 'Fasting' });
    const { undo } = deleteEvent(app, event.id);
    expect([deleteEvent(app, event.id), stored()]).toEqual([{}, []]);
    undo();
    expect(stored()).toEqual([event]);
  });

  test('does not come back once its type has gone', () => {
    const { undo } = deleteEvent(app, add('2027-01-20').event.id);
    deleteEventType(app, type.id);
    undo();
    expect(stored()).toEqual([]);
  });
});

describe('a repeating event', () => {
  test('starts on its date, weekly unless other days are chosen', () => {
    add('2027-01-13', { repeats: true });
    expect(januaryDays()).toEqual([13, 20, 27]);
  });

  test('keeps a listed date that lies before its own', () => {
    const schedule = scheduleOf([{ type: 'dates', dates: ['2027-01-05', '2027-01-25'] }]);
    expect(add('2027-01-20', { repeats: true, schedule }).event.date).toBe('2027-01-05');
    expect(januaryDays()).toEqual([5, 25]);
  });

  test.each([
    ['no day', scheduleOf([weekly()])],
    ['an end before its start', scheduleOf([weekly(3)], { last: '2027-01-12' })],
  ])('is refused with %s, unless the repeat is switched off again', (_, schedule) => {
    expect(Object.keys(add('2027-01-13', { repeats: true, schedule }).errors)).toEqual([
      'schedule',
    ]);
    expect(add('2027-01-13', { repeats: false, schedule }).event.schedule).toBeNull();
  });

  test.each([
    ['fromToday', [6, 13, 15, 22, 29]],
    ['allDates', [8, 15, 22, 29]],
  ])('asks before its days change, then applies them to %s', (scope, days) => {
    const { event } = add('2027-01-06', { repeats: true });
    const onFridays = { schedule: scheduleOf([weekly(5)]) };
    expect(edit(event, onFridays)).toEqual({ needsScope: true });
    edit(event, onFridays, scope);
    expect(januaryDays()).toEqual(days);
  });

  test('keeps a skipped day when its note changes', () => {
    const { event } = add('2027-01-13', { repeats: true });
    toggleEventOn(app, type.id, '2027-01-20');
    edit(event, { note: 'Room 2' });
    expect(januaryDays()).toEqual([13, 27]);
  });
});

describe('stamping', () => {
  test('puts a one-off on and takes it off, and leaves other types alone', () => {
    const other = anEventType();
    app.store.commit(changesOf({ eventTypes: [other] }));
    toggleEventOn(app, other.id, '2027-01-20');
    toggleEventOn(app, type.id, '2027-01-20');
    expect(januaryDays()).toEqual([20, 20]);

    const { undo } = toggleEventOn(app, type.id, '2027-01-20');
    expect(stored()).toMatchObject([{ typeId: other.id }]);
    undo();
    expect(januaryDays()).toEqual([20, 20]);
  });

  test('skips one day of a repeat, and a second tap puts it back', () => {
    const { event } = add('2027-01-13', { repeats: true });
    toggleEventOn(app, type.id, '2027-01-20');
    expect(januaryDays()).toEqual([13, 27]);
    toggleEventOn(app, type.id, '2027-01-20');
    expect(stored()).toEqual([event]);
  });

  test('does nothing for a type that has gone', () => {
    expect([toggleEventOn(app, 'gone', '2027-01-20'), stored()]).toEqual([{}, []]);
  });
});

test('a new note leaves alone the days that an import changes from a later date', () => {
  const periods = [
    { from: null, patterns: [weekly(1)], onHolidays: 'keep' },
    { from: '2027-01-20', patterns: [weekly(5)], onHolidays: 'keep' },
  ];
  const schedule = scheduleOf([], { periods, first: '2027-01-04' });
  const event = anEvent({ typeId: type.id, schedule });
  app.store.commit(changesOf({ events: [event] }));
  expect(edit(event, { note: 'Room 2' }).event.schedule).toEqual(schedule);
});
