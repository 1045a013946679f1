import { GARBAGE_TYPES } from '../../src/calendar/rules/garbageTypes.js';
import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';

const EVENING = { dayBefore: '20:00', sameDay: null };
const RULE = { label: '', mark: '', note: '', notify: EVENING, rota: null, shift: null };

const weekly = (...weekdays) => ({ type: 'weekly', weekdays, months: [] });
const monthly = (weekday, ...nth) => ({ type: 'nthWeekday', weekdays: [weekday], nth, months: [] });

const garbage = (garbageType, pattern, note = '') => ({
  ...RULE,
  kind: 'garbage',
  garbageType,
  colour: GARBAGE_TYPES[garbageType].colour,
  schedule: scheduleOf([pattern]),
  note,
});

const duty = (fields) => ({ ...RULE, kind: 'duty', garbageType: null, ...fields });

export function sampleRules({ day, say }) {
  const names = say(['Sato', 'Suzuki', 'Tanaka', 'Ito'], ['佐藤', '鈴木', '田中', '伊藤']);
  const lineup = { from: day(-365), changes: 'occurrence', weekday: 0, startsAt: 0, handovers: [] };
  return [
    garbage('burnable', weekly(1, 4), say('Out by 8:00', '朝8時まで')),
    garbage('cans', weekly(2)),
    garbage('paper', monthly(3, 1, 3), say('Tied with string', 'ひもでしばる')),
    garbage('nonBurnable', monthly(5, 2)),
    garbage('plasticBottles', weekly(6), say('Caps off', 'キャップは外す')),
    duty({
      label: say('Early shift', '朝当番'),
      colour: 'gold',
      schedule: scheduleOf([monthly(2, 2, 4)], { onHolidays: 'skip' }),
    }),
    duty({
      label: say('Street cleaning', '町内清掃'),
      colour: 'teal',
      schedule: scheduleOf([monthly(0, 1, 3)]),
      rota: {
        lineups: [{ ...lineup, names }],
        ownName: names[2],
        remindsOfAll: false,
        pausesAtYearEnd: true,
      },
    }),
  ];
}
