import { oneAtATime } from '../utils/oneAtATime.js';
import { keepConnected } from './indexedConnection.js';
import { openRowDatabase, packRows, readAllRows, readRowsSince, writeRows } from './indexedRows.js';

const NAME = 'tsukimekuri';
const OPEN_TAB = `${NAME}-open`;
const PACK_FROM_ROWS = 500;

// Held until the tab closes, so that tabs can count each other.
const countThisTab = () =>
  new Promise((counted) => {
    navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => new Promise(() => counted()));
  });

// Storage that several tabs share, each following the writes of the others.
export function createStorage() {
  const otherTabs = new BroadcastChannel(NAME);
  const inTurn = oneAtATime();
  const withDatabase = keepConnected(() => openRowDatabase(NAME));
  const ownBatches = new Set();
  let counted;
  let lastSeen = 0;
  let unpacked = 0;
  let persisted;
  let watcher = null;

  async function load() {
    await (counted ??= countThisTab());
    const { rows, recentCount, lastNumber } = await withDatabase(readAllRows);
    lastSeen = lastNumber;
    unpacked = recentCount;
    return rows;
  }

  async function apply(rows) {
    // Without it, a browser that is short of space may clear the records by itself.
    persisted ??= navigator.storage.persist?.();
    const number = await withDatabase((database) => writeRows(database, rows, lastSeen));
    // The log has started again, so the database was cleared beneath this tab.
    if (number <= lastSeen) watcher?.onEmptied();
    if (number <= lastSeen + 1) lastSeen = number;
    else ownBatches.add(number);
    otherTabs.postMessage(number);

    unpacked += rows.length;
    if (unpacked < PACK_FROM_ROWS) return;
    unpacked = 0;
    // The rows are safe either way.
    await withDatabase(packRows).catch((error) => watcher?.onError(error));
  }

  async function catchUp() {
    if (!watcher) return;
    const isOwn = (number) => ownBatches.delete(number);
    const { rows, lastNumber } = await withDatabase((database) =>
      readRowsSince(database, lastSeen, isOwn),
    );
    lastSeen = lastNumber;
    if (rows === null) window.location.reload();
    else if (rows.length > 0) watcher?.onRows(rows);
  }

  const followOthers = () => inTurn(catchUp).catch((error) => watcher?.onError(error));
  otherTabs.onmessage = followOthers;

  return {
    load,
    apply: (rows) => inTurn(() => apply(rows)),

    watch(listeners) {
      watcher = listeners;
      followOthers();
      return () => {
        watcher = null;
      };
    },

    exclusively: (task) =>
      navigator.locks.request(NAME, async () => {
        await inTurn(catchUp);
        return task();
      }),

    async isOpenElsewhere() {
      const { held } = await navigator.locks.query();
      return held.filter(({ name }) => name === OPEN_TAB).length > 1;
    },
  };
}
