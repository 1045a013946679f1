import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { importedId } from '../../../src/services/import/names.js';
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

const listing = (date) => scheduleOf([{ type: 'dates', dates: [date] }]);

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
  const formerEvent = (title, date, fields) =>
    aTitledEvent({ id: importedId('event', title, date), title, date, ...fields });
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
