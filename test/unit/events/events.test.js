import { recentEvents, withRecentTitle } from '../../../src/calendar/events/recentEvents.js';
import { itemLook } from '../../../src/calendar/items.js';
import { KINDS } from '../../../src/calendar/kinds/index.js';
import { NO_REMINDER } from '../../../src/calendar/reminders/notify.js';
import { reminderPlan } from '../../../src/calendar/reminders/reminderPlan.js';
import { createSearchIndex, search } from '../../../src/calendar/search/search.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { deleteEvent, toggleEventOn } from '../../../src/services/events/events.js';
import { deleteEventType } from '../../../src/services/events/eventTypes.js';
import { localDate } from '../../../src/utils/dates.js';
import { wordsOf } from '../../../src/utils/searchText.js';
import { startEventApp } from '../../support/eventApp.js';
import { anEventType, aRule, aTitledEvent, changesOf } from '../../support/records.js';
import { restartTestApp } from '../../support/testApp.js';

const t = translatorFor('en');
const TODAY = '2027-01-07';
const EVENING = { dayBefore: '20:00', sameDay: null };
const type = anEventType({ notify: EVENING });
let app;

beforeEach(async () => {
  app = await startEventApp(TODAY, { eventTypes: [type] });
});

const reminders = () =>
  reminderPlan(app.store.data(), { now: Date.now(), capacity: 64, t }).map(
    ({ at, body }) => `${localDate(new Date(at))} ${body.split('\n')[0]}`,
  );

const found = (query) =>
  search(createSearchIndex(app.store.data(), TODAY, t), {
    words: wordsOf(query),
    kinds: ['event'],
    today: TODAY,
  }).flatMap(({ entries }) => entries.map(({ date, title }) => `${date} ${title.text}`));

describe('a one-off event', () => {
  test('is stored with its title and note as typed', async () => {
    app.add('2027-01-20', { title: ' 歯医者 {{x}} ', note: ' 保険証\n"\0" 👨‍👩‍👧 ' });
    expect((await restartTestApp(app)).store.data().events.all()).toMatchObject([
      { title: '歯医者 {{x}}', typeId: null, date: '2027-01-20', note: '保険証\n"\0" 👨‍👩‍👧' },
    ]);
  });

  test.each([
    [{ title: '　' }, { title: { key: 'event.errors.noTitle' } }],
    [{ title: '', typeId: 'gone' }, { title: { key: 'event.errors.noTitle' } }],
    [{ title: 'あ'.repeat(101) }, { title: { key: 'common.errors.tooLong' } }],
    [{ days: 0 }, { days: { key: 'event.errors.endsEarly' } }],
    [{ days: 367 }, { days: { key: 'event.errors.tooLong' } }],
  ])('%j is refused', (edits, errors) => {
    expect(app.add('2027-01-20', edits)).toMatchObject({ errors });
    expect(app.stored()).toEqual([]);
  });

  test('can be saved with a long title that came from a file', () => {
    const event = aTitledEvent({ title: 'あ'.repeat(300) });
    app.store.commit(changesOf({ events: [event] }));
    expect(app.edit(event, { note: 'Hall' }).event).toEqual({ ...event, note: 'Hall' });
  });

  test('is added, moved and deleted, and each is taken back in turn', () => {
    const added = app.add('2027-01-20', { notify: EVENING });
    const moved = app.edit(added.event, { date: '2027-02-02' });
    const deleted = deleteEvent(app, added.event.id);
    expect([deleteEvent(app, added.event.id), app.stored()]).toEqual([{}, []]);
    deleted.undo();
    expect(app.stored()).toEqual([{ ...added.event, date: '2027-02-02' }]);
    moved.undo();
    expect(app.januaryDays()).toEqual([20]);
    added.undo();
    expect(app.stored()).toEqual([]);
  });

  test('does not come back once its type has gone', () => {
    const { undo } = deleteEvent(app, app.add('2027-01-20', { typeId: type.id }).event.id);
    deleteEventType(app, type.id);
    undo();
    expect(app.stored()).toEqual([]);
  });
});

describe('a title', () => {
  test('leads in the cell, the list, search and the reminder, and a type stands in for it', () => {
    app.store.commit(changesOf({ rules: [aRule({ notify: EVENING })] }));
    app.add('2027-01-14', { title: 'Dentist 10:30', typeId: type.id });
    app.add('2027-01-15', { title: '', typeId: type.id });
    const events = app.items().filter(({ kind }) => kind === 'event');

    expect(events.map((item) => KINDS.event.marker(item))).toEqual([
      { words: 'Dentist 10:30', brief: 'Dr', colour: 'blue', style: 'tinted' },
      { words: 'Hospital', mark: 'Dr', colour: 'blue', style: 'tinted' },
    ]);
    expect(app.lines('2027-01-14', '2027-01-15')).toEqual([
      '01-14 Burnable',
      '01-14 Dentist 10:30 Hospital',
      '01-15 Hospital',
    ]);
    expect(found('dentist')).toEqual(['2027-01-14 Dentist 10:30']);
    expect(found('hospital')).toEqual(['2027-01-14 Dentist 10:30', '2027-01-15 Hospital']);
    expect(reminders()).toContain('2027-01-13 Tomorrow: Burnable, Dentist 10:30');
  });

  test('keeps its colour, and a new one gets another', () => {
    const colours = ['PTA', 'Swimming', 'PTA'].map(
      (title) => app.add('2027-01-20', { title }).event.colour,
    );
    expect(colours[2]).toBe(colours[0]);
    expect(new Set([...colours, type.colour]).size).toBe(3);
  });

  test('is among the recent ones once, newest first, unless it was imported or is far off', () => {
    for (const title of ['PTA', 'Swimming', '', 'PTA', 'Zoo']) {
      jest.advanceTimersByTime(1);
      app.add('2027-01-20', { title, typeId: type.id });
    }
    app.store.commit(changesOf({ events: [aTitledEvent({ id: 'imported-1' })] }));
    app.add('2025-01-20', { title: 'Long ago' });
    const titles = recentEvents(app.store.data(), TODAY).map(({ record }) => record.title);
    expect(titles).toEqual(['Zoo', 'PTA', 'Swimming']);
  });

  test.each([
    ['', 'Dentist'],
    ['den', 'Dentist'],
    ['10:30', 'Dentist 10:30'],
    ['Ken’s dentist', 'Ken’s dentist'],
  ])('that is picked after typing "%s" gives "%s"', (typed, title) => {
    expect(withRecentTitle(typed, 'Dentist')).toBe(title);
  });
});

describe('an own reminder', () => {
  test('starts as the last one chosen, which a type’s or an unchanged one is not', () => {
    const { event: silent } = app.add('2027-01-10');
    app.add('2027-01-11', { typeId: type.id });
    expect(app.add('2027-01-12').event.notify).toEqual(NO_REMINDER);

    app.add('2027-01-13', { notify: { dayBefore: null, sameDay: '07:30' } });
    app.edit(silent, { note: 'Room 2' });
    app.add('2027-01-14', { title: 'PTA' });
    expect(reminders()).toEqual([
      '2027-01-10 Tomorrow: Piano',
      '2027-01-13 Today: Piano',
      '2027-01-14 Today: PTA',
    ]);
  });

  test('and colour are the type’s, for an event that leaves its type', () => {
    app.edit(app.add('2027-01-20', { typeId: type.id }).event, { typeId: null });
    deleteEventType(app, type.id);
    expect(app.items().map(itemLook)).toEqual([{ mark: 'P', colour: type.colour }]);
    expect(reminders()).toEqual(['2027-01-19 Tomorrow: Piano']);
  });
});

describe('an event of several days', () => {
  test('is one solid span on each of its days, and reminds once', () => {
    app.add('2027-01-30', { title: 'Hakone', days: 3, notify: EVENING, note: '9:20' });
    const [item] = app.items('2027-02-01', '2027-02-28');
    expect(item.span).toEqual({ first: '2027-01-30', last: '2027-02-01' });
    expect(KINDS.event.marker(item).style).toBe('solid');
    expect(app.lines('2027-01-31', '2027-02-28')).toEqual([
      '01-31 Hakone Day 2 of 3 · 9:20',
      '02-01 Hakone Day 3 of 3 · 9:20',
    ]);
    expect(reminders()).toEqual(['2027-01-29 Tomorrow: Hakone']);
    expect(found('hakone')).toEqual(['2027-01-30 Hakone']);
  });

  test.each([
    ['2027-01-31', 28, '2027-02-27'],
    ['2027-01-31', 30, '2027-03-01'],
    ['2027-01-01', 366, '2028-01-01'],
    ['2099-12-30', 5, '2099-12-31'],
  ])('from %s for %i days is found on its last day, %s', (first, days, last) => {
    app.add(first, { days });
    expect(app.items(last, last)).toMatchObject([{ span: { first, last } }]);
  });

  test('keeps its length when it moves', () => {
    app.edit(app.add('2027-01-08', { days: 3 }).event, { date: '2027-01-20' });
    expect(app.januaryDays()).toEqual([20, 21, 22]);
  });

  test('can repeat, and a stored visit that runs into the next ends where that begins', () => {
    const { event } = app.add('2026-12-31', { days: 3, repeat: 'fortnightly' });
    expect(app.januaryDays()).toEqual([1, 2, 14, 15, 16, 28, 29, 30]);
    const schedule = { ...event.schedule, exceptions: [{ from: '2026-12-31', to: '2027-01-12' }] };
    app.store.commit(changesOf({ events: [{ ...event, schedule }] }));
    expect(app.lines('2027-01-13', '2027-01-14')).toEqual([
      '01-13 Piano Day 2 of 2 · Moved from Dec 31',
      '01-14 Piano Day 1 of 3',
    ]);
  });

  test.each([
    ['weekly', 7],
    ['monthly', 28],
  ])('that is %s can last %i days, and no more', (repeat, days) => {
    const { event } = app.add('2027-01-10', { repeat, days });
    expect(app.edit(event, { days: days + 1 }).errors.days.key).toBe('event.errors.overlaps');
  });
});

test('a visit’s own note is found on its day', () => {
  const { event } = app.add('2026-10-07', { repeat: 'weekly' });
  app.edit(event, { note: 'Recital', date: '2026-11-01' }, 'one', '2026-11-04');
  expect(found('recital')).toEqual(['2026-11-01 Piano']);
});

describe('stamping', () => {
  test('puts a one-off on and takes it off, and leaves other events alone', () => {
    const { event } = app.add('2027-01-20');
    toggleEventOn(app, type.id, '2027-01-20');
    expect(app.januaryDays()).toEqual([20, 20]);

    const { undo } = toggleEventOn(app, type.id, '2027-01-20');
    expect(app.stored()).toEqual([event]);
    undo();
    expect(app.januaryDays()).toEqual([20, 20]);
  });

  test('skips one visit of a repeat from any of its days, and a second tap puts it back', () => {
    const { event } = app.add('2027-01-20', { typeId: type.id, days: 2, repeat: 'weekly' });
    toggleEventOn(app, type.id, '2027-01-21');
    expect(app.januaryDays()).toEqual([27, 28]);
    toggleEventOn(app, type.id, '2027-01-20');
    expect(app.stored()).toEqual([event]);
  });

  test('does nothing for a type that has gone', () => {
    expect([toggleEventOn(app, 'gone', '2027-01-20'), app.stored()]).toEqual([{}, []]);
  });
});
