import { createStore as createZustandStore } from 'zustand/vanilla';
import { rowId } from '../utils/collections.js';
import { drop, put } from './changes.js';
import { EMPTY_DATA, withChanges } from './data.js';
import { readRows } from './rows.js';
import { isValidRecord } from './schemas/index.js';
import { createWriteQueue } from './writeQueue.js';

// What could not be read back must never be written.
function assertStorable(changes) {
  const invalid = changes.find(({ kind, record }) => record && !isValidRecord(kind, record));
  if (invalid) throw new Error(`A record does not fit the schema of ${invalid.kind}`);
}

const setAsideCopy = (row) =>
  put('setAside', {
    id: `${rowId(row)}/${Date.now()}`,
    kind: row.kind,
    key: row.key,
    text: String(row.json),
  });

// `status` is 'loading', 'ready', 'unreadable' or 'newer'. Only `data` is stored;
// the rest of the state lasts as long as the app runs.
export function createStore(storage, passingState) {
  const state = createZustandStore(() => ({
    status: 'loading',
    data: EMPTY_DATA,
    savedAt: null,
    ...passingState,
  }));
  const queue = createWriteQueue(storage, (savedAt) => state.setState({ savedAt }));
  const data = () => state.getState().data;
  const show = (changes) => state.setState({ data: withChanges(data(), changes) });
  let stopWatching;

  function assertReady() {
    if (state.getState().status !== 'ready') throw new Error('The store is not open');
  }

  function takeFromOtherTab(rows) {
    const { changes, isNewer, savedAt } = readRows(rows);
    if (isNewer) {
      queue.close();
      state.setState({ status: 'newer' });
      return;
    }
    state.setState({ savedAt });
    show(changes.filter((change) => !queue.isUnsaved(change)));
  }

  async function open() {
    const rows = await storage.load().catch(() => null);
    if (!rows) return state.setState({ status: 'unreadable' });
    const { changes, unreadable, isNewer, savedAt } = readRows(rows);
    if (isNewer) return state.setState({ status: 'newer' });

    const copies = unreadable.map(setAsideCopy);
    queue.add([...copies, ...unreadable.map(({ kind, key }) => drop(kind, key))]);
    const loaded = withChanges(EMPTY_DATA, changes.concat(copies));
    state.setState({ status: 'ready', data: loaded, savedAt });
    stopWatching = storage.watch(takeFromOtherTab);
  }

  // Shows the changes at once and saves them together. Returns a function that undoes them,
  // except for records that have been changed again since.
  function commit(changes) {
    assertReady();
    assertStorable(changes);
    const before = changes.map(({ kind, key }) => ({
      kind,
      key,
      record: data()[kind].get(key) ?? null,
    }));
    queue.add(changes);
    show(changes);
    const after = data();
    const isUntouched = ({ kind, key }) => data()[kind].get(key) === after[kind].get(key);
    return () => commit(before.filter(isUntouched));
  }

  // Saves first and shows after. When it rejects, nothing has changed.
  async function commitDurably(changes) {
    assertReady();
    assertStorable(changes);
    await queue.writeNow(changes, () => show(changes));
  }

  return {
    ...state,
    data,
    open,
    commit,
    commitDurably,
    flush: queue.flush,
    exclusively: storage.exclusively,
    close() {
      stopWatching?.();
      queue.close();
    },
  };
}
