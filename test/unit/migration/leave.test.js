import fc from 'fast-check';
import { accountOf, leaveBalance } from '../../../src/calendar/leave/leaveBalance.js';
import { leaveYear } from '../../../src/calendar/leave/leaveYear.js';
import { setAllowance } from '../../../src/services/leave/leaveAllowance.js';
import { saveSetUp, setUpDraft } from '../../../src/services/leave/leaveSetUp.js';
import { yearOf } from '../../../src/utils/dates.js';
import { createFakeStorage } from '../../fakes/storage.js';
import { format1Rows } from '../../support/format1/households.js';
import {
  anyLeaveDate,
  anyLeaveRecords,
  balanceInFormat1,
  yearInFormat1,
} from '../../support/format1/leave.js';
import { lengthOf } from '../../support/leaveApp.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

const TODAY = '2027-01-07';

const upgraded = async (records) =>
  restartTestApp(await startTestApp({ storage: createFakeStorage(format1Rows(records)) }));

const balanceIn = ({ store }, date) => leaveBalance(accountOf(store.data(), date), date).balance;

function yearIn({ store }, year) {
  const { months, total, remaining } = leaveYear(store.data(), year, TODAY);
  return {
    months: months.map((month) => month.total.days),
    total: total.days,
    remaining: remaining && remaining.days,
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T10:00:00+09:00`) }));

test('any household keeps its leave totals, and its balance but for an earlier job’s leave', () =>
  fc.assert(
    fc.asyncProperty(
      anyLeaveRecords,
      fc.array(anyLeaveDate, { minLength: 3, maxLength: 3 }),
      async (records, dates) => {
        const app = await upgraded(records);
        app.stop();
        const { hiredOn } = app.store.data().settings.leaveTracking;
        const inThisJob = {
          ...records,
          leave: records.leave.filter(({ date }) => date >= hiredOn),
        };
        for (const date of dates) {
          expect(yearIn(app, yearOf(date))).toEqual(yearInFormat1(records, yearOf(date)));
          expect(balanceIn(app, date)).toEqual(lengthOf(balanceInFormat1(inThisJob, date)));
        }
      },
    ),
    { numRuns: 60 },
  ));

describe('what format 1 got wrong', () => {
  const hired = (hiredOn, grant) =>
    upgraded({
      leaveGrants: [{ id: `statutory-${grant.replaces}`, date: grant.replaces, ...grant }],
      preferences: [
        {
          name: 'leaveTracking',
          value: { hiredOn, workWeeks: [{ from: null, days: 5 }], payslip: null },
        },
      ],
    });

  test('a first grant that was moved to the hire date brings the next forward', async () => {
    const app = await hired('2026-04-01', { replaces: '2026-10-01', date: '2026-04-01', days: 10 });
    expect(balanceIn(app, '2027-04-01')).toEqual(lengthOf(21));
  });

  test('a grant that was edited for an earlier job no longer counts', async () => {
    const app = await hired('2026-04-01', { replaces: '2025-10-01', days: 20 });
    expect(balanceIn(app, TODAY)).toEqual(lengthOf(10));
  });

  test('a grant that was saved unchanged follows the working days', async () => {
    const app = await hired('2021-04-01', { replaces: '2026-10-01', days: 18 });
    const draft = setUpDraft(app.store.data().settings, TODAY);
    saveSetUp(app, { ...draft, workDays: 3, correctsPast: true });
    expect(balanceIn(app, TODAY)).toEqual(lengthOf(9 + 10));
  });

  test('the one allowance stays this year’s when an earlier year gets its own', async () => {
    const value = [{ from: null, days: 20 }];
    const app = await upgraded({ preferences: [{ name: 'leaveAllowances', value }] });
    setAllowance(app, 2025, '18');
    expect([2025, 2026].map((year) => yearIn(app, year).remaining)).toEqual([18, 20]);
  });
});
