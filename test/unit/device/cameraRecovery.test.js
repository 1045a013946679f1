// The real adapter and services, over a picker that behaves as Android's does.
import { reloadAppAsync } from 'expo';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createCamera } from '../../../src/device/camera.js';
import { createPhotoFiles } from '../../../src/device/photoFiles.js';
import { recoverPhoto } from '../../../src/services/photos/photoRecovery.js';
import { choosePhoto, takePhoto } from '../../../src/services/photos/photos.js';
import { disk } from '../../fakes/expoFileSystem.js';
import { android } from '../../fakes/expoImagePicker.js';
import { startTestApp } from '../../support/testApp.js';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-file-system', () => require('../../fakes/expoFileSystem.js'));
jest.mock('expo-image-picker', () => require('../../fakes/expoImagePicker.js'));
jest.mock('../../../src/device/scaledCopy.js', () => ({ scaledCopy: async (shot) => shot }));

const DATE = '2027-01-02';

let app;

async function launch() {
  app?.stop();
  app = await startTestApp({
    photoFiles: createPhotoFiles(),
    ...app?.device,
    camera: createCamera(),
  });
  return recoverPhoto(app);
}

// Opens a picker, lets Android do its worst, and leaves it with that picture.
async function pickDuring(mishaps, picture, addPhoto = takePhoto) {
  addPhoto(app, DATE);
  while (!android.isPickerOnScreen()) await nextTurn();
  mishaps.forEach((mishap) => mishap());
  jest.advanceTimersByTime(1000);
  android.leavePicker(picture);
  jest.advanceTimersByTime(1000);
}

const pictures = () =>
  Promise.all(
    app.store
      .data()
      .photos.all()
      .map(async ({ fileName }) =>
        Buffer.from(await app.device.photoFiles.read(fileName)).toString(),
      ),
  );

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') });
  reloadAppAsync.mockReset().mockImplementation(android.reload);
  android.killProcess();
  app = null;
  await launch();
});
afterEach(disk.reset);

describe('when the process is killed behind the camera', () => {
  test('the next launch puts the shot on its day and in the camera roll, once', async () => {
    await pickDuring([android.killProcess], 'handout');
    expect(await launch()).toMatchObject({ date: DATE, photo: { date: DATE, source: 'camera' } });
    expect(await launch()).toEqual({});
    expect(await pictures()).toEqual(['handout']);
    expect(app.device.cameraRoll.assets).toHaveLength(1);
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('backing out brings neither the empty file nor an older shot', async () => {
    await pickDuring([android.killProcess], 'left over');
    app.stop();
    app = await startTestApp({ ...app.device, camera: createCamera() });
    await pickDuring([android.killProcess], null);
    expect(await launch()).toEqual({ date: DATE });
    expect(app.store.data().settings.pendingPhoto).toBeNull();
  });

  test('a launch much later, with no shot, stays on the month', async () => {
    await pickDuring([android.killProcess], null);
    jest.setSystemTime(Date.now() + 3_600_000);
    expect(await launch()).toEqual({});
  });
});

describe('when only the activity is destroyed', () => {
  beforeEach(() => pickDuring([android.destroyActivity], 'handout'));

  test('the shot is saved, the app restarts at its day, and the camera works again', async () => {
    await Promise.all([recoverPhoto(app), recoverPhoto(app)]);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    expect(await launch()).toEqual({ date: DATE });
    expect(await pictures()).toEqual(['handout']);

    const taking = takePhoto(app, DATE);
    while (!android.isPickerOnScreen()) await nextTurn();
    android.leavePicker('second');
    await taking;
    expect((await pictures()).sort()).toEqual(['handout', 'second']);
  });

  test('it does not restart over unsaved changes, and the camera says why it stays shut', async () => {
    app.device.storage.failsToWrite = true;
    await recoverPhoto(app);
    expect(reloadAppAsync).not.toHaveBeenCalled();
    expect(await pictures()).toEqual(['handout']);
    expect((await takePhoto(app, DATE)).errors.general.key).toBe('photo.problems.pickerBusy');
  });
});

test('a pending pick is kept as a pick, with no second copy in the camera roll', async () => {
  await pickDuring([android.destroyActivity, android.killProcess], 'old photo', choosePhoto);
  expect(await launch()).toMatchObject({ photo: { source: 'library' } });
  expect(await pictures()).toEqual(['old photo']);
  expect(app.device.cameraRoll.assets).toEqual([]);
});
