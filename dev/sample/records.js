import { bundledHolidays } from '../../src/calendar/holidays/bundledHolidays.js';
import { EVENT_DEFAULTS } from '../../src/calendar/events.js';
import { GARBAGE_TYPES } from '../../src/calendar/garbageTypes.js';
import { NO_REMINDER } from '../../src/calendar/notify.js';
import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import {
  addDays,
  dayOf,
  daysApart,
  monthNumberOf,
  weekdayOf,
  yearOf,
} from '../../src/utils/dates.js';

const EVENING = { dayBefore: '20:00', sameDay: null };
const MORNING = { dayBefore: null, sameDay: '07:00' };

const weekly = (...weekdays) => scheduleOf([{ type: 'weekly', weekdays, months: [] }]);
const monthly = (weekday, ...nth) =>
  scheduleOf([{ type: 'nthWeekday', weekdays: [weekday], nth, months: [] }]);

const once = (date) => scheduleOf([{ type: 'dates', dates: [date] }]);

const nextHoliday = (today) =>
  [yearOf(today), yearOf(today) + 1]
    .flatMap((year) => bundledHolidays(year))
    .find(({ date }) => date > today).date;

// `say(english, japanese)` picks the text.
export function sampleRecords(today, say) {
  const monday = addDays(today, 1 - weekdayOf(today));
  const year = yearOf(today);
  const now = new Date().toISOString();
  // The grid's worst cell: a national and a company holiday, with six items or more.
  const crowdedDate = nextHoliday(today);
  const crowded = daysApart(monday, crowdedDate);
  const garbage = (garbageType, schedule) => {
    const { colour } = GARBAGE_TYPES[garbageType];
    return {
      kind: 'garbage',
      garbageType,
      label: '',
      mark: '',
      note: '',
      colour,
      schedule,
      notify: EVENING,
      rota: null,
      shift: null,
    };
  };
  const duty = (label, mark, colour, schedule) => ({
    kind: 'duty',
    garbageType: null,
    label,
    mark,
    note: '',
    colour,
    schedule,
    notify: MORNING,
    rota: null,
    shift: null,
  });
  const event = (type, days, note) => ({
    ...EVENT_DEFAULTS,
    typeId: `sample-eventTypes-${type}`,
    date: addDays(monday, days),
    note,
  });
  const todo = (text, fields) => ({
    text,
    important: false,
    done: false,
    due: null,
    doneAt: null,
    doneOn: null,
    repeat: null,
    nextId: null,
    ...fields,
  });
  const birthday = (name, days, age, relation) => {
    const date = addDays(monday, days);
    return {
      occasion: 'birthday',
      name,
      month: monthNumberOf(date),
      day: dayOf(date),
      year: age && year - age,
      relation,
      memo: '',
    };
  };

  return {
    rules: [
      garbage('burnable', weekly(1, 4)),
      garbage('plasticBottles', monthly(3, 2, 4)),
      garbage('paper', monthly(5, 1, 3)),
      garbage('landfill', monthly(2, 3)),
      duty(
        say('Early shift', '早番'),
        '',
        'ink',
        scheduleOf(
          [{ type: 'cycle', start: addDays(monday, -398), length: 8, on: [1], months: [] }],
          { onHolidays: 'skip' },
        ),
      ),
      duty(say('Night duty', '夜勤'), say('N', '夜'), 'violet', monthly(5, 2)),
      garbage('bulky', once(crowdedDate)),
      duty(say('Street cleaning', '町内清掃'), say('St', '掃'), 'teal', once(crowdedDate)),
    ],
    eventTypes: [
      { name: say('Hospital', '病院'), mark: say('Dr', '病院'), colour: 'blue', notify: EVENING },
      {
        name: say('Dinner out', '食事会'),
        mark: say('Di', '食'),
        colour: 'gold',
        notify: NO_REMINDER,
      },
    ],
    events: [
      event(0, -75, say('Dentist, check-up and cleaning', '歯医者で定期検診とクリーニング')),
      event(0, 16, say('Bring the insurance card', '保険証を持っていく')),
      event(0, 24, say('Test results', '検査結果を聞く')),
      event(1, 5, say('Hot pot by the station', '駅前で鍋')),
      event(0, crowded, say('Visit Grandad', 'おじいちゃんのお見舞い')),
      event(1, crowded, say('Sushi for Yui’s birthday', '結衣の誕生日祝いにお寿司')),
    ],
    todos: [
      todo(say('Renew commuter pass', '定期券を更新する'), {
        important: true,
        due: addDays(monday, 22),
      }),
      todo(say('Buy garbage bags', '指定ごみ袋を買う')),
      todo(say('Buy a bulky waste sticker', '粗大ごみ処理券を買う'), { due: crowdedDate }),
      todo(say('Pay the water bill', '水道料金を払う'), {
        done: true,
        doneAt: now,
        doneOn: today,
      }),
    ],
    birthdays: [
      birthday(say('Hana', '花さん'), 10, 34, say('friend', '友人')),
      birthday(say('Mum', 'お母さん'), 24, 64, say('family', '家族')),
      birthday(say('Ken', '健さん'), 130, null, say('colleague', '同僚')),
      birthday(say('Yui', '結衣'), crowded, 20, say('niece', '姪')),
    ],
    leave: [-154, -153, -152, -73, -31, 14].map((days) => ({
      date: addDays(monday, days),
      amount: days === -73 ? 0.5 : 1,
      half: days === -73 ? 'afternoon' : null,
      hours: 0,
      other: null,
      note: days === -154 ? say('Trip home', '帰省') : '',
    })),
    companyHolidays: [year - 1, year]
      .flatMap((each) => [`${each}-12-30`, `${each}-12-31`, `${each + 1}-01-04`])
      .map((date) => ({ date, name: say('New Year break', '年末年始休暇') }))
      .concat({ date: crowdedDate, name: say('Founding day', '創立記念日') })
      .map((day, index) => ({ id: `sample-holiday-${index}`, ...day, yearly: null })),
    memos: [
      {
        title: say('Shopping', '買い物'),
        body: say(
          'Miso\nRice, 5 kg\nLight bulb for the hall (E26)',
          '味噌\nお米 5kg\n廊下の電球（E26）',
        ),
      },
      {
        title: say('Sorting', 'ごみの出し方'),
        body: say(
          'Out by 8:00, under the net.\nCaps and labels off plastic bottles.\nSpray cans go with hazardous, empty.',
          '朝8時までにネットの中へ。\nペットボトルはキャップとラベルを外す。\nスプレー缶は使い切って有害ごみへ。',
        ),
      },
    ].map((page, index) => ({ ...page, index, updatedAt: now })),
  };
}
