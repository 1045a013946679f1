import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { createCameraRoll } from '../../../src/device/cameraRoll.js';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn(async () => ({ id: 'ph://1' })) },
}));

const SHOT = 'file:///cache/shot.jpg';

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(Platform, { OS: 'ios', Version: '26.0' });
});

test('asks for add-only access, adds to no album, and gives the asset id', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await createCameraRoll().add(SHOT)).toBe('ph://1');
  expect(requestPermissionsAsync.mock.calls).toEqual([[true]]);
  expect(Asset.create.mock.calls).toEqual([[SHOT]]);
});

test('adds nothing without permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await createCameraRoll().add(SHOT)).toBeNull();
  expect(Asset.create).not.toHaveBeenCalled();
});

test.each([
  [10, 29, 1],
  [11, 30, 0],
  [12, 31, 0],
])('Android %i (API %i) is asked for storage access %i times', async (_, Version, times) => {
  Object.assign(Platform, { OS: 'android', Version });
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await createCameraRoll().add(SHOT)).toBe('ph://1');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(times);
});
