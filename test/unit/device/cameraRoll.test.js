import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { createCameraRoll } from '../../../src/device/cameraRoll.js';

jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn(async () => ({ id: 'ph://1' })) },
}));

const SHOT = 'file:///cache/shot.jpg';

beforeEach(() => void jest.clearAllMocks());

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
