import { MAX_ENTRIES, MAX_ENTRY_BYTES } from '../../../src/formats/backup/limits.js';
import { writeBackup } from '../../../src/formats/backup/writeBackup.js';
import { createZipWriter, zipSizeOf } from '../../../src/formats/backup/zipWriter.js';
import { createBackup } from '../../../src/services/backup/backup.js';
import { chooseBackup } from '../../../src/services/backup/restore.js';
import { sweepPhotoFiles } from '../../../src/services/photos/strayPhotoFiles.js';
import { createProgress } from '../../../src/utils/progress.js';
import { createFakeFiles } from '../../fakes/files.js';
import { createFakeStorage } from '../../fakes/storage.js';
import {
  backUp,
  belongingsOf,
  choose,
  failed,
  manyPhotos,
  refused,
  restore,
  startAppWith,
  startHousehold,
} from '../../support/backups.js';
import { restartTestApp, startTestApp } from '../../support/testApp.js';

let app;
let before;
let source;
let backup;

beforeEach(async () => {
  source = await startHousehold('old');
  backup = await backUp(source);
  app = await startHousehold('present');
  before = belongingsOf(app);
});

afterEach(() => jest.restoreAllMocks());

// Awaits `interruption` just before the nth call of a method.
function interrupt(part, method, nth, interruption) {
  const original = part[method];
  const spy = jest.spyOn(part, method).mockImplementation(async (...values) => {
    if (spy.mock.calls.length === nth) await interruption();
    return original(...values);
  });
}

describe('a backup that does not finish', () => {
  function expectNoBackup() {
    expect(app.device.files).toMatchObject({ shared: [], openCount: 0 });
    expect(app.store.data().settings.lastBackupAt).toBeNull();
  }

  it.each([{ freeBytes: 3000 }, { failsToShare: true }])('fails cleanly on %j', async (fault) => {
    Object.assign(app.device.files, fault);
    expect(await createBackup(app)).toEqual(failed('create'));
    expectNoBackup();
  });

  it('is none when the folder picker is closed, and restores once a folder is chosen', async () => {
    expect(await createBackup(app, { toFolder: true })).toEqual({ cancelled: true });
    expectNoBackup();

    app.device.files.folder = new Map();
    const { name } = await createBackup(app, { toFolder: true });
    await restore(source, app.device.files.folder.get(name));
    expect(belongingsOf(source)).toEqual(before);
  });

  it('stops at the photo on which it is cancelled', async () => {
    const controller = new AbortController();
    interrupt(app.device.photoFiles, 'read', 2, () => controller.abort());
    expect(await createBackup(app, {}, controller)).toEqual({ cancelled: true });
    expect(app.device.photoFiles.read).toHaveBeenCalledTimes(2);
    expectNoBackup();
  });

  it('refuses 4 GB of photos before reading any, and still backs up without them', async () => {
    app = await startAppWith({ photos: manyPhotos(128) });
    jest.spyOn(app.device.photoFiles, 'size').mockResolvedValue(2 ** 32 / 128 - 100);
    const read = jest.spyOn(app.device.photoFiles, 'read');

    expect(await createBackup(app)).toEqual(refused('tooManyPhotos'));
    expect(read).not.toHaveBeenCalled();
    expectNoBackup();
    expect((await createBackup(app, { withPhotos: false })).name).toMatch(/-no-photos\.zip$/);
  });
});

describe("the zip's ceilings", () => {
  const photosOf = (count, size) => Array(count).fill({ fileName: 'a.jpg', size });
  // Its first write fails, which shows that the limits were passed.
  const attempt = (contents, photos) =>
    writeBackup(
      { write: () => Promise.reject({ reason: 'begun' }) },
      contents,
      photos,
      createProgress(),
    );

  it.each([
    ['as many entries as fit', 'begun', () => attempt({}, photosOf(MAX_ENTRIES - 1, 1))],
    ['65,535 entries', 'tooManyPhotos', () => attempt({}, photosOf(65_534, 1))],
    ['an oversized photo', 'tooManyPhotos', () => attempt({}, photosOf(1, MAX_ENTRY_BYTES + 1))],
    ['oversized text', 'tooMuchText', () => attempt({ memo: 'a'.repeat(MAX_ENTRY_BYTES) }, [])],
  ])('%s: %s', (_, reason, write) => expect(write()).rejects.toMatchObject({ reason }));

  it('are judged by the exact size of the file', async () => {
    const files = createFakeFiles();
    const file = await files.create('a.zip', 'application/zip');
    const zip = createZipWriter(file, () => {});
    const entries = [
      { name: 'a', size: 0 },
      { name: 'photos/b.jpg', size: 300_000 },
    ];
    for (const { name, size } of entries) await zip.add(name, new Uint8Array(size));
    await zip.end();
    await file.share();
    expect(files.shared[0].bytes.length).toBe(zipSizeOf(entries));
  });
});

describe('a restore that does not finish', () => {
  async function expectNoChange() {
    expect(belongingsOf(app)).toEqual(before);
    expect(belongingsOf(await restartTestApp(app))).toEqual(before);
    expect(app.device.files.openCount).toBe(0);
  }

  it('tells a closed picker from a broken one', async () => {
    expect(await chooseBackup(app)).toEqual({ cancelled: true });
    app.device.files.failsToPick = true;
    expect(await chooseBackup(app)).toEqual(failed('read'));
  });

  it('changes nothing when the check is cancelled', async () => {
    expect(await choose(app, backup, { signal: AbortSignal.abort() })).toEqual({ cancelled: true });
    await expectNoChange();
  });

  it.each([1, 3])('changes nothing when cancelled at photo %i', async (nth) => {
    const controller = new AbortController();
    interrupt(app.device.photoFiles, 'write', nth, () => controller.abort());
    expect(await restore(app, backup, controller)).toEqual({ cancelled: true });
    await expectNoChange();
  });

  it('changes nothing when photos fill the disk', async () => {
    interrupt(app.device.photoFiles, 'write', 2, () => (app.device.photoFiles.isDiskFull = true));
    expect(await restore(app, backup)).toEqual(failed('restore'));
    await expectNoChange();
  });

  it('changes nothing, then or later, when the database refuses', async () => {
    app.device.storage.failsToWrite = true;
    expect(await restore(app, backup)).toEqual(failed('restore'));
    app.device.storage.failsToWrite = false;
    await expectNoChange();
  });

  it.each([
    ['photoFiles', 'write', 1, 'present'],
    ['photoFiles', 'write', 3, 'present'],
    ['storage', 'apply', 1, 'present'],
    ['photoFiles', 'remove', 1, 'restored'],
    ['photoFiles', 'remove', 3, 'restored'],
  ])('killed at %s.%s number %i leaves the %s data whole', async (part, method, nth, survivor) => {
    // A restore removes only the files that the one before it kept.
    if (method === 'remove') await restore(app, backup);
    await new Promise((onKilled) => {
      interrupt(app.device[part], method, nth, () => new Promise(() => onKilled()));
      restore(app, backup);
    });
    app.stop();

    const { storage, photoFiles } = app.device;
    const next = await startTestApp({
      storage: createFakeStorage(Object.values(storage.rows)),
      photoFiles,
    });
    await sweepPhotoFiles(next);
    expect(belongingsOf(next)).toEqual(survivor === 'present' ? before : belongingsOf(source));
  });
});

describe('progress', () => {
  it.each([
    ['a backup', (watcher) => createBackup(app, {}, watcher)],
    ['a check', (watcher) => choose(app, backup, watcher)],
    ['a restore', (watcher) => restore(app, backup, watcher)],
  ])('of %s rises to the end, with a pause to paint after each step', async (_, work) => {
    let clock = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (clock += 100));
    const painted = [];
    await work({ onProgress: (fraction) => setTimeout(() => painted.push(fraction)) });

    expect(new Set(painted).size).toBeGreaterThanOrEqual(3);
    expect(painted).toEqual([...painted].sort());
    expect(painted.at(-1)).toBe(1);
  });
});
