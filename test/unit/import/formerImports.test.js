import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { importedId } from '../../../src/formats/titles/names.js';
import { allDay, calendarOf } from '../../support/calendarFiles.js';
import {
  daysShowing,
  importFile,
  in2027,
  shownInFebruary,
  startAppWith,
} from '../../support/importing.js';
import {
  aCompanyHoliday,
  anEvent,
  anEventType,
  aRule,
  aTitledEvent,
  weekly,
} from '../../support/records.js';

const YOGA = 'A yoga class with a very long name';
const FILE = calendarOf([
  allDay('可燃', '2027-02-01'),
  allDay('可燃、古紙', '2027-02-04'),
  allDay('早番 7:00-16:00', '2027-02-02'),
  allDay('Trip', '2027-02-10', 'DURATION:P2D'),
  allDay(YOGA, '2027-02-03', 'UID:yoga', 'RRULE:FREQ=WEEKLY'),
  allDay('創立記念日', '2027-02-12'),
]);

const listing = (...dates) => scheduleOf([{ type: 'dates', dates }]);
const formerEvent = (title, date, fields) =>
  aTitledEvent({ id: importedId('event', title, date), title, date, ...fields });
const withFormerRule = (schedule) => startAppWith({ rules: [{ ...UPGRADED.rules[0], schedule }] });

// What the first release made of FILE, once upgraded. The user has since moved the early shift.
const UPGRADED = {
  rules: [
    aRule({ id: 'imported-68b1eb6f0bd43526', label: '可燃', schedule: listing('2027-02-01') }),
    aRule({
      id: 'imported-3cb8eb1ac6abbcba',
      label: '可燃、古紙',
      schedule: listing('2027-02-04'),
    }),
  ],
  eventTypes: [anEventType({ id: 'imported-602bcd0bb030eec3', name: 'A yoga class with a…' })],
  events: [
    aTitledEvent({ id: 'imported-ef690d9971572608', title: '早番 7:00-16:00', date: '2027-02-05' }),
    aTitledEvent({ id: 'imported-7d443b4e86fbeaca', title: 'Trip', date: '2027-02-10' }),
    aTitledEvent({ id: 'imported-7c4438bd2b28abfb', title: 'Trip', date: '2027-02-11' }),
    anEvent({
      id: 'imported-478179fc531349e0',
      typeId: 'imported-602bcd0bb030eec3',
      note: YOGA,
      date: '2027-02-03',
      schedule: scheduleOf([weekly(3)], { first: '2027-02-03' }),
    }),
  ],
  companyHolidays: [aCompanyHoliday({ id: '2027-02-12', date: '2027-02-12', name: '創立記念日' })],
};

test.each([true, false])(
  'what format 1 imported does not double (Replace: %s)',
  async (replaces) => {
    const app = await startAppWith(UPGRADED);
    expect((await importFile(app, FILE, { replaces })).totals).toEqual({
      added: 0,
      updated: 0,
      removed: 0,
    });
  },
);

test('a file that goes on from it adds to its rule', async () => {
  const app = await startAppWith({ rules: UPGRADED.rules.slice(0, 1) });
  await importFile(app, '2027/1/25,可燃\n2027/2/8,可燃\n2027/2/15,可燃');
  expect(shownInFebruary(app)).toEqual({ 'garbage 可燃': '02-01 02-08 02-15' });
});

test('a corrected edition moves and removes its events, but not one that the user edited', async () => {
  const app = await startAppWith({
    events: [
      formerEvent('Meeting', '2027-02-03', { note: 'Mine' }),
      formerEvent('Visit', '2027-02-10'),
      formerEvent('Trip', '2027-02-17'),
      formerEvent('Drill', '2027-02-18', { date: '2027-02-19' }),
      formerEvent('Of another file', '2027-02-20', { createdAt: '2026-05-05T00:00:00.000Z' }),
    ],
  });
  await importFile(
    app,
    calendarOf([allDay('Meeting', '2027-02-03'), allDay('Visit', '2027-02-12')]),
  );
  expect(shownInFebruary(app)).toEqual({
    'event Meeting': '02-03',
    'event Visit': '02-12',
    'event Drill': '02-19',
    'event Of another file': '02-20',
  });
  expect(daysShowing(app, 'Mine')).toEqual(['2027-02-03']);
});

test('a corrected edition changes the weekday of its repeating event', async () => {
  const app = await startAppWith(UPGRADED);
  await importFile(app, FILE.replace('WEEKLY', 'WEEKLY;BYDAY=FR'));
  expect(daysShowing(app, YOGA, '2027-02-01', '2027-02-14')).toEqual(in2027('02-05 02-12'));
});

test('the same table leaves weekdays that the user has changed since', async () => {
  const mondays = scheduleOf([weekly(1)]);
  const fridays = { ...mondays.periods[0], from: '2027-02-10', patterns: [weekly(5)] };
  const schedule = { ...mondays, periods: [...mondays.periods, fridays] };
  const app = await startAppWith({ rules: [{ ...UPGRADED.rules[0], schedule }] });
  expect((await importFile(app, '地名,可燃\n東町,月')).hasEffect).toBe(false);
});

test.each([
  ['早番', '2027/2/1,早番', { 'duty 早番': '02-01' }],
  ['月見市', '市,収集日,分別\n月見市,2027/2/1,可燃', { 'garbage 可燃': '02-01' }],
  ['休日一覧（', '休日一覧（2027/1/1〜12/31）\n2/1 創立記念日', { 'holiday 創立記念日': '02-01' }],
  ['帰省', '2027/2/1,可燃', { 'garbage 可燃': '02-01', 'holiday 帰省': '02-01 02-02' }],
])('holidays named %s go only if it took the file for them', async (name, file, shown) => {
  const companyHolidays = in2027('02-01 02-02').map((date) =>
    aCompanyHoliday({ id: date, date, name }),
  );
  const app = await startAppWith({ companyHolidays });
  await importFile(app, file);
  expect(shownInFebruary(app)).toEqual(shown);
});

test.each([
  ['on one line', '=E9=81=A0=E8=B6=B3', {}, '遠足'],
  ['on two lines', '=E9=81=A0=\r\n=E8=B6=B3', {}, '遠足'],
  ['that the user has replaced', '=E9=81=A0=E8=B6=B3', { title: 'Zoo' }, 'Zoo'],
])('a quoted-printable title %s does not double', async (_, written, edits, title) => {
  const app = await startAppWith({
    events: [formerEvent(written.split('\r')[0], '2027-02-10', edits)],
  });
  const file = calendarOf([[`SUMMARY;ENCODING=QUOTED-PRINTABLE:${written}`, 'DTSTART:20270210']]);
  await importFile(app, file);
  expect(shownInFebruary(app)).toEqual({ [`event ${title}`]: '02-10' });
  expect((await importFile(app, file)).hasEffect).toBe(false);
});

test.each([
  ['SEQUENCE:0', false, 'Hall'],
  ['SEQUENCE:1', false, 'Gym\nHall'],
  ['SEQUENCE:0', true, 'Gym'],
])('another note, with %s and the file’s version %s, gives %j', async (line, followsFile, note) => {
  const app = await startAppWith({
    events: [formerEvent('Meeting', '2027-02-03', { note: 'Hall' })],
  });
  const file = calendarOf([allDay('Meeting', '2027-02-03', 'DESCRIPTION:Gym', line)]);
  expect((await importFile(app, file, { followsFile })).hasDoubts).toBe(true);
  expect(app.store.data().events.all()).toMatchObject([{ note }]);
});

test.each([
  ['SEQUENCE:1', false, '02-08 02-24'],
  ['SEQUENCE:0', false, '02-23'],
  ['SEQUENCE:0', true, '02-01 02-08 02-24'],
])('other skips, with %s and the file’s version %s, give %s', async (line, followsFile, days) => {
  // The file made the first two, and the user the last.
  const exceptions = [
    { from: '2027-02-08', to: null },
    { from: '2027-02-22', to: '2027-02-23' },
    { from: '2027-02-01', to: null },
  ];
  const app = await withFormerRule(scheduleOf([weekly(1)], { first: '2027-01-04', exceptions }));
  const file = calendarOf([
    allDay('可燃', '2027-01-04', 'UID:a', line, 'RRULE:FREQ=WEEKLY', 'EXDATE:20270215'),
    allDay('可燃', '2027-02-24', 'UID:a', line, 'RECURRENCE-ID:20270222'),
  ]);
  await importFile(app, file, { followsFile });
  expect(shownInFebruary(app)).toEqual({ 'garbage 可燃': days });
});

describe('a list in which the user put the 9th for the 8th and took off the 22nd', () => {
  const mondays = (...onThe15th) =>
    calendarOf(
      in2027('02-01 02-08 02-15 02-22').map((date) =>
        allDay('可燃', date, ...(date.endsWith('15') ? onThe15th : [])),
      ),
    );
  test.each([
    ['stays as they left it', mondays(), false, '02-01 02-09 02-15'],
    ['loses only a day that the file cancels', mondays('STATUS:CANCELLED'), false, '02-01 02-09'],
    ['follows the file when they ask', mondays(), true, '02-01 02-08 02-15 02-22'],
    [
      'gives way to a wholly different list',
      '地名,可燃\n西町,20270201 20270202 20270205 20270212 20270216',
      false,
      '02-01 02-02 02-05 02-12 02-16',
    ],
  ])('%s', async (_, file, followsFile, days) => {
    const app = await withFormerRule(listing(...in2027('02-01 02-09 02-15')));
    await importFile(app, file, { replaces: true, followsFile });
    expect(shownInFebruary(app)).toEqual({ 'garbage 可燃': days });
  });
});

test.each([
  ['2027/2/2〜3 臨時休業', false, '02-01 02-02 02-03'],
  ['2027/2/2〜3 臨時休業', true, '02-02 02-03'],
  [calendarOf([allDay('臨時休業', '2027-02-01', 'STATUS:CANCELLED')]), false, '02-02'],
])(
  'its holidays go when the file cancels them or the user asks (%#)',
  async (file, followsFile, days) => {
    const names = { '2027-02-01': '臨時休業', '2027-02-02': '臨時休業', '2027-02-05': '帰省' };
    const app = await startAppWith({
      companyHolidays: Object.entries(names).map(([date, name]) =>
        aCompanyHoliday({ id: date, date, name }),
      ),
    });
    await importFile(app, file, { followsFile });
    expect(shownInFebruary(app)).toEqual({ 'holiday 臨時休業': days, 'holiday 帰省': '02-05' });
  },
);
