// Rows in IndexedDB. A change puts only its own rows, into `recent`, where a deleted one stays as
// a row without JSON. Reading thousands of values is slow, so now and then they are packed into one.
import { openDB } from 'idb';
import { groupInto, rowId } from '../utils/collections.js';

const PACK = 'all';
// Each batch leaves the keys that it touched in `log`, from which other tabs catch up.
const LOG_LENGTH = 1000;
const STORES = ['packed', 'recent', 'log'];

// A browser hands over a few long strings far faster than many objects. JSON holds no line break.
const pack = (rows) =>
  [...groupInto(rows, ({ kind }) => kind)].map(([kind, ofKind]) => ({
    kind,
    keys: JSON.stringify(ofKind.map(({ key }) => key)),
    groups: JSON.stringify(ofKind.map(({ group }) => group)),
    lines: ofKind.map(({ json }) => json).join('\n'),
  }));

// The first release packed no groups.
function unpack(kinds = []) {
  const rows = [];
  for (const { kind, keys, groups = '[]', lines } of kinds) {
    const [names, texts] = [JSON.parse(groups), lines.split('\n')];
    JSON.parse(keys).forEach((key, at) =>
      rows.push({ kind, key, group: names[at], json: texts[at] }),
    );
  }
  return rows;
}

function upgrade(database) {
  database.createObjectStore('packed');
  database.createObjectStore('recent');
  database.createObjectStore('log', { keyPath: 'number', autoIncrement: true });
}

export const openRowDatabase = (name) => openDB(name, 1, { upgrade });

// Runs the task on the three stores, and settles when the transaction does.
async function inTransaction(database, mode, task) {
  const transaction = database.transaction(STORES, mode);
  const stores = Object.fromEntries(STORES.map((name) => [name, transaction.objectStore(name)]));
  const [result] = await Promise.all([task(stores, transaction), transaction.done]);
  return result;
}

async function currentRows({ packed, recent }) {
  const [packedRows, recentRows] = await Promise.all([
    packed.get(PACK).then(unpack),
    recent.getAll(),
  ]);
  const recentByKey = groupInto(recentRows, ({ key }) => key);
  const standing = packedRows.filter(
    ({ kind, key }) => !recentByKey.get(key)?.some((row) => row.kind === kind),
  );
  return standing.concat(recentRows.filter((row) => row.json !== null));
}

export const readAllRows = (database) =>
  inTransaction(database, 'readonly', async (stores) => {
    const [rows, recentCount, newest] = await Promise.all([
      currentRows(stores),
      stores.recent.count(),
      stores.log.openKeyCursor(null, 'prev'),
    ]);
    return { rows, recentCount, lastNumber: newest?.key ?? 0 };
  });

// Resolves to the batch's number in the log.
export const writeRows = (database, rows, lastSeen) =>
  inTransaction(database, 'readwrite', async ({ recent, log }, transaction) => {
    const requests = [
      log.delete(IDBKeyRange.upperBound(lastSeen - LOG_LENGTH)),
      log.add({ keys: rows.map(({ kind, key }) => ({ kind, key })) }),
      ...rows.map((row) => recent.put(row, rowId(row))),
    ];
    // Lets the write finish even when the tab is closing.
    transaction.commit();
    return (await Promise.all(requests))[1];
  });

export const packRows = (database) =>
  inTransaction(database, 'readwrite', async (stores) => {
    const rows = await currentRows(stores);
    await Promise.all([stores.packed.put(pack(rows), PACK), stores.recent.clear()]);
  });

// The rows that others' batches have touched since `lastSeen`, as they are now.
// `rows` is null when the log no longer reaches back that far.
export const readRowsSince = (database, lastSeen, isOwn) =>
  inTransaction(database, 'readonly', async ({ packed, recent, log }) => {
    const entries = await log.getAll(IDBKeyRange.lowerBound(lastSeen, true));
    const lastNumber = entries.at(-1)?.number ?? lastSeen;
    if (entries.length >= LOG_LENGTH) return { rows: null, lastNumber };

    let packedById;
    async function rowAt(place) {
      const row = await recent.get(rowId(place));
      if (row) return row;
      packedById ??= packed
        .get(PACK)
        .then((kinds) => new Map(unpack(kinds).map((each) => [rowId(each), each])));
      return (await packedById).get(rowId(place)) ?? { ...place, json: null };
    }
    const places = entries.flatMap((entry) => (isOwn(entry.number) ? [] : entry.keys));
    return { rows: await Promise.all(places.map(rowAt)), lastNumber };
  });
