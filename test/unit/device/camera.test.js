import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createCamera } from '../../../src/device/camera.js';
import { disk, File, Paths } from '../../fakes/expoFileSystem.js';

jest.mock('expo', () => ({}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-file-system', () => require('../../fakes/expoFileSystem.js'));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const camera = createCamera();
let asset;
let shot;

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  asset = { uri: new File(Paths.cache, 'shot.jpeg').uri, width: 3024, height: 4032 };
  shot = { ...asset, extension: 'jpeg' };
});
afterEach(disk.reset);

describe('take', () => {
  test('asks for permission, then opens the camera for a still', async () => {
    launchCameraAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await camera.take()).toEqual({ shot });
    expect(launchCameraAsync.mock.calls).toEqual([[{ mediaTypes: ['images'], quality: 0.9 }]]);
  });

  test('gives no shot on cancel', async () => {
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await camera.take()).toEqual({ shot: null });
  });

  test('leaves the camera closed without permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await camera.take()).toEqual({ refusal: 'cameraDenied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('tells an older Android’s storage refusal from a failure', async () => {
    launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    expect(await camera.take()).toEqual({ refusal: 'cameraDenied' });
    launchCameraAsync.mockRejectedValueOnce(new Error('No camera'));
    await expect(camera.take()).rejects.toThrow('No camera');
  });
});

test('choose opens the system’s picker and asks for no permission', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await camera.choose()).toEqual({ shot });
  expect(launchImageLibraryAsync.mock.calls).toEqual([
    [{ mediaTypes: ['images'], preferredAssetRepresentationMode: 'compatible' }],
  ]);
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('discard deletes the cached file, and allows that it has gone', async () => {
  const file = new File(shot.uri);
  file.write(Uint8Array.of(1));
  await camera.discard(shot);
  await camera.discard(shot);
  expect(file.exists).toBe(false);
});

describe('scaledCopy', () => {
  const image = { width: 4000, height: 3000, saveAsync: jest.fn(), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };

  beforeEach(() => {
    ImageManipulator.manipulate.mockReturnValue(context);
    image.saveAsync.mockResolvedValue({ uri: 'file:///cache/small.jpg' });
  });

  test.each([
    [3024, 4032, { height: 2048 }],
    [4032, 3024, { width: 2048 }],
  ])('limits the longer side of %i × %i and saves a JPEG', async (width, height, size) => {
    const copy = await camera.scaledCopy({ ...shot, width, height });
    expect(copy).toEqual({ uri: 'file:///cache/small.jpg', extension: 'jpg' });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(shot.uri);
    expect(context.resize).toHaveBeenCalledWith(size);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('turns a small picture into a JPEG without enlarging it', async () => {
    const small = { ...shot, width: 2048, height: 1536, extension: 'heic' };
    expect(await camera.scaledCopy(small)).toMatchObject({ extension: 'jpg' });
    expect(context.resize).not.toHaveBeenCalled();
  });

  test('measures a file whose size is not known', async () => {
    await camera.scaledCopy({ uri: shot.uri });
    expect(context.resize).toHaveBeenCalledWith({ width: 2048 });
    expect(image.release).toHaveBeenCalledTimes(2);
  });

  test('frees the bitmaps even when saving fails', async () => {
    image.saveAsync.mockRejectedValue(new Error('No space'));
    await expect(camera.scaledCopy(shot)).rejects.toThrow('No space');
    expect(image.release).toHaveBeenCalledTimes(1);
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});
