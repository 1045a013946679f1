import { lapseDateOf } from '../../../src/calendar/leave/leaveGrants.js';
import { removeGrant, resetGrant } from '../../../src/services/leave/leaveGrants.js';
import { startEmployee } from '../../support/leaveApp.js';

let me;

const daysGranted = (date) => me.grants(date).map(({ days }) => days);
const grantOn = (date) => me.grants().find((grant) => grant.date === date);

beforeEach(async () => {
  me = await startEmployee('2027-01-07');
  me.setUp({ hiredOn: '2025-04-01' });
});

describe('proposals', () => {
  test.each([
    [5, [10, 11, 12, 14, 16, 18, 20, 20]],
    [4, [7, 8, 9, 10, 12, 13, 15, 15]],
    [3, [5, 6, 6, 8, 9, 10, 11, 11]],
    [2, [3, 4, 4, 5, 6, 6, 7, 7]],
    [1, [1, 2, 2, 2, 3, 3, 3, 3]],
  ])('%i days a week earn the legal minimums', (workDays, expected) => {
    me.setUp({ workDays, correctsPast: true });
    expect(daysGranted('2032-01-01')).toEqual(expected);
  });

  test.each([
    ['2025-08-31', '2026-03-01', '2027-03-01', '2028-03-01'],
    ['2025-03-31', '2025-10-01', '2026-10-01', '2027-10-01'],
    ['2025-01-31', '2025-07-31', '2026-07-31', '2027-07-31'],
    ['2023-08-29', '2024-02-29', '2025-03-01', '2026-03-01'],
  ])('hired on %s: grants on %s and %s, and a lapse on %s', (hiredOn, ...expected) => {
    me.setUp({ hiredOn });
    const [first, second] = me.grants();
    expect([first.date, second.date, lapseDateOf(first)]).toEqual(expected);
  });

  test('new working days leave past grants alone, today’s included', () => {
    me.setUp({ hiredOn: '2025-07-07' });
    me.setUp({ workDays: 4 });
    me.setUp({ workDays: 3 });
    expect(me.grantLines()).toEqual([
      '2026-01-07 10 statutory',
      '2027-01-07 11 statutory',
      '2028-01-07 6 statutory',
    ]);
  });

  test('a new job’s working days count from its hire date, and can be changed before it', () => {
    me.setUp({ hiredOn: '2026-04-01', workDays: 3 });
    expect(daysGranted()).toEqual([5, 6]);
    me.setUp({ hiredOn: '2027-04-01', workDays: 5 });
    me.setUp({ workDays: 4 });
    expect(daysGranted()).toEqual([7]);
  });

  test('working days that were changed for the future can later correct the past', () => {
    me.setUp({ workDays: 4 });
    me.setUp({ correctsPast: true });
    expect(daysGranted()).toEqual([7, 8, 9]);
  });
});

describe('the employer’s rules, for someone hired on 2025-04-01', () => {
  const onJuly1 = { firstGrant: 'otherDay', firstGrantOn: '2025-07-01' };

  test.each([
    [{ firstGrant: 'hireDate' }, '2025-04-01 2026-04-01 2027-04-01'],
    [onJuly1, '2025-07-01 2026-07-01 2027-07-01'],
    [{ commonDate: '04-01' }, '2025-10-01 2026-04-01 2027-04-01'],
    [{ commonDate: '10-01' }, '2025-10-01 2026-10-01 2027-10-01'],
    [{ commonDate: '04-01', firstGrant: 'hireDate' }, '2025-04-01 2026-04-01 2027-04-01'],
    [{ commonDate: '12-16', ...onJuly1 }, '2025-07-01 2025-12-16 2026-12-16'],
  ])('%j gives 10, 11 and 12 days on %s', (rules, dates) => {
    me.setUp(rules);
    expect(me.grantLines().slice(0, 3)).toEqual(
      dates.split(' ').map((date, index) => `${date} ${10 + index} statutory`),
    );
  });

  test('a first grant moved to the hire date brings the next one forward, in that job alone', () => {
    me.setUp({ hiredOn: '2026-04-01' });
    me.saveGrant(grantOn('2026-10-01'), { date: '2026-04-01' });
    expect(me.grantLines()).toEqual(['2026-04-01 10 edited', '2027-04-01 11 statutory']);
    expect(me.balance('2027-04-01')).toBe('21 days');
    me.setUp({ hiredOn: '2021-04-01' });
    expect(me.grantLines()).toContain('2026-10-01 18 statutory');
  });

  test('a grant whose days were edited follows a common date there and back', () => {
    me.saveGrant(grantOn('2026-10-01'), { days: '15' });
    me.setUp({ commonDate: '04-01' });
    expect(me.grantLines()[1]).toBe('2026-04-01 15 edited');
    me.setUp({ commonDate: null });
    expect(me.grantLines()[1]).toBe('2026-10-01 15 edited');
  });
});

describe('the user’s own grants', () => {
  test('an edit replaces its proposal, through a restart and a corrected hire date', async () => {
    me.saveGrant(grantOn('2026-10-01'), { date: '2026-04-01', days: '１５' });
    await me.restart();
    me.setUp({ hiredOn: '2025-04-16' });
    expect(daysGranted()).toEqual([10, 15, 12]);
    me.setUp({ hiredOn: '2024-04-16' });
    expect(me.grantLines()).toEqual([
      '2024-10-16 10 statutory',
      '2025-10-16 11 statutory',
      '2026-04-01 15 edited',
      '2027-10-16 14 statutory',
    ]);
  });

  test('a grant that is saved unchanged still follows the working days', () => {
    me.setUp({ hiredOn: '2021-04-01' });
    expect(grantOn('2026-10-01').days).toBe(18);
    me.saveGrant(grantOn('2026-10-01'));
    me.setUp({ workDays: 3, correctsPast: true });
    expect(grantOn('2026-10-01').days).toBe(10);
  });

  test('leave and grants of an earlier job are not counted, and not lost', () => {
    me.setUp({ hiredOn: '2021-04-01' });
    me.takeDays('2026-03-02', '2026-03-04');
    me.saveGrant(grantOn('2025-10-01'), { days: '20' });
    me.saveGrant(grantOn('2026-10-01'), { days: '20' });
    me.saveGrant(undefined, { date: '2026-01-05', days: '2' });
    expect(me.balance()).toBe('42 days');

    me.setUp({ hiredOn: '2026-04-01' });
    expect(me.grantLines()).toEqual(['2026-10-01 10 statutory', '2027-10-01 11 statutory']);
    expect(me.balance()).toBe('10 days');

    me.saveGrant(grantOn('2026-10-01'), { days: '12' });
    expect(me.balance()).toBe('12 days');
    me.setUp({ hiredOn: '2021-04-01' });
    expect(me.balance()).toBe('42 days');
  });

  test('moving a grant across today hides no other, and one is always to come', () => {
    me.saveGrant(me.grants()[0], { date: '2027-02-01' });
    expect(daysGranted()).toEqual([11, 10, 12]);
    me.saveGrant(me.grants()[2], { date: '2027-01-01' });
    expect(daysGranted()).toEqual([11, 12, 10, 14]);
  });

  test('a removed proposal is not proposed again, and can be brought back', () => {
    const [first] = me.grants();
    removeGrant(me.app, first);
    expect(removeGrant(me.app, first)).toEqual({});
    expect(me.grantLines()[0]).toBe('2025-10-01 0 removed');
    resetGrant(me.app, first.id);
    expect(me.grantLines()[0]).toBe('2025-10-01 10 statutory');
  });

  test('an added grant can be removed with Undo', () => {
    me.saveGrant(undefined, { date: '2025-04-01', days: '3' });
    const { undo } = removeGrant(me.app, me.grants()[0]);
    expect(daysGranted()).toEqual([10, 11, 12]);
    undo();
    expect(me.grantLines()[0]).toBe('2025-04-01 3 added');
  });

  test('a grant needs days, and a date within the job', () => {
    expect(me.saveGrant(undefined, { date: '2025-03-31' }).errors).toMatchObject({
      date: { key: 'leave.errors.beforeHire' },
      days: { key: 'common.errors.required' },
    });
    expect(daysGranted()).toEqual([10, 11, 12]);
  });
});

describe('the set-up', () => {
  const payslip = { fromPayslip: true, payslipDays: '8' };

  test.each([
    [{ hiredOn: null }, 'hiredOn', 'leave.errors.noHireDate'],
    [{ hiredOn: '2028-01-08' }, 'hiredOn', 'leave.errors.farHireDate'],
    [{ ...payslip, payslipDays: '' }, 'payslipDays', 'common.errors.required'],
    [{ ...payslip, payslipHours: '37' }, 'payslipHours', 'leave.errors.hours'],
    [{ ...payslip, payslipHours: 'two' }, 'payslipHours', 'leave.errors.hours'],
    [{ ...payslip, payslipDate: '2027-01-08' }, 'payslipDate', 'leave.errors.futurePayslip'],
    [{ ...payslip, payslipDate: '2025-03-31' }, 'payslipDate', 'leave.errors.beforeHire'],
    [{ firstGrant: 'otherDay' }, 'firstGrantOn', 'leave.errors.firstGrant'],
    [
      { firstGrant: 'otherDay', firstGrantOn: '2025-03-31' },
      'firstGrantOn',
      'leave.errors.firstGrant',
    ],
    ...['', '0', '25'].map((dayHours) => [
      { byHour: true, dayHours },
      'dayHours',
      'leave.errors.dayHours',
    ]),
    [{ byHour: true, capDays: 'five' }, 'capDays', 'leave.errors.days'],
  ])('%j is refused', (fields, field, key) => {
    const before = me.data();
    expect(me.setUp(fields).errors).toEqual({ [field]: expect.objectContaining({ key }) });
    expect(me.data()).toBe(before);
  });

  test('switching tracking or the payslip off and on again loses nothing', async () => {
    me.takeDays('2027-01-07');
    me.saveGrant(me.grants()[0], { days: '12' });
    me.setUp({ ...payslip, payslipHours: '3', commonDate: '04-01' });
    const before = me.summary();

    me.setUp({ fromPayslip: false });
    expect(me.balance()).toBe('22 days');
    me.setUp({ tracksGrants: false });
    expect(me.grants()).toBeNull();
    await me.restart();
    me.setUp({ tracksGrants: true, fromPayslip: true });
    expect(me.summary()).toEqual(before);
  });

  test('hours can be switched on without a hire date', async () => {
    me = await startEmployee();
    me.setUp({ tracksGrants: false, byHour: true });
    expect(me.setUp({ dayHours: '7' }).errors).toBeUndefined();
    expect(me.data().settings).toMatchObject({ leaveTracking: null, hourlyLeave: { isOn: true } });
  });
});

test('a grant whose form was open while the hire date was corrected is not doubled', () => {
  const opened = grantOn('2026-10-01');
  me.setUp({ hiredOn: '2025-04-02' });
  me.saveGrant(opened, { days: '13' });
  expect(daysGranted()).toEqual([10, 13, 12]);
});
