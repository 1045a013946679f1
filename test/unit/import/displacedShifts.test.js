import fc from 'fast-check';
import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { removeImport } from '../../../src/services/import/imports.js';
import { enterShift } from '../../../src/services/roster/entry.js';
import { range } from '../../../src/utils/collections.js';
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

test('a day that the user took off the rotation is off again once the import is gone', async () => {
  const app = await startWorker(inTurn(1), inTurn(2));
  enterShift(app, '2027-02-01', null);
  const own = weekOf(app);
  await importFile(app, ROSTER);
  await removeFirstImport(app);
  expect(weekOf(app)).toEqual(own);
});

test('a rotation’s day comes back that one edition left blank and the next filled', async () => {
  const app = await startWorker(inTurn(1), inTurn(2));
  const own = weekOf(app);
  await importRow(app, '早番,遅番,,遅番,早番');
  await importRow(app, '早番,遅番,夜勤,遅番,休');
  await removeFirstImport(app);
  expect(weekOf(app)).toEqual(own);
});

test('a shift that an edition gave back is the user’s to erase', async () => {
  const app = await startWorker(byHand('02-01'), byHand('02-02'));
  await importFile(app, ROSTER);
  await importRow(app, '早番,,遅番,夜勤,休');
  expect(weekOf(app)['duty 遅番']).toBe('02-02 02-03');
  enterShift(app, '2027-02-02', null);
  await removeFirstImport(app);
  expect(weekOf(app)).toEqual({ 'duty 早番': '02-01' });
});

test('an edition can go back to the shifts that an older import has', async () => {
  const app = await startWorker(inTurn(1), inTurn(2));
  await importFile(app, ROSTER);
  const first = weekOf(app);
  await importRow(app, '早番,早番,遅番,休,夜勤', { replaces: false });
  const { replaced } = await importFile(app, ROSTER);
  expect(replaced.id).toBe(app.store.data().imports.all()[1].id);
  expect(weekOf(app)).toEqual(first);
});

const LABELS = { early: '早番', late: '遅番' };
const dayOf = (day) => `2027-02-0${day}`;
const shiftsOn = (app, day) => Object.keys(shownBy(app, dayOf(day), dayOf(day)));
const anyEntry = fc.record({
  day: fc.integer({ min: 1, max: 7 }),
  id: fc.constantFrom('early', 'late', null),
});
const anyFile = fc.record({
  first: fc.integer({ min: 1, max: 3 }),
  cells: fc
    .array(fc.constantFrom('早番', '遅番', '夜勤', ''), { minLength: 5, maxLength: 5 })
    .filter((cells) => cells.some(Boolean)),
  choices: fc.constantFrom({}, { replaces: false }),
});

const fileOf = (row, choices = {}) => ({ first: 1, cells: row.split(','), choices });
// Two imports overlap on a day that the user had changed in the rotation.
const HARD_CASES = [
  [
    { day: 2, id: null },
    '遅番,,早番,早番,遅番',
    '早番,遅番,早番,早番,早番',
    '早番,早番,早番,早番,早番',
  ],
  [
    { day: 4, id: 'late' },
    '早番,早番,夜勤,早番,早番',
    '早番,早番,早番,早番,早番',
    '夜勤,,夜勤,,遅番',
  ],
].map(([entry, first, added, corrected]) => [
  [entry],
  [fileOf(first), fileOf(added, { replaces: false }), fileOf(corrected)],
  [],
  -1,
]);

test('after any rosters and editions have come and gone, the user’s shifts are as they left them', async () => {
  const entries = fc.array(anyEntry, { maxLength: 3 });
  const files = fc.array(anyFile, { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      entries,
      files,
      entries,
      fc.constantFrom(0, -1),
      async (earlier, rosters, later, goesFirst) => {
        const app = await startWorker({ ...inTurn(1), length: 3 }, { ...inTurn(2), length: 3 });
        const week = () => range(1, 9).map((day) => shiftsOn(app, day));
        for (const { day, id } of earlier) enterShift(app, dayOf(day), id);
        const own = week();

        for (const { first, cells, choices } of rosters) {
          const days = range(first, first + 4);
          await importFile(
            app,
            `2027年2月 勤務表\n氏名,${days}\n山田,${cells}\n佐藤,休,,,,`,
            choices,
          );
          expect(week().filter((shifts) => shifts.length > 1)).toEqual([]);
        }
        // A shift that a file has for that day too counts as the file's.
        const isInFile = ({ day, id }) =>
          rosters.some(({ first, cells }) => cells[day - first] === LABELS[id]);
        for (const { day, id } of later.filter((entry) => entry.id && !isInFile(entry))) {
          enterShift(app, dayOf(day), id);
          own[day - 1] = [`duty ${LABELS[id]}`];
        }
        const imports = () => app.store.data().imports.all();
        while (imports().length > 0) await removeImport(app, imports().at(goesFirst).id);
        expect(week()).toEqual(own);
      },
    ),
    { numRuns: 60, examples: HARD_CASES },
  );
});
