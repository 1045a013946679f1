// Generated leave as format 1 stored it, and the figures that its release gave.

import fc from 'fast-check';
import { addDays, datesBetween, isDate, toDate } from '../../../src/utils/dates.js';

const DATES = datesBetween('2022-01-01', '2027-12-31');

const MINIMUMS = [
  [1, 2, 2, 2, 3, 3, 3],
  [3, 4, 4, 5, 6, 6, 7],
  [5, 6, 6, 8, 9, 10, 11],
  [7, 8, 9, 10, 12, 13, 15],
  [10, 11, 12, 14, 16, 18, 20],
];

function monthsOn(date, count) {
  const [year, month, day] = date.split('-').map(Number);
  const dayIn = (index, number) => toDate(year + Math.floor(index / 12), (index % 12) + 1, number);
  const sameDay = dayIn(month - 1 + count, day);
  return isDate(sameDay) ? sameDay : dayIn(month + count, 1);
}

const proposalsOf = ({ hiredOn, workWeeks }) =>
  MINIMUMS[0].map((_, years) => {
    const date = monthsOn(monthsOn(hiredOn, 6), 12 * years);
    const { days } = workWeeks.findLast(({ from }) => from === null || from <= date);
    return { date, days: MINIMUMS[days - 1][years] };
  });

const dateWithin = (days) => fc.noBias(fc.nat(days)).map((index) => DATES[index]);
export const anyLeaveDate = dateWithin(DATES.length - 1);
const anyDays = fc.nat(60).map((halves) => halves / 2);
const workDays = fc.integer({ min: 1, max: 5 });

// Null `days` are saved as proposed.
const anyEdit = fc.record({
  years: fc.nat(5),
  movedBy: fc.constantFrom(0, 0, -150, -1, 40),
  days: fc.option(anyDays, { freq: 3 }),
});

function recordsOf({ job, edits, extras, leave, settings }) {
  const proposals = proposalsOf(job);
  const isInJob = ({ date }) => date >= job.hiredOn;
  const leaveTracking = {
    ...job,
    payslip: job.payslip && isInJob(job.payslip) ? job.payslip : null,
  };
  const edited = edits.map(({ years, movedBy, days }) => ({
    id: `statutory-${proposals[years].date}`,
    date: addDays(proposals[years].date, years === 0 ? Math.max(0, movedBy) : movedBy),
    days: days ?? proposals[years].days,
    replaces: proposals[years].date,
  }));
  const added = extras
    .filter(isInJob)
    .map((each, at) => ({ id: `${at}`, ...each, replaces: null }));
  return {
    leave: leave.map((day) => ({ ...day, half: null, note: '' })),
    leaveGrants: [...edited, ...added],
    preferences: Object.entries({ ...settings, leaveTracking }).map(([name, value]) => ({
      name,
      value,
    })),
  };
}

// It has no grant of an earlier job and no first grant moved forward, whose results were wrong.
export const anyLeaveRecords = fc
  .record({
    job: fc.record({
      hiredOn: dateWithin(900),
      workWeeks: fc
        .tuple(
          workDays,
          fc.array(fc.record({ from: anyLeaveDate, days: workDays }), { maxLength: 1 }),
        )
        .map(([days, later]) => [{ from: null, days }, ...later]),
      payslip: fc.option(fc.record({ date: anyLeaveDate, days: anyDays }), { freq: 2 }),
    }),
    edits: fc.uniqueArray(anyEdit, { selector: ({ years }) => years, maxLength: 3 }),
    extras: fc.array(fc.record({ date: anyLeaveDate, days: anyDays }), { maxLength: 2 }),
    leave: fc.uniqueArray(fc.record({ date: anyLeaveDate, amount: fc.constantFrom(1, 0.5) }), {
      selector: ({ date }) => date,
      maxLength: 60,
      size: 'max',
    }),
    settings: fc.record({
      fiscalStartMonth: fc.integer({ min: 1, max: 12 }),
      leaveAllowances: fc.tuple(fc.option(anyDays), fc.option(anyDays)).map(([days, later]) => [
        { from: null, days },
        { from: 2025, days: later },
      ]),
    }),
  })
  .map(recordsOf);

const settingIn = ({ preferences }, name) => preferences.find((each) => each.name === name).value;
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

export function yearInFormat1(records, year) {
  const start = toDate(year, settingIn(records, 'fiscalStartMonth'), 1);
  const months = Array.from({ length: 12 }, (_, count) => {
    const month = monthsOn(start, count).slice(0, 7);
    return sum(records.leave.filter(({ date }) => date.startsWith(month)).map((day) => day.amount));
  });
  const { days } = settingIn(records, 'leaveAllowances').findLast(({ from }) => from <= year);
  return { months, total: sum(months), remaining: days === null ? null : days - sum(months) };
}

// Day by day, with a queue of half-day tickets that each bear the date on which they lapse.
export function balanceInFormat1(records, today) {
  const job = settingIn(records, 'leaveTracking');
  const isEdited = ({ date }) => records.leaveGrants.some(({ replaces }) => replaces === date);
  const grants = [...proposalsOf(job).filter((each) => !isEdited(each)), ...records.leaveGrants];
  const issued = [];
  let tickets = [];
  let owed = 0;

  for (const date of DATES.filter((each) => each <= today)) {
    while (tickets[0] <= date) tickets.shift();
    for (const { days } of grants.filter((grant) => grant.date === date)) {
      for (const list of [tickets, issued]) list.push(...Array(2 * days).fill(monthsOn(date, 24)));
    }
    owed += 2 * (records.leave.find((day) => day.date === date)?.amount ?? 0);
    owed -= tickets.splice(0, owed).length;

    // A payslip's days are the newest that were granted, and any beyond those lapse with the last.
    if (job.payslip?.date === date) {
      const valid = issued.filter((lapsesOn) => lapsesOn > date).reverse();
      const newest = valid[0] ?? monthsOn(date, 24);
      tickets = Array.from({ length: 2 * job.payslip.days }, (_, at) => valid[at] ?? newest).sort();
      owed = 0;
    }
  }
  return (tickets.length - owed) / 2;
}
