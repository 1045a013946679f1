// These files are what the first release wrote. Every later release must open them as they are.
import { readFileSync } from 'node:fs';
import { createSqliteStorage } from '../../../src/device/sqliteStorage.js';
import { changeSetting } from '../../../src/services/settings.js';
import { openSqlJsDatabase } from '../../fakes/sqliteDatabase.js';
import * as released from '../../fixtures/format-1/expected.js';
import { deviceSettings, records, settings } from '../../fixtures/format-1/upgraded.js';
import { belongingsOf, restore, startHousehold, tablesOf } from '../../support/backups.js';
import { linesInFormat1, linesNow } from '../../support/format1/reading.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

const fixture = (name) => readFileSync(`test/fixtures/format-1/${name}`);

const openFixture = () =>
  startTestApp({
    storage: createSqliteStorage(() => openSqlJsDatabase(fixture('database.sqlite'))),
  });

function writeAndRestart(app) {
  changeSetting(app, 'weekStart', settings.weekStart);
  return restartTestApp(app);
}

// Close enough to the stored holiday refresh for no new one to be due.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') }));

it('opens a database of format 1, also after a write and a restart', async () => {
  const app = await openFixture();
  for (const data of [app.store.data(), (await writeAndRestart(app)).store.data()]) {
    expect(tablesOf(data)).toMatchObject(records);
    expect(data.settings).toMatchObject({ ...settings, ...deviceSettings });
  }
});

it('shows that database’s days, names and reminder times', async () => {
  const span = { from: '2026-10-01', to: '2028-03-31' };
  const preferences = Object.entries(released.settings).map(([name, value]) => ({ name, value }));
  expect(linesNow((await openFixture()).store.data(), span)).toEqual(
    linesInFormat1({ ...released.records, preferences }, span),
  );
});

// The second was unzipped and zipped again with Info-ZIP.
it.each(['backup.zip', 'backup-zipped-again.zip'])('restores %s of format 1', async (name) => {
  const app = await startHousehold('present');
  expect(await restore(app, fixture(name))).toEqual({ restored: true });
  expect(belongingsOf(await writeAndRestart(app))).toMatchObject({
    ...records,
    settings,
    photos: records.photos.map(({ fileName, source, ...photo }) => ({
      ...photo,
      picture: fixture(`photos/${fileName}`).toString('base64'),
    })),
  });
});
