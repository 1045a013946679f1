import fc from 'fast-check';
import ICAL from 'ical.js';
import { agenda } from '../../../src/calendar/agenda.js';
import { LAST } from '../../../src/calendar/schedule/patterns.js';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { exportCalendar } from '../../../src/services/exporting.js';
import { startAppWith } from '../../support/backups.js';
import {
  aBirthday,
  aCompanyHoliday,
  aDuty,
  aLeaveDay,
  anEvent,
  anEventType,
  aRule,
  aTodo,
  changesOf,
  weekly,
} from '../../support/records.js';
import { anyClosures, anyDate, anySchedule } from '../../support/scheduleArbitraries.js';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') }));

async function exportedBy(app, kinds) {
  expect(await exportCalendar(app, kinds)).toEqual({ name: expect.stringMatching(/\.ics$/) });
  return Buffer.from(app.device.files.shared.at(-1).bytes).toString();
}

const exported = async (contents, kinds) => exportedBy(await startAppWith(contents), kinds);

const eventsIn = (ics) =>
  ICAL.Component.fromString(ics)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component, { exceptions: [] }));

const linesOf = (ics, name) => ics.split('\r\n').filter((line) => line.startsWith(name));

function datesOf(event, until) {
  const dates = [];
  const iterator = event.iterator();
  for (let next = iterator.next(); next && next.toString() <= until; next = iterator.next()) {
    dates.push(next.toString());
  }
  return dates;
}

it('gives the dates of the grid when ical.js expands it', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('garbage', 'duty', 'event'),
      anySchedule,
      anyClosures,
      anyDate,
      async (kind, schedule, closures, date) => {
        const [from, to] = ['2026-01-01', '2029-03-31'];
        const app = await startAppWith({
          ...closures,
          rules: { garbage: [aRule({ schedule })], duty: [aDuty({ schedule })], event: [] }[kind],
          eventTypes: [anEventType({ id: 'type' })],
          events: [anEvent({ typeId: 'type', date, schedule: kind === 'event' ? schedule : null })],
          leave: [aLeaveDay({ date })],
          todos: [aTodo({ due: date })],
          birthdays: [aBirthday({ month: Number(date.slice(5, 7)), day: Number(date.slice(8)) })],
        });
        const inFile = eventsIn(await exportedBy(app)).flatMap((event) =>
          datesOf(event, to).map((each) => `${each} ${event.uid.split('-')[0]}`),
        );
        const onGrid = agenda(app.store.data(), from, to).flatMap((day) =>
          [...day.items.map((item) => item.kind), ...(day.company ? ['companyHoliday'] : [])].map(
            (each) => `${day.date} ${each}`,
          ),
        );
        expect(inFile.sort()).toEqual(onGrid.sort());
      },
    ),
    { numRuns: 40 },
  ));

describe('repeats', () => {
  const start = '2027-01-04';

  it.each([
    [weekly(1, 4), ['FREQ=WEEKLY;BYDAY=MO,TH']],
    [{ ...weekly(3), months: [7, 8] }, ['FREQ=WEEKLY;BYDAY=WE;BYMONTH=7,8']],
    [{ type: 'nthWeekday', weekdays: [3], nth: [2, LAST] }, ['FREQ=MONTHLY;BYDAY=2WE,-1WE']],
    [
      { type: 'nthWeekday', weekdays: [5], nth: [1], months: [3, 9] },
      ['FREQ=YEARLY;BYDAY=1FR;BYMONTH=3,9'],
    ],
    [
      { type: 'monthDay', days: [31], months: [1, 2, 3] },
      Array(2).fill('FREQ=MONTHLY;INTERVAL=12;BYMONTHDAY=31'),
    ],
    [{ type: 'everyWeeks', start, weeks: 2 }, ['FREQ=WEEKLY;INTERVAL=2']],
    [{ type: 'monthDay', days: [10, LAST] }, ['FREQ=MONTHLY;BYMONTHDAY=10,-1']],
    [{ type: 'cycle', start, length: 8, on: [1, 2] }, Array(2).fill('FREQ=DAILY;INTERVAL=8')],
  ])('%j stays a rule', async (pattern, rules) => {
    const ics = await exported({
      rules: [aRule({ schedule: scheduleOf([{ months: [], ...pattern }]) })],
    });
    expect(linesOf(ics, 'RRULE')).toEqual(rules.map((rule) => `RRULE:${rule}`));
    expect(ics).not.toMatch(/EXDATE|RDATE/);
  });

  it('writes a moved holiday as dates, and an inclusive last day', async () => {
    const schedule = scheduleOf([weekly(1)], {
      onHolidays: 'move',
      first: start,
      last: '2027-01-18',
    });
    expect((await exported({ rules: [aRule({ id: 'a', schedule })] })).split('\r\n')).toEqual([
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Tsukimekuri//Calendar//EN',
      'X-WR-CALNAME:Tsukimekuri',
      'BEGIN:VEVENT',
      'UID:garbage-a-0-0-0@tsukimekuri',
      'DTSTAMP:20270107T010000Z',
      'DTSTART;VALUE=DATE:20270104',
      'DTEND;VALUE=DATE:20270105',
      'RRULE:FREQ=WEEKLY;BYDAY=MO;UNTIL=20270118',
      'EXDATE;VALUE=DATE:20270111',
      'RDATE;VALUE=DATE:20270112',
      'SUMMARY:Burnable',
      'TRANSP:TRANSPARENT',
      'END:VEVENT',
      'END:VCALENDAR',
      '',
    ]);
  });

  it('skips holidays for five more years, and then goes on plainly', async () => {
    const schedule = scheduleOf([weekly(1)], { onHolidays: 'skip' });
    const [event] = eventsIn(await exported({ rules: [aRule({ schedule })] }));
    const dates = datesOf(event, '2033-01-31');
    expect(dates).not.toContain('2032-10-11');
    expect(dates).toContain('2033-01-10');
  });

  it('keeps listed dates however far off they are', async () => {
    const dates = ['2015-03-02', '2040-06-05'];
    const ics = await exported({
      rules: [aDuty({ schedule: scheduleOf([{ type: 'dates', dates }]) })],
    });
    expect(eventsIn(ics).flatMap((event) => datesOf(event, '2099-12-31'))).toEqual(dates);
  });

  it.each([
    [2024, ['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']],
    [null, ['2026-02-28', '2027-02-28', '2028-02-29']],
  ])('puts a 29 February birthday (born %s) on the 28th in other years', async (year, dates) => {
    const [event] = eventsIn(
      await exported({ birthdays: [aBirthday({ month: 2, day: 29, year })] }),
    );
    expect(datesOf(event, '2028-12-31')).toEqual(dates);
  });
});

describe('the file', () => {
  const household = () => ({
    rules: [aRule(), aDuty({ label: 'Night' })],
    eventTypes: [anEventType({ id: 'type' })],
    events: [anEvent({ typeId: 'type', note: 'Bring the card' }), anEvent({ typeId: 'set-aside' })],
    leave: [aLeaveDay({ date: '2027-02-01', amount: 0.5, half: 'morning' })],
    companyHolidays: [
      aCompanyHoliday({ date: '2027-08-13', name: 'Obon' }),
      aCompanyHoliday({ date: '2027-08-16' }),
    ],
    birthdays: [aBirthday({ relation: 'friend', memo: 'A private note' })],
    todos: [
      aTodo({ due: '2027-01-25' }),
      aTodo({ text: 'Some day' }),
      aTodo({ text: 'Finished', due: '2027-01-05', done: true, doneOn: '2027-01-05' }),
    ],
  });
  const wordsIn = (ics) => eventsIn(ics).map(({ summary, description }) => [summary, description]);

  it('names each thing so that it makes sense without a marker', async () => {
    expect(wordsIn(await exported(household()))).toEqual([
      ['Night', null],
      ['Burnable', null],
      ['Birthday: Hana', 'friend'],
      ['Hospital', 'Bring the card'],
      ['Renew pass', 'To-do due'],
      ['Paid leave', 'Morning off'],
      ['Obon', 'Company holiday'],
      ['Company holiday', null],
    ]);
  });

  it('holds only the kinds that were asked for', async () => {
    expect(wordsIn(await exported(household(), ['garbage']))).toEqual([['Burnable', null]]);
  });

  it('keeps its UIDs unique, and the same after edits and years later', async () => {
    const contents = household();
    const app = await startAppWith(contents);
    const first = linesOf(await exportedBy(app), 'UID').sort();
    app.store.commit(
      changesOf({
        rules: [{ ...contents.rules[0], label: 'Renamed' }],
        settings: { language: 'ja' },
      }),
    );
    app.store.setState({ today: '2030-05-01' });
    expect(linesOf(await exportedBy(app), 'UID').sort()).toEqual(first);
    expect(new Set(first).size).toBe(8);
  });

  it('keeps text as text, in lines that are folded between characters', async () => {
    const plain = `a;b,c\\n "{{x}}" <b>${'👨‍👩‍👧燃'.repeat(20)}`;
    const note = `${plain}\0\rEND:VEVENT\r\nBEGIN:VEVENT`;
    const ics = await exported({ leave: [aLeaveDay({ date: '2027-02-01', note })] });
    expect(wordsIn(ics)).toEqual([['Paid leave', `Full day · ${plain}\nEND:VEVENT\nBEGIN:VEVENT`]]);
    for (const line of ics.split('\r\n')) {
      expect(line).not.toMatch(/[\0\r\n\uFFFD]/);
      expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    }
  });

  it('tells of its progress, and leaves no file when it is cancelled half-way', async () => {
    jest.useRealTimers();
    const app = await startAppWith(household());
    let clock = Date.now();
    const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (clock += 100));
    const controller = new AbortController();
    const onProgress = (fraction) => fraction >= 0.5 && controller.abort();
    const result = await exportCalendar(app, undefined, { signal: controller.signal, onProgress });
    slowClock.mockRestore();
    expect(result).toEqual({ cancelled: true });
    expect(app.device.files).toMatchObject({ shared: [], openCount: 0 });
  });

  it('is not made when it would be empty, or when the disk is full', async () => {
    const app = await startAppWith({ rules: [aRule()] });
    expect((await exportCalendar(app, [])).errors.general.key).toBe('exporting.errors.nothing');
    app.device.files.freeBytes = 10;
    expect((await exportCalendar(app)).errors.general.key).toBe('exporting.errors.failed');
    expect(app.device.files).toMatchObject({ shared: [], openCount: 0 });
  });
});
