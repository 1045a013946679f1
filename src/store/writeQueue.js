import { rowId } from '../utils/collections.js';
import { oneAtATime } from '../utils/oneAtATime.js';
import { headerRow, toRow } from './rows.js';

const RETRY_MS = 5000;

// Every write carries all that is still unsaved, so storage never holds half an action
// or a later action without an earlier one. `onProgress` gets the store's `saving` and `savedAt`.
export function createWriteQueue(storage, { onProgress, onError }) {
  const unsaved = new Map();
  const inTurn = oneAtATime();
  let retryTimer;
  let closed = false;

  async function write(extra = new Map()) {
    if (closed) throw new Error('The store is closed');
    const taken = new Map(unsaved);
    const waiting = [...taken].filter(([id]) => !extra.has(id)).map(([, change]) => toRow(change));
    const savedAt = new Date().toISOString();
    await storage.apply([...waiting, ...extra.values(), headerRow(savedAt)]);
    for (const [id, change] of unsaved) {
      if (taken.get(id) === change || extra.has(id)) unsaved.delete(id);
    }
    onProgress({ savedAt, saving: unsaved.size === 0 ? 'done' : 'underWay' });
  }

  // Resolves to whether storage has accepted everything that was added before the call.
  async function flush() {
    try {
      await inTurn(() => (closed || unsaved.size > 0) && write());
      return true;
    } catch (error) {
      if (closed) return false;
      clearTimeout(retryTimer);
      retryTimer = setTimeout(flush, RETRY_MS);
      onProgress({ saving: 'failed' });
      onError(error);
      return false;
    }
  }

  return {
    flush,
    isUnsaved: (change) => unsaved.has(rowId(change)),

    add(changes) {
      for (const change of changes) unsaved.set(rowId(change), change);
      flush();
    },

    // One attempt and no retry at `rows`, a Map by `rowId`. `onWritten` runs before any later
    // write, and gives the result.
    writeNow: (rows, onWritten) =>
      inTurn(async () => {
        await write(rows);
        return onWritten?.();
      }),

    close() {
      closed = true;
      clearTimeout(retryTimer);
    },
  };
}
