import { range } from '../../../src/utils/collections.js';
import { appWithFile, chooseFile, shownBy, startAppWith } from '../../support/importing.js';

const SUMMER = { 'holiday 夏季休業': '08-11 08-12 08-13 08-14 08-15 08-16' };

async function shownFrom(text, choices) {
  const { app, problems } = await appWithFile(text, choices);
  expect(problems).toEqual([]);
  return shownBy(app, '2026-01-01');
}

test.each([
  [
    'a letter to customers',
    `令和9年7月20日
お客様各位
株式会社月見商事　東京都港区芝5-7-1　TEL 03-1234-5678
夏季休業のお知らせ
拝啓　ますますご清栄のこととお慶び申し上げます。
誠に勝手ながら、8月11日（水・祝）から8月16日（月）まで
夏季休業とさせていただきます。
8月17日（火）より通常どおり営業いたします。
休業期間中のお問い合わせは8月17日以降に対応いたします。
8月6日（金）までにご注文ください。
敬具`,
  ],
  [
    'numbered points',
    '夏季休業について\n2027年7月1日\n総務部\n記\n1. 休業期間　8月11日～16日\n2. 仕事始め　8月17日\n3. 精算の締切：8月5日\n以上',
  ],
  [
    'a name on the line above',
    '休日一覧（2027/4/1〜2028/3/31）\n＜夏季休業＞\n期間：8/11（山の日）〜8/16（6日間）\n\n2027/3/1',
  ],
  [
    'the year that it covers',
    '2027年1月7日\n会社休日\n期間：2027/4/1〜2028/3/31\n8/11〜16 夏季休業\n施行日 2027/4/1',
  ],
  [
    'a letter with the dates around its break',
    '夏季休業のお知らせ\n下記の期間を休業とします。\n夏季休業期間：2027/8/11〜16\n最終便：8/10\n業務再開日：8/17\n8/17〜　通常営業',
  ],
  ['the old dates and the new', '夏季休業について\n変更前：2027/8/9〜13\n変更後：2027/8/11〜16'],
  ['a list with a pay day', '2027年 休日\n夏季休業 8/11〜16\n賞与支給日 7/9'],
  ['a remark about another day', '2027年 休日\n夏季休業 8/11〜8/16（8/17より通常出勤）'],
  ['counts of days', '2027年 休日\n夏季休業\t8/11(水)〜8/16(月)\t6日\n合計\t\t6日'],
  ['a month and then its days', '2027年 夏季休業\n8月：11日〜15日、16日'],
  ['dates in brackets', '2027年度\n(1) 夏季休業（8/11〜8/16、6日間）※本社のみ'],
  ['a sentence about it', '2027年の夏季休業は、8月11日から16日までです。'],
  ['only weekdays to tell the year', '● 夏季休業 … 8月11日（水）午後〜8月16日（月）'],
  [
    'a mail',
    '送信日時: 2027年1月7日 9:15\n件名: 休日のご連絡\n夏季休業\t8/11-8/16\n> 2026/12/20 山田 wrote:',
  ],
])('%s gives its holidays and no others', async (_, text) => {
  expect(await shownFrom(text)).toEqual(SUMMER);
});

test('a range keeps its middle wherever its line wraps', async () => {
  const written = '2027年8月11日（祝）～2027年8月16日（月）';
  for (const cut of range(1, written.length - 1)) {
    const text = `【夏季休業】\n${written.slice(0, cut)}\n${written.slice(cut)}`;
    expect([text, await shownFrom(text)]).toEqual([text, SUMMER]);
  }
});

test('sections tell holidays from working days and from days of leave', async () => {
  const text =
    '2027年度 会社カレンダー\n■休日\n創立の日：10/1、年末：12/30〜31\n■出勤日\n4/10（土）、2/11（金・祝）\n■有給奨励日\n8/10（火）';
  expect(await shownFrom(text)).toEqual({
    'holiday 創立の日': '10-01',
    'holiday 年末': '12-30 12-31',
    workday: '04-10 2028-02-11',
  });
});

test('an English mail closes the office, and its other dates are not holidays', async () => {
  const text =
    'Date: Thu, 7 Jan 2027 09:15\nDear all,\nThe office will be closed from Monday, August 9 to Tuesday, August 10.\nPlease reply by July 30.\nYear-end holidays: 30-31 December 2027';
  expect(await shownFrom(text)).toEqual({
    'holiday Closed': '08-09 08-10',
    'holiday Year-end holidays': '12-30 12-31',
  });
});

test.each([
  '令和9年1月15日\n保護者各位\n授業参観\n場所：各教室\n日時：2月10日（水）13:30〜\n2月24日に避難訓練を行います。\n出欠票は2月3日までに提出してください。',
  '学年だより 2月号\n10日（水）授業参観\n24日（水）避難訓練（予備日2/25）',
  '授業参観のご案内\n1 日時　2027年2月10日\n雨天の場合は2月12日に順延\n2 避難訓練　2027年2月24日',
  '日付,行事,備考\n2027/2/10,授業参観,\n2027/2/12,,\n2027/2/17,遠足,中止\n2027/2/19,【中止】音楽会,\n2027/2/24,避難訓練,雨天中止',
  '2027/2/10\n授業参観\n2027/2/24\n避難訓練',
])('a school’s letter gives its events (%#)', async (text) => {
  expect(await shownFrom(text)).toEqual({ 'event 授業参観': '02-10', 'event 避難訓練': '02-24' });
});

test('a day that a remark leaves out is no holiday, and nor is a town’s break', async () => {
  expect(await shownFrom('2027年 休日\nGW 4/29〜5/1（4/30を除く）')).toEqual({
    'holiday GW': '04-29 05-01',
  });
  expect(await shownFrom('2027年12月30日から1月3日までは収集をお休みします。')).toEqual({});
});

test('a dash that begins each line joins no range', async () => {
  expect(await shownFrom('会社の休日 2027\n- 8/13\n- 8/16')).toEqual({
    'holiday 会社の休日': '08-13 08-16',
  });
});

test.each([
  [
    'year',
    '2027-12-31',
    '年末年始 12/31〜1/1\n創立記念日 3/1',
    { 'holiday 年末年始': '12-31 2028-01-01', 'holiday 創立記念日': '2028-03-01' },
  ],
  [
    'month',
    '2027-03-01',
    '1日（月）可燃ごみ\n3日（水）古紙',
    { 'garbage 可燃ごみ': '03-01', 'garbage 古紙': '03-03' },
  ],
])('a missing %s is asked once', async (kind, date, text, shown) => {
  expect(await appWithFile(text)).toMatchObject({ questions: [{ kind }], hasEffect: false });
  expect(await shownFrom(text, { answers: { [kind]: date } })).toEqual(shown);
});

describe('text in two columns', () => {
  test.each([
    '1 月 朝会 15 月 クラブ\n2 火 16 火 避難訓練',
    '1(月) 朝会 15(月) クラブ',
    '1日(月) 朝会 15日(月) クラブ\n2日(火) 16日(火) 避難訓練',
    '2/1 朝会 2/15 クラブ\n2/3 節分 2/17',
    '2月の予定 3月の予定\n1日(月) 朝会 3日(水) クラブ',
    '【夏季休業】 【年末年始休業】\n8月11日～16日 12月29日～1月4日',
    '燃やすごみ：毎週月・木曜日 びん：第1水曜日',
    '地区 可燃 地区 可燃\n東町 月 北町 火\n西町 水 南町 木',
  ])('is refused as that where its lines cannot be told apart (%#)', async (text) => {
    const { refusal } = await chooseFile(await startAppWith(), `2027年2月\n${text}`);
    expect(refusal).toBe('twoColumns');
  });

  test.each([
    '1日 朝会 15日 クラブ\n2日 遠足 16日 参観',
    '2/1\t朝会\t2/15\tクラブ\n2/2\t遠足\t2/16\t参観',
    '日 曜 行事 日 曜 行事\n1 月 朝会 15 月 クラブ\n2 火 遠足 16 火 参観',
    '2 月 1 日 朝会 2 月 15 日 クラブ\n2 月 2 日 遠足 2 月 16 日 参観',
  ])('is read where each date has its name (%#)', async (text) => {
    expect(await shownFrom(`2027年2月 行事予定\n${text}`)).toEqual({
      'event 朝会': '02-01',
      'event 遠足': '02-02',
      'event クラブ': '02-15',
      'event 参観': '02-16',
    });
  });
});
