import Encoding from 'encoding-japanese';
import { decodeText } from '../../../src/formats/decodeText.js';
import { readHolidayList } from '../../../src/formats/holidayList/readHolidayList.js';
import { readImportBytes, readImportText } from '../../../src/formats/readImport.js';
import { range } from '../../../src/utils/collections.js';
import { datesBetween } from '../../../src/utils/dates.js';
import { importFile, in2027, startAppWith } from '../../support/importing.js';

const SUMMER = { holidays: [{ date: '2027-08-13', name: '夏季休暇' }], problems: [] };
const datesIn = (text) => readHolidayList(text).holidays.map(({ date }) => date);

test.each([
  '2027/8/13',
  '2027-08-13',
  '2027.8.13',
  '20270813',
  '2027年8月13日(金)',
  '2027年 8月 13日 金曜日',
  '令和9年8月13日',
  'R9.8.13',
  '２０２７／８／１３',
  '２０２７年８月１３日（金）',
  '2027/08/13 0:00',
  '2027-08-13T00:00:00+09:00',
  '13/08/2027',
  '8/13/2027',
  '13-Aug-2027',
  '"Friday, August 13, 2027"',
])('%s is a date', (written) => {
  expect(readHolidayList(`${written},夏季休暇`)).toEqual(SUMMER);
});

test.each([
  '2027/8/13\t夏季休暇',
  '2027/8/13;夏季休暇',
  '・2027/8/13　夏季休暇',
  '夏季休暇：2027/8/13',
  '夏季休暇,20270813,金',
  '```\n| 日付 | 名称 |\n|---|---|\n| 2027/8/13 | 夏季休暇 |\n```',
  '\uFEFF日付,名称\r\n\r\n2027/8/13,夏季休暇\r\n,\r\n',
  '休日一覧（2027/4/1〜2028/3/31）,,,\nNo,日付,曜日,名称\n1,2027/8/13,金,夏季休暇',
  ',Updated,Name,Date\n,2026/12/1,夏季休暇,2027/8/13',
])('the layout %j reads the same', (text) => {
  expect(readHolidayList(text)).toEqual(SUMMER);
  expect(readImportText(text).kind).toBe('holidayList');
});

test.each(['SJIS', 'UTF8', 'UTF16'])('a file saved as %s reads', (to) => {
  const text = Encoding.stringToCode('日付,名称\r\n令和9年8月13日(金),夏季休暇\r\n');
  const bytes = Uint8Array.from(Encoding.convert(text, { from: 'UNICODE', to, bom: 'LE' }));
  expect(readHolidayList(decodeText(bytes))).toEqual(SUMMER);
});

test.each([
  '2027/12/29〜2028/1/3',
  '2027/12/29～1/3',
  '2027-12-29 - 2028-01-03',
  '20271229~20280103',
  '2027/12/29→2028/1/3',
  '2027/12/29 -- 2028/1/3',
  '2027/12/29...2028/1/3',
  '2027/12/29 through 2028/1/3',
  '2027/12/29より2028/1/3まで',
  '令和9年12月29日(水)から1月3日(月)まで',
])('%s is a range', (text) => {
  expect(datesIn(text)).toEqual(datesBetween('2027-12-29', '2028-01-03'));
});

test.each(['、', 'と', '及び8月', '＆'])('days may follow a full date after %s', (sign) => {
  expect(datesIn(`2027年8月12日〜13日${sign}16日 夏季休暇`)).toEqual(in2027('08-12 08-13 08-16'));
});

test.each(['5月3日の振替', '10周年', 'Summer, day one', '=ＡＢ {{x}} <b>'])(
  'the name %s stays as typed',
  (name) => {
    expect(readHolidayList(`2027/8/13 ${name}`).holidays).toEqual([{ date: '2027-08-13', name }]);
  },
);

test.each([
  ['03/04/2027', 'ambiguous'],
  ['27/8/13', 'shortYear'],
  ['8月13日', 'noYear'],
  ['46612', 'dayNumber'],
  ['2027/2/30', 'impossibleDate'],
  ['2027/8/13(月)', 'wrongWeekday'],
  ['2027/8/13〜', 'openRange'],
  ['2027/8/13から4日間', 'openRange'],
  ['2027/8/13 14 16', 'looseDay'],
  ['2027/8/13 (4日間)', 'looseDay'],
  ['13-16 August 2027', 'looseDay'],
  ['2027/8/13〜2027/8/1', 'backwards'],
  ['2027/8/16〜7/18', 'backwards'],
  ['2027/8/13〜2072/8/16', 'longRange'],
  ['創立記念日', 'noDate'],
])('%s is named as %s, and the other rows are read', (title, reason) => {
  expect(readHolidayList(`2027/8/13,夏季休暇\n\n${title}`)).toEqual({
    ...SUMMER,
    problems: [{ line: 3, title, reason }],
  });
});

test('two columns of dates are a range only under a header that says so', () => {
  const row = '2027/8/13,2027/8/15,夏季休暇';
  expect(readHolidayList(row).problems).toMatchObject([{ reason: 'twoDates' }]);
  expect(datesIn(`開始日,終了日,名称\n${row}`)).toEqual(in2027('08-13 08-14 08-15'));
});

test('a mistyped first date is not taken for a title', () => {
  expect(readHolidayList('2027813,夏\n2027/8/16,夏').problems).toMatchObject([{ line: 1 }]);
});

test('an unclosed quotation mark is refused, as it would swallow rows', () => {
  expect(readHolidayList('2027/8/12,a\n2027/8/13,"b\n2027/8/16,c')).toEqual({
    refusal: 'openQuote',
    line: 2,
  });
});

test('importing keeps the names that the user gave, and says when it shortens one', async () => {
  const app = await startAppWith({ companyHolidays: [{ date: '2027-08-13', name: 'Mine' }] });
  const { items } = await importFile(app, `2027/8/13〜14 Summer\n2027/9/1 ${'祝'.repeat(31)}`);
  const names = in2027('08-13 08-14 09-01').map(
    (date) => app.store.data().companyHolidays.get(date).name,
  );
  expect(names).toEqual(['Mine', 'Summer', `${'祝'.repeat(29)}…`]);
  expect(items).toMatchObject([{ count: 2, added: 1 }, { shortenedTo: 30 }]);
});

test('further days after a comma are not taken for the name', () => {
  expect(readHolidayList('2027年8月13日,14日').problems).toMatchObject([{ reason: 'looseDay' }]);
});

test('the characters that Windows adds to Shift_JIS read', () => {
  const bytes = Buffer.from('2027/8/13\x81\x6014,\x87\x40\x87\x8A\xFB\xFC\xFA\xB1', 'latin1');
  expect(readImportBytes(bytes).entries).toEqual(
    in2027('08-13 08-14').map((date) => ({ title: '①㈱髙﨑', dates: [date] })),
  );
});

test.each(['SJIS', 'UTF8', 'EUCJP'])('a control character in %s never garbles in silence', (to) => {
  const text = '2027/8/13,夏季休暇\r\n';
  const clean = readImportText(text);
  for (const control of range(0, 31).map((code) => String.fromCharCode(code))) {
    for (const spoilt of [control + text, text.replace('\r', `${control}\r`), text + control]) {
      const bytes = Encoding.convert(Encoding.stringToCode(spoilt), { from: 'UNICODE', to });
      expect([clean, { refusal: 'garbled' }]).toContainEqual(readImportBytes(Buffer.from(bytes)));
    }
  }
});

test('a file that ends in the middle of a letter is refused', () => {
  const bytes = Buffer.from('2027/8/13,夏季休暇\n2027/8/16,お盆').subarray(0, -1);
  expect(readImportBytes(bytes)).toEqual({ refusal: 'garbled' });
});
