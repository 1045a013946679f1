import { occurrences, scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { garbageTypeOf, namesGarbage } from '../../../src/formats/garbageTable/garbageNames.js';
import { readCell } from '../../../src/formats/garbageTable/readCell.js';
import { readImportText } from '../../../src/formats/readImport.js';
import { areaSearch } from '../../../src/services/import/areaSearch.js';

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
      '第 1・第 3水曜',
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
  ['31', ['水5', '最終水曜日']],
  ['10 25', ['毎月10日・25日', '10・25日']],
  ['', ['', '－', '収集なし', '*1']],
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
  ['隔週金曜日', 'noStart', '隔週金'],
  ['火6', 'unknownWording', '火6'],
  ['月2回', 'unknownWording', '月2回'],
  ['水 4月', 'unknownWording', '4月'],
  ['月 申込制', 'unknownWording', '申込制'],
])('%s is not guessed at', (cell, reason, text) => {
  expect(readCell(cell)).toEqual({ reason, text });
});

const TABLE = '地名,センター,燃やすごみ,びん\n本町,,月 木,水1:3; 水2:4\n栄町,東部,火 金,\n';
const areasOf = (text) => readImportText(text).areas.map((area) => ({ ...area, ...area.read() }));
const contentOf = (text) => areasOf(text).map(({ name, entries }) => ({ name, entries }));

test('a table gives each area its categories', () => {
  expect(areasOf(TABLE)).toMatchObject([
    { name: '本町', entries: [{ title: '燃やすごみ' }, { title: 'びん' }], problems: [] },
    { name: '栄町', depot: '東部', entries: [{ title: '燃やすごみ' }], problems: [] },
  ]);
});

test.each([
  ['tabs', TABLE.replaceAll(',', '\t')],
  ['a title, a footnote and empty rows', `ごみ収集日,,,\n\n${TABLE},,,\n※祝日も収集します`],
  ['a byte-order mark and CRLF', `\uFEFF${TABLE.replaceAll('\n', '\r\n')}`],
  ['empty columns', TABLE.replace(/^.+$/gm, ',$&,,')],
  ['no depot column', TABLE.replace(/,(センター|東部)?,/g, ',')],
])('a table with %s reads the same', (_, text) => {
  expect(contentOf(text)).toEqual(contentOf(TABLE));
});

test('a faulty cell is named, and the rest of its row is read', () => {
  const [area] = areasOf('地名,センター,可燃,不燃\n本町,,月 木,隔金20270198,水');
  expect(area.entries).toMatchObject([{ title: '可燃' }]);
  expect(area.problems).toEqual([
    { line: 2, title: '不燃', text: '隔金20270198', reason: 'impossibleDate' },
    { line: 2, title: '水', reason: 'noHeading' },
  ]);
});

test.each([
  ['本町,,月 木,水1', 'noHeader'],
  ['名称,休止開始日,休止終了日\n東部,2026/12/31,2027/1/3', 'depotFile'],
  ['びん,可燃ごみ,地名\n水1,月 木,本町', 'noAreas'],
  ['地名,センター,可燃ごみ', 'nothingFound'],
])('%j is refused as %s', (text, refusal) => {
  expect(readImportText(text).refusal).toBe(refusal);
});

test.each([
  ['燃やせるゴミ', 'burnable'],
  ['燃やすしかないごみ', 'burnable'],
  ['燃やさないごみ', 'landfill'],
  ['Non-burnable', 'landfill'],
  ['ﾍﾟｯﾄﾎﾞﾄﾙ', 'plasticBottles'],
  ['Plastic bottles', 'plasticBottles'],
  ['プラスチック容器包装', 'plasticPackaging'],
  ['空きカン・空きビン', 'cans'],
  ['びん・缶の日', 'glassBottles'],
  ['段ボール', 'cardboard'],
  ['資源物', 'other'],
])('%s is garbage of the type %s', (name, type) => {
  expect([namesGarbage(name), garbageTypeOf(name)]).toEqual([true, type]);
});

test.each([
  'ゴミ拾い',
  '缶詰を買う',
  'プラネタリウム',
  'Paper deadline',
  '粗大ごみの申し込み',
  '日',
])('%s is not garbage', (title) => {
  expect(namesGarbage(title)).toBe(false);
});

test('areas are found however their numbers and kana are typed', () => {
  const search = areaSearch(['緑ヶ丘三丁目', '緑町１丁目'].map((name) => ({ name, depot: '' })));
  expect(['緑が丘3', '緑 一', '緑', '南'].map((query) => search(query).length)).toEqual([
    1, 1, 2, 0,
  ]);
});
