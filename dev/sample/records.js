import { addDays, dayOf, monthNumberOf, weekdayOf, yearOf } from '../../src/utils/dates.js';
import { sampleEvents } from './events.js';
import { sampleRules } from './rules.js';

function sampleTodos({ today, now, day, say }) {
  const open = { important: false, done: false, due: null, doneAt: null, doneOn: null };
  const todo = (text, fields) => ({ text, ...open, repeat: null, nextId: null, ...fields });
  return [
    todo(say('Gas bill', 'ガス代を払う'), { due: addDays(today, -1) }),
    todo(say('Train pass', '定期券を更新する'), { important: true, due: day(25) }),
    todo(say('Rent', '家賃の振込'), {
      due: day(21),
      repeat: { every: 'month', day: dayOf(day(21)) },
    }),
    todo(say('Buy garbage bags', '指定ごみ袋を買う')),
    todo(say('Return library books', '図書館に本を返す'), {
      done: true,
      doneAt: now,
      doneOn: today,
    }),
  ];
}

function sampleOccasions({ day, say }) {
  const occasion = (kind, offset, years, name, relation) => ({
    occasion: kind,
    name,
    month: monthNumberOf(day(offset)),
    day: dayOf(day(offset)),
    year: years && yearOf(day(offset)) - years,
    relation,
    memo: '',
  });
  return [
    occasion('birthday', 14, 8, say('Hana', '花'), say('daughter', '娘')),
    occasion('birthday', 45, 64, say('Mum', 'お母さん'), say('family', '家族')),
    occasion('birthday', 130, null, say('Ken', '健さん'), say('colleague', '同僚')),
    occasion('anniversary', 27, 12, say('Wedding', '結婚記念日'), ''),
    occasion('memorial', 62, 6, say('Grandad', 'おじいちゃん'), say('family', '祖父')),
  ];
}

function sampleLeave({ day, say }) {
  const full = { amount: 1, half: null, hours: 0, other: null, note: '' };
  const leave = (offset, fields) => ({ date: day(offset), ...full, ...fields });
  return [
    ...[-154, -153, -152].map((offset) => leave(offset, { note: say('Trip home', '帰省') })),
    leave(-75, { amount: 0.5, half: 'morning' }),
    leave(-31),
    leave(15, { amount: 0.5, half: 'afternoon' }),
    leave(18),
  ];
}

const sampleCompanyHolidays = ({ today, say }) =>
  ['12-29', '12-30', '12-31', '01-04'].map((monthDay) => ({
    date: `${yearOf(today) - 2}-${monthDay}`,
    name: say('Year-end', '年末年始'),
    yearly: { lastYear: null, skippedYears: [] },
  }));

const sampleMemos = ({ now, say }) =>
  [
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
  ].map((page, index) => ({ ...page, index, updatedAt: now }));

// `say(english, japanese)` picks the text, and `day(offset)` counts from this week's Monday.
export function sampleRecords(today, say) {
  const day = (offset) => addDays(today, offset + 1 - weekdayOf(today));
  const scene = { today, now: new Date().toISOString(), day, say };
  return {
    rules: sampleRules(scene),
    ...sampleEvents(scene),
    todos: sampleTodos(scene),
    birthdays: sampleOccasions(scene),
    leave: sampleLeave(scene),
    companyHolidays: sampleCompanyHolidays(scene),
    memos: sampleMemos(scene),
  };
}
