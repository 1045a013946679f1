import fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { createBackup } from '../../../src/services/backup/backup.js';
import { TABLES } from '../../../src/store/schemas/index.js';
import {
  backUp,
  belongingsOf,
  choose,
  edited,
  manyPhotos,
  noise,
  restore,
  startAppWith,
  startHousehold,
} from '../../support/backups.js';
import { anyText, everyKind } from '../../support/everyKind.js';
import { anEvent } from '../../support/records.js';
import { anySchedule } from '../../support/scheduleArbitraries.js';
import { restartTestApp } from '../../support/testApp.js';

const RESTORED = { restored: true };
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x07\x08', 'PK\x01\x02', 'PK\x05\x06'];

const anyPicture = fc
  .array(fc.oneof(fc.uint8Array({ size: 'medium' }), fc.constantFrom(...ZIP_SIGNATURES)))
  .map((parts) => Buffer.concat(parts.map((part) => Buffer.from(part))));

describe('backup, then restore', () => {
  it('is tried on every kind of record', () => {
    expect(Object.keys(everyKind({})).sort()).toEqual(Object.keys(TABLES).sort());
  });

  it('is the identity, whatever the text and the photo bytes', () =>
    fc.assert(
      fc.asyncProperty(
        anyText,
        anySchedule,
        fc.array(anyPicture),
        async (text, schedule, pictures) => {
          const contents = everyKind({ text, schedule, photoCount: pictures.length });
          const source = await startAppWith(contents, (_, index) => pictures[index]);
          const target = await startHousehold('present');

          expect(await restore(target, await backUp(source))).toEqual(RESTORED);
          expect(belongingsOf(await restartTestApp(target))).toEqual(belongingsOf(source));
        },
      ),
      { numRuns: 40 },
    ));

  it('keeps photos and memos that span many pieces', async () => {
    const body = Buffer.from(noise(300_000)).toString('base64');
    const source = await startAppWith(
      {
        photos: manyPhotos(2),
        memos: [{ index: 0, title: '', body, updatedAt: '2027-01-01T00:00:00.000Z' }],
      },
      (_, index) => noise(512 * 1024 + index),
    );
    const target = await startAppWith({});
    await restore(target, await backUp(source));
    expect(belongingsOf(target)).toEqual(belongingsOf(source));
  });

  it('leaves no second copy of a photo on the device that made the backup', async () => {
    const app = await startHousehold('own');
    const before = belongingsOf(app);
    expect(await restore(app, await backUp(app))).toEqual(RESTORED);
    expect(belongingsOf(app)).toEqual(before);
    expect(app.device.files.openCount).toBe(0);
  });

  it('carries an event whose type was set aside, and keeps what was set aside here', async () => {
    const setAside = (key) => [{ id: key, kind: 'eventTypes', key, text: '{"na' }];
    const events = [anEvent({ typeId: 'there' })];
    const source = await startAppWith({ events, setAside: setAside('there') });
    const target = await startAppWith({ setAside: setAside('here') });
    await restore(target, await backUp(source));
    expect(belongingsOf(target)).toMatchObject({
      events,
      setAside: [{ key: 'here' }, { key: 'there' }],
    });
  });

  it('reads a backup that was unzipped and zipped again inside a folder', async () => {
    const source = await startHousehold('old');
    const entries = unzipSync(await backUp(source));
    const fromMac = zipSync({ 控え: entries, '__MACOSX/控え/._tsukimekuri.json': noise(50) });
    const fromWindows = zipSync(
      Object.fromEntries(
        Object.entries(entries).map(([name, bytes]) => [name.replace('/', '\\'), bytes]),
      ),
    );
    for (const bytes of [fromMac, fromWindows]) {
      const target = await startAppWith({});
      expect(await restore(target, bytes)).toEqual(RESTORED);
      expect(belongingsOf(target)).toEqual(belongingsOf(source));
    }
  });
});

describe('the file', () => {
  it('is an ordinary zip, named by its time, with photos named by their day', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-07T10:05:00+09:00') });
    const app = await startAppWith({ photos: manyPhotos(4) });
    const entries = unzipSync(await backUp(app));

    expect(app.device.files.shared).toMatchObject([
      { name: 'tsukimekuri-2027-01-07-1005.zip', mimeType: 'application/zip' },
    ]);
    expect(Object.keys(entries).sort()).toEqual([
      'photos/2020-01-01_1.jpg',
      'photos/2020-01-01_2.jpg',
      'photos/2020-01-01_3.jpg',
      'photos/2020-01-02_1.jpg',
      'tsukimekuri.json',
    ]);
    expect(JSON.parse(strFromU8(entries['tsukimekuri.json']))).toMatchObject({
      app: 'tsukimekuri',
      format: 2,
      createdAt: '2027-01-07T01:05:00.000Z',
    });
    expect(app.store.data().settings.lastBackupAt).toBe('2027-01-07T01:05:00.000Z');
  });

  it('changes nothing by being chosen', async () => {
    const app = await startHousehold('present');
    const before = belongingsOf(app);
    const { backup } = await choose(app, await backUp(await startHousehold('old')));
    expect(backup.contents.records.todos).toMatchObject([{ text: 'old' }]);
    expect(belongingsOf(app)).toEqual(before);
  });
});

describe('photos that a backup lacks', () => {
  it('stay on the device when it was made without photos', async () => {
    const bytes = await backUp(await startHousehold('old'), { withPhotos: false });
    const app = await startHousehold('present');
    const { photos } = belongingsOf(app);
    await restore(app, bytes);

    expect(Object.keys(unzipSync(bytes))).toEqual(['tsukimekuri.json']);
    expect(belongingsOf(app)).toMatchObject({ todos: [{ text: 'old' }], photos, fileCount: 3 });
  });

  it('keep their records when their files had gone, and any file that the device has', async () => {
    const source = await startHousehold('same');
    const { photos: whole } = belongingsOf(source);
    await source.device.photoFiles.remove('same-1.jpg');
    expect(await createBackup(source)).toMatchObject({ missingPhotoCount: 1 });
    const [{ bytes }] = source.device.files.shared;

    const fresh = await startAppWith({});
    await restore(fresh, bytes);
    expect(belongingsOf(fresh)).toEqual(belongingsOf(source));

    const twin = await startHousehold('same');
    expect(await restore(twin, bytes)).toEqual(RESTORED);
    expect(belongingsOf(twin)).toMatchObject({ photos: whole, fileCount: 3 });
  });
});

describe('settings', () => {
  async function settingsAfter(inBackup, onDevice, edit = () => {}) {
    const app = await startAppWith({ settings: onDevice });
    const bytes = edited(await backUp(await startAppWith({ settings: inBackup })), edit);
    expect(await restore(app, bytes)).toEqual(RESTORED);
    return (await restartTestApp(app)).store.data().settings;
  }

  it('return to their defaults where the backup had not changed them', async () => {
    expect(await settingsAfter({ language: 'ja' }, { theme: 'dark' })).toMatchObject({
      language: 'ja',
      theme: 'system',
    });
  });

  it.each([
    [{}, { reportErrors: false }, false],
    [{ reportErrors: true }, { reportErrors: false }, false],
    [{ reportErrors: false }, {}, false],
    [{}, {}, true],
  ])(
    'report errors only if both sides allow it: %j onto %j',
    async (inBackup, onDevice, allowed) => {
      expect((await settingsAfter(inBackup, onDevice)).reportErrors).toBe(allowed);
    },
  );

  it('never take a pending camera shot from a file', async () => {
    const value = { date: '2027-01-01', source: 'camera', openedAt: '2027-01-01T00:00:00.000Z' };
    const smuggle = ({ records }) => records.preferences.push({ name: 'pendingPhoto', value });
    const settings = await settingsAfter({ pendingPhoto: value }, {}, smuggle);
    expect(settings.pendingPhoto).toBeNull();
  });

  it.each([
    [null, '2026-05-01T00:00:00.000Z'],
    ['2026-09-01T00:00:00.000Z', '2026-09-01T00:00:00.000Z'],
  ])('name the later of the last backup (%s) and the restored one', async (lastBackupAt, shown) => {
    const backdate = (contents) =>
      Object.assign(contents, { createdAt: '2026-05-01T00:00:00.000Z' });
    expect((await settingsAfter({}, { lastBackupAt }, backdate)).lastBackupAt).toBe(shown);
  });
});
