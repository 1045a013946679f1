import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { createFiles } from '../../../src/device/files.js';
import { Directory, disk, File, Paths } from '../../fakes/expoFileSystem.js';

jest.mock('expo-file-system', () => require('../../fakes/expoFileSystem.js'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(disk.reset);

const namesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? namesIn(entry) : entry.name));

function userPicks(name, copyName, bytes) {
  getDocumentAsync.mockImplementationOnce(async () => {
    const copy = new File(Paths.cache, 'DocumentPicker', copyName);
    copy.create({ intermediates: true });
    copy.write(Uint8Array.from(bytes));
    return { canceled: false, assets: [{ name, uri: copy.uri }] };
  });
}

describe('picking a file', () => {
  it('gives null when the picker is closed', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await createFiles().pick()).toBeNull();
  });

  it('reads any part, and removes the copy on closing', async () => {
    userPicks('休日.csv', 'copy.csv', [1, 2, 3, 4, 5]);
    const file = await createFiles().pick();
    expect(file).toMatchObject({ name: '休日.csv', size: 5 });
    expect([...(await file.read(3, 10))]).toEqual([4, 5]);
    expect([...(await file.read(0, 2))]).toEqual([1, 2]);

    await file.close();
    await file.close();
    expect(namesIn(Paths.cache)).toEqual([]);
    expect(disk.openHandles).toBe(0);
  });

  it('clears copies that a killed app left, but none that is in use', async () => {
    new File(Paths.cache, 'DocumentPicker', 'left.zip').create({ intermediates: true });
    const files = createFiles();
    userPicks('a.zip', 'first.zip', [1]);
    userPicks('b.zip', 'second.zip', [2]);
    const picked = [await files.pick(), await files.pick()];
    expect(namesIn(Paths.cache)).toEqual(['first.zip', 'second.zip']);
    await Promise.all(picked.map((file) => file.close()));
  });
});

describe('creating a file', () => {
  it('shares all that was written, once the file is closed', async () => {
    const file = await createFiles().create('backup.zip', 'application/zip');
    await file.write(Uint8Array.of(1, 2));
    await file.write(Uint8Array.of(0, 3, 0).subarray(1, 2));
    let seen;
    shareAsync.mockImplementationOnce(async (uri, options) => {
      seen = { options, openHandles: disk.openHandles, bytes: [...(await new File(uri).bytes())] };
    });
    await file.share();
    expect(seen).toEqual({
      options: { mimeType: 'application/zip' },
      openHandles: 0,
      bytes: [1, 2, 3],
    });
  });

  it('keeps only the latest of each type in the cache', async () => {
    const files = createFiles();
    for (const name of ['a.zip', 'b.ics', 'c.zip', 'c.zip']) {
      await (await files.create(name, 'application/octet-stream')).share();
    }
    expect(namesIn(Paths.cache)).toEqual(['b.ics', 'c.zip']);
  });

  it('leaves nothing when discarded on a full disk', async () => {
    const file = await createFiles().create('backup.zip', 'application/zip');
    disk.freeBytes = 1;
    await expect(file.write(Uint8Array.of(1, 2))).rejects.toThrow('ENOSPC');
    await file.discard();
    expect(namesIn(Paths.cache)).toEqual([]);
    expect(disk.openHandles).toBe(0);
  });
});

describe('a chosen folder', () => {
  it('is offered on Android alone, and closing its picker gives null', async () => {
    expect(createFiles('ios').pickFolder).toBeNull();
    expect(await createFiles('android').pickFolder()).toBeNull();
  });

  it('gets the whole file, also a second time, and the cache keeps no copy', async () => {
    for (const byte of [1, 2]) {
      const file = await createFiles('android').create('backup.zip', 'application/zip');
      await file.write(Uint8Array.of(byte));
      await file.saveIn(Paths.document);
    }
    expect([...(await new File(Paths.document, 'backup.zip').bytes())]).toEqual([2]);
    expect(namesIn(Paths.cache)).toEqual([]);
  });
});
