import { accountOf, lacksEarlyRecords } from '../../../src/calendar/leave/leaveBalance.js';
import { leaveCaption, leftAfterLeave } from '../../../src/calendar/leave/leaveLeft.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { setLeave } from '../../../src/services/leave/leave.js';
import { setAllowance } from '../../../src/services/leave/leaveAllowance.js';
import { lengthOf, startEmployee } from '../../support/leaveApp.js';

const TODAY = '2027-01-07';
const t = translatorFor('en');
let me;

const payslipOf = (days, payslipDate) => ({
  fromPayslip: true,
  payslipDays: String(days),
  ...(payslipDate && { payslipDate }),
});

const lapsingDays = (date) =>
  Object.fromEntries(me.summary(date).lapses.map((lot) => [lot.lapsesOn, lot.left.days]));

beforeEach(async () => {
  me = await startEmployee(TODAY);
});

describe('hired on 2025-04-01, with six days taken in May and three in December', () => {
  beforeEach(() => {
    me.setUp({ hiredOn: '2025-04-01' });
    me.takeDays('2026-05-11', '2026-05-16');
    me.takeDays('2026-12-01', '2026-12-03');
  });

  test.each([
    ['2025-09-30', 0, 0, 0],
    ['2025-10-01', 10, 0, 0],
    ['2026-09-30', 4, 0, 0],
    ['2026-10-01', 15, 4, 0],
    ['2027-09-30', 12, 4, 0],
    ['2027-10-01', 23, 11, 1],
  ])('on %s the balance is %d, with %d carried over and %d lapsed', (date, ...expected) => {
    const { balance, carriedOver, lapsed } = me.summary(date);
    expect([balance, carriedOver, lapsed]).toEqual(expected.map((days) => lengthOf(days)));
  });

  test('spending the newest grant first leaves more to lapse', () => {
    me.setUp({ spendsNewest: true });
    expect(lapsingDays()).toEqual({ '2027-10-01': 4, '2028-10-01': 8 });
    expect(me.summary('2027-10-01')).toMatchObject({ balance: lengthOf(20), lapsed: lengthOf(4) });
  });

  test('on a common date, the first grant still lapses two years after its own', () => {
    me.setUp({ commonDate: '04-01' });
    expect(me.balance('2027-04-01')).toBe('24 days');
    expect(me.summary('2027-10-01')).toMatchObject({ balance: lengthOf(23), lapsed: lengthOf(1) });
  });

  test('three days after the second grant are two short of the five', () => {
    expect(me.goals('2026-09-30')).toMatchObject([{ taken: 6, short: 0 }]);
    expect(me.goals()).toMatchObject([{ taken: 3, short: 2, lastDay: '2027-09-30' }]);
  });

  test('planned leave is not deducted, but shows what it will save from lapsing', () => {
    expect(me.summary('2026-11-30')).toMatchObject({
      balance: lengthOf(15),
      planned: lengthOf(3),
      afterPlans: lengthOf(12),
      lapses: [
        { lapsesOn: '2027-10-01', left: lengthOf(4), afterPlans: lengthOf(1) },
        { lapsesOn: '2028-10-01', left: lengthOf(11), afterPlans: lengthOf(11) },
      ],
    });
    expect(me.goals('2026-11-30')).toMatchObject([{ taken: 0, planned: 3, short: 5 }]);
  });

  test('leave beyond the balance is negative until the next grant pays for it', () => {
    me.takeDays('2026-08-01', '2026-08-06');
    expect(me.summary('2026-09-30')).toMatchObject({ balance: lengthOf(-2), lapses: [] });
    expect(me.summary('2026-10-01')).toMatchObject({
      balance: lengthOf(9),
      carriedOver: lengthOf(-2),
    });
  });

  test('an extra grant does not change what was carried over', () => {
    me.saveGrant(undefined, { date: '2026-12-01', days: '2' });
    expect(me.summary()).toMatchObject({ balance: lengthOf(14), carriedOver: lengthOf(4) });
  });

  test('the five days apply only from a grant of ten', () => {
    me.setUp({ workDays: 4, correctsPast: true });
    expect(me.goals('2028-09-30')).toEqual([]);
    expect(me.goals('2028-10-01')).toMatchObject([{ short: 5 }]);
  });
});

describe('hired on 2021-04-01, so granted 16 and then 18, and starting from a payslip', () => {
  beforeEach(() => {
    me.setUp({ hiredOn: '2021-04-01' });
  });

  test.each([
    [26.5, { '2027-10-01': 8.5, '2028-10-01': 18 }],
    [12, { '2028-10-01': 12 }],
    [45, { '2027-10-01': 16, '2028-10-01': 29 }],
    [0, {}],
  ])('a balance of %d lapses as %j', (days, expected) => {
    me.setUp(payslipOf(days, '2026-12-15'));
    expect(me.summary()).toMatchObject({ balance: lengthOf(days), lapsed: lengthOf(0) });
    expect(lapsingDays()).toEqual(expected);
  });

  test('leave up to its date is not deducted again, but counts toward the five days', () => {
    me.setUp(payslipOf(26, '2026-12-15'));
    me.takeDays('2026-12-14', '2026-12-16');
    expect(me.summary()).toMatchObject({ balance: lengthOf(25), carriedOver: lengthOf(8) });
    expect(me.goals()).toMatchObject([{ taken: 3 }]);
  });

  test('with its default date, leave taken today is deducted', () => {
    me.setUp(payslipOf(12));
    me.takeDays(TODAY);
    expect(me.balance()).toBe('11 days');
  });

  test('3 days left prove that the five were taken', () => {
    me.setUp(payslipOf(3));
    expect(me.goals()).toMatchObject([{ taken: 15, short: 0 }]);
  });

  test('recorded days are not proven twice, and what may have gone by the hour proves none', () => {
    me.setUp(payslipOf(14, '2026-12-31'));
    me.takeDays('2026-12-31', '2027-01-01');
    expect(me.goals()).toMatchObject([{ taken: 5, unrecorded: 3 }]);
    me.setUp({ byHour: true });
    expect(me.goals()).toMatchObject([{ taken: 2, unrecorded: 0 }]);
  });

  test('a grant added before it is no new year', () => {
    me.setUp(payslipOf(25, '2026-12-31'));
    me.saveGrant(undefined, { date: '2026-12-01', days: '2' });
    expect(me.summary()).toMatchObject({ balance: lengthOf(25), carriedOver: lengthOf(5) });
  });

  test('3 left and 6.5 planned is 3.5 short, whatever is planned after the next grant', () => {
    me.setUp(payslipOf(3));
    me.takeDays('2027-02-01', '2027-02-06');
    setLeave(me.app, '2027-02-08', 0.5);
    expect(me.summary()).toMatchObject({
      planned: lengthOf(6.5),
      afterPlans: lengthOf(-3.5),
      lapses: [{ left: lengthOf(3), afterPlans: null }],
    });
    expect(leftAfterLeave(me.data(), '2027-02-08', t)).toBe('3.5 days short');
    me.takeDays('2027-11-01');
    expect(me.summary().afterPlans).toEqual(lengthOf(-3.5));
  });

  test('plans that the next grant covers are not short', () => {
    me.setUp(payslipOf(3));
    me.takeDays('2027-11-01', '2027-11-05');
    expect(me.summary().afterPlans).toEqual(lengthOf(18));
  });

  test('it is suggested while the records begin long after the job', () => {
    const lacksRecords = (answers) => {
      me.setUp(answers);
      return lacksEarlyRecords(accountOf(me.data(), TODAY), TODAY);
    };
    me.takeDays('2026-05-11');
    expect(lacksRecords({})).toBe(true);
    expect(lacksRecords({ hiredOn: '2025-04-01' })).toBe(false);
    expect(lacksRecords({ hiredOn: '2026-06-01' })).toBe(false);
    expect(lacksRecords({ hiredOn: '2021-04-01', ...payslipOf(20) })).toBe(false);
  });
});

test('the menu and the panel say as much of what is left as is known', () => {
  const words = (date) => [leaveCaption(me.data(), TODAY, t), leftAfterLeave(me.data(), date, t)];
  expect(words(TODAY)).toEqual(['None taken yet', '']);
  me.takeDays('2027-01-21', '2027-01-22');
  expect(words('2027-01-21')).toEqual(['2 days planned', '']);
  me.takeDays('2026-12-01', '2026-12-03');
  expect(words('2027-01-21')).toEqual(['3 days taken', '']);
  setAllowance(me.app, 2026, '18');
  expect(words('2027-01-21')).toEqual(['13 days left', '14 days left after it']);
  me.setUp({ hiredOn: '2021-04-01', ...payslipOf(12), payslipHours: '5' });
  expect(words('2027-01-21')).toEqual(['12d 5h left', '11 days 5 hours left after it']);
  expect(words('2026-12-01')[1]).toBe('');
});
