import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { allDay, calendarOf } from '../../support/calendarFiles.js';
import { importFile, shownInFebruary, startAppWith } from '../../support/importing.js';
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

test('a roster that it took for holidays becomes shifts in their place', async () => {
  const app = await startAppWith({
    companyHolidays: [aCompanyHoliday({ id: '2027-02-01', date: '2027-02-01', name: '早番' })],
  });
  await importFile(app, '2027/2/1,早番');
  expect(shownInFebruary(app)).toEqual({ 'duty 早番': '02-01' });
});
