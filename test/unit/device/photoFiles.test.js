import { createPhotoFiles } from '../../../src/device/photoFiles.js';
import { disk, File, Paths } from '../../fakes/expoFileSystem.js';
import { createFakePhotoFiles } from '../../fakes/photoFiles.js';

jest.mock('expo-file-system', () => require('../../fakes/expoFileSystem.js'));

afterEach(disk.reset);

const BYTES = Uint8Array.of(1, 2, 3);

describe.each([
  ['the phone’s photo files', createPhotoFiles],
  ['their fake', createFakePhotoFiles],
])('%s', (_, create) => {
  test('start empty, and a missing file is an error only to read', async () => {
    const files = create();
    expect(await files.list()).toEqual([]);
    expect(await files.size('a.jpg')).toBeNull();
    expect(await files.borrow('a.jpg')).toBeNull();
    await expect(files.remove('a.jpg')).resolves.toBeUndefined();
    await expect(files.read('a.jpg')).rejects.toBeDefined();
  });

  test('give back what was last written, until it is removed', async () => {
    const files = create();
    await files.write('a.jpg', new Uint8Array(9));
    await files.write('a.jpg', BYTES);
    expect(await files.list()).toEqual(['a.jpg']);
    expect(await files.size('a.jpg')).toBe(3);
    expect([...(await files.read('a.jpg'))]).toEqual([1, 2, 3]);

    await files.remove('a.jpg');
    expect(await files.list()).toEqual([]);
  });
});

test('a shot is copied out of the cache into the documents folder', async () => {
  const files = createPhotoFiles();
  const shot = new File(Paths.cache, 'shot.jpeg');
  shot.write(BYTES);
  await files.copyIn('a.jpeg', shot.uri);

  const kept = new File(Paths.document, 'photos', 'a.jpeg');
  expect((await files.borrow('a.jpeg')).uri).toBe(kept.uri);
  expect([...(await kept.bytes())]).toEqual([1, 2, 3]);
  expect(shot.exists).toBe(true);
});

test('a full disk rejects the write', async () => {
  disk.freeBytes = 1;
  await expect(createPhotoFiles().write('a.jpg', BYTES)).rejects.toThrow();
});
