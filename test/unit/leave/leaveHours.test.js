import { agenda } from '../../../src/calendar/agenda.js';
import { itemDetail, itemTitle } from '../../../src/calendar/items.js';
import { KINDS } from '../../../src/calendar/kinds/index.js';
import { hourlyUse } from '../../../src/calendar/leave/hourlyLeave.js';
import { leaveWarnings } from '../../../src/calendar/leave/leaveWarnings.js';
import { leaveYear } from '../../../src/calendar/leave/leaveYear.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { exportCalendar, exportLeave } from '../../../src/services/exporting.js';
import { setLeave, setLeaveHalf, setOtherDayOff } from '../../../src/services/leave/leave.js';
import { setAllowance } from '../../../src/services/leave/leaveAllowance.js';
import { datesBetween } from '../../../src/utils/dates.js';
import { lengthOf, startEmployee } from '../../support/leaveApp.js';

const TODAY = '2027-01-07';
const [t, ja] = ['en', 'ja'].map(translatorFor);
let me;

const year = () => leaveYear(me.data(), 2026, TODAY);
const itemOn = (date) => agenda(me.data(), date, date)[0].items[0];
const wordsOn = (date) => `${itemTitle(itemOn(date), t)}: ${itemDetail(itemOn(date), t)}`;
const warningsOn = (date) => leaveWarnings(me.data(), me.data().leave.get(date), t);

// Granted 10 days on 2026-10-01.
beforeEach(async () => {
  me = await startEmployee(TODAY);
  me.setUp({ hiredOn: '2026-04-01', byHour: true, dayHours: '7.5', offersOtherDaysOff: true });
});

describe('leave by the hour', () => {
  test('a day of 7.5 hours counts as 8, and a balance reads in days and hours', () => {
    me.takeDays('2026-11-04');
    me.takeHours('2026-11-05', 6);
    me.takeHours('2026-11-06', 7);
    expect([me.balance(), me.balance(TODAY, 'ja')]).toEqual(['7 days 3 hours', '7日3時間']);
    setAllowance(me.app, 2026, '2');
    expect(year()).toMatchObject({ total: lengthOf(1, 13), remaining: lengthOf(0, -5) });
  });

  test('a half day reads 0.5, and four hours read as hours', () => {
    setLeave(me.app, '2026-11-04', 0.5);
    expect(me.balance()).toBe('9.5 days');
    me.takeHours('2026-11-04', 4);
    expect(me.balance()).toBe('9 days 4 hours');
    me.takeHours('2026-11-05', 4);
    setLeave(me.app, '2026-11-06', 0.5);
    expect(me.balance()).toBe('8.5 days');
  });

  test('a half day shares its date with hours, and half of seven hours is not rounded', () => {
    me.setUp({ dayHours: '7' });
    setLeave(me.app, '2026-11-04', 0.5, 2);
    setLeaveHalf(me.app, '2026-11-04', 'morning');
    expect(wordsOn('2026-11-04')).toBe('Paid leave: Morning off + 2 hours');
    expect(me.balance()).toBe('9 days 1.5 hours');
    expect(me.goals()).toMatchObject([{ taken: 0.5, short: 4.5 }]);
  });

  test.each([
    [0, 8],
    [0.5, 5],
    [1, 1],
  ])('%d days and %d hours are more than a day has room for', (amount, hours) => {
    expect(setLeave(me.app, TODAY, amount, hours).errors.hours.key).toBe('leave.errors.hours');
    expect(me.data().leave.size).toBe(0);
  });

  test('odd hours are carried over, and lapse with their grant', () => {
    me.takeHours('2026-11-04', 3);
    expect(me.summary('2027-10-01').carriedOver).toEqual(lengthOf(9, 5));
    expect(me.summary('2028-10-01')).toMatchObject({
      balance: lengthOf(23),
      lapsed: lengthOf(9, 5),
    });
  });

  test('hours past the cap warn and still count, until the next grant or a higher cap', () => {
    for (const date of datesBetween('2026-11-01', '2026-11-08')) me.takeHours(date, 5);
    expect(warningsOn('2026-11-05')).toEqual([]);
    me.takeHours('2027-09-30', 1);
    me.takeHours('2027-10-01', 1);
    expect(warningsOn('2027-09-30')).toEqual([expect.stringMatching(/41 hours.*cap of 40/)]);
    expect(warningsOn('2027-10-01')).toEqual([]);
    expect(me.balance('2027-09-30')).toBe('4 days 7 hours');
    me.setUp({ capDays: '6' });
    expect(warningsOn('2027-09-30')).toEqual([]);
  });

  test('without grants, the cap runs for the fiscal year', () => {
    me.setUp({ tracksGrants: false });
    ['2026-03-31', '2026-04-01', '2027-03-31'].forEach((date) => me.takeHours(date, 2));
    expect(hourlyUse(me.data(), TODAY)).toEqual({
      from: '2026-04-01',
      to: '2027-03-31',
      used: 4,
      cap: 40,
    });
  });
});

describe('after five hours were taken and seven planned', () => {
  let records;
  beforeEach(() => {
    me.takeHours('2026-11-04', 5);
    me.takeHours('2027-02-01', 7);
    records = me.data().leave;
  });
  afterEach(() => {
    expect(me.data().leave).toBe(records);
    expect(year().total).toEqual(lengthOf(0, 12));
  });

  test('a shorter working day starts today, and odd hours keep their share, rounded up', () => {
    me.setUp({ dayHours: '4' });
    expect([me.balance('2027-01-06'), me.balance()]).toEqual(['9 days 3 hours', '9 days 2 hours']);
    expect(warningsOn('2026-11-04')).toEqual([]);
    expect(warningsOn('2027-02-01')).toEqual([t('leave.field.overDay')]);
    me.setUp({ dayHours: '8' });
    expect(me.balance()).toBe('9 days 3 hours');
  });

  test('a corrected working day works the balance out again', () => {
    me.setUp({ dayHours: '7', correctsHours: true });
    expect(me.balance('2027-01-06')).toBe('9 days 2 hours');
  });

  test('switching hours off changes no balance, whatever the hidden fields hold', () => {
    me.setUp({ byHour: false, dayHours: '3' });
    expect(me.balance()).toBe('9 days 3 hours');
    expect(wordsOn('2026-11-04')).toBe('Paid leave: 5 hours');
  });
});

describe('other days off', () => {
  const half = { type: 'lieu', amount: 0.5 };

  test('are counted apart from paid leave, also once they are switched off', () => {
    setOtherDayOff(me.app, '2026-11-04', { type: 'special', amount: 1 });
    setOtherDayOff(me.app, '2026-11-05', half);
    me.setUp({ offersOtherDaysOff: false });
    expect(year().others.map(({ total }) => total)).toEqual([0.5, 0, 1]);
    expect(year().total).toEqual(lengthOf(0));
    expect(year().months.flatMap(({ days }) => days)).toEqual([]);
    expect(me.balance()).toBe('10 days');
    expect(me.goals()).toMatchObject([{ taken: 0 }]);
  });

  test('keep their half of the day as a paid half comes and goes', () => {
    setOtherDayOff(me.app, TODAY, half);
    setLeaveHalf(me.app, TODAY, 'morning');
    setLeave(me.app, TODAY, 0.5);
    expect(wordsOn(TODAY)).toBe('Paid leave: Afternoon off · Day off in lieu for half the day');
    setLeave(me.app, TODAY, 0);
    expect(wordsOn(TODAY)).toBe('Day off in lieu: Morning off');
  });

  test('share a date with paid leave as far as it has room, and the latest choice wins', () => {
    setLeave(me.app, TODAY, 0.5, 2);
    setOtherDayOff(me.app, TODAY, half);
    expect(wordsOn(TODAY)).toBe('Paid leave: Half day · Day off in lieu for half the day');
    setOtherDayOff(me.app, TODAY, { type: 'swapped', amount: 1 });
    expect(wordsOn(TODAY)).toBe('Swapped day off: Full day');
    setLeave(me.app, TODAY, 0.5);
    expect(wordsOn(TODAY)).toBe('Paid leave: Half day');
  });
});

test.each([
  ['hours', { byHour: false }, () => me.takeHours(TODAY, 3)],
  [
    'special leave',
    { offersOtherDaysOff: false },
    () => setOtherDayOff(me.app, TODAY, { type: 'special', amount: 1 }),
  ],
])('a full day over %s is a loss once that is switched off, and Undo mends it', (_, off, enter) => {
  enter();
  expect(setLeave(me.app, TODAY, 1).lost).toBeNull();
  enter();
  me.setUp(off);
  const before = me.data().leave.get(TODAY);
  const { lost, undo } = setLeave(me.app, TODAY, 1);
  expect(lost).toBe('choice');
  undo();
  expect(me.data().leave.get(TODAY)).toEqual(before);
});

describe('a week with every kind of time off', () => {
  const week = datesBetween('2026-11-09', '2026-11-13');
  const lastFile = () => Buffer.from(me.app.device.files.shared.at(-1).bytes).toString();

  beforeEach(() => {
    me.takeDays(week[0]);
    setLeave(me.app, week[1], 0.5, 2);
    me.takeHours(week[2], 3);
    setOtherDayOff(me.app, week[3], { type: 'lieu', amount: 1 });
    setOtherDayOff(me.app, week[4], { type: 'special', amount: 0.5 });
    setLeaveHalf(me.app, week[4], 'afternoon');
    jest.useRealTimers();
  });

  test('has a different marker on each day', () => {
    const markers = week.map((date) => KINDS.leave.marker(itemOn(date), { t: ja }));
    expect(markers.map(({ mark = '', words }) => mark + words)).toEqual([
      '有全休',
      '有半休',
      '有3時間',
      '代休',
      '特午後',
    ]);
  });

  test('goes into the CSV with columns that each add up', async () => {
    await exportLeave(me.app, 2026);
    expect(lastFile().trim().split('\r\n')).toEqual([
      'Date,Weekday,Length,Days,Hours,Other day off,Other days,Note',
      '2026-11-09,Mon,Full day,1,0,,0,',
      '2026-11-10,Tue,Half day + 2 hours,0.5,2,,0,',
      '2026-11-11,Wed,3 hours,0,3,,0,',
      '2026-11-12,Thu,Full day,0,0,Day off in lieu,1,',
      '2026-11-13,Fri,Afternoon off,0,0,Special leave,0.5,',
    ]);
  });

  test('goes into a calendar file under its own names', async () => {
    await exportCalendar(me.app);
    const entries = [...lastFile().matchAll(/SUMMARY:(.*)\r\nDESCRIPTION:(.*)/g)];
    expect(entries.map(([, title, detail]) => `${title}: ${detail}`)).toEqual([
      'Paid leave: Full day',
      'Paid leave: Half day + 2 hours',
      'Paid leave: 3 hours',
      'Day off in lieu: Full day',
      'Special leave: Afternoon off',
    ]);
  });
});
