import Encoding from 'encoding-japanese';
import { appWithFile, shownBy } from '../../support/importing.js';

const SUMMER = { shown: { 'holiday 夏季休暇': '08-13' }, problems: [] };

async function read(content) {
  const { app, problems } = await appWithFile(content, { name: '休日.csv' });
  return { shown: shownBy(app), problems };
}

test.each([
  '2027/8/13',
  '2027-08-13',
  '2027.8.13',
  '20270813',
  '27/8/13',
  '2027年8月13日(金)',
  '2027年 8月 13日 金曜日',
  '令和9年8月13日',
  'R9.8.13',
  '２０２７／８／１３',
  '２０２７年８月１３日㈮',
  '2027/08/13 0:00',
  '2027-08-13T00:00:00+09:00',
  '13/08/2027',
  '8/13/2027',
  '13-Aug-2027',
  'Friday, August 13, 2027',
])('%s is a date', async (written) => {
  expect(await read(`${written},夏季休暇`)).toEqual(SUMMER);
});

test.each([
  '2027/8/13\t夏季休暇',
  '2027/8/13;夏季休暇',
  '・2027/8/13　夏季休暇',
  '夏季休暇：2027/8/13',
  '夏季休暇,20270813,金',
  '8.13(金) 夏季休暇',
  '夏季休暇 2027/8/6→8/13に変更',
  '夏季休暇 2027年8月6日を13日に変更',
  '```\n| 日付 | 名称 |\n|---|---|\n| 2027/8/13 | 夏季休暇 |\n```',
  '\uFEFF日付,名称\r\n\r\n2027/8/13,夏季休暇\r\n,\r\n',
  '休日一覧（2027/4/1〜2028/3/31）,,,\nNo,日付,曜日,名称\n1,2027/8/13,金,夏季休暇',
  ',Updated,Name,Date\n,2026/12/1,夏季休暇,2027/8/13',
])('the layout %j reads the same', async (text) => {
  expect(await read(text)).toEqual(SUMMER);
});

test.each(['SJIS', 'UTF8', 'UTF16'])('a file saved as %s reads', async (to) => {
  const text = Encoding.stringToCode('日付,名称\r\n令和9年8月13日(金),夏季休暇\r\n');
  expect(await read(Encoding.convert(text, { from: 'UNICODE', to, bom: 'LE' }))).toEqual(SUMMER);
});

test.each([
  ['\xFB\xFC\xFA\xB1\x87\x40', '髙﨑①'],
  ['\xB5\xCE\xDE\xDD', 'ｵﾎﾞﾝ'],
])('Windows’s Shift_JIS reads (%#)', async (bytes, name) => {
  const { shown } = await read(Buffer.from(`2027/8/13,${bytes}`, 'latin1'));
  expect(shown).toEqual({ [`holiday ${name}`]: '08-13' });
});

test.each([
  '2027/12/30〜2028/1/1',
  '2027/12/30～1/1',
  '2027-12-30 - 2028-01-01',
  '20271230~20280101',
  '2027/12/30～翌年1/1',
  '自 2027/12/30\n至 2028/1/1',
  '開始日：2027/12/30\n終了日：2028/1/1',
  '2027/12/30　　　　〜　　　　2028/1/1',
  '2027/12/28〜31 → 12/30〜1/1',
  '2027/12/30...2028/1/1',
  '2027/12/30 through 2028/1/1',
  '2027/12/30より2028/1/1まで',
  '令和9年12月30日(木)から1月1日(土)まで',
  '2027年12月30日〜1日',
  'December 30 - January 1, 2028',
  '2027年12月30・31日と1月1日',
  '開始日,終了日\n2027/12/30,2028/1/1',
  '2027/12/30,〜,2028/1/1',
  ...['期間（自）,期間（至）', '開始日付,終了日付', '初日,末日', 'start_at,end_at'].map(
    (header) => `${header}\n2027/12/30,2028/1/1`,
  ),
  'No,期間,\n1,2027/12/30,2028/1/1',
])('%j is three days', async (text) => {
  expect(await read(text)).toEqual({ shown: { holiday: '12-30 12-31 2028-01-01' }, problems: [] });
});

test.each(['5月3日の振替', '1/2成人式の振替', '10周年', 'Summer, day one', '=ＡＢ {{x}} <b>'])(
  'the name %s stays as typed',
  async (name) => {
    expect((await read(`2027/8/13 ${name}`)).shown).toEqual({ [`holiday ${name}`]: '08-13' });
  },
);

test.each([
  ['87/8/13', 'shortYear'],
  ['46612', 'dayNumber'],
  ['2027813', 'noDate'],
  ['2027/2/30', 'impossibleDate'],
  ['2027/8/13(月)', 'wrongWeekday'],
  ['2027/8/13〜', 'openRange'],
  ['2027/8/13から4日間', 'openRange'],
  ['2027/8/13→8/20', 'rangeOrChange'],
  ['2027/8/13から8/20に変更', 'rangeOrChange'],
  ['2027/8/13 14 16', 'looseDay'],
  ['2027/8/13 (4日間)', 'looseDay'],
  ['2027/8/13〜2027/8/1', 'backwards'],
  ['2027/8/16〜7/18', 'backwards'],
  ['2027/8/13〜2072/8/16', 'longRange'],
])('%s is named as %s, and the other lines are read', async (text, reason) => {
  expect(await read(`2027/8/13 夏季休暇\n\n${text}`)).toMatchObject({
    ...SUMMER,
    problems: [{ line: 3, text, reason }],
  });
});

test('two columns of dates without a header may be two days or a range', async () => {
  expect((await read('2027/8/13,2027/8/15,夏季休暇')).problems).toMatchObject([
    { reason: 'twoDates' },
  ]);
});

test('a date is ambiguous in a file that writes both orders', async () => {
  expect((await read('13/8/2027\n8/14/2027\n3/4/2027')).problems).toMatchObject([
    { line: 3, reason: 'ambiguous' },
  ]);
});
