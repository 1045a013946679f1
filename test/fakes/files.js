import { assertBytes, joinBytes } from './bytes.js';

const isPosition = (value) => Number.isSafeInteger(value) && value >= 0;

// `choose(name, content)` sets what the next pick returns; without it the picker is cancelled.
// Set `folder` to the Map that the folder picker gives.
// Shared files gather in `shared`, and `openCount` is the number of files not yet let go of.
// Set `failsToPick`, `failsToShare` or `freeBytes` to make it refuse.
export function createFakeFiles() {
  let chosen = null;
  let sheetIsOpen = false;

  async function showSheet(fails) {
    if (sheetIsOpen) throw new Error('Another request is in progress');
    sheetIsOpen = true;
    await Promise.resolve();
    sheetIsOpen = false;
    if (fails) throw new Error('The system refused the request');
  }

  function open() {
    let isOpen = true;
    files.openCount += 1;
    return {
      ensureOpen() {
        if (!isOpen) throw new Error('file handle is closed');
      },
      async close() {
        if (isOpen) files.openCount -= 1;
        isOpen = false;
      },
    };
  }

  const files = {
    shared: [],
    folder: null,
    openCount: 0,
    freeBytes: Infinity,
    failsToPick: false,
    failsToShare: false,

    choose(name, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      chosen = { name, bytes: joinBytes([bytes]) };
    },

    async pickFolder() {
      await showSheet(files.failsToPick);
      return files.folder;
    },

    async pick() {
      await showSheet(files.failsToPick);
      if (!chosen) return null;
      const { name, bytes } = chosen;
      chosen = null;
      const { ensureOpen, close } = open();
      return {
        name,
        size: bytes.length,
        async read(offset, length) {
          ensureOpen();
          if (!isPosition(offset) || !isPosition(length)) throw new RangeError('Bad position');
          return bytes.slice(offset, offset + length);
        },
        close,
      };
    },

    async create(name, mimeType) {
      if (!/^[^/\\]+\.\w+$/.test(name) || !mimeType) throw new Error('Bad file name or type');
      const parts = [];
      const { ensureOpen, close } = open();
      return {
        async write(bytes) {
          ensureOpen();
          assertBytes(bytes);
          if (bytes.length > files.freeBytes) throw new Error('No space left on device');
          files.freeBytes -= bytes.length;
          parts.push(joinBytes([bytes]));
        },
        async share() {
          ensureOpen();
          await close();
          await showSheet(files.failsToShare);
          files.shared.push({ name, mimeType, bytes: joinBytes(parts) });
        },
        async saveIn(folder) {
          ensureOpen();
          await close();
          folder.set(name, joinBytes(parts));
        },
        discard: close,
      };
    },
  };
  return files;
}
