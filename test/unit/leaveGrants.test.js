import { grantOrigin, grantsOf, lapseDateOf } from '../../src/calendar/leave/leaveGrants.js';
import { setLeave } from '../../src/services/leave/leave.js';
import {
  grantDraft,
  removeGrant,
  resetGrant,
  saveGrant,
} from '../../src/services/leave/leaveGrants.js';
import {
  saveTracking,
  stopTracking,
  trackingDraft,
} from '../../src/services/leave/leaveTracking.js';
import { restartTestApp, startTestApp } from '../support/testApp.js';

const TODAY = '2027-01-07';
let app;

const tracking = () => app.store.data().settings.leaveTracking;
const track = (fields) => saveTracking(app, { ...trackingDraft(tracking(), TODAY), ...fields });
const grants = (date = TODAY) => grantsOf(tracking(), app.store.data().leaveGrants.all(), date);
const listed = () => grants().map((grant) => `${grant.date} ${grant.days} ${grantOrigin(grant)}`);
const daysGranted = (date) => grants(date).map(({ days }) => days);
const edit = (grant, fields) => saveGrant(app, { ...grantDraft(grant, TODAY), ...fields });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T10:00:00+09:00`) });
  app = await startTestApp();
  track({ hiredOn: '2025-04-01' });
});

describe('proposals', () => {
  test.each([
    [5, [10, 11, 12, 14, 16, 18, 20, 20]],
    [4, [7, 8, 9, 10, 12, 13, 15, 15]],
    [3, [5, 6, 6, 8, 9, 10, 11, 11]],
    [2, [3, 4, 4, 5, 6, 6, 7, 7]],
    [1, [1, 2, 2, 2, 3, 3, 3, 3]],
  ])('%i days a week earn the legal minimums', (workDays, expected) => {
    track({ workDays, correctsPast: true });
    expect(daysGranted('2032-01-01')).toEqual(expected);
  });

  test.each([
    ['2025-08-31', '2026-03-01', '2027-03-01', '2028-03-01'],
    ['2025-03-31', '2025-10-01', '2026-10-01', '2027-10-01'],
    ['2025-01-31', '2025-07-31', '2026-07-31', '2027-07-31'],
    ['2023-08-29', '2024-02-29', '2025-03-01', '2026-03-01'],
  ])('hired on %s: grants on %s and %s, and a lapse on %s', (hiredOn, ...expected) => {
    track({ hiredOn });
    const [first, second] = grants();
    expect([first.date, second.date, lapseDateOf(first)]).toEqual(expected);
  });

  test('new working days leave past grants alone, today’s included', () => {
    track({ hiredOn: '2025-07-07' });
    track({ workDays: 4 });
    track({ workDays: 3 });
    expect(listed()).toEqual([
      '2026-01-07 10 statutory',
      '2027-01-07 11 statutory',
      '2028-01-07 6 statutory',
    ]);
  });

  test('working days that were changed for the future can later correct the past', () => {
    track({ workDays: 4 });
    track({ correctsPast: true });
    expect(daysGranted()).toEqual([7, 8, 9]);
  });
});

describe('the user’s own grants', () => {
  test('an edit replaces its proposal, through a restart and a corrected hire date', async () => {
    edit(grants()[1], { date: '2026-04-01', days: '１５' });
    app = await restartTestApp(app);
    track({ hiredOn: '2024-04-16' });
    expect(listed()).toEqual([
      '2024-10-16 10 statutory',
      '2025-10-16 11 statutory',
      '2026-04-01 15 edited',
      '2027-10-16 14 statutory',
    ]);
  });

  test('moving a grant across today hides no other, and one is always to come', () => {
    edit(grants()[0], { date: '2027-02-01' });
    expect(daysGranted()).toEqual([11, 10, 12]);
    edit(grants()[2], { date: '2027-01-01' });
    expect(daysGranted()).toEqual([11, 12, 10, 14]);
  });

  test('a removed proposal is not proposed again, and can be brought back', () => {
    const [first] = grants();
    removeGrant(app, first);
    expect(removeGrant(app, first)).toEqual({});
    expect(listed()[0]).toBe('2025-10-01 0 removed');
    resetGrant(app, first.id);
    expect(listed()[0]).toBe('2025-10-01 10 statutory');
  });

  test('an added grant can be removed with Undo', () => {
    edit(undefined, { date: '2025-04-01', days: '3' });
    const { undo } = removeGrant(app, grants()[0]);
    expect(daysGranted()).toEqual([10, 11, 12]);
    undo();
    expect(listed()[0]).toBe('2025-04-01 3 added');
  });

  test('a grant needs days, and a date within the job', () => {
    expect(edit(undefined, { date: '2025-03-31' }).errors).toMatchObject({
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
    [{ ...payslip, payslipDate: '2027-01-08' }, 'payslipDate', 'leave.errors.futurePayslip'],
    [{ ...payslip, payslipDate: '2025-03-31' }, 'payslipDate', 'leave.errors.beforeHire'],
  ])('%j is refused', (fields, field, key) => {
    const before = tracking();
    expect(track(fields).errors).toEqual({ [field]: { key } });
    expect(tracking()).toBe(before);
  });

  test('stopping keeps the leave on the calendar, and can be undone', () => {
    setLeave(app, TODAY, 1);
    edit(grants()[0], { days: '12' });
    const { undo } = stopTracking(app);
    const { leave, leaveGrants } = app.store.data();
    expect([tracking(), leaveGrants.size, leave.size]).toEqual([null, 0, 1]);
    undo();
    expect(daysGranted()).toEqual([12, 11, 12]);
  });
});
