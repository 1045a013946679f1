import fc from 'fast-check';
import {
  fiveDayGoals,
  lacksEarlyRecords,
  leaveBalance,
} from '../../src/calendar/leave/leaveBalance.js';
import { grantsOf } from '../../src/calendar/leave/leaveGrants.js';
import { addDays, datesBetween } from '../../src/utils/dates.js';
import { aLeaveDay } from '../support/records.js';

const daysOff = (from, to) => datesBetween(from, to).map((date) => aLeaveDay({ date }));

function accountOn(today, { hiredOn = '2025-04-01', days = 5, stored = [], ...rest }) {
  const grants = grantsOf({ hiredOn, workWeeks: [{ from: null, days }] }, stored, today);
  return { grants, leaveDays: [], payslip: null, ...rest };
}

const asOn = (report) => (today, facts) => report(accountOn(today, facts), today);
const balanceOn = asOn(leaveBalance);
const goalsOn = asOn(fiveDayGoals);

describe('hired on 2025-04-01, full time', () => {
  const facts = {
    leaveDays: [...daysOff('2026-05-11', '2026-05-16'), ...daysOff('2026-12-01', '2026-12-03')],
  };

  test.each([
    ['2025-09-30', { balance: 0, granted: 0 }],
    ['2025-10-01', { balance: 10, carriedOver: 0 }],
    ['2026-09-30', { balance: 4, taken: 6 }],
    ['2026-10-01', { balance: 15, carriedOver: 4 }],
    ['2027-09-30', { balance: 12, taken: 9, lapsed: 0, carriedOver: 4 }],
    ['2027-10-01', { balance: 23, granted: 33, lapsed: 1, carriedOver: 11 }],
  ])('on %s the account is %j', (date, expected) => {
    expect(balanceOn(date, facts)).toMatchObject(expected);
  });

  test('three days after the second grant are two short of the five', () => {
    expect(goalsOn('2026-09-30', facts)).toMatchObject([{ taken: 6, short: 0 }]);
    expect(goalsOn('2027-01-07', facts)).toMatchObject([
      { taken: 3, short: 2, lastDay: '2027-09-30' },
    ]);
  });

  test('planned leave is not deducted, but shows what it will save from lapsing', () => {
    expect(balanceOn('2026-11-30', facts)).toMatchObject({
      balance: 15,
      planned: 3,
      lapses: [
        { lapsesOn: '2027-10-01', days: 4, daysAfterPlans: 1 },
        { lapsesOn: '2028-10-01', days: 11, daysAfterPlans: 11 },
      ],
    });
    expect(goalsOn('2026-11-30', facts)).toMatchObject([{ taken: 0, planned: 3, short: 5 }]);
  });
});

test('leave beyond the balance is negative until the next grant pays for it', () => {
  const facts = { leaveDays: daysOff('2026-08-01', '2026-08-12') };
  expect(balanceOn('2026-09-30', facts)).toMatchObject({ balance: -2, lapses: [] });
  expect(balanceOn('2026-10-01', facts)).toMatchObject({ balance: 9, carriedOver: -2 });
});

test('the five days apply only from a grant of ten', () => {
  expect(goalsOn('2028-09-30', { days: 4 })).toEqual([]);
  expect(goalsOn('2028-10-01', { days: 4 })).toMatchObject([{ short: 5 }]);
});

test('an extra grant does not change what was carried over', () => {
  const stored = [{ id: 'extra', date: '2026-12-01', days: 2, replaces: null }];
  expect(balanceOn('2027-01-07', { stored })).toMatchObject({ balance: 23, carriedOver: 10 });
});

describe('starting from a payslip', () => {
  const veteran = (days, leaveDays = []) => ({
    hiredOn: '2010-04-01',
    payslip: { date: '2026-12-15', days },
    leaveDays,
  });

  test.each([
    [26.5, { '2027-10-01': 6.5, '2028-10-01': 20 }],
    [12, { '2028-10-01': 12 }],
    [45, { '2027-10-01': 20, '2028-10-01': 25 }],
    [0, {}],
  ])('a balance of %d lapses as %j', (days, expected) => {
    const { balance, lapsed, lapses } = balanceOn('2027-01-07', veteran(days));
    expect([balance, lapsed]).toEqual([days, 0]);
    expect(Object.fromEntries(lapses.map((lot) => [lot.lapsesOn, lot.days]))).toEqual(expected);
  });

  test('leave up to its date is not deducted again, but counts toward the five days', () => {
    const facts = veteran(26, daysOff('2026-12-14', '2026-12-16'));
    expect(balanceOn('2027-01-07', facts)).toMatchObject({ balance: 25, carriedOver: 6 });
    expect(goalsOn('2027-01-07', facts)).toMatchObject([{ taken: 3 }]);
  });

  test('days held before any grant last two years from the payslip', () => {
    const { lapses } = balanceOn('2025-06-01', { payslip: { date: '2025-04-30', days: 3 } });
    expect(lapses).toMatchObject([{ days: 3, lapsesOn: '2027-04-30' }]);
  });

  test('it is suggested to someone hired long before their records begin', () => {
    const lacksRecords = (facts) => asOn(lacksEarlyRecords)('2027-01-07', facts);
    const leaveDays = daysOff('2026-05-11', '2026-05-12');
    expect(lacksRecords({ hiredOn: '2010-04-01', leaveDays })).toBe(true);
    expect(lacksRecords(veteran(20, leaveDays))).toBe(false);
    expect(lacksRecords({ leaveDays })).toBe(false);
    expect(lacksRecords({ hiredOn: '2026-04-01' })).toBe(false);
  });
});

describe('on any date', () => {
  const START = '2020-01-01';

  // Lives through every day with a queue of half-day tickets, each marked with its lapse date.
  function liveThrough({ grants, leaveDays }, today) {
    const totals = { granted: 0, taken: 0, lapsed: 0 };
    const tickets = [];
    let halvesOwed = 0;
    for (const date of datesBetween(START, today)) {
      for (; tickets[0] <= date; tickets.shift()) totals.lapsed += 0.5;
      for (const { days } of grants.filter((grant) => grant.date === date)) {
        totals.granted += days;
        tickets.push(...Array(days * 2).fill(Number(date.slice(0, 4)) + 2 + date.slice(4)));
      }
      const amount = leaveDays.find((leave) => leave.date === date)?.amount ?? 0;
      totals.taken += amount;
      halvesOwed += amount * 2;
      halvesOwed -= tickets.splice(0, halvesOwed).length;
    }
    return { ...totals, balance: (tickets.length - halvesOwed) / 2 };
  }

  const dateWithin = (days) => fc.noBias(fc.nat(days)).map((count) => addDays(START, count));
  const date = dateWithin(1800);
  const days = fc.nat(50).map((halves) => halves / 2);
  const careers = fc.record({
    hiredOn: dateWithin(400),
    days: fc.integer({ min: 1, max: 5 }),
    stored: fc.array(fc.record({ id: fc.uuid(), date, days, replaces: fc.option(date) }), {
      maxLength: 3,
    }),
    leaveDays: fc.uniqueArray(fc.record({ date, amount: fc.constantFrom(1, 0.5) }), {
      selector: (leave) => leave.date,
      maxLength: 60,
      size: 'max',
    }),
  });

  test('granted = taken + lapsed + balance, each as a day-by-day count finds it', () => {
    fc.assert(
      fc.property(careers, date, (facts, today) => {
        const { granted, taken, lapsed, balance } = balanceOn(today, facts);
        expect(granted).toBe(taken + lapsed + balance);
        expect({ granted, taken, lapsed, balance }).toEqual(
          liveThrough(accountOn(today, facts), today),
        );
      }),
    );
  });

  test('the sum holds from any payslip too', () => {
    fc.assert(
      fc.property(careers, fc.record({ date, days }), date, (facts, payslip, today) => {
        const { granted, taken, lapsed, balance } = balanceOn(today, { ...facts, payslip });
        expect(granted).toBe(taken + lapsed + balance);
      }),
    );
  });

  test('a payslip that agrees with the records changes no later balance or lapse', () => {
    fc.assert(
      fc.property(careers, date, fc.nat(900), (facts, paidOn, daysLater) => {
        const payslip = { date: paidOn, days: balanceOn(paidOn, facts).balance };
        fc.pre(payslip.days >= 0);
        const today = addDays(paidOn, daysLater);
        const { balance, lapses } = balanceOn(today, facts);
        expect(balanceOn(today, { ...facts, payslip })).toMatchObject({ balance, lapses });
      }),
    );
  });
});
