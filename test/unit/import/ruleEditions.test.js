import fc from 'fast-check';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { translatorFor } from '../../../src/i18n/index.js';
import { importsByAge, removeImport } from '../../../src/services/import/imports.js';
import { draftOfRule } from '../../../src/services/rules/ruleDrafts.js';
import {
  deleteRule,
  endRule,
  saveRule,
  toggleRuleDate,
} from '../../../src/services/rules/rules.js';
import { put } from '../../../src/store/changes.js';
import { datesBetween } from '../../../src/utils/dates.js';
import { allDay, calendarOf } from '../../support/calendarFiles.js';
import {
  appWithFile,
  daysShowing,
  importFile,
  in2027,
  moveToDay,
  shownBy,
  startAppWith,
} from '../../support/importing.js';
import { aRota, aRule, aShift, weekly } from '../../support/records.js';

const BURNABLE = '燃えるごみ';
const table = (cell, category = BURNABLE) => `地名,センター,${category}\n本町,,${cell}`;
const list = (title, dates) => dates.map((date) => `${date},${title}\n`).join('');
const rulesOf = (app) => app.store.data().rules.all();
const inJanuary = (app, title = BURNABLE) => daysShowing(app, title, '2027-01-01', '2027-01-20');
const removeLatest = (app) =>
  removeImport(app, importsByAge(app.store.data(), translatorFor('en'))[0].id);

const MIXED_CALENDAR = calendarOf([
  allDay(BURNABLE, '2026-12-07', 'RRULE:FREQ=WEEKLY', 'EXDATE:20270111', 'RDATE:20270112'),
  allDay('早番', '2027-01-05'),
  allDay('夏季休暇', '2027-08-13', 'DURATION:P3D'),
  allDay('Yoga', '2026-12-02', 'UID:yoga', 'RRULE:FREQ=WEEKLY'),
]);

test.each([
  ['a table', table('月 木')],
  ['a table of dates', table('20261228 20270111 20270301')],
  ['a calendar', MIXED_CALENDAR],
])('%s adds nothing a second time, even weeks later, and can be removed whole', async (_, file) => {
  const { app } = await appWithFile(file);
  expect(
    rulesOf(app)
      .map((rule) => saveRule(app, draftOfRule(rule, '2027-01-07')).errors)
      .filter(Boolean),
  ).toEqual([]);
  app.store.commit(rulesOf(app).map((rule) => put('rules', { ...rule, label: 'Mine' })));
  expect((await importFile(app, file)).hasEffect).toBe(false);
  moveToDay(app, '2027-02-10');
  expect((await importFile(app, file)).hasEffect).toBe(false);

  const shown = shownBy(app);
  const { undo } = await removeLatest(app);
  expect([rulesOf(app), shownBy(app), app.store.data().imports.size]).toEqual([[], {}, 0]);
  undo();
  expect(shownBy(app)).toEqual(shown);
});

test('new weekdays apply from today or a chosen day, and keep the user’s skip and reminder', async () => {
  const { app } = await appWithFile(table('月 金'));
  const [{ id, notify }] = rulesOf(app);
  toggleRuleDate(app, id, '2027-01-15');

  const { listed, undo } = await importFile(app, table('火 金'));
  expect(inJanuary(app)).toEqual(in2027('01-01 01-04 01-08 01-12 01-19'));
  expect(rulesOf(app)).toMatchObject([{ id, notify }]);
  expect(listed.map(({ type, dates }) => [type, dates[0]])).toEqual([
    ['removed', '2027-01-11'],
    ['added', '2027-01-12'],
  ]);
  undo();
  await importFile(app, table('火 金'), { span: { from: '2027-01-15', to: null } });
  expect(inJanuary(app)).toEqual(in2027('01-01 01-04 01-08 01-11 01-19'));
});

test.each([
  ['2027-01-08', { 'garbage 可燃': '01-05' }, 2],
  ['2027-06-01', { 'garbage 可燃': '01-04', 'garbage 缶': '01-06' }, 3],
])('another area on %s replaces the first', async (today, past, ruleCount) => {
  const town = '地名,可燃,缶,古紙\n東町,月,水,\n西町,火,,木';
  const { app } = await appWithFile(town);
  moveToDay(app, today);
  await importFile(app, town, { area: '西町' });
  expect(shownBy(app, '2027-06-07', '2027-06-13')).toEqual({
    'garbage 可燃': '06-08',
    'garbage 古紙': '06-10',
  });
  expect([shownBy(app, '2027-01-04', '2027-01-06'), rulesOf(app).length]).toEqual([
    past,
    ruleCount,
  ]);
});

test('next year’s file is added, though it begins with part of December', async () => {
  const last = in2027('11-29 12-06 12-13 12-20 12-27');
  const next = ['2027-12-13', '2028-01-10', '2028-01-17', '2028-01-24'];
  const { app } = await appWithFile(list(BURNABLE, last));
  moveToDay(app, '2027-11-20');
  expect((await importFile(app, list(BURNABLE, next))).choices.replaces).toBe(false);
  expect(daysShowing(app, BURNABLE, '2027-01-01', '2028-12-31')).toEqual([
    ...last,
    ...next.slice(1),
  ]);
  expect((await importFile(app, list(BURNABLE, last))).hasEffect).toBe(false);
  await removeLatest(app);
  expect(daysShowing(app, BURNABLE, '2027-01-01', '2028-12-31')).toEqual(last);
});

test('a town’s second table, of other categories, goes beside its first', async () => {
  const { app } = await appWithFile('地名,可燃\n東町,月\n西町,火');
  await importFile(app, '地名,粗大ごみ\n東町,第1水\n西町,第2水');
  expect(shownBy(app, '2027-02-01', '2027-02-07')).toEqual({
    'garbage 可燃': '02-01',
    'garbage 粗大ごみ': '02-03',
  });
});

test('a past shift goes when the file cancels it, though no other is as early', async () => {
  const shifts = (...first) =>
    calendarOf([allDay('夜勤', '2027-01-02', ...first), allDay('夜勤', '2027-01-09')]);
  const { app } = await appWithFile(shifts());
  await importFile(app, shifts('STATUS:CANCELLED'));
  expect(shownBy(app)).toEqual({ 'duty 夜勤': '01-09' });
});

describe('a shift that is sent again under its UID', () => {
  const shifts = (rows, ...lines) =>
    calendarOf(
      rows
        .map((row) => row.split(' '))
        .map(([uid, date, title]) => allDay(title, `2027-${date}`, `UID:${uid}`, ...lines)),
    );
  const ROSTER = shifts(['1 02-01 夜勤', '2 02-10 夜勤']);

  test('leaves its old day each time, and the others stay', async () => {
    const { app } = await appWithFile(ROSTER);
    const { listed, totals } = await importFile(app, shifts(['1 02-05 夜勤']));
    expect([listed, totals]).toMatchObject([
      [
        { type: 'removed', dates: ['2027-02-01'] },
        { type: 'added', dates: ['2027-02-05'] },
      ],
      { added: 0, updated: 1, removed: 0 },
    ]);
    await importFile(app, shifts(['1 04-20 早番'], 'SEQUENCE:1'));
    expect(shownBy(app)).toEqual({ 'duty 夜勤': '02-10', 'duty 早番': '04-20' });
    await importFile(app, shifts(['1 02-01 夜勤'], 'SEQUENCE:2'));
    expect(shownBy(app)).toEqual({ 'duty 夜勤': '02-01 02-10' });
  });

  test('is not one of the next roster, which is numbered the same', async () => {
    const { app } = await appWithFile(ROSTER);
    await importFile(app, shifts(['1 02-15 夜勤', '2 02-24 夜勤'], 'SEQUENCE:1'));
    expect(shownBy(app)).toEqual({ 'duty 夜勤': '02-01 02-10 02-15 02-24' });
  });
});

test('one category’s new day leaves the other categories of its table', async () => {
  const { app } = await appWithFile('地名,可燃,缶\n東町,月,水\n西町,火,金');
  await importFile(app, '缶：毎週木曜日', { name: 'leaflet.txt' });
  expect(shownBy(app, '2027-02-01', '2027-02-07')).toEqual({
    'garbage 可燃': '02-01',
    'garbage 缶': '02-04',
  });
  expect(app.store.data().imports.all()).toMatchObject([{ area: '東町', rules: [{}, {}] }]);
});

test.each([
  [
    '夜勤',
    calendarOf([['SUMMARY:夜勤 0:30-9:00', 'DTSTART:20270110T153000Z', 'STATUS:CANCELLED']]),
  ],
  [BURNABLE, `2027/1/11 ${BURNABLE}（収集なし）`],
])('a file that only calls off a day of %s takes that day', async (title, file) => {
  const { app } = await appWithFile(list(title, in2027('01-04 01-11 01-18')));
  const { listed } = await importFile(app, file, { name: 'notice' });
  expect(listed).toEqual([{ type: 'removed', title, dates: ['2027-01-11'] }]);
  expect([inJanuary(app, title), app.store.data().imports.size]).toEqual([
    in2027('01-04 01-18'),
    1,
  ]);
  expect((await importFile(app, file)).hasEffect).toBe(false);
});

test('a rule that the user ended begins again with all the days of a new table', async () => {
  const { app } = await appWithFile(table('月 金'));
  endRule(app, rulesOf(app)[0].id);
  await importFile(app, table('火 金'));
  expect(inJanuary(app)).toEqual(in2027('01-01 01-04 01-08 01-12 01-15 01-19'));
});

test('a corrected month leaves the other months of its year', async () => {
  const mondays = datesBetween('2027-01-04', '2027-12-27').filter((_, index) => index % 7 === 0);
  const june = in2027('06-08 06-15 06-22');
  const { app } = await appWithFile(list(BURNABLE, mondays));
  await importFile(app, list(BURNABLE, june));
  expect(daysShowing(app, BURNABLE)).toEqual(
    [...mondays.filter((date) => !date.includes('-06-')), ...june].sort(),
  );
});

describe('beside the user’s own rule', () => {
  const mine = aRule({
    label: BURNABLE,
    schedule: scheduleOf([weekly(1)], { onHolidays: 'skip' }),
  });

  // The 11th is Coming of Age Day.
  test.each([
    ['火', {}, '01-04 01-12 01-19'],
    ['火', { replaces: false }, '01-04 01-12 01-18 01-19'],
    ['20270109 20270111 20270119', {}, '01-04 01-09 01-11 01-19'],
    ['20270109 20271230', {}, '01-04 01-09 01-18'],
  ])('%s with %j gives %s, and removing it gives the rule back', async (cell, choices, days) => {
    const app = await startAppWith({ rules: [mine] });
    await importFile(app, table(cell, '可燃ごみ'), choices);
    expect(inJanuary(app)).toEqual(in2027(days));
    await removeLatest(app);
    expect(rulesOf(app)).toEqual([mine]);
  });

  test('another kind of paper and a rota of the same name are left alone', async () => {
    const rules = [aRule({ garbageType: 'paper', label: '新聞' }), aRota({ label: '掃除当番' })];
    const app = await startAppWith({ rules });
    await importFile(app, table('水,金', '雑誌,掃除当番'));
    expect(rulesOf(app)).toHaveLength(4);
    expect(rulesOf(app)).toEqual(expect.arrayContaining(rules));
  });

  test('a shift of their roster gives up its day, and the preview says so', async () => {
    const schedule = scheduleOf([{ type: 'dates', dates: in2027('02-01 02-02') }]);
    const app = await startAppWith({ rules: [aShift({ label: '日勤', schedule })] });
    const { listed } = await importFile(app, '2027/2/2,夜勤');
    expect(shownBy(app)).toEqual({ 'duty 日勤': '02-01', 'duty 夜勤': '02-02' });
    expect(listed).toMatchObject([{ type: 'removed', title: '日勤', dates: ['2027-02-02'] }]);
  });
});

test('a rule that the user deleted comes back only when asked for', async () => {
  const { app } = await appWithFile(table('月'));
  deleteRule(app, rulesOf(app)[0].id);
  expect((await importFile(app, table('月'))).items).toMatchObject([{ deleted: 1, added: 0 }]);
  await importFile(app, table('月'), { restores: true });
  expect(inJanuary(app)).toEqual(in2027('01-04 01-11 01-18'));
});

test('after any editions, a day is as the file last changed it or as the user last set it', () => {
  const month = datesBetween('2027-02-02', '2027-02-12');
  const steps = fc.array(fc.oneof(fc.subarray(month), fc.constantFrom(...month)), { maxLength: 8 });
  const edition = (dates) => list('夜勤', ['2027-02-01', ...dates]);
  return fc.assert(
    fc.asyncProperty(steps, async (chosen) => {
      const { app } = await appWithFile(edition([]));
      const isOn = new Map();
      let given = [];
      for (const step of chosen) {
        if (Array.isArray(step)) {
          await importFile(app, edition(step), { replaces: true });
          for (const date of month)
            if (given.includes(date) !== step.includes(date)) isOn.set(date, step.includes(date));
          given = app.store.data().imports.all()[0].rules[0].given.periods[0].patterns[0].dates;
        } else {
          toggleRuleDate(app, rulesOf(app)[0].id, step);
          isOn.set(step, !isOn.get(step));
        }
      }
      expect(daysShowing(app, '夜勤', month[0])).toEqual(month.filter((date) => isOn.get(date)));
    }),
    { numRuns: 20 },
  );
});
