// A turn is one name's share of a rota: one day, or its days in one week or month.
//
//   lineup   The stored list that it belongs to
//   number   Its place among that lineup's turns
//   dueName  Whose it is by the list
//   name     Who takes it, which differs once it has been swapped or given away
//   isOwn    Whether that is the user

import { groupInto } from '../../utils/collections.js';
import { addDays, FIRST_DATE, LAST_DATE, notAfter, notBefore } from '../../utils/dates.js';
import { closuresFor } from '../holidays/holidays.js';
import { occurrences, periodOn } from '../schedule/recurrence.js';
import { originOf } from './turnCounts.js';
import { dueNameOf, turnNumber } from './turnNumbers.js';

// How far a turn can stretch from any one of its days.
const REACH = { occurrence: 0, week: 6, month: 30 };
const WORKING_WEEK = 5;
// The last step has room for a monthly round of the longest list.
const DAYS_AHEAD = [8, 80, 400, 2000];

const lineupOn = ({ lineups }, date) => lineups.findLast(({ from }) => from <= date);

export const lineupInUse = (rota, today) => lineupOn(rota, today) ?? rota.lineups[0];

function turnOf(rule, day, data) {
  const lineup = lineupOn(rule.rota, originOf(day));
  if (!lineup) return null;
  const number = turnNumber(rule, lineup, day, data);
  const dueName = dueNameOf(lineup, number);
  const name = lineup.handovers.find(({ turn }) => turn === number)?.name ?? dueName;
  return { lineup, number, dueName, name, isOwn: name === rule.rota.ownName };
}

// The rota's items. The `turn` of a day before its first lineup is null.
export const rotaDays = (rule, data, from, to) =>
  occurrences(rule.schedule, from, to, closuresFor(data, 'duty', rule)).map((day) => ({
    kind: 'duty',
    record: rule,
    ...day,
    turn: turnOf(rule, day, data),
  }));

// Takes in the whole of any turn that crosses either end.
function daysOfWholeTurns(rule, data, from, to) {
  const reach = Math.max(...rule.rota.lineups.map(({ changes }) => REACH[changes]));
  return rotaDays(
    rule,
    data,
    notBefore(addDays(from, -reach), FIRST_DATE),
    notAfter(addDays(to, reach), LAST_DATE),
  );
}

export const turnKey = ({ lineup, number }) => `${lineup.from}/${number}`;

const lastsAllWeek = ({ record, date, turn }) =>
  turn !== null &&
  turn.lineup.changes !== 'occurrence' &&
  periodOn(record.schedule, date).patterns.some(
    ({ type, weekdays }) => type === 'weekly' && weekdays.length >= WORKING_WEEK,
  );

const continues = (earlier, item) =>
  [earlier, item].every(lastsAllWeek) &&
  turnKey(earlier.turn) === turnKey(item.turn) &&
  addDays(earlier.date, 1) === item.date;

// The rota's items, with a `span` on each unbroken run of a duty that lasts all week.
export function rotaItems(rule, data, { from, to }) {
  const runs = [];
  for (const item of daysOfWholeTurns(rule, data, from, to)) {
    const run = runs.at(-1);
    if (run && continues(run.at(-1), item)) run.push(item);
    else runs.push([item]);
  }
  return runs
    .flatMap((run) => {
      const span = { first: run[0].date, last: run.at(-1).date };
      return run.length > 1 ? run.map((item) => ({ ...item, span })) : run;
    })
    .filter(({ date }) => date >= from && date <= to);
}

// The first turns that are not over by `from` and that pass the test. Each also has its `days`.
export function nextTurns(rule, data, from, count, isWanted = () => true) {
  let turns;
  for (const daysAhead of DAYS_AHEAD) {
    const until = addDays(from, daysAhead);
    const named = daysOfWholeTurns(rule, data, from, until).filter(({ turn }) => turn);
    turns = [...groupInto(named, ({ turn }) => turnKey(turn)).values()]
      .filter((days) => days.at(-1).date >= from && days[0].date <= until)
      .map((days) => ({ ...days[0].turn, days }))
      .filter(isWanted);
    if (turns.length >= count) break;
  }
  return turns.slice(0, count);
}

// The first turn that a change from this date reaches, if any.
export const firstTurnFrom = (rule, data, date) =>
  nextTurns(rule, data, date, 1, ({ days }) => days.some((day) => originOf(day) >= date))[0];
