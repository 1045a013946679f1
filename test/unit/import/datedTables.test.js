import { datesBetween } from '../../../src/utils/dates.js';
import { appWithFile, importFile, shownBy, startAppWith } from '../../support/importing.js';

test.each([
  [
    'days across',
    '2027年2月 勤務表\n氏名,1,2,3,4,5,休日数\n,月,火,水,木,金\n山田,早番,夜勤,,,休,1\n佐藤,休,,,早番,,1\n早番人数,1,0,0,1,0',
  ],
  ['people across', '2027年2月\n日,曜,山田,佐藤\n1,月,早番,日\n2,火,夜勤,日\n5,金,休,日'],
  [
    'shifts across',
    '日付,早番,夜勤,休\n2027/2/1,山田,佐藤,\n2027/2/2,,山田・佐藤,\n2027/2/5,,,山田',
  ],
  [
    'a row for each person and day',
    '氏名,勤務日,シフト,開始\n山田,2027/2/1,早番,7:00\n佐藤,2027/2/1,夜勤,16:30\n山田,2027/2/2,夜勤,16:30\n山田,2027/2/5,休,',
  ],
  [
    'a start and an end',
    '件名,開始日時,終了日時\n早番,2027/2/1 7:00,2027/2/1 16:00\n夜勤,2027/2/2 16:30,2027/2/3 9:00\n休,2027/2/5,',
  ],
  ['plain lines', '2月のシフト\n2/1(月) 早番 7:00-16:00\n2/2(火) 夜勤（3階）\n2/5(金) 休'],
])('a roster with %s', async (_, text) => {
  const { app, problems } = await appWithFile(text, { area: '山田' });
  expect([problems, shownBy(app)]).toEqual([
    [],
    { 'duty 早番': '02-01', 'duty 夜勤': '02-02', 'duty 休': '02-05' },
  ]);
  expect(
    app.store
      .data()
      .rules.all()
      .filter(({ shift }) => shift.isOff),
  ).toMatchObject([{ label: '休' }]);
});

test.each([
  [
    'month and day in merged cells',
    '令和9年度 行事予定\n月,日,曜,行事,担当\n4,8,木,始業式,教務\n,,,総会,PTA\n7,21,水,夏季休業,\n1,11,火,始業式,教務',
  ],
  [
    'months across',
    '令和9年度\n,4月,,7月,,1月,\n日,曜,行事,曜,行事,曜,行事\n8,木,"始業式\n総会",木,,土,\n11,日,,日,,火,始業式\n21,水,,水,夏季休業,金,',
  ],
  [
    'two blocks side by side',
    '日付,行事,日付,行事\n2027/4/8,始業式,2027/7/21,夏季休業\n2027/4/8,総会,2028/1/11,始業式',
  ],
  [
    'two columns of events',
    '日付,学校行事,PTA行事\n2027/4/8,始業式,総会\n2027/7/21,夏季休業,\n2028/1/11,始業式,',
  ],
])('a school’s year with %s is events, its holidays too', async (_, text) => {
  const { app, problems } = await appWithFile(text);
  expect([problems, shownBy(app)]).toEqual([
    [],
    { 'event 始業式': '04-08 2028-01-11', 'event 総会': '04-08', 'event 夏季休業': '07-21' },
  ]);
});

test.each([
  [
    'a row for every day',
    '日付,曜日,区分,備考\n2027/2/5,金,出勤,\n2027/2/6,土,出勤,\n2027/2/12,金,休日,計画年休',
  ],
  ['year, month and day', '年,月,日,名称,種別\n2027,2,6,棚卸,出勤日\n2027,2,12,計画年休,休日'],
  ['those and no header', '2027,2,6,振替出勤\n2027,2,12,計画年休'],
  [
    'a column for each office',
    '名称,本社,工場\n計画年休,2027/2/12,2027/2/15\n振替出勤,2027/2/6,2027/2/13',
  ],
])('a company’s calendar with %s', async (_, text) => {
  const { app } = await appWithFile(text);
  expect(shownBy(app)).toEqual({ workday: '02-06', 'holiday 計画年休': '02-12' });
});

test.each([
  '日付,曜日,出勤,退勤\n2027/2/5,金,9:00,17:00\n2027/2/6,土,13:00,21:00\n2027/2/7,日,,',
  '2/5(金) 9:00-17:00\n2/6(土) 13:00-21:00',
])('a roster of hours alone gives a shift for each (%#)', async (text) => {
  const { app } = await appWithFile(text);
  expect(shownBy(app)).toEqual({ 'duty 9:00-17:00': '02-05', 'duty 13:00-21:00': '02-06' });
});

test('a roster that runs over a month’s end goes by its weekdays, or asks', async () => {
  const roster = (weekdays) =>
    `2027年2月度\n名前,27,28,29,30,31,1\n${weekdays}\n山田,早番,,,,,早番`;
  const shown = { 'duty 早番': '01-27 02-01' };
  expect(shownBy((await appWithFile(roster(',水,木,金,土,日,月'))).app)).toEqual(shown);
  expect(await appWithFile(roster(''))).toMatchObject({
    questions: [{ kind: 'month' }],
    hasEffect: false,
  });
  expect(
    shownBy((await appWithFile(roster(''), { answers: { month: '2027-01-27' } })).app),
  ).toEqual(shown);
});

test.each([
  '氏名,8,9,10,12,15,16',
  '氏名,8,9,10,12,15,16\n,月,火,水,金,月,火',
  '曜日,月,火,水,金,月,火\n氏名,8,9,10,12,15,16',
  '氏名,2/8,2/9,2/10,2/12,2/15,2/16\n曜日,月,火,水,金,月,火',
])('a roster may leave out the days when the office is closed (%#)', async (header) => {
  const { app, source, problems } = await appWithFile(
    `2027年2月 勤務表\n${header}\n山田,早番,,,遅番,早番,\n佐藤,遅番,早番,早番,,,`,
  );
  expect(source.areas.map(({ name }) => name)).toEqual(['山田', '佐藤']);
  expect(problems).toEqual([]);
  expect(shownBy(app)).toEqual({ 'duty 早番': '02-08 02-15', 'duty 遅番': '02-12' });
});

test('a roster of working days runs on over Golden Week', async () => {
  const { app } = await appWithFile(
    '2027年5月度\n名前,26,27,28,30,6,7\n,月,火,水,金,木,金\n山田,早番,,,遅番,早番,',
  );
  expect(shownBy(app)).toEqual({ 'duty 早番': '04-26 05-06', 'duty 遅番': '04-30' });
});

test('months of working days may follow each other, each under its weekdays', async () => {
  const { app, source } = await appWithFile(
    [
      '2027年2月,月,水,木,金,土\n氏名,22,24,25,26,27\n山田,早番,,,,遅番\n佐藤,日,日,日,日,日',
      '2027年3月,木,金,土,月,火\n氏名,4,5,6,8,9\n山田,,遅番,,早番,',
    ].join('\n'),
  );
  expect(source.areas.map(({ name }) => name)).toEqual(['山田', '佐藤']);
  expect(shownBy(app)).toEqual({ 'duty 早番': '02-22 03-08', 'duty 遅番': '02-27 03-05' });
});

test('a row of rising numbers under a roster is not taken for its days', async () => {
  const { app } = await appWithFile(
    '2027年2月 勤務表\n氏名,1,2,3,4,5\n佐藤,遅番,,,,\n累計,2,3,4,6,7\n山田,早番,,,,夜勤',
    { area: '山田' },
  );
  expect(shownBy(app)).toEqual({ 'duty 早番': '02-01', 'duty 夜勤': '02-05' });
});

test.each(['02/#/2027', '#.02.2027'])('a roster may have dates like %s across', async (form) => {
  const dates = [13, 14, 15, 16, 17].map((day) => form.replace('#', day));
  const { app } = await appWithFile(`氏名,${dates}\n山田,早番,,,,夜勤\n佐藤,休,早番,,,`);
  expect(shownBy(app)).toEqual({ 'duty 早番': '02-13', 'duty 夜勤': '02-17' });
});

test('a person whose name ends as a total does keeps their row of a roster', async () => {
  const roster =
    '2027年2月 勤務表\n氏名,1,2,3,4,5\n山田 主計,早番,夜勤,,,休\n佐藤,休,,,早番,\n合計,2人,1人,-,1人,1人';
  const { app } = await appWithFile(roster, { area: '山田 主計' });
  expect(shownBy(app)).toEqual({ 'duty 早番': '02-01', 'duty 夜勤': '02-02', 'duty 休': '02-05' });
});

test.each([
  ['Subject,Start Date,Start Time,End Date,End Time', '2027/2/5,10:00 PM,2027/2/6,11:00 AM', 1],
  ['Subject,Start Date,Start Time,End Date,End Time', '2027/2/5,10:00 AM,2027/2/6,5:00 PM', 2],
  ['件名,開始日時,終了日時', '2027/2/5 22:00,2027/2/6 1:00', 1],
  ['件名,開始日時,終了日時', '2027/2/5 22:00,2027/2/7 9:00', 3],
  ['件名,開始日,終了日', '2027/2/5,2027/2/6', 2],
  ['件名,開始日,終了日', '2027-02-05 00:00:00,2027-02-08 00:00:00', 4],
  ['件名,開始日,終了日,開始時刻,終了時刻', '2027/2/5,2027/2/6,22:00,1:00', 1],
  ['件名,開始日,終了日,開始時刻,終了時刻', '2027/2/5,2027/2/6,0:00,18:00', 2],
  ['件名,開始日,終了日,開始時刻,終了時刻', '2027/2/5 0:00,2027/2/7 0:00,9:00,18:00', 3],
  ['件名,開始日時,終了日時', '2027年2月5日 9時半,2027年2月6日 9時', 1],
])('under %s, %s covers %i days, as in a calendar file', async (header, when, days) => {
  const { app } = await appWithFile(`${header}\n送別会,${when}`, { roles: { 送別会: 'event' } });
  expect(app.store.data().events.all()).toMatchObject([{ date: '2027-02-05', days }]);
});

test.each([
  ['開始日,開始時刻,終了日,終了時刻', '2027/2/5,16時30分,2027/2/6,9時00分', '02-05'],
  ['開始日時,終了日時', '2027年2月5日 午前8時,2027年2月6日 午前9時', '02-05'],
  ['開始日,終了日', '2027-02-05T00:00:00,2027-02-07T00:00:00', '02-05 02-06 02-07'],
])('under %s, a shift of %s is worked on %s', async (header, when, days) => {
  const { app } = await appWithFile(`勤務,${header}\n当直,${when}`);
  expect(shownBy(app)).toEqual({ 'duty 当直': days });
});

test('Outlook’s CSV ends an all-day event at the next midnight', async () => {
  const { app } = await appWithFile(
    '件名,開始日,開始時刻,終了日,終了時刻,アラーム日付,場所,内容\n出張予定,2027/2/1,0:00:00,2027/2/3,0:00:00,2027/1/31,大阪,資料',
    { roles: { 出張予定: 'event' } },
  );
  expect(app.store.data().events.all()).toMatchObject([
    { date: '2027-02-01', days: 2, note: '資料' },
  ]);
});

describe('the order of day and month', () => {
  const GOOGLE = 'Subject,Start Date,End Date\nTrip,06/07/2027,06/08/2027';

  test('is settled by any one date of the file', async () => {
    const { app, questions } = await appWithFile(`${GOOGLE}\nExam,05/30/2027,`);
    expect([questions, shownBy(app)]).toEqual([
      [],
      { 'event Exam': '05-30', 'event Trip': '06-07 06-08' },
    ]);
  });

  test('is otherwise asked', async () => {
    expect(shownBy((await appWithFile(GOOGLE)).app)).toEqual({});
    const { app } = await appWithFile(GOOGLE, { answers: { order: '2027-06-07' } });
    expect(shownBy(app)).toEqual({ 'event Trip': '06-07 06-08' });
  });
});

const february = (rowOf) => datesBetween('2027-02-01', '2027-02-28').map(rowOf).join('\n');

test.each([
  ['bare dates', '2027/8/13\n2027/8/16'],
  ['the weather', '日付,最高気温,天気\n2027/1/1,10.2,晴\n2027/1/2,8.1,雨'],
  ['shopping', '日付,品目,金額\n2027/1/4,電池,300\n2027/1/5,牛乳,200\n2027/1/6,パン,150'],
  ['national holidays', '国民の祝日・休日月日,国民の祝日・休日名称\n2027/1/11,成人の日'],
  [
    'a flag for every day',
    `日付,休日フラグ\n${february((date, index) => `${date},${Number(index % 7 > 4)}`)}`,
  ],
  ['every day under a heading of holidays', `休日カレンダー\n${february(String)}`],
])('%s become nothing until the user says what they are', async (_, text) => {
  const { items, hasEffect } = await appWithFile(text);
  expect([new Set(items.map(({ role }) => role)), hasEffect]).toEqual([new Set([null]), false]);
});

test('any title of any source can be given another role', async () => {
  const { app } = await appWithFile('地名,可燃ごみ\n東町,20270201 20270208', {
    roles: { 可燃ごみ: 'holiday' },
  });
  expect(shownBy(app)).toEqual({ 'holiday 可燃ごみ': '02-01 02-08' });
});

test.each([
  ['注射', 'Subject,Start Date,End Date', '02/16/2027,02/18/2027', '02-16 02-17 02-18'],
  ['#1 match', 'Subject,Start Date,End Date', '02/16/2027,02/18/2027', '02-16 02-17 02-18'],
  ['注文会', '行事,年,月,日', '2027,2,16', '02-16'],
  ['Notebook fair', 'Event,Year,Month,Day', '2027,2,16', '02-16'],
])('a row that begins with %s is no footnote', async (title, header, dates, days) => {
  const app = await startAppWith();
  await importFile(app, `${header}\n遠足,${dates}\n${title},${dates}`);
  expect(shownBy(app)).toEqual({ 'event 遠足': days, [`event ${title}`]: days });
});
