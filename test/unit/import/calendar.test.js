import Encoding from 'encoding-japanese';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { readImportBytes } from '../../../src/formats/readImport.js';
import { range } from '../../../src/utils/collections.js';
import { addDays } from '../../../src/utils/dates.js';
import { allDay, calendarOf, WEST_COAST_ZONE } from '../../support/calendarFiles.js';
import { daysShowing, importFile, in2027, startAppWith } from '../../support/importing.js';

async function imported(events, choices) {
  const app = await startAppWith();
  return { app, ...(await importFile(app, calendarOf(events, WEST_COAST_ZONE), choices)) };
}

const club = (...lines) => ['UID:club', 'SUMMARY:Club', ...lines];
const MONDAY = 'DTSTART;VALUE=DATE:20270301';
const THREE_WEEKS = 'RRULE:FREQ=WEEKLY;COUNT=3';
const SECOND_WEEK = 'RECURRENCE-ID;VALUE=DATE:20270308';
const onwardFrom = (date) => `RECURRENCE-ID;RANGE=THISANDFUTURE;VALUE=DATE:${date}`;
const EVENING = 'DTSTART;TZID=West Coast:20270301T190000';
const repeating = (rule) => [club(MONDAY, `RRULE:${rule}`)];

describe.each(['event', 'duty'])('as %s', (role) => {
  test.each([
    ['UNTIL is inclusive', repeating('FREQ=WEEKLY;UNTIL=20270315'), '03-01 03-08 03-15'],
    [
      'an all-day UNTIL at the end of a day in UTC',
      repeating('FREQ=DAILY;UNTIL=20270302T235959Z'),
      '03-01 03-02',
    ],
    [
      'an all-day UNTIL at midnight in Japan',
      repeating('FREQ=DAILY;UNTIL=20270301T150000Z'),
      '03-01 03-02',
    ],
    [
      'COUNT counts what EXDATE removes',
      [club(MONDAY, THREE_WEEKS, 'EXDATE:20270308')],
      '03-01 03-15',
    ],
    [
      'RDATE adds to a rule',
      [club(MONDAY, THREE_WEEKS, 'RDATE;VALUE=DATE:20270401')],
      '03-01 03-08 03-15 04-01',
    ],
    ['RDATE alone', [club(MONDAY, 'RDATE;VALUE=DATE:20270305,20270309')], '03-01 03-05 03-09'],
    [
      'every other week from Sunday',
      repeating('FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=MO,SU;COUNT=3'),
      '03-01 03-14 03-15',
    ],
    ['every third month', repeating('FREQ=MONTHLY;INTERVAL=3'), '03-01 06-01 09-01 12-01'],
    ['the 31st', repeating('FREQ=MONTHLY;BYMONTHDAY=31;COUNT=2'), '03-31 05-31'],
    [
      'Outlook’s second Tuesday',
      repeating('FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2;COUNT=2'),
      '03-09 04-13',
    ],
    [
      'the last working day',
      repeating('FREQ=MONTHLY;BYMONTH=7,10;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1'),
      '07-30 10-29',
    ],
    ['a week of the year', repeating('FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO'), '05-17'],
    ['a day of the year', repeating('FREQ=YEARLY;BYYEARDAY=100,-1'), '04-10 12-31'],
    ['lower case', repeating('freq=weekly;byday=tu;count=1'), '03-02'],
    [
      'a moved occurrence',
      [club(SECOND_WEEK, 'DTSTART;VALUE=DATE:20270310'), club(MONDAY, THREE_WEEKS)],
      '03-01 03-10 03-15',
    ],
    [
      'Outlook’s timed id of an all-day occurrence',
      [
        club(MONDAY, THREE_WEEKS),
        club('RECURRENCE-ID;TZID=West Coast:20270308T000000', 'DTSTART;VALUE=DATE:20270309'),
      ],
      '03-01 03-09 03-15',
    ],
    [
      'a cancelled occurrence',
      [club(MONDAY, THREE_WEEKS), club(SECOND_WEEK, 'STATUS:CANCELLED')],
      '03-01 03-15',
    ],
    [
      'this and all later ones moved',
      [
        club(MONDAY, 'RRULE:FREQ=WEEKLY;COUNT=5', 'EXDATE:20270322'),
        club(onwardFrom(20270308), 'DTSTART;VALUE=DATE:20270310'),
      ],
      '03-01 03-10 03-17 03-31',
    ],
    [
      'this and all later ones moved back, lengthened and then cancelled',
      [
        club(MONDAY, 'RRULE:FREQ=MONTHLY;BYDAY=1MO'),
        club(onwardFrom(20270607), 'STATUS:CANCELLED'),
        club(onwardFrom(20270405), 'DTSTART;VALUE=DATE:20270327', 'DURATION:P2D'),
      ],
      '03-01 03-27 03-28 04-24 04-25',
    ],
    [
      'several days, ending just before an occurrence',
      [club(MONDAY, 'DURATION:P2D', 'RRULE:FREQ=WEEKLY;UNTIL=20270314')],
      '03-01 03-02 03-08 03-09',
    ],
    [
      'a cancelled event',
      [club(MONDAY, 'STATUS:CANCELLED'), allDay('Club', '2027-03-02', THREE_WEEKS)],
      '03-02 03-09 03-16',
    ],
    [
      'a later revision',
      [club(MONDAY), club('SEQUENCE:1', 'DTSTART;VALUE=DATE:20270302')],
      '03-02',
    ],
    ['several days', [club(MONDAY, 'DTEND;VALUE=DATE:20270304')], '03-01 03-02 03-03'],
    [
      'several days, repeated',
      [club(MONDAY, 'DURATION:P2D', THREE_WEEKS, 'EXDATE:20270308')],
      '03-01 03-02 03-15 03-16',
    ],
    [
      'occurrences that overlap',
      [club(MONDAY, 'DURATION:P2D', 'RRULE:FREQ=DAILY;COUNT=3', 'EXDATE:20270302')],
      '03-01 03-02 03-03 03-04',
    ],
    ['a night shift', [club('DTSTART:20270301T220000', 'DTEND:20270302T060000')], '03-01'],
    ['a timed trip', [club('DTSTART:20270301T090000', 'DTEND:20270303T000000')], '03-01 03-02'],
    [
      'a zone that the file describes',
      [club(EVENING, 'RRULE:FREQ=WEEKLY;UNTIL=20270316T020000Z', 'EXDATE:20270309T030000Z')],
      '03-01 03-15',
    ],
    [
      'an UNTIL just short of the last time',
      [club(EVENING, 'RRULE:FREQ=WEEKLY;UNTIL=20270316T015959Z')],
      '03-01 03-08',
    ],
    [
      'a zone that is only named',
      [
        club(
          'DTSTART;TZID=America/New_York:20270301T210000',
          'RRULE:FREQ=DAILY;UNTIL=20270304T020000Z',
          'EXDATE:20270303T020000Z',
        ),
      ],
      '03-01 03-03',
    ],
    [
      'a UTC time, on the device’s date',
      [club('DTSTART:20270301T200000Z', THREE_WEEKS)],
      '03-02 03-09 03-16',
    ],
    [
      'a UTC time on an nth weekday',
      [club('DTSTART:20270307T200000Z', 'RRULE:FREQ=MONTHLY;BYDAY=1SU;COUNT=2')],
      '03-08 04-05',
    ],
  ])('%s', async (_, events, days) => {
    const { app, problems } = await imported(events, { roles: { Club: role } });
    expect(problems).toEqual([]);
    expect(daysShowing(app, 'Club')).toEqual(in2027(days));
  });
});

test('a UTC time follows the device across its change of clocks', async () => {
  setTimeZone('America/New_York');
  const { app } = await imported([club('DTSTART:20270301T043000Z', THREE_WEEKS)]);
  expect(daysShowing(app, 'Club')).toEqual(in2027('02-28 03-07 03-15'));
});

test('a repeat stays a rule where it can, and otherwise becomes two years of dates', async () => {
  const { app, items } = await imported([
    allDay('Leap', '2024-02-29', 'RRULE:FREQ=YEARLY'),
    allDay('Report', '2027-01-30', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=-2'),
  ]);
  expect(daysShowing(app, 'Leap', '2031-01-01', '2032-12-31')).toEqual(['2032-02-29']);
  expect(daysShowing(app, 'Report', '2029-01-01', '2029-12-31')).toEqual(['2029-01-30']);
  expect(items.map(({ group }) => group.entries[0].listedUntil)).toEqual([undefined, '2029-01-30']);
});

test('common repeats give the dates that ical.js gives', async () => {
  const weekdays = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
  const some = (values) => fc.subarray(values, { minLength: 1 });
  const rules = fc.oneof(
    fc.constant('DAILY'),
    some(weekdays).map((days) => `WEEKLY;BYDAY=${days}`),
    some(['1MO', '2TU', '3TU', '-1FR', '-2SA']).map((days) => `MONTHLY;BYDAY=${days}`),
    some([1, 15, 28]).map((days) => `MONTHLY;BYMONTHDAY=${days}`),
  );
  const app = await startAppWith();
  await fc.assert(
    fc.asyncProperty(
      rules,
      fc.integer({ min: 1, max: 5 }),
      fc.nat(60),
      async (days, interval, offset) => {
        const rule = `FREQ=${days};INTERVAL=${interval};COUNT=5`;
        const from = (start) =>
          ICAL.Recur.fromString(rule).iterator(ICAL.Time.fromDateString(start));
        const start = String(from(addDays('2027-01-01', offset)).next());
        const oracle = from(start);
        const { undo } = await importFile(
          app,
          calendarOf([allDay('Club', start, `RRULE:${rule}`)]),
        );
        expect(daysShowing(app, 'Club', '2026-12-01', '2029-06-30')).toEqual(
          Array.from({ length: 5 }, () => String(oracle.next())),
        );
        undo();
      },
    ),
    { numRuns: 60 },
  );
});

test('titles suggest what each group becomes, and one-offs share a type', async () => {
  const long = 'Quarterly planning with the Osaka office';
  const { app, items } = await imported([
    allDay('燃えるゴミの日', '2027-03-01', 'RRULE:FREQ=WEEKLY;UNTIL=20280229'),
    allDay('燃えるごみ', '2027-03-04', 'RRULE:FREQ=WEEKLY;UNTIL=20280224'),
    allDay('ごみ当番', '2027-03-02'),
    allDay('創立記念日', '2027-03-03'),
    allDay(long, '2027-03-05', THREE_WEEKS),
    allDay('Dentist\\, 3 pm', '2027-03-09'),
    club(MONDAY, THREE_WEEKS),
    allDay('Club party', '2027-03-10', 'UID:club', SECOND_WEEK),
  ]);
  const { rules, eventTypes, events, companyHolidays } = app.store.data();
  expect(items.map(({ role }) => role)).toEqual([
    'garbage',
    'duty',
    'holiday',
    'event',
    'event',
    'event',
  ]);
  expect(rules.all().find(({ kind }) => kind === 'garbage').schedule.periods).toMatchObject([
    { patterns: [{ type: 'weekly', weekdays: [1, 4] }] },
  ]);
  expect(companyHolidays.all()).toEqual([{ date: '2027-03-03', name: '創立記念日' }]);
  expect(
    events
      .all()
      .map(({ typeId, note }) => [eventTypes.get(typeId).name, note])
      .sort(),
  ).toEqual([
    ['Club', ''],
    ['Imported', 'Club party'],
    ['Imported', 'Dentist, 3 pm'],
    ['Quarterly planning…', long],
  ]);
  expect(daysShowing(app, 'Club')).toEqual(in2027('03-01 03-15'));
});

test('a day that one series skips stays when another of that title has it', async () => {
  const { app } = await imported([
    allDay('夜勤', '2027-03-01', THREE_WEEKS, 'EXDATE:20270308'),
    allDay('夜勤', '2027-03-08', 'RRULE:FREQ=DAILY;COUNT=2'),
  ]);
  expect(daysShowing(app, '夜勤')).toEqual(in2027('03-01 03-08 03-09 03-15'));
});

test('a group can be left out, or become company holidays', async () => {
  const events = ['Club', 'Closed'].map((title) => allDay(title, '2027-03-01', THREE_WEEKS));
  const { app } = await imported(events, { roles: { Club: 'leftOut', Closed: 'holiday' } });
  const { eventTypes, companyHolidays } = app.store.data();
  expect(eventTypes.size).toBe(0);
  expect(
    companyHolidays
      .all()
      .map(({ date }) => date)
      .sort(),
  ).toEqual(in2027('03-01 03-08 03-15'));
});

test.each([
  [[MONDAY, 'RRULE:FREQ=SECONDLY'], 'tooFrequent'],
  [[MONDAY, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'], 'neverOccurs'],
  [[MONDAY, 'RRULE:FREQ=FORTNIGHTLY'], 'damagedEvent'],
  [[MONDAY, 'RRULE:RSCALE=CHINESE;FREQ=YEARLY'], 'unknownRepeat'],
  [[MONDAY, 'DTEND;VALUE=DATE:20720301'], 'longRange'],
  [[MONDAY, 'RECURRENCE-ID;RANGE=THISANDPRIOR:20270301'], 'unknownRepeat'],
  [['DTSTART;VALUE=DATE:20270230'], 'impossibleDate'],
  [[], 'noEventDate'],
])('%j is named as %s, and other events are read', async (lines, reason) => {
  const app = await startAppWith();
  const { problems } = await importFile(
    app,
    calendarOf([club(...lines), allDay('Fine', '2027-03-02')]),
  );
  expect(problems).toEqual([{ line: 3, title: 'Club', reason }]);
  expect(app.store.data().events.all()).toMatchObject([{ note: 'Fine' }]);
});

test('loose lines in a description do no harm', async () => {
  const { app } = await imported([
    club('DESCRIPTION:Agenda', 'Begin: 3 pm', 'End: late', 'Bye', MONDAY),
  ]);
  expect(daysShowing(app, 'Club\nAgenda')).toEqual(['2027-03-01']);
});

test.each(['UTF8', 'SJIS'])('a line of %s reads whole wherever it is folded', (to) => {
  const text = calendarOf([allDay('資源ごみの日', '2027-03-01'), ['SUMMARY:No date']]);
  const bytes = Buffer.from(Encoding.convert(Encoding.stringToCode(text), { from: 'UNICODE', to }));
  for (const cut of range(0, 10).map((offset) => bytes.indexOf('SUMMARY:') + 8 + offset)) {
    const folded = Buffer.concat([
      bytes.subarray(0, cut),
      Buffer.from('\r\n '),
      bytes.subarray(cut),
    ]);
    expect(readImportBytes(folded, '2027-01-07')).toMatchObject({
      entries: [{ title: '資源ごみの日' }],
      problems: [{ line: 8 }],
    });
  }
});

test('descriptions become notes, and tell two events of one title and day apart', async () => {
  const { app } = await imported([
    club(MONDAY, THREE_WEEKS, 'DESCRIPTION:Room 2\\nBring shoes'),
    club(SECOND_WEEK, 'DTSTART;VALUE=DATE:20270308', 'DESCRIPTION:Outdoors'),
    allDay('Dentist', '2027-03-09', 'DESCRIPTION:Dr Sato'),
    ...['Eyes', 'Knee', 'Knee'].map((note) =>
      allDay('Clinic', '2027-03-10', `DESCRIPTION:${note}`),
    ),
  ]);
  const notes = ['Room 2\nBring shoes', 'Outdoors', 'Dentist\nDr Sato', 'Eyes', 'Knee'];
  expect(app.store.data().events.size).toBe(notes.length);
  expect(notes.map((note) => daysShowing(app, note))).toEqual(
    ['03-01 03-15', '03-08', '03-09', '03-10', '03-10'].map(in2027),
  );
});
