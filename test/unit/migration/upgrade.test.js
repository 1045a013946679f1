import fc from 'fast-check';
import { changeSetting } from '../../../src/services/settings.js';
import { put } from '../../../src/store/changes.js';
import { readHeader, toRow } from '../../../src/store/rows.js';
import { FORMAT, TABLES } from '../../../src/store/schemas/index.js';
import { createFakeStorage } from '../../fakes/storage.js';
import { records } from '../../fixtures/format-1/expected.js';
import { backUp, restore, tablesOf } from '../../support/backups.js';
import { anyHousehold, format1Rows } from '../../support/format1/households.js';
import { linesInFormat1, linesNow } from '../../support/format1/reading.js';
import { SPAN } from '../../support/scheduleArbitraries.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

const [rule] = records.rules;
const storageOf = (contents = records) => createFakeStorage(format1Rows(contents));
const statusOf = (app) => app.store.getState().status;
const idsIn = (table) => table.all().map(({ id }) => id);

afterEach(() => jest.restoreAllMocks());

test('any household keeps its days, names, reminder times and photos', () =>
  fc.assert(
    fc.asyncProperty(anyHousehold, async (household) => {
      const app = await startTestApp({ storage: storageOf(household) });
      changeSetting(app, 'theme', 'dark');
      const restarted = await restartTestApp(app);
      const data = restarted.store.data();
      restarted.stop();
      expect(linesNow(data, SPAN)).toEqual(linesInFormat1(household, SPAN));
      expect(tablesOf(data)).toMatchObject({ photos: household.photos, setAside: [] });
    }),
    { numRuns: 40 },
  ));

test('the upgrade is one transaction, done once, before two tabs are ready', async () => {
  const storage = storageOf();
  const tabs = await Promise.all([startTestApp({ storage }), startTestApp({ storage })]);
  expect(storage.batches.map((batch) => readHeader(batch).format)).toEqual([FORMAT]);
  expect(tabs.map(({ store }) => store.data().rules.size)).toEqual([2, 2]);
});

test('with no room to write, the old format stays whole until a later try', async () => {
  const storage = Object.assign(storageOf(), { failsToWrite: true });
  const app = await startTestApp({ storage });
  expect(statusOf(app)).toBe('notUpgraded');
  expect(Object.values(storage.rows)).toEqual(format1Rows(records));

  storage.failsToWrite = false;
  await app.start();
  expect(idsIn(app.store.data().todos).sort()).toEqual(['todo-1', 'todo-2']);
});

test('if a valid row would not fit its new schema, nothing is written and it is reported', async () => {
  jest.replaceProperty(TABLES.rules, 'schema', TABLES.todos.schema);
  const storage = storageOf();
  const app = await startTestApp({ storage });
  expect(statusOf(app)).toBe('notUpgraded');
  expect(storage.batches).toEqual([]);
  expect(app.device.errorReporter.sent).toHaveLength(1);
});

test('rows set aside get another try, and those that fail or have no room block nothing', async () => {
  const aside = (id, kind, record) => ({ id, kind, key: record.id, text: JSON.stringify(record) });
  const photo = (id) => ({ ...records.photos[0], id, fileName: `${id}.jpg` });
  const storage = storageOf({
    rules: [rule],
    photos: ['a', 'b', 'c'].map(photo),
    todos: [{ id: 'damaged' }],
    setAside: [
      aside('sound', 'rules', { ...rule, id: 'back' }),
      aside('replaced since', 'rules', { ...rule, label: 'Older' }),
      aside('fourth', 'photos', photo('d')),
      aside('unknown', 'medicines', { id: 'a' }),
    ],
  });
  const data = (await restartTestApp(await startTestApp({ storage }))).store.data();
  expect(data.rules.all().map(({ label }) => label)).toEqual([rule.label, rule.label]);
  expect(idsIn(data.setAside).sort()).toEqual([
    'fourth',
    'replaced since',
    expect.stringMatching(/^todos\/damaged/),
    'unknown',
  ]);
});

// A tab that was asleep through the upgrade can still write in the old format.
test.each([
  ['its own header', (rows) => rows],
  ['the new header', (rows) => rows.slice(0, -1)],
])('a late row of format 1 under %s joins the upgraded ones', async (_, rowsThatStand) => {
  const app = await startTestApp({ storage: storageOf() });
  await app.device.storage.apply(rowsThatStand(format1Rows({ rules: [{ ...rule, id: 'late' }] })));
  const { rules, ...others } = tablesOf((await restartTestApp(app)).store.data());
  expect(rules.map(({ id }) => id)).toEqual(['late', 'rule-1', 'rule-2']);
  expect(tablesOf(app.store.data())).toMatchObject(others);
});

test('a setting from a later release of this format survives a restart and a backup', async () => {
  const unknown = { name: 'addedLater', value: { on: true } };
  const storage = createFakeStorage([toRow(put('preferences', unknown))]);
  const app = await restartTestApp(await startTestApp({ storage }));
  const other = await startTestApp();
  await restore(other, await backUp(app));
  expect(other.store.data().preferences.get('addedLater')).toEqual(unknown);
  expect(other.store.data().setAside.size).toBe(0);
});
