import { oneAtATime } from '../utils/oneAtATime.js';
import { openRows, packRows, readAllRows, readRowsSince, writeRows } from './indexedRows.js';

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
  const ownBatches = new Set();
  let counted;
  let database;
  let lastSeen = 0;
  let unpacked = 0;
  let onRows = null;

  async function load() {
    await (counted ??= countThisTab());
    database ??= await openRows(NAME);
    const { rows, recentCount, lastNumber } = await readAllRows(database);
    lastSeen = lastNumber;
    unpacked = recentCount;
    return rows;
  }

  async function apply(rows) {
    const number = await writeRows(database, rows, lastSeen);
    if (number === lastSeen + 1) lastSeen = number;
    else ownBatches.add(number);
    otherTabs.postMessage(number);

    unpacked += rows.length;
    if (unpacked < PACK_FROM_ROWS) return;
    unpacked = 0;
    // The rows are safe either way.
    await packRows(database).catch(() => {});
  }

  async function catchUp() {
    if (!onRows) return;
    const isOwn = (number) => ownBatches.delete(number);
    const { rows, lastNumber } = await readRowsSince(database, lastSeen, isOwn);
    lastSeen = lastNumber;
    if (rows === null) window.location.reload();
    else if (rows.length > 0) onRows?.(rows);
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

    async isOpenElsewhere() {
      const { held } = await navigator.locks.query();
      return held.filter(({ name }) => name === OPEN_TAB).length > 1;
    },
  };
}
