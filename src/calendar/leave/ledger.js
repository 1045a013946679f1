// Replays an account in date order. An account has:
//
//   grants        `{ date, days, replaces }`. One that `replaces` nothing starts no new year
//   leaveDays     Records of paid leave
//   workHours     Steps of the hours in a working day
//   payslip       Optional: `{ date, days, hours }`, the true balance at the end of that day
//   spendsNewest  Optional: true when the newest grant is spent first

import { sortedBy, sumOf } from '../../utils/collections.js';
import { FIRST_DATE } from '../../utils/dates.js';
import { lapseDateOf } from './leaveGrants.js';
import { dayHoursOn, inHalfHours, lengthOf, rescaled } from './lengths.js';

// A lot is what is `left` of one grant.
const lotOf = (grant, dayHours) => ({
  grant,
  lapsesOn: lapseDateOf(grant),
  left: inHalfHours(grant, dayHours),
});

const balanceIn = ({ lots, owed }) => sumOf(lots, 'left') - owed;

const reading = ({ dayHours, isByHour }, halfHours) => lengthOf(halfHours, dayHours, isByHour);

const inSpendingOrder = ({ lots, spendsNewest }) =>
  spendsNewest ? [...lots].reverse() : [...lots];

// What no lot can cover stays owed, and the next grant pays it.
function payOwed(ledger) {
  for (const lot of inSpendingOrder(ledger)) {
    const spent = Math.min(lot.left, ledger.owed);
    lot.left -= spent;
    ledger.owed -= spent;
  }
}

// More than the grants ever held means that the employer gave more, and joins the newest.
function giveBack(ledger, halfHours) {
  let rest = halfHours;
  for (const lot of inSpendingOrder(ledger).reverse()) {
    const returned = Math.min(rest, inHalfHours(lot.grant, ledger.dayHours) - lot.left);
    lot.left += returned;
    rest -= returned;
  }
  ledger.lots.at(-1).left += rest;
}

function noteCarriedOver(ledger) {
  const lots = ledger.lots.filter(({ grant }) => grant.date < ledger.yearStart);
  ledger.carriedOver = reading(ledger, balanceIn({ ...ledger, lots }));
}

function lapseUntil(ledger, date) {
  while (ledger.lots[0]?.lapsesOn <= date) ledger.lapsed += ledger.lots.shift().left;
  if (balanceIn(ledger) % (2 * ledger.dayHours) === 0) ledger.isByHour = false;
}

function changeDay(ledger, { dayHours }) {
  const converted = (halfHours) => rescaled(halfHours, ledger.dayHours, dayHours);
  for (const lot of ledger.lots) lot.left = converted(lot.left);
  ledger.owed = Math.abs(converted(-ledger.owed));
  ledger.lapsed = converted(ledger.lapsed);
  ledger.dayHours = dayHours;
}

function receive(ledger, grant) {
  if (grant.replaces) {
    ledger.yearStart = grant.date;
    noteCarriedOver(ledger);
  }
  if (grant.days > 0) ledger.lots.push(lotOf(grant, ledger.dayHours));
  payOwed(ledger);
}

function take(ledger, { date, amount, hours }) {
  ledger.owed += inHalfHours({ days: amount, hours }, ledger.dayHours);
  ledger.isByHour ||= hours > 0;
  payOwed(ledger);
  if (ledger.owed > 0) {
    const days = ledger.owed / (2 * ledger.dayHours);
    ledger.shortfalls.push({ date, days, balance: reading(ledger, -ledger.owed) });
  }
}

function agreeWithPayslip(ledger, payslip) {
  Object.assign(ledger, { owed: 0, lapsed: 0, isByHour: payslip.hours > 0 });
  if (ledger.lots.length === 0) ledger.lots.push(lotOf(payslip, ledger.dayHours));
  const unrecorded = balanceIn(ledger) - inHalfHours(payslip, ledger.dayHours);
  if (unrecorded < 0) giveBack(ledger, -unrecorded);
  else payOwed(Object.assign(ledger, { owed: unrecorded }));
  noteCarriedOver(ledger);
}

// Within a day they happen in this order, so a grant can be spent on the day that it arrives.
const entriesOf = ({ workHours, grants, leaveDays, payslip }) =>
  [
    [
      changeDay,
      workHours.slice(1).map(({ from }) => ({ date: from, dayHours: dayHoursOn(workHours, from) })),
    ],
    [receive, grants],
    [take, leaveDays],
    [agreeWithPayslip, payslip ? [payslip] : []],
  ].flatMap(([enter, facts], rank) => facts.map((fact) => ({ enter, fact, rank })));

// The account at the end of `date`, in lengths. `shortfalls` are the days of leave beyond it.
export function ledgerOn(account, date) {
  const ledger = {
    spendsNewest: account.spendsNewest,
    dayHours: dayHoursOn(account.workHours, FIRST_DATE),
    isByHour: false,
    yearStart: FIRST_DATE,
    carriedOver: { days: 0, hours: 0 },
    shortfalls: [],
    // These three are in half-hours, and the lots are oldest first.
    lots: [],
    owed: 0,
    lapsed: 0,
  };
  const entries = sortedBy(
    entriesOf(account).filter(({ fact }) => fact.date <= date),
    ({ fact }) => fact.date,
    ({ rank }) => rank,
  );
  for (const { enter, fact } of entries) {
    lapseUntil(ledger, fact.date);
    enter(ledger, fact);
  }
  lapseUntil(ledger, date);

  return {
    balance: reading(ledger, balanceIn(ledger)),
    carriedOver: ledger.carriedOver,
    lapsed: lengthOf(ledger.lapsed, ledger.dayHours),
    lots: ledger.lots
      .filter(({ left }) => left > 0)
      .map((lot) => ({ ...lot, left: reading(ledger, lot.left) })),
    shortfalls: ledger.shortfalls,
  };
}

// What is left at the end of `to`, out of so many `days` given on `from`.
export const leftOutOf = (days, { from, to, leaveDays, workHours }) =>
  ledgerOn({ grants: [{ date: from, days }], leaveDays, workHours }, to).balance;
