import { GARBAGE_TYPES } from '../src/calendar/garbageTypes.js';
import { scheduleOf } from '../src/calendar/recurrence.js';
import { translatorOf } from '../src/services/settings.js';
import { put, setting } from '../src/store/changes.js';
import { NO_REMINDER } from '../src/store/schemas/fields.js';
import { addDays, dayOf, monthNumberOf, weekdayOf, yearOf } from '../src/utils/dates.js';

const EVENING = { dayBefore: '20:00', sameDay: null };
const MORNING = { dayBefore: null, sameDay: '07:00' };

const weekly = (...weekdays) => scheduleOf([{ type: 'weekly', weekdays, months: [] }]);
const monthly = (weekday, ...nth) =>
  scheduleOf([{ type: 'nthWeekday', weekdays: [weekday], nth, months: [] }]);

function household(today, say) {
  const monday = addDays(today, 1 - weekdayOf(today));
  const year = yearOf(today);
  const garbage = (garbageType, schedule) => {
    const { colour } = GARBAGE_TYPES[garbageType];
    return { kind: 'garbage', garbageType, label: '', mark: '', colour, schedule, notify: EVENING };
  };
  const duty = (label, mark, colour, schedule) => ({
    kind: 'duty',
    garbageType: null,
    label,
    mark,
    colour,
    schedule,
    notify: MORNING,
  });
  const event = (type, days, note) => ({
    typeId: `sample-eventTypes-${type}`,
    date: addDays(monday, days),
    note,
    schedule: null,
  });
  const todo = (text, fields) => ({
    text,
    important: false,
    done: false,
    due: null,
    doneAt: null,
    doneOn: null,
    ...fields,
  });
  const birthday = (name, days, age, relation) => {
    const date = addDays(monday, days);
    return {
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
    ],
    todos: [
      todo(say('Renew commuter pass', '定期券を更新する'), {
        important: true,
        due: addDays(monday, 22),
      }),
      todo(say('Buy garbage bags', '指定ごみ袋を買う')),
      todo(say('Book the bulky pickup', '粗大ごみを申し込む')),
      todo(say('Pay the water bill', '水道料金を払う'), {
        done: true,
        doneAt: new Date().toISOString(),
        doneOn: today,
      }),
    ],
    birthdays: [
      birthday(say('Hana', '花さん'), 10, 34, say('friend', '友人')),
      birthday(say('Mum', 'お母さん'), 24, 64, say('family', '家族')),
      birthday(say('Ken', '健さん'), 130, null, say('colleague', '同僚')),
    ],
    leave: [-154, -153, -152, -73, -31, 14].map((days) => ({
      date: addDays(monday, days),
      amount: days === -73 ? 0.5 : 1,
      half: days === -73 ? 'afternoon' : null,
      note: days === -154 ? say('Trip home', '帰省') : '',
    })),
    companyHolidays: [year - 1, year]
      .flatMap((each) => [`${each}-12-30`, `${each}-12-31`, `${each + 1}-01-04`])
      .map((date) => ({ date, name: say('New Year break', '年末年始休暇') })),
  };
}

const WITH_CREATED_AT = ['rules', 'eventTypes', 'events', 'todos'];
const WITH_ID = [...WITH_CREATED_AT, 'birthdays'];

// Dated around today, in the language on show. Fixed ids make a second load add nothing.
export async function loadSampleHousehold({ store }) {
  const state = store.getState();
  const say = (english, japanese) => (translatorOf(state).lng === 'ja' ? japanese : english);
  const changes = Object.entries(household(state.today, say)).flatMap(([kind, records]) =>
    records.map((record, index) =>
      put(kind, {
        ...(WITH_ID.includes(kind) && { id: `sample-${kind}-${index}` }),
        ...(WITH_CREATED_AT.includes(kind) && {
          createdAt: new Date(Date.now() + index).toISOString(),
        }),
        ...record,
      }),
    ),
  );
  store.commit([
    ...changes,
    setting('yearEndBreak', { from: '12-31', to: '01-03' }),
    setting('leaveAllowances', [{ from: null, days: 20 }]),
  ]);
  await store.flush();
}
