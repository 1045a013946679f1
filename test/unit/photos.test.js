import { captionPhoto, deletePhoto, takePhoto } from '../../src/services/photos/photos.js';
import { savePhoto } from '../../src/services/photos/photoSaving.js';
import { SWEEP_AFTER_MS } from '../../src/services/photos/photoUpkeep.js';
import { put } from '../../src/store/changes.js';
import { createFakeStorage } from '../fakes/storage.js';
import { restartTestApp, startTestApp } from '../support/testApp.js';

const DATE = '2027-01-02';
const ORIGINAL = 'file:///cache/shot-1.jpeg';
const SCALED = 'file:///cache/shot-1-scaled.jpg';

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
    expect(await takePhoto(app, DATE)).toBe('saved');

    const { cameraRoll, camera } = app.device;
    expect(cameraRoll.assets.map(({ uri }) => uri)).toEqual([ORIGINAL]);
    expect(keptShots(app)).toEqual([SCALED]);
    expect(camera.cache.size).toBe(0);
    expect(photosOf(await restartTestApp(app))).toEqual([
      {
        id: expect.any(String),
        date: DATE,
        fileName: fileNames(app)[0],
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
    expect(await takePhoto(app, DATE)).toBe(outcome);
    expect(photosOf(app)).toMatchObject([{ cameraRollId: null }]);
    expect(keptShots(app)).toEqual([ORIGINAL]);
  });

  test('a device without a camera roll keeps the original and needs no notice', async () => {
    app = await startTestApp({ cameraRoll: null });
    expect(await takePhoto(app, DATE)).toBe('saved');
    expect(keptShots(app)).toEqual([ORIGINAL]);
  });

  test('the original is kept when scaling fails', async () => {
    app.device.camera.scaledCopy = () => Promise.reject(new Error('Out of memory'));
    expect(await takePhoto(app, DATE)).toBe('saved');
    expect(keptShots(app)).toEqual([ORIGINAL]);
  });

  test.each([
    ['denied', 'cameraDenied'],
    ['failed', 'cameraFailed'],
    ['cancelled', 'cancelled'],
  ])('when the camera has %s, nothing is kept', async (answer, outcome) => {
    app.device.camera.answer = answer;
    expect(await takePhoto(app, DATE)).toBe(outcome);
    expect([photosOf(app), fileNames(app)]).toEqual([[], []]);
    expect(app.store.data().settings.pendingPhotoDate).toBeNull();
  });

  test.each([
    ['granted', 'onlyInCameraRoll'],
    ['denied', 'notSaved'],
  ])('a full disk leaves no record or half file (camera roll %s)', async (answer, outcome) => {
    app.device.cameraRoll.answer = answer;
    app.device.photoFiles.isDiskFull = true;
    expect(await takePhoto(app, DATE)).toBe(outcome);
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
    const saves = [1, 2, 3, 4].map(() => savePhoto(app, DATE, camera.newShot()));

    expect(await Promise.all(saves)).toEqual(['saved', 'saved', 'saved', 'dayFull']);
    expect(fileNames(app)).toEqual(photosOf(app).map(({ fileName }) => fileName));
    expect(fileNames(app)).toHaveLength(3);
    expect(camera.cache.size).toBe(0);
  });

  test('a full day does not open the camera, and other days still do', async () => {
    for (let count = 0; count < 3; count += 1) await takePhoto(app, DATE);
    const take = jest.spyOn(app.device.camera, 'take');

    expect(await takePhoto(app, DATE)).toBe('dayFull');
    expect(take).not.toHaveBeenCalled();
    expect(await takePhoto(app, '2027-01-03')).toBe('saved');
  });
});

describe('when Android ends the app behind the camera', () => {
  beforeEach(async () => {
    app.device.camera.answer = 'appEnded';
    takePhoto(app, DATE);
    await upkeep();
    app.stop();
  });

  test('the next start puts the shot on the day that it was taken for, once', async () => {
    app = await startTestApp(app.device);
    app.device.lifecycle.comeToForeground();
    await upkeep();

    expect(photosOf(app)).toMatchObject([{ date: DATE }]);
    expect(keptShots(app)).toEqual([SCALED]);
    expect(app.store.getState().recoveredPhoto).toEqual({ date: DATE, outcome: 'saved' });
    expect(app.store.data().settings.pendingPhotoDate).toBeNull();
  });

  test('a start while the camera is still open does not forget the day', async () => {
    jest.spyOn(app.device.camera, 'recover').mockResolvedValueOnce(null);
    app = await startTestApp(app.device);
    await upkeep();
    expect(photosOf(app)).toEqual([]);

    app.device.lifecycle.comeToForeground();
    await upkeep();
    expect(photosOf(app)).toMatchObject([{ date: DATE }]);
  });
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
    app = await startTestApp({ storage: createFakeStorage([{ kind, key: 'a', json }]) });
    await Promise.all(['a.jpg', 'b.jpg'].map(leave));
    await upkeep();
    expect(fileNames(app)).toEqual(spared);
  });
});
