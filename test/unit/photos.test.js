import {
  captionPhoto,
  choosePhoto,
  deletePhoto,
  takePhoto,
} from '../../src/services/photos/photos.js';
import { savePhoto } from '../../src/services/photos/photoSaving.js';
import { SWEEP_AFTER_MS } from '../../src/services/photos/strayPhotoFiles.js';
import { put } from '../../src/store/changes.js';
import { createFakeStorage } from '../fakes/storage.js';
import { backUp, restore } from '../support/backups.js';
import { restartTestApp, startTestApp } from '../support/testApp.js';

const DATE = '2027-01-02';
const ORIGINAL = 'file:///cache/shot-1.jpeg';
const SCALED = 'file:///cache/shot-1-scaled.jpg';
const SAVED = { photo: expect.objectContaining({ caption: '' }) };

const problem = (name) => ({ key: `photo.problems.${name}` });
const refused = (name) => ({ errors: { general: problem(name) } });
const photosOf = (app) => app.store.data().photos.all();
const fileNames = (app) => [...app.device.photoFiles.files.keys()];
const keptShots = (app) =>
  [...app.device.photoFiles.files.values()].map((bytes) => new TextDecoder().decode(bytes));
const upkeep = () => jest.advanceTimersByTimeAsync(SWEEP_AFTER_MS);

let app;
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') });
  app = await startTestApp();
});

describe('taking a photo', () => {
  test('the camera roll gets the original and the app a scaled copy', async () => {
    expect(await takePhoto(app, DATE)).toEqual(SAVED);

    const { cameraRoll, camera } = app.device;
    expect(cameraRoll.assets.map(({ uri }) => uri)).toEqual([ORIGINAL]);
    expect(keptShots(app)).toEqual([SCALED]);
    expect(camera.cache.size).toBe(0);
    expect(photosOf(await restartTestApp(app))).toEqual([
      {
        id: expect.any(String),
        date: DATE,
        fileName: fileNames(app)[0],
        source: 'camera',
        cameraRollId: cameraRoll.assets[0].id,
        caption: '',
        takenAt: '2027-01-07T01:00:00.000Z',
      },
    ]);
  });

  test.each([
    ['denied', 'cameraRollDenied'],
    ['failed', 'cameraRollFailed'],
  ])('when the camera roll has %s, the app keeps the original', async (answer, outcome) => {
    app.device.cameraRoll.answer = answer;
    expect(await takePhoto(app, DATE)).toEqual({ ...SAVED, warning: problem(outcome) });
    expect(photosOf(app)).toMatchObject([{ cameraRollId: null }]);
    expect(keptShots(app)).toEqual([ORIGINAL]);
  });

  test('a device without a camera roll keeps the original and needs no notice', async () => {
    app = await startTestApp({ cameraRoll: null });
    expect(await takePhoto(app, DATE)).toEqual(SAVED);
    expect(keptShots(app)).toEqual([ORIGINAL]);
  });

  test('the original is kept when scaling fails', async () => {
    app.device.camera.scaledCopy = () => Promise.reject(new Error('Out of memory'));
    expect(await takePhoto(app, DATE)).toEqual(SAVED);
    expect(keptShots(app)).toEqual([ORIGINAL]);
  });

  test.each([
    ['denied', refused('cameraDenied')],
    ['failed', refused('cameraFailed')],
    ['cancelled', { cancelled: true }],
  ])('when the camera has %s, nothing is kept', async (answer, outcome) => {
    app.device.camera.answer = answer;
    expect(await takePhoto(app, DATE)).toEqual(outcome);
    expect([photosOf(app), fileNames(app)]).toEqual([[], []]);
    expect(app.store.data().settings.pendingPhoto).toBeNull();
  });

  test.each([
    ['granted', 'onlyInCameraRoll'],
    ['denied', 'notSaved'],
  ])('a full disk leaves no record or half file (camera roll %s)', async (answer, outcome) => {
    app.device.cameraRoll.answer = answer;
    app.device.photoFiles.isDiskFull = true;
    expect(await takePhoto(app, DATE)).toEqual(refused(outcome));
    expect([photosOf(app), fileNames(app)]).toEqual([[], []]);
  });

  test('a browser’s chooser opens before anything is awaited', async () => {
    const take = jest.spyOn(app.device.camera, 'take');
    app.device.camera.recover = null;
    const taking = takePhoto(app, DATE);
    expect(take).toHaveBeenCalledTimes(1);
    await taking;
  });
});

describe('while the camera roll asks for permission', () => {
  let allow;
  let taking;
  beforeEach(async () => {
    app.device.cameraRoll.add = () => new Promise((resolve) => (allow = () => resolve('asset')));
    taking = takePhoto(app, DATE);
    await upkeep();
  });

  test('the shot survives the end of the app', async () => {
    app.stop();
    app = await startTestApp(app.device);
    await upkeep();
    expect(photosOf(app)).toMatchObject([{ date: DATE, cameraRollId: null }]);
    expect(keptShots(app)).toEqual([ORIGINAL]);
  });

  test.each([
    ['a caption', captionPhoto, [{ caption: 'Sunrise', cameraRollId: 'asset' }], [SCALED]],
    ['a deletion', deletePhoto, [], []],
  ])('%s still holds afterwards', async (_, change, photos, shots) => {
    await change(app, photosOf(app)[0].id, 'Sunrise');
    allow();
    await taking;
    expect(photosOf(app)).toMatchObject(photos);
    expect(keptShots(app)).toEqual(shots);
  });
});

describe('three a day', () => {
  test('four saves started together keep three photos and no stray file', async () => {
    const { camera } = app.device;
    const saves = [1, 2, 3, 4].map(() =>
      savePhoto(app, { date: DATE, source: 'camera' }, camera.newShot()),
    );

    expect(await Promise.all(saves)).toEqual([SAVED, SAVED, SAVED, refused('dayFull')]);
    expect(fileNames(app)).toEqual(photosOf(app).map(({ fileName }) => fileName));
    expect(fileNames(app)).toHaveLength(3);
    expect(camera.cache.size).toBe(0);
  });

  test('a full day does not open the camera, and other days still do', async () => {
    for (let count = 0; count < 3; count += 1) await takePhoto(app, DATE);
    const take = jest.spyOn(app.device.camera, 'take');

    expect(await takePhoto(app, DATE)).toEqual(refused('dayFull'));
    expect(await choosePhoto(app, DATE)).toEqual(refused('dayFull'));
    expect(take).not.toHaveBeenCalled();
    expect(await takePhoto(app, '2027-01-03')).toEqual(SAVED);
  });
});

describe('choosing a photo', () => {
  test('needs no permission, keeps a JPEG copy, and adds nothing to the camera roll', async () => {
    const { camera, cameraRoll } = app.device;
    camera.answer = 'denied';
    expect(await choosePhoto(app, DATE)).toEqual(SAVED);
    expect(photosOf(app)).toMatchObject([{ source: 'library', cameraRollId: null }]);
    expect(keptShots(app)).toEqual([SCALED]);
    expect([cameraRoll.assets, camera.cache.size]).toEqual([[], 0]);
  });

  test.each([
    ['choose', 'libraryFailed'],
    ['scaledCopy', 'notAnImage'],
  ])('keeps nothing when %s fails', async (step, name) => {
    app.device.camera[step] = () => Promise.reject(new Error('Unreadable'));
    expect(await choosePhoto(app, DATE)).toEqual(refused(name));
    expect([photosOf(app), fileNames(app), app.device.camera.cache.size]).toEqual([[], [], 0]);
  });
});

test('a restored photo counts as being in the camera roll only on the phone that took it', async () => {
  jest.useRealTimers();
  await takePhoto(app, DATE);
  const [backup, otherPhone] = [await backUp(app), await startTestApp()];
  for (const phone of [app, otherPhone]) await restore(phone, backup);
  expect(photosOf(app)).toMatchObject([{ source: 'camera' }]);
  expect(photosOf(otherPhone)).toMatchObject([{ source: 'backup' }]);
});

describe('a stored photo', () => {
  let photo;
  beforeEach(async () => {
    await takePhoto(app, DATE);
    [photo] = photosOf(app);
  });

  test('keeps its caption as typed', async () => {
    captionPhoto(app, photo.id, ' 初日の出 🌅 {{x}} <b> ');
    expect(photosOf(await restartTestApp(app))).toMatchObject([
      { caption: '初日の出 🌅 {{x}} <b>' },
    ]);
  });

  test('is deleted with its file, and the camera roll copy stays', async () => {
    await Promise.all([deletePhoto(app, photo.id), deletePhoto(app, photo.id)]);
    captionPhoto(app, photo.id, 'typed just before');

    expect([photosOf(app), fileNames(app)]).toEqual([[], []]);
    expect(app.device.cameraRoll.assets).toHaveLength(1);
  });

  test('keeps its file while the deletion is not stored', async () => {
    app.device.storage.failsToWrite = true;
    await deletePhoto(app, photo.id);
    await upkeep();

    expect(photosOf(app)).toEqual([]);
    expect(photosOf(await restartTestApp(app))).toEqual([photo]);
    expect(fileNames(app)).toEqual([photo.fileName]);
  });

  test('leaves a file that another record names', async () => {
    app.store.commit([put('photos', { ...photo, id: 'twin' })]);
    await deletePhoto(app, photo.id);
    expect(fileNames(app)).toEqual([photo.fileName]);
  });
});

describe('the sweep after a start', () => {
  const leave = (name) => app.device.photoFiles.write(name, new Uint8Array(4));

  test('removes only files without a record', async () => {
    await takePhoto(app, DATE);
    await leave('stray.jpg');
    await upkeep();
    expect(fileNames(app)).toEqual([photosOf(app)[0].fileName]);
  });

  test('spares a photo whose record another tab has not been able to store', async () => {
    app.device.storage.failsToWrite = true;
    app.device.storage.isOpenElsewhere = async () => true;
    await takePhoto(app, DATE);
    await startTestApp(app.device);
    await upkeep();
    expect(fileNames(app)).toContain(photosOf(app)[0].fileName);
  });

  test('waits for a save whose file is there before its record', async () => {
    const { camera } = app.device;
    let resume;
    jest.spyOn(camera, 'discard').mockReturnValueOnce(new Promise((done) => (resume = done)));
    const taking = takePhoto(app, DATE);
    await upkeep();
    resume();
    await taking;
    await upkeep();
    expect(keptShots(app)).toEqual([SCALED]);
  });

  test.each([
    ['a damaged photo record', 'photos', '{"id":"a","fileNa', ['a.jpg', 'b.jpg']],
    ['an unknown record that names it', 'albums', '{"cover":"a.jpg"}', ['a.jpg']],
  ])('spares what may belong to %s', async (_, kind, json, spared) => {
    const row = { kind, key: 'a', group: '2027-01', json };
    app = await startTestApp({ storage: createFakeStorage([row]) });
    await Promise.all(['a.jpg', 'b.jpg'].map(leave));
    await upkeep();
    expect(fileNames(app)).toEqual(spared);
  });
});
