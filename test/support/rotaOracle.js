// A slow, plain reading of a rota: a queue of names that moves up as the calendar is walked.

import { occurrences } from '../../src/calendar/schedule/recurrence.js';
import { datesBetween } from '../../src/utils/dates.js';
import { naiveDates } from './scheduleOracle.js';

const passesOn = ({ changes, weekday }, date) =>
  (changes === 'month' && date.endsWith('-01')) ||
  (changes === 'week' && new Date(`${date}T12:00:00Z`).getUTCDay() === weekday);

// `{ date: name }` for each of the rota's days in the range, which has to take in every lineup's
// start and every moved day. A day before the first lineup has a null name.
export function naiveNames({ schedule, rota }, from, to, closures) {
  const days = naiveDates(schedule, from, to, closures).map((date) => ({
    date,
    origin: occurrences(schedule, date, date, closures)[0].movedFrom ?? date,
  }));
  const names = Object.fromEntries(days.map(({ date }) => [date, null]));
  let [lineup, queue, turnsTaken] = [null, [], 0];

  function moveUp() {
    queue.push(queue.shift());
    turnsTaken += 1;
  }

  for (const today of datesBetween(from, to)) {
    const beginning = rota.lineups.find((each) => each.from === today);
    if (beginning) {
      lineup = beginning;
      queue = [...lineup.names.slice(lineup.startsAt), ...lineup.names.slice(0, lineup.startsAt)];
      turnsTaken = 0;
    } else if (lineup && passesOn(lineup, today)) moveUp();

    for (const { date } of days.filter(({ origin }) => lineup && origin === today)) {
      names[date] = lineup.handovers.find(({ turn }) => turn === turnsTaken)?.name ?? queue[0];
      if (lineup.changes === 'occurrence') moveUp();
    }
  }
  return names;
}
