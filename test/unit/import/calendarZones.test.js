import { calendarOf, club, THREE_WEEKS, WEST_COAST_ZONE } from '../../support/calendarFiles.js';
import { appWithFile, daysShowing, in2027 } from '../../support/importing.js';

const EVENING = 'DTSTART;TZID=West Coast:20270301T190000';

const imported = (events, choices) => appWithFile(calendarOf(events, WEST_COAST_ZONE), choices);

test.each([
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
  [
    'a zone with its offset in its name',
    [
      club(
        'DTSTART;TZID="(UTC-06:00) Central":20270301T130000',
        'RRULE:FREQ=DAILY;COUNT=3',
        'EXDATE:20270302T190000Z',
      ),
    ],
    '03-01 03-03',
  ],
  [
    'a time in UTC that ends on a date',
    [club('DTSTART:20270301T220000Z', 'DTEND;VALUE=DATE:20270303')],
    '03-02',
  ],
])('%s', async (_, events, days) => {
  const { app, problems } = await imported(events);
  expect(problems).toEqual([]);
  expect(daysShowing(app, 'Club')).toEqual(in2027(days));
});

test('a UTC time follows the device across its change of clocks', async () => {
  setTimeZone('America/New_York');
  const { app } = await imported([club('DTSTART:20270301T043000Z', THREE_WEEKS)]);
  expect(daysShowing(app, 'Club')).toEqual(in2027('02-28 03-07 03-15'));
});

test.each([
  ['duty', '03-01 03-08 03-15'],
  ['event', '03-01 03-02 03-08 03-09 03-15 03-16'],
])('from one morning to the next is, as %s, %s', async (role, days) => {
  const events = [club('DTSTART:20270301T083000', 'DTEND:20270302T084000', THREE_WEEKS)];
  const { app } = await imported(events, { roles: { Club: role } });
  expect(daysShowing(app, 'Club')).toEqual(in2027(days));
});
