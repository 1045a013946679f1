import fc from 'fast-check';
import { grantsOf } from '../../../src/calendar/leave/leaveGrants.js';
import { ledgerOn } from '../../../src/calendar/leave/ledger.js';
import { datesBetween } from '../../../src/utils/dates.js';

const DATES = datesBetween('2020-01-01', '2024-12-31');

// Lives through every day, and through each hour of leave in it. Each grant is a stack of tickets
// for half an hour, and leave without a ticket is written on a slate.
function liveThrough({ grants, leaveDays, workHours, spendsNewest }, lastDate) {
  const leaveByDate = new Map(leaveDays.map((leave) => [leave.date, leave]));
  let dayHours = Math.ceil(workHours[0].hours);
  let stacks = [];
  let slate = 0;
  let lapsed = 0;

  function handInTicket() {
    const usable = stacks.filter(({ tickets }) => tickets > 0);
    if (usable.length === 0) slate += 1;
    else usable.at(spendsNewest ? -1 : 0).tickets -= 1;
  }

  // Day for day and half for half, then the fewest new hours that are worth the odd old ones.
  function exchanged(tickets, newHours) {
    const days = Math.floor(tickets / (2 * dayHours));
    const odd = tickets - days * 2 * dayHours;
    if (odd === dayHours) return (2 * days + 1) * newHours;
    let hours = 0;
    while (2 * hours * dayHours < odd * newHours) hours += 1;
    return 2 * (days * newHours + hours);
  }

  for (const date of DATES.filter((each) => each <= lastDate)) {
    for (const stack of stacks) if (stack.lapsesOn <= date) lapsed += stack.tickets;
    stacks = stacks.filter(({ lapsesOn }) => lapsesOn > date);

    if (workHours[1]?.from === date) {
      const newHours = Math.ceil(workHours[1].hours);
      for (const stack of stacks) stack.tickets = exchanged(stack.tickets, newHours);
      slate = 0 - exchanged(-slate, newHours);
      lapsed = exchanged(lapsed, newHours);
      dayHours = newHours;
    }

    for (const grant of grants) {
      if (grant.date !== date) continue;
      const lapsesOn = Number(date.slice(0, 4)) + 2 + date.slice(4);
      stacks.push({ lapsesOn, tickets: grant.days * dayHours * 2 });
      const debt = slate;
      slate = 0;
      for (let paid = 0; paid < debt; paid += 1) handInTicket();
    }

    const { amount = 0, hours = 0 } = leaveByDate.get(date) ?? {};
    for (let hour = 0; hour < amount * dayHours + hours; hour += 0.5) handInTicket();
  }

  const lots = stacks.map(({ tickets }) => tickets / 2).filter(Boolean);
  const balance = lots.reduce((sum, hours) => sum + hours, 0) - slate / 2;
  return { dayHours, hours: { balance, lapsed: lapsed / 2, lots } };
}

const dateWithin = (days) => fc.noBias(fc.nat(days)).map((index) => DATES[index]);
const anyDate = dateWithin(DATES.length - 1);
const dayHours = fc.constantFrom(4, 5.5, 7, 7.5, 7.75, 8, 9);

const anyGrants = fc
  .tuple(
    fc.record({
      hiredOn: dateWithin(400),
      workWeeks: fc.integer({ min: 1, max: 5 }).map((days) => [{ from: null, days }]),
      commonDate: fc.constantFrom(null, '04-01', '01-01'),
    }),
    fc.boolean(),
    fc.array(
      fc.record({
        id: fc.uuid(),
        date: anyDate,
        days: fc.nat(50).map((halves) => halves / 2),
        replaces: fc.option(anyDate),
      }),
      { maxLength: 3 },
    ),
  )
  .map(([job, isAtHire, stored]) =>
    grantsOf({ ...job, firstGrantOn: isAtHire ? job.hiredOn : null }, stored, DATES.at(-1)),
  );

const anyLength = fc.oneof(
  fc.constant({ amount: 1, hours: 0 }),
  fc.record({ amount: fc.constant(0.5), hours: fc.nat(2) }),
  fc.record({ amount: fc.constant(0), hours: fc.integer({ min: 1, max: 7 }) }),
);

const anyAccount = fc.record({
  grants: anyGrants,
  leaveDays: fc.uniqueArray(
    fc.tuple(anyDate, anyLength).map(([date, length]) => ({ date, ...length })),
    { selector: ({ date }) => date, maxLength: 80, size: 'max' },
  ),
  workHours: fc
    .tuple(dayHours, fc.array(fc.record({ from: anyDate, hours: dayHours }), { maxLength: 1 }))
    .map(([hours, later]) => [{ from: null, hours }, ...later]),
  spendsNewest: fc.boolean(),
});

test('the balance, what has lapsed and what is left of each grant are as the hours went', () => {
  fc.assert(
    fc.property(anyAccount, anyDate, (account, date) => {
      const lived = liveThrough(account, date);
      const inHours = ({ days, hours }) => days * lived.dayHours + hours;
      const { balance, lapsed, lots } = ledgerOn(account, date);
      expect({
        balance: inHours(balance),
        lapsed: inHours(lapsed),
        lots: lots.map(({ left }) => inHours(left)),
      }).toEqual(lived.hours);
      expect(Math.abs(balance.hours)).toBeLessThan(lived.dayHours);
    }),
    { numRuns: 300 },
  );
});

test('a payslip that agrees with the records changes no later balance or lapse', () => {
  fc.assert(
    fc.property(anyAccount, anyDate, anyDate, (account, ...dates) => {
      const [paidOn, later] = dates.sort();
      const payslip = { date: paidOn, ...ledgerOn(account, paidOn).balance };
      fc.pre(payslip.days >= 0 && payslip.hours >= 0);
      const { balance, lots } = ledgerOn(account, later);
      expect(ledgerOn({ ...account, payslip }, later)).toMatchObject({ balance, lots });
    }),
  );
});

test('any payslip is the balance on its own date', () => {
  const anyPayslip = fc.record({ date: anyDate, days: fc.nat(60), hours: fc.nat(3) });
  fc.assert(
    fc.property(anyAccount, anyPayslip, (account, payslip) => {
      const { date, ...printed } = payslip;
      expect(ledgerOn({ ...account, payslip }, date).balance).toEqual(printed);
    }),
  );
});
