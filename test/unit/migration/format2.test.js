// These files are what release 1.1.0 wrote. A change that fails here needs a new format.
import { readFileSync } from 'node:fs';
import { createSqliteStorage } from '../../../src/device/sqliteStorage.js';
import { openSqlJsDatabase } from '../../fakes/sqliteDatabase.js';
import records from '../../fixtures/format-2/records.json';
import { restore, tablesOf } from '../../support/backups.js';
import { startTestApp } from '../../support/testApp.js';

const fixture = (name) => readFileSync(`test/fixtures/format-2/${name}`);

it('opens a database of format 2', async () => {
  const storage = createSqliteStorage(() => openSqlJsDatabase(fixture('database.sqlite')));
  expect(tablesOf((await startTestApp({ storage })).store.data())).toMatchObject(records);
});

it('restores a backup of format 2', async () => {
  const app = await startTestApp();
  expect(await restore(app, fixture('backup.zip'))).toEqual({ restored: true });
  expect(tablesOf(app.store.data())).toMatchObject({
    ...records,
    photos: records.photos.map(({ fileName, ...photo }) => ({ ...photo, source: 'backup' })),
    preferences: expect.arrayContaining(records.preferences),
  });
  expect(app.device.photoFiles.files.size).toBe(records.photos.length);
});
