import { closuresFor } from '../../../src/calendar/holidays/holidays.js';
import { withSkipped } from '../../../src/calendar/schedule/scheduleExceptions.js';
import { removeImport } from '../../../src/services/import/imports.js';
import { drop, put } from '../../../src/store/changes.js';
import { allDay, calendarOf } from '../../support/calendarFiles.js';
import {
  appWithFile,
  importFile,
  moveToDay,
  shownBy,
  shownInFebruary,
} from '../../support/importing.js';
import { aTitledEvent } from '../../support/records.js';

const eventsOf = (app) => app.store.data().events.all();
const titled = (app, title) => eventsOf(app).find((event) => event.title === title);
const edit = (app, title, fields) =>
  app.store.commit([put('events', { ...titled(app, title), ...fields })]);
const listedIn = ({ listed }) => listed.map(({ type, title }) => `${type} ${title}`).sort();

const FIRST = ['a 02-10 Visit', 'b 02-17 Trip', 'c 02-19 Meeting Hall', 'd 02-26 Graduaton'];
const SECOND = ['a 02-12 Visit', 'c 02-19 Meeting Gym', 'd 02-26 Graduation', 'e 02-27 Fair'];
const asCalendar = (rows, ...lines) =>
  calendarOf(
    rows
      .map((row) => row.split(' '))
      .map(([uid, date, title, note = '']) =>
        allDay(title, `2027-${date}`, `UID:${uid}`, `DESCRIPTION:${note}`, ...lines),
      ),
  );
const asTable = (rows) =>
  ['Date,Event,Note', ...rows.map((row) => `2027-${row.slice(2).replaceAll(' ', ',')}`)].join('\n');

describe.each([
  ['calendar', asCalendar],
  ['table', asTable],
])('a corrected %s', (_, fileOf) => {
  test('moves, renames and removes, and lists each change', async () => {
    const { app } = await appWithFile(fileOf(FIRST), { name: 'first' });
    const before = shownBy(app);
    const result = await importFile(app, fileOf(SECOND), { name: 'second' });
    expect(shownBy(app)).toEqual({
      'event Visit': '02-12',
      'event Meeting': '02-19',
      'event Graduation': '02-26',
      'event Fair': '02-27',
    });
    expect(listedIn(result)).toEqual([
      'added Fair',
      'moved Visit',
      'noted Meeting',
      'removed Trip',
      'renamed Graduation',
    ]);
    expect(app.store.data().imports.all()).toMatchObject([{ name: 'second' }]);
    result.undo();
    expect(shownBy(app)).toEqual(before);
  });

  test('leaves what the user edited, added or deleted', async () => {
    const { app } = await appWithFile(fileOf(FIRST));
    edit(app, 'Visit', { note: 'Slippers' });
    edit(app, 'Meeting', { note: 'Ask about lunch' });
    edit(app, 'Trip', { title: 'Zoo' });
    app.store.commit([
      drop('events', titled(app, 'Graduaton').id),
      put('events', aTitledEvent({ date: '2027-02-15' })),
    ]);

    expect(listedIn(await importFile(app, fileOf(SECOND)))).toEqual([
      'added Fair',
      'kept Zoo',
      'moved Visit',
    ]);
    expect(
      eventsOf(app)
        .map(({ date, title, note }) => `${date.slice(5)} ${title} ${note}`.trim())
        .sort(),
    ).toEqual([
      '02-12 Visit Slippers',
      '02-15 Dentist',
      '02-17 Zoo',
      '02-19 Meeting Ask about lunch',
      '02-27 Fair',
    ]);
    await importFile(app, fileOf(SECOND), { restores: true });
    expect(shownBy(app)).toMatchObject({ 'event Graduation': '02-26' });
  });

  test('removes nothing when the user chooses Add, and each import can then go by itself', async () => {
    const { app } = await appWithFile(fileOf(FIRST.slice(0, 2)));
    const [first] = app.store.data().imports.all();
    await importFile(app, fileOf([FIRST[0], 'e 02-12 Fair']), { replaces: false });
    expect(eventsOf(app)).toHaveLength(3);
    await removeImport(app, first.id);
    expect(shownBy(app)).toEqual({ 'event Visit': '02-10', 'event Fair': '02-12' });
  });

  test('that begins today keeps the past', async () => {
    const { app } = await appWithFile(fileOf(FIRST));
    moveToDay(app, '2027-02-18');
    await importFile(app, fileOf(SECOND.slice(1, 3)));
    expect(Object.keys(shownBy(app))).toEqual([
      'event Visit',
      'event Trip',
      'event Meeting',
      'event Graduation',
    ]);
    await removeImport(app, app.store.data().imports.all()[0].id);
    expect(shownBy(app)).toEqual({});
  });
});

test('one event sent again by itself moves or is cancelled, and the others stay', async () => {
  const { app } = await appWithFile(asCalendar(FIRST));
  await importFile(app, asCalendar(['a 04-20 Visit'], 'SEQUENCE:1'));
  await importFile(app, asCalendar(['b 02-17 Trip'], 'STATUS:CANCELLED'));
  expect(shownBy(app)).toEqual({
    'event Visit': '04-20',
    'event Meeting': '02-19',
    'event Graduaton': '02-26',
  });
});

test('next term’s file moves nothing, though it numbers its events the same', async () => {
  const { app } = await appWithFile(asCalendar(['1 02-10 Visit']));
  const { choices } = await importFile(app, asCalendar(['1 06-10 Visit']));
  expect([choices.replaces, shownBy(app)]).toEqual([false, { 'event Visit': '02-10 06-10' }]);
});

describe('a repeating event', () => {
  const yoga = (uid, date, end = '', ...lines) =>
    allDay('Yoga', date, `UID:${uid}`, `RRULE:FREQ=WEEKLY${end}`, ...lines);

  test('takes back its own skip and keeps the user’s', async () => {
    const { app } = await appWithFile(calendarOf([yoga('a', '2027-02-01', '', 'EXDATE:20270208')]));
    const { schedule } = titled(app, 'Yoga');
    edit(app, 'Yoga', {
      schedule: withSkipped(schedule, '2027-02-22', closuresFor(app.store.data(), 'event')),
    });
    await importFile(app, calendarOf([yoga('a', '2027-02-01', '', 'EXDATE:20270215')]));
    expect(shownInFebruary(app)).toEqual({ 'event Yoga': '02-01 02-08' });
  });

  test('loses one visit to a mailed cancellation', async () => {
    const { app } = await appWithFile(calendarOf([yoga('a', '2027-02-01')]));
    const visit = ['UID:a', 'SUMMARY:Canceled: Yoga', 'RECURRENCE-ID:20270207T230000Z'];
    await importFile(app, calendarOf([visit], ['METHOD:CANCEL']));
    expect(shownInFebruary(app)).toEqual({ 'event Yoga': '02-01 02-15 02-22' });
  });

  test('changes its weekday only between the dates that the user has left it', async () => {
    const { app } = await appWithFile(calendarOf([yoga('a', '2027-02-01')]));
    const { schedule } = titled(app, 'Yoga');
    edit(app, 'Yoga', { schedule: { ...schedule, first: '2027-02-08', last: '2027-02-20' } });
    await importFile(app, calendarOf([yoga('a', '2027-02-01', ';BYDAY=FR')]));
    expect(shownBy(app)).toEqual({ 'event Yoga': '02-12 02-19' });
  });

  test('keeps every date when its calendar splits it in two', async () => {
    const { app } = await appWithFile(calendarOf([yoga('a', '2027-01-01')]));
    const fridays = shownBy(app);
    await importFile(
      app,
      calendarOf([yoga('a', '2027-01-01', ';UNTIL=20270204'), yoga('b', '2027-02-05')]),
    );
    expect(shownBy(app)).toEqual(fridays);
  });
});

test('a notice that corrects one break leaves the others', async () => {
  const { app } = await appWithFile('2027/4/30 GW休暇\n2027/8/13〜14 夏季休暇');
  await importFile(app, '2027/8/12〜13 夏季休暇', { name: 'correction.txt' });
  expect(shownBy(app)).toEqual({ 'holiday GW休暇': '04-30', 'holiday 夏季休暇': '08-12 08-13' });
});

test('a second school’s file is added, though some of its days are the same', async () => {
  const common = ['x 02-01 Term', 'y 02-11 Holiday'];
  const { app } = await appWithFile(asTable([...common, ...FIRST]));
  const own = ['a 02-12 Visit', 'b 02-15 Exam', 'c 02-18 Match', 'd 02-25 Concert'];
  const { totals } = await importFile(app, asTable([...common, ...own]), { name: 'other.csv' });
  expect(totals).toEqual({ added: 4, updated: 0, removed: 0 });
});

test('a corrected notice shifts its holidays and its working day', async () => {
  const { app } = await appWithFile('2027/8/13〜16 夏季休暇\n2027/8/7 振替出勤');
  await importFile(app, '2027/8/12〜15 夏季休暇\n2027/8/21 振替出勤');
  expect(shownBy(app)).toEqual({ 'holiday 夏季休暇': '08-12 08-13 08-14 08-15', workday: '08-21' });
});

test('a working day stays through an edition that has something else on its date', async () => {
  const notice = '2027/8/13〜16 夏季休暇\n2027/8/14 振替出勤';
  const { app } = await appWithFile(notice);
  const { totals } = await importFile(app, `${notice}\n2027/10/1 創立記念日`);
  expect(totals).toEqual({ added: 1, updated: 0, removed: 0 });
  expect(shownBy(app).workday).toBe('08-14');
});

test.each([
  ['event', 'events', ['Visit', 'Trip', 'Fair']],
  ['duty', 'rules', ['早番', '遅番', '夜勤']],
])('a new %s in the next edition reminds as the others do', async (role, table, titles) => {
  const notify = { dayBefore: '19:00', sameDay: null };
  const days = titles.map((title, at) => allDay(title, `2027-02-0${at + 1}`));
  const { app } = await appWithFile(calendarOf(days.slice(0, 2)), { notify: { [role]: notify } });
  await importFile(app, calendarOf(days));
  expect(app.store.data()[table].all()).toMatchObject([{ notify }, { notify }, { notify }]);
});

test('what has left the file stays if the user has written on it', async () => {
  const cards = ['Anne', 'Ben', 'Cho', 'Dai', 'Emi'].map(
    (name, at) => `BEGIN:VCARD\nFN:${name}\nBDAY:1980-02-0${at + 1}\nEND:VCARD\n`,
  );
  const events = [allDay('Trip', '2027-02-20'), allDay('Club', '2027-02-22', 'RRULE:FREQ=WEEKLY')];
  const { app } = await appWithFile(cards.join(''), { name: 'phone.vcf' });
  await importFile(app, calendarOf(events));
  const emi = app.store
    .data()
    .birthdays.all()
    .find(({ name }) => name === 'Emi');
  app.store.commit([put('birthdays', { ...emi, memo: 'Likes tea' })]);
  edit(app, 'Club', { visitNotes: [{ date: '2027-02-22', note: 'Won' }] });

  const plans = [
    await importFile(app, cards.slice(0, 3).join(''), { name: 'phone.vcf' }),
    await importFile(app, calendarOf(events.slice(0, 1)), {
      replaces: true,
      span: { from: null, to: null },
    }),
  ];
  expect(plans.flatMap(listedIn)).toEqual(['kept Emi', 'removed Dai', 'kept Club']);
  expect(shownInFebruary(app)).toMatchObject({ 'birthday Emi': '02-05', 'event Club': '02-22' });
});
