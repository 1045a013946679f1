import { commitImport } from '../../../src/services/import/imports.js';
import { planImport, previewImport } from '../../../src/services/import/preview.js';
import { readPastedText } from '../../../src/services/import/sources.js';
import { addDays } from '../../../src/utils/dates.js';
import { allDay, calendarOf } from '../../support/calendarFiles.js';
import { startAppWith } from '../../support/importing.js';
import { startTestApp } from '../../support/testApp.js';

const LARGE = calendarOf(
  Array.from({ length: 1000 }, (_, index) =>
    allDay(`Meeting ${index % 200}`, addDays('2020-01-01', index)),
  ),
);

async function previewed() {
  const app = await startAppWith();
  const { source } = await readPastedText(app, LARGE);
  return { app, source, ...(await previewImport(app, source)) };
}

test('an import is stored by the time that it says so, and a second tap adds nothing', async () => {
  const { app, preview, choices } = await previewed();
  const results = await Promise.all([0, 1].map(() => commitImport(app, preview, choices)));
  expect(results).toMatchObject([{ plan: { totals: { added: 1000 } } }, {}]);
  app.stop();
  expect((await startTestApp(app.device)).store.data().events.size).toBe(1000);
});

test('a failed write says so, changes nothing, and can be tried again', async () => {
  const { app, preview, choices } = await previewed();
  app.device.storage.failsToWrite = true;
  expect((await commitImport(app, preview, choices)).errors.general.key).toBe('importing.notSaved');
  expect([app.store.data().events.size, app.store.data().imports.size]).toEqual([0, 0]);
  app.device.storage.failsToWrite = false;
  await commitImport(app, preview, choices);
  expect(app.store.data().events.size).toBe(1000);
});

test('many titles make a short preview, and a choice plans only its own title again', async () => {
  const { app, preview, choices, plan } = await previewed();
  const roles = { ...choices.roles, [preview.groups[0].key]: 'holiday' };
  const { items } = (await planImport(app, preview, { ...choices, roles })).plan;
  expect(items.map((item, index) => item.additions === plan.items[index].additions)).toEqual([
    false,
    ...Array(30).fill(true),
  ]);
});

test.each([
  ['reading', ({ app }, watcher) => readPastedText(app, LARGE, watcher)],
  ['planning', ({ app, source }, watcher) => previewImport(app, source, {}, watcher)],
  ['saving', ({ app, preview, choices }, watcher) => commitImport(app, preview, choices, watcher)],
])('slow %s tells its progress, and can be cancelled', async (_, work) => {
  const prepared = await previewed();
  const controller = new AbortController();
  const fractions = [];
  function onProgress(fraction) {
    fractions.push(fraction);
    if (fraction > 0.5) controller.abort();
  }
  jest.useRealTimers();
  let now = Date.now();
  const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 30));
  const result = await work(prepared, { signal: controller.signal, onProgress });
  slowClock.mockRestore();

  expect(result).toEqual({ cancelled: true });
  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(prepared.app.store.data().events.size).toBe(0);
});
