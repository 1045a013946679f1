import { dutyNamedBy } from '../../../src/formats/titles/dutyNames.js';
import { garbageTypeOf, namesGarbage } from '../../../src/formats/titles/garbageNames.js';
import { allDay, calendarOf } from '../../support/calendarFiles.js';
import {
  appWithFile,
  importFile,
  shownBy,
  shownInFebruary,
  startAppWith,
} from '../../support/importing.js';
import { anEvent, anEventType, aRule } from '../../support/records.js';

// One title for each day from 1 February.
const daily = (...titles) =>
  calendarOf(titles.map((title, index) => allDay(title, `2027-02-0${index + 1}`)));

test.each([
  ['燃やせるゴミ', 'burnable'],
  ['🔥燃やすしかないごみ', 'burnable'],
  ['燃やさないごみ', 'nonBurnable'],
  ['Non-burnable', 'nonBurnable'],
  ['せともの・ガラスくず', 'nonBurnable'],
  ['埋立ごみ', 'landfill'],
  ['ﾍﾟｯﾄﾎﾞﾄﾙ', 'plasticBottles'],
  ['Plastic bottles', 'plasticBottles'],
  ['製品プラスチック・発泡スチロール', 'plasticPackaging'],
  ['空きカン・空きビン', 'cans'],
  ['茶色のびん・缶の日', 'glassBottles'],
  ['スプレー缶、体温計など', 'hazardous'],
  ['段ボール', 'cardboard'],
  ['資源物1類', 'recyclables'],
  ['ごみ収集：プラスチック', 'plasticPackaging'],
  ['集団資源回収', 'recyclables'],
  ['廃食用油', 'other'],
])('%s is garbage of the type %s', (name, type) => {
  expect([namesGarbage(name), garbageTypeOf(name)]).toEqual([true, type]);
});

test.each([
  'ゴミ拾い',
  '缶詰を買う',
  'プラネタリウム',
  'Paper deadline',
  '粗大ごみの申し込み',
  'ペット',
  '日',
])('%s is not garbage', (title) => {
  expect(namesGarbage(title)).toBe(false);
});

test.each([
  ['【夜勤】3階', '夜勤'],
  ['🌙夜勤 16時半〜翌9時', '夜勤'],
  ['2月1日(月) 早番', '早番'],
  ['シフト：遅番 13-22', '遅番'],
  ['早番A', '早番A'],
  ['夜勤明け', '夜勤明け'],
  ['Night shift (overtime)', 'Night shift'],
  ['掃除当番（山田）', '掃除当番(山田)'],
  ['シフト希望の提出', null],
  ['Duty free shopping', null],
])('%s names the duty %s', (title, duty) => {
  expect(dutyNamedBy(title)).toBe(duty);
});

test.each([
  [['🗑️ びん・缶', 'びん・缶（振替）'], { 'garbage びん・缶': '02-01 02-02' }],
  [
    ['資源（びん）', '資源（缶）'],
    { 'garbage 資源（びん）': '02-01', 'garbage 資源（缶）': '02-02' },
  ],
  [
    ['古紙 8:30まで', '古紙 ※雨天中止', '古紙（雨天時は回収なし）', '古紙（休日収集）'],
    { 'garbage 古紙': '02-01 02-02 02-03 02-04' },
  ],
  [['可燃', '可燃・びん・缶'], { 'garbage 可燃': '02-01 02-02', 'garbage びん・缶': '02-02' }],
  [
    ['可燃 / 缶', '可燃 / 古紙'],
    { 'garbage 可燃': '02-01 02-02', 'garbage 缶': '02-01', 'garbage 古紙': '02-02' },
  ],
  [
    ['燃えるゴミの日', '燃えるごみ', '燃えるごみはお休み'],
    { 'garbage 燃えるゴミの日': '02-01 02-02' },
  ],
  [
    ['ごみ当番', '創立記念日', 'Dentist\\, 3 pm', '出勤'],
    {
      'duty ごみ当番': '02-01',
      'holiday 創立記念日': '02-02',
      'event Dentist, 3 pm': '02-03',
      'event 出勤': '02-04',
    },
  ],
])('the titles %j', async (titles, shown) => {
  const { app } = await appWithFile(daily(...titles));
  expect(shownBy(app)).toEqual(shown);
  expect(app.store.data().eventTypes.size).toBe(0);
});

test('“no collection” takes its day off a repeat', async () => {
  const { app } = await appWithFile(
    calendarOf([
      ...['可燃ごみ', '缶'].map((title) => allDay(title, '2027-02-01', 'RRULE:FREQ=WEEKLY')),
      allDay('缶（収集なし）', '2027-02-08'),
      allDay('ごみの収集はありません', '2027-02-14', 'DURATION:P3D'),
    ]),
  );
  expect(shownInFebruary(app)).toEqual({
    'garbage 可燃ごみ': '02-01 02-08 02-22',
    'garbage 缶': '02-01 02-22',
  });
});

test('a joined title adds no second burnable marker beside the user’s rule', async () => {
  const app = await startAppWith({ rules: [aRule()] });
  await importFile(app, daily('可燃', '缶', '缶', '可燃、古紙'));
  const burnable = app.store
    .data()
    .rules.all()
    .filter(({ garbageType }) => garbageType === 'burnable');
  expect(burnable).toHaveLength(1);
});

test('events go into the user’s type of that name, beside those entered by hand', async () => {
  const type = anEventType();
  const app = await startAppWith({
    eventTypes: [type],
    events: [anEvent({ typeId: type.id, date: '2027-02-01' })],
  });
  await importFile(app, daily('Hospital', 'Hospital'));
  expect(app.store.data().events.all()).toMatchObject([{ typeId: type.id }, { typeId: type.id }]);
});
