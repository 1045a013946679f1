import { occurrences, scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { readCell } from '../../../src/formats/tables/readCell.js';

const ALWAYS_OPEN = { isHoliday: () => false, yearEndBreak: null };

// March 2027 begins on a Monday.
const daysOf = (cell, month = '2027-03') =>
  occurrences(scheduleOf(readCell(cell).patterns), `${month}-01`, `${month}-31`, ALWAYS_OPEN)
    .map(({ date }) => Number(date.slice(8)))
    .join(' ');

test.each([
  [
    '1 4 8 11 15 18 22 25 29',
    [
      '月 木',
      '毎週月・木曜日',
      '月曜日と木曜日',
      '月木',
      '毎週（月・木）',
      '月　木 *1',
      '毎月・木曜日',
      '週2回（月・木）',
      'Every Monday and Thursday',
    ],
  ],
  [
    '3 17',
    [
      '水1 水3',
      '水１ 水３',
      '第1・第3水曜日',
      '第一・第三水曜',
      '毎月第1,3週の水曜日',
      '1・3回目の水曜日',
      '水曜日（第1・3）',
      '第1水曜・第3水曜',
      '1・3水曜日',
      '1・3水',
      '第1・3水曜（11月〜3月）',
      '第1・3水曜（祝日も収集）',
      '1,3(水)',
      '第1;第3水曜日',
      '第 1・第 3水曜',
      '月2回 第1・3水曜',
      '奇数月の第1・3水曜日',
      '第1・3水曜（3・6・9・12月）',
      '1st & 3rd Wed',
    ],
  ],
  [
    '12 26',
    [
      '第２，４金曜',
      '20270326 20270312',
      '2027/3/12、2027/3/26',
      '2027年3月12日金曜日、2027年3月26日 金曜',
      '隔金20270312',
      '隔週金曜日 2027/2/26',
    ],
  ],
  ['1 3 8 15 22 29', ['月 水1', '月・水1', '毎週月曜日、第1水曜日']],
  ['6 7 13 14 20 21 27 28', ['土 日', '土曜日曜', '土・日曜日', '土〜日']],
  ['1 8 15 22 29', ['毎月曜日']],
  ['7 14 21 28', ['毎日曜日']],
  ['14 28', ['2・4日曜日', '毎月2・4日曜', '毎月第2・4日曜日']],
  ['3 10 17', ['第1～3水曜', '第1〜第3水曜日']],
  ['31', ['水5', '最終水曜日']],
  ['10 25', ['毎月10日・25日', '10・25日']],
  ['', ['', '－', '収集なし', '水曜（4〜11月）', '第2水曜（偶数月）', '*1']],
])('March has the days "%s"', (days, cells) => {
  for (const cell of cells) expect([cell, daysOf(cell)]).toEqual([cell, days]);
});

test.each(['水1:3 4; 水2:5 1', '水1:3 4 水2:5 1'])('each part of %s has its own months', (cell) => {
  expect(['2027-03', '2027-05', '2027-07'].map((month) => daysOf(cell, month))).toEqual([
    '3',
    '12',
    '',
  ]);
  expect(readCell(cell).isUnsure).toBe(false);
});

test('months on the last part alone are shared by nth weekdays only, and flagged', () => {
  expect([daysOf('火2 金4:3 6'), daysOf('火2 金4:3 6', '2027-05')]).toEqual(['9 26', '']);
  expect(daysOf('木 日5:12')).toBe('4 11 18 25');
  expect(['火2 金4:3 6', '木 日5:12'].map((cell) => readCell(cell).isUnsure)).toEqual([true, true]);
});

test.each([
  ['隔金20270198', 'impossibleDate', '隔金20270198'],
  ['隔金20270107', 'wrongWeekday', '隔金20270107'],
  ['20270301 2027034 20270308', 'impossibleDate', '2027034'],
  ['火6', 'unknownWording', '火6'],
  ['月2回', 'unknownWording', '月2回'],
  ['月2回（水）', 'unknownWording', '月2回(水)'],
  ['水 4月', 'unknownWording', '4月'],
  ['月 申込制', 'unknownWording', '申込制'],
])('%s is not guessed at', (cell, reason, text) => {
  expect(readCell(cell)).toEqual({ reason, text });
});

test.each(['隔週金曜日', '（隔週）金', '金曜（隔週）', '隔週の金曜'])(
  '%s still needs a start',
  (cell) => {
    expect(readCell(cell)).toMatchObject({ patterns: [], fortnights: [{ weekdays: [5] }] });
  },
);
