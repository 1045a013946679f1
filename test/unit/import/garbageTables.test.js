import { areaSearch } from '../../../src/formats/tables/areaSearch.js';
import {
  appWithFile,
  importFile,
  moveToDay,
  shownBy,
  shownInFebruary,
} from '../../support/importing.js';

const MONDAYS = '02-01 02-08 02-15 02-22';
const EAST = { 'garbage 可燃ごみ': MONDAYS, 'garbage びん': '02-03 02-17' };
const TABLE = '地名,センター,可燃ごみ,びん\n東町,,月,水1 水3\n西町,西部,火 金,\n';

test.each([
  ['5374’s layout', TABLE],
  ['tabs', TABLE.replaceAll(',', '\t')],
  ['a title, a footnote and empty rows', `ごみ収集日,,,\n\n${TABLE},,,\n※12/31〜1/3は休み`],
  ['a byte-order mark and CRLF', `\uFEFF${TABLE.replaceAll('\n', '\r\n')}`],
  ['empty columns', TABLE.replace(/^.+$/gm, ',$&,,')],
  ['the areas last', 'びん,可燃ごみ,地名\n第1・3水,月,東町\n第2水,火,西町'],
  [
    'columns that are no categories',
    'コード,市名,町名,可燃ごみ,びん,備考,更新日,緯度\n1,月見市,東町,月曜日,第1;第3水曜日,,2026/10/1,35.1\n2,月見市,西町,火曜日,第2水曜日,朝8時,2026/10/2,35.2',
  ],
  [
    'a row for each category',
    '地区,種類,収集曜日\n東町,可燃ごみ,月\n,びん,1・3水\n西町,可燃ごみ,火',
  ],
  ['a column for each area', '種類,東町,西町\n可燃ごみ,毎週月曜,火・金\nびん,第1・3水,第2水'],
  [
    'a column for each weekday',
    '地区,月,火,水,木,金\n東町,可燃ごみ,,びん（第1・3）,,\n西町,,可燃ごみ,,,',
  ],
  [
    'the weeks in a column of their own',
    '町名,可燃ごみ_曜日,びん_週,びん_曜日\n東町,月,1・3,水\n西町,火,2・4,水',
  ],
  ['a header of two rows', '地区,可燃ごみ,資源,\n,,びん,缶\n東町,月,第1・3水,\n西町,火,,第2水'],
  [
    'a row for each date',
    '収集日,地域,分別\n2027/2/1,東町,可燃ごみ\n2027/2/8,東町,可燃ごみ\n2027/2/15,東町,可燃ごみ\n2027/2/22,東町,可燃ごみ\n2027/2/3,東町,びん\n2027/2/17,東町,びん\n2027/2/2,西町,びん',
  ],
  [
    'dates down and areas across, apart by spaces',
    '2027年2月\n日　東町　西町\n1日　可燃ごみ　びん\n3日　びん　－\n8日　可燃ごみ　－\n15日　可燃ごみ　－\n17日　びん　－\n22日　可燃ごみ　－',
  ],
  [
    'dates without years',
    '令和8年度\n地区,可燃ごみ,びん\n東町,"2/1,2/8,2/15,2/22",2月3日、17日\n西町,2/2,2/4',
  ],
])('a table with %s', async (_, text) => {
  const { app, source, problems } = await appWithFile(text, { area: '東町' });
  expect([source.areas.map(({ name }) => name), problems]).toEqual([['東町', '西町'], []]);
  expect(shownInFebruary(app)).toEqual(EAST);
});

test.each([
  [
    'a leaflet',
    '東町の収集日\n可燃ごみ：毎週月曜日\nびん\n第1・3水曜日\n朝8時までに出してください。',
  ],
  ['a leaflet with the days first', '・月曜日　可燃ごみ\nびんは毎月第1・3水曜日です。'],
  ['marks under weekdays', ',月,火,水,木,金\n可燃ごみ,○,,,,\nびん,,,第1・3,,'],
  [
    'months across',
    '2027年\n品目,1月,2月\n可燃ごみ,4・11,1・8・15・22\nびん,6日(水),3日(水) 17日(水)',
  ],
  ['months down', '2026年度\n月,可燃ごみ,びん,回数\n1月,4・11,6,3\n2月,1・8・15・22,3・17,6'],
  [
    'a wall calendar',
    '2027年2月\n日,月,火,水,木,金,土\n31,1,2,3,4,5,6\n缶,可燃ごみ,,びん,,,\n7,8 可燃ごみ,9,10,11,12,13\n14,"15\n可燃ごみ",16,"17\nびん",18,19,20\n21,22 可燃ごみ,23,24,25,26,27\n28,1,2 古紙,3,4,5,6',
  ],
  [
    'marks under categories',
    '日付,可燃ごみ,びん\n2027/2/1,○,\n2027/2/3,,○\n2027/2/8,○,\n2027/2/15,○,\n2027/2/17,,○\n2027/2/22,○,',
  ],
])('one area’s days as %s', async (_, text) => {
  const { app, source, problems } = await appWithFile(text);
  expect([source.areas, problems]).toEqual([[], []]);
  expect(shownInFebruary(app)).toEqual(EAST);
});

test('five categories on five weekdays are not a calendar’s header', async () => {
  const { app } = await appWithFile(
    '地名,可燃,不燃,資源,プラ,古紙\n東町,月,火,水,木,金\n西町,火,水,木,金,土',
  );
  expect(shownInFebruary(app)).toMatchObject({ 'garbage 可燃': MONDAYS });
});

test('a table with depots is of garbage, whatever it calls its categories', async () => {
  const { app } = await appWithFile('校下,センター,青い袋\n東町,東部,月');
  expect(shownInFebruary(app)).toEqual({ 'garbage 青い袋': MONDAYS });
});

test('a faulty cell is named, and the rest of its row is read', async () => {
  const { groups, problems } = await appWithFile(
    '地名,センター,可燃,不燃\n本町,,月 木,隔金20270198,水',
  );
  expect(groups).toMatchObject([{ title: '可燃' }]);
  expect(problems).toEqual([
    { line: 2, title: '不燃', text: '隔金20270198', reason: 'impossibleDate' },
    { line: 2, title: '水', reason: 'noHeading' },
  ]);
});

describe('codes', () => {
  const CODED = '日付,A地区,B地区\n2027/2/1,1,2\n2027/2/2,2,1';
  const NAMED = { 'garbage 可燃ごみ': '02-01', 'garbage 缶': '02-02' };

  test('become nothing until they are named', async () => {
    const { app, questions } = await appWithFile(CODED);
    expect([questions.map(({ title }) => title), shownBy(app)]).toEqual([['1', '2'], {}]);
    await importFile(app, CODED, { answers: { 1: '可燃ごみ', 2: '缶' } });
    expect(shownBy(app)).toEqual(NAMED);
  });

  test('are read by the table’s own key', async () => {
    const { app, questions } = await appWithFile(`${CODED}\n※1：可燃ごみ　2：缶`);
    expect([questions, shownBy(app)]).toEqual([[], NAMED]);
  });
});

test('a fortnight’s week is asked once, and still holds weeks later', async () => {
  const table = '町名,古紙\n東町,隔週木曜';
  const { app } = await appWithFile(table, { answers: { fortnight: '2027-01-14' } });
  expect(shownInFebruary(app)).toEqual({ 'garbage 古紙': '02-11 02-25' });
  moveToDay(app, '2027-02-01');
  expect(await importFile(app, table)).toMatchObject({
    groups: [{ title: '古紙' }],
    hasEffect: false,
  });
});

test.each([
  ['緑が丘3', '緑ヶ丘三丁目'],
  ['みどり', '緑ヶ丘三丁目'],
  ['本町二丁目', '本町１～３・５丁目'],
  ['本町4-12-1', '本町四・十一丁目、三好1・2丁目'],
  ['本町11丁目', '本町四・十一丁目、三好1・2丁目'],
  ['三好2', '本町四・十一丁目、三好1・2丁目'],
  ['栄町3丁目', '栄町'],
])('%s is found in %s alone', (query, name) => {
  const areas = [
    '緑ヶ丘三丁目',
    '本町１～３・５丁目',
    '本町四・十一丁目、三好1・2丁目',
    '栄町',
  ].map((each, index) => ({
    name: each,
    detail: '',
    reading: index === 0 ? 'ミドリガオカ' : '',
  }));
  expect(areaSearch(areas)(query)).toMatchObject([{ name }]);
});
