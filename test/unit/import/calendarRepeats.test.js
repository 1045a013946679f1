import fc from 'fast-check';
import ICAL from 'ical.js';
import { addDays } from '../../../src/utils/dates.js';
import {
  allDay,
  calendarOf,
  club,
  MONDAY,
  SECOND_WEEK,
  THREE_WEEKS,
  WEST_COAST_ZONE,
} from '../../support/calendarFiles.js';
import {
  appWithFile,
  daysShowing,
  importFile,
  in2027,
  startAppWith,
} from '../../support/importing.js';

const imported = (events, choices) => appWithFile(calendarOf(events, WEST_COAST_ZONE), choices);

const onwardFrom = (date) => `RECURRENCE-ID;RANGE=THISANDFUTURE;VALUE=DATE:${date}`;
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
    [
      'an end on the 32nd',
      [club('DTSTART;VALUE=DATE:20270330', 'DTEND;VALUE=DATE:20270332')],
      '03-30 03-31',
    ],
    ['a birthday in 1604', [club('DTSTART;VALUE=DATE:16040505', 'RRULE:FREQ=YEARLY')], '05-05'],
    ['a night shift', [club('DTSTART:20270301T220000', 'DTEND:20270302T060000')], '03-01'],
    ['a timed trip', [club('DTSTART:20270301T090000', 'DTEND:20270303T000000')], '03-01 03-02'],
  ])('%s', async (_, events, days) => {
    const { app, problems } = await imported(events, { roles: { Club: role } });
    expect(problems).toEqual([]);
    expect(daysShowing(app, 'Club')).toEqual(in2027(days));
  });
});

test('a repeat stays a rule where it can, and otherwise becomes two years of dates', async () => {
  const { app, items } = await imported([
    allDay('Leap', '2024-02-29', 'RRULE:FREQ=YEARLY'),
    allDay('Report', '2027-01-30', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=-2'),
  ]);
  expect(daysShowing(app, 'Leap', '2031-01-01', '2032-12-31')).toEqual([
    '2031-02-28',
    '2032-02-29',
  ]);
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

test('a day that one series skips stays when another of that title has it', async () => {
  const { app } = await imported([
    allDay('夜勤', '2027-03-01', THREE_WEEKS, 'EXDATE:20270308'),
    allDay('夜勤', '2027-03-08', 'RRULE:FREQ=DAILY;COUNT=2'),
  ]);
  expect(daysShowing(app, '夜勤')).toEqual(in2027('03-01 03-08 03-09 03-15'));
});
