import { assertBytes } from './bytes.js';

// Keeps bytes by name in `files`. Set `isDiskFull` to make writes fail, leaving half a file.
// A shot that is copied in holds its own address as text, so a test can tell which was kept.
export function createFakePhotoFiles() {
  const files = new Map();

  async function write(name, bytes) {
    if (!/^[\w-]+\.\w+$/.test(name)) throw new Error('Not a bare file name');
    assertBytes(bytes);
    const length = photoFiles.isDiskFull ? Math.floor(bytes.length / 2) : bytes.length;
    files.set(name, new Uint8Array(bytes.subarray(0, length)));
    if (photoFiles.isDiskFull) throw new Error('No space left on device');
  }

  const photoFiles = {
    files,
    isDiskFull: false,
    list: async () => [...files.keys()],
    size: async (name) => files.get(name)?.length ?? null,

    async read(name) {
      if (!files.has(name)) throw new Error('No such file');
      return files.get(name).slice();
    },

    write,

    async copyIn(name, uri) {
      if (files.has(name)) throw new Error('Destination already exists');
      await write(name, new TextEncoder().encode(uri));
    },

    remove: async (name) => void files.delete(name),
    borrow: async (name) =>
      files.has(name) ? { uri: `file:///documents/photos/${name}`, release() {} } : null,
  };
  return photoFiles;
}
