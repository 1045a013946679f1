import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { addDays, localDate } from '../../src/utils/dates.js';

const TEXTS = [
  'Kyoto',
  '燃えるごみ',
  '👨‍👩‍👧',
  'a\0b',
  `"it's"`,
  '<b>&amp;',
  '{{names}}',
  '$t(x)\\',
  '',
];
const TIMES = [null, null, '00:00', '02:30', '07:00', '20:00', '23:59'];

// Does nothing while there is no record of the kind.
export const onOneOf = (kind, action) => (world) => {
  const record = world.dice.pick(world.data()[kind].all());
  return record && action(world, record);
};

export const someText = (dice) => dice.pick(TEXTS);

export const someDate = (dice) => addDays(localDate(), dice.between(-10, 70));

export const someNotify = (dice) => ({ dayBefore: dice.pick(TIMES), sameDay: dice.pick(TIMES) });

function somePattern(dice) {
  const weekdays = [dice.between(0, 2), dice.between(3, 6)];
  const start = someDate(dice);
  return dice.pick([
    { type: 'weekly', weekdays, months: [] },
    { type: 'nthWeekday', weekdays, nth: [dice.between(1, 5)], months: [] },
    { type: 'everyWeeks', start, weeks: 2, months: [] },
    { type: 'monthDay', days: [dice.between(1, 31)], months: [] },
    { type: 'cycle', start, length: dice.between(2, 8), on: [1, 2], months: [] },
    { type: 'dates', dates: [start] },
  ]);
}

export const someSchedule = (dice) =>
  scheduleOf([somePattern(dice)], { onHolidays: dice.pick(['keep', 'skip', 'move']) });

export const someScope = (dice) => dice.pick(['fromToday', 'allDates']);

export const someSetting = (dice) =>
  dice.pick([
    ['language', dice.pick(['system', 'en', 'ja'])],
    ['weekStart', dice.between(0, 1)],
    ['fiscalStartMonth', dice.between(1, 12)],
    ['yearEndBreak', dice.pick([null, { from: '12-29', to: '01-03' }])],
    ['birthdayNotify', someNotify(dice)],
    ['todoNotify', someNotify(dice)],
  ]);
