import { openDB } from 'idb';
import { keepConnected } from './indexedConnection.js';

const FILES = 'files';

// A database of its own, so that a large write never holds up the records.
const open = () =>
  openDB('tsukimekuri-photos', 1, { upgrade: (database) => database.createObjectStore(FILES) });

export function createPhotoFiles() {
  const withDatabase = keepConnected(open);
  const get = (name) => withDatabase((database) => database.get(FILES, name));

  // As a Blob, the bytes can be measured and shown without being loaded.
  async function write(name, bytes) {
    const blob = new Blob([bytes]);
    await withDatabase((database) => database.put(FILES, blob, name));
  }

  return {
    list: () => withDatabase((database) => database.getAllKeys(FILES)),
    size: async (name) => (await get(name))?.size ?? null,

    async read(name) {
      const blob = await get(name);
      if (!blob) throw new Error('The photo file does not exist');
      return new Uint8Array(await blob.arrayBuffer());
    },

    write,
    copyIn: async (name, uri) => write(name, await (await fetch(uri)).arrayBuffer()),
    remove: (name) => withDatabase((database) => database.delete(FILES, name)),

    async borrow(name) {
      const blob = await get(name);
      if (!blob) return null;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}
