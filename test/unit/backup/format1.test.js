// These files are what the first release wrote. Every later release must open them as they are.
import { readFileSync } from 'node:fs';
import { createSqliteStorage } from '../../../src/device/sqliteStorage.js';
import { openSqlJsDatabase } from '../../fakes/sqliteDatabase.js';
import { deviceSettings, records, settings } from '../../fixtures/format-1/expected.js';
import { belongingsOf, restore, startHousehold, tablesOf } from '../../support/backups.js';
import { startTestApp } from '../../support/testApp.js';

const fixture = (name) => readFileSync(`test/fixtures/format-1/${name}`);

// Close enough to the stored holiday refresh for no new one to be due.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') }));

it('opens a database of format 1', async () => {
  const storage = createSqliteStorage(() => openSqlJsDatabase(fixture('database.sqlite')));
  const data = (await startTestApp({ storage })).store.data();
  expect(tablesOf(data)).toMatchObject(records);
  expect(data.settings).toMatchObject({ ...settings, ...deviceSettings });
});

// The second was unzipped and zipped again with Info-ZIP.
it.each(['backup.zip', 'backup-zipped-again.zip'])('restores %s of format 1', async (name) => {
  const app = await startHousehold('present');
  expect(await restore(app, fixture(name))).toEqual({ restored: true });
  expect(belongingsOf(app)).toMatchObject({
    ...records,
    settings,
    photos: records.photos.map(({ fileName, ...photo }) => ({
      ...photo,
      picture: fixture(`photos/${fileName}`).toString('base64'),
    })),
  });
});
