import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { removeImport } from '../../../src/services/import/imports.js';
import { enterShift } from '../../../src/services/roster/entry.js';
import { importFile, in2027, shownBy, startAppWith } from '../../support/importing.js';
import { aShift } from '../../support/records.js';

const ROSTER =
  '2027年2月 勤務表\n氏名,1,2,3,4,5\n山田,早番,早番,遅番,夜勤,休\n佐藤,夜勤,休,休,早番,遅番';
const byHand = (days) => ({ type: 'dates', dates: in2027(days) });
const inTurn = (day) => ({ type: 'cycle', start: '2027-02-01', length: 2, on: [day], months: [] });

const startWorker = (early, late) =>
  startAppWith({
    rules: [
      aShift({ id: 'early', label: '早番', schedule: scheduleOf([early]) }),
      aShift({ id: 'late', label: '遅番', place: 1, schedule: scheduleOf([late]) }),
    ],
  });
const weekOf = (app) => shownBy(app, '2027-02-01', '2027-02-07');
const removeFirstImport = (app) => removeImport(app, app.store.data().imports.all()[0].id);
const importRow = (app, shifts, choices) =>
  importFile(app, ROSTER.replace('早番,早番,遅番,夜勤,休', shifts), choices);

describe.each([
  ['entered by hand', byHand('02-01 02-03'), byHand('02-02 02-05')],
  ['of a rotation', inTurn(1), inTurn(2)],
])('shifts %s', (_, early, late) => {
  test.each([[['山田']], [['山田', '佐藤']]])('come back once %j is removed', async (people) => {
    const app = await startWorker(early, late);
    const own = weekOf(app);
    for (const area of people) await importFile(app, ROSTER, { area });
    expect(weekOf(app)).not.toEqual(own);
    await removeFirstImport(app);
    expect(weekOf(app)).toEqual(own);
  });

  test('come back on a day that a later edition left blank', async () => {
    const app = await startWorker(early, late);
    const own = weekOf(app);
    await importFile(app, ROSTER);
    await importRow(app, '早番,,遅番,夜勤,休');
    await removeFirstImport(app);
    expect(weekOf(app)).toEqual(own);
  });

  test.each([0, 1])('come back from under two imports, of which %i goes first', async (place) => {
    const app = await startWorker(early, late);
    const own = weekOf(app);
    const imported = [];
    for (const area of ['山田', '佐藤']) {
      await importFile(app, ROSTER, { area, replaces: false });
      imported.push(weekOf(app));
    }
    await removeImport(app, app.store.data().imports.all()[place].id);
    expect(weekOf(app)).toEqual(imported[1 - place]);
    await removeFirstImport(app);
    expect(weekOf(app)).toEqual(own);
  });
});

test('a corrected roster can give a day the rotation’s own shift again', async () => {
  const app = await startWorker(inTurn(1), inTurn(2));
  await importFile(app, ROSTER);
  await importRow(app, '早番,遅番,遅番,夜勤,休');
  expect(weekOf(app)['duty 遅番']).toBe('02-02 02-03 02-06');
});

test('a file’s shift replaces one that the user had put in place of that very shift', async () => {
  const app = await startWorker(inTurn(1), inTurn(2));
  enterShift(app, '2027-02-01', 'late');
  const own = weekOf(app);
  await importFile(app, ROSTER);
  expect(shownBy(app, '2027-02-01', '2027-02-01')).toEqual({ 'duty 早番': '02-01' });
  await removeFirstImport(app);
  expect(weekOf(app)).toEqual(own);
});

test.each([
  ['an edition', (app) => importRow(app, '早番,遅番,休,夜勤,休')],
  ['a removal', removeFirstImport],
])('a rotation that comes back after %s gives no day a second shift', async (_, bringBack) => {
  const app = await startWorker(inTurn(1), inTurn(2));
  await importRow(app, '早番,遅番,休,夜勤,早番');
  enterShift(app, '2027-02-03', 'late');
  await bringBack(app);
  expect(shownBy(app, '2027-02-03', '2027-02-03')).toEqual({ 'duty 遅番': '02-03' });
});

test('a day that the user has set or erased since the import stays so', async () => {
  const app = await startWorker(byHand('02-04 02-05'), byHand('02-02'));
  await importFile(app, ROSTER);
  enterShift(app, '2027-02-04', 'late');
  enterShift(app, '2027-02-05', null);
  await removeFirstImport(app);
  expect(weekOf(app)).toEqual({ 'duty 遅番': '02-02 02-04' });
});

test('a shift of one import does not come back as the user’s own after another', async () => {
  const app = await startAppWith();
  await importFile(app, ROSTER);
  await importFile(app, ROSTER, { area: '佐藤', replaces: false });
  await removeFirstImport(app);
  await removeFirstImport(app);
  expect(weekOf(app)).toEqual({});
});
