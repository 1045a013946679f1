import { dayOffKind } from '../../../src/calendar/holidays/daysOff.js';
import {
  fiscalYearName,
  fiscalYearOf,
  fiscalYearRange,
  fiscalYearSpan,
} from '../../../src/calendar/leave/fiscalYear.js';
import { leaveBeyondStamp, lengthFigure } from '../../../src/calendar/leave/leaveText.js';
import { leaveYear } from '../../../src/calendar/leave/leaveYear.js';
import { translatorFor } from '../../../src/i18n/index.js';
import {
  setLeave,
  setLeaveHalf,
  setLeaveNote,
  toggleLeave,
} from '../../../src/services/leave/leave.js';
import { removeAllowances, setAllowance } from '../../../src/services/leave/leaveAllowance.js';
import { lengthOf } from '../../support/leaveApp.js';
import { aCompanyHoliday, aLeaveDay, dataOf } from '../../support/records.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

const TODAY = '2027-01-07';

describe('fiscal years', () => {
  test.each([
    ['2025-03-31', 4, 2024],
    ['2025-04-01', 4, 2025],
    ['2025-01-01', 1, 2025],
    ['2025-12-31', 1, 2025],
    ['2025-11-30', 12, 2024],
    ['2025-12-01', 12, 2025],
  ])('%s, with a start in month %i, is in FY%i', (date, startMonth, year) => {
    expect(fiscalYearOf(date, startMonth)).toBe(year);
  });

  test('a year ends the day before the next begins', () => {
    expect(fiscalYearRange(2027, 3)).toEqual({ from: '2027-03-01', to: '2028-02-29' });
  });

  test.each([
    ['en', 'FY2026', 'Apr 2026 – Mar 2027'],
    ['ja', '2026年度', '2026年4月〜2027年3月'],
  ])('a year is named in %s', (language, name, span) => {
    const t = translatorFor(language);
    expect([fiscalYearName(2026, t), fiscalYearSpan(2026, 4, t)]).toEqual([name, span]);
  });
});

describe('the summary of a year', () => {
  const leave = [
    aLeaveDay({ date: '2026-03-31' }),
    aLeaveDay({ date: '2026-04-01', amount: 0.5 }),
    aLeaveDay({ date: '2027-01-08', amount: 0.5 }),
    aLeaveDay({ date: TODAY }),
  ];

  test('a month totals its amounts, and leave after today is planned', () => {
    const year = leaveYear(dataOf({ leave }), 2026, TODAY);
    expect(year.months.map(({ total }) => total.days)).toEqual([
      0.5, 0, 0, 0, 0, 0, 0, 0, 0, 1.5, 0, 0,
    ]);
    expect(year.months[9].days.map(({ date }) => date)).toEqual([TODAY, '2027-01-08']);
    expect(year).toMatchObject({
      total: lengthOf(2),
      taken: lengthOf(1.5),
      planned: lengthOf(0.5),
      remaining: null,
    });
  });

  test('the start month decides which year leave falls in', () => {
    const data = dataOf({ leave, settings: { fiscalStartMonth: 1 } });
    expect(leaveYear(data, 2026, TODAY)).toMatchObject({
      total: lengthOf(1.5),
      planned: lengthOf(0),
    });
  });

  test('remaining is the allowance less the total, and may be negative', () => {
    const data = dataOf({ leave, settings: { leaveAllowances: [{ from: null, days: 1.5 }] } });
    expect(leaveYear(data, 2025, TODAY).remaining).toEqual(lengthOf(0.5));
    expect(leaveYear(data, 2026, TODAY).remaining).toEqual(lengthOf(-0.5));
  });

  test.each([
    [lengthOf(0.5), '0.5', '0.5日'],
    [lengthOf(12, 3), '12d 3h', '12日3時間'],
    [lengthOf(0, -2), '-2h', '-2時間'],
  ])('a total of %j reads %s, and %s in Japanese', (length, ...figures) => {
    expect(['en', 'ja'].map((each) => lengthFigure(length, translatorFor(each)))).toEqual(figures);
  });
});

describe('the allowance', () => {
  const allowances = ({ store }) =>
    [2025, 2026, 2027, 2028].map((year) => leaveYear(store.data(), year, TODAY).allowance);

  test('the first serves every year, and a later one never rewrites earlier years', async () => {
    const app = await startTestApp();
    setAllowance(app, 2026, '20');
    expect(allowances(app)).toEqual([20, 20, 20, 20]);
    setAllowance(app, 2026, '15');
    expect(allowances(await restartTestApp(app))).toEqual([20, 15, 15, 15]);
  });

  test('filling in an earlier year leaves the year that was set first', async () => {
    const app = await startTestApp();
    setAllowance(app, 2026, '20');
    setAllowance(app, 2025, '18');
    expect(allowances(app)).toEqual([18, 20, 20, 20]);
  });

  test('a change stops at a later year that was set by itself', async () => {
    const app = await startTestApp();
    setAllowance(app, 2026, '10');
    setAllowance(app, 2028, '14');
    setAllowance(app, 2026, '11');
    expect(allowances(app)).toEqual([10, 11, 11, 14]);
  });

  test('it can be cleared from a year onward, or from every year with Undo', async () => {
    const app = await startTestApp();
    setAllowance(app, 2026, '20');
    setAllowance(app, 2027, ' ');
    const { undo } = removeAllowances(app);
    expect(allowances(app)).toEqual([null, null, null, null]);
    undo();
    expect(allowances(app)).toEqual([20, 20, null, null]);
  });

  test.each([
    ['１２．５', 12.5],
    ['１２。５', 12.5],
    ['12,5', 12.5],
    [' 20 ', 20],
    ['0', 0],
  ])('%s is read as %d', async (text, days) => {
    const app = await startTestApp();
    setAllowance(app, 2026, text);
    expect(allowances(app)).toEqual([days, days, days, days]);
  });

  test.each([
    ...['ten', '-1', '1e1', '0x10', '1,000', '.', '366'].map((text) => [text, 'leave.errors.days']),
    ['12.3', 'leave.errors.halfDays'],
  ])('%s is refused, and changes nothing', async (text, key) => {
    const app = await startTestApp();
    setAllowance(app, 2026, '20');
    expect(setAllowance(app, 2026, text).errors.days.key).toBe(key);
    expect(allowances(app)).toEqual([20, 20, 20, 20]);
  });
});

describe('leave on a day', () => {
  const stored = ({ store }) => store.data().leave.all();

  test('a full day keeps the note of a half day and drops its morning', async () => {
    const app = await startTestApp();
    setLeave(app, TODAY, 0.5);
    setLeaveHalf(app, TODAY, 'morning');
    setLeaveNote(app, TODAY, ' Dentist ');
    expect(stored(app)).toEqual([
      aLeaveDay({ date: TODAY, amount: 0.5, half: 'morning', note: 'Dentist' }),
    ]);
    setLeave(app, TODAY, 1);
    setLeaveHalf(app, TODAY, 'afternoon');
    expect(stored(app)).toEqual([aLeaveDay({ date: TODAY, note: 'Dentist' })]);
  });

  test('a stamp does not say that it took a note which the other half day keeps', () => {
    const leave = aLeaveDay({ amount: 0.5, note: 'Trip', other: { type: 'lieu', amount: 0.5 } });
    expect(leaveBeyondStamp(leave, translatorFor('en'))).toBe('Half day');
  });

  test('a late note does not bring removed leave back, but Undo does', async () => {
    const app = await startTestApp();
    toggleLeave(app, TODAY);
    setLeaveNote(app, TODAY, 'Trip');
    const { undo } = toggleLeave(app, TODAY);
    setLeaveNote(app, TODAY, 'Too late');
    expect(stored(app)).toEqual([]);
    undo();
    expect(stored(app)).toEqual([aLeaveDay({ date: TODAY, note: 'Trip' })]);
  });

  test.each([
    ['2027-01-08', null],
    ['2027-01-09', 'weekend'],
    ['2027-01-10', 'weekend'],
    ['2027-01-11', 'holiday'],
    ['2027-01-12', 'holiday'],
  ])('the warning for %s is %s', (date, kind) => {
    const data = dataOf({ companyHolidays: [aCompanyHoliday({ date: '2027-01-12' })] });
    expect(dayOffKind(data, date)).toBe(kind);
  });
});
