import { rowId } from '../utils/collections.js';
import { oneAtATime } from '../utils/oneAtATime.js';
import { stampRow, toRow } from './rows.js';

const RETRY_MS = 5000;

// Every write carries all that is still unsaved, so storage never holds half an action
// or a later action without an earlier one.
export function createWriteQueue(storage, onSaved) {
  const unsaved = new Map();
  const inTurn = oneAtATime();
  let retryTimer;
  let closed = false;

  async function write(extra = []) {
    if (closed) throw new Error('The store is closed');
    const taken = new Map(unsaved);
    const batch = new Map([...taken, ...extra.map((change) => [rowId(change), change])]);
    if (batch.size === 0) return;

    const savedAt = new Date().toISOString();
    await storage.apply([...[...batch.values()].map(toRow), stampRow(savedAt)]);
    for (const [id, change] of taken) if (unsaved.get(id) === change) unsaved.delete(id);
    onSaved(savedAt);
  }

  // Resolves to whether storage has accepted everything that was added before the call.
  async function flush() {
    try {
      await inTurn(() => write());
      return true;
    } catch {
      clearTimeout(retryTimer);
      if (!closed) retryTimer = setTimeout(flush, RETRY_MS);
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

    // One attempt and no retry. `onWritten` runs before any later write.
    writeNow: (changes, onWritten) =>
      inTurn(async () => {
        await write(changes);
        for (const change of changes) unsaved.delete(rowId(change));
        onWritten();
      }),

    close() {
      closed = true;
      clearTimeout(retryTimer);
    },
  };
}
