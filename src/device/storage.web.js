import { openDB } from 'idb';
import { oneAtATime } from '../utils/oneAtATime.js';

const NAME = 'tsukimekuri';
// Each batch leaves the keys that it touched in a log, from which other tabs catch up.
const LOG_LENGTH = 1000;

function upgrade(database) {
  database.createObjectStore('records', { keyPath: ['kind', 'key'] });
  database.createObjectStore('log', { keyPath: 'number', autoIncrement: true });
}

export function createStorage() {
  const otherTabs = new BroadcastChannel(NAME);
  const inTurn = oneAtATime();
  const ownEntries = new Set();
  let database;
  let lastSeen = 0;
  let onRows = null;

  async function load() {
    database ??= await openDB(NAME, 1, { upgrade });
    const transaction = database.transaction(['records', 'log']);
    const [rows, newest] = await Promise.all([
      transaction.objectStore('records').getAll(),
      transaction.objectStore('log').openKeyCursor(null, 'prev'),
      transaction.done,
    ]);
    lastSeen = newest?.key ?? 0;
    return rows;
  }

  async function apply(rows) {
    const transaction = database.transaction(['records', 'log'], 'readwrite');
    const records = transaction.objectStore('records');
    const log = transaction.objectStore('log');
    const requests = [
      log.add({ keys: rows.map(({ kind, key }) => [kind, key]) }),
      log.delete(IDBKeyRange.upperBound(lastSeen - LOG_LENGTH)),
      ...rows.map((row) =>
        row.json === null ? records.delete([row.kind, row.key]) : records.put(row),
      ),
    ];
    // Lets the write finish even when the tab is closing.
    transaction.commit();
    const [number] = await Promise.all([...requests, transaction.done]);
    if (number === lastSeen + 1) lastSeen = number;
    else ownEntries.add(number);
    otherTabs.postMessage(number);
  }

  async function catchUp() {
    if (!onRows) return;
    const transaction = database.transaction(['records', 'log']);
    const unseen = IDBKeyRange.lowerBound(lastSeen, true);
    const entries = await transaction.objectStore('log').getAll(unseen);
    if (entries.length === 0) return;
    // This tab slept through more than the log remembers.
    if (entries.length >= LOG_LENGTH) return window.location.reload();

    const keys = entries.flatMap((entry) => (ownEntries.delete(entry.number) ? [] : entry.keys));
    const records = transaction.objectStore('records');
    const rows = await Promise.all(
      keys.map(
        async ([kind, key]) => (await records.get([kind, key])) ?? { kind, key, json: null },
      ),
    );
    lastSeen = entries.at(-1).number;
    if (rows.length > 0) onRows?.(rows);
  }

  otherTabs.onmessage = () => inTurn(catchUp);

  return {
    load,
    apply: (rows) => inTurn(() => apply(rows)),

    watch(listener) {
      onRows = listener;
      inTurn(catchUp);
      return () => {
        onRows = null;
      };
    },

    exclusively: (task) =>
      navigator.locks.request(NAME, async () => {
        await inTurn(catchUp);
        return task();
      }),
  };
}
